//! What the Add role may record. Ben has that role.

use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::Fixture;
use crate::support::{ResponseExt, loans::build_debt};

/// Returns the status of Ben's request.
async fn post_as_ben(
    fixture: &Fixture,
    suffix: &str,
    (lender_id, borrower_id, account_id): (Option<Uuid>, Option<Uuid>, Option<Uuid>),
) -> u16 {
    let body = build_debt(lender_id, borrower_id, account_id, 100);
    let response = fixture.ben.post(&fixture.space.path(suffix), &body).await;
    response.status_code().as_u16()
}

/// Returns the ids of Ben, Liza, Marco and Cash.
async fn create_parties(fixture: &Fixture) -> [Option<Uuid>; 4] {
    [
        fixture.ben.person_id,
        fixture.space.create_person("Liza").await,
        fixture.space.create_person("Marco").await,
        fixture.cash_id,
    ]
    .map(Some)
}

#[sqlx::test]
async fn the_add_role_records_a_loan_that_moves_an_account_or_is_its_own(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let [ben, liza, marco, cash] = create_parties(&fixture).await;
    let cases = [
        ("to Liza from Cash", (None, liza, cash), 200),
        ("from Ben into Cash", (ben, None, cash), 200),
        ("from Ben to Liza", (ben, liza, None), 200),
        ("from Liza to Ben", (liza, ben, None), 200),
        ("from Ben as an existing debt", (ben, None, None), 403),
        ("to Liza as an existing debt", (None, liza, None), 403),
        ("from Liza to Marco", (liza, marco, None), 403),
    ];

    for (name, loan, expected_status) in cases {
        assert_eq!(
            post_as_ben(&fixture, "/loans", loan).await,
            expected_status,
            "{name}"
        );
    }
}

#[sqlx::test]
async fn the_add_role_records_a_repayment_with_no_account_only_as_the_lender(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let [ben, liza, marco, cash] = create_parties(&fixture).await;
    let cases = [
        ("by Ben into Cash", (None, ben, cash), 200),
        ("to Ben by the business, forgiven", (ben, None, None), 200),
        ("to Ben by Liza", (ben, liza, None), 200),
        ("by Ben with no account", (None, ben, None), 403),
        ("by Ben to Liza", (liza, ben, None), 403),
        ("by Marco to Liza", (liza, marco, None), 403),
    ];

    for (name, repayment, expected_status) in cases {
        let (lender_id, borrower_id, _) = repayment;
        fixture
            .space
            .create_loan(&build_debt(lender_id, borrower_id, None, 100))
            .await;
        assert_eq!(
            post_as_ben(&fixture, "/repayments", repayment).await,
            expected_status,
            "{name}"
        );
    }
}

#[sqlx::test]
async fn a_borrower_cannot_postpone_a_loan_that_they_recorded(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let body = fixture.build_ben_debt(100);
    fixture
        .ben
        .post(&fixture.space.path("/loans"), &body)
        .await
        .assert_success();

    let path = fixture
        .space
        .path(&format!("/entries/{}", body["id"].as_str().unwrap()));
    let changes = json!({"version": 1, "note": body["note"], "dueDate": "2027-12-31"});
    let response = fixture.ben.put(&path, &changes).await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn a_lender_changes_the_due_date_of_a_loan_that_another_member_recorded(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let loan_id = fixture.borrow_from_ben(100).await;

    let path = fixture.space.path(&format!("/entries/{loan_id}"));
    let changes = json!({"version": 1, "note": "School fees", "dueDate": "2027-12-31"});
    fixture.ben.put(&path, &changes).await.assert_success();

    let page = fixture.space.get_person_loans(fixture.ben.person_id).await;
    assert_eq!(page["pair"]["otherDebt"]["nextDueDate"], "2027-12-31");
}

#[sqlx::test]
async fn a_pair_tells_the_caller_what_they_may_do(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(500).await;
    fixture.borrow_from_ben(100).await;

    let overview = fixture
        .ben
        .get(&fixture.space.path("/loans"))
        .await
        .assert_success();

    let pair = &overview["openPairs"][0];
    assert_eq!(pair["personDebt"]["canRecordRepayment"], true);
    assert_eq!(pair["personDebt"]["canActAsLender"], false);
    assert_eq!(pair["otherDebt"]["canActAsLender"], true);
    assert_eq!(pair["canOffset"], false);
}
