//! What is due in a space, and who is reminded of it.

use chrono::{Days, NaiveDate};
use sqlx::PgConnection;
use uuid::Uuid;

use super::ReminderKind;
use crate::{
    error::ApiResult, loans::load_debts, money::Centavos, payroll::list_open_pay_days,
    savings_clubs::list_unpaid_contributions,
};

/// How far from today the dates of a recurring item are reminded of. Sending a reminder derives
/// the space's reminders again, which moves the window on.
const RECURRENCE_WINDOW: Days = Days::new(31);

/// Something unsettled with a due date, as one audience sees it.
#[derive(Clone, Copy)]
pub struct DueItem {
    pub kind: ReminderKind,
    /// With `due_date`, identifies the item. A member in two of its audiences gets the first.
    pub subject_id: Uuid,
    pub due_date: NaiveDate,
    pub audience: Audience,
    pub entry_id: Option<Uuid>,
    /// Whom the reminder names.
    pub person_id: Option<Uuid>,
    pub amount: Option<Centavos>,
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Audience {
    Person(Uuid),
    PersonAndManagers(Uuid),
    Managers,
}

/// A table that this reads needs the `expire_space_reminders` trigger.
pub async fn load_due_items(
    connection: &mut PgConnection,
    space_id: Uuid,
    today: NaiveDate,
) -> ApiResult<Vec<DueItem>> {
    let mut items = load_due_bills(connection, space_id).await?;
    items.extend(load_due_loans(connection, space_id).await?);
    items.extend(load_due_pay_days(connection, space_id, today).await?);
    items.extend(load_due_contributions(connection, space_id, today).await?);
    // A manager who is a party to a loan with the space is reminded as that party.
    items.sort_by_key(|item| item.audience);
    Ok(items)
}

async fn load_due_bills(connection: &mut PgConnection, space_id: Uuid) -> ApiResult<Vec<DueItem>> {
    let query = sqlx::query!(
        r#"SELECT id, type::text::reminder_kind AS "kind!: ReminderKind", due_date AS "due_date!",
                  created_by, amount_centavos - paid_centavos AS "unpaid!: Centavos"
           FROM entries
           WHERE space_id = $1 AND status IN ('open', 'partially_paid') AND due_date IS NOT NULL"#,
        space_id,
    )
    .map(|bill| DueItem {
        kind: bill.kind,
        subject_id: bill.id,
        due_date: bill.due_date,
        audience: Audience::PersonAndManagers(bill.created_by),
        entry_id: Some(bill.id),
        person_id: None,
        amount: Some(bill.unpaid),
    });
    Ok(query.fetch_all(connection).await?)
}

async fn load_due_loans(connection: &mut PgConnection, space_id: Uuid) -> ApiResult<Vec<DueItem>> {
    let mut items = Vec::new();
    for (parties, debt) in load_debts(connection, space_id).await? {
        let (lender_id, borrower_id) = (parties.lender_id, parties.borrower_id);
        let sides = [
            (ReminderKind::LoanToCollect, lender_id, borrower_id),
            (ReminderKind::LoanToPay, borrower_id, lender_id),
        ];
        for open_loan in debt.open_loans {
            let Some(due_date) = open_loan.loan.due_date else {
                continue;
            };
            items.extend(sides.map(|(kind, party_id, other_party_id)| DueItem {
                kind,
                subject_id: open_loan.loan.entry_id,
                due_date,
                audience: party_id.map_or(Audience::Managers, Audience::Person),
                entry_id: Some(open_loan.loan.entry_id),
                person_id: other_party_id,
                amount: Some(open_loan.outstanding),
            }));
        }
    }
    Ok(items)
}

async fn load_due_pay_days(
    connection: &mut PgConnection,
    space_id: Uuid,
    today: NaiveDate,
) -> ApiResult<Vec<DueItem>> {
    let pay_days = list_open_pay_days(connection, space_id, today + RECURRENCE_WINDOW).await?;
    let items = pay_days
        .into_iter()
        .filter(|pay_day| pay_day.pay_date >= today - RECURRENCE_WINDOW)
        .map(|pay_day| DueItem {
            kind: ReminderKind::PayDay,
            subject_id: pay_day.pay_rule_id,
            due_date: pay_day.pay_date,
            audience: Audience::PersonAndManagers(pay_day.person_id),
            entry_id: None,
            person_id: Some(pay_day.person_id),
            amount: None,
        });
    Ok(items.collect())
}

/// Managers collect from people with no account, so they are reminded while anyone is unpaid.
async fn load_due_contributions(
    connection: &mut PgConnection,
    space_id: Uuid,
    today: NaiveDate,
) -> ApiResult<Vec<DueItem>> {
    let contributions = list_unpaid_contributions(connection, space_id).await?;
    let items = contributions
        .into_iter()
        .filter(|unpaid| unpaid.date >= today - RECURRENCE_WINDOW)
        .flat_map(|unpaid| {
            let audiences = [
                (Audience::Person(unpaid.person_id), Some(unpaid.amount)),
                (Audience::Managers, None),
            ];
            audiences.map(|(audience, amount)| DueItem {
                kind: ReminderKind::ClubContribution,
                subject_id: unpaid.cycle_id,
                due_date: unpaid.date,
                audience,
                entry_id: None,
                person_id: None,
                amount,
            })
        });
    Ok(items.collect())
}
