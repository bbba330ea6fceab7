use axum::{extract::FromRequestParts, http::request::Parts};
use chrono::TimeDelta;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::token::get_bearer_token;
use crate::{
    error::{ApiError, ApiResult},
    live::{Scope, record_write_scope},
    state::AppState,
};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(365);

/// The signed-in caller of a route that belongs to no space.
#[derive(Clone, Copy, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
}

impl CurrentUser {
    pub async fn from_token(state: &AppState, token: &str) -> ApiResult<Self> {
        sqlx::query_as!(
            Self,
            "SELECT user_id AS id, id AS session_id FROM sessions WHERE id = $1 AND expires_at > $2",
            state.token_keys.verify_token(token)?,
            state.clock.now(),
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::Unauthorized)
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = Self::from_token(state, get_bearer_token(&parts.headers)?).await?;
        record_write_scope(parts, Scope::User(user.id), user.session_id);
        Ok(user)
    }
}

/// Returns the new session's bearer token.
pub async fn create_session(
    executor: impl PgExecutor<'_>,
    state: &AppState,
    user_id: Uuid,
) -> ApiResult<String> {
    let session_id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)",
        session_id,
        user_id,
        state.clock.now() + SESSION_LIFETIME,
    )
    .execute(executor)
    .await?;
    Ok(state.token_keys.sign_token(session_id)?)
}

pub async fn delete_session(executor: impl PgExecutor<'_>, session_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn delete_expired_sessions(state: &AppState) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE expires_at <= $1",
        state.clock.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
