use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Account, store::load_account};
use crate::{
    cursor::{Cursor, EntryKey, PageQuery},
    dates::get_month_start,
    error::ApiResult,
    extract::{Json, Path, Query},
    ledger::{EntrySummary, begin_snapshot, load_entry_summaries},
    membership::{CanView, Member},
    money::Centavos,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct AccountHistory {
    account: Account,
    /// Newest first. The oldest follows the opening balance.
    items: Vec<AccountHistoryItem>,
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<Cursor>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountHistoryItem {
    entry: EntrySummary,
    /// What the entry added to this account; negative for money out.
    net_centavos: Centavos,
    /// The balance after the entry.
    balance_centavos: Centavos,
}

/// List an account's entries with its running balance
#[utoipa::path(get, path = "/spaces/{spaceId}/accounts/{accountId}/history", tag = "accounts", params(PageQuery), responses((status = OK, body = AccountHistory)))]
pub(super) async fn get_account_history(
    State(state): State<AppState>,
    member: Member<CanView>,
    Path((_space_id, account_id)): Path<(Uuid, Uuid)>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<AccountHistory>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let account = load_account(&mut snapshot, member.space_id, account_id).await?;
    let upper_bound = page.get_upper_bound();
    let mut keys = sqlx::query_as!(
        EntryKey,
        "SELECT entry_id AS id, entry_date AS date, entry_sequence AS sequence FROM entry_lines
         WHERE account_id = $1 AND (entry_date, entry_sequence) < ($2, $3)
         ORDER BY entry_date DESC, entry_sequence DESC LIMIT $4",
        account_id,
        upper_bound.date,
        upper_bound.sequence,
        page.get_row_limit()?,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    let next_cursor = page.truncate_page(&mut keys);
    let entry_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let entries = load_entry_summaries(&mut snapshot, member.space_id, &entry_ids).await?;
    let newest_balance = match page.cursor {
        Some(cursor) => load_balance_before(&mut snapshot, &account, cursor).await?,
        None => account.balance_centavos,
    };
    snapshot.commit().await?;

    let items = build_items(entries, account_id, newest_balance);
    Ok(Json(AccountHistory {
        account,
        items,
        next_cursor,
    }))
}

/// Whole months come from the monthly totals, so at most one month of lines is summed.
async fn load_balance_before(
    connection: &mut PgConnection,
    account: &Account,
    cursor: Cursor,
) -> ApiResult<Centavos> {
    let net = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(net_centavos), 0)::bigint AS "net!" FROM (
               SELECT net_centavos FROM monthly_totals WHERE account_id = $1 AND month < $2
               UNION ALL
               SELECT net_centavos FROM entry_lines
               WHERE account_id = $1 AND entry_date BETWEEN $2 AND $3 AND (entry_date < $3 OR entry_sequence < $4)
           ) AS earlier"#,
        account.id,
        get_month_start(cursor.date),
        cursor.date,
        cursor.sequence,
    )
    .fetch_one(connection)
    .await?;
    Ok(account.opening_balance_centavos + Centavos(net))
}

fn build_items(
    entries: Vec<EntrySummary>,
    account_id: Uuid,
    newest_balance: Centavos,
) -> Vec<AccountHistoryItem> {
    let mut balance_centavos = newest_balance;
    let mut items = Vec::with_capacity(entries.len());
    for entry in entries {
        let net_centavos = entry
            .lines
            .iter()
            .filter(|line| {
                line.account
                    .as_ref()
                    .is_some_and(|account| account.id == account_id)
            })
            .map(|line| line.direction.apply_sign(line.amount_centavos))
            .sum();
        items.push(AccountHistoryItem {
            entry,
            net_centavos,
            balance_centavos,
        });
        balance_centavos -= net_centavos;
    }
    items
}
