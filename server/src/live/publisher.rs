//! Announces committed writes, in batches and outside the request, so that no write waits for it.

use std::{
    collections::HashSet,
    mem,
    sync::{Arc, MutexGuard, OnceLock, PoisonError},
    time::Duration,
};

use axum::{
    extract::{Request, State},
    http::request::Parts,
    middleware::Next,
    response::Response,
};
use serde_json::json;
use uuid::Uuid;

use super::{Change, NOTIFY_CHANNEL, Scope};
use crate::state::AppState;

const BATCH_DELAY: Duration = Duration::from_millis(50);
const RETRY_DELAY: Duration = Duration::from_secs(1);

/// A request extension that the authorization extractors fill.
#[derive(Clone, Default)]
struct WriteScope(Arc<OnceLock<Change>>);

/// Names what the request changes if it is a write and succeeds.
pub fn record_write_scope(parts: &Parts, scope: Scope, session_id: Uuid) {
    if let Some(WriteScope(change)) = parts.extensions.get() {
        change.get_or_init(|| Change {
            scope,
            session_id: Some(session_id),
        });
    }
}

/// A middleware that publishes every successful write, so that no handler has to.
pub async fn publish_writes(
    State(state): State<AppState>,
    mut request: Request,
    next: Next,
) -> Response {
    if request.method().is_safe() {
        return next.run(request).await;
    }
    let write_scope = WriteScope::default();
    request.extensions_mut().insert(write_scope.clone());
    let response = next.run(request).await;
    if let Some(change) = write_scope.0.get()
        && response.status().is_success()
    {
        publish_change(&state, *change);
    }
    response
}

/// Call it after the commit.
pub fn publish_change(state: &AppState, change: Change) {
    let mut changes = lock_unpublished_changes(state);
    if changes.is_empty() {
        tokio::spawn(publish_batch(state.clone()));
    }
    changes.insert(change);
}

fn lock_unpublished_changes(state: &AppState) -> MutexGuard<'_, HashSet<Change>> {
    let changes = state.live_hub.unpublished_changes.lock();
    changes.unwrap_or_else(PoisonError::into_inner)
}

async fn publish_batch(state: AppState) {
    tokio::time::sleep(BATCH_DELAY).await;
    let changes = mem::take(&mut *lock_unpublished_changes(&state));
    let payloads: Vec<String> = changes
        .iter()
        .map(|change| json!(change).to_string())
        .collect();
    let result = sqlx::query!(
        "SELECT FROM unnest($2::text[]) AS payload, pg_notify($1, payload)",
        NOTIFY_CHANNEL,
        &payloads,
    )
    .execute(&state.pool)
    .await;
    if let Err(error) = result
        && !state.pool.is_closed()
    {
        tracing::warn!(%error, "cannot publish live events");
        tokio::time::sleep(RETRY_DELAY).await;
        for change in changes {
            publish_change(&state, change);
        }
    }
}
