//! Undo and reversal. Their paths name an entry and no space.

use axum::{
    extract::{FromRequestParts, State},
    http::{StatusCode, request::Parts},
};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    extract::{Json, Path, Query},
    ledger::{PostingOptions, PostingResponse, PostingStart, begin_posting, undo_posting},
    membership::{CanAdd, CanManage, Member, SpaceLocator, find_path_id},
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SpaceQuery {
    /// The entry's space. Without it, an id that the server does not know is 404.
    space_id: Option<Uuid>,
}

/// Reads the `spaceId` query parameter, or else finds the space of `{entryId}`.
pub(super) struct SpaceOfEntry;

impl SpaceLocator for SpaceOfEntry {
    async fn find_space_id(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Uuid>> {
        let Query(query) = Query::<SpaceQuery>::from_request_parts(parts, state).await?;
        if query.space_id.is_some() {
            return Ok(query.space_id);
        }
        Ok(sqlx::query_scalar!(
            "SELECT space_id FROM postings WHERE id = coalesce((SELECT posting_id FROM entries WHERE id = $1), $1)",
            find_path_id(parts, "entryId").await,
        )
        .fetch_optional(&state.pool)
        .await?)
    }
}

/// Undo a save
///
/// For its author, within 13 seconds. Deletes every entry of the posting and keeps its client id,
/// so that a late retry writes nothing. An id that has not arrived is kept too. Idempotent.
#[utoipa::path(delete, path = "/entries/{entryId}", tag = "entries", params(SpaceQuery), responses((status = NO_CONTENT)))]
pub(super) async fn undo_entry(
    State(state): State<AppState>,
    member: Member<CanAdd, SpaceOfEntry>,
    Path(entry_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    undo_posting(&state.pool, &member, entry_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
pub(super) struct ReverseEntryRequest {
    /// The client id, which becomes the first mirror's id.
    id: Uuid,
    #[serde(flatten)]
    options: PostingOptions,
}

/// Reverse an entry
///
/// Posts a mirror of the entry and of every entry saved with it. Funds never block a reversal.
#[utoipa::path(post, path = "/entries/{entryId}/reverse", tag = "entries", params(SpaceQuery), responses((status = OK, body = PostingResponse)))]
pub(super) async fn reverse_entry(
    State(state): State<AppState>,
    member: Member<CanManage, SpaceOfEntry>,
    Path(entry_id): Path<Uuid>,
    Json(request): Json<ReverseEntryRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let mut posting = match begin_posting(
        &state.pool,
        &member,
        request.id,
        &request.options,
        &entry_id,
    )
    .await?
    {
        PostingStart::Replay(response) => return Ok(Json(response)),
        PostingStart::New(posting) => posting,
    };
    posting.reverse_entry(entry_id).await?;
    Ok(Json(posting.commit().await?))
}
