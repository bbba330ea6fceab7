use serde_json::{Value, json};
use sqlx::PgPool;

use super::Club;
use crate::support::{ResponseExt, clubs::build_swap, select_fields};

impl Club {
    /// Swaps Ben's round 3 with Cora's round 4, and returns the request's body.
    pub(super) async fn swap_last_slots(&self) -> Value {
        let body = build_swap((3, self.ben_id), (4, self.cora_id));
        self.post("swaps", &body).await.assert_success();
        body
    }
}

#[sqlx::test]
async fn a_swap_changes_the_order_and_is_listed(pool: PgPool) {
    let club = Club::new(pool).await;

    club.swap_last_slots().await;

    let fields = [
        "firstPerson/name",
        "firstRoundNumber",
        "secondPerson/name",
        "secondRoundNumber",
    ];
    assert_eq!(
        club.list_recipients().await,
        json!(["Ana", "Ana", "Cora", "Ben"])
    );
    assert_eq!(
        select_fields(&club.get_cycle().await["swaps"], &fields),
        json!([["Ben", 3, "Cora", 4]])
    );
}

#[sqlx::test]
async fn a_retried_swap_does_not_swap_back(pool: PgPool) {
    let club = Club::new(pool).await;
    let body = club.swap_last_slots().await;

    club.post("swaps", &body).await.assert_success();

    assert_eq!(
        club.list_recipients().await,
        json!(["Ana", "Ana", "Cora", "Ben"])
    );
}

#[sqlx::test]
async fn an_invalid_swap_is_refused_with_its_cause(pool: PgPool) {
    let club = Club::new(pool).await;
    club.pay_out_first_round().await;

    for (second, code) in [
        ((1, club.ana.person_id), "round_paid_out"),
        ((2, club.cora_id), "club_order_changed"),
        ((3, club.ben_id), "invalid_field"),
        ((5, club.cora_id), "invalid_field"),
    ] {
        let body = build_swap((3, club.ben_id), second);
        club.post("swaps", &body).await.assert_problem(422, code);
    }
}

#[sqlx::test]
async fn a_payout_to_the_holder_before_a_swap_is_refused(pool: PgPool) {
    let club = Club::new(pool).await;
    let body = build_swap((1, club.ana.person_id), (3, club.ben_id));
    club.post("swaps", &body).await.assert_success();

    let response = club.post_payout(1, club.ana.person_id).await;

    response.assert_problem(422, "club_order_changed");
}
