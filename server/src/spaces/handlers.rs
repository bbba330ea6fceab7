use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    GroupPurpose, Space,
    store::{NewSpace, insert_space, load_spaces, load_version_conflict},
};
use crate::{
    auth::session::CurrentUser,
    error::{ApiError, ApiResult},
    extract::Json,
    membership::{CanManage, Member},
    problem::OnConstraint,
    state::AppState,
    text::Name,
    time_zone::TimeZoneName,
    users::store::lock_user,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_spaces, create_space))
        .routes(routes!(update_space))
}

/// List the caller's spaces
///
/// Personal is first, and groups follow in the order in which the caller joined them.
#[utoipa::path(get, path = "/spaces", tag = "spaces", responses((status = OK, body = Vec<Space>)))]
async fn list_spaces(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<Space>>> {
    Ok(Json(load_spaces(&state.pool, user.id, None).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateSpaceRequest {
    /// The client id. A retry with the same content returns the same group.
    id: Uuid,
    name: Name,
    purpose: GroupPurpose,
    /// The default is the caller's time zone.
    time_zone: Option<TimeZoneName>,
}

/// Create a group
///
/// The caller becomes its manager. A user belongs to at most 50 groups.
#[utoipa::path(post, path = "/spaces", tag = "spaces", responses((status = CREATED, body = Space)))]
async fn create_space(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateSpaceRequest>,
) -> ApiResult<(StatusCode, Json<Space>)> {
    let mut transaction = state.pool.begin().await?;
    let user_time_zone = lock_user(&mut *transaction, user.id).await?;
    if load_spaces(&mut *transaction, user.id, Some(request.id))
        .await?
        .is_empty()
    {
        let space = NewSpace {
            id: request.id,
            owner_id: user.id,
            name: &request.name,
            purpose: Some(request.purpose),
            time_zone: request
                .time_zone
                .map_or(user_time_zone, |time_zone| time_zone.0),
        };
        insert_space(&mut transaction, &space, state.clock.now())
            .await
            .on_constraint("spaces_pkey", ApiError::ClientIdReused)?;
    }
    let space = load_spaces(&mut *transaction, user.id, Some(request.id))
        .await?
        .pop()
        .filter(|space| {
            space.name == request.name.as_str() && space.purpose == Some(request.purpose)
        })
        .ok_or(ApiError::ClientIdReused)?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(space)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateSpaceRequest {
    /// The version that the edit is based on.
    version: i32,
    name: Name,
    /// Changes the wording; existing categories stay.
    purpose: GroupPurpose,
    time_zone: TimeZoneName,
}

/// Edit a group's settings
#[utoipa::path(put, path = "/spaces/{spaceId}", tag = "spaces", responses((status = OK, body = Space)))]
async fn update_space(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Json(request): Json<UpdateSpaceRequest>,
) -> ApiResult<Json<Space>> {
    member.require_group()?;
    let result = sqlx::query!(
        "UPDATE spaces SET name = $3, purpose = $4, time_zone = $5, edited_by = $6, version = version + 1
         WHERE id = $1 AND version = $2",
        member.space_id,
        request.version,
        request.name.as_str(),
        request.purpose as GroupPurpose,
        request.time_zone.0.name(),
        member.person_id,
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(load_version_conflict(&state.pool, member.space_id).await?);
    }
    let mut spaces = load_spaces(&state.pool, member.user_id, Some(member.space_id)).await?;
    spaces.pop().map(Json).ok_or(ApiError::NotFound)
}
