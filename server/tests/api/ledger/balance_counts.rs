use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{create_stall, set_date};
use crate::support::{
    ResponseExt, TestApp, TestSpace,
    ledger::{TODAY, build_expense, build_sale, collect_values, merge_fields, parse_id},
};

const HOUR_MS: i64 = 3_600_000;

/// A business whose Cash account was opened today with ₱1,000.00.
async fn create_new_stall(pool: PgPool) -> (TestSpace, Uuid) {
    let space = TestApp::new(pool).create_group().await;
    let cash = space
        .create_account_on("Cash", "cash", 100_000, TODAY)
        .await;
    (space, cash)
}

fn add_answer(body: Value, account_id: Uuid, included: bool) -> Value {
    merge_fields(
        body,
        json!({"balanceCountAnswers": [{"accountId": account_id, "included": included}]}),
    )
}

fn build_earlier_expense(account_id: Uuid, amount: i64) -> Value {
    set_date(build_expense(account_id, amount), "2027-03-14")
}

fn set_queue_time(body: Value, queued_for_ms: i64) -> Value {
    merge_fields(
        body,
        json!({"queuedForMs": queued_for_ms, "allowOverdraft": true}),
    )
}

async fn reverse_with_answer(space: &TestSpace, entry_id: Uuid, account_id: Uuid, included: bool) {
    let body = add_answer(json!({"id": Uuid::new_v4()}), account_id, included);
    space
        .manager
        .post(&format!("/entries/{entry_id}/reverse"), &body)
        .await
        .assert_success();
}

async fn post_queued_correction(
    space: &TestSpace,
    account_id: Uuid,
    actual_balance: i64,
    queued_for_ms: i64,
) {
    let body =
        json!({"id": Uuid::new_v4(), "actualBalanceCentavos": actual_balance, "reason": "Counted"});
    let path = space.path(&format!("/accounts/{account_id}/corrections"));
    space
        .manager
        .post(&path, &set_queue_time(body, queued_for_ms))
        .await
        .assert_success();
}

#[sqlx::test]
async fn an_entry_that_predates_a_count_needs_an_answer(pool: PgPool) {
    let (space, cash) = create_new_stall(pool).await;

    let response = space.post_entry(&build_earlier_expense(cash, 30_000)).await;

    assert_eq!(
        response.assert_problem(422, "balance_count_answer_required")["accounts"],
        json!([{"accountId": cash, "accountName": "Cash", "countDate": "2027-03-15"}])
    );
}

#[sqlx::test]
async fn an_included_expense_counts_as_spending_and_leaves_the_balance(pool: PgPool) {
    let (space, cash) = create_new_stall(pool).await;

    space
        .create_entry(&add_answer(build_earlier_expense(cash, 30_000), cash, true))
        .await;

    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [100_000, 30_000]
    );
}

#[sqlx::test]
async fn an_expense_that_was_not_included_lowers_the_balance(pool: PgPool) {
    let (space, cash) = create_new_stall(pool).await;

    space
        .create_entry(&add_answer(
            build_earlier_expense(cash, 30_000),
            cash,
            false,
        ))
        .await;

    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [70_000, 30_000]
    );
}

#[sqlx::test]
async fn an_included_expense_needs_no_funds(pool: PgPool) {
    let (space, cash) = create_new_stall(pool).await;

    space
        .create_entry(&add_answer(
            build_earlier_expense(cash, 500_000),
            cash,
            true,
        ))
        .await;

    assert_eq!(space.get_balance(cash).await, 100_000);
}

#[sqlx::test]
async fn the_offset_is_dated_at_the_first_count_after_the_entry(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    space.correct_balance(cash, 70_000).await.assert_success();
    app.clock.advance_time(TimeDelta::days(2));
    space.correct_balance(cash, 60_000).await.assert_success();

    let response = space
        .post_entry(&add_answer(build_earlier_expense(cash, 30_000), cash, true))
        .await;

    let entries = &response.assert_success()["entries"];
    assert_eq!(
        collect_values(entries, "/date"),
        json!(["2027-03-14", "2027-03-15"])
    );
    assert_eq!(
        collect_values(entries, "/isBalanceCountOffset"),
        json!([false, true])
    );
}

#[sqlx::test]
async fn a_correction_between_save_and_sync_includes_the_entry_without_a_question(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    space.correct_balance(cash, 20_000).await.assert_success();
    app.clock.advance_time(TimeDelta::hours(1));

    space
        .create_entry(&set_queue_time(build_expense(cash, 80_000), 2 * HOUR_MS))
        .await;

    assert_eq!(space.get_balance(cash).await, 20_000);
}

#[sqlx::test]
async fn a_correction_before_save_does_not_include_the_entry(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    space.correct_balance(cash, 90_000).await.assert_success();
    app.clock.advance_time(TimeDelta::hours(2));

    space
        .create_entry(&set_queue_time(build_expense(cash, 80_000), HOUR_MS))
        .await;

    assert_eq!(space.get_balance(cash).await, 10_000);
}

#[sqlx::test]
async fn the_opening_balance_of_a_queued_account_does_not_include_its_queued_entries(pool: PgPool) {
    let (space, cash) = create_new_stall(pool).await;

    space
        .create_entry(&set_queue_time(build_expense(cash, 30_000), HOUR_MS))
        .await;

    assert_eq!(space.get_balance(cash).await, 70_000);
}

#[sqlx::test]
async fn a_queued_correction_keeps_the_money_that_moved_while_it_waited(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space.create_entry(&build_sale(cash, 5_000)).await;

    post_queued_correction(&space, cash, 20_000, HOUR_MS).await;

    assert_eq!(space.get_balance(cash).await, 25_000);
}

#[sqlx::test]
async fn a_queued_correction_yields_to_a_newer_one(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space.correct_balance(cash, 50_000).await.assert_success();

    post_queued_correction(&space, cash, 20_000, HOUR_MS).await;

    assert_eq!(space.get_balance(cash).await, 50_000);
}

#[sqlx::test]
async fn an_entry_and_its_offset_are_undone_together(pool: PgPool) {
    let (space, cash) = create_new_stall(pool).await;
    let id = space
        .create_entry(&add_answer(build_earlier_expense(cash, 30_000), cash, true))
        .await;

    space.undo_entry(id).await.assert_success();

    assert_eq!(space.get_json("/entries").await["entries"], json!([]));
}

#[sqlx::test]
async fn an_entry_and_its_offset_are_reversed_together_without_a_question(pool: PgPool) {
    let (space, cash) = create_new_stall(pool).await;
    let id = space
        .create_entry(&add_answer(build_earlier_expense(cash, 30_000), cash, true))
        .await;

    space.reverse_entry(id).await.assert_success();

    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [100_000, 0]
    );
}

#[sqlx::test]
async fn reversing_an_entry_posted_before_a_correction_needs_an_answer(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 30_000)).await;
    space.correct_balance(cash, 100_000).await.assert_success();

    space
        .reverse_entry(id)
        .await
        .assert_problem(422, "balance_count_answer_required");
}

#[sqlx::test]
async fn a_reversal_that_the_count_included_leaves_the_balance(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space
        .create_entry(&build_earlier_expense(cash, 30_000))
        .await;
    space.correct_balance(cash, 100_000).await.assert_success();

    reverse_with_answer(&space, id, cash, true).await;

    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [100_000, 0]
    );
}

#[sqlx::test]
async fn a_reversal_that_the_count_did_not_include_moves_the_balance(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space
        .create_entry(&build_earlier_expense(cash, 30_000))
        .await;
    space.correct_balance(cash, 69_000).await.assert_success();

    reverse_with_answer(&space, id, cash, false).await;

    assert_eq!(space.get_balance(cash).await, 99_000);
}

#[sqlx::test]
async fn reversing_a_correction_also_reverses_the_offsets_against_it(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let correction = space.correct_balance(cash, 10_000).await.assert_success();
    space
        .create_entry(&add_answer(build_earlier_expense(cash, 30_000), cash, true))
        .await;

    space
        .reverse_entry(parse_id(&correction["id"]))
        .await
        .assert_success();

    let account = space.get_account(cash).await;
    assert_eq!(account["balanceCentavos"], 70_000);
    assert_eq!(account["lastCountDate"], "2026-01-01");
}
