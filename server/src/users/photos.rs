use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{User, store::load_user};
use crate::{
    auth::session::CurrentUser,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    images::{Jpeg, PhotoUpload, UPLOAD_BODY_LIMIT},
    state::AppState,
};

const PHOTO_SIDE_PIXELS: u32 = 384;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(set_photo, delete_photo))
        .routes(routes!(get_photo))
        .layer(UPLOAD_BODY_LIMIT)
}

/// Set the caller's photo
#[utoipa::path(
    put, path = "/me/photo", tag = "users",
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = User))
)]
async fn set_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    upload: PhotoUpload,
) -> ApiResult<Json<User>> {
    let jpeg = upload.convert_to_jpeg(PHOTO_SIDE_PIXELS).await?;
    sqlx::query!(
        "INSERT INTO photos (id, user_id, jpeg) VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE SET id = excluded.id, jpeg = excluded.jpeg",
        Uuid::new_v4(),
        user.id,
        jpeg.0,
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_user(&state.pool, user.id).await?))
}

/// Remove the caller's photo
#[utoipa::path(delete, path = "/me/photo", tag = "users", responses((status = OK, body = User)))]
async fn delete_photo(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    sqlx::query!("DELETE FROM photos WHERE user_id = $1", user.id)
        .execute(&state.pool)
        .await?;
    Ok(Json(load_user(&state.pool, user.id).await?))
}

/// Get a user's photo
///
/// It is visible to that user and to the active members of their groups.
#[utoipa::path(get, path = "/photos/{photoId}", tag = "users", responses((status = OK, body = Jpeg, content_type = "image/jpeg")))]
async fn get_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(photo_id): Path<Uuid>,
) -> ApiResult<Jpeg> {
    // The Personal space makes a user's own photo match.
    sqlx::query_scalar!(
        "SELECT jpeg FROM photos
         WHERE id = $1 AND EXISTS (
             SELECT FROM memberships AS owner JOIN memberships AS viewer USING (space_id)
             WHERE owner.user_id = photos.user_id AND owner.status = 'active'
                 AND viewer.user_id = $2 AND viewer.status = 'active'
         )",
        photo_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Jpeg)
    .ok_or(ApiError::NotFound)
}
