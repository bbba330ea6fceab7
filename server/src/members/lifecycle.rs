//! Every change to a group's memberships. Callers hold the space lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::store::{load_active_members, load_role};
use crate::{
    activity::{MembershipEvent, record_membership_event},
    error::{ApiError, ApiResult},
    invites::store::{close_open_invites_for_user, revoke_invites_created_by},
    membership::Role,
    notifications::causes::delete_member_notifications,
    payroll::end_pay_rules_of_person,
    spaces::store::activate_membership,
};

const MAX_MEMBER_COUNT: i64 = 200;

pub struct NewMember {
    pub space_id: Uuid,
    pub user_id: Uuid,
    pub role: Role,
    /// The manager who invited or approved the user.
    pub admitted_by: Uuid,
}

/// Admits a user who is not an active member, and returns their person id.
pub async fn start_membership(
    connection: &mut PgConnection,
    member: NewMember,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let NewMember {
        space_id,
        user_id,
        role,
        admitted_by,
    } = member;
    if load_active_members(&mut *connection, space_id).await?.len() as i64 >= MAX_MEMBER_COUNT {
        return Err(ApiError::LimitReached {
            limit: MAX_MEMBER_COUNT,
        });
    }
    let person_id = activate_membership(connection, space_id, user_id, role, now).await?;
    // An invite left open would let the user back in after a removal.
    close_open_invites_for_user(connection, space_id, user_id, person_id).await?;
    sqlx::query!(
        "UPDATE join_requests SET status = 'approved'
         WHERE space_id = $1 AND user_id = $2 AND status = 'pending'",
        space_id,
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    let event = MembershipEvent::Joined {
        actor_id: admitted_by,
        role,
    };
    record_membership_event(connection, space_id, person_id, event, now).await?;
    Ok(person_id)
}

pub async fn change_role(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
    role: Role,
    actor_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let previous_role = load_role(connection, space_id, person_id).await?;
    if previous_role == role {
        return Ok(());
    }
    if previous_role == Role::Manage {
        withdraw_manager_rights(connection, space_id, person_id).await?;
    }
    sqlx::query!(
        "UPDATE memberships SET role = $3 WHERE space_id = $1 AND person_id = $2",
        space_id,
        person_id,
        role as Role,
    )
    .execute(&mut *connection)
    .await?;
    let event = MembershipEvent::RoleChanged { actor_id, role };
    record_membership_event(connection, space_id, person_id, event, now).await
}

/// Ends a membership by leaving, removal or account deletion; `event` says which.
pub async fn end_membership(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
    event: MembershipEvent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if load_role(connection, space_id, person_id).await? == Role::Manage {
        withdraw_manager_rights(connection, space_id, person_id).await?;
    }
    delete_member_notifications(connection, space_id, person_id).await?;
    sqlx::query!(
        "UPDATE memberships SET status = 'removed', removed_at = $3
         WHERE space_id = $1 AND person_id = $2",
        space_id,
        person_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    end_pay_rules_of_person(connection, space_id, person_id, now).await?;
    record_membership_event(connection, space_id, person_id, event, now).await
}

/// Refuses for the last manager, and revokes the open invites of any other.
async fn withdraw_manager_rights(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
) -> ApiResult<()> {
    let has_other_manager = load_active_members(&mut *connection, space_id)
        .await?
        .iter()
        .any(|member| member.role == Role::Manage && member.person_id != person_id);
    if !has_other_manager {
        return Err(ApiError::LastManager);
    }
    revoke_invites_created_by(connection, space_id, person_id).await
}
