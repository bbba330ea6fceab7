//! The inbox.

mod alerts;
pub mod causes;
mod handlers;
mod store;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    invites::JoinRequestStatus, ledger::EntryType, membership::Role, money::Centavos,
    person_summary::PersonSummary, reminders::Reminder, state::AppState,
};
pub use store::delete_old_notifications;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(alerts::get_alerts))
        .routes(routes!(handlers::list_notifications))
        .routes(routes!(handlers::mark_all_notifications_read))
        .routes(routes!(handlers::mark_notification_read))
        .routes(routes!(handlers::set_group_muted))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxItem {
    id: Uuid,
    /// Grows with each notification.
    sequence: i64,
    created_at: DateTime<Utc>,
    is_read: bool,
    /// Null when the reader is not a member: for an invitation and a denied request.
    #[schema(required)]
    space_id: Option<Uuid>,
    /// Null in Personal.
    #[schema(required)]
    group_name: Option<String>,
    subject: InboxSubject,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum InboxSubject {
    /// The first entry of a teammate's save.
    #[serde(rename_all = "camelCase")]
    Entry {
        entry_id: Uuid,
        entry_type: EntryType,
        author: PersonSummary,
        note: String,
        amount_centavos: Centavos,
        is_reversal: bool,
        /// Null unless the entry is a savings club's contribution or payout.
        #[schema(required)]
        club_payment: Option<InboxClubPayment>,
    },
    #[serde(rename_all = "camelCase")]
    Invitation {
        invite_id: Uuid,
        inviter_name: String,
    },
    /// Someone joined with the reader's invite.
    InviteAccepted {
        person: PersonSummary,
    },
    #[serde(rename_all = "camelCase")]
    JoinRequest {
        join_request_id: Uuid,
        name: String,
        email: String,
        suggested_role: Role,
        status: JoinRequestStatus,
    },
    JoinApproved,
    #[serde(rename_all = "camelCase")]
    JoinDenied {
        join_request_id: Uuid,
    },
    Reminder {
        reminder: Reminder,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxClubPayment {
    is_payout: bool,
    /// Whose contribution it is, or who receives the payout.
    person_name: String,
}
