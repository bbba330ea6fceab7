use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{OutstandingTotals, SpendingShare};
use crate::{
    accounts::AccountKind, error::ApiResult, ledger::EntryType, loans, money::Centavos,
    month::Month,
};

/// In minus out, for one month, entry type and kind of account.
pub struct TypeTotal {
    pub month: NaiveDate,
    pub entry_type: EntryType,
    /// `None` for lines covered by a person.
    pub account_kind: Option<AccountKind>,
    pub net_centavos: Centavos,
}

pub struct CashOpening {
    pub kind: AccountKind,
    pub opening_centavos: Centavos,
    /// The opening balances that are dated within the month.
    pub new_accounts_centavos: Centavos,
}

/// Leaves out the offsets of opening balances, which [`load_cash_openings`] counts.
pub async fn load_type_totals(
    connection: &mut PgConnection,
    space_id: Uuid,
    first_month: Month,
    last_month: Month,
) -> ApiResult<Vec<TypeTotal>> {
    Ok(sqlx::query_as!(
        TypeTotal,
        r#"SELECT month, entry_type AS "entry_type: EntryType",
                  accounts.kind AS "account_kind?: AccountKind",
                  sum(net_centavos)::bigint AS "net_centavos!"
           FROM monthly_totals
           LEFT JOIN accounts ON accounts.space_id = $1 AND accounts.id = monthly_totals.account_id
           WHERE monthly_totals.space_id = $1 AND month BETWEEN $2 AND $3 AND NOT is_opening_offset
           GROUP BY month, entry_type, accounts.kind"#,
        space_id,
        first_month.first_day(),
        last_month.first_day(),
    )
    .fetch_all(connection)
    .await?)
}

/// An opening balance and its offsets are dated no later than the account's first line, so that
/// entries from before the account was added never show it below zero.
pub async fn load_cash_openings(
    connection: &mut PgConnection,
    space_id: Uuid,
    month: Month,
) -> ApiResult<Vec<CashOpening>> {
    // Counts back from the current balance, so a recent month reads few totals.
    Ok(sqlx::query_as!(
        CashOpening,
        r#"SELECT kind AS "kind: AccountKind",
                  coalesce(sum(start_balance) FILTER (WHERE first_month < $2), 0)::bigint
                      AS "opening_centavos!",
                  coalesce(sum(start_balance) FILTER (WHERE first_month = $2), 0)::bigint
                      AS "new_accounts_centavos!"
           FROM accounts, LATERAL (
               SELECT least(
                          date_trunc('month', opening_date::timestamp)::date,
                          (SELECT min(month) FROM monthly_totals WHERE account_id = accounts.id)
                      ) AS first_month,
                      balance_centavos - coalesce(sum(net_centavos), 0) AS start_balance
               FROM monthly_totals WHERE account_id = accounts.id AND month >= $2 AND NOT is_opening_offset
           ) AS history
           WHERE space_id = $1 AND kind <> 'credit'
           GROUP BY kind ORDER BY kind"#,
        space_id,
        month.first_day(),
    )
    .fetch_all(connection)
    .await?)
}

pub async fn load_spending_shares(
    connection: &mut PgConnection,
    space_id: Uuid,
    month: Month,
) -> ApiResult<Vec<SpendingShare>> {
    Ok(sqlx::query_as!(
        SpendingShare,
        r#"SELECT entry_type = 'payroll' AS "is_payroll!", categories.id AS "category_id?",
                  categories.name AS "category_name?", -sum(net_centavos)::bigint AS "amount_centavos!"
           FROM monthly_totals
           LEFT JOIN categories ON categories.space_id = $1
               AND categories.id = monthly_totals.category_id AND entry_type = 'expense'
           WHERE monthly_totals.space_id = $1 AND month = $2 AND entry_type IN ('expense', 'payroll')
           GROUP BY entry_type, categories.id
           HAVING sum(net_centavos) <> 0
           ORDER BY sum(net_centavos), categories.name"#,
        space_id,
        month.first_day(),
    )
    .fetch_all(connection)
    .await?)
}

/// A deduction from pay is the only repayment that has a `person_id`: the person who was paid.
pub async fn load_pay_settled(
    connection: &mut PgConnection,
    space_id: Uuid,
    month: Month,
) -> ApiResult<Centavos> {
    let total = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(amount_centavos), 0)::bigint AS "total!" FROM entries
           WHERE space_id = $1 AND type = 'repayment' AND date >= $2 AND date < $3
             AND person_id IS NOT NULL AND is_active"#,
        space_id,
        month.first_day(),
        month.next().first_day(),
    )
    .fetch_one(connection)
    .await?;
    Ok(Centavos(total))
}

pub async fn load_outstanding_totals(
    connection: &mut PgConnection,
    space_id: Uuid,
) -> ApiResult<OutstandingTotals> {
    let unpaid = sqlx::query!(
        r#"SELECT coalesce(sum(amount_centavos - paid_centavos) FILTER (WHERE type = 'bill'), 0)::bigint
                      AS "bills!",
                  coalesce(sum(amount_centavos - paid_centavos) FILTER (WHERE type = 'receivable'), 0)::bigint
                      AS "receivables!"
           FROM entries WHERE space_id = $1 AND status IN ('open', 'partially_paid')"#,
        space_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let loans = loans::load_loan_totals(connection, space_id).await?;
    Ok(OutstandingTotals {
        bills_centavos: Centavos(unpaid.bills),
        receivables_centavos: Centavos(unpaid.receivables),
        loans_owed_to_space_centavos: loans.owed_to_space_centavos,
        loans_owed_by_space_centavos: loans.owed_by_space_centavos,
    })
}
