//! Everything on the Home screen, in one request.

use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    accounts::{Account, AccountKind, store::load_accounts},
    dates::get_month_start,
    due_summary::{DueSummary, load_due_summary},
    error::ApiResult,
    extract::{Json, Query},
    ledger::{EntrySummary, begin_snapshot, load_entry_summaries},
    membership::{CanView, Member},
    money::Centavos,
    pending::PendingQuery,
    quick_actions::{QuickAction, load_quick_actions},
    state::AppState,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_home))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Home {
    /// In the space's time zone.
    today: NaiveDate,
    /// The month of `today`, as `YYYY-MM`.
    month: String,
    /// The sum of the accounts of kind `cash`.
    cash_on_hand_centavos: Centavos,
    bank_and_ewallet_centavos: Centavos,
    /// This month's sales.
    sales_centavos: Centavos,
    /// This month's other income.
    income_centavos: Centavos,
    /// This month's expenses and payroll.
    spending_centavos: Centavos,
    /// Oldest first, archived ones included.
    accounts: Vec<Account>,
    quick_actions: Vec<QuickAction>,
    due: DueSummary,
    /// The latest 20, newest first.
    latest_entries: Vec<EntrySummary>,
    /// The `pendingIds` that these figures already include.
    included_pending_ids: Vec<Uuid>,
}

/// Get the Home screen
#[utoipa::path(get, path = "/spaces/{spaceId}/home", tag = "home", params(PendingQuery), responses((status = OK, body = Home)))]
async fn get_home(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(pending): Query<PendingQuery>,
) -> ApiResult<Json<Home>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let accounts = load_accounts(&mut snapshot, member.space_id).await?;
    let activity = sqlx::query!(
        r#"SELECT coalesce(sum(net_centavos) FILTER (WHERE entry_type = 'sale'), 0)::bigint AS "sales!",
                  coalesce(sum(net_centavos) FILTER (WHERE entry_type = 'income'), 0)::bigint AS "income!",
                  coalesce(-sum(net_centavos) FILTER (WHERE entry_type IN ('expense', 'payroll')), 0)::bigint
                      AS "spending!",
                  ARRAY(
                      SELECT id FROM entries WHERE space_id = $1 ORDER BY date DESC, sequence DESC LIMIT 20
                  ) AS "latest_entry_ids!"
           FROM monthly_totals WHERE space_id = $1 AND month = $2"#,
        member.space_id,
        get_month_start(member.today),
    )
    .fetch_one(&mut *snapshot)
    .await?;

    let home = Home {
        today: member.today,
        month: member.today.format("%Y-%m").to_string(),
        cash_on_hand_centavos: sum_balances(&accounts, &[AccountKind::Cash]),
        bank_and_ewallet_centavos: sum_balances(
            &accounts,
            &[AccountKind::Bank, AccountKind::Ewallet],
        ),
        sales_centavos: Centavos(activity.sales),
        income_centavos: Centavos(activity.income),
        spending_centavos: Centavos(activity.spending),
        accounts,
        quick_actions: load_quick_actions(&mut *snapshot, &member).await?,
        due: load_due_summary(&mut snapshot, &member).await?,
        latest_entries: load_entry_summaries(
            &mut snapshot,
            member.space_id,
            &activity.latest_entry_ids,
        )
        .await?,
        included_pending_ids: pending
            .load_included_ids(&mut snapshot, member.space_id)
            .await?,
    };
    snapshot.commit().await?;
    Ok(Json(home))
}

fn sum_balances(accounts: &[Account], kinds: &[AccountKind]) -> Centavos {
    accounts
        .iter()
        .filter(|account| kinds.contains(&account.kind))
        .map(|account| account.balance_centavos)
        .sum()
}
