use futures_util::future::join_all;
use kaha_server::membership::Role;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{count_entries, create_stall, set_note};
use crate::support::{
    ResponseExt,
    ledger::{build_expense, build_sale, merge_fields},
};

#[sqlx::test]
async fn a_retry_returns_the_first_result_although_the_funds_are_now_spent(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let expense = build_expense(cash, 80_000);
    let first_result = space.post_entry(&expense).await.assert_success();

    let second_result = space.post_entry(&expense).await.assert_success();

    assert_eq!(second_result, first_result);
    assert_eq!(space.get_balance(cash).await, 20_000);
}

#[sqlx::test]
async fn concurrent_requests_with_one_client_id_make_one_entry(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let sale = build_sale(cash, 20_000);

    for response in join_all((0..4).map(|_| space.post_entry(&sale).into_future())).await {
        response.assert_success();
    }

    assert_eq!(count_entries(&space).await, 1);
}

#[sqlx::test]
async fn identical_sales_with_distinct_client_ids_are_distinct_entries(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    for _ in 0..3 {
        space.create_entry(&build_sale(cash, 2_000)).await;
    }

    assert_eq!(space.get_balance(cash).await, 106_000);
}

#[sqlx::test]
async fn posting_options_are_not_content(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let expense = build_expense(cash, 20_000);
    space.create_entry(&expense).await;
    let options = json!({
        "allowOverdraft": true,
        "queuedForMs": 60_000,
        "balanceCountAnswers": [{"accountId": cash, "included": true}],
    });

    space.create_entry(&merge_fields(expense, options)).await;

    assert_eq!(space.get_balance(cash).await, 80_000);
}

#[sqlx::test]
async fn a_client_id_with_other_content_is_refused(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let sale = build_sale(cash, 20_000);
    space.create_entry(&sale).await;

    let response = space.post_entry(&set_note(sale, "Eggs")).await;

    response.assert_problem(422, "client_id_reused");
}

#[sqlx::test]
async fn another_members_client_id_is_refused(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let sale = build_sale(cash, 20_000);
    space.create_entry(&sale).await;

    let response = cook.post(&space.path("/entries"), &sale).await;

    response.assert_problem(422, "client_id_reused");
}

#[sqlx::test]
async fn a_refusal_does_not_use_up_the_client_id(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = json!({"id": Uuid::new_v4()});
    let refused = space
        .post_entry(&merge_fields(build_expense(cash, 300_000), id.clone()))
        .await;
    refused.assert_problem(422, "insufficient_funds");

    space
        .create_entry(&merge_fields(build_expense(cash, 30_000), id))
        .await;

    assert_eq!(space.get_balance(cash).await, 70_000);
}

#[sqlx::test]
async fn the_longest_queue_time_is_accepted(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    space
        .create_entry(&merge_fields(
            build_sale(cash, 500),
            json!({"queuedForMs": u64::MAX}),
        ))
        .await;

    assert_eq!(space.get_balance(cash).await, 100_500);
}

#[sqlx::test]
async fn home_and_the_account_list_name_the_pending_ids_that_they_include(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let committed_id = space.create_entry(&build_sale(cash, 20_000)).await;
    let undone_id = space.create_entry(&build_sale(cash, 500)).await;
    space.undo_entry(undone_id).await.assert_success();
    let pending_ids = format!("{committed_id},{undone_id},{},{cash}", Uuid::new_v4());

    for path in ["/home", "/accounts"] {
        let response = space
            .get_json(&format!("{path}?pendingIds={pending_ids}"))
            .await;

        assert_eq!(response["includedPendingIds"], json!([committed_id, cash]));
        assert_eq!(response["accounts"][0]["balanceCentavos"], 120_000);
    }
}
