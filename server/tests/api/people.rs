use kaha_server::{membership::Role, people::link::PERSON_REFERENCES};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestSpace,
    ledger::{TODAY, build_entry},
    select_fields,
};

fn build_loan(lender_id: Option<Uuid>, borrower_id: Uuid) -> Value {
    json!({
        "id": Uuid::new_v4(), "lenderPersonId": lender_id, "borrowerPersonId": borrower_id,
        "amountCentavos": 30_000, "note": "Fare", "date": TODAY,
    })
}

fn link_person(group: &TestSpace, person_id: Uuid, member_id: Uuid) -> axum_test::TestRequest {
    let path = group.path(&format!("/people/{person_id}/link"));
    group
        .manager
        .post(&path, &json!({"memberPersonId": member_id}))
}

#[sqlx::test]
async fn only_managers_see_email_addresses(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Add).await;

    let seen_by_ben = group
        .with_caller(&ben)
        .list_people(&["email", "isMe"])
        .await;

    assert_eq!(seen_by_ben, json!([[null, true], [null, false]]));
    assert_eq!(
        group.list_people(&["email"]).await,
        json!([["ben@example.com"], ["maria@example.com"]])
    );
}

#[sqlx::test]
async fn a_retried_creation_returns_the_person_even_after_a_rename(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;
    let id = group.create_person("Jun").await;
    let rename = json!({"version": 1, "name": "Jun Cruz"});
    group
        .manager
        .put(&group.path(&format!("/people/{id}")), &rename)
        .await
        .assert_success();

    group
        .manager
        .post(&group.path("/people"), &json!({"id": id, "name": "Jun"}))
        .await
        .assert_success();

    assert_eq!(
        group.list_people(&["name", "kind"]).await,
        json!([["Jun Cruz", "name_only"], ["Maria", "member"]])
    );
}

#[sqlx::test]
async fn a_client_id_with_another_name_is_refused(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;
    let id = group.create_person("Jun").await;

    let response = group
        .manager
        .post(&group.path("/people"), &json!({"id": id, "name": "Lito"}))
        .await;

    response.assert_problem(422, "client_id_reused");
}

#[sqlx::test]
async fn a_rename_of_a_stale_version_names_the_last_editor(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;
    let path = group.path(&format!("/people/{}", group.create_person("Jun").await));
    let rename = json!({"version": 1, "name": "Jun Cruz"});
    group.manager.put(&path, &rename).await.assert_success();

    let problem = group
        .manager
        .put(&path, &rename)
        .await
        .assert_problem(409, "version_conflict");

    assert_eq!(problem["editedByName"], "Maria");
}

#[sqlx::test]
async fn a_member_cannot_be_renamed_or_linked(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Add).await;

    for request in [
        group.manager.put(
            &group.path(&format!("/people/{}", ben.person_id)),
            &json!({"version": 1, "name": "Benny"}),
        ),
        link_person(&group, ben.person_id, group.manager.person_id),
    ] {
        request.await.assert_problem(422, "person_has_account");
    }
}

#[sqlx::test]
async fn linking_moves_the_history_to_the_member(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Add).await;
    let benjie_id = group.create_person("Benjie").await;
    let covered_line =
        json!({"coveredByPersonId": benjie_id, "direction": "out", "amountCentavos": 40_000});
    group
        .create_entry(&build_entry("expense", 40_000, &[covered_line]))
        .await;
    group
        .manager
        .post(&group.path("/loans"), &build_loan(None, benjie_id))
        .await
        .assert_success();

    link_person(&group, benjie_id, ben.person_id)
        .await
        .assert_success();

    let entries = &group.get_json("/entries").await["entries"];
    assert_eq!(
        select_fields(
            entries,
            &["borrower/name", "lender/name", "lines/0/coveredBy/name"]
        ),
        json!([
            ["Ben", null, null],
            [null, "Ben", null],
            [null, null, "Ben"]
        ])
    );
    assert_eq!(
        app.find_tables_containing(&benjie_id.to_string()).await,
        [""; 0]
    );
}

#[sqlx::test]
async fn the_two_parties_of_a_loan_cannot_be_linked(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;
    let maria_id = group.manager.person_id;
    let jun_id = group.create_person("Jun").await;
    group
        .manager
        .post(&group.path("/loans"), &build_loan(Some(maria_id), jun_id))
        .await
        .assert_success();

    link_person(&group, jun_id, maria_id)
        .await
        .assert_problem(422, "link_conflict");
}

#[sqlx::test]
async fn linking_covers_every_foreign_key_to_people(pool: PgPool) {
    let columns: Vec<(String, String)> = sqlx::query_as(
        "SELECT conrelid::regclass::text, source.attname::text
         FROM pg_constraint
         CROSS JOIN unnest(conkey, confkey) AS pair (source_number, target_number)
         JOIN pg_attribute AS source ON source.attrelid = conrelid AND source.attnum = source_number
         JOIN pg_attribute AS target ON target.attrelid = confrelid AND target.attnum = target_number
         WHERE confrelid = 'people'::regclass AND target.attname = 'id'",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    let unlisted: Vec<_> = columns
        .iter()
        .filter(|(table, column)| !PERSON_REFERENCES.contains(&(table, column)))
        .collect();
    assert!(unlisted.is_empty(), "add {unlisted:?} to PERSON_REFERENCES");
    assert_eq!(columns.len(), PERSON_REFERENCES.len());
}
