use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::plan::{GroupDeletionPlan, GroupOutcome, load_deletion_plan};
use crate::{
    activity::MembershipEvent,
    auth::session::CurrentUser,
    comma_separated::CommaSeparated,
    error::{ApiError, ApiResult},
    extract::Query,
    members::{
        lifecycle::{change_role, end_membership},
        store::delete_space,
    },
    membership::Role,
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DeleteMeQuery {
    /// Comma-separated person ids: one candidate for each group that needs a successor.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    successor_ids: CommaSeparated<Uuid>,
}

/// Delete the caller's account
///
/// Erases the profile, the sessions, the Personal space and the groups with no other member. In
/// other groups the user's entries and loans stay, under a name such as "Removed member 1".
#[utoipa::path(delete, path = "/me", tag = "profile",
    params(DeleteMeQuery), responses((status = NO_CONTENT)))]
pub async fn delete_me(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<DeleteMeQuery>,
) -> ApiResult<StatusCode> {
    let CommaSeparated(successor_ids) = query.successor_ids;
    let mut transaction = state.pool.begin().await?;
    // The user lock blocks new memberships. Spaces are locked in id order to avoid deadlocks.
    let email = sqlx::query_scalar!("SELECT email FROM users WHERE id = $1 FOR UPDATE", user.id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    sqlx::query!(
        "SELECT FROM spaces WHERE id IN (SELECT space_id FROM people WHERE user_id = $1)
         ORDER BY id FOR NO KEY UPDATE",
        user.id,
    )
    .execute(&mut *transaction)
    .await?;

    for plan in load_deletion_plan(&mut transaction, user.id).await? {
        apply_group_plan(&mut transaction, &plan, &successor_ids, state.clock.now()).await?;
    }
    erase_user(&mut transaction, user.id, &email).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn apply_group_plan(
    connection: &mut PgConnection,
    plan: &GroupDeletionPlan,
    successor_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let space_id = plan.space_id;
    match plan.outcome {
        GroupOutcome::Delete => return delete_space(connection, space_id).await,
        GroupOutcome::NeedsSuccessor => {
            let successor = (plan.candidates.iter())
                .find(|candidate| successor_ids.contains(&candidate.id))
                .ok_or(ApiError::SuccessorRequired { space_id })?;
            change_role(
                connection,
                space_id,
                successor.id,
                Role::Manage,
                plan.person_id,
                now,
            )
            .await?;
        }
        GroupOutcome::Leave => {}
    }
    end_membership(
        connection,
        space_id,
        plan.person_id,
        MembershipEvent::AccountDeleted,
        now,
    )
    .await
}

/// Rows that refer to the user's id, such as the photo and the sessions, go by cascade.
async fn erase_user(connection: &mut PgConnection, user_id: Uuid, email: &str) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM spaces WHERE owner_id = $1 AND kind = 'personal'",
        user_id
    )
    .execute(&mut *connection)
    .await?;
    // Each earlier deletion left one membership with no user, so the count numbers this one.
    sqlx::query!(
        "UPDATE people SET name = 'Removed member ' || (
             SELECT count(*) + 1 FROM memberships
             WHERE memberships.space_id = people.space_id AND memberships.user_id IS NULL
         )
         WHERE user_id = $1",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM invites WHERE email = $1", email)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM sign_in_codes WHERE email = $1", email)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
