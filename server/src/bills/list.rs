use std::collections::HashMap;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::BillType;
use crate::{
    cursor::{Cursor, EntryKey, PageQuery},
    error::{ApiError, ApiResult},
    extract::{Json, Query},
    ledger::{EntrySummary, begin_snapshot, load_entry_summaries},
    membership::{CanView, Member},
    pending::PendingQuery,
    schedule::Frequency,
    state::AppState,
    text::Name,
};

#[derive(Serialize, ToSchema)]
pub(super) struct Bill {
    entry: EntrySummary,
    /// Set while the repeating bill that it belongs to has more occurrences.
    #[schema(required)]
    frequency: Option<Frequency>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct BillPage {
    bills: Vec<Bill>,
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<Cursor>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct BillList {
    #[serde(flatten)]
    page: BillPage,
    /// The `pendingIds` that the paid amounts already include.
    included_pending_ids: Vec<Uuid>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct BillFilter {
    /// `bill` by default.
    #[serde(rename = "type")]
    pub bill_type: Option<BillType>,
    /// Lists the paid and cancelled ones in place of the unpaid ones.
    #[serde(default)]
    pub is_closed: bool,
    /// Lists this customer's unpaid receivables. Case, accents and spacing are ignored.
    #[param(value_type = Option<String>)]
    pub customer_name: Option<Name>,
}

/// List bills or receivables
///
/// Unpaid ones come by due date, those with none last; a customer's come oldest first; paid and
/// cancelled ones come newest first.
#[utoipa::path(get, path = "/spaces/{spaceId}/bills", tag = "bills",
    params(BillFilter, PageQuery, PendingQuery), responses((status = OK, body = BillList)))]
pub(super) async fn list_bills(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(filter): Query<BillFilter>,
    Query(page): Query<PageQuery>,
    Query(pending): Query<PendingQuery>,
) -> ApiResult<Json<BillList>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let list = BillList {
        page: load_bill_page(&mut snapshot, member.space_id, &filter, page).await?,
        included_pending_ids: pending
            .load_included_ids(&mut snapshot, member.space_id)
            .await?,
    };
    snapshot.commit().await?;
    Ok(Json(list))
}

pub(super) async fn load_bill_page(
    connection: &mut PgConnection,
    space_id: Uuid,
    filter: &BillFilter,
    page: PageQuery,
) -> ApiResult<BillPage> {
    let bill_type = filter.bill_type.unwrap_or(BillType::Bill);
    let mut keys = match (&filter.customer_name, filter.is_closed) {
        (None, false) => load_unpaid_keys(connection, space_id, bill_type, page).await?,
        (None, true) => load_closed_keys(connection, space_id, bill_type, page).await?,
        (Some(name), false) if bill_type == BillType::Receivable => {
            load_customer_keys(connection, space_id, name, page).await?
        }
        (Some(_), _) => {
            let reason = "applies only to unpaid receivables";
            return Err(ApiError::invalid_field("customerName", reason));
        }
    };
    let next_cursor = page.truncate_page(&mut keys);
    let entry_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let frequencies = load_frequencies(connection, space_id, &entry_ids).await?;
    let entries = load_entry_summaries(connection, space_id, &entry_ids).await?;
    let bills = entries.into_iter().map(|entry| Bill {
        frequency: frequencies.get(&entry.id).copied(),
        entry,
    });
    Ok(BillPage {
        bills: bills.collect(),
        next_cursor,
    })
}

/// Each key's `date` is the due date.
async fn load_unpaid_keys(
    connection: &mut PgConnection,
    space_id: Uuid,
    bill_type: BillType,
    page: PageQuery,
) -> ApiResult<Vec<EntryKey>> {
    let bound = page.get_lower_bound();
    let query = sqlx::query_as!(
        EntryKey,
        r#"SELECT id, coalesce(due_date, '2100-12-31') AS "date!", sequence FROM entries
           WHERE space_id = $1 AND type = $2 AND status IN ('open', 'partially_paid')
               AND (coalesce(due_date, '2100-12-31'), sequence) > ($3, $4)
           ORDER BY coalesce(due_date, '2100-12-31'), sequence LIMIT $5"#,
        space_id,
        bill_type as BillType,
        bound.date,
        bound.sequence,
        page.get_row_limit()?,
    );
    Ok(query.fetch_all(connection).await?)
}

async fn load_closed_keys(
    connection: &mut PgConnection,
    space_id: Uuid,
    bill_type: BillType,
    page: PageQuery,
) -> ApiResult<Vec<EntryKey>> {
    let bound = page.get_upper_bound();
    let query = sqlx::query_as!(
        EntryKey,
        "SELECT id, date, sequence FROM entries
         WHERE space_id = $1 AND type = $2 AND status IN ('paid', 'cancelled') AND (date, sequence) < ($3, $4)
         ORDER BY date DESC, sequence DESC LIMIT $5",
        space_id,
        bill_type as BillType,
        bound.date,
        bound.sequence,
        page.get_row_limit()?,
    );
    Ok(query.fetch_all(connection).await?)
}

/// Returns the customer's unpaid receivables in the order in which a payment settles them.
pub(super) async fn load_customer_keys(
    connection: &mut PgConnection,
    space_id: Uuid,
    customer_name: &str,
    page: PageQuery,
) -> ApiResult<Vec<EntryKey>> {
    let bound = page.get_lower_bound();
    let query = sqlx::query_as!(
        EntryKey,
        "SELECT id, date, sequence FROM entries
         WHERE space_id = $1 AND customer_key = build_customer_key($2) AND status IN ('open', 'partially_paid')
             AND (date, sequence) > ($3, $4)
         ORDER BY date, sequence LIMIT $5",
        space_id,
        customer_name,
        bound.date,
        bound.sequence,
        page.get_row_limit()?,
    );
    Ok(query.fetch_all(connection).await?)
}

async fn load_frequencies(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, Frequency>> {
    let query = sqlx::query!(
        r#"SELECT entry_id, frequency AS "frequency: Frequency"
           FROM repeating_bill_occurrences JOIN repeating_bills ON id = repeating_bill_id
           WHERE repeating_bills.space_id = $1 AND entry_id = ANY($2)"#,
        space_id,
        entry_ids,
    )
    .map(|row| (row.entry_id, row.frequency));
    Ok(query.fetch_all(connection).await?.into_iter().collect())
}
