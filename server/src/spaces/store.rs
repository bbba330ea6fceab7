use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{GroupPurpose, SpaceKind};
use crate::{error::ApiResult, membership::Role};

pub struct NewSpace<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: &'a str,
    /// `None` makes a Personal space.
    pub purpose: Option<GroupPurpose>,
    pub time_zone: Tz,
}

/// Creates a space with its owner as the manager.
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
    Ok(())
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
