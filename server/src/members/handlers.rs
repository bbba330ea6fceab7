use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    lifecycle::{change_role, end_membership},
    store::{begin_locked_transaction, delete_space, load_active_members},
};
use crate::{
    activity::MembershipEvent,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    membership::{CanManage, CanView, Member, Membership, Role},
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
pub struct RoleRequest {
    pub role: Role,
}

/// Set a member's role
///
/// Demoting a manager revokes their open invites. The last manager cannot be demoted.
#[utoipa::path(put, path = "/spaces/{spaceId}/members/{personId}", tag = "members",
    request_body = RoleRequest, responses((status = NO_CONTENT)))]
pub async fn set_member_role(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((space_id, person_id)): Path<(Uuid, Uuid)>,
    Json(RoleRequest { role }): Json<RoleRequest>,
) -> ApiResult<StatusCode> {
    member.require_group()?;
    let mut transaction = begin_locked_transaction(&state, &member).await?;
    change_role(
        &mut transaction,
        space_id,
        person_id,
        role,
        member.person_id,
        member.now,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove a member
///
/// Their entries and loans stay in the group. The last manager cannot be removed.
#[utoipa::path(delete, path = "/spaces/{spaceId}/members/{personId}", tag = "members",
    responses((status = NO_CONTENT)))]
pub async fn remove_member(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, person_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    remove_person(&state, &member, person_id).await
}

/// Leave a group
///
/// The last manager cannot leave.
#[utoipa::path(post, path = "/spaces/{spaceId}/leave", tag = "members",
    responses((status = NO_CONTENT)))]
pub async fn leave_group(
    State(state): State<AppState>,
    member: Member<CanView>,
) -> ApiResult<StatusCode> {
    remove_person(&state, &member, member.person_id).await
}

async fn remove_person(
    state: &AppState,
    member: &Membership,
    person_id: Uuid,
) -> ApiResult<StatusCode> {
    member.require_group()?;
    let event = if person_id == member.person_id {
        MembershipEvent::Left
    } else {
        MembershipEvent::Removed {
            actor_id: member.person_id,
        }
    };
    let mut transaction = begin_locked_transaction(state, member).await?;
    end_membership(
        &mut transaction,
        member.space_id,
        person_id,
        event,
        member.now,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete a group and all its records
///
/// Allowed only when the caller is the group's only member.
#[utoipa::path(delete, path = "/spaces/{spaceId}", tag = "members",
    responses((status = NO_CONTENT)))]
pub async fn delete_group(
    State(state): State<AppState>,
    member: Member<CanManage>,
) -> ApiResult<StatusCode> {
    member.require_group()?;
    let mut transaction = begin_locked_transaction(&state, &member).await?;
    if load_active_members(&mut *transaction, member.space_id)
        .await?
        .len()
        > 1
    {
        return Err(ApiError::GroupHasMembers);
    }
    delete_space(&mut transaction, member.space_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
