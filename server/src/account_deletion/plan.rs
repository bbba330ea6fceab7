use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::session::CurrentUser,
    error::ApiResult,
    extract::Json,
    members::store::load_active_members,
    membership::Role,
    person_summary::{PersonSummary, load_person_summaries},
    state::AppState,
};

/// What deleting the account does to a group.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GroupOutcome {
    /// The group keeps another manager.
    Leave,
    /// The user is the last manager and must name the next one.
    NeedsSuccessor,
    /// The group has no other member.
    Delete,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupDeletionPlan {
    pub space_id: Uuid,
    pub name: String,
    pub outcome: GroupOutcome,
    /// The possible successors. Empty unless `outcome` is `needs_successor`.
    pub candidates: Vec<PersonSummary>,
    /// The user's own person in the group.
    #[serde(skip)]
    pub person_id: Uuid,
}

/// Preview what deleting the account does to each of the caller's groups
#[utoipa::path(get, path = "/me/deletion-plan", tag = "profile",
    responses((status = OK, body = Vec<GroupDeletionPlan>)))]
pub async fn get_deletion_plan(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<GroupDeletionPlan>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_deletion_plan(&mut connection, user.id).await?))
}

pub async fn load_deletion_plan(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Vec<GroupDeletionPlan>> {
    let groups = sqlx::query!(
        "SELECT spaces.id, spaces.name, person_id
         FROM memberships JOIN spaces ON spaces.id = space_id
         WHERE user_id = $1 AND status = 'active' AND kind = 'group' ORDER BY spaces.name, spaces.id",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut plans = Vec::with_capacity(groups.len());
    for group in groups {
        let mut others = load_active_members(&mut *connection, group.id).await?;
        others.retain(|member| member.user_id != user_id);
        let (outcome, candidates) = if others.is_empty() {
            (GroupOutcome::Delete, Vec::new())
        } else if others.iter().any(|member| member.role == Role::Manage) {
            (GroupOutcome::Leave, Vec::new())
        } else {
            let mut people = load_person_summaries(&mut *connection, group.id).await?;
            let candidates = others
                .iter()
                .filter_map(|member| people.remove(&member.person_id));
            (GroupOutcome::NeedsSuccessor, candidates.collect())
        };
        plans.push(GroupDeletionPlan {
            space_id: group.id,
            name: group.name,
            outcome,
            candidates,
            person_id: group.person_id,
        });
    }
    Ok(plans)
}
