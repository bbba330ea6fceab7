use futures_util::future::join;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::Fixture;
use crate::support::{
    ResponseExt, TestApp,
    ledger::{build_entry, build_line, merge_fields},
    loans::build_debt,
};

#[sqlx::test]
async fn lending_takes_the_amount_from_the_account(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.lend_to_ben(150_000).await;

    assert_eq!(fixture.get_cash().await, 850_000);
    assert_eq!(fixture.get_ben_debt().await, 150_000);
}

#[sqlx::test]
async fn borrowing_raises_cash_but_not_sales_or_income(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.borrow_from_ben(400_000).await;

    let home = fixture.space.get_json("/home").await;
    assert_eq!(home["cashOnHandCentavos"], 1_400_000);
    assert_eq!(home["salesCentavos"], 0);
    assert_eq!(home["incomeCentavos"], 0);
    assert_eq!(fixture.get_ben_debt().await, -400_000);
}

#[sqlx::test]
async fn an_existing_debt_moves_no_account(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let body = build_debt(None, Some(fixture.ben.person_id), None, 5_000_000);
    fixture.space.create_loan(&body).await;

    assert_eq!(fixture.get_cash().await, 1_000_000);
    assert_eq!(fixture.get_ben_debt().await, 5_000_000);
}

#[sqlx::test]
async fn lending_more_than_the_account_holds_is_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let response = fixture
        .space
        .post_loan(&fixture.build_ben_debt(1_000_001))
        .await;

    response.assert_problem(422, "insufficient_funds");
}

#[sqlx::test]
async fn repaying_a_person_takes_the_amount_from_the_account(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.borrow_from_ben(40_000).await;

    let body = build_debt(
        Some(fixture.ben.person_id),
        None,
        Some(fixture.cash_id),
        15_000,
    );
    fixture.space.create_repayment(&body).await;

    assert_eq!(fixture.get_cash().await, 1_025_000);
    assert_eq!(fixture.get_ben_debt().await, -25_000);
}

#[sqlx::test]
async fn a_repayment_of_more_than_is_owed_is_refused_with_the_outstanding_amount(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(50_000).await;
    fixture.lend_to_ben(5_000).await;
    fixture.collect_from_ben(20_000).await;

    let response = fixture
        .space
        .post_repayment(&fixture.build_ben_debt(40_000))
        .await;

    let problem = response.assert_problem(422, "repayment_exceeds_debt");
    assert_eq!(problem["outstandingCentavos"], 35_000);
    assert_eq!(fixture.get_ben_debt().await, 35_000);
}

#[sqlx::test]
async fn one_of_two_concurrent_full_repayments_succeeds(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(50_000).await;
    let repay = || {
        fixture
            .space
            .post_repayment(&fixture.build_ben_debt(50_000))
            .into_future()
    };

    let (first, second) = join(repay(), repay()).await;

    let mut statuses = [first, second].map(|response| response.status_code().as_u16());
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 422]);
    assert_eq!(fixture.get_cash().await, 1_000_000);
}

#[sqlx::test]
async fn the_retry_of_a_full_repayment_returns_the_first_result(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(50_000).await;
    let body = fixture.build_ben_debt(50_000);
    let first_result = fixture.space.post_repayment(&body).await.assert_success();

    let second_result = fixture.space.post_repayment(&body).await.assert_success();

    assert_eq!(second_result, first_result);
    assert_eq!(fixture.get_cash().await, 1_000_000);
}

#[sqlx::test]
async fn the_client_id_of_a_loan_is_refused_for_a_repayment(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let body = fixture.build_ben_debt(50_000);
    fixture.space.create_loan(&body).await;

    let response = fixture.space.post_repayment(&body).await;

    response.assert_problem(422, "client_id_reused");
}

#[sqlx::test]
async fn a_covered_expense_leaves_the_space_owing_the_member(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let covered_line = json!({"coveredByPersonId": fixture.ben.person_id, "direction": "out", "amountCentavos": 40_000});
    let lines = [build_line(fixture.cash_id, "out", 60_000), covered_line];

    fixture
        .space
        .create_entry(&build_entry("expense", 100_000, &lines))
        .await;

    assert_eq!(fixture.get_ben_debt().await, -40_000);
}

#[sqlx::test]
async fn an_invalid_loan_is_refused_at_its_field(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let liza_id = fixture.space.create_person("Liza").await;
    let cases = [
        (json!({"borrowerPersonId": null}), "borrowerPersonId"),
        (
            json!({"lenderPersonId": fixture.ben.person_id}),
            "borrowerPersonId",
        ),
        (
            json!({"borrowerPersonId": Uuid::new_v4()}),
            "borrowerPersonId",
        ),
        (json!({"lenderPersonId": liza_id}), "accountId"),
        (json!({"amountCentavos": 0}), "amountCentavos"),
        (json!({"note": " "}), "note"),
        (json!({"dueDate": "9999-01-01"}), "dueDate"),
    ];

    for (fields, expected_field) in cases {
        let body = merge_fields(fixture.build_ben_debt(100), fields);
        fixture
            .space
            .post_loan(&body)
            .await
            .assert_invalid_field(expected_field);
    }
}

#[sqlx::test]
async fn the_owner_of_a_personal_space_cannot_owe_that_space(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;

    let response = space
        .post_loan(&build_debt(None, Some(space.manager.person_id), None, 100))
        .await;

    response.assert_invalid_field("borrowerPersonId");
}
