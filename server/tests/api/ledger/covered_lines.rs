use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{count_entries, create_stall};
use crate::support::{
    ResponseExt, TestApp,
    ledger::{build_entry, build_line, collect_values, parse_id},
};

fn build_covered_line(person_id: Uuid, direction: &str, amount: i64, is_waived: bool) -> Value {
    json!({"coveredByPersonId": person_id, "direction": direction, "amountCentavos": amount, "isWaived": is_waived})
}

/// ₱1,000.00: ₱600.00 from the account and ₱400.00 from the person.
fn build_covered_expense(account_id: Uuid, person_id: Uuid, is_waived: bool) -> Value {
    let lines = [
        build_line(account_id, "out", 60_000),
        build_covered_line(person_id, "out", 40_000, is_waived),
    ];
    build_entry("expense", 100_000, &lines)
}

#[sqlx::test]
async fn a_covered_expense_makes_the_space_owe_the_person(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;

    let response = space
        .post_entry(&build_covered_expense(cash, cook.person_id, false))
        .await;

    let loan = &response.assert_success()["entries"][1];
    assert_eq!([&loan["type"], &loan["lender"]["name"]], ["loan", "Cook"]);
    assert_eq!(
        json!([loan["amountCentavos"], loan["borrower"], loan["lines"]]),
        json!([40_000, null, []])
    );
    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [40_000, 100_000]
    );
}

#[sqlx::test]
async fn a_covered_sale_makes_the_person_owe_the_space(pool: PgPool) {
    let (app, space, _cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let line = build_covered_line(cook.person_id, "in", 5_000, false);

    let response = space.post_entry(&build_entry("sale", 5_000, &[line])).await;

    let loan = &response.assert_success()["entries"][1];
    assert_eq!(
        json!([loan["lender"], loan["borrower"]["name"]]),
        json!([null, "Cook"])
    );
}

#[sqlx::test]
async fn the_person_who_paid_may_waive_the_loan(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;

    let response = cook
        .post(
            &space.path("/entries"),
            &build_covered_expense(cash, cook.person_id, true),
        )
        .await;

    assert_eq!(
        collect_values(&response.assert_success()["entries"], "/type"),
        json!(["expense"])
    );
}

#[sqlx::test]
async fn a_member_cannot_waive_what_another_person_paid(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let expense = build_covered_expense(cash, space.manager.person_id, true);

    cook.post(&space.path("/entries"), &expense)
        .await
        .assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn only_a_manager_waives_the_money_that_a_person_holds(pool: PgPool) {
    let (app, space, _cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let sale = build_entry(
        "sale",
        5_000,
        &[build_covered_line(cook.person_id, "in", 5_000, true)],
    );

    cook.post(&space.path("/entries"), &sale)
        .await
        .assert_problem(403, "forbidden");
    space.post_entry(&sale).await.assert_success();
}

#[sqlx::test]
async fn a_transfer_cannot_be_covered(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let line = build_covered_line(space.manager.person_id, "out", 5_000, false);

    let response = space
        .post_entry(&build_entry("transfer", 5_000, &[line]))
        .await;

    response.assert_invalid_field("lines[0].coveredByPersonId");
}

#[sqlx::test]
async fn the_owner_of_a_personal_space_cannot_cover_its_expense(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;
    let line = build_covered_line(space.manager.person_id, "out", 5_000, false);

    let response = space
        .post_entry(&build_entry("expense", 5_000, &[line]))
        .await;

    response.assert_invalid_field("lines[0].coveredByPersonId");
}

#[sqlx::test]
async fn an_expense_and_its_loan_are_undone_together(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space
        .create_entry(&build_covered_expense(cash, space.manager.person_id, false))
        .await;

    space.undo_entry(id).await.assert_success();

    assert_eq!(count_entries(&space).await, 0);
}

#[sqlx::test]
async fn reversing_the_loan_reverses_its_expense(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let expense = build_covered_expense(cash, space.manager.person_id, false);
    let loan_id = parse_id(&space.post_entry(&expense).await.assert_success()["entries"][1]["id"]);

    let response = space.reverse_entry(loan_id).await.assert_success();

    assert_eq!(
        collect_values(&response["entries"], "/type"),
        json!(["expense", "loan"])
    );
    assert_eq!(space.get_balance(cash).await, 100_000);
}
