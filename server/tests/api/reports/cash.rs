use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestSpace,
    ledger::{TODAY, build_expense, build_transfer, merge_fields},
};

async fn get_cash_flow(space: &TestSpace, month: &str) -> Value {
    space.get_json(&format!("/reports?month={month}")).await["cash"].take()
}

async fn create_february_expense(space: &TestSpace, account_id: Uuid, is_included: bool) {
    let fields = json!({
        "date": "2027-02-20",
        "balanceCountAnswers": [{"accountId": account_id, "included": is_included}],
    });
    space
        .create_entry(&merge_fields(build_expense(account_id, 30_000), fields))
        .await;
}

#[sqlx::test]
async fn an_account_opened_in_the_month_is_a_new_account(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    space
        .create_account_on("Bank", "bank", 100_000, TODAY)
        .await;

    assert_eq!(
        get_cash_flow(&space, "2027-03").await,
        json!({
            "openingCentavos": 0,
            "closingCentavos": 100_000,
            "kinds": [{"kind": "bank", "openingCentavos": 0, "closingCentavos": 100_000}],
            "changes": [{"cause": "new_accounts", "amountCentavos": 100_000}],
        })
    );
}

#[sqlx::test]
async fn a_card_purchase_lowers_profit_but_not_cash(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let card_id = space.create_account("Card", "credit", 0).await;
    space.create_entry(&build_expense(card_id, 75_000)).await;

    assert_eq!(
        get_cash_flow(&space, "2027-03").await["changes"],
        json!([{"cause": "profit", "amountCentavos": -75_000}, {"cause": "cards", "amountCentavos": 75_000}])
    );
}

#[sqlx::test]
async fn an_entry_that_the_opening_balance_included_raises_that_balance_in_its_month(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space
        .create_account_on("Cash", "cash", 100_000, TODAY)
        .await;
    create_february_expense(&space, cash_id, true).await;

    assert_eq!(
        get_cash_flow(&space, "2027-02").await["changes"],
        json!([{"cause": "profit", "amountCentavos": -30_000}, {"cause": "new_accounts", "amountCentavos": 130_000}])
    );
}

#[sqlx::test]
async fn an_opening_balance_is_dated_no_later_than_the_first_line(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space
        .create_account_on("Cash", "cash", 100_000, TODAY)
        .await;
    create_february_expense(&space, cash_id, false).await;

    assert_eq!(
        get_cash_flow(&space, "2027-02").await["closingCentavos"],
        70_000
    );
}

#[sqlx::test]
async fn archiving_an_account_keeps_its_past_closing_cash(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 50_000).await;
    let card_id = space.create_account("Card", "credit", 50_000).await;
    space
        .create_entry(&build_transfer(cash_id, card_id, 50_000))
        .await;
    let archival = json!({"name": "Cash", "isArchived": true, "version": 1});
    space
        .manager
        .put(&space.path(&format!("/accounts/{cash_id}")), &archival)
        .await
        .assert_success();

    assert_eq!(
        get_cash_flow(&space, "2027-01").await["closingCentavos"],
        50_000
    );
}

#[sqlx::test]
async fn an_expense_on_the_last_day_is_in_the_next_months_opening_cash(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 50_000).await;
    space
        .create_entry(&merge_fields(
            build_expense(cash_id, 20_000),
            json!({"date": "2026-04-30"}),
        ))
        .await;

    assert_eq!(
        get_cash_flow(&space, "2026-04").await["closingCentavos"],
        30_000
    );
    assert_eq!(
        get_cash_flow(&space, "2026-05").await["openingCentavos"],
        30_000
    );
}
