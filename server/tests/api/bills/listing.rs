use serde_json::{Value, json};
use sqlx::PgPool;

use super::Fixture;
use crate::support::{
    ResponseExt,
    bills::build_receivable,
    ledger::{TODAY, collect_values},
    select_fields,
};

#[sqlx::test]
async fn the_overview_totals_what_is_unpaid_of_each_type(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(900_000, None).await;
    fixture.pay_bill(bill_id, 600_000).await;
    fixture.create_bill(245_000, None).await;
    let reversed_id = fixture.create_bill(100, None).await;
    fixture
        .space
        .reverse_entry(reversed_id)
        .await
        .assert_success();
    fixture
        .space
        .create_entry(&build_receivable("Nena", 4_500, TODAY))
        .await;

    let overview = fixture.space.get_json("/bill-overview").await;

    let sides = json!([overview["bill"], overview["receivable"]]);
    assert_eq!(
        select_fields(&sides, &["unpaidCentavos", "unpaidCount"]),
        json!([[545_000, 2], [4_500, 1]])
    );
}

#[sqlx::test]
async fn unpaid_bills_are_paged_by_due_date_with_undated_ones_last(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let due_dates = [None, Some("2027-03-30"), None, Some("2027-03-12"), None];
    for (amount, due_date) in (1..).zip(due_dates) {
        fixture.create_bill(amount, due_date).await;
    }

    let first = fixture.space.get_json("/bills?limit=3").await;
    let cursor = first["nextCursor"].as_str().unwrap();
    let second = fixture
        .space
        .get_json(&format!("/bills?limit=3&cursor={cursor}"))
        .await;

    assert_eq!(
        collect_values(&first["bills"], "/entry/amountCentavos"),
        json!([4, 2, 1])
    );
    assert_eq!(
        collect_values(&second["bills"], "/entry/amountCentavos"),
        json!([3, 5])
    );
    assert_eq!(second["nextCursor"], Value::Null);
}

#[sqlx::test]
async fn the_closed_list_has_paid_and_cancelled_bills_newest_first(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let paid_id = fixture.create_bill(100, None).await;
    fixture.pay_bill(paid_id, 100).await;
    let cancelled_id = fixture.create_bill(200, None).await;
    fixture
        .space
        .cancel_bill(cancelled_id)
        .await
        .assert_success();
    fixture.create_bill(300, None).await;

    let list = fixture.space.get_json("/bills?isClosed=true").await;

    assert_eq!(
        collect_values(&list["bills"], "/entry/status"),
        json!(["cancelled", "paid"])
    );
}

#[sqlx::test]
async fn the_overview_names_the_pending_payments_that_it_includes(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let bill_id = fixture.create_bill(500, None).await;
    let payment_id = fixture.pay_bill(bill_id, 100).await;
    let path = format!(
        "/bill-overview?pendingIds={payment_id},{}",
        uuid::Uuid::new_v4()
    );

    let overview = fixture.space.get_json(&path).await;

    assert_eq!(overview["includedPendingIds"], json!([payment_id]));
}
