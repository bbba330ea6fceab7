//! The last record within each limit of a group is accepted, and the next is refused.

use kaha_server::membership::Role;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestSpace};

/// Runs `statement` with the space's id as `$1` and `user_count` new users as `new_users`.
async fn insert_for_new_users(app: &TestApp, space: &TestSpace, user_count: i32, statement: &str) {
    let query = format!(
        "WITH new_users AS (
             INSERT INTO users (id, email, nickname, time_zone, language, created_at)
             SELECT gen_random_uuid(), index || '@example.com', 'User', 'Asia/Manila', 'en', now()
             FROM generate_series(1, $2) AS index
             RETURNING id
         ) {statement}"
    );
    sqlx::query(AssertSqlSafe(query))
        .bind(space.id)
        .bind(user_count)
        .execute(&app.pool)
        .await
        .unwrap();
}

#[sqlx::test]
async fn the_201st_member_is_refused_until_another_is_removed(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let statement = ", new_people AS (
             INSERT INTO people (space_id, id, user_id, created_at)
             SELECT $1, id, id, now() FROM new_users RETURNING id
         )
         INSERT INTO memberships (space_id, person_id, user_id, role, joined_at)
         SELECT $1, id, id, 'view', now() FROM new_people";
    insert_for_new_users(&app, &group, 198, statement).await;
    let ben = app.create_member(&group, "Ben", Role::View).await;
    let cora = app.create_user("Cora").await;
    let invite = app.invite_by_email(&group, &cora).await;

    let refusal = invite.accept_as(&cora).await;

    assert_eq!(refusal.assert_problem(422, "limit_reached")["limit"], 200);
    group.remove_member(&ben).await;
    invite.accept_as(&cora).await.assert_success();
}

#[sqlx::test]
async fn the_1001st_person_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    sqlx::query(
        "INSERT INTO people (space_id, id, name, created_at)
         SELECT $1, gen_random_uuid(), 'Jun', now() FROM generate_series(1, 998)",
    )
    .bind(group.id)
    .execute(&app.pool)
    .await
    .unwrap();
    group.create_person("Ben").await;

    let request = json!({"id": Uuid::new_v4(), "name": "Cora"});
    let refusal = group.manager.post(&group.path("/people"), &request).await;

    assert_eq!(refusal.assert_problem(422, "limit_reached")["limit"], 1_000);
}

#[sqlx::test]
async fn the_101st_open_invite_is_refused_until_others_expire(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let (path, request) = (group.path("/invites"), json!({"kind": "one_person"}));
    for _ in 0..100 {
        group.manager.post(&path, &request).await.assert_success();
    }

    let refusal = group.manager.post(&path, &request).await;

    assert_eq!(refusal.assert_problem(422, "limit_reached")["limit"], 100);
    app.clock.set_time("2027-03-23T00:00:00Z");
    group.manager.post(&path, &request).await.assert_success();
}

#[sqlx::test]
async fn the_101st_pending_join_request_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let statement = "INSERT INTO join_requests (id, space_id, user_id, suggested_role, created_at)
         SELECT id, $1, id, 'view', now() FROM new_users";
    insert_for_new_users(&app, &group, 99, statement).await;
    let (ben, cora) = (app.create_user("Ben").await, app.create_user("Cora").await);
    let invite = app
        .create_invite(&group, json!({"kind": "ask_to_join"}))
        .await;
    invite.accept_as(&ben).await.assert_success();

    let refusal = invite.accept_as(&cora).await;

    assert_eq!(refusal.assert_problem(422, "limit_reached")["limit"], 100);
    invite.accept_as(&ben).await.assert_success();
}
