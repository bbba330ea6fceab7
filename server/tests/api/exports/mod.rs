mod archive;
mod pdf;
mod workbook;

use serde_json::json;

use crate::support::{
    TestApp, TestSpace,
    ledger::{build_expense, merge_fields},
};

/// A group with ₱100,000 in Cash and one ₱200 expense for each of `notes`.
async fn create_group_with_expenses(app: &TestApp, notes: &[&str]) -> TestSpace {
    let space = app.create_group().await;
    let cash_id = space.create_account("Cash", "cash", 10_000_000).await;
    for note in notes {
        space
            .create_entry(&merge_fields(
                build_expense(cash_id, 20_000),
                json!({"note": note}),
            ))
            .await;
    }
    space
}
