use kaha_server::membership::Role;
use serde_json::json;
use sqlx::PgPool;

use super::PayFixture;
use crate::support::{
    ResponseExt,
    ledger::{collect_values, merge_fields},
    pay::build_fixed_terms,
    select_fields,
};

#[sqlx::test]
async fn a_deduction_posts_the_net_pay_and_a_repayment_with_no_line(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.create_debt(150_000).await;
    let request = fixture.build_confirmation(rule_id, 150_000).await;

    let posting = fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await
        .assert_success();

    let entries = &posting["entries"];
    assert_eq!(
        collect_values(entries, "/type"),
        json!(["payroll", "repayment"])
    );
    assert_eq!(
        collect_values(entries, "/amountCentavos"),
        json!([250_000, 150_000])
    );
    assert_eq!(
        collect_values(entries, "/person/name"),
        json!(["Cook", "Cook"])
    );
    assert_eq!(entries[1]["lines"], json!([]));
    assert_eq!(fixture.group.get_balance(fixture.cash_id).await, 750_000);
    assert_eq!(fixture.group.get_net_debt(fixture.cook.person_id).await, 0);
}

#[sqlx::test]
async fn a_deduction_of_the_whole_pay_posts_only_the_repayment(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.create_debt(500_000).await;
    let request = merge_fields(
        fixture.build_confirmation(rule_id, 400_000).await,
        json!({"accountId": null}),
    );

    let posting = fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await
        .assert_success();

    assert_eq!(
        collect_values(&posting["entries"], "/type"),
        json!(["repayment"])
    );
    assert_eq!(fixture.group.get_balance(fixture.cash_id).await, 1_000_000);
    assert_eq!(
        fixture.group.get_net_debt(fixture.cook.person_id).await,
        100_000
    );
    assert_eq!(
        fixture.group.get_json("/reports").await["paySettledCentavos"],
        400_000
    );
}

#[sqlx::test]
async fn a_deduction_above_the_debt_is_refused_with_the_debt(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.create_debt(150_000).await;
    let request = fixture.build_confirmation(rule_id, 150_001).await;

    let response = fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await;

    let problem = response.assert_problem(422, "repayment_exceeds_debt");
    assert_eq!(problem["outstandingCentavos"], 150_000);
}

#[sqlx::test]
async fn a_deduction_below_zero_or_above_the_pay_is_refused(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.create_debt(900_000).await;

    for deduction in [i64::MIN, -1, 400_001] {
        let request = fixture.build_confirmation(rule_id, deduction).await;
        let response = fixture
            .group
            .post_pay_day(rule_id, "confirm", &request)
            .await;
        response.assert_invalid_field("deductionCentavos");
    }
}

#[sqlx::test]
async fn two_managers_confirming_at_once_post_one_payroll_entry(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let group = &fixture.group;
    let partner = fixture
        .app
        .create_member(group, "Partner", Role::Manage)
        .await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    let first_request = fixture.build_confirmation(rule_id, 0).await;
    let second_request = fixture.build_confirmation(rule_id, 0).await;

    let (first, second) = tokio::join!(
        group.post_pay_day(rule_id, "confirm", &first_request),
        group
            .with_caller(&partner)
            .post_pay_day(rule_id, "confirm", &second_request),
    );

    let refusal = if first.status_code().is_success() {
        second
    } else {
        first
    };
    refusal.assert_problem(422, "pay_day_not_due");
    let entries = &group.get_json("/entries").await["entries"];
    assert_eq!(collect_values(entries, "/type"), json!(["payroll"]));
}

#[sqlx::test]
async fn a_retry_pays_once(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    let request = fixture.build_confirmation(rule_id, 0).await;
    fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await
        .assert_success();

    fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await
        .assert_success();

    assert_eq!(fixture.group.get_balance(fixture.cash_id).await, 600_000);
}

#[sqlx::test]
async fn missed_pay_days_stay_listed_and_are_closed_in_order(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-02-01").await;

    let pay_day = fixture.group.find_due_pay_day(rule_id).await;
    let response = fixture
        .group
        .post_pay_day(rule_id, "skip", &json!({"payDate": "2027-02-28"}))
        .await;

    assert_eq!(pay_day["payDate"], "2027-02-15");
    assert_eq!(
        pay_day["laterPayDates"],
        json!(["2027-02-28", "2027-03-15"])
    );
    assert_eq!(
        response.assert_problem(422, "earlier_pay_day_open")["payDate"],
        "2027-02-15"
    );
}

#[sqlx::test]
async fn a_future_pay_day_is_refused(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-16").await;

    let response = fixture
        .group
        .post_pay_day(rule_id, "skip", &json!({"payDate": "2027-03-31"}))
        .await;

    response.assert_problem(422, "pay_day_not_due");
}

#[sqlx::test]
async fn pay_that_changed_since_the_caller_saw_it_is_refused(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    let request = fixture.build_confirmation(rule_id, 0).await;
    fixture
        .change_terms(
            rule_id,
            build_fixed_terms(450_000, "semimonthly", "2027-03-01"),
        )
        .await;

    let response = fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await;

    assert_eq!(
        response.assert_problem(422, "pay_changed")["grossCentavos"],
        450_000
    );
}

#[sqlx::test]
async fn insufficient_funds_leave_the_pay_day_due(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    let empty_account_id = fixture.group.create_account("GCash", "ewallet", 0).await;
    let request = fixture
        .group
        .build_pay_confirmation(rule_id, empty_account_id, 0)
        .await;

    let response = fixture
        .group
        .post_pay_day(rule_id, "confirm", &request)
        .await;

    response.assert_problem(422, "insufficient_funds");
    assert_eq!(
        fixture.group.find_due_pay_day(rule_id).await["payDate"],
        "2027-03-15"
    );
}

#[sqlx::test]
async fn the_history_pages_through_gross_pay_and_skips_newest_first(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-02-01").await;
    fixture.create_debt(50_000).await;
    fixture.skip_pay_day(rule_id, "2027-02-15").await;
    fixture.confirm_pay_day(rule_id, 0).await;
    fixture.confirm_pay_day(rule_id, 50_000).await;

    let first_page = fixture.group.get_json("/pay-history?limit=2").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = fixture
        .group
        .get_json(&format!("/pay-history?cursor={cursor}"))
        .await;

    assert_eq!(
        select_fields(
            &first_page["items"],
            &["payDate", "grossCentavos", "deductionCentavos"]
        ),
        json!([["2027-03-15", 400_000, 50_000], ["2027-02-28", 400_000, 0]])
    );
    assert_eq!(
        select_fields(&last_page["items"], &["payDate", "entryId"]),
        json!([["2027-02-15", null]])
    );
}
