use chrono::TimeDelta;
use kaha_server::{jobs::run_jobs, membership::Role};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{Team, get_alerts, list_inbox};
use crate::support::{
    Client, ResponseExt,
    ledger::{build_expense, build_sale},
    select_fields,
};

async fn list_kinds(user: &Client) -> Value {
    list_inbox(user, &["subject/kind"]).await
}

#[sqlx::test]
async fn an_entry_alerts_every_member_but_its_author(pool: PgPool) {
    let team = Team::new(pool).await;

    let entry_id = team.create_sale(&team.ana).await;

    let fields = [
        "groupName",
        "isRead",
        "subject/entryId",
        "subject/author/name",
        "subject/amountCentavos",
    ];
    let expected = json!([["Food Stall", false, entry_id, "Ana", 25_000]]);
    assert_eq!(list_inbox(&team.maria, &fields).await, expected);
    assert_eq!(list_inbox(&team.liza, &fields).await, expected);
    assert_eq!(list_kinds(&team.ana).await, json!([]));
}

#[sqlx::test]
async fn a_retry_and_a_refused_entry_add_no_alert(pool: PgPool) {
    let team = Team::new(pool).await;
    let sale = build_sale(team.cash_id, 100);
    team.space.create_entry(&sale).await;

    team.space.create_entry(&sale).await;
    let expense = build_expense(team.cash_id, 9_000_000);
    let refusal = team.space.post_entry(&expense).await;

    refusal.assert_problem(422, "insufficient_funds");
    assert_eq!(list_kinds(&team.ana).await, json!([["entry"]]));
}

#[sqlx::test]
async fn undo_removes_the_alert(pool: PgPool) {
    let team = Team::new(pool).await;
    let entry_id = team.create_sale(&team.maria).await;

    team.space.undo_entry(entry_id).await.assert_success();

    assert_eq!(list_kinds(&team.ana).await, json!([]));
}

#[sqlx::test]
async fn a_reversal_alerts_the_author_of_the_entry(pool: PgPool) {
    let team = Team::new(pool).await;
    let entry_id = team.create_sale(&team.ana).await;

    team.space.reverse_entry(entry_id).await.assert_success();

    let fields = ["subject/author/name", "subject/isReversal"];
    assert_eq!(
        list_inbox(&team.ana, &fields).await,
        json!([["Maria", true]])
    );
}

#[sqlx::test]
async fn a_burst_is_one_alert_and_stays_complete_in_the_paged_inbox(pool: PgPool) {
    let team = Team::new(pool).await;
    for _ in 0..51 {
        team.create_sale(&team.ana).await;
    }
    team.create_sale(&team.maria).await;

    let summary = get_alerts(&team.liza).await;
    let page = team.liza.get("/me/notifications").await.assert_success();
    let cursor = page["nextCursor"].as_str().unwrap();
    let next_path = format!("/me/notifications?cursor={cursor}");
    let next_page = team.liza.get(&next_path).await.assert_success();

    assert_eq!(summary["unreadCount"], 52);
    let fields = ["latestItem/subject/author/name", "itemCount"];
    assert_eq!(
        select_fields(&summary["alerts"], &fields),
        json!([["Maria", 1], ["Ana", 51]])
    );
    assert_eq!(page["items"].as_array().unwrap().len(), 50);
    assert_eq!(next_page["items"].as_array().unwrap().len(), 2);
    assert_eq!(next_page["nextCursor"], Value::Null);
}

#[sqlx::test]
async fn muting_a_group_stops_only_that_members_entry_alerts(pool: PgPool) {
    let team = Team::new(pool).await;
    let setting = json!({"isMuted": true});
    let path = team.space.path("/mute");
    team.maria.put(&path, &setting).await.assert_success();

    team.create_sale(&team.ana).await;
    let rico = team.app.create_user("Rico").await;
    team.app.create_join_request(&team.space, &rico).await;

    assert_eq!(list_kinds(&team.maria).await, json!([["join_request"]]));
    assert_eq!(list_kinds(&team.liza).await, json!([["entry"]]));
    let summary = get_alerts(&team.maria).await;
    assert_eq!(summary["mutedSpaceIds"], json!([team.space.id]));
}

#[sqlx::test]
async fn marking_all_as_read_spares_later_items_and_other_users(pool: PgPool) {
    let team = Team::new(pool).await;
    team.create_sale(&team.ana).await;
    team.create_sale(&team.ana).await;
    let sequence = list_inbox(&team.liza, &["sequence"]).await[0][0].clone();
    team.create_sale(&team.ana).await;

    let marker = json!({"throughSequence": sequence});
    let response = team.liza.post("/me/notifications/read", &marker).await;

    response.assert_success();
    assert_eq!(
        list_inbox(&team.liza, &["isRead"]).await,
        json!([[false], [true], [true]])
    );
    assert_eq!(get_alerts(&team.maria).await["unreadCount"], 3);
}

#[sqlx::test]
async fn an_invitation_sent_before_sign_up_is_listed_until_it_is_accepted(pool: PgPool) {
    let team = Team::new(pool).await;
    let request = json!({"kind": "email", "email": "rico@example.com"});
    let invite = team.app.create_invite(&team.space, request).await;
    let rico = team.app.create_user("Rico").await;
    let fields = ["spaceId", "groupName", "subject/inviterName"];
    assert_eq!(
        list_inbox(&rico, &fields).await,
        json!([[null, "Food Stall", "Maria"]])
    );

    invite.accept_as(&rico).await.assert_success();

    assert_eq!(list_kinds(&rico).await, json!([]));
    assert_eq!(
        list_inbox(&team.maria, &["subject/kind", "subject/person/name"]).await,
        json!([["invite_accepted", "Rico"]])
    );
}

#[sqlx::test]
async fn a_decision_tells_the_requester_and_settles_the_managers_item(pool: PgPool) {
    let team = Team::new(pool).await;
    let rico = team.app.create_user("Rico").await;

    for decision in ["deny", "approve"] {
        let request_id = team.app.create_join_request(&team.space, &rico).await;
        let path = team
            .space
            .path(&format!("/join-requests/{request_id}/{decision}"));
        let response = team.maria.post(&path, &json!({"role": "add"})).await;
        response.assert_success();
    }

    assert_eq!(
        list_inbox(&rico, &["subject/kind", "spaceId"]).await,
        json!([["join_approved", team.space.id], ["join_denied", null]])
    );
    assert_eq!(
        list_inbox(&team.maria, &["subject/status", "isRead"]).await,
        json!([["approved", true], ["denied", true]])
    );
    assert_eq!(list_kinds(&team.ana).await, json!([]));
}

#[sqlx::test]
async fn a_demoted_manager_no_longer_sees_a_requesters_address(pool: PgPool) {
    let team = Team::new(pool).await;
    let marco = team
        .app
        .create_member(&team.space, "Marco", Role::Manage)
        .await;
    let rico = team.app.create_user("Rico").await;
    team.app.create_join_request(&team.space, &rico).await;

    let path = team.space.member_path(&marco);
    team.maria
        .put(&path, &json!({"role": "add"}))
        .await
        .assert_success();

    assert_eq!(list_kinds(&marco).await, json!([]));
    assert_eq!(get_alerts(&marco).await["unreadCount"], 0);
}

#[sqlx::test]
async fn removal_erases_the_groups_items_and_stops_new_ones(pool: PgPool) {
    let team = Team::new(pool).await;
    team.create_sale(&team.ana).await;

    team.space.remove_member(&team.liza).await;
    team.create_sale(&team.ana).await;

    assert_eq!(list_kinds(&team.liza).await, json!([]));
}

#[sqlx::test]
async fn account_deletion_leaves_no_item_of_the_user_and_no_nickname(pool: PgPool) {
    let team = Team::new(pool).await;
    team.create_sale(&team.ana).await;
    team.create_sale(&team.maria).await;

    team.ana.delete("/me").await.assert_success();

    let user_id = team.ana.user_id.to_string();
    assert_eq!(team.app.find_tables_containing(&user_id).await, [""; 0]);
    assert_eq!(
        list_inbox(&team.maria, &["subject/author/name"]).await,
        json!([["Removed member 1"]])
    );
}

#[sqlx::test]
async fn an_item_is_deleted_after_60_days(pool: PgPool) {
    let team = Team::new(pool).await;
    team.create_sale(&team.ana).await;
    team.app.clock.advance_time(TimeDelta::days(1));
    let recent_id = team.create_sale(&team.ana).await;

    team.app.clock.advance_time(TimeDelta::days(59));
    run_jobs(&team.app.state).await;

    let entry_ids = list_inbox(&team.maria, &["subject/entryId"]).await;
    assert_eq!(entry_ids, json!([[recent_id]]));
}
