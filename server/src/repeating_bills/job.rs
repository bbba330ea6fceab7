//! Creates the occurrences. Each one is written in the transaction that advances `next_due_date`,
//! under the space lock, so concurrent instances create it once and a later run catches up.

use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::store::{RepeatingBillRow, delete_row, insert_occurrence, load_rows};
use crate::{
    error::ApiResult,
    ledger::{NewEntry, PostingOptions, PostingStart, begin_posting},
    live::{Scope, publish_change},
    membership::{Membership, Role},
    spaces::{GroupPurpose, SpaceKind},
    state::AppState,
    time_zone::parse_stored_time_zone,
};

/// Less than a week, so a weekly bill that is paid on time has one unpaid occurrence at most.
const LEAD_DAYS: u8 = 5;
/// Longer than the undo period, so undoing the first occurrence never leaves a second one.
const MIN_AGE: TimeDelta = TimeDelta::seconds(30);

pub async fn create_due_occurrences(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    // The date in UTC is at most one day behind a space's; `create_next_occurrence` decides exactly.
    let candidates = sqlx::query!(
        "SELECT id, space_id, created_by, next_due_date FROM repeating_bills
         WHERE next_due_date <= $1 AND created_at <= $2 ORDER BY next_due_date",
        get_horizon(now.date_naive()) + Days::new(1),
        now - MIN_AGE,
    )
    .fetch_all(&state.pool)
    .await?;

    // One failure does not stop the other repeating bills; the first error is returned.
    let mut result = Ok(());
    for bill in candidates {
        let outcome = async {
            let author = load_author(&state.pool, bill.space_id, bill.created_by, now).await?;
            let mut is_due = bill.next_due_date <= get_horizon(author.today);
            while is_due {
                is_due = create_next_occurrence(state, &author, bill.id).await?;
            }
            Ok(())
        };
        result = result.and(outcome.await);
    }
    result
}

/// The latest due date whose occurrence exists on `today`.
fn get_horizon(today: NaiveDate) -> NaiveDate {
    today + Days::new(LEAD_DAYS.into())
}

/// Returns the creator while they may add entries, and otherwise the longest-standing manager.
async fn load_author(
    pool: &PgPool,
    space_id: Uuid,
    creator_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Membership> {
    let row = sqlx::query!(
        r#"SELECT user_id AS "user_id!", person_id, role AS "role: Role", kind AS "kind: SpaceKind",
                  purpose AS "purpose: GroupPurpose", time_zone
           FROM memberships JOIN spaces ON spaces.id = space_id
           WHERE space_id = $1 AND status = 'active' AND (role = 'manage' OR (role = 'add' AND person_id = $2))
           ORDER BY person_id <> $2, joined_at, person_id LIMIT 1"#,
        space_id,
        creator_id,
    )
    .fetch_one(pool)
    .await?;
    let time_zone = parse_stored_time_zone(&row.time_zone)?;
    Ok(Membership {
        space_id,
        user_id: row.user_id,
        person_id: row.person_id,
        role: row.role,
        space_kind: row.kind,
        purpose: row.purpose,
        time_zone,
        now,
        today: now.with_timezone(&time_zone).date_naive(),
    })
}

/// Returns false, having written nothing, when the repeating bill `id` has no occurrence due.
async fn create_next_occurrence(
    state: &AppState,
    author: &Membership,
    id: Uuid,
) -> ApiResult<bool> {
    let (entry_id, options) = (Uuid::now_v7(), PostingOptions::default());
    let PostingStart::New(mut posting) =
        begin_posting(&state.pool, author, entry_id, &options, &id).await?
    else {
        return Ok(false);
    };
    let mut rows = load_rows(posting.get_connection(), author.space_id, Some(id)).await?;
    let Some(row) = rows.pop_if(|row| row.next_due_date <= get_horizon(author.today)) else {
        return Ok(false);
    };
    let date = row.next_due_date.min(author.today);
    let bill = NewEntry {
        due_date: Some(row.next_due_date),
        counterparty: row.counterparty.clone(),
        category_id: row.category_id,
        ..NewEntry::new(row.bill_type.into(), row.amount_centavos, date, &row.note)
    };
    posting.post_entries(&[bill]).await?;
    insert_occurrence(posting.get_connection(), id, entry_id).await?;
    advance_schedule(posting.get_connection(), &row).await?;
    posting.commit().await?;
    publish_change(state, Scope::Space(author.space_id).into());
    Ok(true)
}

async fn advance_schedule(connection: &mut PgConnection, row: &RepeatingBillRow) -> ApiResult<()> {
    let recurrence = row.get_recurrence();
    let Some(next_due_date) = recurrence.find_next_due_date(row.start_date, row.next_due_date)
    else {
        return delete_row(connection, row.id).await;
    };
    sqlx::query!(
        "UPDATE repeating_bills SET last_due_date = next_due_date, next_due_date = $2 WHERE id = $1",
        row.id,
        next_due_date,
    )
    .execute(connection)
    .await?;
    Ok(())
}
