use chrono::TimeDelta;
use kaha_server::membership::Role;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, ledger::build_entry, select_fields};

#[sqlx::test]
async fn membership_changes_are_logged_with_their_actor(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let cora = app.create_member(&group, "Cora", Role::View).await;

    app.invite_by_email(&group, &ben)
        .await
        .accept_as(&ben)
        .await
        .assert_success();
    group
        .manager
        .put(&group.member_path(&cora), &json!({"role": "add"}))
        .await
        .assert_success();
    group.remove_member(&cora).await;
    ben.post(&group.path("/leave"), &json!({}))
        .await
        .assert_success();

    let events = &group.get_json("/activity").await["events"];
    assert_eq!(
        select_fields(events, &["kind", "actor/name", "person/name", "role"]),
        json!([
            ["left", "Ben", "Ben", null],
            ["removed", "Maria", "Cora", null],
            ["role_changed", "Maria", "Cora", "add"],
            ["joined", "Maria", "Ben", "view"],
        ])
    );
}

#[sqlx::test]
async fn a_correction_and_a_reversed_posting_are_logged_once_each(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let as_ben = group.with_caller(&app.create_member(&group, "Ben", Role::Manage).await);
    let cash_id = group.create_account("Cash", "cash", 100_000).await;
    let covered_line = json!({"coveredByPersonId": group.manager.person_id, "direction": "out", "amountCentavos": 40_000});
    let entry_id = group
        .create_entry(&build_entry("expense", 40_000, &[covered_line]))
        .await;

    group
        .correct_balance(cash_id, 88_000)
        .await
        .assert_success();
    app.clock.advance_time(TimeDelta::hours(1));
    as_ben.reverse_entry(entry_id).await.assert_success();

    let events = &group.get_json("/activity").await["events"];
    assert_eq!(
        select_fields(
            events,
            &[
                "kind",
                "actor/name",
                "occurredAt",
                "entry/note",
                "entry/amountCentavos"
            ]
        ),
        json!([
            [
                "entry_reversed",
                "Ben",
                "2027-03-15T03:00:00Z",
                "Rice",
                40_000
            ],
            [
                "balance_corrected",
                "Maria",
                "2027-03-15T02:00:00Z",
                "Counted",
                12_000
            ],
        ])
    );
}

#[sqlx::test]
async fn a_cancellation_is_read_from_the_entry(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    group.create_entry(&build_entry("bill", 90_000, &[])).await;

    sqlx::query("UPDATE entries SET cancelled_by = created_by, cancelled_at = created_at")
        .execute(&app.pool)
        .await
        .unwrap();

    let events = &group.get_json("/activity").await["events"];
    assert_eq!(
        select_fields(events, &["kind", "actor/name", "entry/amountCentavos"]),
        json!([["entry_cancelled", "Maria", 90_000]])
    );
}

#[sqlx::test]
async fn pages_split_events_of_one_instant_without_a_gap(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::View).await;
    for role in ["add", "view", "manage"].iter().cycle().take(52) {
        group
            .manager
            .put(&group.member_path(&ben), &json!({"role": role}))
            .await
            .assert_success();
    }

    let first_page = group.get_json("/activity").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = group.get_json(&format!("/activity?cursor={cursor}")).await;

    assert_eq!(first_page["events"].as_array().unwrap().len(), 50);
    assert_eq!(
        select_fields(&second_page["events"], &["role"]),
        json!([["view"], ["add"]])
    );
    assert_eq!(second_page["nextCursor"], json!(null));
}

#[sqlx::test]
async fn a_malformed_cursor_is_refused(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;

    for cursor in ["x", "-9000000000000000000_1", "9000000000000000000_1"] {
        group
            .manager
            .get(&group.path(&format!("/activity?cursor={cursor}")))
            .await
            .assert_invalid_field("cursor");
    }
}
