//! An id of another space gets the same answer as an id that does not exist, even when the caller
//! manages both spaces.

use axum::http::Method;
use kaha_server::{membership::Role, spaces::GroupPurpose};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, TestSpace,
    bills::{build_payment, build_repeating_bill},
    clubs::{build_contribution, build_cycle, build_payout, build_swap},
    ledger::{
        TODAY, build_entry, build_expense, build_line, build_sale, build_transfer, merge_fields,
    },
    pay::{build_fixed_terms, build_profit_share},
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

fn build_pay_confirmation(account_id: Uuid) -> Value {
    json!({
        "id": Uuid::new_v4(), "payDate": TODAY, "date": TODAY, "grossCentavos": 100,
        "deductionCentavos": 0, "accountId": account_id, "note": "Pay",
    })
}

/// A method, a path within the space and a body.
type Request = (Method, String, Value);

fn build_repeating_bill_edit(category_id: Option<Uuid>) -> Value {
    json!({
        "version": 1, "amountCentavos": 100, "note": "New", "categoryId": category_id,
        "recurrence": {"frequency": "weekly"},
    })
}

fn build_path_requests(own: RecordIds, other: RecordIds) -> Vec<Request> {
    let RecordIds {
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
    } = other;
    let edit = json!({"version": 1, "name": "New", "note": "New", "icon": "tag", "isArchived": false, "role": "view"});
    let post_to_cycle =
        |action: &str, body| (Method::POST, format!("/club-cycles/{cycle}/{action}"), body);
    let correction = json!({"id": Uuid::new_v4(), "actualBalanceCentavos": 1, "reason": "Count"});
    let rule_path = format!("/pay-rules/{pay_rule}");
    let pay_day = build_pay_confirmation(own.account);
    vec![
        (
            Method::PUT,
            rule_path.clone(),
            json!({"version": 1, "terms": build_pay_terms()}),
        ),
        (Method::DELETE, rule_path.clone(), Value::Null),
        (
            Method::POST,
            format!("{rule_path}/confirm"),
            pay_day.clone(),
        ),
        (Method::POST, format!("{rule_path}/skip"), pay_day.clone()),
        (Method::POST, format!("{rule_path}/restore"), pay_day),
        (Method::PUT, format!("/accounts/{account}"), edit.clone()),
        (
            Method::POST,
            format!("/accounts/{account}/corrections"),
            correction,
        ),
        (
            Method::GET,
            format!("/accounts/{account}/history"),
            Value::Null,
        ),
        (Method::GET, format!("/club-cycles/{cycle}"), Value::Null),
        post_to_cycle(
            "contributions",
            build_contribution(own.account, own.person, 100),
        ),
        post_to_cycle("payouts", build_payout(own.account, 1, own.person)),
        post_to_cycle("swaps", build_swap((1, own.person), (2, own.member))),
        post_to_cycle("finish", Value::Null),
        (Method::PUT, format!("/categories/{category}"), edit.clone()),
        (
            Method::POST,
            format!("/entries/{repeating_bill}/payments"),
            build_payment(&[build_line(own.account, "out", 100)]),
        ),
        (
            Method::POST,
            format!("/entries/{repeating_bill}/cancel"),
            Value::Null,
        ),
        (
            Method::PUT,
            format!("/repeating-bills/{repeating_bill}"),
            build_repeating_bill_edit(None),
        ),
        (
            Method::DELETE,
            format!("/repeating-bills/{repeating_bill}"),
            Value::Null,
        ),
        (Method::GET, format!("/entries/{entry}"), Value::Null),
        (Method::PUT, format!("/entries/{entry}"), edit.clone()),
        (Method::PUT, format!("/people/{person}"), edit.clone()),
        (Method::GET, format!("/people/{person}/loans"), Value::Null),
        (
            Method::POST,
            format!("/people/{person}/link"),
            json!({"memberPersonId": own.member}),
        ),
        (Method::PUT, format!("/members/{member}"), edit.clone()),
        (Method::DELETE, format!("/members/{member}"), Value::Null),
        (Method::DELETE, format!("/invites/{invite}"), Value::Null),
        (
            Method::POST,
            format!("/join-requests/{join_request}/approve"),
            edit,
        ),
        (
            Method::POST,
            format!("/join-requests/{join_request}/deny"),
            Value::Null,
        ),
    ]
}

fn build_body_requests(own: RecordIds, other: RecordIds) -> Vec<Request> {
    let post = |path: &str, body| (Method::POST, path.to_owned(), body);
    let build_debt = |fields| {
        let debt =
            json!({"id": Uuid::new_v4(), "amountCentavos": 100, "note": "Fare", "date": TODAY});
        merge_fields(debt, fields)
    };
    let covered_line =
        json!({"coveredByPersonId": other.person, "direction": "out", "amountCentavos": 100});
    let category = json!({"categoryId": other.category});
    let entry_edit = merge_fields(json!({"version": 1, "note": "New"}), category.clone());
    vec![
        post(
            "/pay-rules",
            json!({"id": Uuid::new_v4(), "personId": other.person, "terms": build_pay_terms()}),
        ),
        post(
            &format!("/pay-rules/{}/confirm", own.pay_rule),
            build_pay_confirmation(other.account),
        ),
        post(
            "/profit-shares",
            build_profit_share(other.account, 100, &[(own.person, 10_000)]),
        ),
        post(
            "/profit-shares",
            build_profit_share(own.account, 100, &[(other.person, 10_000)]),
        ),
        post("/club-cycles", build_cycle(&[own.person, other.person])),
        post(
            &format!("/club-cycles/{}/contributions", own.cycle),
            build_contribution(own.account, other.person, 100),
        ),
        post(
            &format!("/club-cycles/{}/payouts", own.cycle),
            build_payout(own.account, 1, other.person),
        ),
        post("/entries", build_sale(other.account, 100)),
        post("/entries", build_transfer(own.account, other.account, 100)),
        post("/entries", build_entry("expense", 100, &[covered_line])),
        post(
            "/entries",
            merge_fields(build_expense(own.account, 100), category),
        ),
        (Method::PUT, format!("/entries/{}", own.entry), entry_edit),
        post(
            &format!("/entries/{}/payments", own.repeating_bill),
            build_payment(&[build_line(other.account, "out", 100)]),
        ),
        (
            Method::PUT,
            format!("/repeating-bills/{}", own.repeating_bill),
            build_repeating_bill_edit(Some(other.category)),
        ),
        post(
            "/loans",
            build_debt(json!({"borrowerPersonId": other.person})),
        ),
        post(
            "/loans",
            build_debt(json!({"lenderPersonId": other.person})),
        ),
        post(
            "/loans",
            build_debt(json!({"borrowerPersonId": own.person, "accountId": other.account})),
        ),
        post(
            "/repayments",
            build_debt(json!({"borrowerPersonId": other.person})),
        ),
        post(
            "/loan-offsets",
            build_debt(json!({"borrowerPersonId": other.person})),
        ),
        post(
            &format!("/people/{}/link", own.person),
            json!({"memberPersonId": other.member}),
        ),
    ]
}

fn build_filter_requests(_own: RecordIds, other: RecordIds) -> Vec<Request> {
    [
        format!(
            "/pay-dates?frequency=weekly&startDate={TODAY}&payRuleId={}",
            other.pay_rule
        ),
        format!(
            "/profit-share-preview?month=2027-03&amountCentavos=100&rates=10000&accountId={}",
            other.account
        ),
        format!("/entries?accountId={}", other.account),
        format!("/entries?categoryId={}", other.category),
        format!("/entries?authorId={}", other.member),
        format!("/home?pendingIds={},{}", other.entry, other.account),
        format!("/accounts?pendingIds={},{}", other.entry, other.account),
    ]
    .map(|path| (Method::GET, path, Value::Null))
    .into()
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
