use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::create_stall;
use crate::support::{
    ResponseExt,
    ledger::{build_entry, build_expense, build_line, build_sale, build_transfer, merge_fields},
};

#[sqlx::test]
async fn an_expense_above_the_balance_is_refused_with_the_figures(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    let response = space.post_entry(&build_expense(cash, 100_001)).await;

    response.assert_problem(422, "insufficient_funds");
    response.assert_json_contains(&json!({
        "accountId": cash, "accountName": "Cash", "balanceCentavos": 100_000, "requiredCentavos": 100_001,
    }));
}

#[sqlx::test]
async fn two_lines_on_one_account_are_checked_on_their_sum(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let lines = [
        build_line(cash, "out", 60_000),
        build_line(cash, "out", 60_000),
    ];

    let response = space
        .post_entry(&build_entry("expense", 120_000, &lines))
        .await;

    assert_eq!(
        response.assert_problem(422, "insufficient_funds")["requiredCentavos"],
        120_000
    );
}

#[sqlx::test]
async fn exactly_10_of_20_concurrent_expenses_succeed(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let requests = (0..20).map(|_| space.post_entry(&build_expense(cash, 10_000)).into_future());

    let responses = join_all(requests).await;

    let count_status = |status: u16| {
        responses
            .iter()
            .filter(|response| response.status_code() == status)
            .count()
    };
    assert_eq!([count_status(200), count_status(422)], [10, 10]);
    assert_eq!(space.get_balance(cash).await, 0);
}

#[sqlx::test]
async fn two_queued_expenses_may_overdraw_an_account(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    for _ in 0..2 {
        space
            .create_entry(&merge_fields(
                build_expense(cash, 80_000),
                json!({"allowOverdraft": true}),
            ))
            .await;
    }

    assert_eq!(space.get_balance(cash).await, -60_000);
}

#[sqlx::test]
async fn an_overdrawn_account_accepts_money_in(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space
        .create_entry(&merge_fields(
            build_expense(cash, 160_000),
            json!({"allowOverdraft": true}),
        ))
        .await;

    space.create_entry(&build_sale(cash, 10_000)).await;

    assert_eq!(space.get_balance(cash).await, -50_000);
}

#[sqlx::test]
async fn a_card_may_go_further_below_zero(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let card = space.create_account("Card", "credit", 200_000).await;

    space.create_entry(&build_expense(card, 75_000)).await;

    assert_eq!(space.get_balance(card).await, -275_000);
}

#[sqlx::test]
async fn overpaying_a_card_leaves_it_in_credit_and_is_no_expense(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;
    let bank = space.create_account("Bank", "bank", 250_000).await;
    let card = space.create_account("Card", "credit", 200_000).await;

    space
        .create_entry(&build_transfer(bank, card, 250_000))
        .await;

    assert_eq!(space.get_balance(card).await, 50_000);
    assert_eq!(space.get_json("/home").await["spendingCentavos"], 0);
}
