use serde_json::json;
use sqlx::PgPool;

use super::Fixture;
use crate::support::ResponseExt;

#[sqlx::test]
async fn reversing_a_payment_reopens_its_bill(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    fixture.pay_bill(bill_id, 20_000).await;
    let payment_id = fixture.pay_bill(bill_id, 30_000).await;

    fixture
        .space
        .reverse_entry(payment_id)
        .await
        .assert_success();

    assert_eq!(
        fixture.get_progress(bill_id).await,
        json!(["partially_paid", 20_000])
    );
    assert_eq!(fixture.get_cash().await, 980_000);
}

#[sqlx::test]
async fn undoing_a_payment_reopens_its_bill(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    let payment_id = fixture.pay_bill(bill_id, 50_000).await;

    fixture.space.undo_entry(payment_id).await.assert_success();

    assert_eq!(fixture.get_progress(bill_id).await, json!(["open", 0]));
}

#[sqlx::test]
async fn a_bill_is_reversed_only_after_its_payments(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    let payment_id = fixture.pay_bill(bill_id, 20_000).await;

    let refusal = fixture.space.reverse_entry(bill_id).await;
    fixture
        .space
        .reverse_entry(payment_id)
        .await
        .assert_success();
    fixture.space.reverse_entry(bill_id).await.assert_success();

    let problem = refusal.assert_problem(422, "bill_has_payments");
    assert_eq!(problem["paymentEntryId"], json!(payment_id));
    assert_eq!(fixture.get_progress(bill_id).await, json!(["reversed", 0]));
}

#[sqlx::test]
async fn a_bill_with_a_payment_cannot_be_undone(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    fixture.pay_bill(bill_id, 20_000).await;

    let response = fixture.space.undo_entry(bill_id).await;

    response.assert_problem(422, "entry_has_dependents");
}

#[sqlx::test]
async fn cancelling_a_partly_paid_bill_cancels_only_the_remainder(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(900_000, None).await;
    fixture.pay_bill(bill_id, 600_000).await;

    fixture.space.cancel_bill(bill_id).await.assert_success();

    assert_eq!(
        fixture.get_progress(bill_id).await,
        json!(["cancelled", 600_000])
    );
    assert_eq!(fixture.get_cash().await, 400_000);
    let overview = fixture.space.get_json("/bill-overview").await;
    assert_eq!(overview["bill"]["unpaidCentavos"], 0);
}

#[sqlx::test]
async fn cancelling_is_idempotent(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    fixture.space.cancel_bill(bill_id).await.assert_success();

    fixture.space.cancel_bill(bill_id).await.assert_success();
}

#[sqlx::test]
async fn a_paid_bill_cannot_be_cancelled(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    fixture.pay_bill(bill_id, 50_000).await;

    let response = fixture.space.cancel_bill(bill_id).await;

    response.assert_problem(422, "bill_already_paid");
}

#[sqlx::test]
async fn a_cancelled_bill_takes_no_payment(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    fixture.space.cancel_bill(bill_id).await.assert_success();

    let response = fixture.post_cash_payment(bill_id, 100).await;

    response.assert_problem(422, "bill_not_open");
}

#[sqlx::test]
async fn a_cancelled_bill_stays_cancelled_when_its_payment_is_reversed(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    let payment_id = fixture.pay_bill(bill_id, 20_000).await;
    fixture.space.cancel_bill(bill_id).await.assert_success();

    fixture
        .space
        .reverse_entry(payment_id)
        .await
        .assert_success();

    assert_eq!(fixture.get_progress(bill_id).await, json!(["cancelled", 0]));
}
