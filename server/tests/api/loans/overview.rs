use serde_json::json;
use sqlx::PgPool;

use super::Fixture;
use crate::support::{
    ResponseExt,
    ledger::{collect_values, merge_fields},
    loans::build_debt,
};

#[sqlx::test]
async fn totals_count_each_person_once_with_their_net_balance(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let marco_id = Some(fixture.space.create_person("Marco").await);
    fixture.lend_to_ben(200_000).await;
    fixture.collect_from_ben(30_000).await;
    fixture.borrow_from_ben(50_000).await;
    fixture
        .space
        .create_loan(&build_debt(marco_id, None, None, 540_000))
        .await;
    let between_people = build_debt(marco_id, Some(fixture.ben.person_id), None, 30_000);
    fixture.space.create_loan(&between_people).await;

    let overview = fixture.space.get_json("/loans").await;

    assert_eq!(
        overview["totals"],
        json!({"owedToSpaceCentavos": 120_000, "owedBySpaceCentavos": 540_000})
    );
}

#[sqlx::test]
async fn open_pairs_are_ordered_by_due_date_and_then_by_balance(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    for (name, amount, due_date) in [
        ("Small", 100, None),
        ("Large", 900, None),
        ("Upcoming", 500, Some("2027-04-01")),
        ("Overdue", 100, Some("2027-03-10")),
    ] {
        let person_id = fixture.space.create_person(name).await;
        let body = build_debt(None, Some(person_id), None, amount);
        fixture
            .space
            .create_loan(&merge_fields(body, json!({"dueDate": due_date})))
            .await;
    }

    let overview = fixture.space.get_json("/loans").await;

    assert_eq!(
        collect_values(&overview["openPairs"], "/person/name"),
        json!(["Overdue", "Upcoming", "Large", "Small"])
    );
}

#[sqlx::test]
async fn a_repaid_pair_is_settled(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(500).await;
    fixture.collect_from_ben(500).await;

    let overview = fixture.space.get_json("/loans").await;

    assert_eq!(overview["openPairs"], json!([]));
    assert_eq!(
        collect_values(&overview["settledPairs"], "/person/name"),
        json!(["Ben"])
    );
}

#[sqlx::test]
async fn equal_opposite_debts_stay_open_as_one_pair(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(500).await;
    fixture.borrow_from_ben(500).await;

    let overview = fixture.space.get_json("/loans").await;

    assert_eq!(
        collect_values(&overview["openPairs"], "/netCentavos"),
        json!([0])
    );
}

#[sqlx::test]
async fn personal_lists_only_the_owners_group_debts_and_does_not_total_them(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let liza_id = fixture.space.create_person("Liza").await;
    fixture.lend_to_ben(150_000).await;
    fixture
        .space
        .create_loan(&build_debt(None, Some(liza_id), None, 700))
        .await;

    let path = format!("/spaces/{}/loans", fixture.ben.personal_space_id);
    let overview = fixture.ben.get(&path).await.assert_success();

    let group_pairs = &overview["groupPairs"];
    assert_eq!(
        collect_values(group_pairs, "/spaceId"),
        json!([fixture.space.id])
    );
    assert_eq!(group_pairs[0]["pair"]["netCentavos"], 150_000);
    assert_eq!(overview["totals"]["owedBySpaceCentavos"], 0);
}

#[sqlx::test]
async fn personal_omits_a_group_that_removed_its_owner(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    fixture.lend_to_ben(150_000).await;
    let member_path = fixture
        .space
        .path(&format!("/members/{}", fixture.ben.person_id));
    fixture
        .space
        .manager
        .delete(&member_path)
        .await
        .assert_success();

    let path = format!("/spaces/{}/loans", fixture.ben.personal_space_id);
    let overview = fixture.ben.get(&path).await.assert_success();

    assert_eq!(overview["groupPairs"], json!([]));
}

#[sqlx::test]
async fn the_overview_names_the_pending_ids_that_it_counts(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let loan = build_debt(None, Some(fixture.ben.person_id), None, 50_000);
    let saved_id = fixture.space.create_loan(&loan).await;

    let path = format!("/loans?pendingIds={saved_id},{}", uuid::Uuid::new_v4());
    let overview = fixture.space.get_json(&path).await;

    assert_eq!(overview["includedPendingIds"], json!([saved_id]));
}
