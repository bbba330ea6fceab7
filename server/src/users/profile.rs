use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{Language, User, store::load_user};
use crate::{
    auth::session::CurrentUser, error::ApiResult, extract::Json, state::AppState, text::Nickname,
    time_zone::TimeZoneName,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_me, update_me))
}

/// Get the caller's profile
#[utoipa::path(get, path = "/me", tag = "users", responses((status = OK, body = User)))]
async fn get_me(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(load_user(&state.pool, user.id).await?))
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileUpdate {
    nickname: Option<Nickname>,
    /// Also becomes the time zone of the Personal space.
    time_zone: Option<TimeZoneName>,
    language: Option<Language>,
}

/// Edit the caller's profile
#[utoipa::path(patch, path = "/me", tag = "users", responses((status = OK, body = User)))]
async fn update_me(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(update): Json<ProfileUpdate>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "WITH personal_space AS (
             UPDATE spaces SET time_zone = $3 WHERE owner_id = $1 AND kind = 'personal' AND time_zone <> $3
         )
         UPDATE users
         SET nickname = coalesce($2, nickname), time_zone = coalesce($3, time_zone),
             language = coalesce($4, language)
         WHERE id = $1",
        user.id,
        update.nickname.as_deref(),
        update.time_zone.map(|time_zone| time_zone.0.name()),
        update.language as Option<Language>,
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_user(&state.pool, user.id).await?))
}
