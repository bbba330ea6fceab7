//! Receives the changes of every instance and hands them to this instance's sockets.

use std::{convert::Infallible, time::Duration};

use anyhow::Context;
use sqlx::postgres::PgListener;
use tokio::time::{sleep, timeout};

use super::{NOTIFY_CHANNEL, Scope};
use crate::state::AppState;

/// After this much silence a query tests the connection, which can die without being closed.
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);
const PROBE_TIMEOUT: Duration = Duration::from_secs(5);
const RECONNECT_DELAY: Duration = Duration::from_millis(500);

/// Returns once the instance is listening. It holds one connection until the pool closes.
pub async fn start_listener(state: AppState) -> sqlx::Result<()> {
    let mut listener = connect_listener(&state).await?;
    tokio::spawn(async move {
        loop {
            let Err(error) = forward_changes(&state, listener).await;
            tracing::warn!(%error, "the LISTEN connection ended");
            let Some(next_listener) = reconnect_listener(&state).await else {
                return;
            };
            listener = next_listener;
            state.live_hub.broadcast_change(Scope::Everyone.into());
        }
    });
    Ok(())
}

async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener.listen(NOTIFY_CHANNEL).await?;
    Ok(listener)
}

/// Returns `None` once the pool is closed.
async fn reconnect_listener(state: &AppState) -> Option<PgListener> {
    while !state.pool.is_closed() {
        sleep(RECONNECT_DELAY).await;
        if let Ok(listener) = connect_listener(state).await {
            return Some(listener);
        }
    }
    None
}

async fn forward_changes(state: &AppState, mut listener: PgListener) -> anyhow::Result<Infallible> {
    loop {
        // Unlike `recv`, `try_recv` reports a lost connection, and so the changes lost with it.
        let Ok(received) = timeout(IDLE_TIMEOUT, listener.try_recv()).await else {
            let probe = sqlx::query("SELECT").execute(&mut listener);
            timeout(PROBE_TIMEOUT, probe).await??;
            continue;
        };
        let notification = received?.context("the database closed the connection")?;
        let change = serde_json::from_str(notification.payload())?;
        state.live_hub.broadcast_change(change);
    }
}
