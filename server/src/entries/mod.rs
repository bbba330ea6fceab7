//! The routes that record, list, edit, undo and reverse entries. The `ledger` does the writing.

mod create;
mod detail;
mod filter;
mod list;
mod removal;
mod search;
mod suggestions;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list::list_entries, create::create_entry))
        .routes(routes!(detail::get_entry, detail::update_entry))
        .routes(routes!(removal::undo_entry))
        .routes(routes!(removal::reverse_entry))
        .routes(routes!(suggestions::list_suggestions))
}
