use sqlx::{PgConnection, PgExecutor, PgTransaction};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    ledger::begin_locked,
    membership::{Membership, Role},
    state::AppState,
};

pub struct ActiveMember {
    pub person_id: Uuid,
    pub user_id: Uuid,
    pub role: Role,
}

/// Locks the space, then checks the caller again: a request that held the lock before this one may
/// have removed or demoted them.
pub async fn begin_locked_transaction(
    state: &AppState,
    member: &Membership,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    if load_role(&mut transaction, member.space_id, member.person_id).await? < member.role {
        return Err(ApiError::Forbidden);
    }
    Ok(transaction)
}

/// Fails with 404 unless the person is an active member.
pub async fn load_role(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
) -> ApiResult<Role> {
    sqlx::query_scalar!(
        r#"SELECT role AS "role: Role" FROM memberships
           WHERE space_id = $1 AND person_id = $2 AND status = 'active'"#,
        space_id,
        person_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Returns the members in the order in which they joined.
pub async fn load_active_members(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
) -> ApiResult<Vec<ActiveMember>> {
    Ok(sqlx::query_as!(
        ActiveMember,
        r#"SELECT person_id, user_id AS "user_id!", role AS "role: Role" FROM memberships
           WHERE space_id = $1 AND status = 'active' ORDER BY joined_at, person_id"#,
        space_id,
    )
    .fetch_all(executor)
    .await?)
}

/// Returns the user's person id when they are an active member.
pub async fn find_active_person_id(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT person_id FROM memberships
         WHERE space_id = $1 AND user_id = $2 AND status = 'active'",
        space_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?)
}

/// Deletes a space with all its records.
pub async fn delete_space(connection: &mut PgConnection, space_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM spaces WHERE id = $1", space_id)
        .execute(connection)
        .await?;
    Ok(())
}
