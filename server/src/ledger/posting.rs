use chrono::{DateTime, Utc};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    EntrySummary, EntryType, NewEntry, PostingOptions,
    balance_counts::{Offset, load_later_counts, offset_movements},
    begin_locked,
    funds::{Movement, load_movements},
    load_entry_summaries,
    references::{check_category, check_people},
    store, totals,
    validation::validate_entry,
};
use crate::{
    error::{ApiError, ApiResult},
    membership::Membership,
    notifications::causes::notify_entry,
};

/// The result of every save that moves or owes money.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostingResponse {
    /// The client id. `DELETE /entries/{id}` undoes the posting.
    pub id: Uuid,
    /// True when the posting was undone before this request, which then wrote nothing.
    pub is_undone: bool,
    /// The first has the client id; linked loans and balance count offsets come last.
    pub entries: Vec<EntrySummary>,
}

pub enum PostingStart<'a> {
    /// The client id was used before: return this response and write nothing.
    Replay(PostingResponse),
    New(Posting<'a>),
}

/// An open transaction that holds the space lock. Dropping it writes nothing and leaves the
/// client id unused.
pub struct Posting<'a> {
    pub(super) transaction: PgTransaction<'static>,
    pub(super) member: &'a Membership,
    pub(super) id: Uuid,
    pub(super) options: &'a PostingOptions,
    pub(super) saved_at: DateTime<Utc>,
    pub(super) entry_ids: Vec<Uuid>,
}

pub fn hash_content(content: &impl Serialize) -> ApiResult<Vec<u8>> {
    let json = serde_json::to_vec(content).map_err(anyhow::Error::from)?;
    Ok(Sha256::digest(json).to_vec())
}

/// Locks the space and claims the client `id`. `content` is the request with its path ids; a
/// retry must repeat it.
pub async fn begin_posting<'a>(
    pool: &PgPool,
    member: &'a Membership,
    id: Uuid,
    options: &'a PostingOptions,
    content: &(impl Serialize + Sync),
) -> ApiResult<PostingStart<'a>> {
    let content_hash = hash_content(content)?;
    let saved_at = options.get_saved_at(member.now);
    let mut transaction = begin_locked(pool, member.space_id).await?;
    let insertion = sqlx::query!(
        "INSERT INTO postings (id, space_id, created_by, content_hash, saved_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING",
        id,
        member.space_id,
        member.person_id,
        content_hash,
        saved_at,
        member.now,
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        let response = load_replay(&mut transaction, member, id, &content_hash).await?;
        return Ok(PostingStart::Replay(response));
    }
    Ok(PostingStart::New(Posting {
        transaction,
        member,
        id,
        options,
        saved_at,
        entry_ids: Vec::new(),
    }))
}

async fn load_replay(
    connection: &mut PgConnection,
    member: &Membership,
    id: Uuid,
    content_hash: &[u8],
) -> ApiResult<PostingResponse> {
    let posting = sqlx::query!(
        r#"SELECT undone_at, ARRAY(SELECT id FROM entries WHERE posting_id = $1 ORDER BY sequence) AS "entry_ids!"
           FROM postings
           WHERE id = $1 AND space_id = $2 AND created_by = $3 AND (content_hash = $4 OR undone_at IS NOT NULL)"#,
        id,
        member.space_id,
        member.person_id,
        content_hash,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::ClientIdReused)?;
    Ok(PostingResponse {
        id,
        is_undone: posting.undone_at.is_some(),
        entries: load_entry_summaries(connection, member.space_id, &posting.entry_ids).await?,
    })
}

impl Posting<'_> {
    /// For a feature's own checks and rows, inside the posting's transaction.
    pub fn get_connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }

    /// Validates and writes `entries` with their linked loans and balance count offsets. Funds are
    /// checked on their sum. Returns the ids of `entries`, in order.
    pub async fn post_entries(&mut self, entries: &[NewEntry]) -> ApiResult<Vec<Uuid>> {
        let Some(earliest_entry) = entries.iter().min_by_key(|entry| entry.date) else {
            return Ok(Vec::new());
        };
        let space_id = self.member.space_id;
        for entry in entries {
            validate_entry(entry, self.member)?;
            check_category(
                &mut self.transaction,
                space_id,
                entry.entry_type,
                entry.category_id,
            )
            .await?;
            check_people(&mut self.transaction, space_id, entry).await?;
        }

        let mut movements = load_movements(&mut self.transaction, space_id, entries).await?;
        let counts = load_later_counts(
            &mut self.transaction,
            &movements,
            earliest_entry.date,
            self.saved_at,
        )
        .await?;
        let offsets =
            offset_movements(&mut movements, &counts, self.options, &earliest_entry.note)?;
        // A correction states a fact, so funds never block it.
        if !self.options.allow_overdraft && earliest_entry.entry_type != EntryType::Adjustment {
            movements.iter().try_for_each(Movement::check_funds)?;
        }

        let first_index = self.entry_ids.len();
        let linked_loans: Vec<NewEntry> = entries
            .iter()
            .flat_map(NewEntry::build_linked_loans)
            .collect();
        for entry in entries.iter().chain(&linked_loans) {
            self.insert_entry(entry, None).await?;
        }
        self.insert_offsets(&offsets).await?;

        let inserted_ids = &self.entry_ids[first_index..];
        totals::add_to_totals(&mut self.transaction, inserted_ids).await?;
        let parent_ids: Vec<Uuid> = entries
            .iter()
            .filter_map(|entry| entry.parent_entry_id)
            .collect();
        store::refresh_paid_amounts(&mut self.transaction, &parent_ids).await?;
        Ok(inserted_ids[..entries.len()].to_vec())
    }

    /// Every posting ends here, exactly once: a replay never reaches it.
    pub async fn commit(mut self) -> ApiResult<PostingResponse> {
        let entries =
            load_entry_summaries(&mut self.transaction, self.member.space_id, &self.entry_ids)
                .await?;
        if let Some(entry) = entries.first() {
            notify_entry(&mut self.transaction, self.member, entry.id).await?;
        }
        self.transaction.commit().await?;
        Ok(PostingResponse {
            id: self.id,
            is_undone: false,
            entries,
        })
    }

    pub(super) async fn insert_offsets(&mut self, offsets: &[Offset]) -> ApiResult<()> {
        for offset in offsets {
            self.insert_entry(&offset.entry, Some(offset.balance_count_id))
                .await?;
        }
        Ok(())
    }

    /// The first entry takes the client id.
    pub(super) fn allocate_entry_id(&mut self) -> Uuid {
        let entry_id = if self.entry_ids.is_empty() {
            self.id
        } else {
            Uuid::now_v7()
        };
        self.entry_ids.push(entry_id);
        entry_id
    }

    async fn insert_entry(
        &mut self,
        entry: &NewEntry,
        balance_count_id: Option<Uuid>,
    ) -> ApiResult<()> {
        let entry_id = self.allocate_entry_id();
        store::insert_entry(
            &mut self.transaction,
            self.member,
            self.id,
            entry_id,
            entry,
            balance_count_id,
        )
        .await
    }
}
