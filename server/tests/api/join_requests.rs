use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, select_fields};

#[sqlx::test]
async fn a_reusable_code_creates_one_request_for_each_user(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let (ben, cora) = (app.create_user("Ben").await, app.create_user("Cora").await);
    let invite = app
        .create_invite(&group, json!({"kind": "ask_to_join", "role": "add"}))
        .await;

    for user in [&ben, &ben, &cora] {
        invite.accept_as(user).await.assert_success();
    }

    let requests = group
        .manager
        .get(&group.path("/join-requests"))
        .await
        .assert_success();
    assert_eq!(
        select_fields(&requests, &["name", "email", "suggestedRole"]),
        json!([
            ["Ben", "ben@example.com", "add"],
            ["Cora", "cora@example.com", "add"]
        ])
    );
}

#[sqlx::test]
async fn a_waiting_requester_sees_only_the_group_name(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;

    let id = app.create_join_request(&group, &ben).await;

    let listing = ben.get("/me/invitations").await.assert_success();
    let request = ben
        .get(&format!("/me/join-requests/{id}"))
        .await
        .assert_success();
    assert_eq!(
        listing["joinRequests"],
        json!([{"id": id, "groupName": "Food Stall"}])
    );
    assert_eq!(request, json!({"status": "pending", "spaceId": null}));
}

#[sqlx::test]
async fn approval_admits_the_requester_with_the_approvers_role(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let id = app.create_join_request(&group, &ben).await;

    let path = group.path(&format!("/join-requests/{id}/approve"));
    group
        .manager
        .post(&path, &json!({"role": "add"}))
        .await
        .assert_success();

    let request = ben
        .get(&format!("/me/join-requests/{id}"))
        .await
        .assert_success();
    assert_eq!(request, json!({"status": "approved", "spaceId": group.id}));
    assert_eq!(
        group.list_people(&["name", "role"]).await[0],
        json!(["Ben", "add"])
    );
}

#[sqlx::test]
async fn a_denied_request_cannot_be_approved(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let id = app.create_join_request(&group, &ben).await;
    let path = group.path(&format!("/join-requests/{id}"));
    group
        .manager
        .post(&format!("{path}/deny"), &json!({}))
        .await
        .assert_success();

    let response = group
        .manager
        .post(&format!("{path}/approve"), &json!({"role": "view"}))
        .await;

    response.assert_problem(404, "not_found");
    let request = ben
        .get(&format!("/me/join-requests/{id}"))
        .await
        .assert_success();
    assert_eq!(request, json!({"status": "denied", "spaceId": null}));
}

#[sqlx::test]
async fn a_request_ends_when_it_is_withdrawn_or_its_user_joins_by_invite(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let (ben, cora) = (app.create_user("Ben").await, app.create_user("Cora").await);
    let id = app.create_join_request(&group, &ben).await;
    app.create_join_request(&group, &cora).await;

    ben.delete(&format!("/me/join-requests/{id}"))
        .await
        .assert_success();
    app.invite_by_email(&group, &cora)
        .await
        .accept_as(&cora)
        .await
        .assert_success();

    assert_eq!(
        group
            .manager
            .get(&group.path("/join-requests"))
            .await
            .assert_success(),
        json!([])
    );
}
