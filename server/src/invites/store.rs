use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{InviteKind, token::hash_token};
use crate::{error::ApiResult, membership::Role, state::AppState};

pub(super) struct InviteRecord {
    pub id: Uuid,
    pub space_id: Uuid,
    pub kind: InviteKind,
    pub role: Role,
    pub email: Option<String>,
    /// Neither used, revoked nor expired.
    pub is_valid: bool,
    pub created_by: Uuid,
    pub used_by: Option<Uuid>,
    pub group_name: String,
    pub inviter_name: String,
}

#[derive(Clone, Copy)]
pub(super) enum InviteKey<'a> {
    Id(Uuid),
    Token(&'a str),
}

pub(super) async fn find_invite(
    executor: impl PgExecutor<'_>,
    key: InviteKey<'_>,
    now: DateTime<Utc>,
) -> ApiResult<Option<InviteRecord>> {
    let (id, token_hash) = match key {
        InviteKey::Id(id) => (Some(id), None),
        InviteKey::Token(token) => (None, Some(hash_token(token))),
    };
    Ok(sqlx::query_as!(
        InviteRecord,
        r#"SELECT invites.id, invites.space_id, invites.kind AS "kind: InviteKind",
                  role AS "role: Role", email, created_by, used_by,
                  status = 'open' AND expires_at > $3 AS "is_valid!",
                  spaces.name AS group_name, inviters.name AS "inviter_name!"
           FROM invites
           JOIN spaces ON spaces.id = invites.space_id
           JOIN person_summaries AS inviters
               ON inviters.space_id = invites.space_id AND inviters.id = invites.created_by
           WHERE invites.id = $1 OR token_hash = $2"#,
        id,
        token_hash,
        now,
    )
    .fetch_optional(executor)
    .await?)
}

pub async fn revoke_invites_created_by(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invites SET status = 'revoked'
         WHERE space_id = $1 AND created_by = $2 AND status = 'open'",
        space_id,
        person_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Marks the open email invites to the address of a user who has joined as used.
pub async fn close_open_invites_for_user(
    connection: &mut PgConnection,
    space_id: Uuid,
    user_id: Uuid,
    person_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invites SET status = 'used', used_by = $3
         WHERE space_id = $1 AND status = 'open' AND email = (SELECT email FROM users WHERE id = $2)",
        space_id,
        user_id,
        person_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// An expired invite is useless, and it may hold the address of someone who never signed up.
pub async fn delete_expired_invites(state: &AppState) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM invites WHERE expires_at <= $1",
        state.clock.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
