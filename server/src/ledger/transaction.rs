use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// Begins a transaction that excludes every other ledger write in the space.
pub async fn begin_locked(pool: &PgPool, space_id: Uuid) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    // NO KEY UPDATE does not block the foreign key checks of unrelated inserts.
    sqlx::query!(
        "SELECT id FROM spaces WHERE id = $1 FOR NO KEY UPDATE",
        space_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(transaction)
}

/// Begins a read-only transaction whose queries all see the same state.
pub async fn begin_snapshot(pool: &PgPool) -> ApiResult<PgTransaction<'static>> {
    Ok(pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?)
}
