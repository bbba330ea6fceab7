use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{InboxClubPayment, InboxItem, InboxSubject};
use crate::{
    error::ApiResult,
    invites::JoinRequestStatus,
    ledger::EntryType,
    membership::Role,
    money::Centavos,
    person_summary::PersonSummary,
    reminders::{Reminder, load_reminders},
    state::AppState,
};

const RETENTION: TimeDelta = TimeDelta::days(60);

#[derive(Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
enum NotificationKind {
    Entry,
    Invitation,
    InviteAccepted,
    JoinRequest,
    JoinDecision,
    Reminder,
}

/// A notification joined with its subject. Only the columns of its kind are set.
struct NotificationRow {
    id: Uuid,
    sequence: i64,
    created_at: DateTime<Utc>,
    is_read: bool,
    space_id: Uuid,
    group_name: Option<String>,
    kind: NotificationKind,
    subject_id: Uuid,
    person_id: Option<Uuid>,
    name: Option<String>,
    photo_id: Option<Uuid>,
    entry_type: Option<EntryType>,
    note: Option<String>,
    amount: Option<Centavos>,
    is_reversal: bool,
    is_club_payout: bool,
    club_person_name: Option<String>,
    email: Option<String>,
    suggested_role: Option<Role>,
    status: Option<JoinRequestStatus>,
}

/// Returns those of `ids` that still exist, newest first. The ids must be the user's own.
pub async fn load_inbox_items(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> ApiResult<Vec<InboxItem>> {
    let rows = sqlx::query_as!(
        NotificationRow,
        r#"SELECT item.id AS "id!", item.sequence AS "sequence!", item.created_at AS "created_at!",
                  item.is_read AS "is_read!", item.space_id AS "space_id!",
                  item.kind AS "kind!: NotificationKind",
                  CASE spaces.kind WHEN 'group' THEN spaces.name END AS group_name,
                  coalesce(item.entry_id, invite_id, join_request_id, reminder_id) AS "subject_id!",
                  people.id AS "person_id?", coalesce(people.name, requesters.nickname) AS name,
                  people.photo_id AS "photo_id?", entries.type AS "entry_type?: EntryType",
                  entries.note AS "note?", entries.amount_centavos AS "amount?: Centavos",
                  entries.reversed_entry_id IS NOT NULL AS "is_reversal!", requesters.email AS "email?",
                  payout_round_number IS NOT NULL AS "is_club_payout!",
                  (SELECT name FROM person_summaries
                   WHERE space_id = club_payments.space_id AND id = entries.person_id) AS club_person_name,
                  suggested_role AS "suggested_role?: Role",
                  join_requests.status AS "status?: JoinRequestStatus"
           FROM notifications AS item
           JOIN spaces ON spaces.id = item.space_id
           LEFT JOIN entries ON entries.id = item.entry_id
           LEFT JOIN club_payments ON club_payments.entry_id = item.entry_id
           LEFT JOIN invites ON invites.id = invite_id
           LEFT JOIN join_requests ON join_requests.id = join_request_id
           LEFT JOIN users AS requesters ON requesters.id = join_requests.user_id
           LEFT JOIN LATERAL (
               SELECT * FROM person_summaries
               WHERE space_id = item.space_id
                   AND id = coalesce(entries.created_by, invites.used_by, invites.created_by)
               LIMIT 1
           ) AS people ON true
           WHERE item.id = ANY($1)
           ORDER BY item.sequence DESC"#,
        ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let reminders = load_reminders(connection, user_id, Some(ids)).await?;
    let mut reminders = reminders
        .into_iter()
        .map(|reminder| (reminder.id, reminder))
        .collect();
    Ok(rows
        .into_iter()
        .filter_map(|row| build_item(row, &mut reminders))
        .collect())
}

fn build_item(row: NotificationRow, reminders: &mut HashMap<Uuid, Reminder>) -> Option<InboxItem> {
    let build_person = |name| Some(PersonSummary::new(row.person_id?, name, row.photo_id));
    let subject = match row.kind {
        NotificationKind::Entry => InboxSubject::Entry {
            entry_id: row.subject_id,
            entry_type: row.entry_type?,
            author: build_person(row.name?)?,
            note: row.note?,
            amount_centavos: row.amount?,
            is_reversal: row.is_reversal,
            club_payment: row.club_person_name.map(|person_name| InboxClubPayment {
                is_payout: row.is_club_payout,
                person_name,
            }),
        },
        NotificationKind::Invitation => InboxSubject::Invitation {
            invite_id: row.subject_id,
            inviter_name: row.name?,
        },
        NotificationKind::InviteAccepted => InboxSubject::InviteAccepted {
            person: build_person(row.name?)?,
        },
        NotificationKind::JoinRequest => InboxSubject::JoinRequest {
            join_request_id: row.subject_id,
            name: row.name?,
            email: row.email?,
            suggested_role: row.suggested_role?,
            status: row.status?,
        },
        NotificationKind::JoinDecision if row.status? == JoinRequestStatus::Approved => {
            InboxSubject::JoinApproved
        }
        NotificationKind::JoinDecision => InboxSubject::JoinDenied {
            join_request_id: row.subject_id,
        },
        NotificationKind::Reminder => InboxSubject::Reminder {
            reminder: reminders.remove(&row.id)?,
        },
    };
    let is_outsider = matches!(
        subject,
        InboxSubject::Invitation { .. } | InboxSubject::JoinDenied { .. }
    );
    Some(InboxItem {
        id: row.id,
        sequence: row.sequence,
        created_at: row.created_at,
        is_read: row.is_read,
        space_id: (!is_outsider).then_some(row.space_id),
        group_name: row.group_name,
        subject,
    })
}

pub async fn delete_old_notifications(state: &AppState) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM notifications WHERE created_at <= $1",
        state.clock.now() - RETENTION,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
