use kaha_server::spaces::GroupPurpose;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::create_stall;
use crate::support::{
    ResponseExt, TestApp,
    ledger::{build_expense, collect_values, merge_fields},
};

fn build_category(name: &str, icon: &str) -> Value {
    json!({"id": Uuid::new_v4(), "name": name, "icon": icon, "kind": "expense"})
}

#[sqlx::test]
async fn a_group_starts_with_the_categories_of_its_purpose_in_its_creators_language(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Ana").await;
    owner
        .patch("/me", &json!({"language": "fil"}))
        .await
        .assert_success();

    let club = app
        .create_group_for(&owner, "Club", GroupPurpose::SavingsClub)
        .await;

    assert_eq!(
        collect_values(&club.get_json("/categories").await, "/name"),
        json!(["Mga singil", "Pagkain", "Gamit", "Multa", "Interes"])
    );
}

#[sqlx::test]
async fn a_new_category_is_listed_last_and_once_despite_a_retry(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let body = build_category("Gas", "gas-cylinder");

    for _ in 0..2 {
        space
            .manager
            .post(&space.path("/categories"), &body)
            .await
            .assert_success();
    }

    let names = collect_values(&space.get_json("/categories").await, "/name");
    assert_eq!(names.as_array().unwrap()[13..], ["Interest", "Gas"]);
}

#[sqlx::test]
async fn a_name_in_use_for_the_kind_is_refused(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;

    let response = space
        .manager
        .post(&space.path("/categories"), &build_category("rent", "home"))
        .await;

    response.assert_problem(422, "name_taken");
}

#[sqlx::test]
async fn an_icon_that_is_not_an_icon_name_is_refused(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;

    let response = space
        .manager
        .post(&space.path("/categories"), &build_category("Gas", "<b>"))
        .await;

    response.assert_invalid_field("icon");
}

#[sqlx::test]
async fn an_archived_category_still_labels_a_queued_entry(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.find_category_id("Rent").await;
    let edit = json!({"version": 1, "name": "Old rent", "icon": "home", "isArchived": true});
    space
        .manager
        .put(&space.path(&format!("/categories/{id}")), &edit)
        .await
        .assert_success();

    let response = space
        .post_entry(&merge_fields(
            build_expense(cash, 500),
            json!({"categoryId": id}),
        ))
        .await;

    assert_eq!(
        response.assert_success()["entries"][0]["category"],
        json!({"id": id, "name": "Old rent", "icon": "home"})
    );
}

#[sqlx::test]
async fn a_stale_edit_is_a_conflict(pool: PgPool) {
    let space = TestApp::new(pool).create_group().await;
    let path = space.path(&format!(
        "/categories/{}",
        space.find_category_id("Rent").await
    ));
    let edit = json!({"version": 1, "name": "Stall rent", "icon": "home", "isArchived": false});
    space.manager.put(&path, &edit).await.assert_success();

    let response = space.manager.put(&path, &edit).await;

    assert_eq!(
        response.assert_problem(409, "version_conflict")["currentVersion"],
        2
    );
}
