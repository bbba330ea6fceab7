use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestSpace,
    ledger::{build_expense, collect_values, merge_fields},
};

async fn set_limit(space: &TestSpace, category_id: Uuid, limit: i64) -> TestResponse {
    let path = space.path(&format!("/spending-limits/{category_id}"));
    space
        .manager
        .put(&path, &json!({"limitCentavos": limit}))
        .await
}

#[sqlx::test]
async fn a_limit_counts_only_its_categorys_expenses_of_the_month(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let cash_id = space.create_account("Cash", "cash", 100_000).await;
    let stock_id = space.find_category_id("Stock").await;
    set_limit(&space, stock_id, 50_000).await.assert_success();
    for fields in [
        json!({"categoryId": stock_id}),
        json!({"categoryId": stock_id, "date": "2027-02-28"}),
        json!({}),
    ] {
        space
            .create_entry(&merge_fields(build_expense(cash_id, 12_000), fields))
            .await;
    }

    let limits = space.get_json("/spending-limits").await;

    assert_eq!(collect_values(&limits, "/spentCentavos"), json!([12_000]));
}

#[sqlx::test]
async fn setting_a_limit_again_replaces_it(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let stock_id = space.find_category_id("Stock").await;
    set_limit(&space, stock_id, 50_000).await.assert_success();

    set_limit(&space, stock_id, 70_000).await.assert_success();

    let report = space.get_json("/reports").await;
    assert_eq!(
        collect_values(&report["limits"], "/limitCentavos"),
        json!([70_000])
    );
}

#[sqlx::test]
async fn a_removed_limit_is_no_longer_listed(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let stock_id = space.find_category_id("Stock").await;
    set_limit(&space, stock_id, 50_000).await.assert_success();

    space
        .manager
        .delete(&space.path(&format!("/spending-limits/{stock_id}")))
        .await
        .assert_success();

    assert_eq!(space.get_json("/spending-limits").await, json!([]));
}

#[sqlx::test]
async fn a_limit_of_zero_is_refused(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let stock_id = space.find_category_id("Stock").await;

    set_limit(&space, stock_id, 0)
        .await
        .assert_invalid_field("limitCentavos");
}

#[sqlx::test]
async fn a_category_of_another_space_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let stock_id = app.create_group().await.find_category_id("Stock").await;
    let other_space = app.create_personal_space().await;

    set_limit(&other_space, stock_id, 50_000)
        .await
        .assert_problem(404, "not_found");
}
