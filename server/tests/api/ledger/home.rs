use kaha_server::membership::Role;
use serde_json::json;
use sqlx::PgPool;

use super::{create_stall, set_date};
use crate::support::{
    ResponseExt, TestApp,
    ledger::{build_entry, build_expense, build_line, build_sale, collect_values},
};

#[sqlx::test]
async fn a_new_space_has_zeros_and_its_default_quick_actions(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;

    assert_eq!(
        space.get_json("/home").await,
        json!({
            "today": "2027-03-15", "month": "2027-03", "cashOnHandCentavos": 0, "bankAndEwalletCentavos": 0,
            "salesCentavos": 0, "incomeCentavos": 0, "spendingCentavos": 0, "accounts": [],
            "quickActions": ["sale", "expense", "transfer", "bill", "loan", "pay_day"],
            "latestEntries": [], "includedPendingIds": [],
            "due": {"bills": null, "receivables": null, "loans": null, "payDays": null},
        })
    );
}

#[sqlx::test]
async fn the_cards_separate_the_account_kinds_and_count_this_month_only(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space.create_account("Bank", "bank", 50_000).await;
    space.create_account("GCash", "ewallet", 7_000).await;
    let card = space.create_account("Card", "credit", 300_000).await;
    space
        .create_entry(&set_date(build_sale(cash, 4_000), "2027-02-28"))
        .await;
    space.create_entry(&build_sale(cash, 20_000)).await;
    space
        .create_entry(&build_entry("income", 500, &[build_line(cash, "in", 500)]))
        .await;
    space.create_entry(&build_expense(card, 7_500)).await;

    space
        .manager
        .get(&space.path("/home"))
        .await
        .assert_json_contains(&json!({
            "cashOnHandCentavos": 124_500, "bankAndEwalletCentavos": 57_000,
            "salesCentavos": 20_000, "incomeCentavos": 500, "spendingCentavos": 7_500,
        }));
}

#[sqlx::test]
async fn the_month_starts_at_midnight_in_the_spaces_time_zone(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    app.clock.set_time("2027-03-01T06:30:00+08:00");

    space
        .create_entry(&set_date(build_sale(cash, 20_000), "2027-03-01"))
        .await;

    let response = space.manager.get(&space.path("/home")).await;
    response.assert_json_contains(
        &json!({"today": "2027-03-01", "month": "2027-03", "salesCentavos": 20_000}),
    );
}

#[sqlx::test]
async fn an_expense_in_the_last_minute_of_april_stays_in_april(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    app.clock.set_time("2027-04-30T23:59:00+08:00");
    space
        .create_entry(&set_date(build_expense(cash, 20_000), "2027-04-30"))
        .await;
    assert_eq!(space.get_json("/home").await["spendingCentavos"], 20_000);

    app.clock.set_time("2027-05-01T00:00:00+08:00");

    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [80_000, 0]
    );
}

#[sqlx::test]
async fn a_members_time_zone_changes_no_date(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    space
        .create_entry(&set_date(build_sale(cash, 500), "2027-02-02"))
        .await;
    let viewer = app.create_member(&space, "Ben", Role::View).await;
    viewer
        .patch("/me", &json!({"timeZone": "America/Los_Angeles"}))
        .await
        .assert_success();

    let home = viewer.get(&space.path("/home")).await.assert_success();

    assert_eq!(
        [&home["today"], &home["latestEntries"][0]["date"]],
        ["2027-03-15", "2027-02-02"]
    );
}

#[sqlx::test]
async fn home_lists_the_latest_20_entries(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    for amount in 1..=21 {
        space.create_entry(&build_sale(cash, amount)).await;
    }

    let home = space.get_json("/home").await;

    let expected_amounts: Vec<i64> = (2..=21).rev().collect();
    assert_eq!(
        collect_values(&home["latestEntries"], "/amountCentavos"),
        json!(expected_amounts)
    );
}

#[sqlx::test]
async fn quick_actions_belong_to_one_member(pool: PgPool) {
    let (app, space, _cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;

    cook.put(
        &space.path("/quick-actions"),
        &json!({"actions": ["receivable", "sale"]}),
    )
    .await
    .assert_success();

    let cook_home = cook.get(&space.path("/home")).await.assert_success();
    assert_eq!(cook_home["quickActions"], json!(["receivable", "sale"]));
    assert_eq!(space.get_json("/home").await["quickActions"][0], "sale");
}

#[sqlx::test]
async fn seven_or_repeated_quick_actions_are_refused(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let all_actions = json!([
        "sale",
        "expense",
        "transfer",
        "bill",
        "receivable",
        "loan",
        "pay_day"
    ]);

    for actions in [all_actions, json!(["sale", "sale"])] {
        let response = space
            .manager
            .put(&space.path("/quick-actions"), &json!({"actions": actions}))
            .await;
        response.assert_invalid_field("actions");
    }
}

#[sqlx::test]
async fn a_viewer_has_no_quick_actions(pool: PgPool) {
    let (app, space, _cash) = create_stall(pool).await;
    let viewer = app.create_member(&space, "Ben", Role::View).await;

    let home = viewer.get(&space.path("/home")).await.assert_success();

    assert_eq!(home["quickActions"], json!([]));
}
