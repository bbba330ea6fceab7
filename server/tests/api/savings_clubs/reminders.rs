use serde_json::{Value, json};
use sqlx::PgPool;

use super::Club;
use crate::support::{Client, ResponseExt, select_fields};

/// The clock is past 09:00 on the day of round 1, so the list begins at round 2.
async fn list_upcoming(user: &Client) -> Value {
    let alerts = user.get("/me/alerts").await.assert_success();
    select_fields(&alerts["upcomingReminders"], &["fireAt", "amountCentavos"])
}

#[sqlx::test]
async fn a_member_is_reminded_at_nine_of_what_an_advance_leaves_unpaid(pool: PgPool) {
    let club = Club::new(pool).await;
    list_upcoming(&club.ana).await;

    club.create_contribution(club.ana.person_id, 230_000).await;

    assert_eq!(
        list_upcoming(&club.ana).await,
        json!([
            ["2027-03-29T01:00:00Z", 70_000],
            ["2027-04-05T01:00:00Z", 100_000]
        ])
    );
}

#[sqlx::test]
async fn a_manager_is_reminded_of_each_round_that_anyone_has_yet_to_pay(pool: PgPool) {
    let club = Club::new(pool).await;

    club.create_contribution(club.ana.person_id, 400_000).await;
    club.create_contribution(club.ben_id, 150_000).await;
    club.create_contribution(club.cora_id, 150_000).await;

    assert_eq!(
        list_upcoming(&club.group.manager).await,
        json!([["2027-04-05T01:00:00Z", null]])
    );
}

#[sqlx::test]
async fn finishing_a_cycle_removes_its_reminders(pool: PgPool) {
    let club = Club::new(pool).await;
    list_upcoming(&club.ana).await;

    club.finish_cycle().await;

    assert_eq!(list_upcoming(&club.ana).await, json!([]));
}
