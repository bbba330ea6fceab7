//! Two parties with the debts between them, as responses show them.

use std::collections::{BTreeMap, BTreeSet, HashMap};

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{debt::Debt, parties::Parties};
use crate::{membership::Membership, money::Centavos, person_summary::PersonSummary};

/// What one party owes the other.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DebtSummary {
    pub outstanding_centavos: Centavos,
    /// The sum of the loans made since this debt was last zero.
    pub principal_centavos: Centavos,
    pub open_loan_count: usize,
    /// The earliest due date of an open loan.
    #[schema(required)]
    pub next_due_date: Option<NaiveDate>,
    pub can_record_repayment: bool,
    /// Whether the caller may change a due date or record a repayment that moves no account.
    pub can_act_as_lender: bool,
}

/// A person and another party, with the debt in each direction.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoanPair {
    pub person: PersonSummary,
    /// Null when the other party is the space.
    #[schema(required)]
    pub other_person: Option<PersonSummary>,
    /// What `person` owes the other party.
    pub person_debt: DebtSummary,
    /// What the other party owes `person`.
    pub other_debt: DebtSummary,
    /// `personDebt` less `otherDebt`.
    pub net_centavos: Centavos,
    pub can_offset: bool,
}

impl LoanPair {
    pub fn is_settled(&self) -> bool {
        self.person_debt.open_loan_count + self.other_debt.open_loan_count == 0
    }

    fn find_next_due_date(&self) -> Option<NaiveDate> {
        let due_dates = [
            self.person_debt.next_due_date,
            self.other_debt.next_due_date,
        ];
        due_dates.into_iter().flatten().min()
    }
}

/// The debts and people of one space, seen by one of its members.
pub(super) struct PairBuilder<'a> {
    pub member: &'a Membership,
    pub debts: &'a BTreeMap<Parties, Debt>,
    pub people: &'a HashMap<Uuid, PersonSummary>,
}

impl PairBuilder<'_> {
    /// The borrower of `parties` becomes `person`. Returns `None` when that is the space, or when
    /// a party is not among `people`.
    pub fn build_pair(&self, parties: Parties) -> Option<LoanPair> {
        let person = self.people.get(&parties.borrower_id?)?.clone();
        let other_person = match parties.lender_id {
            Some(id) => Some(self.people.get(&id)?.clone()),
            None => None,
        };
        let person_debt = self.summarize_debt(parties);
        let other_debt = self.summarize_debt(parties.swap_sides());
        let net_centavos = person_debt.outstanding_centavos - other_debt.outstanding_centavos;
        let has_both_debts = person_debt.open_loan_count > 0 && other_debt.open_loan_count > 0;
        Some(LoanPair {
            person,
            other_person,
            person_debt,
            other_debt,
            net_centavos,
            can_offset: has_both_debts && parties.allows_offset(self.member, net_centavos),
        })
    }

    /// Lists each pair once: by due date, so overdue first, then by the larger balance.
    pub fn list_pairs(&self) -> Vec<LoanPair> {
        // `None` sorts first, so the space is always the lender of the lesser key.
        let keys: BTreeSet<Parties> = self
            .debts
            .keys()
            .map(|parties| *parties.min(&parties.swap_sides()))
            .collect();
        let mut pairs: Vec<LoanPair> = keys
            .into_iter()
            .filter_map(|parties| self.build_pair(parties))
            .collect();
        pairs.sort_by_cached_key(|pair| {
            (
                pair.find_next_due_date().unwrap_or(NaiveDate::MAX),
                -pair.net_centavos.abs(),
                pair.person.name.to_lowercase(),
            )
        });
        pairs
    }

    fn summarize_debt(&self, parties: Parties) -> DebtSummary {
        let no_debt = Debt::default();
        let debt = self.debts.get(&parties).unwrap_or(&no_debt);
        DebtSummary {
            outstanding_centavos: debt.sum_outstanding(),
            principal_centavos: debt.principal,
            open_loan_count: debt.open_loans.len(),
            next_due_date: debt.find_next_due_date(),
            can_record_repayment: parties.allows_repayment(self.member, parties.includes_space()),
            can_act_as_lender: parties.allows_lender_action(self.member),
        }
    }
}
