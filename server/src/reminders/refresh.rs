//! Derives a space's reminders from its due items, and sends those whose time has come.

use std::collections::BTreeMap;

use chrono::{DateTime, NaiveDate, NaiveTime, Utc};
use chrono_tz::Tz;
use futures_util::{StreamExt, stream};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    ReminderKind,
    due_items::{Audience, DueItem, load_due_items},
};
use crate::{
    error::ApiResult,
    live::{Scope, publish_change},
    state::AppState,
    time_zone::parse_stored_time_zone,
};

const REMINDER_TIME: NaiveTime = NaiveTime::from_hms_opt(9, 0, 0).unwrap();
const CONCURRENT_SPACE_COUNT: usize = 4;

struct Recipient {
    user_id: Uuid,
    person_id: Uuid,
    is_manager: bool,
    time_zone: String,
}

struct NewReminder {
    user_id: Uuid,
    fire_at: DateTime<Utc>,
    item: DueItem,
}

/// The minute job. It reads only the spaces that have changed or have a reminder to send.
pub async fn refresh_expired_reminders(state: &AppState) -> ApiResult<()> {
    // In random order, instances share the work instead of waiting for each other's locks.
    let space_ids = sqlx::query_scalar!(
        "SELECT id FROM spaces WHERE reminders_expire_at <= $1 ORDER BY random()",
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    refresh_spaces(state, space_ids).await
}

/// Brings the user's spaces up to date, so that a read never waits for the minute job.
pub async fn refresh_user_reminders(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let space_ids = sqlx::query_scalar!(
        "SELECT id FROM spaces JOIN memberships ON space_id = id
         WHERE user_id = $1 AND status = 'active' AND reminders_expire_at <= $2",
        user_id,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    refresh_spaces(state, space_ids).await
}

/// A failure in one space does not stop the others.
async fn refresh_spaces(state: &AppState, space_ids: Vec<Uuid>) -> ApiResult<()> {
    let results: Vec<_> = stream::iter(space_ids)
        .map(|space_id| refresh_space(state, space_id))
        .buffer_unordered(CONCURRENT_SPACE_COUNT)
        .collect()
        .await;
    results.into_iter().collect()
}

async fn refresh_space(state: &AppState, space_id: Uuid) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // The condition is checked again after a wait for the lock, so only one caller does the work.
    let expired_space = sqlx::query!(
        "SELECT id FROM spaces WHERE id = $1 AND reminders_expire_at <= $2 FOR NO KEY UPDATE",
        space_id,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if expired_space.is_none() {
        return Ok(());
    }
    let items = load_due_items(&mut transaction, space_id, now.date_naive()).await?;
    let recipients = load_recipients(&mut transaction, space_id).await?;
    let reminders = build_reminders(&items, &recipients)?;
    replace_reminders(&mut transaction, space_id, &reminders).await?;
    let has_sent = send_due_reminders(&mut transaction, space_id, now).await?;
    transaction.commit().await?;
    if has_sent {
        publish_change(state, Scope::Space(space_id).into());
    }
    Ok(())
}

async fn load_recipients(
    connection: &mut PgConnection,
    space_id: Uuid,
) -> ApiResult<Vec<Recipient>> {
    let query = sqlx::query_as!(
        Recipient,
        r#"SELECT users.id AS user_id, person_id, role = 'manage' AS "is_manager!", time_zone
           FROM memberships JOIN users ON users.id = user_id
           WHERE space_id = $1 AND status = 'active'"#,
        space_id,
    );
    Ok(query.fetch_all(connection).await?)
}

/// Returns the reminders by id.
fn build_reminders(
    items: &[DueItem],
    recipients: &[Recipient],
) -> ApiResult<BTreeMap<Uuid, NewReminder>> {
    let mut reminders = BTreeMap::new();
    for recipient in recipients {
        let time_zone = parse_stored_time_zone(&recipient.time_zone)?;
        for item in items.iter().filter(|item| is_reminded(recipient, item)) {
            let key = format!("{}/{}", item.subject_id, item.due_date);
            let id = Uuid::new_v5(&recipient.user_id, key.as_bytes());
            reminders.entry(id).or_insert(NewReminder {
                user_id: recipient.user_id,
                fire_at: get_fire_time(item.due_date, time_zone),
                item: DueItem {
                    person_id: item.person_id.filter(|id| *id != recipient.person_id),
                    ..*item
                },
            });
        }
    }
    Ok(reminders)
}

fn is_reminded(recipient: &Recipient, item: &DueItem) -> bool {
    match item.audience {
        Audience::Person(id) => id == recipient.person_id,
        Audience::PersonAndManagers(id) => id == recipient.person_id || recipient.is_manager,
        Audience::Managers => recipient.is_manager,
    }
}

/// Falls back to UTC for a date that the zone skipped.
fn get_fire_time(due_date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    let local_time = due_date.and_time(REMINDER_TIME);
    (local_time.and_local_timezone(time_zone).earliest())
        .map_or(local_time.and_utc(), |time| time.to_utc())
}

/// A reminder that stays keeps `is_sent`. One that goes takes its notification with it.
async fn replace_reminders(
    connection: &mut PgConnection,
    space_id: Uuid,
    reminders: &BTreeMap<Uuid, NewReminder>,
) -> ApiResult<()> {
    let ids: Vec<Uuid> = reminders.keys().copied().collect();
    let (user_ids, fire_times, kinds, due_dates, entry_ids, person_ids, amounts) = reminders
        .values()
        .map(|reminder| {
            let item = reminder.item;
            (
                reminder.user_id,
                reminder.fire_at,
                item.kind,
                item.due_date,
                item.entry_id,
                item.person_id,
                item.amount.map(|amount| amount.0),
            )
        })
        .collect::<(Vec<_>, Vec<_>, Vec<_>, Vec<_>, Vec<_>, Vec<_>, Vec<_>)>();
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM reminders WHERE space_id = $1 AND id NOT IN (SELECT unnest($2::uuid[]))
         )
         INSERT INTO reminders AS stored
             (space_id, id, user_id, fire_at, kind, due_date, entry_id, person_id, amount_centavos)
         SELECT $1, * FROM unnest(
             $2::uuid[], $3::uuid[], $4::timestamptz[], $5::reminder_kind[], $6::date[],
             $7::uuid[], $8::uuid[], $9::bigint[]
         )
         ON CONFLICT (id) DO UPDATE
         SET (fire_at, kind, person_id, amount_centavos)
             = (excluded.fire_at, excluded.kind, excluded.person_id, excluded.amount_centavos)
         WHERE (stored.fire_at, stored.kind, stored.person_id, stored.amount_centavos)
             IS DISTINCT FROM (excluded.fire_at, excluded.kind, excluded.person_id, excluded.amount_centavos)",
        space_id,
        &ids,
        &user_ids,
        &fire_times,
        kinds as Vec<ReminderKind>,
        &due_dates,
        entry_ids as Vec<Option<Uuid>>,
        person_ids as Vec<Option<Uuid>>,
        amounts as Vec<Option<i64>>,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Puts the due reminders in the inbox and sets the space's next expiry. Returns whether any was due.
async fn send_due_reminders(
    connection: &mut PgConnection,
    space_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let insertion = sqlx::query!(
        "WITH sent AS (
             UPDATE reminders SET is_sent = true
             WHERE space_id = $1 AND NOT is_sent AND fire_at <= $2 RETURNING id, user_id, fire_at
         ), rescheduled AS (
             UPDATE spaces SET reminders_expire_at = (
                 SELECT min(fire_at) FROM reminders WHERE space_id = $1 AND NOT is_sent AND fire_at > $2
             )
             WHERE id = $1
         )
         INSERT INTO notifications (id, space_id, user_id, kind, reminder_id, created_at)
         SELECT id, $1, user_id, 'reminder', id, $2 FROM sent ORDER BY fire_at",
        space_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(insertion.rows_affected() > 0)
}
