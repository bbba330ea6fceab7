use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::ApiError;

/// The 409 for a record whose current version was saved by the person `editor_id`.
pub async fn build_version_conflict(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    current_version: i32,
    editor_id: Option<Uuid>,
) -> ApiError {
    let query = sqlx::query_scalar!(
        r#"SELECT name AS "name!" FROM person_summaries WHERE space_id = $1 AND id = $2"#,
        space_id,
        editor_id,
    );
    match query.fetch_optional(executor).await {
        Ok(edited_by_name) => ApiError::VersionConflict {
            current_version,
            edited_by_name,
        },
        Err(error) => error.into(),
    }
}
