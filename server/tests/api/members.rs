use kaha_server::membership::Role;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn a_new_role_applies_to_the_next_request(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::View).await;

    group
        .manager
        .put(&group.member_path(&ben), &json!({"role": "manage"}))
        .await
        .assert_success();

    ben.get(&group.path("/invites")).await.assert_success();
}

#[sqlx::test]
async fn a_removed_member_is_listed_with_their_dates_and_without_their_address(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Add).await;
    app.clock.set_time("2027-03-20T00:00:00Z");

    group.remove_member(&ben).await;

    let people = group
        .list_people(&["name", "kind", "role", "email", "joinedAt", "removedAt"])
        .await;
    assert_eq!(
        people[0],
        json!([
            "Ben",
            "former_member",
            null,
            null,
            "2027-03-15T02:00:00Z",
            "2027-03-20T00:00:00Z"
        ])
    );
}

#[sqlx::test]
async fn a_member_who_leaves_loses_access(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::View).await;

    ben.post(&group.path("/leave"), &json!({}))
        .await
        .assert_success();

    ben.get(&group.path("/home"))
        .await
        .assert_problem(404, "not_found");
}

#[sqlx::test]
async fn the_last_manager_cannot_leave_be_removed_or_be_demoted(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    app.create_member(&group, "Ben", Role::Add).await;
    let maria = &group.manager;

    for request in [
        maria.post(&group.path("/leave"), &json!({})),
        maria.delete(&group.member_path(maria)),
        maria.put(&group.member_path(maria), &json!({"role": "add"})),
    ] {
        request.await.assert_problem(422, "last_manager");
    }
}

#[sqlx::test]
async fn one_manager_stays_when_all_leave_at_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let mut managers = vec![group.manager.clone()];
    for nickname in ["Ben", "Cora", "Dan"] {
        managers.push(app.create_member(&group, nickname, Role::Manage).await);
    }

    let requests = managers.iter().map(|manager| {
        manager
            .post(&group.path("/leave"), &json!({}))
            .into_future()
    });
    let responses = futures_util::future::join_all(requests).await;

    let mut statuses: Vec<_> = responses
        .iter()
        .map(|response| response.status_code().as_u16())
        .collect();
    statuses.sort();
    assert_eq!(statuses, [204, 204, 204, 422]);
}

#[sqlx::test]
async fn only_one_of_two_managers_who_demote_each_other_succeeds(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Manage).await;
    app.create_member(&group, "Cora", Role::Manage).await;
    let demotion = json!({"role": "view"});

    let (first, second) = tokio::join!(
        group.manager.put(&group.member_path(&ben), &demotion),
        ben.put(&group.member_path(&group.manager), &demotion),
    );

    let mut statuses = [first.status_code().as_u16(), second.status_code().as_u16()];
    statuses.sort();
    assert_eq!(statuses, [204, 403]);
}

#[sqlx::test]
async fn a_group_with_another_member_cannot_be_deleted(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    app.create_member(&group, "Ben", Role::View).await;

    let response = group.manager.delete(&group.path("")).await;

    response.assert_problem(422, "group_has_members");
}

#[sqlx::test]
async fn a_personal_space_cannot_be_shared_left_or_deleted(pool: PgPool) {
    let personal = TestApp::new(pool).create_personal_space().await;
    let ana = &personal.manager;

    for request in [
        ana.post(&personal.path("/invites"), &json!({"kind": "ask_to_join"})),
        ana.post(&personal.path("/leave"), &json!({})),
        ana.delete(&personal.path("")),
    ] {
        request.await.assert_problem(422, "group_required");
    }
}
