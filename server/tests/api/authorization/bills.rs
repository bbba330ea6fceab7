use kaha_server::membership::Role;

use super::{ADD, Caller, Expectations, Fixture, MANAGE, VIEW};
use crate::support::bills::build_repeating_bill;

pub const EXPECTATIONS: Expectations = &[
    ("get_bill_overview", VIEW),
    ("list_bills", VIEW),
    ("list_repeating_bills", VIEW),
    ("create_bill_payment", ADD),
    ("create_customer_payment", ADD),
    ("update_repeating_bill", ADD),
    ("stop_repeating_bill", ADD),
    ("cancel_bill", MANAGE),
];

pub async fn create_records(fixture: &mut Fixture) {
    let author = fixture.get_client(Caller::Member(Role::Add));
    let bill = build_repeating_bill("monthly", "2027-03-31");
    let id = fixture.group.with_caller(author).create_entry(&bill).await;
    fixture.set_parameter("repeatingBillId", id);
}
