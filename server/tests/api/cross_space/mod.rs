//! An id of another space gets the same answer as an id that does not exist, even when the caller
//! manages both spaces.

mod requests;

use kaha_server::{membership::Role, spaces::GroupPurpose};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use self::requests::{Request, build_body_requests, build_filter_requests, build_path_requests};
use crate::support::{
    ResponseExt, TestApp, TestSpace,
    bills::build_repeating_bill,
    clubs::build_cycle,
    ledger::{TODAY, build_expense},
    pay::build_fixed_terms,
};

#[derive(Clone, Copy)]
struct RecordIds {
    account: Uuid,
    category: Uuid,
    entry: Uuid,
    person: Uuid,
    member: Uuid,
    invite: Uuid,
    join_request: Uuid,
    pay_rule: Uuid,
    repeating_bill: Uuid,
    cycle: Uuid,
}

impl RecordIds {
    async fn create_in(app: &TestApp, space: &TestSpace, nickname: &str) -> Self {
        let account = space.create_account("Cash", "cash", 100_000).await;
        let requester = app.create_user(&format!("{nickname} Junior")).await;
        let holder_ids = [space.manager.person_id; 2];
        Self {
            account,
            pay_rule: space
                .create_pay_rule(space.manager.person_id, &build_pay_terms())
                .await,
            cycle: space.create_cycle(&build_cycle(&holder_ids)).await,
            category: space.find_category_id("Stock").await,
            entry: space.create_entry(&build_expense(account, 100)).await,
            repeating_bill: space
                .create_entry(&build_repeating_bill("weekly", TODAY))
                .await,
            person: space.create_person("Jun").await,
            member: app
                .create_member(space, nickname, Role::Add)
                .await
                .person_id,
            invite: app
                .invite_by_email(space, &requester)
                .await
                .id
                .parse()
                .unwrap(),
            join_request: app
                .create_join_request(space, &requester)
                .await
                .parse()
                .unwrap(),
        }
    }

    fn generate_unknown() -> Self {
        let [
            account,
            category,
            entry,
            person,
            member,
            invite,
            join_request,
            pay_rule,
            repeating_bill,
            cycle,
        ] = std::array::from_fn(|_| Uuid::new_v4());
        Self {
            account,
            category,
            entry,
            person,
            member,
            invite,
            join_request,
            pay_rule,
            repeating_bill,
            cycle,
        }
    }
}

fn build_pay_terms() -> Value {
    build_fixed_terms(100, "weekly", TODAY)
}

async fn assert_indistinguishable(
    pool: PgPool,
    build_requests: fn(RecordIds, RecordIds) -> Vec<Request>,
    expected_status: u16,
) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let other_group = app
        .create_group_for(&group.manager, "Other", GroupPurpose::Business)
        .await;
    let own_ids = RecordIds::create_in(&app, &group, "Ben").await;
    let foreign_ids = RecordIds::create_in(&app, &other_group, "Cora").await;
    let send_request = async |(method, path, body): &Request| {
        let response = group
            .manager
            .request(method.clone(), &group.path(path))
            .json(body)
            .await;
        (response.status_code().as_u16(), response.text())
    };

    let foreign_requests = build_requests(own_ids, foreign_ids);
    let unknown_requests = build_requests(own_ids, RecordIds::generate_unknown());
    for (foreign, unknown) in foreign_requests.iter().zip(&unknown_requests) {
        let response = send_request(foreign).await;
        assert_eq!(response.0, expected_status, "{foreign:?}: {}", response.1);
        assert_eq!(response, send_request(unknown).await, "{foreign:?}");
    }
}

#[sqlx::test]
async fn a_foreign_id_in_a_path_is_not_found(pool: PgPool) {
    assert_indistinguishable(pool, build_path_requests, 404).await;
}

#[sqlx::test]
async fn a_foreign_id_in_a_body_is_refused(pool: PgPool) {
    assert_indistinguishable(pool, build_body_requests, 422).await;
}

#[sqlx::test]
async fn a_foreign_id_in_a_filter_matches_nothing(pool: PgPool) {
    assert_indistinguishable(pool, build_filter_requests, 200).await;
}

#[sqlx::test]
async fn naming_ones_own_space_does_not_undo_or_reverse_a_foreign_entry(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let personal = app.create_personal_space().await;
    let cash_id = group.create_account("Cash", "cash", 100_000).await;
    let entry_id = group.create_entry(&build_expense(cash_id, 20_000)).await;

    for (id, name) in [(entry_id, "foreign"), (Uuid::new_v4(), "unknown")] {
        let path = format!("/entries/{id}/reverse?spaceId={}", personal.id);
        let reversal = personal
            .manager
            .post(&path, &json!({"id": Uuid::new_v4()}))
            .await;
        assert_eq!(reversal.status_code(), 404, "{name}");
    }
    personal.undo_entry(entry_id).await;

    assert_eq!(group.get_balance(cash_id).await, 80_000);
}

#[sqlx::test]
async fn removing_a_limit_by_a_foreign_category_id_leaves_that_limit(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let other_group = app
        .create_group_for(&group.manager, "Other", GroupPurpose::Business)
        .await;
    let suffix = format!("/spending-limits/{}", group.find_category_id("Stock").await);
    let limit = json!({"limitCentavos": 100});
    let manager = &group.manager;
    manager
        .put(&group.path(&suffix), &limit)
        .await
        .assert_success();

    manager
        .delete(&other_group.path(&suffix))
        .await
        .assert_success();

    assert_eq!(
        group.get_json("/spending-limits").await[0]["limitCentavos"],
        100
    );
}

#[sqlx::test]
async fn a_foreign_receipt_cannot_be_read_added_or_removed(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let other_group = app
        .create_group_for(&group.manager, "Other", GroupPurpose::Business)
        .await;
    let own_entry_id = RecordIds::create_in(&app, &group, "Ben").await.entry;
    let entry_id = RecordIds::create_in(&app, &other_group, "Cora").await.entry;
    let receipt_id = other_group.create_receipt(entry_id).await;
    let photo_path = format!("/receipts/{receipt_id}/photo");
    let thumbnail_path = format!("/receipts/{receipt_id}/thumbnail");

    for request in [
        group.manager.get(&group.path(&photo_path)),
        group.manager.get(&group.path(&thumbnail_path)),
        group.put_receipt(entry_id, Uuid::new_v4()),
        group.delete_receipt(entry_id, receipt_id),
    ] {
        request.await.assert_status_not_found();
    }
    group
        .delete_receipt(own_entry_id, receipt_id)
        .await
        .assert_status_success();

    group
        .manager
        .get(&other_group.path(&photo_path))
        .await
        .assert_status_ok();
}
