use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{count_entries, create_stall, set_archived, set_date};
use crate::support::{
    ResponseExt,
    ledger::{build_entry, build_expense, build_sale, collect_values, parse_id},
};

#[sqlx::test]
async fn reversing_an_expense_posts_a_mirror_on_its_date_and_restores_the_balance(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space
        .create_entry(&set_date(build_expense(cash, 20_000), "2027-02-10"))
        .await;

    let response = space.reverse_entry(id).await.assert_success();

    let mirror = &response["entries"][0];
    assert_eq!(
        [&mirror["date"], &mirror["direction"]],
        ["2027-02-10", "in"]
    );
    assert_eq!(mirror["reversedEntryId"], json!(id));
    assert_eq!(space.get_balance(cash).await, 100_000);
}

#[sqlx::test]
async fn the_original_names_its_reverser_and_its_mirror(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    let reversal = space.reverse_entry(id).await.assert_success();

    let detail = space.get_json(&format!("/entries/{id}")).await;

    assert_eq!(detail["entry"]["status"], "reversed");
    assert_eq!(detail["reversed"]["by"]["name"], "Maria");
    assert_eq!(
        collect_values(&detail["linkedEntries"], "/id"),
        json!([reversal["id"]])
    );
    assert_eq!(
        detail["permissions"],
        json!({"canEdit": false, "canEditDueDate": false, "canReverse": false})
    );
}

#[sqlx::test]
async fn two_reversals_of_one_expense_post_one_mirror(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;

    let mut responses = join_all((0..2).map(|_| space.reverse_entry(id).into_future())).await;

    responses.sort_by_key(|response| response.status_code());
    responses[1].assert_problem(422, "already_reversed");
    assert_eq!(count_entries(&space).await, 2);
    assert_eq!(space.get_balance(cash).await, 100_000);
}

#[sqlx::test]
async fn a_retried_reversal_returns_the_first_result(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    let (path, body) = (
        format!("/entries/{id}/reverse"),
        json!({"id": Uuid::new_v4()}),
    );
    let first_result = space.manager.post(&path, &body).await.assert_success();

    let second_result = space.manager.post(&path, &body).await.assert_success();

    assert_eq!(second_result, first_result);
}

#[sqlx::test]
async fn a_mirror_can_be_neither_reversed_nor_undone(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    let mirror_id = parse_id(&space.reverse_entry(id).await.assert_success()["id"]);

    space
        .reverse_entry(mirror_id)
        .await
        .assert_problem(422, "entry_not_reversible");
    space
        .undo_entry(mirror_id)
        .await
        .assert_problem(422, "entry_not_reversible");
}

#[sqlx::test]
async fn funds_never_block_a_reversal(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let sale_id = space.create_entry(&build_sale(cash, 50_000)).await;
    space.create_entry(&build_expense(cash, 140_000)).await;

    space.reverse_entry(sale_id).await.assert_success();

    assert_eq!(space.get_balance(cash).await, -40_000);
}

#[sqlx::test]
async fn the_mirror_of_a_bill_is_not_an_open_bill(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let id = space.create_entry(&build_entry("bill", 50_000, &[])).await;

    space.reverse_entry(id).await.assert_success();

    let page = space.get_json("/entries").await;
    assert_eq!(
        collect_values(&page["entries"], "/status"),
        json!(["posted", "reversed"])
    );
}

#[sqlx::test]
async fn a_reversal_that_returns_money_to_an_archived_account_restores_it(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 100_000)).await;
    set_archived(&space, cash, true).await.assert_success();

    space.reverse_entry(id).await.assert_success();

    assert_eq!(space.get_account(cash).await["isArchived"], false);
}

#[sqlx::test]
async fn an_entry_of_another_space_is_not_found(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_sale(cash, 500)).await;
    let other = app.create_personal_space().await;

    let path = format!("/entries/{id}/reverse?spaceId={}", other.id);
    let response = other
        .manager
        .post(&path, &json!({"id": Uuid::new_v4()}))
        .await;

    response.assert_problem(404, "not_found");
}
