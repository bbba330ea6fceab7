//! Each member's shortcuts on Home.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiError, ApiResult},
    extract::Json,
    membership::{CanAdd, Member, Membership, Role},
    spaces::GroupPurpose,
    state::AppState,
};

const MAX_ACTION_COUNT: usize = 6;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(set_quick_actions))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "quick_action", rename_all = "snake_case")]
pub enum QuickAction {
    Sale,
    Expense,
    Transfer,
    Bill,
    Receivable,
    Loan,
    PayDay,
}

#[derive(Serialize, Deserialize, ToSchema)]
struct QuickActions {
    /// Up to 6 distinct actions, in display order.
    actions: Vec<QuickAction>,
}

fn get_default_actions(purpose: Option<GroupPurpose>) -> Vec<QuickAction> {
    use QuickAction::{Bill, Expense, Loan, PayDay, Sale, Transfer};
    match purpose {
        Some(GroupPurpose::Business) => vec![Sale, Expense, Transfer, Bill, Loan, PayDay],
        Some(GroupPurpose::Family) => vec![Expense, Bill, Transfer, Loan],
        Some(GroupPurpose::Friends) => vec![Expense, Loan, Transfer, Bill],
        Some(GroupPurpose::SavingsClub) => vec![Transfer, Loan, Expense],
        None => vec![Expense, Sale, Transfer, Bill, Loan],
    }
}

/// A Viewer has none.
pub async fn load_quick_actions(
    executor: impl PgExecutor<'_>,
    member: &Membership,
) -> ApiResult<Vec<QuickAction>> {
    if member.role == Role::View {
        return Ok(Vec::new());
    }
    let actions = sqlx::query_scalar!(
        r#"SELECT actions AS "actions: Vec<QuickAction>" FROM quick_actions WHERE space_id = $1 AND person_id = $2"#,
        member.space_id,
        member.person_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(actions.unwrap_or_else(|| get_default_actions(member.purpose)))
}

/// Choose the caller's Quick Actions in a space
#[utoipa::path(put, path = "/spaces/{spaceId}/quick-actions", tag = "home", responses((status = OK, body = QuickActions)))]
async fn set_quick_actions(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Json(request): Json<QuickActions>,
) -> ApiResult<Json<QuickActions>> {
    let actions = request.actions.as_slice();
    let is_repeated = |index: usize| actions[..index].contains(&actions[index]);
    if actions.len() > MAX_ACTION_COUNT || (0..actions.len()).any(is_repeated) {
        let reason = format!("must have at most {MAX_ACTION_COUNT} distinct actions");
        return Err(ApiError::invalid_field("actions", reason));
    }
    sqlx::query!(
        "INSERT INTO quick_actions (space_id, person_id, actions) VALUES ($1, $2, $3)
         ON CONFLICT (space_id, person_id) DO UPDATE SET actions = excluded.actions",
        member.space_id,
        member.person_id,
        actions as &[QuickAction],
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(request))
}
