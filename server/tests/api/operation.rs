use std::{net::SocketAddr, sync::Arc};

use axum::http::Method;
use axum_test::{TestResponse, TestServer};
use kaha_server::{mail::SmtpMailer, router::build_router, state::AppState};
use serde_json::json;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use tokio::net::{TcpListener, TcpSocket};

use crate::support::{ResponseExt, TestApp, build_config};

/// Runs `statement` from the `postgres` database, with `{database}` replaced by the test's.
async fn run_administration(pool: &PgPool, statement: &str) -> u64 {
    let options = pool.connect_options();
    let statement = statement.replace("{database}", options.get_database().unwrap());
    let options = options.as_ref().clone().database("postgres");
    let mut connection = PgConnection::connect_with(&options).await.unwrap();
    sqlx::query(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap()
        .rows_affected()
}

const TERMINATE_CONNECTIONS: &str =
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{database}'";

async fn request_code_over_smtp(pool: PgPool, smtp_address: SocketAddr) -> TestResponse {
    let smtp_url = format!("smtp://{smtp_address}");
    let app = TestApp::with_settings(pool, &[("SMTP_URL", &smtp_url), ("SMTP_TIMEOUT_MS", "200")]);
    let mailer = Arc::new(SmtpMailer::new(&app.state.config).unwrap());
    let server = TestServer::new(build_router(AppState {
        mailer,
        ..app.state
    }));
    server
        .post("/auth/code")
        .json(&json!({"email": "ana@example.com"}))
        .await
}

#[test]
fn a_missing_or_unsafe_setting_is_refused_by_name() {
    let cases = [
        ("DATABASE_URL", ""),
        ("SMTP_URL", ""),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "short"),
        ("PUBLIC_URL", ""),
        ("PUBLIC_URL", "kaha.test"),
        ("REQUESTS_PER_MINUTE", "0"),
    ];

    for (name, value) in cases {
        let error = build_config(&[(name, value)]).err().unwrap();
        assert!(error.to_string().contains(name), "{error}");
    }
}

#[sqlx::test]
async fn an_unknown_route_or_method_is_a_problem(pool: PgPool) {
    let app = TestApp::new(pool);

    app.server
        .get("/unknown")
        .await
        .assert_problem(404, "not_found");
    app.server
        .delete("/health")
        .await
        .assert_problem(405, "method_not_allowed");
}

#[sqlx::test]
async fn a_path_id_that_is_not_a_uuid_is_404(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    ana.get("/photos/1").await.assert_problem(404, "not_found");
    ana.put("/spaces/%FF", &json!({}))
        .await
        .assert_problem(404, "not_found");
}

#[sqlx::test]
async fn a_body_that_is_not_json_is_400(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    for body in ["", "{", "{} {}"] {
        ana.request(Method::PATCH, "/me")
            .text(body)
            .await
            .assert_problem(400, "malformed_request");
    }
}

#[sqlx::test]
async fn a_missing_field_is_named(pool: PgPool) {
    let app = TestApp::new(pool);

    app.server
        .post("/auth/code")
        .json(&json!({}))
        .await
        .assert_invalid_field("email");
}

#[sqlx::test]
async fn an_invalid_query_parameter_is_named(pool: PgPool) {
    let space = TestApp::new(pool).create_personal_space().await;

    let response = space.manager.get(&space.path("/entries?from=soon")).await;

    response.assert_invalid_field("from");
}

#[sqlx::test]
async fn a_body_over_64_kib_is_413(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    ana.patch("/me", &json!({"nickname": "a".repeat(65_536)}))
        .await
        .assert_problem(413, "body_too_large");
}

#[sqlx::test]
async fn a_request_over_the_rate_limit_is_429(pool: PgPool) {
    let app = TestApp::with_settings(pool, &[("REQUESTS_PER_MINUTE", "1")]);
    app.server.get("/me").await;

    app.server
        .get("/me")
        .await
        .assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn a_request_that_exceeds_the_timeout_is_503(pool: PgPool) {
    let app = TestApp::with_settings(pool, &[("REQUEST_TIMEOUT_MS", "100")]);
    let ana = app.create_user("Ana").await;
    let mut blocker = app.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE sessions")
        .execute(&mut *blocker)
        .await
        .unwrap();

    ana.get("/me")
        .await
        .assert_problem(503, "service_unavailable");

    blocker.rollback().await.unwrap();
}

#[sqlx::test]
async fn a_database_outage_is_503_and_ends_without_a_restart(pool: PgPool) {
    let app = TestApp::new(pool);
    let ana = app.create_user("Ana").await;
    run_administration(
        &app.pool,
        r#"ALTER DATABASE "{database}" ALLOW_CONNECTIONS false"#,
    )
    .await;
    run_administration(&app.pool, TERMINATE_CONNECTIONS).await;

    let responses = [ana.get("/me").await, app.server.get("/ready").await];
    let liveness = app.server.get("/health").await;
    run_administration(
        &app.pool,
        r#"ALTER DATABASE "{database}" ALLOW_CONNECTIONS true"#,
    )
    .await;

    for response in responses {
        response.assert_problem(503, "service_unavailable");
    }
    liveness.assert_success();
    ana.get("/me").await.assert_success();
}

#[sqlx::test]
async fn a_connection_dropped_during_a_query_is_503(pool: PgPool) {
    let app = TestApp::new(pool);
    let ana = app.create_user("Ana").await;
    let mut blocker = app.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE sessions")
        .execute(&mut *blocker)
        .await
        .unwrap();
    let terminate_blocked_query = async {
        let statement = format!("{TERMINATE_CONNECTIONS} AND wait_event_type = 'Lock'");
        while run_administration(&app.pool, &statement).await == 0 {}
    };

    let (response, ()) = tokio::join!(ana.get("/me"), terminate_blocked_query);

    response.assert_problem(503, "service_unavailable");
    blocker.rollback().await.unwrap();
}

#[sqlx::test]
async fn an_smtp_server_that_refuses_connections_is_502(pool: PgPool) {
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();

    let response = request_code_over_smtp(pool, socket.local_addr().unwrap()).await;

    response.assert_problem(502, "email_not_sent");
}

#[sqlx::test]
async fn an_smtp_server_that_never_answers_is_502(pool: PgPool) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();

    let response = request_code_over_smtp(pool, listener.local_addr().unwrap()).await;

    response.assert_problem(502, "email_not_sent");
}
