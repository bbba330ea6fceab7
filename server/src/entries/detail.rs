use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    extract::{Json, Path},
    ledger::{
        EntryChanges, EntryPermissions, EntrySummary, begin_locked, begin_snapshot, edit_entry,
        load_entry_summaries, load_entry_summary,
    },
    membership::{CanAdd, CanView, Member, Membership},
    person_summary::{PersonSummary, load_person_summaries_by_id},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct EntryDetail {
    entry: EntrySummary,
    /// Oldest first, at most 200: the entries saved with it, its mirror or original, and its
    /// payments or the bill that it pays.
    linked_entries: Vec<EntrySummary>,
    /// The latest edit.
    #[schema(required)]
    edited: Option<EntryEvent>,
    #[schema(required)]
    cancelled: Option<EntryEvent>,
    #[schema(required)]
    reversed: Option<EntryEvent>,
    permissions: EntryPermissions,
}

/// Who changed an entry, and when.
#[derive(Serialize, ToSchema)]
struct EntryEvent {
    by: PersonSummary,
    at: DateTime<Utc>,
}

/// Get an entry with its linked entries and history
#[utoipa::path(get, path = "/spaces/{spaceId}/entries/{entryId}", tag = "entries", responses((status = OK, body = EntryDetail)))]
pub(super) async fn get_entry(
    State(state): State<AppState>,
    member: Member<CanView>,
    Path((_space_id, entry_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<EntryDetail>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let detail = load_detail(&mut snapshot, &member, entry_id).await?;
    snapshot.commit().await?;
    Ok(Json(detail))
}

/// Edit an entry's note, counterparty, category and due date
///
/// For its author or a manager. A loan's due date is for its lender or a manager.
#[utoipa::path(put, path = "/spaces/{spaceId}/entries/{entryId}", tag = "entries", responses((status = OK, body = EntryDetail)))]
pub(super) async fn update_entry(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Path((_space_id, entry_id)): Path<(Uuid, Uuid)>,
    Json(changes): Json<EntryChanges>,
) -> ApiResult<Json<EntryDetail>> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    edit_entry(&mut transaction, &member, entry_id, &changes).await?;
    let detail = load_detail(&mut transaction, &member, entry_id).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

async fn load_detail(
    connection: &mut PgConnection,
    member: &Membership,
    entry_id: Uuid,
) -> ApiResult<EntryDetail> {
    let entry = load_entry_summary(connection, member.space_id, entry_id).await?;
    let row = sqlx::query!(
        r#"SELECT edited_by, edited_at, cancelled_by, cancelled_at, reversed_by, reversed_at,
                  ARRAY(
                      SELECT id FROM entries AS linked
                      WHERE id <> entry.id AND (
                          posting_id = entry.posting_id
                          OR id = entry.parent_entry_id OR parent_entry_id = entry.id
                          OR id = entry.reversed_entry_id OR reversed_entry_id = entry.id
                      )
                      ORDER BY sequence LIMIT 200
                  ) AS "linked_entry_ids!"
           FROM entries AS entry WHERE id = $1"#,
        entry_id,
    )
    .fetch_one(&mut *connection)
    .await?;

    let person_ids: Vec<Uuid> = [row.edited_by, row.cancelled_by, row.reversed_by]
        .into_iter()
        .flatten()
        .collect();
    let people =
        load_person_summaries_by_id(&mut *connection, member.space_id, &person_ids).await?;
    let build_event = |person_id: Option<Uuid>, at: Option<DateTime<Utc>>| {
        Some(EntryEvent {
            by: people.get(&person_id?)?.clone(),
            at: at?,
        })
    };
    Ok(EntryDetail {
        linked_entries: load_entry_summaries(connection, member.space_id, &row.linked_entry_ids)
            .await?,
        edited: build_event(row.edited_by, row.edited_at),
        cancelled: build_event(row.cancelled_by, row.cancelled_at),
        reversed: build_event(row.reversed_by, row.reversed_at),
        permissions: EntryPermissions::new(&entry, member),
        entry,
    })
}
