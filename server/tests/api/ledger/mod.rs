//! Accounts, categories, entries and Home.

mod accounts;
mod balance_counts;
mod categories;
mod covered_lines;
mod editing;
mod funds;
mod home;
mod invariants;
mod listing;
mod recording;
mod retries;
mod reversal;
mod undo;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestSpace, ledger::merge_fields};

/// A business and the id of its Cash account, which holds ₱1,000.00.
async fn create_stall(pool: PgPool) -> (TestApp, TestSpace, Uuid) {
    let app = TestApp::new(pool);
    let space = app.create_group().await;
    let cash = space.create_account("Cash", "cash", 100_000).await;
    (app, space, cash)
}

fn set_date(entry: Value, date: &str) -> Value {
    merge_fields(entry, json!({"date": date}))
}

fn set_note(entry: Value, note: &str) -> Value {
    merge_fields(entry, json!({"note": note}))
}

async fn count_entries(space: &TestSpace) -> usize {
    space.get_json("/entries").await["entries"]
        .as_array()
        .unwrap()
        .len()
}

async fn set_archived(
    space: &TestSpace,
    account_id: Uuid,
    is_archived: bool,
) -> axum_test::TestResponse {
    let account = space.get_account(account_id).await;
    let body =
        json!({"version": account["version"], "name": account["name"], "isArchived": is_archived});
    space
        .manager
        .put(&space.path(&format!("/accounts/{account_id}")), &body)
        .await
}
