//! Bills and receivables that repeat.
//!
//! The first occurrence is the entry that the user saves; a job creates the later ones. Every
//! write holds the space lock.

mod first_occurrence;
mod handlers;
mod job;
mod recurrence;
mod store;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
pub use first_occurrence::start_repeating;
pub use job::create_due_occurrences;
pub use recurrence::Recurrence;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_repeating_bills))
        .routes(routes!(
            handlers::update_repeating_bill,
            handlers::stop_repeating_bill
        ))
}
