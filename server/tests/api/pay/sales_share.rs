use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::PayFixture;
use crate::support::{ResponseExt, pay::build_share_terms};

/// Gives Cook 5% of sales on the 15th and at month end.
async fn create_share_rule(fixture: &PayFixture, start_date: &str) -> Uuid {
    let terms = build_share_terms(500, "semimonthly", start_date);
    fixture
        .group
        .create_pay_rule(fixture.cook.person_id, &terms)
        .await
}

#[sqlx::test]
async fn the_share_is_rounded_once_on_the_total(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = create_share_rule(&fixture, "2027-03-01").await;
    for _ in 0..3 {
        fixture.create_sale(1_010, "2027-03-10").await;
    }

    assert_eq!(
        fixture.group.find_due_pay_day(rule_id).await["grossCentavos"],
        152
    );
}

#[sqlx::test]
async fn a_period_across_two_months_counts_only_its_own_dates(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let terms = build_share_terms(500, "monthly", "2027-02-10");
    let rule_id = fixture
        .group
        .create_pay_rule(fixture.cook.person_id, &terms)
        .await;
    for (amount, date) in [
        (1, "02-09"),
        (20, "02-10"),
        (300, "02-11"),
        (4_000, "03-10"),
        (50_000, "03-11"),
    ] {
        fixture.create_sale(amount, &format!("2027-{date}")).await;
    }
    fixture.confirm_pay_day(rule_id, 0).await;

    assert_eq!(
        fixture.group.find_due_pay_day(rule_id).await["salesBase"],
        json!({"periodCentavos": 4_300, "carriedCentavos": 0, "totalCentavos": 4_300})
    );
}

#[sqlx::test]
async fn a_sale_after_the_confirmation_goes_to_the_next_pay_day(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = create_share_rule(&fixture, "2027-03-01").await;
    fixture.create_sale(1_000_000, "2027-03-10").await;
    fixture.confirm_pay_day(rule_id, 0).await;

    fixture.create_sale(800_000, "2027-03-15").await;
    fixture.set_date("2027-03-31");

    let pay_day = fixture.group.find_due_pay_day(rule_id).await;
    assert_eq!(pay_day["salesBase"]["carriedCentavos"], 800_000);
    assert_eq!(pay_day["grossCentavos"], 40_000);
}

#[sqlx::test]
async fn a_sale_that_the_caller_did_not_see_goes_to_the_next_pay_day(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = create_share_rule(&fixture, "2027-03-01").await;
    fixture.create_sale(1_000_000, "2027-03-10").await;
    let request = fixture.build_confirmation(rule_id, 0).await;
    fixture.create_sale(20_000, "2027-03-15").await;

    let posting = fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await
        .assert_success();

    fixture.set_date("2027-03-31");
    assert_eq!(posting["entries"][0]["amountCentavos"], 50_000);
    assert_eq!(
        fixture.group.find_due_pay_day(rule_id).await["grossCentavos"],
        1_000
    );
}

#[sqlx::test]
async fn a_reversed_sale_reduces_later_pay_days_but_never_below_zero(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = create_share_rule(&fixture, "2027-02-01").await;
    let sale_id = fixture.create_sale(1_000_000, "2027-02-10").await;
    fixture.confirm_pay_day(rule_id, 0).await;
    fixture.group.reverse_entry(sale_id).await.assert_success();
    fixture.create_sale(400_000, "2027-02-20").await;
    fixture.create_sale(900_000, "2027-03-05").await;

    let second_pay_day = fixture.group.find_due_pay_day(rule_id).await;
    fixture.skip_pay_day(rule_id, "2027-02-28").await;
    let third_pay_day = fixture.group.find_due_pay_day(rule_id).await;

    assert_eq!(second_pay_day["grossCentavos"], 0);
    assert_eq!(
        third_pay_day["salesBase"],
        json!({"periodCentavos": 900_000, "carriedCentavos": -600_000, "totalCentavos": 300_000})
    );
}

#[sqlx::test]
async fn the_sales_of_a_skipped_pay_day_are_not_paid_later(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = create_share_rule(&fixture, "2027-02-16").await;
    fixture.create_sale(1_000_000, "2027-02-20").await;

    fixture.skip_pay_day(rule_id, "2027-02-28").await;

    assert_eq!(
        fixture.group.find_due_pay_day(rule_id).await["grossCentavos"],
        0
    );
}

#[sqlx::test]
async fn changing_fixed_pay_to_a_share_does_not_count_the_paid_periods(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-02-16").await;
    fixture.create_sale(1_000_000, "2027-02-20").await;
    fixture.create_sale(200_000, "2027-03-05").await;
    fixture.confirm_pay_day(rule_id, 0).await;

    fixture
        .change_terms(rule_id, build_share_terms(500, "semimonthly", "2027-02-16"))
        .await;

    assert_eq!(
        fixture.group.find_due_pay_day(rule_id).await["grossCentavos"],
        10_000
    );
}
