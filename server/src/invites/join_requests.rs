use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::store::InviteRecord;
use crate::{
    auth::session::CurrentUser,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    members::{
        lifecycle::{NewMember, start_membership},
        store::begin_locked_transaction,
    },
    membership::{CanManage, Member, Membership, Role},
    notifications::causes::{notify_join_decision, notify_join_request},
    state::AppState,
};

const MAX_PENDING_REQUEST_COUNT: i64 = 100;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "join_request_status", rename_all = "snake_case")]
pub enum JoinRequestStatus {
    Pending,
    Approved,
    Denied,
}

/// Returns the id of the user's pending request, creating it if there is none.
pub(super) async fn insert_join_request(
    connection: &mut PgConnection,
    invite: &InviteRecord,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let pending = sqlx::query!(
        "SELECT id, user_id FROM join_requests WHERE space_id = $1 AND status = 'pending'",
        invite.space_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    if let Some(request) = pending.iter().find(|request| request.user_id == user_id) {
        return Ok(request.id);
    }
    if pending.len() as i64 >= MAX_PENDING_REQUEST_COUNT {
        return Err(ApiError::LimitReached {
            limit: MAX_PENDING_REQUEST_COUNT,
        });
    }
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO join_requests (id, space_id, user_id, suggested_role, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        id,
        invite.space_id,
        user_id,
        invite.role as Role,
        now,
    )
    .execute(&mut *connection)
    .await?;
    notify_join_request(connection, id).await?;
    Ok(id)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JoinRequest {
    id: Uuid,
    name: String,
    email: String,
    /// The role of the invite that the person used.
    suggested_role: Role,
    created_at: DateTime<Utc>,
}

/// List a group's pending join requests, oldest first
#[utoipa::path(get, path = "/spaces/{spaceId}/join-requests", tag = "invites",
    responses((status = OK, body = Vec<JoinRequest>)))]
pub async fn list_join_requests(
    State(state): State<AppState>,
    member: Member<CanManage>,
) -> ApiResult<Json<Vec<JoinRequest>>> {
    let requests = sqlx::query_as!(
        JoinRequest,
        r#"SELECT join_requests.id, nickname AS "name!", email,
                  suggested_role AS "suggested_role: Role", join_requests.created_at
           FROM join_requests JOIN users ON users.id = user_id
           WHERE space_id = $1 AND status = 'pending' ORDER BY join_requests.id"#,
        member.space_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(requests))
}

#[derive(Deserialize, ToSchema)]
pub struct Approval {
    role: Role,
}

/// Approve a join request
#[utoipa::path(post, path = "/spaces/{spaceId}/join-requests/{joinRequestId}/approve",
    tag = "invites", request_body = Approval, responses((status = NO_CONTENT)))]
pub async fn approve_join_request(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, join_request_id)): Path<(Uuid, Uuid)>,
    Json(approval): Json<Approval>,
) -> ApiResult<StatusCode> {
    decide_join_request(&state, &member, join_request_id, Some(approval.role)).await
}

/// Deny a join request
#[utoipa::path(post, path = "/spaces/{spaceId}/join-requests/{joinRequestId}/deny",
    tag = "invites", responses((status = NO_CONTENT)))]
pub async fn deny_join_request(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, join_request_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    decide_join_request(&state, &member, join_request_id, None).await
}

/// Approves the request with `granted_role`, or denies it when that is `None`.
async fn decide_join_request(
    state: &AppState,
    manager: &Membership,
    join_request_id: Uuid,
    granted_role: Option<Role>,
) -> ApiResult<StatusCode> {
    let status = match granted_role {
        Some(_) => JoinRequestStatus::Approved,
        None => JoinRequestStatus::Denied,
    };
    let mut transaction = begin_locked_transaction(state, manager).await?;
    let user_id = sqlx::query_scalar!(
        "UPDATE join_requests SET status = $3
         WHERE space_id = $1 AND id = $2 AND status = 'pending' RETURNING user_id",
        manager.space_id,
        join_request_id,
        status as JoinRequestStatus,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    if let Some(role) = granted_role {
        let member = NewMember {
            space_id: manager.space_id,
            user_id,
            role,
            admitted_by: manager.person_id,
        };
        start_membership(&mut transaction, member, manager.now).await?;
    }
    notify_join_decision(&mut transaction, join_request_id, manager.now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnJoinRequest {
    status: JoinRequestStatus,
    /// Set once the request is approved.
    #[schema(required)]
    space_id: Option<Uuid>,
}

/// Read the status of the caller's join request
#[utoipa::path(get, path = "/me/join-requests/{joinRequestId}", tag = "invites",
    responses((status = OK, body = OwnJoinRequest)))]
pub async fn get_own_join_request(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(join_request_id): Path<Uuid>,
) -> ApiResult<Json<OwnJoinRequest>> {
    sqlx::query_as!(
        OwnJoinRequest,
        r#"SELECT status AS "status: JoinRequestStatus",
                  CASE status WHEN 'approved' THEN space_id END AS space_id
           FROM join_requests WHERE id = $1 AND user_id = $2"#,
        join_request_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Json)
    .ok_or(ApiError::NotFound)
}

/// Withdraw the caller's pending join request
#[utoipa::path(delete, path = "/me/join-requests/{joinRequestId}", tag = "invites",
    responses((status = NO_CONTENT)))]
pub async fn withdraw_join_request(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(join_request_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM join_requests WHERE id = $1 AND user_id = $2 AND status = 'pending' RETURNING id",
        join_request_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}
