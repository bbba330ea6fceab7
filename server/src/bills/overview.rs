//! The Bills tab, in one request that the app keeps for offline use.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    BillType,
    customers::{Customer, load_customers},
    list::{BillFilter, BillPage, load_bill_page},
};
use crate::{
    cursor::PageQuery,
    error::ApiResult,
    extract::{Json, Query},
    ledger::begin_snapshot,
    membership::{CanView, Member},
    money::Centavos,
    pending::PendingQuery,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct BillOverview {
    bill: UnpaidBills,
    receivable: UnpaidBills,
    /// The 300 names with the largest unpaid totals, largest first.
    customers: Vec<Customer>,
    /// The `pendingIds` that these figures already include.
    included_pending_ids: Vec<Uuid>,
}

/// The totals of one type, and its first 50 by due date.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnpaidBills {
    unpaid_centavos: Centavos,
    unpaid_count: i64,
    #[serde(flatten)]
    page: BillPage,
}

/// Get the unpaid bills and receivables with their totals
#[utoipa::path(get, path = "/spaces/{spaceId}/bill-overview", tag = "bills",
    params(PendingQuery), responses((status = OK, body = BillOverview)))]
pub(super) async fn get_bill_overview(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(pending): Query<PendingQuery>,
) -> ApiResult<Json<BillOverview>> {
    let space_id = member.space_id;
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let overview = BillOverview {
        bill: load_unpaid_bills(&mut snapshot, space_id, BillType::Bill).await?,
        receivable: load_unpaid_bills(&mut snapshot, space_id, BillType::Receivable).await?,
        customers: load_customers(&mut snapshot, space_id).await?,
        included_pending_ids: pending.load_included_ids(&mut snapshot, space_id).await?,
    };
    snapshot.commit().await?;
    Ok(Json(overview))
}

async fn load_unpaid_bills(
    connection: &mut PgConnection,
    space_id: Uuid,
    bill_type: BillType,
) -> ApiResult<UnpaidBills> {
    let totals = sqlx::query!(
        r#"SELECT coalesce(sum(amount_centavos - paid_centavos), 0)::bigint AS "unpaid!", count(*) AS "count!"
           FROM entries WHERE space_id = $1 AND type = $2 AND status IN ('open', 'partially_paid')"#,
        space_id,
        bill_type as BillType,
    )
    .fetch_one(&mut *connection)
    .await?;
    let filter = BillFilter {
        bill_type: Some(bill_type),
        ..BillFilter::default()
    };
    Ok(UnpaidBills {
        unpaid_centavos: Centavos(totals.unpaid),
        unpaid_count: totals.count,
        page: load_bill_page(connection, space_id, &filter, PageQuery::default()).await?,
    })
}
