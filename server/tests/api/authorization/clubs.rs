use super::{ADD, Expectations, Fixture, MANAGE, VIEW};
use crate::support::clubs::build_cycle;

pub const EXPECTATIONS: Expectations = &[
    ("get_savings_club", VIEW),
    ("get_club_cycle", VIEW),
    ("create_club_contribution", ADD),
    ("create_club_cycle", MANAGE),
    ("create_club_payout", MANAGE),
    ("swap_club_slots", MANAGE),
    ("finish_club_cycle", MANAGE),
];

pub async fn create_records(fixture: &mut Fixture) {
    let body = build_cycle(&[fixture.group.manager.person_id; 2]);
    let cycle_id = fixture.group.create_cycle(&body).await;
    fixture.set_parameter("cycleId", cycle_id);
}
