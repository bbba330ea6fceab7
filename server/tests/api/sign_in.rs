use argon2::{Argon2, PasswordHasher};
use axum_test::{TestRequest, TestResponse};
use chrono::TimeDelta;
use futures_util::future::join_all;
use kaha_server::jobs::run_jobs;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

const EMAIL: &str = "ana@example.com";

fn request_code(app: &TestApp, email: &str) -> TestRequest {
    app.server.post("/auth/code").json(&json!({"email": email}))
}

fn get_last_code(app: &TestApp) -> String {
    app.mailer.get_last_email().subject[..6].to_owned()
}

async fn issue_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.assert_success();
    get_last_code(app)
}

async fn verify_code(app: &TestApp, code: &str) -> TestResponse {
    app.server
        .post("/auth/verify")
        .json(&json!({"email": EMAIL, "code": code}))
        .await
}

async fn send_wrong_codes(app: &TestApp, count: usize) -> Vec<TestResponse> {
    let wrong_code = if get_last_code(app) == "000000" {
        "111111"
    } else {
        "000000"
    };
    join_all((0..count).map(|_| verify_code(app, wrong_code))).await
}

async fn reach_daily_limit(app: &TestApp) {
    for _ in 0..5 {
        issue_code(app).await;
        send_wrong_codes(app, 5).await;
    }
}

async fn sign_in_from_device(app: &TestApp, time_zone: &str) -> Value {
    let code = issue_code(app).await;
    let request = json!({"email": EMAIL, "code": code, "timeZone": time_zone, "language": "fil"});
    app.server
        .post("/auth/verify")
        .json(&request)
        .await
        .assert_success()
}

async fn count_rows(app: &TestApp) -> (i64, i64) {
    sqlx::query_as("SELECT (SELECT count(*) FROM sign_in_codes), (SELECT count(*) FROM sessions)")
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

#[sqlx::test]
async fn the_first_sign_in_creates_a_user_with_a_personal_space(pool: PgPool) {
    let app = TestApp::new(pool);

    let session = sign_in_from_device(&app, "Asia/Dubai").await;

    assert_eq!(session["user"]["nickname"], Value::Null);
    assert_eq!(session["user"]["language"], "fil");
    let token = session["token"].as_str().unwrap();
    let spaces = app
        .server
        .get("/spaces")
        .authorization_bearer(token)
        .await
        .assert_success();
    assert_eq!(spaces.as_array().unwrap().len(), 1);
    assert_eq!(spaces[0]["kind"], "personal");
    assert_eq!(spaces[0]["timeZone"], "Asia/Dubai");
}

#[sqlx::test]
async fn an_unknown_device_time_zone_becomes_manila(pool: PgPool) {
    let app = TestApp::new(pool);

    let session = sign_in_from_device(&app, "GMT+08:00").await;

    assert_eq!(session["user"]["timeZone"], "Asia/Manila");
}

#[sqlx::test]
async fn spaces_and_capitals_in_an_address_name_the_same_user(pool: PgPool) {
    let app = TestApp::new(pool);
    let ana = app.create_user("Ana").await;
    request_code(&app, " Ana@Example.COM ")
        .await
        .assert_success();

    let session = verify_code(&app, &get_last_code(&app))
        .await
        .assert_success();

    assert_eq!(session["user"]["id"], json!(ana.user_id));
}

#[sqlx::test]
async fn an_invalid_address_is_refused_at_its_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let long_address = format!("{}@example.com", "a".repeat(250));

    for email in [
        "",
        "ana",
        "ana@example",
        "a b@example.com",
        "a\0@example.com",
        "a@example.com\nBcc: b@example.com",
        &long_address,
    ] {
        request_code(&app, email)
            .await
            .assert_invalid_field("email");
    }
}

#[sqlx::test]
async fn known_and_unknown_addresses_get_the_same_answer(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_user("Ana").await;

    for email in [EMAIL, "nobody@example.com"] {
        assert_eq!(
            request_code(&app, email).await.assert_success(),
            json!({"resendAfterSeconds": 30})
        );
    }
}

#[sqlx::test]
async fn the_email_is_in_the_requested_language(pool: PgPool) {
    let app = TestApp::new(pool);

    app.server
        .post("/auth/code")
        .json(&json!({"email": EMAIL, "language": "fil"}))
        .await;

    assert_eq!(
        &app.mailer.get_last_email().subject[6..],
        " ang code mo sa Kaha"
    );
}

#[sqlx::test]
async fn a_pasted_code_with_a_space_and_a_leading_zero_works(pool: PgPool) {
    let app = TestApp::new(pool);
    issue_code(&app).await;
    let hash = Argon2::default()
        .hash_password(b"012345")
        .unwrap()
        .to_string();
    sqlx::query("UPDATE sign_in_codes SET code_hash = $1")
        .bind(hash)
        .execute(&app.pool)
        .await
        .unwrap();

    verify_code(&app, "012 345").await.assert_success();
}

#[sqlx::test]
async fn a_code_works_once_even_for_concurrent_requests(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = issue_code(&app).await;

    let responses = join_all((0..3).map(|_| verify_code(&app, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status_code() == 200)
            .count(),
        1
    );
}

#[sqlx::test]
async fn a_code_expires_after_10_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = issue_code(&app).await;
    app.clock.advance_time(TimeDelta::minutes(10));

    verify_code(&app, &code)
        .await
        .assert_problem(422, "code_expired");
}

#[sqlx::test]
async fn a_new_code_invalidates_the_previous_one(pool: PgPool) {
    let app = TestApp::new(pool);
    let first_code = issue_code(&app).await;
    app.clock.advance_time(TimeDelta::seconds(30));
    issue_code(&app).await;

    let problem = verify_code(&app, &first_code)
        .await
        .assert_problem(422, "wrong_code");

    assert_eq!(problem["remainingAttemptCount"], 4);
}

#[sqlx::test]
async fn a_second_code_within_30_seconds_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    issue_code(&app).await;
    app.clock.advance_time(TimeDelta::seconds(12));

    let response = request_code(&app, EMAIL).await;

    assert_eq!(
        response.assert_problem(429, "code_already_sent")["retryAfterSeconds"],
        18
    );
    response.assert_header("retry-after", "18");
}

#[sqlx::test]
async fn a_used_code_does_not_delay_the_next_one(pool: PgPool) {
    let app = TestApp::new(pool);
    verify_code(&app, &issue_code(&app).await)
        .await
        .assert_success();

    request_code(&app, EMAIL).await.assert_success();
}

#[sqlx::test]
async fn after_5_wrong_codes_only_a_new_code_works(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = issue_code(&app).await;
    send_wrong_codes(&app, 5).await;

    verify_code(&app, &code)
        .await
        .assert_problem(429, "too_many_attempts");
    verify_code(&app, &issue_code(&app).await)
        .await
        .assert_success();
}

#[sqlx::test]
async fn concurrent_attempts_cannot_exceed_the_limit(pool: PgPool) {
    let app = TestApp::new(pool);
    issue_code(&app).await;

    let responses = send_wrong_codes(&app, 20).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status_code() == 422)
            .count(),
        5
    );
}

#[sqlx::test]
async fn twenty_five_wrong_codes_lock_the_address_for_a_day(pool: PgPool) {
    let app = TestApp::new(pool);
    reach_daily_limit(&app).await;
    app.clock.advance_time(TimeDelta::hours(23));
    run_jobs(&app.state).await;

    let problem = request_code(&app, EMAIL)
        .await
        .assert_problem(429, "sign_in_locked");

    assert_eq!(problem["retryAfterSeconds"], 3600);
    app.clock.advance_time(TimeDelta::hours(1));
    verify_code(&app, &issue_code(&app).await)
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_failed_email_is_502_and_allows_an_immediate_retry(pool: PgPool) {
    let app = TestApp::new(pool);
    app.mailer.set_failing(true);

    request_code(&app, EMAIL)
        .await
        .assert_problem(502, "email_not_sent");

    app.mailer.set_failing(false);
    request_code(&app, EMAIL).await.assert_success();
}

#[sqlx::test]
async fn forwarded_addresses_are_ignored_without_a_trusted_proxy(pool: PgPool) {
    let app = TestApp::with_settings(pool, &[("SIGN_IN_REQUESTS_PER_HOUR", "1")]);
    request_code(&app, EMAIL)
        .add_header("x-forwarded-for", "192.0.2.1")
        .await
        .assert_success();

    let response = request_code(&app, "ben@example.com")
        .add_header("x-forwarded-for", "192.0.2.2")
        .await;

    response.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn behind_a_proxy_the_limit_applies_to_the_address_that_it_appended(pool: PgPool) {
    let settings = [
        ("SIGN_IN_REQUESTS_PER_HOUR", "1"),
        ("TRUSTED_PROXY_COUNT", "1"),
    ];
    let app = TestApp::with_settings(pool, &settings);
    let cases = [
        ("192.0.2.1", 200),
        ("192.0.2.9, 192.0.2.1", 429),
        ("192.0.2.2", 200),
        ("2001:db8::1", 200),
        ("2001:db8::2", 429),
    ];

    for (index, (forwarded_for, expected_status)) in cases.into_iter().enumerate() {
        let request = request_code(&app, &format!("user{index}@example.com"));
        let response = request.add_header("x-forwarded-for", forwarded_for).await;
        assert_eq!(response.status_code(), expected_status, "{forwarded_for}");
    }
}

#[sqlx::test]
async fn signing_out_revokes_only_that_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let ana = app.create_user("Ana").await;
    let other_session = sign_in_from_device(&app, "Asia/Manila").await;

    ana.delete("/auth/session").await.assert_success();

    ana.get("/me").await.assert_problem(401, "unauthorized");
    let other_token = other_session["token"].as_str().unwrap();
    app.server
        .get("/me")
        .authorization_bearer(other_token)
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_token_signed_with_another_secret_is_refused(pool: PgPool) {
    let ana = TestApp::new(pool.clone()).create_user("Ana").await;
    let app = TestApp::with_settings(
        pool,
        &[("JWT_SECRET", "another-secret-of-at-least-32-bytes")],
    );

    app.server
        .get("/me")
        .authorization_bearer(&ana.token)
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn a_session_expires_after_365_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    app.clock.advance_time(TimeDelta::days(365));

    group
        .manager
        .get("/me")
        .await
        .assert_problem(401, "unauthorized");
    group
        .manager
        .put(&group.path(""), &json!({}))
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn the_cleanup_job_deletes_codes_after_a_day_and_sessions_at_expiry(pool: PgPool) {
    let app = TestApp::new(pool);
    sign_in_from_device(&app, "Asia/Manila").await;

    for (elapsed_days, expected_counts) in [(0, (1, 1)), (1, (0, 1)), (364, (0, 0))] {
        app.clock.advance_time(TimeDelta::days(elapsed_days));
        run_jobs(&app.state).await;
        assert_eq!(count_rows(&app).await, expected_counts);
    }
}
