//! Reminders at 09:00 on a due date.
//!
//! They are derived from a space's due items, so no feature creates or cancels one. Triggers mark
//! a space's reminders as expired when a source row changes; the next read or the minute job then
//! derives them again and sends those whose time has come.

mod due_items;
mod refresh;
mod store;

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::money::Centavos;
pub use refresh::{refresh_expired_reminders, refresh_user_reminders};
pub use store::load_reminders;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "reminder_kind", rename_all = "snake_case")]
pub enum ReminderKind {
    Bill,
    Receivable,
    LoanToPay,
    LoanToCollect,
    PayDay,
    ClubContribution,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    /// Stable for a recipient, subject and due date. Once sent, it is also the notification's id.
    pub id: Uuid,
    pub space_id: Uuid,
    /// Null in Personal.
    #[schema(required)]
    pub group_name: Option<String>,
    pub kind: ReminderKind,
    pub due_date: NaiveDate,
    /// 09:00 on `dueDate` in the recipient's time zone.
    pub fire_at: DateTime<Utc>,
    /// The bill, receivable or loan.
    #[schema(required)]
    pub entry_id: Option<Uuid>,
    #[schema(required)]
    pub note: Option<String>,
    /// The other party of a loan, or who is to be paid. Null for the recipient and the space.
    #[schema(required)]
    pub person_name: Option<String>,
    /// What is still unpaid. Null for a pay day, and for the club reminder of a manager who owes
    /// nothing for that round.
    #[schema(required)]
    pub amount_centavos: Option<Centavos>,
}
