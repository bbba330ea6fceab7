//! Reads loans and repayments. The ledger writes them.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    debt::{Debt, DebtChange, Loan},
    parties::Parties,
};
use crate::{error::ApiResult, money::Centavos};

/// A loan or a repayment, reversed or not, but never a mirror.
pub(super) struct LoanRow {
    pub id: Uuid,
    pub date: NaiveDate,
    pub sequence: i64,
    pub is_loan: bool,
    pub is_active: bool,
    pub amount: Centavos,
    pub due_date: Option<NaiveDate>,
    pub lender_id: Option<Uuid>,
    pub borrower_id: Option<Uuid>,
}

impl LoanRow {
    pub fn get_parties(&self) -> Parties {
        Parties {
            lender_id: self.lender_id,
            borrower_id: self.borrower_id,
        }
    }

    fn to_change(&self) -> DebtChange {
        if self.is_loan {
            DebtChange::Loan(Loan {
                entry_id: self.id,
                principal: self.amount,
                due_date: self.due_date,
            })
        } else {
            DebtChange::Repayment(self.amount)
        }
    }
}

/// Returns the space's rows, oldest first; with `person_id`, only those with that party.
pub(super) async fn load_rows(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    person_id: Option<Uuid>,
) -> ApiResult<Vec<LoanRow>> {
    let query = sqlx::query_as!(
        LoanRow,
        r#"SELECT id, date, sequence, type = 'loan' AS "is_loan!", is_active,
                  amount_centavos AS amount, due_date,
                  lender_person_id AS lender_id, borrower_person_id AS borrower_id
           FROM entries
           WHERE space_id = $1 AND type IN ('loan', 'repayment') AND reversed_entry_id IS NULL
             AND ($2::uuid IS NULL OR $2 IN (lender_person_id, borrower_person_id))
           ORDER BY date, sequence"#,
        space_id,
        person_id,
    );
    Ok(query.fetch_all(executor).await?)
}

/// A pair whose rows are all reversed still gets a debt, of zero, so its history stays reachable.
pub(super) fn derive_debts(rows: &[LoanRow]) -> BTreeMap<Parties, Debt> {
    let mut changes: BTreeMap<Parties, Vec<DebtChange>> = BTreeMap::new();
    for row in rows {
        let change = row.is_active.then(|| row.to_change());
        changes.entry(row.get_parties()).or_default().extend(change);
    }
    changes
        .into_iter()
        .map(|(parties, changes)| (parties, Debt::from_changes(changes)))
        .collect()
}

/// Returns every debt of the space, each with its open loans and their due dates.
pub async fn load_debts(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
) -> ApiResult<BTreeMap<Parties, Debt>> {
    Ok(derive_debts(&load_rows(executor, space_id, None).await?))
}

/// Returns what the borrower owes the lender. The opposite debt is not subtracted.
pub async fn load_outstanding(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    parties: Parties,
) -> ApiResult<Centavos> {
    let query = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(CASE type WHEN 'loan' THEN amount_centavos ELSE -amount_centavos END), 0)::bigint
                  AS "outstanding!: Centavos"
           FROM entries
           WHERE space_id = $1 AND type IN ('loan', 'repayment') AND reversed_entry_id IS NULL AND is_active
             AND lender_person_id IS NOT DISTINCT FROM $2 AND borrower_person_id IS NOT DISTINCT FROM $3"#,
        space_id,
        parties.lender_id,
        parties.borrower_id,
    );
    Ok(query.fetch_one(executor).await?)
}
