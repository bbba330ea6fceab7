use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Posting, Removal,
    balance_counts::{LaterCount, offset_movements},
    funds::Movement,
    guards::check_removal,
    store::{self, PostedEntry},
    totals,
};
use crate::{
    accounts::store::load_accounts_by_id,
    error::{ApiError, ApiResult},
    money::Centavos,
    payroll::reopen_pay_days,
    problem::OnConstraint,
};

impl Posting<'_> {
    /// Posts a mirror of `entry_id` and of every entry posted with it. Reversing a correction
    /// withdraws its count, so the offsets against that count are reversed too.
    pub async fn reverse_entry(&mut self, entry_id: Uuid) -> ApiResult<()> {
        let space_id = self.member.space_id;
        let original_posting_id =
            find_reversible_posting(&mut self.transaction, space_id, entry_id).await?;
        let mut originals =
            store::load_posted_entries(&mut self.transaction, original_posting_id).await?;
        originals.retain(|entry| entry.is_active);
        let original_ids: Vec<Uuid> = originals.iter().map(|entry| entry.id).collect();
        check_removal(
            &mut self.transaction,
            space_id,
            &original_ids,
            Removal::Reversal,
        )
        .await?;

        sqlx::query!(
            "WITH withdrawn_count AS (UPDATE balance_counts SET is_reversed = true WHERE posting_id = $2)
             UPDATE postings SET is_reversal = true WHERE id = $1",
            self.id,
            original_posting_id,
        )
        .execute(&mut *self.transaction)
        .await?;
        let first_original = originals.first().ok_or(ApiError::AlreadyReversed)?;
        let mut movements =
            load_mirror_movements(&mut self.transaction, space_id, &original_ids).await?;
        let counts = load_counts_since(&mut self.transaction, &movements, first_original).await?;
        let offsets =
            offset_movements(&mut movements, &counts, self.options, &first_original.note)?;

        reopen_pay_days(&mut self.transaction, &original_ids).await?;
        for original_id in original_ids {
            self.insert_mirror(original_id).await?;
        }
        self.insert_offsets(&offsets).await?;
        totals::add_to_totals(&mut self.transaction, &self.entry_ids).await?;
        store::refresh_after_removal(&mut self.transaction, space_id, &originals).await
    }

    async fn insert_mirror(&mut self, original_id: Uuid) -> ApiResult<()> {
        let mirror_id = self.allocate_entry_id();
        sqlx::query!(
            "WITH original AS (
                 UPDATE entries SET reversed_by = $4, reversed_at = $5 WHERE id = $1 RETURNING *
             ),
             mirror AS (
                 INSERT INTO entries (
                     id, posting_id, created_by, created_at, reversed_entry_id, space_id, type, amount_centavos,
                     date, note, counterparty, category_id, parent_entry_id, lender_person_id,
                     borrower_person_id, person_id, balance_count_id
                 )
                 SELECT $2, $3, $4, $5, id, space_id, type, amount_centavos,
                        date, note, counterparty, category_id, parent_entry_id, lender_person_id,
                        borrower_person_id, person_id, balance_count_id
                 FROM original
                 RETURNING sequence
             )
             INSERT INTO entry_lines (
                 entry_id, entry_sequence, direction,
                 position, space_id, account_id, covered_by_person_id, is_waived, amount_centavos, entry_date
             )
             SELECT $2, mirror.sequence, CASE direction WHEN 'in' THEN 'out' ELSE 'in' END::line_direction,
                    position, space_id, account_id, covered_by_person_id, is_waived, amount_centavos, entry_date
             FROM mirror, entry_lines WHERE entry_id = $1",
            original_id,
            mirror_id,
            self.id,
            self.member.person_id,
            self.member.now,
        )
        .execute(&mut *self.transaction)
        .await
        .on_constraint("entries_pkey", ApiError::ClientIdReused)?;
        Ok(())
    }
}

async fn find_reversible_posting(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_id: Uuid,
) -> ApiResult<Uuid> {
    let entry = sqlx::query!(
        "SELECT posting_id, reversed_at, is_reversal
         FROM entries JOIN postings ON postings.id = entries.posting_id
         WHERE entries.space_id = $1 AND entries.id = $2",
        space_id,
        entry_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)?;
    if entry.is_reversal {
        return Err(ApiError::EntryNotReversible);
    }
    if entry.reversed_at.is_some() {
        return Err(ApiError::AlreadyReversed);
    }
    Ok(entry.posting_id)
}

async fn load_mirror_movements(
    connection: &mut PgConnection,
    space_id: Uuid,
    original_ids: &[Uuid],
) -> ApiResult<Vec<Movement>> {
    let lines = sqlx::query!(
        "SELECT account_id, net_centavos FROM entry_lines WHERE entry_id = ANY($1)",
        original_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let account_ids: Vec<Uuid> = lines.iter().filter_map(|line| line.account_id).collect();
    let accounts = load_accounts_by_id(connection, space_id, &account_ids).await?;
    Ok(accounts
        .into_iter()
        .map(|account| {
            let account_lines = lines
                .iter()
                .filter(|line| line.account_id == Some(account.id));
            let net = account_lines.map(|line| Centavos(-line.net_centavos)).sum();
            Movement { account, net }
        })
        .collect())
}

/// For each account, the first count made after `original` was posted. The question about any
/// earlier count was settled when it was posted.
async fn load_counts_since(
    connection: &mut PgConnection,
    movements: &[Movement],
    original: &PostedEntry,
) -> ApiResult<Vec<LaterCount>> {
    let account_ids: Vec<Uuid> = movements
        .iter()
        .map(|movement| movement.account.id)
        .collect();
    Ok(sqlx::query_as!(
        LaterCount,
        r#"SELECT DISTINCT ON (account_id) id, account_id, date, false AS "is_since_save!"
           FROM balance_counts
           WHERE account_id = ANY($1) AND sequence > $2 AND NOT is_reversed
           ORDER BY account_id, sequence"#,
        &account_ids,
        original.sequence,
    )
    .fetch_all(connection)
    .await?)
}
