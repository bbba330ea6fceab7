use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Direction, EntryType};
use crate::money::{Amount, Centavos};

/// An entry to post. The columns of `entries` explain the optional fields.
#[derive(Clone, Debug)]
pub struct NewEntry {
    pub entry_type: EntryType,
    pub amount: Centavos,
    pub date: NaiveDate,
    pub note: String,
    pub lines: Vec<NewLine>,
    pub due_date: Option<NaiveDate>,
    pub counterparty: Option<String>,
    pub category_id: Option<Uuid>,
    pub parent_entry_id: Option<Uuid>,
    pub lender_person_id: Option<Uuid>,
    pub borrower_person_id: Option<Uuid>,
    pub person_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug)]
pub struct NewLine {
    pub account_id: Option<Uuid>,
    pub covered_by_person_id: Option<Uuid>,
    pub is_waived: bool,
    pub direction: Direction,
    pub amount: Centavos,
}

/// Part of an entry's amount. Exactly one of `accountId` and `coveredByPersonId` is set.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineRequest {
    pub account_id: Option<Uuid>,
    /// The person who paid this part of an expense, or holds this part of a sale or income.
    /// The line moves no account and creates a linked loan.
    pub covered_by_person_id: Option<Uuid>,
    /// Omits the linked loan of a covered line ("No need to pay back").
    #[serde(default)]
    pub is_waived: bool,
    pub direction: Direction,
    pub amount_centavos: Amount,
}

impl From<&LineRequest> for NewLine {
    fn from(line: &LineRequest) -> Self {
        Self {
            account_id: line.account_id,
            covered_by_person_id: line.covered_by_person_id,
            is_waived: line.is_waived,
            direction: line.direction,
            amount: line.amount_centavos.into(),
        }
    }
}

impl NewLine {
    pub fn for_account(account_id: Uuid, direction: Direction, amount: Centavos) -> Self {
        Self {
            account_id: Some(account_id),
            covered_by_person_id: None,
            is_waived: false,
            direction,
            amount,
        }
    }
}

impl NewEntry {
    /// An entry with no lines and no optional field.
    pub fn new(entry_type: EntryType, amount: Centavos, date: NaiveDate, note: &str) -> Self {
        Self {
            entry_type,
            amount,
            date,
            note: note.to_owned(),
            lines: Vec::new(),
            due_date: None,
            counterparty: None,
            category_id: None,
            parent_entry_id: None,
            lender_person_id: None,
            borrower_person_id: None,
            person_id: None,
        }
    }

    /// An adjustment that adds the signed `net` to the account, or `None` when `net` is zero.
    pub(super) fn build_adjustment(
        account_id: Uuid,
        net: Centavos,
        date: NaiveDate,
        note: &str,
    ) -> Option<Self> {
        let direction = Direction::from_net(net)?;
        Some(Self {
            lines: vec![NewLine::for_account(account_id, direction, net.abs())],
            ..Self::new(EntryType::Adjustment, net.abs(), date, note)
        })
    }

    /// One loan for each covered line that is not waived.
    pub(super) fn build_linked_loans(&self) -> impl Iterator<Item = Self> {
        self.lines
            .iter()
            .filter(|line| !line.is_waived)
            .filter_map(|line| {
                let person_id = line.covered_by_person_id?;
                Some(Self {
                    lender_person_id: (line.direction == Direction::Out).then_some(person_id),
                    borrower_person_id: (line.direction == Direction::In).then_some(person_id),
                    ..Self::new(EntryType::Loan, line.amount, self.date, &self.note)
                })
            })
    }

    /// Returns the lines with one line for each account. Validation has ensured that an
    /// account's lines share a direction.
    pub(super) fn merge_account_lines(&self) -> Vec<NewLine> {
        let mut merged_lines: Vec<NewLine> = Vec::new();
        for line in &self.lines {
            let earlier_line = merged_lines.iter_mut().find(|earlier| {
                earlier.account_id.is_some() && earlier.account_id == line.account_id
            });
            match earlier_line {
                Some(earlier) => earlier.amount += line.amount,
                None => merged_lines.push(*line),
            }
        }
        merged_lines
    }
}
