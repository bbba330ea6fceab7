use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{count_entries, create_stall, set_archived, set_date};
use crate::support::{
    ResponseExt, TestApp,
    ledger::{build_entry, build_expense, build_line, build_sale, collect_values, merge_fields},
};

fn build_account(name: &str, kind: &str, opening_balance: i64) -> Value {
    json!({"id": Uuid::new_v4(), "name": name, "kind": kind, "openingBalanceCentavos": opening_balance})
}

#[sqlx::test]
async fn a_new_account_holds_its_opening_balance_counted_today(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;
    let body = build_account("Cash", "cash", 100_000);

    let account = space
        .manager
        .post(&space.path("/accounts"), &body)
        .await
        .assert_success();

    assert_eq!(
        account,
        json!({
            "id": body["id"], "name": "Cash", "kind": "cash", "balanceCentavos": 100_000,
            "openingBalanceCentavos": 100_000, "openingDate": "2027-03-15", "lastCountDate": "2027-03-15",
            "isArchived": false, "version": 1,
        })
    );
}

#[sqlx::test]
async fn an_opening_balance_out_of_range_is_refused_at_its_field(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;

    for (kind, balance) in [
        ("cash", -1),
        ("bank", 100_000_000_000),
        ("credit", i64::MIN),
    ] {
        let response = space
            .manager
            .post(
                &space.path("/accounts"),
                &build_account("New", kind, balance),
            )
            .await;
        response.assert_invalid_field("openingBalanceCentavos");
    }
}

#[sqlx::test]
async fn a_retry_returns_the_same_account(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;
    let body = build_account("Cash", "cash", 100_000);

    for _ in 0..2 {
        space
            .manager
            .post(&space.path("/accounts"), &body)
            .await
            .assert_success();
    }

    assert_eq!(
        collect_values(&space.get_json("/accounts").await["accounts"], "/id"),
        json!([body["id"]])
    );
}

#[sqlx::test]
async fn an_account_id_with_other_content_is_refused(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let body = merge_fields(build_account("Bank", "bank", 0), json!({"id": cash}));

    space
        .manager
        .post(&space.path("/accounts"), &body)
        .await
        .assert_problem(422, "client_id_reused");
}

#[sqlx::test]
async fn a_name_in_use_is_refused_whatever_its_case(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;

    let response = space
        .manager
        .post(&space.path("/accounts"), &build_account("CASH", "cash", 0))
        .await;

    assert_eq!(response.assert_problem(422, "name_taken")["field"], "name");
}

#[sqlx::test]
async fn a_stale_rename_is_a_conflict_that_names_the_other_editor(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let partner = app.create_member(&space, "Partner", Role::Manage).await;
    let path = space.path(&format!("/accounts/{cash}"));
    let body = json!({"version": 1, "name": "Drawer", "isArchived": false});
    partner.put(&path, &body).await.assert_success();

    let response = space.manager.put(&path, &body).await;

    assert_eq!(
        response.assert_problem(409, "version_conflict")["editedByName"],
        "Partner"
    );
    assert_eq!(space.get_account(cash).await["name"], "Drawer");
}

#[sqlx::test]
async fn archiving_needs_a_zero_balance(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    let response = set_archived(&space, cash, true).await;

    assert_eq!(
        response.assert_problem(422, "account_not_empty")["balanceCentavos"],
        100_000
    );
}

#[sqlx::test]
async fn an_archived_account_takes_no_entry_until_it_is_restored(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let bank = space.create_account("Bank", "bank", 0).await;
    set_archived(&space, bank, true).await.assert_success();

    space
        .post_entry(&build_sale(bank, 500))
        .await
        .assert_problem(422, "account_archived");
    set_archived(&space, bank, false).await.assert_success();
    space
        .post_entry(&build_sale(bank, 500))
        .await
        .assert_success();
}

#[sqlx::test]
async fn archiving_changes_no_past_total(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let bank = space.create_account("Bank", "bank", 0).await;
    space
        .create_entry(&set_date(build_sale(bank, 50_000), "2027-01-10"))
        .await;
    space.create_entry(&build_expense(bank, 50_000)).await;

    set_archived(&space, bank, true).await.assert_success();

    let january = space
        .get_json("/entries?from=2027-01-01&to=2027-01-31")
        .await;
    assert_eq!(january["totals"]["salesCentavos"], 50_000);
}

#[sqlx::test]
async fn a_correction_posts_the_difference_outside_spending(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    let response = space.correct_balance(cash, 88_000).await.assert_success();

    let entry = &response["entries"][0];
    assert_eq!(
        [&entry["type"], &entry["direction"], &entry["note"]],
        ["adjustment", "out", "Counted"]
    );
    assert_eq!(entry["amountCentavos"], 12_000);
    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [88_000, 0]
    );
}

#[sqlx::test]
async fn a_correction_with_no_difference_records_only_the_count(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    space.correct_balance(cash, 100_000).await.assert_success();

    assert_eq!(count_entries(&space).await, 0);
    assert_eq!(space.get_account(cash).await["lastCountDate"], "2027-03-15");
}

#[sqlx::test]
async fn a_card_is_corrected_by_the_amount_owed(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let card = space.create_account("Card", "credit", 200_000).await;

    space.correct_balance(card, 215_000).await.assert_success();

    assert_eq!(space.get_balance(card).await, -215_000);
}

#[sqlx::test]
async fn the_running_balance_follows_the_dates_across_pages(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let bank = space.create_account("Bank", "bank", 100_000).await;
    let split_lines = [
        build_line(cash, "out", 3_000),
        build_line(bank, "out", 7_000),
    ];
    space.create_entry(&build_sale(cash, 20_000)).await;
    space
        .create_entry(&build_entry("expense", 10_000, &split_lines))
        .await;
    space.create_entry(&build_sale(cash, 100)).await;
    space
        .create_entry(&set_date(build_expense(cash, 500), "2027-02-01"))
        .await;
    let path = format!("/accounts/{cash}/history?limit=2");

    let first_page = space.get_json(&path).await;
    let second_page = space
        .get_json(&format!(
            "{path}&cursor={}",
            first_page["nextCursor"].as_str().unwrap()
        ))
        .await;

    assert_eq!(
        collect_values(&first_page["items"], "/netCentavos"),
        json!([100, -3_000])
    );
    assert_eq!(
        collect_values(&first_page["items"], "/balanceCentavos"),
        json!([116_600, 116_500])
    );
    assert_eq!(
        collect_values(&second_page["items"], "/balanceCentavos"),
        json!([119_500, 99_500])
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}
