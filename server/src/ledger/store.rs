use sqlx::PgConnection;
use uuid::Uuid;

use super::{Direction, EntryType, NewEntry};
use crate::{
    error::{ApiError, ApiResult},
    membership::Membership,
    problem::OnConstraint,
};

/// The fields of a stored entry that undo and reversal need.
pub struct PostedEntry {
    pub id: Uuid,
    pub note: String,
    pub sequence: i64,
    pub parent_entry_id: Option<Uuid>,
    pub is_active: bool,
}

pub async fn insert_entry(
    connection: &mut PgConnection,
    member: &Membership,
    posting_id: Uuid,
    entry_id: Uuid,
    entry: &NewEntry,
    balance_count_id: Option<Uuid>,
) -> ApiResult<()> {
    let lines = entry.merge_account_lines();
    let account_ids: Vec<Option<Uuid>> = lines.iter().map(|line| line.account_id).collect();
    let person_ids: Vec<Option<Uuid>> =
        lines.iter().map(|line| line.covered_by_person_id).collect();
    let waivers: Vec<bool> = lines.iter().map(|line| line.is_waived).collect();
    let directions: Vec<Direction> = lines.iter().map(|line| line.direction).collect();
    let amounts: Vec<i64> = lines.iter().map(|line| line.amount.0).collect();
    sqlx::query!(
        "WITH entry AS (
             INSERT INTO entries (
                 id, space_id, posting_id, type, amount_centavos, date, due_date, note, counterparty,
                 category_id, parent_entry_id, lender_person_id, borrower_person_id, person_id,
                 balance_count_id, created_by, created_at
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
             RETURNING sequence
         )
         INSERT INTO entry_lines (
             entry_id, space_id, entry_date, entry_sequence,
             account_id, covered_by_person_id, is_waived, direction, amount_centavos, position
         )
         SELECT $1, $2, $6, entry.sequence, lines.*
         FROM entry, unnest($18::uuid[], $19::uuid[], $20::boolean[], $21::line_direction[], $22::bigint[])
             WITH ORDINALITY AS lines",
        entry_id,
        member.space_id,
        posting_id,
        entry.entry_type as EntryType,
        entry.amount.0,
        entry.date,
        entry.due_date,
        entry.note,
        entry.counterparty,
        entry.category_id,
        entry.parent_entry_id,
        entry.lender_person_id,
        entry.borrower_person_id,
        entry.person_id,
        balance_count_id,
        member.person_id,
        member.now,
        account_ids as Vec<Option<Uuid>>,
        person_ids as Vec<Option<Uuid>>,
        &waivers,
        directions as Vec<Direction>,
        &amounts,
    )
    .execute(connection)
    .await
    .on_constraint("entries_pkey", ApiError::ClientIdReused)?;
    Ok(())
}

/// Returns the posting's entries and, if it is a correction, the offsets that other postings
/// made against its count. Oldest first.
pub async fn load_posted_entries(
    connection: &mut PgConnection,
    posting_id: Uuid,
) -> ApiResult<Vec<PostedEntry>> {
    Ok(sqlx::query_as!(
        PostedEntry,
        "SELECT id, note, sequence, parent_entry_id, is_active FROM entries
         WHERE posting_id = $1 OR balance_count_id = (SELECT id FROM balance_counts WHERE posting_id = $1)
         ORDER BY sequence",
        posting_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Recomputes `paid_centavos`, and with it the status, of these bills and receivables.
pub async fn refresh_paid_amounts(
    connection: &mut PgConnection,
    bill_ids: &[Uuid],
) -> ApiResult<()> {
    if bill_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE entries AS bills
         SET paid_centavos = (
             SELECT coalesce(sum(amount_centavos), 0) FROM entries WHERE parent_entry_id = bills.id AND is_active
         )
         WHERE id = ANY($1)",
        bill_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Updates what is derived from `entries` after they were deleted or reversed: the paid amounts
/// of their bills, and archived accounts, which are restored if they hold money again.
pub async fn refresh_after_removal(
    connection: &mut PgConnection,
    space_id: Uuid,
    entries: &[PostedEntry],
) -> ApiResult<()> {
    let bill_ids: Vec<Uuid> = entries
        .iter()
        .filter_map(|entry| entry.parent_entry_id)
        .collect();
    refresh_paid_amounts(connection, &bill_ids).await?;
    sqlx::query!(
        "UPDATE accounts SET is_archived = false WHERE space_id = $1 AND is_archived AND balance_centavos <> 0",
        space_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
