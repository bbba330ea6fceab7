use serde_json::json;
use sqlx::PgPool;

use super::Fixture;
use crate::support::{ResponseExt, ledger::build_entry, loans::build_debt};

#[sqlx::test]
async fn reversing_a_repayment_restores_the_debt_and_the_account(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(50_000).await;
    let repayment_id = fixture.collect_from_ben(20_000).await;

    fixture
        .space
        .reverse_entry(repayment_id)
        .await
        .assert_success();

    assert_eq!(fixture.get_ben_debt().await, 50_000);
    assert_eq!(fixture.get_cash().await, 950_000);
}

#[sqlx::test]
async fn the_first_of_two_equal_loans_can_be_reversed_after_a_repayment(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let first_loan_id = fixture.lend_to_ben(300_000).await;
    fixture.lend_to_ben(300_000).await;
    fixture.collect_from_ben(150_000).await;

    fixture
        .space
        .reverse_entry(first_loan_id)
        .await
        .assert_success();

    assert_eq!(fixture.get_ben_debt().await, 150_000);
}

#[sqlx::test]
async fn reversing_a_loan_that_repayments_need_names_the_latest_repayment(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let loan_id = fixture.lend_to_ben(50_000).await;
    fixture.lend_to_ben(15_000).await;
    fixture.collect_from_ben(12_000).await;
    let repayment_id = fixture.collect_from_ben(8_000).await;

    let response = fixture.space.reverse_entry(loan_id).await;

    let problem = response.assert_problem(422, "loan_has_repayments");
    assert_eq!(problem["repaymentEntryId"], json!(repayment_id));
    assert_eq!(problem["repaymentCentavos"], 8_000);
}

#[sqlx::test]
async fn undoing_a_loan_leaves_no_history(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let loan_id = fixture.lend_to_ben(50_000).await;

    fixture.space.undo_entry(loan_id).await.assert_success();

    let page = fixture.space.get_person_loans(fixture.ben.person_id).await;
    assert_eq!(page["history"], json!([]));
    assert_eq!(fixture.get_cash().await, 1_000_000);
}

#[sqlx::test]
async fn a_repaid_loan_cannot_be_undone(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let loan_id = fixture.lend_to_ben(50_000).await;
    fixture.collect_from_ben(1).await;

    let response = fixture.space.undo_entry(loan_id).await;

    response.assert_problem(422, "loan_has_repayments");
}

#[sqlx::test]
async fn a_covered_expense_cannot_be_reversed_after_its_loan_is_repaid(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let ben_id = fixture.ben.person_id;
    let line = json!({"coveredByPersonId": ben_id, "direction": "out", "amountCentavos": 40_000});
    let expense_id = fixture
        .space
        .create_entry(&build_entry("expense", 40_000, &[line]))
        .await;
    let repayment = build_debt(Some(ben_id), None, Some(fixture.cash_id), 15_000);
    fixture.space.create_repayment(&repayment).await;

    let response = fixture.space.reverse_entry(expense_id).await;

    response.assert_problem(422, "loan_has_repayments");
}

#[sqlx::test]
async fn a_debt_outlives_the_account_of_its_borrower(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(150_000).await;

    fixture.ben.delete("/me").await.assert_success();

    let pair = &fixture.space.get_json("/loans").await["openPairs"][0];
    assert_eq!(pair["person"]["name"], "Removed member 1");
    assert_eq!(pair["netCentavos"], 150_000);
    assert_eq!(fixture.get_cash().await, 850_000);
}
