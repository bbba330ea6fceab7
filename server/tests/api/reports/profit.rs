use serde_json::json;
use sqlx::PgPool;

use crate::support::{
    ResponseExt, TestApp,
    ledger::{build_expense, build_sale, build_transfer, collect_values, merge_fields},
};

#[sqlx::test]
async fn profit_is_sales_and_income_less_expenses(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 0).await;
    space.create_entry(&build_sale(cash_id, 100_050)).await;
    space
        .create_entry(&merge_fields(
            build_sale(cash_id, 5_000),
            json!({"type": "income"}),
        ))
        .await;
    space.create_entry(&build_expense(cash_id, 30_025)).await;

    let report = space.get_json("/reports?month=2027-03").await;

    assert_eq!(report["profitCentavos"], 75_025);
}

#[sqlx::test]
async fn a_transfer_is_not_in_profit(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 100_000).await;
    let card_id = space.create_account("Card", "credit", 50_000).await;
    space
        .create_entry(&build_transfer(cash_id, card_id, 50_000))
        .await;

    assert_eq!(space.get_json("/reports").await["profitCentavos"], 0);
}

#[sqlx::test]
async fn the_previous_five_months_are_listed_oldest_first(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 0).await;
    for (date, amount) in [
        ("2026-09-30", 100),
        ("2026-10-01", 200),
        ("2027-02-28", 300),
    ] {
        space
            .create_entry(&merge_fields(
                build_sale(cash_id, amount),
                json!({"date": date}),
            ))
            .await;
    }

    let report = space.get_json("/reports").await;

    assert_eq!(
        collect_values(&report["previousMonths"], "/salesCentavos"),
        json!([200, 0, 0, 0, 300])
    );
}

#[sqlx::test]
async fn spending_is_grouped_by_category_largest_first(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 100_000).await;
    let stock = json!({"categoryId": space.find_category_id("Stock").await});
    space.create_entry(&build_expense(cash_id, 2_500)).await;
    space
        .create_entry(&merge_fields(build_expense(cash_id, 1_000), stock.clone()))
        .await;
    space
        .create_entry(&merge_fields(build_expense(cash_id, 2_000), stock))
        .await;

    let spending = &space.get_json("/reports").await["spending"];

    assert_eq!(
        collect_values(spending, "/categoryName"),
        json!(["Stock", null])
    );
    assert_eq!(
        collect_values(spending, "/amountCentavos"),
        json!([3_000, 2_500])
    );
}

#[sqlx::test]
async fn a_reversed_expense_leaves_no_spending_row(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 100_000).await;
    let entry_id = space.create_entry(&build_expense(cash_id, 2_500)).await;
    space.reverse_entry(entry_id).await.assert_success();

    assert_eq!(space.get_json("/reports").await["spending"], json!([]));
}

#[sqlx::test]
async fn an_invalid_month_is_refused_at_its_field(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;

    for month in ["2027-13", "March", "2027-03-01", "0001-01", ""] {
        let path = space.path(&format!("/reports?month={month}"));
        space.manager.get(&path).await.assert_invalid_field("month");
    }
}
