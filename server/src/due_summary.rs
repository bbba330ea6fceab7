//! What is due today or overdue, for Home.

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::{
    error::ApiResult, loans::load_debts, membership::Membership, payroll::list_open_pay_days,
};

/// Each field is null when nothing of its kind is due by the space's today.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DueSummary {
    #[schema(required)]
    bills: Option<DueCount>,
    #[schema(required)]
    receivables: Option<DueCount>,
    /// The loans of the space and those of the caller.
    #[schema(required)]
    loans: Option<DueCount>,
    /// Only those that the caller may see.
    #[schema(required)]
    pay_days: Option<DueCount>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DueCount {
    count: i64,
    earliest_date: NaiveDate,
}

impl DueCount {
    fn new(count: i64, earliest_date: Option<NaiveDate>) -> Option<Self> {
        earliest_date.map(|earliest_date| Self {
            count,
            earliest_date,
        })
    }

    fn from_dates(dates: impl Iterator<Item = NaiveDate>, today: NaiveDate) -> Option<Self> {
        let due_dates: Vec<NaiveDate> = dates.filter(|&date| date <= today).collect();
        Self::new(due_dates.len() as i64, due_dates.into_iter().min())
    }
}

pub async fn load_due_summary(
    connection: &mut PgConnection,
    member: &Membership,
) -> ApiResult<DueSummary> {
    let unpaid = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE type = 'bill') AS "bill_count!",
                  min(due_date) FILTER (WHERE type = 'bill') AS bill_date,
                  count(*) FILTER (WHERE type = 'receivable') AS "receivable_count!",
                  min(due_date) FILTER (WHERE type = 'receivable') AS receivable_date
           FROM entries WHERE space_id = $1 AND status IN ('open', 'partially_paid') AND due_date <= $2"#,
        member.space_id,
        member.today,
    )
    .fetch_one(&mut *connection)
    .await?;
    let debts = load_debts(&mut *connection, member.space_id).await?;
    let pay_days = list_open_pay_days(&mut *connection, member.space_id, member.today).await?;

    let loan_dates = debts
        .into_iter()
        .filter(|(parties, _)| {
            let party_ids = [parties.lender_id, parties.borrower_id];
            party_ids.contains(&None) || party_ids.contains(&Some(member.person_id))
        })
        .flat_map(|(_, debt)| debt.open_loans)
        .filter_map(|open_loan| open_loan.loan.due_date);
    let pay_dates = pay_days
        .iter()
        .filter(|pay_day| pay_day.is_visible_to(member))
        .map(|pay_day| pay_day.pay_date);
    Ok(DueSummary {
        bills: DueCount::new(unpaid.bill_count, unpaid.bill_date),
        receivables: DueCount::new(unpaid.receivable_count, unpaid.receivable_date),
        loans: DueCount::from_dates(loan_dates, member.today),
        pay_days: DueCount::from_dates(pay_dates, member.today),
    })
}
