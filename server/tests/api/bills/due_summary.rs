use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::Fixture;
use crate::support::{
    ResponseExt, TestSpace,
    bills::build_receivable,
    ledger::{TODAY, merge_fields},
    loans::build_debt,
    pay::build_fixed_terms,
};

/// Asserts that the summary is the same before and after the space's reminders are refreshed.
async fn get_due_summary(space: &TestSpace) -> Value {
    let summary = space.get_json("/home").await["due"].clone();
    space.manager.get("/me/alerts").await.assert_success();
    assert_eq!(space.get_json("/home").await["due"], summary);
    summary
}

#[sqlx::test]
async fn home_counts_the_unpaid_bills_that_are_due_by_today(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    for due_date in [Some("2027-03-12"), Some(TODAY), Some("2027-03-16"), None] {
        fixture.create_bill(100, due_date).await;
    }
    let paid_id = fixture.create_bill(100, Some("2027-03-01")).await;
    fixture.pay_bill(paid_id, 100).await;
    let receivable = merge_fields(
        build_receivable("Nena", 100, TODAY),
        json!({"dueDate": TODAY}),
    );
    fixture.space.create_entry(&receivable).await;

    assert_eq!(
        get_due_summary(&fixture.space).await,
        json!({
            "bills": {"count": 2, "earliestDate": "2027-03-12"},
            "receivables": {"count": 1, "earliestDate": TODAY},
            "loans": null,
            "payDays": null,
        })
    );
}

#[sqlx::test]
async fn a_due_loan_leaves_home_when_it_is_repaid(pool: PgPool) {
    let Fixture { space, cash_id, .. } = Fixture::new(pool).await;
    let jun_id = space.create_person("Jun").await;
    let build_jun_debt = || build_debt(None, Some(jun_id), Some(cash_id), 500);
    space
        .create_loan(&merge_fields(build_jun_debt(), json!({"dueDate": TODAY})))
        .await;
    let summary_before = get_due_summary(&space).await;

    space.create_repayment(&build_jun_debt()).await;

    assert_eq!(
        summary_before["loans"],
        json!({"count": 1, "earliestDate": TODAY})
    );
    assert_eq!(get_due_summary(&space).await["loans"], Value::Null);
}

#[sqlx::test]
async fn a_loan_between_people_is_due_only_for_its_parties(pool: PgPool) {
    let Fixture { app, space, .. } = Fixture::new(pool).await;
    let ben = app.create_member(&space, "Ben", Role::Add).await;
    let jun_id = space.create_person("Jun").await;
    let loan = build_debt(Some(ben.person_id), Some(jun_id), None, 500);
    space
        .create_loan(&merge_fields(loan, json!({"dueDate": TODAY})))
        .await;

    assert_eq!(
        get_due_summary(&space.with_caller(&ben)).await["loans"]["count"],
        1
    );
    assert_eq!(get_due_summary(&space).await["loans"], Value::Null);
}

#[sqlx::test]
async fn a_due_pay_day_shows_only_to_managers_and_its_payee(pool: PgPool) {
    let Fixture { app, space, .. } = Fixture::new(pool).await;
    let ben = app.create_member(&space, "Ben", Role::Add).await;
    let cora = app.create_member(&space, "Cora", Role::Add).await;
    let terms = build_fixed_terms(400_000, "semimonthly", "2027-03-01");
    space.create_pay_rule(ben.person_id, &terms).await;

    let expected = json!({"count": 1, "earliestDate": TODAY});
    assert_eq!(get_due_summary(&space).await["payDays"], expected);
    assert_eq!(
        get_due_summary(&space.with_caller(&ben)).await["payDays"],
        expected
    );
    assert_eq!(
        get_due_summary(&space.with_caller(&cora)).await["payDays"],
        Value::Null
    );
}
