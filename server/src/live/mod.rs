//! Live events. A change travels by `NOTIFY` to every instance, and there by a broadcast channel to
//! every socket. An event names at most a space; the client refetches what it shows.

mod listener;
mod publisher;
mod socket;

use std::{
    collections::HashSet,
    sync::{Arc, Mutex},
    time::Duration,
};

use serde::{Deserialize, Serialize};
use tokio::sync::{Semaphore, broadcast};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::state::AppState;
pub use listener::start_listener;
pub use publisher::{publish_change, publish_writes, record_write_scope};

/// Also named by `announce_access_change` in the migrations.
const NOTIFY_CHANNEL: &str = "changes";
const BROADCAST_CAPACITY: usize = 4096;
const MAX_SOCKET_COUNT: usize = 5000;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(socket::open_live_socket))
}

/// Whose sockets a change concerns.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Scope {
    Space(Uuid),
    User(Uuid),
    /// Changes may have been lost.
    Everyone,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct Change {
    pub scope: Scope,
    /// The session that made the change. It gets no event, because it refetches after its own writes.
    pub session_id: Option<Uuid>,
}

impl From<Scope> for Change {
    fn from(scope: Scope) -> Self {
        Self {
            scope,
            session_id: None,
        }
    }
}

/// One instance's share of the live events.
pub struct LiveHub {
    unpublished_changes: Mutex<HashSet<Change>>,
    sender: broadcast::Sender<Change>,
    socket_slots: Arc<Semaphore>,
    heartbeat_interval: Duration,
}

impl Default for LiveHub {
    fn default() -> Self {
        Self::new(HEARTBEAT_INTERVAL)
    }
}

impl LiveHub {
    pub fn new(heartbeat_interval: Duration) -> Self {
        Self {
            unpublished_changes: Mutex::default(),
            sender: broadcast::Sender::new(BROADCAST_CAPACITY),
            socket_slots: Arc::new(Semaphore::new(MAX_SOCKET_COUNT)),
            heartbeat_interval,
        }
    }

    fn broadcast_change(&self, change: Change) {
        // Sending fails only when no socket is open.
        self.sender.send(change).ok();
    }
}
