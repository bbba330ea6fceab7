use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{InboxItem, store::load_inbox_items};
use crate::{
    auth::session::CurrentUser,
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    membership::{CanView, Member},
    reminders::refresh_user_reminders,
    state::AppState,
};

const PAGE_SIZE: usize = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct InboxQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxPage {
    items: Vec<InboxItem>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// List the caller's notifications of the last 60 days, newest first, 50 a page
#[utoipa::path(get, path = "/me/notifications", tag = "notifications",
    params(InboxQuery), responses((status = OK, body = InboxPage)))]
pub async fn list_notifications(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<InboxQuery>,
) -> ApiResult<Json<InboxPage>> {
    refresh_user_reminders(&state, user.id).await?;
    let mut connection = state.pool.acquire().await?;
    let keys = sqlx::query!(
        r#"SELECT id AS "id!", sequence AS "sequence!" FROM visible_notifications
           WHERE user_id = $1 AND sequence < $2 ORDER BY sequence DESC LIMIT $3"#,
        user.id,
        query.cursor.unwrap_or(i64::MAX),
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&mut *connection)
    .await?;
    let ids: Vec<Uuid> = keys.iter().take(PAGE_SIZE).map(|key| key.id).collect();
    Ok(Json(InboxPage {
        items: load_inbox_items(&mut connection, user.id, &ids).await?,
        next_cursor: (keys.len() > PAGE_SIZE).then(|| keys[PAGE_SIZE - 1].sequence.to_string()),
    }))
}

/// Mark a notification as read
#[utoipa::path(post, path = "/me/notifications/{notificationId}/read", tag = "notifications",
    responses((status = NO_CONTENT)))]
pub async fn mark_notification_read(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(notification_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    // The phone's own copy of a reminder can be pressed before the minute job has sent it.
    refresh_user_reminders(&state, user.id).await?;
    sqlx::query!(
        "UPDATE notifications SET is_read = true WHERE id = $1 AND user_id = $2 RETURNING id",
        notification_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadMarker {
    /// The `sequence` of the newest notification that the user has seen. Later ones stay unread.
    through_sequence: i64,
}

/// Mark the caller's notifications as read
#[utoipa::path(post, path = "/me/notifications/read", tag = "notifications",
    request_body = ReadMarker, responses((status = NO_CONTENT)))]
pub async fn mark_all_notifications_read(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(marker): Json<ReadMarker>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read AND sequence <= $2",
        user.id,
        marker.through_sequence,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MuteSetting {
    is_muted: bool,
}

/// Mute or unmute a group's entry alerts for the caller
///
/// Reminders and join requests are never muted.
#[utoipa::path(put, path = "/spaces/{spaceId}/mute", tag = "notifications",
    request_body = MuteSetting, responses((status = NO_CONTENT)))]
pub async fn set_group_muted(
    State(state): State<AppState>,
    member: Member<CanView>,
    Json(setting): Json<MuteSetting>,
) -> ApiResult<StatusCode> {
    member.require_group()?;
    sqlx::query!(
        "UPDATE memberships SET is_muted = $3 WHERE space_id = $1 AND person_id = $2",
        member.space_id,
        member.person_id,
        setting.is_muted,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
