//! Monthly spending limits of expense categories.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    membership::{CanManage, CanView, Member},
    money::{Amount, Centavos},
    month::Month,
    reports::MonthQuery,
    state::AppState,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_spending_limits))
        .routes(routes!(set_spending_limit, remove_spending_limit))
}

/// A category's limit and what was spent in it during one month.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendingLimit {
    pub category_id: Uuid,
    pub category_name: String,
    pub category_icon: String,
    pub limit_centavos: Centavos,
    pub spent_centavos: Centavos,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LimitPath {
    category_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SetSpendingLimitRequest {
    limit_centavos: Amount,
}

/// List the spending limits with one month's spending
#[utoipa::path(get, path = "/spaces/{spaceId}/spending-limits", tag = "reports", params(MonthQuery),
    responses((status = OK, description = "In category order", body = [SpendingLimit])))]
async fn list_spending_limits(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(query): Query<MonthQuery>,
) -> ApiResult<Json<Vec<SpendingLimit>>> {
    let month = query.resolve_month(member.today);
    Ok(Json(
        load_spending_limits(&state.pool, member.space_id, month).await?,
    ))
}

/// Set or change the monthly limit of an expense category
#[utoipa::path(put, path = "/spaces/{spaceId}/spending-limits/{categoryId}", tag = "reports",
    responses((status = NO_CONTENT, description = "The limit is set")))]
async fn set_spending_limit(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path(path): Path<LimitPath>,
    Json(request): Json<SetSpendingLimitRequest>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "INSERT INTO spending_limits (space_id, category_id, monthly_limit_centavos)
         SELECT space_id, id, $3 FROM categories WHERE space_id = $1 AND id = $2 AND kind = 'expense'
         ON CONFLICT (space_id, category_id) DO UPDATE SET monthly_limit_centavos = $3
         RETURNING category_id",
        member.space_id,
        path.category_id,
        Centavos::from(request.limit_centavos).0,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove the limit of a category
#[utoipa::path(delete, path = "/spaces/{spaceId}/spending-limits/{categoryId}", tag = "reports",
    responses((status = NO_CONTENT, description = "The category has no limit")))]
async fn remove_spending_limit(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path(path): Path<LimitPath>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM spending_limits WHERE space_id = $1 AND category_id = $2",
        member.space_id,
        path.category_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// An archived category keeps its limit, which applies again when the category is restored.
pub async fn load_spending_limits(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    month: Month,
) -> ApiResult<Vec<SpendingLimit>> {
    Ok(sqlx::query_as!(
        SpendingLimit,
        r#"SELECT categories.id AS category_id, categories.name AS category_name,
                  categories.icon AS category_icon, monthly_limit_centavos AS limit_centavos,
                  (SELECT coalesce(-sum(net_centavos), 0)::bigint FROM monthly_totals
                   WHERE space_id = $1 AND month = $2 AND entry_type = 'expense'
                     AND category_id = categories.id) AS "spent_centavos!"
           FROM spending_limits
           JOIN categories ON categories.id = spending_limits.category_id
           WHERE spending_limits.space_id = $1 AND NOT categories.is_archived
           ORDER BY categories.position"#,
        space_id,
        month.first_day(),
    )
    .fetch_all(executor)
    .await?)
}
