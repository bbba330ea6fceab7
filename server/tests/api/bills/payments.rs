use serde_json::json;
use sqlx::PgPool;

use super::Fixture;
use crate::support::{
    ResponseExt,
    bills::{build_bill, build_payment, build_receivable},
    ledger::{TODAY, build_line, build_sale, merge_fields},
    select_fields,
};

#[sqlx::test]
async fn a_partial_payment_posts_an_expense_with_the_details_of_the_bill(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let stock_id = fixture.space.find_category_id("Stock").await;
    let details = json!({"categoryId": stock_id, "counterparty": "Rudy", "date": "2027-02-01"});
    let bill = merge_fields(build_bill(900_000, None), details);
    let bill_id = fixture.space.create_entry(&bill).await;

    let posting = fixture
        .post_cash_payment(bill_id, 600_000)
        .await
        .assert_success();

    let fields = [
        "type",
        "date",
        "note",
        "counterparty",
        "category/name",
        "parentEntryId",
    ];
    assert_eq!(
        select_fields(&posting["entries"], &fields),
        json!([["expense", TODAY, "Rice", "Rudy", "Stock", bill_id]])
    );
    assert_eq!(
        fixture.get_progress(bill_id).await,
        json!(["partially_paid", 600_000])
    );
    assert_eq!(fixture.get_cash().await, 400_000);
    assert_eq!(
        fixture.space.get_json("/home").await["spendingCentavos"],
        600_000
    );
}

#[sqlx::test]
async fn collecting_a_receivable_in_full_posts_a_sale(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let receivable = build_receivable("Nena", 120_000, TODAY);
    let receivable_id = fixture.space.create_entry(&receivable).await;
    let payment = build_payment(&[build_line(fixture.cash_id, "in", 120_000)]);

    fixture
        .space
        .post_bill_payment(receivable_id, &payment)
        .await
        .assert_success();

    assert_eq!(
        fixture.get_progress(receivable_id).await,
        json!(["paid", 120_000])
    );
    assert_eq!(
        fixture.space.get_json("/home").await["salesCentavos"],
        120_000
    );
}

#[sqlx::test]
async fn a_covered_line_of_a_split_payment_becomes_a_loan(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(100_000, None).await;
    let jun_id = fixture.space.create_person("Jun").await;
    let payment = build_payment(&[
        build_line(fixture.cash_id, "out", 60_000),
        json!({"coveredByPersonId": jun_id, "direction": "out", "amountCentavos": 40_000}),
    ]);

    fixture
        .space
        .post_bill_payment(bill_id, &payment)
        .await
        .assert_success();

    assert_eq!(
        fixture.get_progress(bill_id).await,
        json!(["paid", 100_000])
    );
    assert_eq!(fixture.get_cash().await, 940_000);
    assert_eq!(fixture.space.get_net_debt(jun_id).await, -40_000);
}

#[sqlx::test]
async fn an_overpayment_is_refused_with_the_unpaid_amount(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    fixture.pay_bill(bill_id, 20_000).await;

    let response = fixture.post_cash_payment(bill_id, 30_001).await;

    let problem = response.assert_problem(422, "payment_exceeds_unpaid");
    assert_eq!(problem["unpaidCentavos"], 30_000);
}

#[sqlx::test]
async fn of_two_concurrent_full_payments_one_is_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;

    let mut responses: [_; 2] = tokio::join!(
        fixture.post_cash_payment(bill_id, 50_000),
        fixture.post_cash_payment(bill_id, 50_000)
    )
    .into();

    responses.sort_by_key(|response| response.status_code());
    responses[0].assert_success();
    responses[1].assert_problem(422, "bill_already_paid");
    assert_eq!(fixture.get_cash().await, 950_000);
}

#[sqlx::test]
async fn a_retry_of_the_final_payment_returns_the_first_result(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    let payment = build_payment(&[build_line(fixture.cash_id, "out", 50_000)]);
    let first = fixture
        .space
        .post_bill_payment(bill_id, &payment)
        .await
        .assert_success();

    let retry = fixture
        .space
        .post_bill_payment(bill_id, &payment)
        .await
        .assert_success();

    assert_eq!(retry, first);
    assert_eq!(fixture.get_cash().await, 950_000);
}

#[sqlx::test]
async fn a_payment_checks_the_funds(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(2_000_000, None).await;

    let response = fixture.post_cash_payment(bill_id, 1_000_001).await;

    response.assert_problem(422, "insufficient_funds");
    assert_eq!(fixture.get_progress(bill_id).await, json!(["open", 0]));
}

#[sqlx::test]
async fn lines_that_miss_the_amount_are_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    let payment = build_payment(&[build_line(fixture.cash_id, "out", 45_000)]);
    let payment = merge_fields(payment, json!({"amountCentavos": 50_000}));

    let response = fixture.space.post_bill_payment(bill_id, &payment).await;

    assert_eq!(
        response.assert_problem(422, "split_mismatch")["unassignedCentavos"],
        5_000
    );
}

#[sqlx::test]
async fn a_bill_cannot_be_paid_with_money_coming_in(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(50_000, None).await;
    let payment = build_payment(&[build_line(fixture.cash_id, "in", 50_000)]);

    let response = fixture.space.post_bill_payment(bill_id, &payment).await;

    response.assert_invalid_field("lines[0].direction");
}

#[sqlx::test]
async fn a_sale_cannot_be_paid(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let sale_id = fixture
        .space
        .create_entry(&build_sale(fixture.cash_id, 100))
        .await;

    let response = fixture.post_cash_payment(sale_id, 100).await;

    response.assert_problem(422, "bill_not_open");
}

#[sqlx::test]
async fn a_payment_follows_a_change_of_the_category_of_its_bill(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let space = &fixture.space;
    let bill_id = fixture.create_bill(50_000, None).await;
    let payment_id = fixture.pay_bill(bill_id, 20_000).await;
    let stock_id = space.find_category_id("Stock").await;
    let changes = json!({"version": 1, "note": "Rice", "categoryId": stock_id});

    let path = space.path(&format!("/entries/{bill_id}"));
    space.manager.put(&path, &changes).await.assert_success();

    assert_eq!(
        fixture.get_entry(payment_id).await["category"]["name"],
        "Stock"
    );
}
