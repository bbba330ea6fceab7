//! Previewing and accepting an invite.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    InviteKind,
    join_requests::insert_join_request,
    store::{InviteKey, InviteRecord, find_invite},
};
use crate::{
    auth::session::CurrentUser,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::begin_locked,
    members::{
        lifecycle::{NewMember, start_membership},
        store::find_active_person_id,
    },
    notifications::causes::notify_invite_accepted,
    state::AppState,
    users::store::{load_user, lock_user},
};

/// All that a person learns about a group before joining it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvitePreview {
    group_name: String,
    inviter_name: String,
    /// Whether accepting creates a join request instead of a membership.
    needs_approval: bool,
    /// Set only when the caller is already a member.
    #[schema(required)]
    space_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "outcome", rename_all = "snake_case")]
pub enum Acceptance {
    #[serde(rename_all = "camelCase")]
    Joined { space_id: Uuid },
    #[serde(rename_all = "camelCase")]
    Requested { join_request_id: Uuid },
}

/// Preview an invite
#[utoipa::path(get, path = "/invites/{token}", tag = "invites",
    params(("token" = String, Path)), responses((status = OK, body = InvitePreview)))]
pub async fn preview_invite(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(token): Path<String>,
) -> ApiResult<Json<InvitePreview>> {
    let invite = find_invite(&state.pool, InviteKey::Token(&token), state.clock.now())
        .await?
        .ok_or(ApiError::InviteInvalid)?;
    check_invite(&invite, &load_user(&state.pool, user.id).await?.email)?;
    let person_id = find_active_person_id(&state.pool, invite.space_id, user.id).await?;
    Ok(Json(InvitePreview {
        group_name: invite.group_name,
        inviter_name: invite.inviter_name,
        needs_approval: invite.kind == InviteKind::AskToJoin,
        space_id: person_id.map(|_| invite.space_id),
    }))
}

/// Accept an invite by its token
///
/// A retry returns the first result. A caller who is already a member keeps their role and does not
/// use the invite up.
#[utoipa::path(post, path = "/invites/{token}/accept", tag = "invites",
    params(("token" = String, Path)), responses((status = OK, body = Acceptance)))]
pub async fn accept_invite(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(token): Path<String>,
) -> ApiResult<Json<Acceptance>> {
    Ok(Json(
        redeem_invite(&state, user, InviteKey::Token(&token)).await?,
    ))
}

pub(super) async fn redeem_invite(
    state: &AppState,
    user: CurrentUser,
    key: InviteKey<'_>,
) -> ApiResult<Acceptance> {
    let now = state.clock.now();
    let profile = load_user(&state.pool, user.id).await?;
    if profile.nickname.is_none() {
        return Err(ApiError::NicknameRequired);
    }

    // The first read finds the space. Only a read under its lock shows whether the invite is open.
    let unlocked_invite = find_invite(&state.pool, key, now).await?;
    let space_id = unlocked_invite.ok_or(ApiError::InviteInvalid)?.space_id;
    let mut transaction = begin_locked(&state.pool, space_id).await?;
    // Waits for a concurrent deletion of the account, and then fails with 401.
    lock_user(&mut *transaction, user.id).await?;
    let invite = find_invite(&mut *transaction, key, now)
        .await?
        .ok_or(ApiError::InviteInvalid)?;

    if let Some(person_id) = find_active_person_id(&mut *transaction, space_id, user.id).await? {
        if invite.used_by != Some(person_id) {
            check_invite(&invite, &profile.email)?;
        }
        return Ok(Acceptance::Joined { space_id });
    }
    check_invite(&invite, &profile.email)?;

    let acceptance = if invite.kind == InviteKind::AskToJoin {
        let join_request_id = insert_join_request(&mut transaction, &invite, user.id, now).await?;
        Acceptance::Requested { join_request_id }
    } else {
        let member = NewMember {
            space_id,
            user_id: user.id,
            role: invite.role,
            admitted_by: invite.created_by,
        };
        let person_id = start_membership(&mut transaction, member, now).await?;
        sqlx::query!(
            "UPDATE invites SET status = 'used', used_by = $2 WHERE id = $1",
            invite.id,
            person_id,
        )
        .execute(&mut *transaction)
        .await?;
        notify_invite_accepted(&mut transaction, invite.id, now).await?;
        Acceptance::Joined { space_id }
    };
    transaction.commit().await?;
    Ok(acceptance)
}

fn check_invite(invite: &InviteRecord, caller_email: &str) -> ApiResult<()> {
    match &invite.email {
        _ if !invite.is_valid => Err(ApiError::InviteInvalid),
        Some(email) if email != caller_email => Err(ApiError::InviteForOtherEmail),
        _ => Ok(()),
    }
}
