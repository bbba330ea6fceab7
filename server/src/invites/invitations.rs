//! An invitation is an email invite as its recipient sees it, addressed by id instead of by token.

use axum::{extract::State, http::StatusCode};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    acceptance::{Acceptance, redeem_invite},
    store::InviteKey,
};
use crate::{
    auth::session::CurrentUser,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    state::AppState,
};

const MAX_LISTED_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitations {
    invitations: Vec<Invitation>,
    /// The caller's requests that wait for a manager.
    join_requests: Vec<WaitingJoinRequest>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    id: Uuid,
    group_name: String,
    inviter_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WaitingJoinRequest {
    id: Uuid,
    group_name: String,
}

/// List the caller's open invitations and waiting join requests, the newest 100 of each
#[utoipa::path(get, path = "/me/invitations", tag = "invites",
    responses((status = OK, body = Invitations)))]
pub async fn list_invitations(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Invitations>> {
    let invitations = sqlx::query_as!(
        Invitation,
        r#"SELECT invites.id, spaces.name AS group_name, inviters.name AS "inviter_name!"
           FROM invites
           JOIN users ON users.email = invites.email
           JOIN spaces ON spaces.id = invites.space_id
           JOIN person_summaries AS inviters
               ON inviters.space_id = invites.space_id AND inviters.id = invites.created_by
           WHERE users.id = $1 AND invites.status = 'open' AND invites.expires_at > $2
           ORDER BY invites.id DESC LIMIT $3"#,
        user.id,
        state.clock.now(),
        MAX_LISTED_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    let join_requests = sqlx::query_as!(
        WaitingJoinRequest,
        "SELECT join_requests.id, spaces.name AS group_name
         FROM join_requests JOIN spaces ON spaces.id = space_id
         WHERE user_id = $1 AND status = 'pending' ORDER BY join_requests.id DESC LIMIT $2",
        user.id,
        MAX_LISTED_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Invitations {
        invitations,
        join_requests,
    }))
}

/// Accept an invitation by its id
#[utoipa::path(post, path = "/me/invitations/{inviteId}/accept", tag = "invites",
    responses((status = OK, body = Acceptance)))]
pub async fn accept_invitation(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(invite_id): Path<Uuid>,
) -> ApiResult<Json<Acceptance>> {
    require_recipient(&state, user, invite_id).await?;
    Ok(Json(
        redeem_invite(&state, user, InviteKey::Id(invite_id)).await?,
    ))
}

/// Decline an invitation
#[utoipa::path(post, path = "/me/invitations/{inviteId}/decline", tag = "invites",
    responses((status = NO_CONTENT)))]
pub async fn decline_invitation(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(invite_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    require_recipient(&state, user, invite_id).await?;
    sqlx::query!(
        "UPDATE invites SET status = 'revoked' WHERE id = $1 AND status = 'open'",
        invite_id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// An invite's id is no secret, so it works only for the address that the invite was sent to.
async fn require_recipient(state: &AppState, user: CurrentUser, invite_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT invites.id FROM invites JOIN users USING (email)
         WHERE invites.id = $1 AND users.id = $2",
        invite_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}
