use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{GroupPurpose, Space, SpaceKind};
use crate::{
    categories::insert_initial_categories,
    error::{ApiError, ApiResult},
    membership::Role,
};

const MAX_GROUPS_PER_USER: i64 = 50;

pub struct NewSpace<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: &'a str,
    /// `None` makes a Personal space.
    pub purpose: Option<GroupPurpose>,
    pub time_zone: Tz,
}

/// Creates a space with its initial categories and its owner as the manager.
pub async fn insert_space(
    connection: &mut PgConnection,
    space: &NewSpace<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let kind = match space.purpose {
        Some(_) => SpaceKind::Group,
        None => SpaceKind::Personal,
    };
    sqlx::query!(
        "INSERT INTO spaces (id, kind, name, purpose, time_zone, owner_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        space.id,
        kind as SpaceKind,
        space.name,
        space.purpose as Option<GroupPurpose>,
        space.time_zone.name(),
        space.owner_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    activate_membership(connection, space.id, space.owner_id, Role::Manage, now).await?;
    insert_initial_categories(connection, space.id, space.owner_id, space.purpose).await
}

/// Makes the user an active member and returns their person id. A former member gets their
/// earlier person back; an active member keeps their role.
pub async fn activate_membership(
    connection: &mut PgConnection,
    space_id: Uuid,
    user_id: Uuid,
    role: Role,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    check_group_limit(connection, space_id, user_id).await?;
    let person_id = sqlx::query_scalar!(
        "INSERT INTO people (space_id, id, user_id, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, space_id) DO UPDATE SET user_id = excluded.user_id
         RETURNING id",
        space_id,
        Uuid::new_v4(),
        user_id,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO memberships (space_id, person_id, user_id, role, joined_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (space_id, person_id) DO UPDATE
         SET role = excluded.role, status = 'active', joined_at = excluded.joined_at, removed_at = NULL
         WHERE memberships.status = 'removed'",
        space_id,
        person_id,
        user_id,
        role as Role,
        now,
    )
    .execute(connection)
    .await?;
    Ok(person_id)
}

async fn check_group_limit(
    connection: &mut PgConnection,
    space_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let other_group_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM memberships JOIN spaces ON spaces.id = space_id
           WHERE user_id = $1 AND space_id <> $2 AND status = 'active' AND kind = 'group'"#,
        user_id,
        space_id,
    )
    .fetch_one(connection)
    .await?;
    if other_group_count >= MAX_GROUPS_PER_USER {
        return Err(ApiError::LimitReached {
            limit: MAX_GROUPS_PER_USER,
        });
    }
    Ok(())
}

/// Returns the spaces in which the user is an active member; with `space_id`, only that one.
pub async fn load_spaces(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    space_id: Option<Uuid>,
) -> ApiResult<Vec<Space>> {
    let query = sqlx::query_as!(
        Space,
        r#"SELECT id, kind AS "kind: SpaceKind", name, purpose AS "purpose: GroupPurpose",
                  time_zone, version, role AS "role: Role", person_id
           FROM memberships JOIN spaces ON spaces.id = space_id
           WHERE user_id = $1 AND status = 'active' AND ($2::uuid IS NULL OR space_id = $2)
           ORDER BY kind, joined_at, name, id"#,
        user_id,
        space_id,
    );
    Ok(query.fetch_all(executor).await?)
}

pub(super) async fn load_version_conflict(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
) -> ApiResult<ApiError> {
    let row = sqlx::query!(
        r#"SELECT version, editor.name AS "edited_by_name?" FROM spaces
           LEFT JOIN person_summaries AS editor ON editor.space_id = spaces.id AND editor.id = edited_by
           WHERE spaces.id = $1"#,
        space_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(ApiError::VersionConflict {
        current_version: row.version,
        edited_by_name: row.edited_by_name,
    })
}
