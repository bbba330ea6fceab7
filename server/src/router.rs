use axum::Router;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{error::ApiError, middleware::add_middleware, openapi, state::AppState};

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::build_base_document())
        .merge(crate::account_deletion::routes())
        .merge(crate::accounts::routes())
        .merge(crate::activity::routes())
        .merge(crate::auth::routes())
        .merge(crate::bills::routes())
        .merge(crate::categories::routes())
        .merge(crate::entries::routes())
        .merge(crate::exports::routes())
        .merge(crate::health::routes())
        .merge(crate::home::routes())
        .merge(crate::invites::routes())
        .merge(crate::live::routes())
        .merge(crate::loans::routes())
        .merge(crate::members::routes())
        .merge(crate::notifications::routes())
        .merge(crate::payroll::routes())
        .merge(crate::people::routes())
        .merge(crate::profit_shares::routes())
        .merge(crate::quick_actions::routes())
        .merge(crate::receipts::routes())
        .merge(crate::repeating_bills::routes())
        .merge(crate::reports::routes())
        .merge(crate::savings_clubs::routes())
        .merge(crate::spaces::routes())
        .merge(crate::spending_limits::routes())
        .merge(crate::time_zone::routes())
        .merge(crate::users::routes())
}

pub fn build_router(state: AppState) -> Router {
    let router = Router::from(collect_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed);
    add_middleware(router, &state).with_state(state)
}

pub fn build_openapi() -> OpenApi {
    openapi::complete_operations(collect_routes().into_openapi())
}
