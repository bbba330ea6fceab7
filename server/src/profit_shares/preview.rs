//! What a month has left to share, and what a share would leave.

use std::num::ParseIntError;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::split::{PartnerRate, calculate_payouts};
use crate::{
    comma_separated::CommaSeparated,
    error::ApiResult,
    extract::{Json, Query},
    ledger::begin_snapshot,
    membership::{CanManage, CanView, Member},
    money::{Amount, BasisPoints, Centavos},
    month::Month,
    reports::{MonthQuery, load_month_profit, load_pay_settled},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ShareableProfit {
    month: Month,
    profit_centavos: Centavos,
    /// Pay that was deducted to repay loans. It is a cost that `profitCentavos` omits.
    pay_settled_centavos: Centavos,
    profit_after_pay_settled_centavos: Centavos,
    /// The unreversed shares that name this month.
    shared_centavos: Centavos,
    /// Profit − pay settled − shared. It can be negative.
    undistributed_centavos: Centavos,
    /// The rates of the latest unreversed share of any month. Empty before the first.
    last_split: Vec<PartnerRate>,
}

/// Get a month's undistributed profit and the last split
#[utoipa::path(get, path = "/spaces/{spaceId}/shareable-profit", tag = "profit shares", params(MonthQuery), responses((status = OK, body = ShareableProfit)))]
pub(super) async fn get_shareable_profit(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(query): Query<MonthQuery>,
) -> ApiResult<Json<ShareableProfit>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let month = query.resolve_month(member.today);
    let profit = load_shareable_profit(&mut snapshot, member.space_id, month).await?;
    snapshot.commit().await?;
    Ok(Json(profit))
}

async fn load_shareable_profit(
    connection: &mut PgConnection,
    space_id: Uuid,
    month: Month,
) -> ApiResult<ShareableProfit> {
    let profit = load_month_profit(connection, space_id, month)
        .await?
        .profit_centavos;
    let pay_settled = load_pay_settled(connection, space_id, month).await?;
    let shared = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(shares.amount_centavos), 0)::bigint AS "total!: Centavos"
           FROM profit_shares AS shares JOIN entries USING (id)
           WHERE shares.space_id = $1 AND month = $2 AND is_active"#,
        space_id,
        month.first_day(),
    )
    .fetch_one(&mut *connection)
    .await?;
    let last_split = sqlx::query_as!(
        PartnerRate,
        r#"SELECT person_id, sum(rate_basis_points)::integer AS "rate_basis_points!: BasisPoints"
           FROM profit_share_lines
           WHERE profit_share_id = (
               SELECT id FROM entries
               WHERE space_id = $1 AND type = 'profit_share' AND is_active AND id = posting_id
               ORDER BY date DESC, sequence DESC LIMIT 1
           )
           GROUP BY person_id ORDER BY min(position)"#,
        space_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(ShareableProfit {
        month,
        profit_centavos: profit,
        pay_settled_centavos: pay_settled,
        profit_after_pay_settled_centavos: profit - pay_settled,
        shared_centavos: shared,
        undistributed_centavos: profit - pay_settled - shared,
        last_split,
    })
}

/// Basis points as the text of a query parameter.
#[derive(Deserialize)]
#[serde(try_from = "String")]
struct QueryRate(BasisPoints);

impl TryFrom<String> for QueryRate {
    type Error = ParseIntError;

    fn try_from(text: String) -> Result<Self, ParseIntError> {
        Ok(Self(BasisPoints(text.parse()?)))
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct PreviewQuery {
    #[param(value_type = String, pattern = r"^\d{4}-\d{2}$")]
    month: Month,
    #[param(value_type = i64)]
    amount_centavos: Amount,
    /// The paying account.
    account_id: Uuid,
    /// Comma-separated basis points, one for each partner, that total 10000.
    #[param(value_type = String)]
    rates: CommaSeparated<QueryRate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ProfitSharePreview {
    /// In the order of `rates`.
    payouts_centavos: Vec<Centavos>,
    /// The month's undistributed profit after the share. Negative when the share exceeds it.
    remaining_profit_centavos: Centavos,
    /// The money in cash, bank and e-wallet accounts after the share.
    remaining_balance_centavos: Centavos,
}

/// Preview a profit share
#[utoipa::path(get, path = "/spaces/{spaceId}/profit-share-preview", tag = "profit shares", params(PreviewQuery), responses((status = OK, body = ProfitSharePreview)))]
pub(super) async fn preview_profit_share(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Query(query): Query<PreviewQuery>,
) -> ApiResult<Json<ProfitSharePreview>> {
    let rates: Vec<BasisPoints> = query.rates.0.into_iter().map(|rate| rate.0).collect();
    let payouts_centavos = calculate_payouts(query.amount_centavos, &rates, "rates")?;
    let amount = Centavos::from(query.amount_centavos);
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let profit = load_shareable_profit(&mut snapshot, member.space_id, query.month).await?;
    let remaining_balance_centavos = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(balance_centavos - CASE WHEN id = $2 THEN $3::bigint ELSE 0 END), 0)::bigint
                      AS "balance!: Centavos"
           FROM accounts WHERE space_id = $1 AND kind <> 'credit'"#,
        member.space_id,
        query.account_id,
        amount.0,
    )
    .fetch_one(&mut *snapshot)
    .await?;
    snapshot.commit().await?;
    Ok(Json(ProfitSharePreview {
        payouts_centavos,
        remaining_profit_centavos: profit.undistributed_centavos - amount,
        remaining_balance_centavos,
    }))
}
