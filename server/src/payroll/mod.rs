//! Pay rules and their pay days.
//!
//! A pay day is open until it is confirmed or skipped. Rules and open pay days are visible only to
//! managers and the payee; confirmed pay is a ledger entry that every member reads.

mod calculation;
mod history;
mod overview;
mod pay_days;
mod rule;
mod rule_handlers;
mod store;
mod terms;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
pub use rule::OpenPayDay;
pub use store::{end_pay_rules_of_person, list_open_pay_days, reopen_pay_days};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(overview::get_payroll))
        .routes(routes!(history::list_pay_history))
        .routes(routes!(rule_handlers::preview_pay_dates))
        .routes(routes!(rule_handlers::create_pay_rule))
        .routes(routes!(
            rule_handlers::update_pay_rule,
            rule_handlers::end_pay_rule
        ))
        .routes(routes!(pay_days::confirm_pay_day))
        .routes(routes!(pay_days::skip_pay_day))
        .routes(routes!(pay_days::restore_pay_day))
}
