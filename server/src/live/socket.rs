//! One client's WebSocket.

use std::time::Duration;

use axum::{
    extract::{
        State,
        ws::{
            CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code,
            rejection::WebSocketUpgradeRejection,
        },
    },
    response::Response,
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Change, Scope};
use crate::{
    auth::session::CurrentUser,
    error::{ApiError, ApiResult},
    state::AppState,
};

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
/// Two unanswered pings.
const CLIENT_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_MESSAGE_BYTES: usize = 2048;
const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;

/// The client's first and only message.
#[derive(Deserialize, ToSchema)]
pub struct LiveAuthentication {
    token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    /// Refetch everything. Sent after authentication, after a gap, and when the user's own
    /// memberships, invitations or profile change.
    Stale,
    /// Refetch the records of this space, and the inbox.
    #[serde(rename_all = "camelCase")]
    SpaceChanged { space_id: Uuid },
    /// Sent every 25 seconds.
    Heartbeat,
}

/// Open the WebSocket of live events
///
/// The request has no body: the client sends it as its first message, within 10 seconds. Each
/// message from the server is a `LiveEvent`. Close code 4401 means that the session is not valid.
#[utoipa::path(get, path = "/live", tag = "notifications", security(()),
    request_body = LiveAuthentication, responses((status = SWITCHING_PROTOCOLS, body = LiveEvent)))]
pub async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(ApiError::malformed_request)?;
    let slot = (state.live_hub.socket_slots.clone())
        .try_acquire_owned()
        .map_err(|_| ApiError::ServiceUnavailable)?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            let code = match serve_socket(&state, &mut socket).await {
                Ok(()) => close_code::NORMAL,
                Err(ApiError::Unauthorized) => UNAUTHORIZED_CLOSE_CODE,
                Err(_) => close_code::AGAIN,
            };
            let reason = "".into();
            let close = Message::Close(Some(CloseFrame { code, reason }));
            // The client may be gone already.
            send_message(&mut socket, close).await.ok();
            drop(slot);
        }))
}

async fn serve_socket(state: &AppState, socket: &mut WebSocket) -> ApiResult<()> {
    let Ok(Some(Ok(message))) = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await else {
        return Ok(());
    };
    let LiveAuthentication { token } =
        serde_json::from_slice(&message.into_data()).map_err(|_| ApiError::Unauthorized)?;
    // Subscribing before the spaces are read leaves no moment in which a change is missed.
    let mut changes = state.live_hub.sender.subscribe();
    let user = CurrentUser::from_token(state, &token).await?;
    let mut subscriber = Subscriber {
        user,
        space_ids: load_space_ids(state, user).await?,
    };
    send_event(socket, LiveEvent::Stale).await?;

    let mut last_received_at = Instant::now();
    let heartbeat_interval = state.live_hub.heartbeat_interval;
    let mut heartbeat = interval_at(last_received_at + heartbeat_interval, heartbeat_interval);
    loop {
        tokio::select! {
            change = changes.recv() => {
                // The channel never closes, so an error means that this receiver lagged.
                let change = change.unwrap_or(Scope::Everyone.into());
                if let Some(event) = subscriber.select_event(state, change).await? {
                    send_event(socket, event).await?;
                }
            }
            message = socket.recv() => match message {
                Some(Ok(Message::Ping(_) | Message::Pong(_))) => last_received_at = Instant::now(),
                _ => return Ok(()),
            },
            _ = heartbeat.tick() => {
                if last_received_at.elapsed() > CLIENT_IDLE_TIMEOUT {
                    return Ok(());
                }
                // JavaScript answers a ping but cannot observe it, so it also gets an event.
                send_message(socket, Message::Ping(Default::default())).await?;
                send_event(socket, LiveEvent::Heartbeat).await?;
            }
        }
    }
}

struct Subscriber {
    user: CurrentUser,
    space_ids: Vec<Uuid>,
}

impl Subscriber {
    /// Checks the session and the memberships again before every event.
    async fn select_event(
        &mut self,
        state: &AppState,
        change: Change,
    ) -> ApiResult<Option<LiveEvent>> {
        let is_relevant = match change.scope {
            Scope::Space(space_id) => self.space_ids.contains(&space_id),
            Scope::User(user_id) => user_id == self.user.id,
            Scope::Everyone => true,
        };
        if !is_relevant || change.session_id == Some(self.user.session_id) {
            return Ok(None);
        }
        self.space_ids = load_space_ids(state, self.user).await?;
        Ok(Some(match change.scope {
            Scope::Space(space_id) if self.space_ids.contains(&space_id) => {
                LiveEvent::SpaceChanged { space_id }
            }
            _ => LiveEvent::Stale,
        }))
    }
}

/// Fails with 401 once the session has ended.
async fn load_space_ids(state: &AppState, user: CurrentUser) -> ApiResult<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT ARRAY(
               SELECT space_id FROM memberships WHERE user_id = sessions.user_id AND status = 'active'
           ) AS "space_ids!"
           FROM sessions WHERE id = $1 AND expires_at > $2"#,
        user.session_id,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}

async fn send_event(socket: &mut WebSocket, event: LiveEvent) -> ApiResult<()> {
    send_message(socket, Message::text(json!(event).to_string())).await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> ApiResult<()> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(ApiError::ServiceUnavailable),
    }
}
