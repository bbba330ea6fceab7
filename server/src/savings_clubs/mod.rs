//! Rotating savings clubs (paluwagan).
//!
//! Contributions and payouts are transfers with the outside. What is paid follows from the active
//! ones, so an undo or a reversal changes no row of this module.

mod cycle;
mod lifecycle;
mod overview;
mod postings;
mod store;
mod swaps;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
pub use cycle::UnpaidContribution;
pub use store::{check_club_removal, list_unpaid_contributions};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(overview::get_savings_club))
        .routes(routes!(overview::get_club_cycle))
        .routes(routes!(lifecycle::create_club_cycle))
        .routes(routes!(lifecycle::finish_club_cycle))
        .routes(routes!(postings::create_club_contribution))
        .routes(routes!(postings::create_club_payout))
        .routes(routes!(swaps::swap_club_slots))
}
