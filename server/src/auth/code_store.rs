use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, PgPool};

use super::code_limits::{ATTEMPT_WINDOW, CodeState};
use crate::{error::ApiResult, state::AppState, text::EmailAddress};

/// Applies `update` under the row's lock, so that concurrent requests cannot exceed a limit.
pub(super) async fn update_code_state<T>(
    pool: &PgPool,
    email: &EmailAddress,
    now: DateTime<Utc>,
    update: impl FnOnce(&mut CodeState) -> ApiResult<T>,
) -> ApiResult<T> {
    let mut transaction = pool.begin().await?;
    let mut state = sqlx::query_as!(
        CodeState,
        "INSERT INTO sign_in_codes (email, issued_at, window_started_at) VALUES ($1, $2, $2)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING code_hash, issued_at, attempt_count, window_started_at, window_attempt_count",
        email.as_str(),
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let result = update(&mut state)?;
    sqlx::query!(
        "UPDATE sign_in_codes
         SET code_hash = $2, issued_at = $3, attempt_count = $4,
             window_started_at = $5, window_attempt_count = $6
         WHERE email = $1",
        email.as_str(),
        state.code_hash,
        state.issued_at,
        state.attempt_count,
        state.window_started_at,
        state.window_attempt_count,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(result)
}

/// Withdraws a code whose email failed, so that the user can ask again at once.
pub(super) async fn withdraw_code(
    pool: &PgPool,
    email: &EmailAddress,
    code_hash: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE sign_in_codes SET code_hash = NULL WHERE email = $1 AND code_hash = $2",
        email.as_str(),
        code_hash,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Marks a correct code used and takes back its counted attempt. Returns `false` when a
/// concurrent request has used or replaced the code.
pub(super) async fn consume_code(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
    code_hash: &str,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE sign_in_codes
         SET code_hash = NULL, attempt_count = 0,
             window_attempt_count = greatest(window_attempt_count - 1, 0)
         WHERE email = $1 AND code_hash = $2",
        email.as_str(),
        code_hash,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Deletes the rows that no limit depends on any more.
pub async fn delete_expired_codes(state: &AppState) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE greatest(issued_at, window_started_at) <= $1",
        state.clock.now() - ATTEMPT_WINDOW,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
