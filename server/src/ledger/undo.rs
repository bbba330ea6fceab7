use chrono::TimeDelta;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Removal, begin_locked, guards::check_removal, store, totals};
use crate::{
    error::{ApiError, ApiResult},
    membership::Membership,
};

/// The snackbar's 10 s, and 3 s for transit.
const UNDO_WINDOW: TimeDelta = TimeDelta::seconds(13);

/// Deletes the posting that `id`, a client id or an entry id, belongs to. An id that has not
/// arrived gets a tombstone, so that its late request writes nothing.
pub async fn undo_posting(pool: &PgPool, member: &Membership, id: Uuid) -> ApiResult<()> {
    let mut transaction = begin_locked(pool, member.space_id).await?;
    let posting = sqlx::query!(
        "SELECT id, created_by, created_at, is_reversal, undone_at FROM postings
         WHERE space_id = $1 AND id = coalesce((SELECT posting_id FROM entries WHERE id = $2), $2)",
        member.space_id,
        id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    match posting {
        None => insert_tombstone(&mut transaction, member, id).await?,
        Some(posting) if posting.undone_at.is_some() => {}
        Some(posting) if posting.created_by != member.person_id => return Err(ApiError::Forbidden),
        Some(posting) if posting.is_reversal => return Err(ApiError::EntryNotReversible),
        Some(posting) if member.now - posting.created_at > UNDO_WINDOW => {
            return Err(ApiError::UndoExpired);
        }
        Some(posting) => delete_posting(&mut transaction, member, posting.id).await?,
    }
    Ok(transaction.commit().await?)
}

async fn insert_tombstone(
    connection: &mut PgConnection,
    member: &Membership,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO postings (id, space_id, created_by, saved_at, created_at, undone_at)
         VALUES ($1, $2, $3, $4, $4, $4) ON CONFLICT DO NOTHING",
        id,
        member.space_id,
        member.person_id,
        member.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_posting(
    connection: &mut PgConnection,
    member: &Membership,
    posting_id: Uuid,
) -> ApiResult<()> {
    let entries = store::load_posted_entries(connection, posting_id).await?;
    let entry_ids: Vec<Uuid> = entries.iter().map(|entry| entry.id).collect();
    if entries.iter().any(|entry| !entry.is_active)
        || has_later_count(connection, posting_id, &entry_ids).await?
    {
        return Err(ApiError::EntryHasDependents);
    }
    check_removal(connection, member.space_id, &entry_ids, Removal::Undo).await?;

    totals::subtract_from_totals(connection, &entry_ids).await?;
    sqlx::query!(
        "WITH deleted_entries AS (DELETE FROM entries WHERE id = ANY($2)),
              deleted_count AS (DELETE FROM balance_counts WHERE posting_id = $1)
         UPDATE postings SET content_hash = NULL, undone_at = $3 WHERE id = $1",
        posting_id,
        &entry_ids,
        member.now,
    )
    .execute(&mut *connection)
    .await?;
    store::refresh_after_removal(connection, member.space_id, &entries).await
}

/// A later correction computed its difference from a balance that includes these entries.
async fn has_later_count(
    connection: &mut PgConnection,
    posting_id: Uuid,
    entry_ids: &[Uuid],
) -> ApiResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM entry_lines AS lines
               JOIN balance_counts AS counts USING (account_id)
               WHERE lines.entry_id = ANY($2) AND counts.sequence > lines.entry_sequence
                   AND counts.posting_id <> $1 AND NOT counts.is_reversed
           ) AS "exists!""#,
        posting_id,
        entry_ids,
    )
    .fetch_one(connection)
    .await?)
}
