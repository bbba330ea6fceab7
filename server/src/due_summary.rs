//! What is due today or overdue, for Home.

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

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
    /// The caller's own loans and, for a manager, those of the space.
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
    let loan_dates = load_loan_due_dates(connection, member).await?;
    let pay_days = list_open_pay_days(&mut *connection, member.space_id, member.today).await?;

    let pay_dates = pay_days
        .iter()
        .filter(|pay_day| pay_day.is_visible_to(member))
        .map(|pay_day| pay_day.pay_date);
    Ok(DueSummary {
        bills: DueCount::new(unpaid.bill_count, unpaid.bill_date),
        receivables: DueCount::new(unpaid.receivable_count, unpaid.receivable_date),
        loans: DueCount::from_dates(loan_dates.into_iter(), member.today),
        pay_days: DueCount::from_dates(pay_dates, member.today),
    })
}

/// Returns the due date of each open loan that `member` is reminded of. Replaying every loan and
/// repayment is too slow for Home, so this reads the stored reminders unless they have expired.
async fn load_loan_due_dates(
    connection: &mut PgConnection,
    member: &Membership,
) -> ApiResult<Vec<NaiveDate>> {
    let stored_dates = sqlx::query_scalar!(
        r#"SELECT ARRAY(
               SELECT due_date FROM reminders
               WHERE space_id = $1 AND user_id = $2 AND kind IN ('loan_to_pay', 'loan_to_collect')
           ) AS "due_dates!"
           FROM spaces WHERE id = $1 AND (reminders_expire_at IS NULL OR reminders_expire_at > $3)"#,
        member.space_id,
        member.user_id,
        member.now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(due_dates) = stored_dates {
        return Ok(due_dates);
    }
    let represents_party =
        |party_id: Option<Uuid>| party_id.map_or(member.is_manager(), |id| id == member.person_id);
    Ok(load_debts(connection, member.space_id)
        .await?
        .into_iter()
        .filter(|(parties, _)| {
            represents_party(parties.lender_id) || represents_party(parties.borrower_id)
        })
        .flat_map(|(_, debt)| debt.open_loans)
        .filter_map(|open_loan| open_loan.loan.due_date)
        .collect())
}
