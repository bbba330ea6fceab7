use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::PayFixture;
use crate::support::{
    ResponseExt, TestApp,
    ledger::{TODAY, collect_values},
    pay::{build_fixed_terms, build_share_terms},
    select_fields,
};

#[sqlx::test]
async fn monthly_pay_from_31_january_falls_on_28_february_and_31_march(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let terms = build_fixed_terms(900_000, "monthly", "2027-01-31");

    fixture
        .group
        .create_pay_rule(fixture.cook.person_id, &terms)
        .await;

    let payroll = fixture.group.get_json("/payroll").await;
    assert_eq!(
        payroll["duePayDays"][0]["laterPayDates"],
        json!(["2027-02-28"])
    );
    assert_eq!(payroll["rules"][0]["nextPayDate"], "2027-03-31");
}

#[sqlx::test]
async fn semimonthly_pay_in_february_2028_falls_on_the_15th_and_29th(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;

    let preview = group
        .get_json("/pay-dates?frequency=semimonthly&startDate=2028-02-01")
        .await;

    assert_eq!(
        preview["payDates"],
        json!(["2028-02-15", "2028-02-29", "2028-03-15"])
    );
}

#[sqlx::test]
async fn the_preview_counts_the_overdue_pay_days_after_the_last_closed_one(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-02-16").await;
    fixture.confirm_pay_day(rule_id, 0).await;

    let path = format!("/pay-dates?frequency=weekly&startDate=2027-02-16&payRuleId={rule_id}");

    assert_eq!(
        fixture.group.get_json(&path).await,
        json!({"payDates": ["2027-03-16", "2027-03-23", "2027-03-30"], "overdueCount": 2})
    );
}

#[sqlx::test]
async fn a_value_out_of_range_is_refused(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;

    for terms in [
        build_fixed_terms(0, "weekly", TODAY),
        build_fixed_terms(100_000_000_000, "weekly", TODAY),
        build_share_terms(10_001, "weekly", TODAY),
    ] {
        let response = fixture
            .group
            .post_pay_rule(fixture.cook.person_id, &terms)
            .await;
        response.assert_invalid_field("terms.value");
    }
}

#[sqlx::test]
async fn a_start_date_more_than_12_months_ago_is_refused(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let terms = build_fixed_terms(100, "weekly", "2026-03-14");

    let response = fixture
        .group
        .post_pay_rule(fixture.cook.person_id, &terms)
        .await;

    assert_eq!(
        response.assert_problem(422, "start_date_too_early")["earliestDate"],
        "2026-03-15"
    );
}

#[sqlx::test]
async fn a_personal_space_has_no_pay_rules(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;

    let response = space
        .post_pay_rule(
            space.manager.person_id,
            &build_fixed_terms(100, "weekly", TODAY),
        )
        .await;

    response.assert_problem(422, "group_required");
}

#[sqlx::test]
async fn a_retry_adds_one_rule(pool: PgPool) {
    let PayFixture { group, cook, .. } = PayFixture::new(pool).await;
    let body = json!({"id": Uuid::new_v4(), "personId": cook.person_id, "terms": build_fixed_terms(100, "weekly", TODAY)});

    for _ in 0..2 {
        group
            .manager
            .post(&group.path("/pay-rules"), &body)
            .await
            .assert_success();
    }

    assert_eq!(
        collect_values(&group.get_json("/payroll").await["rules"], "/person/name"),
        json!(["Cook"])
    );
}

#[sqlx::test]
async fn a_change_leaves_confirmed_pay_and_continues_after_its_period(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-02-16").await;
    fixture.confirm_pay_day(rule_id, 0).await;

    fixture
        .change_terms(rule_id, build_fixed_terms(200_000, "weekly", "2027-03-12"))
        .await;

    let fields = ["periodStartDate", "payDate", "grossCentavos"];
    assert_eq!(
        select_fields(
            &fixture.group.get_json("/pay-history").await["items"],
            &fields
        ),
        json!([["2027-02-16", "2027-02-28", 400_000]])
    );
    assert_eq!(
        select_fields(
            &fixture.group.get_json("/payroll").await["duePayDays"],
            &fields
        ),
        json!([["2027-03-01", "2027-03-12", 200_000]])
    );
}

#[sqlx::test]
async fn an_undone_pay_day_follows_a_changed_schedule(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    let posting_id = fixture.confirm_pay_day(rule_id, 0).await;
    fixture.group.undo_entry(posting_id).await.assert_success();

    fixture
        .change_terms(rule_id, build_fixed_terms(400_000, "monthly", "2027-03-31"))
        .await;

    assert_eq!(fixture.group.find_due_pay_day(rule_id).await, Value::Null);
}

#[sqlx::test]
async fn a_stale_version_is_a_conflict_that_names_the_editor(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    let terms = build_fixed_terms(450_000, "semimonthly", "2027-03-01");
    fixture.change_terms(rule_id, terms.clone()).await;

    let path = fixture.group.path(&format!("/pay-rules/{rule_id}"));
    let response = fixture
        .group
        .manager
        .put(&path, &json!({"version": 1, "terms": terms}))
        .await;

    assert_eq!(
        response.assert_problem(409, "version_conflict")["editedByName"],
        "Maria"
    );
}

async fn assert_only_march_15_remains(fixture: &PayFixture) {
    fixture.set_date("2027-04-01");
    let payroll = fixture.group.get_json("/payroll").await;
    assert_eq!(payroll["rules"], json!([]));
    assert_eq!(
        select_fields(&payroll["duePayDays"], &["payDate", "laterPayDates"]),
        json!([["2027-03-15", []]])
    );
}

#[sqlx::test]
async fn ending_a_rule_keeps_only_the_pay_days_already_due(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;

    let path = fixture.group.path(&format!("/pay-rules/{rule_id}"));
    fixture.group.manager.delete(&path).await.assert_success();

    assert_only_march_15_remains(&fixture).await;
}

#[sqlx::test]
async fn removing_a_member_ends_their_rules_on_the_date_of_the_space(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    fixture.create_salary("2027-03-01").await;
    fixture.app.clock.set_time("2027-03-14T16:30:00Z");

    fixture.group.remove_member(&fixture.cook).await;

    assert_only_march_15_remains(&fixture).await;
}

#[sqlx::test]
async fn a_former_member_gets_no_new_rule(pool: PgPool) {
    let PayFixture { group, cook, .. } = PayFixture::new(pool).await;
    group.remove_member(&cook).await;

    let response = group
        .post_pay_rule(cook.person_id, &build_fixed_terms(100, "weekly", TODAY))
        .await;

    response.assert_invalid_field("personId");
}
