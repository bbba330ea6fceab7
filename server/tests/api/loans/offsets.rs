use serde_json::Value;
use sqlx::PgPool;

use super::Fixture;
use crate::support::{ResponseExt, ledger::parse_id, loans::build_debt};

/// Ben owes the business `ben_debt`, and the business owes him `space_debt`.
async fn create_opposite_debts(pool: PgPool, ben_debt: i64, space_debt: i64) -> Fixture {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(ben_debt).await;
    fixture.borrow_from_ben(space_debt).await;
    fixture
}

fn build_offset(fixture: &Fixture, amount: i64) -> Value {
    build_debt(None, Some(fixture.ben.person_id), None, amount)
}

async fn get_both_debts(fixture: &Fixture) -> [i64; 2] {
    let page = fixture.space.get_person_loans(fixture.ben.person_id).await;
    ["personDebt", "otherDebt"]
        .map(|debt| page["pair"][debt]["outstandingCentavos"].as_i64().unwrap())
}

#[sqlx::test]
async fn an_offset_reduces_both_debts_and_moves_no_money(pool: PgPool) {
    let fixture = create_opposite_debts(pool, 150_000, 40_000).await;

    fixture
        .space
        .post_offset(&build_offset(&fixture, 40_000))
        .await
        .assert_success();

    assert_eq!(get_both_debts(&fixture).await, [110_000, 0]);
    assert_eq!(fixture.get_cash().await, 890_000);
}

#[sqlx::test]
async fn an_offset_of_more_than_the_smaller_debt_is_refused(pool: PgPool) {
    let fixture = create_opposite_debts(pool, 150_000, 40_000).await;

    let response = fixture
        .space
        .post_offset(&build_offset(&fixture, 40_001))
        .await;

    let problem = response.assert_problem(422, "repayment_exceeds_debt");
    assert_eq!(problem["outstandingCentavos"], 40_000);
}

#[sqlx::test]
async fn reversing_one_side_of_an_offset_restores_both_debts(pool: PgPool) {
    let fixture = create_opposite_debts(pool, 150_000, 40_000).await;
    let offset = fixture
        .space
        .post_offset(&build_offset(&fixture, 40_000))
        .await
        .assert_success();

    let second_side_id = parse_id(&offset["entries"][1]["id"]);
    fixture
        .space
        .reverse_entry(second_side_id)
        .await
        .assert_success();

    assert_eq!(get_both_debts(&fixture).await, [150_000, 40_000]);
}

#[sqlx::test]
async fn the_party_who_is_left_owing_cannot_offset(pool: PgPool) {
    let fixture = create_opposite_debts(pool, 150_000, 40_000).await;

    let path = fixture.space.path("/loan-offsets");
    let response = fixture
        .ben
        .post(&path, &build_offset(&fixture, 40_000))
        .await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn the_party_who_is_left_owed_can_offset(pool: PgPool) {
    let fixture = create_opposite_debts(pool, 40_000, 150_000).await;

    let path = fixture.space.path("/loan-offsets");
    fixture
        .ben
        .post(&path, &build_offset(&fixture, 40_000))
        .await
        .assert_success();

    assert_eq!(get_both_debts(&fixture).await, [0, 110_000]);
}
