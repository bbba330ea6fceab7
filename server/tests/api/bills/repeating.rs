use axum_test::TestRequest;
use kaha_server::{membership::Role, repeating_bills::create_due_occurrences};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::Fixture;
use crate::support::{
    ResponseExt, TestSpace,
    bills::build_repeating_bill,
    files::read_archived_file,
    ledger::{build_sale, collect_values, merge_fields},
};

impl Fixture {
    async fn create_repeating_bill(&self, frequency: &str, due_date: &str) -> Uuid {
        self.space
            .create_entry(&build_repeating_bill(frequency, due_date))
            .await
    }

    /// Runs the job at 00:00 on `date` in Manila.
    async fn run_job_on(&self, date: &str) {
        self.app.clock.set_time(&format!("{date}T00:00:00+08:00"));
        create_due_occurrences(&self.app.state).await.unwrap();
    }

    /// The value at the JSON `pointer` in each unpaid bill, by due date.
    async fn list_bill_values(&self, pointer: &str) -> Value {
        collect_values(&self.space.get_json("/bills").await["bills"], pointer)
    }

    async fn list_due_dates(&self) -> Value {
        self.list_bill_values("/entry/dueDate").await
    }
}

impl TestSpace {
    /// Sends version 1 of a monthly bill of ₱7,000.00, with `fields` replaced.
    fn update_repeating_bill(&self, id: Uuid, fields: Value) -> TestRequest {
        let body = json!({
            "version": 1, "amountCentavos": 700_000, "note": "Rent", "recurrence": {"frequency": "monthly"},
        });
        let path = self.path(&format!("/repeating-bills/{id}"));
        self.manager.put(&path, &merge_fields(body, fields))
    }

    fn stop_repeating_bill(&self, id: Uuid) -> TestRequest {
        self.manager
            .delete(&self.path(&format!("/repeating-bills/{id}")))
    }
}

#[sqlx::test]
async fn a_monthly_bill_from_31_january_is_due_on_28_february_and_31_march_once_each(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.create_repeating_bill("monthly", "2027-01-31").await;

    for date in ["2027-03-16", "2027-03-26", "2027-03-26", "2027-03-31"] {
        fixture.run_job_on(date).await;
    }

    assert_eq!(
        fixture.list_due_dates().await,
        json!(["2027-01-31", "2027-02-28", "2027-03-31"])
    );
    assert_eq!(
        fixture.list_bill_values("/frequency").await,
        json!(["monthly", "monthly", "monthly"])
    );
}

#[sqlx::test]
async fn an_occurrence_appears_five_days_ahead_in_the_time_zone_of_the_space(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture
        .create_repeating_bill("semimonthly", "2027-03-15")
        .await;

    fixture.run_job_on("2027-03-25").await;
    let earlier_due_dates = fixture.list_due_dates().await;
    fixture.run_job_on("2027-03-26").await;

    assert_eq!(earlier_due_dates, json!(["2027-03-15"]));
    assert_eq!(
        fixture.list_due_dates().await,
        json!(["2027-03-15", "2027-03-31"])
    );
}

#[sqlx::test]
async fn concurrent_jobs_create_each_missed_occurrence_once(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.create_repeating_bill("weekly", "2027-03-15").await;

    tokio::join!(
        fixture.run_job_on("2027-04-06"),
        fixture.run_job_on("2027-04-06")
    );

    let expected = json!(["2027-03-15", "2027-03-22", "2027-03-29", "2027-04-05"]);
    assert_eq!(fixture.list_due_dates().await, expected);
}

#[sqlx::test]
async fn the_last_occurrence_can_fall_on_the_end_date(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let fields = json!({"recurrence": {"frequency": "weekly", "endDate": "2027-03-22"}});
    let bill = merge_fields(build_repeating_bill("weekly", "2027-03-15"), fields);
    fixture.space.create_entry(&bill).await;

    fixture.run_job_on("2027-04-06").await;

    assert_eq!(
        fixture.list_due_dates().await,
        json!(["2027-03-15", "2027-03-22"])
    );
    assert_eq!(fixture.space.get_json("/repeating-bills").await, json!([]));
}

#[sqlx::test]
async fn undoing_the_first_occurrence_leaves_nothing(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("weekly", "2027-03-01").await;
    create_due_occurrences(&fixture.app.state).await.unwrap();

    fixture.space.undo_entry(id).await.assert_success();

    fixture.run_job_on("2027-04-06").await;
    assert_eq!(fixture.list_due_dates().await, json!([]));
}

#[sqlx::test]
async fn a_new_amount_applies_to_later_occurrences_and_keeps_the_day_of_the_month(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("monthly", "2027-01-31").await;
    let changes = json!({"amountCentavos": 750_000, "nextDueDate": "2027-02-28"});

    fixture
        .space
        .update_repeating_bill(id, changes)
        .await
        .assert_success();

    fixture.run_job_on("2027-03-31").await;
    let amounts = fixture.list_bill_values("/entry/amountCentavos").await;
    assert_eq!(amounts, json!([700_000, 750_000, 750_000]));
    assert_eq!(fixture.list_due_dates().await[2], "2027-03-31");
}

#[sqlx::test]
async fn a_new_schedule_counts_from_the_next_due_date(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("monthly", "2027-03-15").await;
    let changes = json!({"recurrence": {"frequency": "weekly"}, "nextDueDate": "2027-03-24"});

    fixture
        .space
        .update_repeating_bill(id, changes)
        .await
        .assert_success();

    fixture.run_job_on("2027-03-31").await;
    assert_eq!(
        fixture.list_due_dates().await,
        json!(["2027-03-15", "2027-03-24", "2027-03-31"])
    );
}

#[sqlx::test]
async fn an_edit_cannot_schedule_an_occurrence_again(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("monthly", "2027-03-15").await;

    let response = fixture
        .space
        .update_repeating_bill(id, json!({"nextDueDate": "2027-03-15"}));

    response.await.assert_invalid_field("nextDueDate");
}

#[sqlx::test]
async fn an_edit_of_a_stale_version_is_a_conflict(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("monthly", "2027-03-15").await;
    fixture
        .space
        .update_repeating_bill(id, json!({}))
        .await
        .assert_success();

    let response = fixture.space.update_repeating_bill(id, json!({})).await;

    assert_eq!(
        response.assert_problem(409, "version_conflict")["editedByName"],
        "Maria"
    );
}

#[sqlx::test]
async fn stopping_keeps_the_existing_occurrences(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("weekly", "2027-03-15").await;

    fixture.space.stop_repeating_bill(id).await.assert_success();

    fixture.run_job_on("2027-04-06").await;
    assert_eq!(fixture.list_due_dates().await, json!(["2027-03-15"]));
}

#[sqlx::test]
async fn a_member_cannot_change_or_stop_what_another_started(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("monthly", "2027-03-15").await;
    let ben = fixture
        .app
        .create_member(&fixture.space, "Ben", Role::Add)
        .await;
    let space = fixture.space.with_caller(&ben);

    space
        .update_repeating_bill(id, json!({}))
        .await
        .assert_problem(403, "forbidden");
    space
        .stop_repeating_bill(id)
        .await
        .assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn a_manager_becomes_the_author_of_occurrences_after_the_creator_leaves(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let ben = fixture
        .app
        .create_member(&fixture.space, "Ben", Role::Add)
        .await;
    let bill = build_repeating_bill("weekly", "2027-03-15");
    fixture.space.with_caller(&ben).create_entry(&bill).await;
    fixture.run_job_on("2027-03-22").await;

    fixture.space.remove_member(&ben).await;

    fixture.run_job_on("2027-03-29").await;
    let authors = fixture.list_bill_values("/entry/author/name").await;
    assert_eq!(authors, json!(["Ben", "Ben", "Maria"]));
}

#[sqlx::test]
async fn a_group_with_a_repeating_bill_is_deleted_with_its_only_member(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let category = json!({"categoryId": fixture.space.find_category_id("Stock").await});
    let bill = merge_fields(build_repeating_bill("weekly", "2027-03-15"), category);
    fixture.space.create_entry(&bill).await;
    fixture.run_job_on("2027-03-22").await;

    fixture.space.manager.delete("/me").await.assert_success();

    assert!(fixture.app.find_tables_containing("Rice").await.is_empty());
}

#[sqlx::test]
async fn an_invalid_recurrence_is_refused_and_saves_no_bill(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let weekly = json!({"recurrence": {"frequency": "weekly"}});
    let ended = json!({"recurrence": {"frequency": "weekly", "endDate": "2027-03-14"}});
    let bill = build_repeating_bill("weekly", "2027-03-15");
    let cases = [
        (
            merge_fields(build_sale(fixture.cash_id, 100), weekly),
            "dueDate",
        ),
        (
            merge_fields(bill.clone(), json!({"dueDate": null})),
            "dueDate",
        ),
        (merge_fields(bill, ended), "recurrence.endDate"),
        (build_repeating_bill("weekly", "2026-03-13"), "dueDate"),
        (build_repeating_bill("semimonthly", "2027-03-14"), "dueDate"),
    ];

    for (body, field) in cases {
        fixture
            .space
            .post_entry(&body)
            .await
            .assert_invalid_field(field);
    }

    assert_eq!(fixture.list_due_dates().await, json!([]));
}

#[sqlx::test]
async fn export_all_lists_the_repeating_bills(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let id = fixture.create_repeating_bill("monthly", "2027-03-31").await;
    let space = &fixture.space;

    let archive = space.manager.download_file(&space.path("/export")).await;

    let file = read_archived_file(&archive, "repeating_bills.csv");
    let expected = format!("bill,Rice,,,7000.00,monthly,2027-04-30,,{id}");
    assert_eq!(file.lines().nth(1), Some(expected.as_str()));
}
