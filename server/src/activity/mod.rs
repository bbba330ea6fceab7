//! A group's activity log: membership events, and the ledger's corrections, reversals and
//! cancellations. The `activity_log` view joins them.

mod handlers;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{error::ApiResult, membership::Role, state::AppState};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::list_activity))
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "activity_kind", rename_all = "snake_case")]
pub enum ActivityKind {
    Joined,
    RoleChanged,
    Removed,
    Left,
    AccountDeleted,
    PersonLinked,
    BalanceCorrected,
    EntryReversed,
    EntryCancelled,
}

/// What happened to a person. Without an `actor_id`, the person is the actor.
#[derive(Clone, Copy, Debug)]
pub enum MembershipEvent {
    Joined { actor_id: Uuid, role: Role },
    RoleChanged { actor_id: Uuid, role: Role },
    Removed { actor_id: Uuid },
    PersonLinked { actor_id: Uuid },
    Left,
    AccountDeleted,
}

pub async fn record_membership_event(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
    event: MembershipEvent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let (kind, actor_id, role) = match event {
        MembershipEvent::Joined { actor_id, role } => (ActivityKind::Joined, actor_id, Some(role)),
        MembershipEvent::RoleChanged { actor_id, role } => {
            (ActivityKind::RoleChanged, actor_id, Some(role))
        }
        MembershipEvent::Removed { actor_id } => (ActivityKind::Removed, actor_id, None),
        MembershipEvent::PersonLinked { actor_id } => (ActivityKind::PersonLinked, actor_id, None),
        MembershipEvent::Left => (ActivityKind::Left, person_id, None),
        MembershipEvent::AccountDeleted => (ActivityKind::AccountDeleted, person_id, None),
    };
    sqlx::query!(
        "INSERT INTO membership_events (space_id, kind, actor_id, person_id, role, occurred_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        space_id,
        kind as ActivityKind,
        actor_id,
        person_id,
        role as Option<Role>,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
