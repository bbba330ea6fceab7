use axum_test::TestRequest;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::Fixture;
use crate::support::{
    ResponseExt,
    bills::{build_payment, build_receivable},
    ledger::{TODAY, build_line, merge_fields, parse_id},
    select_fields,
};

/// Aling Nena owes ₱45, ₱80 and ₱120, in date order, and Ben owes ₱30.
async fn create_store_credit(pool: PgPool) -> Fixture {
    let fixture = Fixture::new(pool).await;
    for (name, amount, date) in [
        ("ALING  NENA", 12_000, "2027-03-10"),
        ("Aling Nena", 4_500, "2027-03-01"),
        ("Ben", 3_000, "2027-02-01"),
        ("alingnena", 8_000, "2027-03-05"),
    ] {
        fixture
            .space
            .create_entry(&build_receivable(name, amount, date))
            .await;
    }
    fixture
}

impl Fixture {
    fn post_customer_payment(&self, name: &str, lines: &[Value]) -> TestRequest {
        let body = merge_fields(build_payment(lines), json!({"customerName": name}));
        self.space
            .manager
            .post(&self.space.path("/customer-payments"), &body)
    }

    fn collect_from_nena(&self, amount: i64) -> TestRequest {
        self.post_customer_payment("aling nena", &[build_line(self.cash_id, "in", amount)])
    }

    /// Returns `[amountCentavos, paidCentavos]` of each unpaid receivable.
    async fn list_debts_of_nena(&self) -> Value {
        let list = self
            .space
            .get_json("/bills?type=receivable&customerName=AlingNena")
            .await;
        select_fields(
            &list["bills"],
            &["entry/amountCentavos", "entry/paidCentavos"],
        )
    }
}

#[sqlx::test]
async fn totals_per_name_ignore_case_and_spacing(pool: PgPool) {
    let fixture = create_store_credit(pool).await;

    let overview = fixture.space.get_json("/bill-overview").await;

    assert_eq!(
        select_fields(
            &overview["customers"],
            &["name", "unpaidCentavos", "unpaidCount", "oldestDate"]
        ),
        json!([
            ["Aling Nena", 24_500, 3, "2027-03-01"],
            ["Ben", 3_000, 1, "2027-02-01"]
        ])
    );
}

#[sqlx::test]
async fn one_payment_settles_the_oldest_debts_first(pool: PgPool) {
    let fixture = create_store_credit(pool).await;

    fixture.collect_from_nena(10_000).await.assert_success();

    assert_eq!(
        fixture.list_debts_of_nena().await,
        json!([[8_000, 5_500], [12_000, 0]])
    );
    assert_eq!(fixture.get_cash().await, 1_010_000);
}

#[sqlx::test]
async fn a_split_payment_keeps_the_amount_of_each_account(pool: PgPool) {
    let fixture = create_store_credit(pool).await;
    let gcash_id = fixture.space.create_account("GCash", "ewallet", 0).await;
    let lines = [
        build_line(fixture.cash_id, "in", 6_000),
        build_line(gcash_id, "in", 7_000),
    ];

    let posting = fixture
        .post_customer_payment("Aling Nena", &lines)
        .await
        .assert_success();

    assert_eq!(
        select_fields(
            &posting["entries"],
            &["lines/0/amountCentavos", "lines/1/amountCentavos"]
        ),
        json!([[4_500, null], [1_500, 6_500], [500, null]])
    );
    assert_eq!(fixture.space.get_balance(gcash_id).await, 7_000);
}

#[sqlx::test]
async fn a_customer_payment_is_reversed_as_a_unit(pool: PgPool) {
    let fixture = create_store_credit(pool).await;
    let posting = fixture.collect_from_nena(10_000).await.assert_success();

    let second_sale_id = parse_id(&posting["entries"][1]["id"]);
    fixture
        .space
        .reverse_entry(second_sale_id)
        .await
        .assert_success();

    assert_eq!(
        fixture.list_debts_of_nena().await,
        json!([[4_500, 0], [8_000, 0], [12_000, 0]])
    );
    assert_eq!(fixture.get_cash().await, 1_000_000);
}

#[sqlx::test]
async fn more_than_a_customer_owes_is_refused_with_their_total(pool: PgPool) {
    let fixture = create_store_credit(pool).await;

    let response = fixture.collect_from_nena(24_501).await;

    let problem = response.assert_problem(422, "payment_exceeds_unpaid");
    assert_eq!(problem["unpaidCentavos"], 24_500);
}

#[sqlx::test]
async fn a_payment_from_a_name_with_no_debt_is_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let response = fixture.collect_from_nena(100).await;

    response.assert_problem(422, "bill_already_paid");
}

#[sqlx::test]
async fn one_payment_settles_at_most_200_receivables(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    for _ in 0..201 {
        fixture
            .space
            .create_entry(&build_receivable("Aling Nena", 100, TODAY))
            .await;
    }

    let response = fixture.collect_from_nena(20_100).await;

    let problem = response.assert_problem(422, "payment_settles_too_many");
    assert_eq!(problem["maximumCentavos"], 20_000);
}
