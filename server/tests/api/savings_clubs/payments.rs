use axum_test::TestRequest;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::Club;
use crate::support::{
    Client, ResponseExt,
    clubs::build_contribution,
    files::read_csv_column,
    ledger::{collect_values, merge_fields, parse_id},
    select_fields,
};

impl Club {
    /// `caller` records ₱200 of Ben's contribution as covered by `lender_id`.
    fn post_cover(&self, caller: &Client, lender_id: Uuid) -> TestRequest {
        let body = merge_fields(
            build_contribution(self.cash_id, self.ben_id, 20_000),
            json!({"coveredByPersonId": lender_id}),
        );
        self.group
            .with_caller(caller)
            .post_to_cycle(self.cycle_id, "contributions", &body)
    }
}

#[sqlx::test]
async fn a_whole_cycle_leaves_no_profit_no_cash_and_only_the_loan(pool: PgPool) {
    let club = Club::new(pool).await;
    let (ana_id, ben_id, cora_id) = (club.ana.person_id, club.ben_id, club.cora_id);
    club.post_cover(&club.ana, ana_id).await.assert_success();

    for (round_number, recipient_id, ben_amount) in [
        (1, ana_id, 30_000),
        (2, ana_id, 50_000),
        (3, ben_id, 50_000),
        (4, cora_id, 50_000),
    ] {
        club.create_contribution(ana_id, 100_000).await;
        club.create_contribution(ben_id, ben_amount).await;
        club.create_contribution(cora_id, 50_000).await;
        club.post_payout(round_number, recipient_id)
            .await
            .assert_success();
    }

    assert_eq!(
        club.list_totals().await,
        json!([
            ["Ana", 400_000, 400_000],
            ["Ben", 200_000, 200_000],
            ["Cora", 200_000, 200_000]
        ])
    );
    assert_eq!(club.group.get_balance(club.cash_id).await, 0);
    let home = club.group.get_json("/home").await;
    for figure in ["salesCentavos", "incomeCentavos", "spendingCentavos"] {
        assert_eq!(home[figure], 0, "{figure}");
    }
    let loans = club.group.get_json("/entries?types=loan").await;
    assert_eq!(
        select_fields(
            &loans["entries"],
            &["lender/name", "borrower/name", "amountCentavos"]
        ),
        json!([["Ana", "Ben", 20_000]])
    );
}

#[sqlx::test]
async fn more_than_the_rest_of_the_cycle_is_refused_with_that_figure(pool: PgPool) {
    let club = Club::new(pool).await;
    club.create_contribution(club.ben_id, 130_000).await;

    let response = club.post_contribution(club.ben_id, 70_001).await;

    let problem = response.assert_problem(422, "contribution_exceeds_cycle");
    assert_eq!(problem["remainingCentavos"], 70_000);
}

#[sqlx::test]
async fn a_person_with_no_slot_cannot_contribute(pool: PgPool) {
    let club = Club::new(pool).await;

    let response = club
        .post_contribution(club.group.manager.person_id, 100)
        .await;

    assert_eq!(
        response.assert_problem(422, "invalid_field")["field"],
        "personId"
    );
}

#[sqlx::test]
async fn a_retried_contribution_counts_once(pool: PgPool) {
    let club = Club::new(pool).await;
    let body = build_contribution(club.cash_id, club.ben_id, 200_000);
    club.post("contributions", &body).await.assert_success();

    club.post("contributions", &body).await.assert_success();

    let id = parse_id(&body["id"]);
    let response = club
        .group
        .get_json(&format!("/savings-club?pendingIds={id}"))
        .await;
    assert_eq!(
        response["cycle"]["participants"][1]["paidCentavos"],
        200_000
    );
    assert_eq!(response["includedPendingIds"], json!([id]));
}

#[sqlx::test]
async fn the_add_role_cannot_record_a_cover_between_two_other_people(pool: PgPool) {
    let club = Club::new(pool).await;

    let response = club.post_cover(&club.ana, club.cora_id).await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn nobody_covers_their_own_contribution(pool: PgPool) {
    let club = Club::new(pool).await;

    let response = club.post_cover(&club.group.manager, club.ben_id).await;

    assert_eq!(
        response.assert_problem(422, "invalid_field")["field"],
        "coveredByPersonId"
    );
}

#[sqlx::test]
async fn undoing_a_covered_contribution_deletes_its_loan(pool: PgPool) {
    let club = Club::new(pool).await;
    let posting = club
        .post_cover(&club.group.manager, club.cora_id)
        .await
        .assert_success();

    club.group
        .undo_entry(parse_id(&posting["id"]))
        .await
        .assert_success();

    assert_eq!(club.list_totals().await[1], json!(["Ben", 0, 0]));
    assert_eq!(club.group.get_json("/entries").await["entries"], json!([]));
}

#[sqlx::test]
async fn a_reversed_contribution_is_unpaid_again(pool: PgPool) {
    let club = Club::new(pool).await;
    let entry_id = club.create_contribution(club.ben_id, 50_000).await;

    club.group.reverse_entry(entry_id).await.assert_success();

    assert_eq!(club.list_totals().await[1], json!(["Ben", 0, 0]));
}

#[sqlx::test]
async fn a_payout_needs_the_funds(pool: PgPool) {
    let club = Club::new(pool).await;
    club.create_contribution(club.ben_id, 50_000).await;

    let response = club.post_payout(1, club.ana.person_id).await;

    assert_eq!(
        response.assert_problem(422, "insufficient_funds")["requiredCentavos"],
        200_000
    );
}

#[sqlx::test]
async fn two_simultaneous_payouts_of_a_round_post_once(pool: PgPool) {
    let club = Club::new(pool).await;
    club.create_contribution(club.ana.person_id, 400_000).await;

    let post_payout = async || club.post_payout(1, club.ana.person_id).await;
    tokio::join!(post_payout(), post_payout());

    assert_eq!(club.group.get_balance(club.cash_id).await, 200_000);
}

#[sqlx::test]
async fn rounds_are_paid_out_in_order(pool: PgPool) {
    let club = Club::new(pool).await;
    club.pay_out_first_round().await;

    let response = club.post_payout(3, club.ben_id).await;

    assert_eq!(
        response.assert_problem(422, "earlier_round_open")["roundNumber"],
        2
    );
}

#[sqlx::test]
async fn a_reversed_payout_can_be_recorded_again(pool: PgPool) {
    let club = Club::new(pool).await;
    let entry_id = club.pay_out_first_round().await;
    club.group.reverse_entry(entry_id).await.assert_success();

    let posting = club
        .post_payout(1, club.ana.person_id)
        .await
        .assert_success();

    assert_eq!(
        collect_values(&club.get_cycle().await["rounds"], "/payoutEntryId"),
        json!([posting["id"], null, null, null])
    );
}

#[sqlx::test]
async fn export_all_has_the_rounds_payments_and_swaps(pool: PgPool) {
    let club = Club::new(pool).await;
    club.post_cover(&club.ana, club.ana.person_id)
        .await
        .assert_success();
    club.pay_out_first_round().await;
    club.swap_last_slots().await;

    let archive = club.ana.download_file(&club.group.path("/export")).await;

    let read_column = |file_name, column| read_csv_column(&archive, file_name, column);
    assert_eq!(
        read_column("club_rounds.csv", "recipient"),
        ["Ana", "Ana", "Cora", "Ben"]
    );
    assert_eq!(
        read_column("club_payments.csv", "amount"),
        ["200.00", "4000.00", "2000.00"]
    );
    assert_eq!(
        read_column("club_payments.csv", "covered_by"),
        ["Ana", "", ""]
    );
    assert_eq!(
        read_column("club_swaps.csv", "swapped_at"),
        ["2027-03-15 10:00:00"]
    );
}

#[sqlx::test]
async fn an_alert_names_whose_contribution_or_payout_it_is(pool: PgPool) {
    let club = Club::new(pool).await;
    club.create_contribution(club.ana.person_id, 100_000).await;
    club.create_contribution(club.ben_id, 100_000).await;
    let payout = club.post_payout(1, club.ana.person_id).await;
    payout.assert_success();

    let inbox = club.ana.get("/me/notifications").await.assert_success();

    assert_eq!(
        collect_values(&inbox["items"], "/subject/clubPayment"),
        json!([
            {"isPayout": true, "personName": "Ana"},
            {"isPayout": false, "personName": "Ben"},
            {"isPayout": false, "personName": "Ana"}
        ])
    );
}
