use futures_util::future::join_all;
use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp};

fn build_group_request(id: Uuid, name: &str) -> Value {
    json!({"id": id, "name": name, "purpose": "family"})
}

fn build_settings(version: i32) -> Value {
    json!({"version": version, "name": "Carinderia", "purpose": "family", "timeZone": "Asia/Dubai"})
}

#[sqlx::test]
async fn the_list_has_personal_first_and_the_callers_role_and_person(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let viewer = app.create_member(&group, "Vic", Role::View).await;

    let spaces: Vec<Value> = viewer.get("/spaces").await.json();

    assert_eq!(spaces[0]["id"], json!(viewer.personal_space_id));
    assert_eq!(
        spaces[1..],
        [json!({
            "id": group.id, "kind": "group", "name": "Food Stall", "purpose": "business",
            "timeZone": "Asia/Manila", "version": 1, "role": "view", "personId": viewer.person_id,
        })]
    );
}

#[sqlx::test]
async fn a_new_group_has_its_creator_as_manager_and_their_time_zone(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    ana.patch("/me", &json!({"timeZone": "Asia/Dubai"}))
        .await
        .assert_success();

    let group = ana
        .post("/spaces", &build_group_request(Uuid::new_v4(), "Santos"))
        .await
        .assert_success();

    assert_eq!(group["role"], "manage");
    assert_eq!(group["timeZone"], "Asia/Dubai");
}

#[sqlx::test]
async fn concurrent_retries_create_one_group(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    let request = build_group_request(Uuid::new_v4(), "Santos");

    join_all((0..3).map(async |_| ana.post("/spaces", &request).await.assert_success())).await;

    assert_eq!(ana.get("/spaces").await.json::<Vec<Value>>().len(), 2);
}

#[sqlx::test]
async fn a_used_id_is_refused_for_other_content_and_for_other_users(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let outsider = app.create_user("Olga").await;

    for user in [&group.manager, &outsider] {
        let response = user
            .post("/spaces", &build_group_request(group.id, "Santos"))
            .await;
        response.assert_problem(422, "client_id_reused");
    }
}

#[sqlx::test]
async fn the_51st_group_is_refused(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;
    let create_group = || ana.post("/spaces", &build_group_request(Uuid::new_v4(), "Santos"));
    for _ in 0..50 {
        create_group().await.assert_success();
    }

    assert_eq!(
        create_group().await.assert_problem(422, "limit_reached")["limit"],
        50
    );
}

#[sqlx::test]
async fn a_manager_edits_the_settings(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;

    let response = group.manager.put(&group.path(""), &build_settings(1)).await;

    response.assert_json_contains(&build_settings(2));
}

#[sqlx::test]
async fn a_stale_edit_is_409_and_names_the_last_editor(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Manage).await;
    ben.put(&group.path(""), &build_settings(1))
        .await
        .assert_success();

    let response = group.manager.put(&group.path(""), &build_settings(1)).await;

    let problem = response.assert_problem(409, "version_conflict");
    assert_eq!(problem["currentVersion"], 2);
    assert_eq!(problem["editedByName"], "Ben");
}

#[sqlx::test]
async fn a_personal_space_has_no_settings(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;

    space
        .manager
        .put(&space.path(""), &build_settings(1))
        .await
        .assert_problem(422, "group_required");
}
