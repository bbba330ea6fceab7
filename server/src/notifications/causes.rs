//! Writes notifications. Each function runs in the transaction of its cause.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{error::ApiResult, membership::Membership, spaces::SpaceKind};

/// Tells the author's teammates, except those who muted the group.
pub async fn notify_entry(
    connection: &mut PgConnection,
    author: &Membership,
    entry_id: Uuid,
) -> ApiResult<()> {
    if author.space_kind == SpaceKind::Personal {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO notifications (space_id, user_id, kind, entry_id, created_at)
         SELECT space_id, user_id, 'entry', $3, $4 FROM memberships
         WHERE space_id = $1 AND person_id <> $2 AND status = 'active' AND NOT is_muted",
        author.space_id,
        author.person_id,
        entry_id,
        author.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Tells the user with the address `email` of its open invites. It runs after an invite and after
/// a sign-up, because either can come first.
pub async fn notify_invitations(connection: &mut PgConnection, email: &str) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO notifications (space_id, user_id, kind, invite_id, created_at)
         SELECT space_id, users.id, 'invitation', invites.id, greatest(invites.created_at, users.created_at)
         FROM invites JOIN users USING (email)
         WHERE email = $1 AND status = 'open'
         ON CONFLICT DO NOTHING",
        email,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Tells the manager who created the invite.
pub async fn notify_invite_accepted(
    connection: &mut PgConnection,
    invite_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO notifications (space_id, user_id, kind, invite_id, created_at)
         SELECT space_id, user_id, 'invite_accepted', id, $2
         FROM invites JOIN memberships USING (space_id)
         WHERE id = $1 AND person_id = created_by AND memberships.status = 'active'",
        invite_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Tells the managers.
pub async fn notify_join_request(
    connection: &mut PgConnection,
    join_request_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO notifications (space_id, user_id, kind, join_request_id, created_at)
         SELECT space_id, memberships.user_id, 'join_request', id, created_at
         FROM join_requests JOIN memberships USING (space_id)
         WHERE id = $1 AND role = 'manage' AND memberships.status = 'active'",
        join_request_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Tells the requester, and marks the request as read for every manager.
pub async fn notify_join_decision(
    connection: &mut PgConnection,
    join_request_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH settled AS (UPDATE notifications SET is_read = true WHERE join_request_id = $1)
         INSERT INTO notifications (space_id, user_id, kind, join_request_id, created_at)
         SELECT space_id, user_id, 'join_decision', id, $2 FROM join_requests WHERE id = $1",
        join_request_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the group's notifications and reminders of a member who is leaving it.
pub async fn delete_member_notifications(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH member AS (SELECT user_id FROM memberships WHERE space_id = $1 AND person_id = $2),
              deleted AS (DELETE FROM reminders WHERE space_id = $1 AND user_id = (TABLE member))
         DELETE FROM notifications WHERE space_id = $1 AND user_id = (TABLE member)",
        space_id,
        person_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
