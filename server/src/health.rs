//! Probes for a load balancer or an orchestrator.

use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiResult, state::AppState};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .routes(routes!(check_readiness))
}

/// Check that the process is running
#[utoipa::path(get, path = "/health", tag = "operation", security(()), responses((status = OK)))]
async fn check_health() {}

/// Check that the database is reachable
#[utoipa::path(get, path = "/ready", tag = "operation", security(()), responses((status = OK)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<()> {
    sqlx::query!("SELECT 1 AS one")
        .fetch_one(&state.pool)
        .await?;
    Ok(())
}
