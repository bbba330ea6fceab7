use kaha_server::jobs::run_jobs;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{Team, get_alerts, list_inbox};
use crate::support::{
    Client, ResponseExt, TestApp,
    bills::{build_bill, build_payment},
    ledger::{TODAY, build_line, merge_fields},
    loans::build_debt,
    pay::build_fixed_terms,
    select_fields,
};

const TOMORROW: &str = "2027-03-16";

impl Team {
    /// Ana records a bill of ₱500.
    async fn create_bill(&self, due_date: &str) -> Uuid {
        let bill = build_bill(50_000, Some(due_date));
        self.space.with_caller(&self.ana).create_entry(&bill).await
    }

    /// Runs the minute job at `time` and counts the reminders in all inboxes. It reads the table,
    /// because a request for the inbox would send them itself.
    async fn count_sent_at(&self, time: &str) -> i64 {
        self.app.clock.set_time(time);
        run_jobs(&self.app.state).await;
        sqlx::query_scalar("SELECT count(*) FROM notifications WHERE kind = 'reminder'")
            .fetch_one(&self.app.pool)
            .await
            .unwrap()
    }
}

async fn list_upcoming(user: &Client, fields: &[&str]) -> Value {
    select_fields(&get_alerts(user).await["upcomingReminders"], fields)
}

#[sqlx::test]
async fn a_bill_reminds_its_author_and_the_managers(pool: PgPool) {
    let team = Team::new(pool).await;

    let bill_id = team.create_bill(TOMORROW).await;

    let fields = ["kind", "entryId", "note", "amountCentavos", "fireAt"];
    let expected = json!([["bill", bill_id, "Rice", 50_000, "2027-03-16T01:00:00Z"]]);
    assert_eq!(list_upcoming(&team.ana, &fields).await, expected);
    assert_eq!(list_upcoming(&team.maria, &fields).await, expected);
    assert_eq!(list_upcoming(&team.liza, &fields).await, json!([]));
}

#[sqlx::test]
async fn the_job_sends_a_reminder_once_at_nine_in_each_recipients_zone(pool: PgPool) {
    let team = Team::new(pool).await;
    let profile = json!({"timeZone": "Asia/Dubai"});
    team.maria.patch("/me", &profile).await.assert_success();
    team.create_bill(TOMORROW).await;

    assert_eq!(team.count_sent_at("2027-03-16T08:59:00+08:00").await, 0);
    assert_eq!(team.count_sent_at("2027-03-16T09:00:00+08:00").await, 1);
    assert_eq!(team.count_sent_at("2027-03-16T08:59:00+04:00").await, 1);
    assert_eq!(team.count_sent_at("2027-03-16T09:00:00+04:00").await, 2);
    assert_eq!(team.count_sent_at("2027-03-17T09:00:00+04:00").await, 2);
}

#[sqlx::test]
async fn two_instances_catch_up_after_downtime_and_send_once(pool: PgPool) {
    let team = Team::new(pool.clone()).await;
    team.create_bill(TOMORROW).await;
    let other_app = TestApp::new(pool);
    let time = "2027-03-19T15:00:00+08:00";
    other_app.clock.set_time(time);

    let (sent_count, ()) = tokio::join!(team.count_sent_at(time), run_jobs(&other_app.state));

    assert_eq!(sent_count, 2);
    assert_eq!(team.count_sent_at(time).await, 2);
}

#[sqlx::test]
async fn a_bill_due_today_and_saved_after_nine_is_sent_at_once(pool: PgPool) {
    let team = Team::new(pool).await;

    team.create_bill(TODAY).await;

    let summary = get_alerts(&team.ana).await;
    let fields = ["latestItem/subject/reminder/dueDate"];
    assert_eq!(select_fields(&summary["alerts"], &fields), json!([[TODAY]]));
    assert_eq!(summary["upcomingReminders"], json!([]));
}

#[sqlx::test]
async fn a_new_time_zone_moves_the_reminder_and_keeps_its_id(pool: PgPool) {
    let team = Team::new(pool).await;
    team.create_bill(TOMORROW).await;
    let id = list_upcoming(&team.ana, &["id"]).await[0][0].clone();

    let profile = json!({"timeZone": "America/Los_Angeles"});
    team.ana.patch("/me", &profile).await.assert_success();

    assert_eq!(
        list_upcoming(&team.ana, &["id", "fireAt"]).await,
        json!([[id, "2027-03-16T16:00:00Z"]])
    );
}

#[sqlx::test]
async fn a_new_due_date_replaces_a_sent_reminder(pool: PgPool) {
    let team = Team::new(pool).await;
    let bill_id = team.create_bill(TODAY).await;
    assert_eq!(get_alerts(&team.ana).await["unreadCount"], 1);

    let edit = json!({"version": 1, "note": "Rice", "dueDate": "2027-04-01"});
    let path = team.space.path(&format!("/entries/{bill_id}"));
    team.ana.put(&path, &edit).await.assert_success();

    assert_eq!(list_inbox(&team.ana, &["id"]).await, json!([]));
    assert_eq!(
        list_upcoming(&team.ana, &["fireAt"]).await,
        json!([["2027-04-01T01:00:00Z"]])
    );
}

#[sqlx::test]
async fn paying_a_bill_in_full_cancels_its_reminder(pool: PgPool) {
    let team = Team::new(pool).await;
    let bill_id = team.create_bill(TOMORROW).await;
    let pay_bill = |amount| {
        let payment = build_payment(&[build_line(team.cash_id, "out", amount)]);
        team.space.post_bill_payment(bill_id, &payment)
    };

    pay_bill(20_000).await.assert_success();
    assert_eq!(
        list_upcoming(&team.ana, &["amountCentavos"]).await,
        json!([[30_000]])
    );

    pay_bill(30_000).await.assert_success();
    assert_eq!(list_upcoming(&team.ana, &["id"]).await, json!([]));
    assert_eq!(team.count_sent_at("2027-03-16T09:00:00+08:00").await, 0);
}

#[sqlx::test]
async fn undoing_reversing_or_cancelling_a_bill_removes_its_reminder(pool: PgPool) {
    let team = Team::new(pool).await;
    let undone_id = team.create_bill(TOMORROW).await;
    let reversed_id = team.create_bill(TOMORROW).await;
    let cancelled_id = team.create_bill(TOMORROW).await;
    get_alerts(&team.ana).await;

    let as_ana = team.space.with_caller(&team.ana);
    as_ana.undo_entry(undone_id).await.assert_success();
    team.space.reverse_entry(reversed_id).await.assert_success();
    team.space.cancel_bill(cancelled_id).await.assert_success();

    assert_eq!(team.count_sent_at("2027-03-16T09:00:00+08:00").await, 0);
}

#[sqlx::test]
async fn a_loan_reminds_both_parties_until_it_is_repaid(pool: PgPool) {
    let team = Team::new(pool).await;
    let build_request =
        |amount| build_debt(None, Some(team.liza.person_id), Some(team.cash_id), amount);
    let loan = merge_fields(build_request(50_000), json!({"dueDate": TOMORROW}));
    team.space.create_loan(&loan).await;
    let fields = ["kind", "personName", "amountCentavos"];

    team.space.create_repayment(&build_request(20_000)).await;
    assert_eq!(
        list_upcoming(&team.liza, &fields).await,
        json!([["loan_to_pay", null, 30_000]])
    );
    assert_eq!(
        list_upcoming(&team.maria, &fields).await,
        json!([["loan_to_collect", "Liza", 30_000]])
    );
    assert_eq!(list_upcoming(&team.ana, &fields).await, json!([]));

    team.space.create_repayment(&build_request(30_000)).await;
    assert_eq!(list_upcoming(&team.liza, &fields).await, json!([]));
}

#[sqlx::test]
async fn reminders_follow_a_promotion_and_a_removal(pool: PgPool) {
    let team = Team::new(pool).await;
    team.create_bill(TOMORROW).await;
    get_alerts(&team.ana).await;

    let path = team.space.member_path(&team.liza);
    team.maria
        .put(&path, &json!({"role": "manage"}))
        .await
        .assert_success();
    team.space.remove_member(&team.ana).await;

    assert_eq!(
        list_upcoming(&team.liza, &["kind"]).await,
        json!([["bill"]])
    );
    assert_eq!(list_upcoming(&team.ana, &["kind"]).await, json!([]));
}

#[sqlx::test]
async fn only_the_nearest_50_reminders_are_listed(pool: PgPool) {
    let team = Team::new(pool).await;
    team.create_bill("2027-05-01").await;
    for _ in 0..50 {
        team.create_bill(TOMORROW).await;
    }

    let due_dates = list_upcoming(&team.ana, &["dueDate"]).await;

    assert_eq!(due_dates, json!(vec![[TOMORROW]; 50]));
}

#[sqlx::test]
async fn a_pay_day_reminds_the_person_and_the_managers_until_it_is_confirmed(pool: PgPool) {
    let team = Team::new(pool).await;
    let terms = build_fixed_terms(400_000, "monthly", TODAY);
    let rule_id = team.space.create_pay_rule(team.ana.person_id, &terms).await;
    let fields = ["subject/reminder/kind", "subject/reminder/personName"];
    assert_eq!(
        list_inbox(&team.ana, &fields).await,
        json!([["pay_day", null]])
    );
    assert_eq!(
        list_inbox(&team.maria, &fields).await,
        json!([["pay_day", "Ana"]])
    );
    assert_eq!(list_inbox(&team.liza, &fields).await, json!([]));

    team.space.confirm_pay_day(rule_id, team.cash_id, 0).await;

    assert_eq!(list_inbox(&team.maria, &fields).await, json!([]));
    assert_eq!(
        list_upcoming(&team.ana, &["dueDate"]).await,
        json!([["2027-04-15"], ["2027-05-15"]])
    );
}
