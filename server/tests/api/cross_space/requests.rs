//! The requests that name a record of another space.

use axum::http::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{RecordIds, build_pay_terms};
use crate::support::{
    bills::build_payment,
    clubs::{build_contribution, build_cycle, build_payout, build_swap},
    ledger::{
        TODAY, build_entry, build_expense, build_line, build_sale, build_transfer, merge_fields,
    },
    pay::build_profit_share,
};

fn build_pay_confirmation(account_id: Uuid) -> Value {
    json!({
        "id": Uuid::new_v4(), "payDate": TODAY, "date": TODAY, "grossCentavos": 100,
        "deductionCentavos": 0, "accountId": account_id, "note": "Pay",
    })
}

/// A method, a path within the space and a body.
pub(super) type Request = (Method, String, Value);

fn build_repeating_bill_edit(category_id: Option<Uuid>) -> Value {
    json!({
        "version": 1, "amountCentavos": 100, "note": "New", "categoryId": category_id,
        "recurrence": {"frequency": "weekly"},
    })
}

pub(super) fn build_path_requests(own: RecordIds, other: RecordIds) -> Vec<Request> {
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
        (
            Method::PUT,
            format!("/spending-limits/{category}"),
            json!({"limitCentavos": 100}),
        ),
        (Method::GET, format!("/entries/{entry}"), Value::Null),
        (Method::PUT, format!("/entries/{entry}"), edit.clone()),
        (Method::PUT, format!("/people/{person}"), edit.clone()),
        (Method::GET, format!("/people/{person}/loans"), Value::Null),
        (
            Method::GET,
            format!("/people/{}/loans?otherPersonId={person}", own.person),
            Value::Null,
        ),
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

pub(super) fn build_body_requests(own: RecordIds, other: RecordIds) -> Vec<Request> {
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

pub(super) fn build_filter_requests(_own: RecordIds, other: RecordIds) -> Vec<Request> {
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
        format!("/bill-overview?pendingIds={}", other.entry),
        format!("/loans?pendingIds={}", other.entry),
        format!("/savings-club?pendingIds={}", other.entry),
        format!("/home?pendingIds={},{}", other.entry, other.account),
        format!("/accounts?pendingIds={},{}", other.entry, other.account),
    ]
    .map(|path| (Method::GET, path, Value::Null))
    .into()
}
