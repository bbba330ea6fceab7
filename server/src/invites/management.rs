//! A manager's routes for invites.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    InviteKind,
    email::{count_invite_email, send_invite_email},
    token::{build_invite_link, generate_token, hash_token},
};
use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    members::store::begin_locked_transaction,
    membership::{CanManage, Member, Membership, Role},
    notifications::causes::notify_invitations,
    state::AppState,
    text::EmailAddress,
};

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);
const MAX_OPEN_INVITE_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    id: Uuid,
    kind: InviteKind,
    role: Role,
    #[schema(required)]
    email: Option<String>,
    /// The content of the QR code. A `one_person` link is returned only at creation, and an
    /// `email` link never.
    #[schema(required)]
    link: Option<String>,
    expires_at: DateTime<Utc>,
}

/// List a group's open invites, newest first
#[utoipa::path(get, path = "/spaces/{spaceId}/invites", tag = "invites",
    responses((status = OK, body = Vec<Invite>)))]
pub async fn list_invites(
    State(state): State<AppState>,
    member: Member<CanManage>,
) -> ApiResult<Json<Vec<Invite>>> {
    let rows = sqlx::query!(
        r#"SELECT id, kind AS "kind: InviteKind", role AS "role: Role", email, token, expires_at
           FROM invites WHERE space_id = $1 AND status = 'open' AND expires_at > $2
           ORDER BY expires_at DESC, id DESC"#,
        member.space_id,
        member.now,
    )
    .fetch_all(&state.pool)
    .await?;
    let invites = rows.into_iter().map(|row| Invite {
        id: row.id,
        kind: row.kind,
        role: row.role,
        email: row.email,
        link: row
            .token
            .map(|token| build_invite_link(&state.config, &token)),
        expires_at: row.expires_at,
    });
    Ok(Json(invites.collect()))
}

#[derive(Deserialize, ToSchema)]
pub struct CreateInviteRequest {
    kind: InviteKind,
    /// Required for the kind `email`, and refused for the others.
    email: Option<EmailAddress>,
    /// `view` by default. For `ask_to_join` it is a suggestion to the approver.
    role: Option<Role>,
}

/// Create an invite, valid for 7 days
///
/// It replaces an open invite to the same address, or the group's open `ask_to_join` code. When the
/// email cannot be sent, the answer is 502 and no invite changes.
#[utoipa::path(post, path = "/spaces/{spaceId}/invites", tag = "invites",
    request_body = CreateInviteRequest, responses((status = OK, body = Invite)))]
pub async fn create_invite(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Json(request): Json<CreateInviteRequest>,
) -> ApiResult<Json<Invite>> {
    member.require_group()?;
    if (request.kind == InviteKind::Email) != request.email.is_some() {
        return Err(ApiError::invalid_field(
            "email",
            "must be set exactly when `kind` is `email`",
        ));
    }
    let token = generate_token();
    let link = build_invite_link(&state.config, &token);

    let mut transaction = begin_locked_transaction(&state, &member).await?;
    check_open_invite_count(&mut transaction, &member).await?;
    if let Some(address) = &request.email {
        refuse_member_address(&mut transaction, &member, address).await?;
        count_invite_email(&mut transaction, &member).await?;
        // The space lock blocks every posting, so it is released during the SMTP exchange.
        transaction.commit().await?;
        send_invite_email(&state, &member, address, &link).await?;
        transaction = begin_locked_transaction(&state, &member).await?;
        refuse_member_address(&mut transaction, &member, address).await?;
    }

    let invite = Invite {
        id: Uuid::now_v7(),
        kind: request.kind,
        role: request.role.unwrap_or(Role::View),
        link: request.email.is_none().then_some(link),
        email: request.email.map(|address| address.as_str().to_owned()),
        expires_at: member.now + INVITE_LIFETIME,
    };
    insert_invite(&mut transaction, &member, &invite, &token).await?;
    if let Some(email) = &invite.email {
        notify_invitations(&mut transaction, email).await?;
    }
    transaction.commit().await?;
    Ok(Json(invite))
}

async fn check_open_invite_count(
    connection: &mut PgConnection,
    member: &Membership,
) -> ApiResult<()> {
    let open_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM invites
           WHERE space_id = $1 AND status = 'open' AND expires_at > $2"#,
        member.space_id,
        member.now,
    )
    .fetch_one(connection)
    .await?;
    if open_count >= MAX_OPEN_INVITE_COUNT {
        return Err(ApiError::LimitReached {
            limit: MAX_OPEN_INVITE_COUNT,
        });
    }
    Ok(())
}

async fn refuse_member_address(
    connection: &mut PgConnection,
    member: &Membership,
    address: &EmailAddress,
) -> ApiResult<()> {
    let existing = sqlx::query!(
        "SELECT person_id FROM memberships JOIN users ON users.id = user_id
         WHERE space_id = $1 AND status = 'active' AND email = $2",
        member.space_id,
        address.as_str(),
    )
    .fetch_optional(connection)
    .await?;
    existing.map_or(Ok(()), |_| Err(ApiError::AlreadyMember))
}

async fn insert_invite(
    connection: &mut PgConnection,
    member: &Membership,
    invite: &Invite,
    token: &str,
) -> ApiResult<()> {
    let is_reusable = invite.kind == InviteKind::AskToJoin;
    sqlx::query!(
        "UPDATE invites SET status = 'revoked'
         WHERE space_id = $1 AND status = 'open' AND (email = $2 OR ($3 AND kind = 'ask_to_join'))",
        member.space_id,
        invite.email,
        is_reusable,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO invites
             (id, space_id, kind, role, email, token_hash, token, created_by, created_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        invite.id,
        member.space_id,
        invite.kind as InviteKind,
        invite.role as Role,
        invite.email,
        hash_token(token),
        is_reusable.then_some(token),
        member.person_id,
        member.now,
        invite.expires_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Revoke an invite
#[utoipa::path(delete, path = "/spaces/{spaceId}/invites/{inviteId}", tag = "invites",
    responses((status = NO_CONTENT)))]
pub async fn revoke_invite(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, invite_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_locked_transaction(&state, &member).await?;
    sqlx::query!(
        "UPDATE invites SET status = 'revoked'
         WHERE space_id = $1 AND id = $2 AND status <> 'used' RETURNING id",
        member.space_id,
        invite_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
