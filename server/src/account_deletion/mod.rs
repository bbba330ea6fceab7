//! Deleting a user's account.

mod erase;
mod plan;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(plan::get_deletion_plan))
        .routes(routes!(erase::delete_me))
}
