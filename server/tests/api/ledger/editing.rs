use axum_test::TestResponse;
use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::create_stall;
use crate::support::{
    Client, ResponseExt, TestSpace,
    ledger::{build_entry, build_expense, build_sale, merge_fields, parse_id},
};

/// Sends `fields` as an edit of version 1 of an entry whose note is "Rice".
async fn edit_entry(
    client: &Client,
    space: &TestSpace,
    entry_id: Uuid,
    fields: Value,
) -> TestResponse {
    let body = merge_fields(json!({"version": 1, "note": "Rice"}), fields);
    client
        .put(&space.path(&format!("/entries/{entry_id}")), &body)
        .await
}

#[sqlx::test]
async fn an_edit_changes_the_details_and_names_the_editor(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let id = space.create_entry(&build_entry("bill", 50_000, &[])).await;
    let fields = json!({"note": "Eggs", "counterparty": "Ben", "dueDate": "2027-04-01"});

    let response = edit_entry(&space.manager, &space, id, fields).await;

    response.assert_json_contains(&json!({
        "entry": {"note": "Eggs", "counterparty": "Ben", "dueDate": "2027-04-01", "version": 2},
        "edited": {"by": {"name": "Maria"}, "at": "2027-03-15T02:00:00Z"},
    }));
}

#[sqlx::test]
async fn a_category_edit_moves_the_totals(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let (stock, rent) = (
        space.find_category_id("Stock").await,
        space.find_category_id("Rent").await,
    );
    let id = space
        .create_entry(&merge_fields(
            build_expense(cash, 20_000),
            json!({"categoryId": stock}),
        ))
        .await;

    edit_entry(&space.manager, &space, id, json!({"categoryId": rent}))
        .await
        .assert_success();

    let totals: Vec<(Uuid, i64)> =
        sqlx::query_as("SELECT category_id, net_centavos FROM monthly_totals")
            .fetch_all(&app.pool)
            .await
            .unwrap();
    assert_eq!(totals, [(rent, -20_000)]);
    assert_eq!(space.get_balance(cash).await, 80_000);
}

#[sqlx::test]
async fn a_stale_edit_is_a_conflict_that_names_the_other_editor(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let partner = app.create_member(&space, "Partner", Role::Manage).await;
    let id = space.create_entry(&build_sale(cash, 500)).await;
    edit_entry(&partner, &space, id, json!({"note": "Eggs"}))
        .await
        .assert_success();

    let response = edit_entry(&space.manager, &space, id, json!({"note": "Fish"})).await;

    response.assert_problem(409, "version_conflict");
    response.assert_json_contains(&json!({"currentVersion": 2, "editedByName": "Partner"}));
}

#[sqlx::test]
async fn a_member_edits_their_own_entries_only(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let own_sale = cook
        .post(&space.path("/entries"), &build_sale(cash, 500))
        .await
        .assert_success();
    let other_id = space.create_entry(&build_sale(cash, 500)).await;

    edit_entry(
        &cook,
        &space,
        parse_id(&own_sale["id"]),
        json!({"note": "Eggs"}),
    )
    .await
    .assert_success();
    edit_entry(&cook, &space, other_id, json!({"note": "Eggs"}))
        .await
        .assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn a_borrower_cannot_change_the_due_date_of_a_loan_that_they_entered(pool: PgPool) {
    let (app, space, _cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let line =
        json!({"coveredByPersonId": cook.person_id, "direction": "in", "amountCentavos": 500});
    let sale = cook
        .post(&space.path("/entries"), &build_entry("sale", 500, &[line]))
        .await
        .assert_success();

    let response = edit_entry(
        &cook,
        &space,
        parse_id(&sale["entries"][1]["id"]),
        json!({"dueDate": "2030-01-01"}),
    )
    .await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn a_lender_changes_only_the_due_date_of_a_loan_that_another_member_entered(pool: PgPool) {
    let (app, space, _cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let line =
        json!({"coveredByPersonId": cook.person_id, "direction": "out", "amountCentavos": 500});
    let expense = space
        .post_entry(&build_entry("expense", 500, &[line]))
        .await
        .assert_success();
    let loan_id = parse_id(&expense["entries"][1]["id"]);

    edit_entry(&cook, &space, loan_id, json!({"note": "Eggs"}))
        .await
        .assert_problem(403, "forbidden");
    edit_entry(&cook, &space, loan_id, json!({"dueDate": "2027-04-01"}))
        .await
        .assert_success();
}

#[sqlx::test]
async fn neither_a_reversed_entry_nor_its_mirror_is_editable(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_sale(cash, 500)).await;
    let mirror_id = parse_id(&space.reverse_entry(id).await.assert_success()["id"]);

    for entry_id in [id, mirror_id] {
        let response = edit_entry(&space.manager, &space, entry_id, json!({"note": "Eggs"})).await;
        response.assert_problem(422, "entry_not_editable");
    }
}
