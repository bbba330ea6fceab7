//! The month report, read from the ledger's monthly totals.

pub mod cash;
pub mod profit;
mod store;

use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::store::load_pay_settled;
use self::{
    cash::{CashFlow, explain_cash_flow},
    profit::{MonthProfit, calculate_profit},
};
use crate::{
    error::ApiResult,
    extract::{Json, Query},
    ledger::begin_snapshot,
    membership::{CanView, Member},
    money::Centavos,
    month::Month,
    spending_limits::{SpendingLimit, load_spending_limits},
    state::AppState,
};

const TREND_MONTH_COUNT: u32 = 6;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_month_report))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MonthQuery {
    /// `YYYY-MM`. The default is the space's current month.
    #[param(value_type = Option<String>, pattern = r"^\d{4}-\d{2}$")]
    month: Option<Month>,
}

impl MonthQuery {
    pub fn resolve_month(&self, today: NaiveDate) -> Month {
        self.month.unwrap_or_else(|| Month::from_date(today))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonthReport {
    #[serde(flatten)]
    pub profit: MonthProfit,
    /// Pay that was deducted to repay loans. It is a cost that `profitCentavos` omits.
    pub pay_settled_centavos: Centavos,
    pub profit_after_pay_settled_centavos: Centavos,
    /// The five months before this one, oldest first.
    pub previous_months: Vec<MonthProfit>,
    pub cash: CashFlow,
    /// Where money went, largest first. The amounts sum to `totalExpensesCentavos`.
    pub spending: Vec<SpendingShare>,
    pub limits: Vec<SpendingLimit>,
    pub outstanding: OutstandingTotals,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendingShare {
    pub is_payroll: bool,
    /// Null for payroll and for expenses with no category.
    #[schema(required)]
    pub category_id: Option<Uuid>,
    #[schema(required)]
    pub category_name: Option<String>,
    pub amount_centavos: Centavos,
}

/// What is unsettled at the time of the request, whichever month the report covers.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OutstandingTotals {
    pub bills_centavos: Centavos,
    pub receivables_centavos: Centavos,
    pub loans_owed_to_space_centavos: Centavos,
    pub loans_owed_by_space_centavos: Centavos,
}

/// Get the report of one month
#[utoipa::path(get, path = "/spaces/{spaceId}/reports", tag = "reports", params(MonthQuery),
    responses((status = OK, description = "The month's figures", body = MonthReport)))]
async fn get_month_report(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(query): Query<MonthQuery>,
) -> ApiResult<Json<MonthReport>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let month = query.resolve_month(member.today);
    let report = load_month_report(&mut snapshot, member.space_id, month).await?;
    snapshot.commit().await?;
    Ok(Json(report))
}

pub async fn load_month_profit(
    connection: &mut PgConnection,
    space_id: Uuid,
    month: Month,
) -> ApiResult<MonthProfit> {
    let totals = store::load_type_totals(connection, space_id, month, month).await?;
    Ok(calculate_profit(&totals, month))
}

/// The figures agree with each other only when `snapshot` is a repeatable-read transaction.
pub async fn load_month_report(
    snapshot: &mut PgConnection,
    space_id: Uuid,
    month: Month,
) -> ApiResult<MonthReport> {
    let first_month = month.subtract_months(TREND_MONTH_COUNT - 1);
    let totals = store::load_type_totals(snapshot, space_id, first_month, month).await?;
    let openings = store::load_cash_openings(snapshot, space_id, month).await?;
    let pay_settled = store::load_pay_settled(snapshot, space_id, month).await?;
    let profit = calculate_profit(&totals, month);
    Ok(MonthReport {
        pay_settled_centavos: pay_settled,
        profit_after_pay_settled_centavos: profit.profit_centavos - pay_settled,
        profit,
        previous_months: (1..TREND_MONTH_COUNT)
            .rev()
            .map(|month_count| calculate_profit(&totals, month.subtract_months(month_count)))
            .collect(),
        cash: explain_cash_flow(&openings, &totals, month),
        spending: store::load_spending_shares(snapshot, space_id, month).await?,
        limits: load_spending_limits(&mut *snapshot, space_id, month).await?,
        outstanding: store::load_outstanding_totals(snapshot, space_id).await?,
    })
}
