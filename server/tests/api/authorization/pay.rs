use kaha_server::membership::Role;

use super::{Caller, Expectations, Fixture, MANAGE, VIEW};
use crate::support::{ledger::TODAY, pay::build_fixed_terms};

pub const EXPECTATIONS: Expectations = &[
    ("get_payroll", VIEW),
    ("list_pay_history", VIEW),
    ("get_shareable_profit", VIEW),
    ("list_profit_shares", VIEW),
    ("preview_pay_dates", MANAGE),
    ("create_pay_rule", MANAGE),
    ("update_pay_rule", MANAGE),
    ("end_pay_rule", MANAGE),
    ("confirm_pay_day", MANAGE),
    ("skip_pay_day", MANAGE),
    ("restore_pay_day", MANAGE),
    ("preview_profit_share", MANAGE),
    ("create_profit_share", MANAGE),
];

pub async fn create_records(fixture: &mut Fixture) {
    let payee_id = fixture.get_client(Caller::Member(Role::Add)).person_id;
    let terms = build_fixed_terms(400_000, "monthly", TODAY);
    let pay_rule_id = fixture.group.create_pay_rule(payee_id, &terms).await;
    fixture.set_parameter("payRuleId", pay_rule_id);
    fixture.set_parameter("frequency", "monthly");
    fixture.set_parameter("startDate", TODAY);
    fixture.set_parameter("month", "2027-03");
    fixture.set_parameter("amountCentavos", 100);
    fixture.set_parameter("rates", 10_000);
}
