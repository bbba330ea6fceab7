//! Profit shares: one posting with a payout entry for each partner. They are not expenses.

mod create;
mod history;
mod preview;
mod split;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            history::list_profit_shares,
            create::create_profit_share
        ))
        .routes(routes!(preview::get_shareable_profit))
        .routes(routes!(preview::preview_profit_share))
}
