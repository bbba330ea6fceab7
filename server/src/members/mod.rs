//! Roles, and the start and end of a membership.

mod handlers;
pub mod lifecycle;
pub mod store;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::set_member_role, handlers::remove_member))
        .routes(routes!(handlers::leave_group))
        .routes(routes!(handlers::delete_group))
}
