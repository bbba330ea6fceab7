//! What applies to every request: its id, its log line, and the limits on rate, time and size.

use std::time::Instant;

use anyhow::anyhow;
use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request, State},
    http::{
        HeaderValue,
        header::{CACHE_CONTROL, X_CONTENT_TYPE_OPTIONS},
    },
    middleware::{Next, from_fn, from_fn_with_state},
    response::{IntoResponse, Response},
};
use tower_http::{catch_panic::CatchPanicLayer, set_header::SetResponseHeaderLayer};
use tracing::Instrument;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    live::publish_writes,
    rate_limit::ClientAddress,
    state::AppState,
};

const MAX_BODY_BYTES: usize = 64 * 1024;

/// The last layer is the outermost.
pub fn add_middleware(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    router
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(from_fn_with_state(state.clone(), publish_writes))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow!("the handler panicked")).into_response()
        }))
        .layer(from_fn_with_state(state.clone(), enforce_limits))
        .layer(SetResponseHeaderLayer::if_not_present(
            CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(from_fn(log_request))
}

async fn enforce_limits(
    State(state): State<AppState>,
    client_address: ClientAddress,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    state.rate_limits.all_routes.count_request(client_address)?;
    tokio::time::timeout(state.config.request_timeout, next.run(request))
        .await
        .map_err(|_| ApiError::ServiceUnavailable)
}

/// Logs the route's template, because a path can hold an invite token and a query a search term.
async fn log_request(
    route: Option<MatchedPath>,
    request: Request,
    next: Next,
) -> impl IntoResponse {
    let request_id = Uuid::now_v7().to_string();
    let span = tracing::info_span!(
        "request",
        request_id,
        method = %request.method(),
        route = route.as_ref().map(MatchedPath::as_str),
    );
    let started_at = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;
    tracing::info!(
        parent: &span,
        status = response.status().as_u16(),
        duration_ms = started_at.elapsed().as_secs_f64() * 1000.0,
        "request finished",
    );
    ([("x-request-id", request_id)], response)
}
