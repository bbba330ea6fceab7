use axum::Router;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{error::ApiError, openapi, state::AppState};

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::build_base_document()).merge(crate::health::routes())
}

pub fn build_router(state: AppState) -> Router {
    Router::from(collect_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .with_state(state)
}

pub fn build_openapi() -> OpenApi {
    openapi::complete_operations(collect_routes().into_openapi())
}
