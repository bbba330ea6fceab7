use std::{sync::Arc, time::Duration};

use axum_test::{TestServer, TestWebSocket, WsMessage};
use kaha_server::{
    auth::session::create_session,
    live::{LiveHub, start_listener},
    router::build_router,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::time::timeout;
use uuid::Uuid;

use super::Team;
use crate::support::{Client, ResponseExt, TestApp};

const EVENT_TIMEOUT: Duration = Duration::from_secs(20);

/// A second instance on the team's database. Writes go to the first, and sockets to this one.
struct Instance {
    app: TestApp,
    server: TestServer,
}

impl Instance {
    async fn start(team: &Team) -> Self {
        let app = TestApp::new(team.app.pool.clone());
        start_listener(app.state.clone()).await.unwrap();
        Self::serve_app(app)
    }

    fn serve_app(app: TestApp) -> Self {
        let router = build_router(app.state.clone());
        let server = TestServer::builder().http_transport().build(router);
        Self { app, server }
    }

    async fn open_socket(&self, token: &str) -> TestWebSocket {
        let response = self.server.get_websocket("/live").await;
        let mut socket = response.into_websocket().await;
        socket.send_json(&json!({"token": token})).await;
        socket
    }

    /// Returns a socket on which every earlier change has been received.
    async fn connect(&self, user: &Client) -> TestWebSocket {
        let mut socket = self.open_socket(&user.token).await;
        assert_eq!(receive_event(&mut socket).await, json!({"type": "stale"}));
        self.drain_events(&mut socket, user).await;
        socket
    }

    /// Returns the events that precede a marker change in the user's Personal space.
    async fn drain_events(&self, socket: &mut TestWebSocket, user: &Client) -> Vec<Value> {
        sqlx::query("SELECT pg_notify('changes', $1)")
            .bind(json!({"scope": {"space": user.personal_space_id}}).to_string())
            .execute(&self.app.pool)
            .await
            .unwrap();
        let mut events = Vec::new();
        loop {
            let event = receive_event(socket).await;
            if event == build_change(user.personal_space_id) {
                return events;
            }
            events.push(event);
        }
    }
}

/// A team whose set-up has published all its changes.
async fn start_team(pool: PgPool) -> (Team, Instance) {
    let team = Team::new(pool).await;
    let instance = Instance::start(&team).await;
    let mut socket = instance.connect(&team.liza).await;
    // Batches are published in order, so this change is the last.
    let profile = json!({"nickname": "Liza"});
    let mut other_session = team.liza.clone();
    other_session.token = create_session(&team.app.pool, &team.app.state, team.liza.user_id)
        .await
        .unwrap();
    other_session.patch("/me", &profile).await.assert_success();
    while receive_event(&mut socket).await != json!({"type": "stale"}) {}
    (team, instance)
}

fn build_change(space_id: Uuid) -> Value {
    json!({"type": "space_changed", "spaceId": space_id})
}

async fn receive_event(socket: &mut TestWebSocket) -> Value {
    timeout(EVENT_TIMEOUT, socket.receive_json()).await.unwrap()
}

async fn receive_close_code(socket: &mut TestWebSocket) -> u16 {
    match timeout(EVENT_TIMEOUT, socket.receive_message()).await {
        Ok(WsMessage::Close(Some(frame))) => frame.code.into(),
        other => panic!("expected a close frame, got {other:?}"),
    }
}

#[sqlx::test]
async fn an_entry_and_its_undo_reach_a_teammate_on_another_instance(pool: PgPool) {
    let (team, instance) = start_team(pool).await;
    let mut socket = instance.connect(&team.liza).await;

    let entry_id = team.create_sale(&team.maria).await;
    assert_eq!(
        receive_event(&mut socket).await,
        build_change(team.space.id)
    );

    team.space.undo_entry(entry_id).await.assert_success();
    assert_eq!(
        receive_event(&mut socket).await,
        build_change(team.space.id)
    );
}

#[sqlx::test]
async fn the_writing_session_and_an_outsider_receive_nothing(pool: PgPool) {
    let (team, instance) = start_team(pool).await;
    let rico = team.app.create_user("Rico").await;
    let mut outsider_socket = instance.connect(&rico).await;
    let mut author_socket = instance.connect(&team.ana).await;
    let mut teammate_socket = instance.connect(&team.liza).await;

    team.create_sale(&team.ana).await;
    receive_event(&mut teammate_socket).await;

    let outsider_events = instance.drain_events(&mut outsider_socket, &rico).await;
    let author_events = instance.drain_events(&mut author_socket, &team.ana).await;
    assert_eq!(json!([outsider_events, author_events]), json!([[], []]));
}

#[sqlx::test]
async fn a_removed_member_is_told_to_refetch_and_receives_nothing_more(pool: PgPool) {
    let (team, instance) = start_team(pool).await;
    let mut socket = instance.connect(&team.liza).await;

    team.space.remove_member(&team.liza).await;
    let removal_events = instance.drain_events(&mut socket, &team.liza).await;
    let mut member_socket = instance.connect(&team.maria).await;
    team.create_sale(&team.ana).await;
    receive_event(&mut member_socket).await;

    assert_eq!(removal_events, [json!({"type": "stale"})]);
    let later_events = instance.drain_events(&mut socket, &team.liza).await;
    assert_eq!(json!(later_events), json!([]));
}

#[sqlx::test]
async fn an_invitee_is_told_to_refetch_and_follows_the_group_after_joining(pool: PgPool) {
    let (team, instance) = start_team(pool).await;
    let rico = team.app.create_user("Rico").await;
    let mut socket = instance.connect(&rico).await;

    let invite = team.app.invite_by_email(&team.space, &rico).await;
    assert_eq!(receive_event(&mut socket).await, json!({"type": "stale"}));

    invite.accept_as(&rico).await.assert_success();
    instance.drain_events(&mut socket, &rico).await;
    team.create_sale(&team.ana).await;
    assert_eq!(
        receive_event(&mut socket).await,
        build_change(team.space.id)
    );
}

#[sqlx::test]
async fn an_idle_socket_receives_a_ping_and_a_heartbeat_at_each_interval(pool: PgPool) {
    let mut app = TestApp::new(pool);
    app.state.live_hub = Arc::new(LiveHub::new(Duration::from_millis(20)));
    let ana = app.create_user("Ana").await;
    let instance = Instance::serve_app(app);

    let mut socket = instance.open_socket(&ana.token).await;

    assert_eq!(receive_event(&mut socket).await, json!({"type": "stale"}));
    for _ in 0..2 {
        let message = timeout(EVENT_TIMEOUT, socket.receive_message()).await;
        assert!(message.unwrap().is_ping());
        let event = receive_event(&mut socket).await;
        assert_eq!(event, json!({"type": "heartbeat"}));
    }
}

#[sqlx::test]
async fn signing_out_closes_the_socket(pool: PgPool) {
    let (team, instance) = start_team(pool).await;
    let mut socket = instance.connect(&team.ana).await;

    team.ana.delete("/auth/session").await.assert_success();

    assert_eq!(receive_close_code(&mut socket).await, 4401);
}

#[sqlx::test]
async fn an_invalid_token_closes_the_socket(pool: PgPool) {
    let instance = Instance::start(&Team::new(pool).await).await;

    let mut socket = instance.open_socket("not-a-token").await;

    assert_eq!(receive_close_code(&mut socket).await, 4401);
}

#[sqlx::test]
async fn a_lost_listen_connection_causes_a_refetch_and_recovers(pool: PgPool) {
    let (team, instance) = start_team(pool).await;
    let mut socket = instance.connect(&team.liza).await;

    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .execute(&team.app.pool)
    .await
    .unwrap();

    assert_eq!(receive_event(&mut socket).await, json!({"type": "stale"}));
    team.create_sale(&team.ana).await;
    assert_eq!(
        receive_event(&mut socket).await,
        build_change(team.space.id)
    );
}
