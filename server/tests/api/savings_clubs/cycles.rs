use kaha_server::membership::Role;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::Club;
use crate::support::{
    ResponseExt, TestApp,
    clubs::build_cycle,
    ledger::{collect_values, merge_fields},
};

#[sqlx::test]
async fn four_slots_at_500_give_four_weekly_rounds_of_2000(pool: PgPool) {
    let cycle = Club::new(pool).await.get_cycle().await;

    assert_eq!(cycle["payoutCentavos"], 200_000);
    assert_eq!(
        collect_values(&cycle["rounds"], "/date"),
        json!(["2027-03-15", "2027-03-22", "2027-03-29", "2027-04-05"])
    );
    assert_eq!(
        collect_values(&cycle["participants"], "/roundDueCentavos"),
        json!([100_000, 50_000, 50_000])
    );
}

#[sqlx::test]
async fn a_viewer_sees_the_same_club_as_a_manager(pool: PgPool) {
    let club = Club::new(pool).await;
    club.pay_out_first_round().await;
    let viewer = club
        .app
        .create_member(&club.group, "Liza", Role::View)
        .await;

    let response = club
        .group
        .with_caller(&viewer)
        .get_json("/savings-club")
        .await;

    assert_eq!(response["cycle"], club.get_cycle().await);
}

#[sqlx::test]
async fn a_lot_shuffles_the_slots_once(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;
    let ben_id = group.create_person("Ben").await;
    // The draw returns this order once in 10^17 runs.
    let person_ids = [[group.manager.person_id; 30], [ben_id; 30]].concat();
    let body = merge_fields(build_cycle(&person_ids), json!({"orderMethod": "drawn"}));
    group.create_cycle(&body).await;
    let club = group.get_json("/savings-club").await;

    group.create_cycle(&body).await;

    let cycle = &club["cycle"];
    assert_ne!(
        collect_values(&cycle["rounds"], "/recipient/id"),
        json!(person_ids)
    );
    assert_eq!(
        collect_values(&cycle["participants"], "/roundDueCentavos"),
        json!([1_500_000, 1_500_000])
    );
    assert_eq!(group.get_json("/savings-club").await, club);
}

#[sqlx::test]
async fn invalid_terms_are_refused_at_their_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let former_member = app.create_member(&group, "Ana", Role::Add).await;
    group.remove_member(&former_member).await;
    let id = group.manager.person_id;

    for (field, value) in [
        ("personIds", json!([id])),
        ("personIds", json!(vec![id; 61])),
        ("personIds", json!([id, Uuid::new_v4()])),
        ("personIds", json!([id, former_member.person_id])),
        ("contributionCentavos", json!(0)),
        ("contributionCentavos", json!(50_000_000_000_i64)),
        ("startDate", json!("9999-01-01")),
    ] {
        let body = merge_fields(build_cycle(&[id, id]), json!({field: value}));
        let response = group.post_cycle(&body).await;
        assert_eq!(
            response.assert_problem(422, "invalid_field")["field"],
            field
        );
    }
}

#[sqlx::test]
async fn a_personal_space_has_no_club(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;

    let response = space
        .post_cycle(&build_cycle(&[space.manager.person_id; 2]))
        .await;

    response.assert_problem(422, "group_required");
}

#[sqlx::test]
async fn a_second_active_cycle_is_refused(pool: PgPool) {
    let club = Club::new(pool).await;

    let response = club
        .group
        .post_cycle(&build_cycle(&[club.ben_id, club.cora_id]))
        .await;

    response.assert_problem(422, "club_cycle_active");
}

#[sqlx::test]
async fn the_next_cycle_starts_at_zero_and_the_earlier_one_stays_readable(pool: PgPool) {
    let club = Club::new(pool).await;
    club.create_contribution(club.ben_id, 50_000).await;
    club.finish_cycle().await;

    club.group
        .create_cycle(&build_cycle(&[club.cora_id, club.ben_id]))
        .await;

    let response = club.group.get_json("/savings-club").await;
    let earlier_cycle = club
        .group
        .get_json(&format!("/club-cycles/{}", club.cycle_id))
        .await;
    assert_eq!(response["cycle"]["number"], 2);
    assert_eq!(
        collect_values(&response["earlierCycles"], "/number"),
        json!([1])
    );
    assert_eq!(
        club.list_totals().await,
        json!([["Cora", 0, 0], ["Ben", 0, 0]])
    );
    assert_eq!(earlier_cycle["participants"][1]["paidCentavos"], 50_000);
}

#[sqlx::test]
async fn a_finished_cycle_no_longer_changes(pool: PgPool) {
    let club = Club::new(pool).await;
    let entry_id = club.create_contribution(club.ben_id, 50_000).await;
    club.finish_cycle().await;

    for request in [
        club.post_contribution(club.ben_id, 50_000),
        club.post_payout(1, club.ana.person_id),
        club.group.undo_entry(entry_id),
        club.group.reverse_entry(entry_id),
    ] {
        request.await.assert_problem(422, "club_cycle_finished");
    }
}

#[sqlx::test]
async fn linking_a_person_moves_their_slots_and_contributions(pool: PgPool) {
    let club = Club::new(pool).await;
    club.create_contribution(club.ben_id, 30_000).await;
    let path = club.group.path(&format!("/people/{}/link", club.ben_id));

    let body = json!({"memberPersonId": club.ana.person_id});
    club.group.manager.post(&path, &body).await.assert_success();

    assert_eq!(
        club.list_recipients().await,
        json!(["Ana", "Ana", "Ana", "Cora"])
    );
    assert_eq!(
        club.list_totals().await,
        json!([["Ana", 30_000, 0], ["Cora", 0, 0]])
    );
}

#[sqlx::test]
async fn deleting_the_group_deletes_its_club(pool: PgPool) {
    let club = Club::new(pool).await;
    club.pay_out_first_round().await;
    club.swap_last_slots().await;
    club.group.remove_member(&club.ana).await;

    club.group
        .manager
        .delete(&club.group.path(""))
        .await
        .assert_success();

    let tables = club
        .app
        .find_tables_containing(&club.cycle_id.to_string())
        .await;
    assert!(tables.is_empty(), "{tables:?}");
}
