use serde_json::json;
use sqlx::PgPool;

use super::Fixture;
use crate::support::{
    ResponseExt,
    ledger::{collect_values, merge_fields},
    loans::build_debt,
};

#[sqlx::test]
async fn the_running_balance_skips_a_reversed_loan(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(300_000).await;
    let duplicate_id = fixture.lend_to_ben(300_000).await;
    fixture.collect_from_ben(50_000).await;
    fixture
        .space
        .reverse_entry(duplicate_id)
        .await
        .assert_success();

    let history = &fixture.space.get_person_loans(fixture.ben.person_id).await["history"];

    assert_eq!(
        collect_values(history, "/balanceCentavos"),
        json!([250_000, null, 300_000])
    );
    assert_eq!(
        collect_values(history, "/entry/status"),
        json!(["posted", "reversed", "posted"])
    );
}

#[sqlx::test]
async fn open_loans_are_repaid_by_the_earliest_due_date(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(50_000).await;
    let due_loan = merge_fields(
        fixture.build_ben_debt(30_000),
        json!({"dueDate": "2027-03-20"}),
    );
    fixture.space.create_loan(&due_loan).await;
    fixture.collect_from_ben(20_000).await;

    let page = fixture.space.get_person_loans(fixture.ben.person_id).await;

    assert_eq!(
        collect_values(&page["openLoans"], "/outstandingCentavos"),
        json!([10_000, 50_000])
    );
    assert_eq!(page["pair"]["personDebt"]["principalCentavos"], 80_000);
    assert_eq!(page["pair"]["personDebt"]["nextDueDate"], "2027-03-20");
}

#[sqlx::test]
async fn the_next_page_continues_the_running_balance(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    for amount in [100, 20, 3] {
        fixture.lend_to_ben(amount).await;
    }
    let path = format!("/people/{}/loans?limit=2", fixture.ben.person_id);
    let first_page = fixture.space.get_json(&path).await;

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = fixture
        .space
        .get_json(&format!("{path}&cursor={cursor}"))
        .await;

    assert_eq!(
        collect_values(&first_page["history"], "/balanceCentavos"),
        json!([123, 120])
    );
    assert_eq!(
        collect_values(&second_page["history"], "/balanceCentavos"),
        json!([100])
    );
    assert_eq!(second_page["nextCursor"], json!(null));
}

#[sqlx::test]
async fn the_page_of_two_people_excludes_their_loans_with_the_space(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let ben_id = fixture.ben.person_id;
    let liza_id = fixture.space.create_person("Liza").await;
    fixture.lend_to_ben(150_000).await;
    fixture
        .space
        .create_loan(&build_debt(Some(ben_id), Some(liza_id), None, 30_000))
        .await;

    let page = fixture
        .space
        .get_json(&format!("/people/{ben_id}/loans?otherPersonId={liza_id}"))
        .await;

    assert_eq!(page["pair"]["netCentavos"], -30_000);
    assert_eq!(
        collect_values(&page["history"], "/entry/amountCentavos"),
        json!([30_000])
    );
}

#[sqlx::test]
async fn a_person_of_another_space_is_not_found(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let outsider = fixture.app.create_user("Rico").await;

    let path = fixture
        .space
        .path(&format!("/people/{}/loans", outsider.person_id));
    let response = fixture.space.manager.get(&path).await;

    response.assert_problem(404, "not_found");
}
