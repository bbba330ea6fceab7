//! Sends every operation of the OpenAPI document as every kind of caller.
//!
//! To add an operation, add its line to the `EXPECTATIONS` of its domain's file. If it has a new
//! path parameter or required query parameter, set a value in that file's `create_records`.

mod bills;
mod clubs;
mod fixture;
mod groups;
mod identity;
mod ledger;
mod loans;
mod notifications;
mod pay;
mod receipts;
mod reports;

use std::collections::BTreeSet;

use axum::http::Method;
use kaha_server::{membership::Role, router::build_openapi};
use serde_json::Value;
use sqlx::PgPool;

use self::fixture::{Caller, Fixture};
use crate::support::{ResponseExt, TestApp};

const EXPECTATIONS: &[Expectations] = &[
    bills::EXPECTATIONS,
    clubs::EXPECTATIONS,
    groups::EXPECTATIONS,
    identity::EXPECTATIONS,
    ledger::EXPECTATIONS,
    loans::EXPECTATIONS,
    notifications::EXPECTATIONS,
    pay::EXPECTATIONS,
    receipts::EXPECTATIONS,
    reports::EXPECTATIONS,
];

async fn create_fixture(app: &TestApp) -> Fixture {
    let mut fixture = Fixture::new(app).await;
    bills::create_records(&mut fixture).await;
    clubs::create_records(&mut fixture).await;
    groups::create_records(app, &mut fixture).await;
    identity::create_records(app, &mut fixture).await;
    ledger::create_records(&mut fixture).await;
    receipts::create_records(&mut fixture).await;
    notifications::create_records(&mut fixture).await;
    pay::create_records(&mut fixture).await;
    fixture
}

/// Pairs of an operation id and who may call it.
type Expectations = &'static [(&'static str, Access)];

#[derive(Clone, Copy)]
enum Access {
    Public,
    SignedIn,
    /// Active members with at least this role. Other members get 403, and everyone else 404.
    Members(Role),
    /// These callers. The other signed-in callers get 404.
    Only(&'static [Caller]),
    /// The Add member, who wrote the record. Other members get 403, and everyone else 404.
    Author,
}

const VIEW: Access = Access::Members(Role::View);
const ADD: Access = Access::Members(Role::Add);
const MANAGE: Access = Access::Members(Role::Manage);

impl Access {
    fn get_refusal(self, caller: Caller) -> Option<(u16, &'static str)> {
        match (self, caller) {
            (Self::Public, _) => None,
            (_, Caller::Anonymous) => Some((401, "unauthorized")),
            (Self::SignedIn, _) | (Self::Author, Caller::Member(Role::Add)) => None,
            (Self::Only(callers), _) if callers.contains(&caller) => None,
            (Self::Members(minimum), Caller::Member(role)) if role >= minimum => None,
            (Self::Members(_) | Self::Author, Caller::Member(_)) => Some((403, "forbidden")),
            _ => Some((404, "not_found")),
        }
    }
}

struct Operation {
    id: String,
    method: Method,
    path: String,
    parameters: Vec<Value>,
}

fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            operations.push(Operation {
                id: operation["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                parameters: operation["parameters"]
                    .as_array()
                    .cloned()
                    .unwrap_or_default(),
            });
        }
    }
    operations
}

#[test]
fn every_operation_has_an_expectation() {
    let operation_ids: BTreeSet<_> = list_operations()
        .into_iter()
        .map(|operation| operation.id)
        .collect();
    let expected_ids: BTreeSet<_> = EXPECTATIONS
        .concat()
        .iter()
        .map(|(id, _)| id.to_string())
        .collect();

    let unmatched_ids: Vec<_> = operation_ids.symmetric_difference(&expected_ids).collect();

    assert!(
        unmatched_ids.is_empty(),
        "only one of OpenAPI and EXPECTATIONS has {unmatched_ids:?}"
    );
}

// Authorization runs before the body is read, so the body is `{}`: an admitted caller gets a
// success or a validation problem, and never one of the refusals.
#[sqlx::test]
async fn every_operation_admits_exactly_its_callers(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut fixture = create_fixture(&app).await;
    let not_found_body = app.server.get("/unknown").await.text();
    let expectations = EXPECTATIONS.concat();

    for operation in list_operations() {
        let Some((_, access)) = expectations.iter().find(|(id, _)| *id == operation.id) else {
            continue;
        };
        for caller in Caller::ALL {
            println!("{} as {caller:?}", operation.id);
            let response = fixture.send_request(&app, &operation, caller).await;
            let status = response.status_code().as_u16();
            match access.get_refusal(caller) {
                Some((404, _)) => assert_eq!(response.text(), not_found_body),
                Some((status, code)) => drop(response.assert_problem(status, code)),
                None => assert!(
                    matches!(status, 200..300 | 400 | 422),
                    "{}",
                    response.text()
                ),
            }
            if operation.method != Method::GET && response.status_code().is_success() {
                fixture = create_fixture(&app).await;
            }
        }
    }
}
