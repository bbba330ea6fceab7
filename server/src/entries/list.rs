//! The entry list. Its statements are not kept prepared, so each is planned for its own values:
//! a rare search term and a common one need different indexes.

use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::{FromRow, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use super::filter::{Filter, FilterQuery};
use crate::{
    cursor::{Cursor, EntryKey, PageQuery},
    error::ApiResult,
    extract::{Json, Query},
    ledger::{EntrySummary, begin_snapshot, load_entry_summaries},
    membership::{CanView, Member},
    money::Centavos,
    state::AppState,
};

const TOTAL_COLUMNS: &str = "
    coalesce(sum(counted_centavos) FILTER (WHERE type = 'sale'), 0)::bigint AS sales_centavos,
    coalesce(sum(counted_centavos) FILTER (WHERE type = 'income'), 0)::bigint AS income_centavos,
    coalesce(sum(counted_centavos) FILTER (WHERE type IN ('expense', 'payroll')), 0)::bigint AS expenses_centavos";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct EntryPage {
    /// Newest first.
    entries: Vec<EntrySummary>,
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<Cursor>,
    /// One for each date on this page, covering that day's matches on every page.
    daily_totals: Vec<DailyTotals>,
    /// Of every match. Null after the first page.
    #[schema(required)]
    totals: Option<EntryTotals>,
}

/// Reversed entries and their mirrors count for nothing.
#[derive(Serialize, ToSchema, FromRow)]
#[serde(rename_all = "camelCase")]
struct EntryTotals {
    sales_centavos: Centavos,
    income_centavos: Centavos,
    /// Expenses and payroll.
    expenses_centavos: Centavos,
}

#[derive(Serialize, ToSchema, FromRow)]
struct DailyTotals {
    date: NaiveDate,
    #[serde(flatten)]
    #[sqlx(flatten)]
    totals: EntryTotals,
}

/// List, search and filter entries
#[utoipa::path(get, path = "/spaces/{spaceId}/entries", tag = "entries", params(FilterQuery, PageQuery), responses((status = OK, body = EntryPage)))]
pub(super) async fn list_entries(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(filter_query): Query<FilterQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<EntryPage>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let filter = Filter::resolve(&mut snapshot, member.space_id, filter_query).await?;
    let mut keys = load_keys(&mut snapshot, &filter, &page).await?;
    let next_cursor = page.truncate_page(&mut keys);
    let entry_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let daily_totals = load_daily_totals(&mut snapshot, &filter, &keys).await?;
    let totals = match (page.cursor, next_cursor) {
        (Some(_), _) => None,
        // The only page already holds every match.
        (None, None) => Some(sum_totals(daily_totals.iter().map(|day| &day.totals))),
        (None, Some(_)) => Some(load_totals(&mut snapshot, &filter).await?),
    };
    let entry_page = EntryPage {
        entries: load_entry_summaries(&mut snapshot, member.space_id, &entry_ids).await?,
        next_cursor,
        daily_totals,
        totals,
    };
    snapshot.commit().await?;
    Ok(Json(entry_page))
}

async fn load_keys(
    connection: &mut PgConnection,
    filter: &Filter,
    page: &PageQuery,
) -> ApiResult<Vec<EntryKey>> {
    let mut query = filter.select_entries("id, date, sequence");
    if let Some(cursor) = page.cursor {
        query
            .push(" AND (date, sequence) < (")
            .push_bind(cursor.date);
        query.push(", ").push_bind(cursor.sequence).push(")");
    }
    query
        .push(" ORDER BY date DESC, sequence DESC LIMIT ")
        .push_bind(page.get_row_limit()?);
    Ok(query
        .build_query_as()
        .persistent(false)
        .fetch_all(connection)
        .await?)
}

async fn load_daily_totals(
    connection: &mut PgConnection,
    filter: &Filter,
    keys: &[EntryKey],
) -> ApiResult<Vec<DailyTotals>> {
    let (Some(newest), Some(oldest)) = (keys.first(), keys.last()) else {
        return Ok(Vec::new());
    };
    let mut query = filter.select_entries(&format!("date, {TOTAL_COLUMNS}"));
    query
        .push(" AND date BETWEEN ")
        .push_bind(oldest.date)
        .push(" AND ")
        .push_bind(newest.date);
    query.push(" GROUP BY date ORDER BY date DESC");
    Ok(query
        .build_query_as()
        .persistent(false)
        .fetch_all(connection)
        .await?)
}

fn sum_totals<'a>(parts: impl Iterator<Item = &'a EntryTotals> + Clone) -> EntryTotals {
    EntryTotals {
        sales_centavos: parts.clone().map(|part| part.sales_centavos).sum(),
        income_centavos: parts.clone().map(|part| part.income_centavos).sum(),
        expenses_centavos: parts.map(|part| part.expenses_centavos).sum(),
    }
}

async fn load_totals(connection: &mut PgConnection, filter: &Filter) -> ApiResult<EntryTotals> {
    let mut parts: Vec<EntryTotals> = Vec::new();
    for part_filter in filter.split_at_months() {
        let mut query = part_filter.select_sums(TOTAL_COLUMNS);
        query.push(" AND type IN ('sale', 'income', 'expense', 'payroll')");
        let query = query.build_query_as().persistent(false);
        parts.push(query.fetch_one(&mut *connection).await?);
    }
    Ok(sum_totals(parts.iter()))
}
