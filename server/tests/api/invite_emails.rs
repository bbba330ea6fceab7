//! The invite email, and the page at its link.

use chrono::TimeDelta;
use kaha_server::{membership::Role, spaces::GroupPurpose};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn markup_and_line_breaks_in_a_group_name_stay_text(pool: PgPool) {
    let app = TestApp::new(pool);
    let maria = app.create_user("Maria").await;
    let group = app
        .create_group_for(&maria, "<b>x</b>\nline two", GroupPurpose::Family)
        .await;

    let invite = app
        .create_invite(&group, json!({"kind": "email", "email": "ben@example.com"}))
        .await;

    let email = app.mailer.get_last_email();
    let page = app
        .server
        .get(&format!("/join/{}", invite.token))
        .await
        .text();
    assert_eq!(
        email.subject,
        "Maria invited you to join <b>x</b> line two on Kaha"
    );
    for html in [email.html, page] {
        assert!(
            html.contains("join &lt;b&gt;x&lt;/b&gt; line two on Kaha"),
            "{html}"
        );
        assert!(!html.contains("<b>"), "{html}");
    }
}

#[sqlx::test]
async fn the_email_is_in_the_language_of_a_recipient_who_has_an_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    ben.patch("/me", &json!({"language": "fil"}))
        .await
        .assert_success();

    app.invite_by_email(&group, &ben).await;

    assert_eq!(
        app.mailer.get_last_email().subject,
        "Inimbitahan ka ni Maria na sumali sa Food Stall sa Kaha"
    );
}

#[sqlx::test]
async fn a_failed_email_keeps_the_earlier_invite(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let earlier_invite = app.invite_by_email(&group, &ben).await;
    app.mailer.set_failing(true);

    let response = group
        .manager
        .post(
            &group.path("/invites"),
            &json!({"kind": "email", "email": ben.email}),
        )
        .await;

    response.assert_problem(502, "email_not_sent");
    earlier_invite.preview_as(&ben).await.assert_success();
}

#[sqlx::test]
async fn a_members_address_cannot_be_invited(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::View).await;

    let response = group
        .manager
        .post(
            &group.path("/invites"),
            &json!({"kind": "email", "email": ben.email}),
        )
        .await;

    response.assert_problem(422, "already_member");
}

#[sqlx::test]
async fn only_an_email_invite_has_an_address(pool: PgPool) {
    let group = TestApp::new(pool).create_group().await;

    for request in [
        json!({"kind": "email"}),
        json!({"kind": "one_person", "email": "ben@example.com"}),
    ] {
        group
            .manager
            .post(&group.path("/invites"), &request)
            .await
            .assert_invalid_field("email");
    }
}

#[sqlx::test]
async fn a_user_sends_at_most_50_invite_emails_a_day(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let request = json!({"kind": "email", "email": "ben@example.com"});
    for _ in 0..50 {
        app.create_invite(&group, request.clone()).await;
    }

    let problem = group
        .manager
        .post(&group.path("/invites"), &request)
        .await
        .assert_problem(429, "rate_limited");

    assert_eq!(problem["retryAfterSeconds"], 86_400);
    app.clock.advance_time(TimeDelta::days(1));
    app.create_invite(&group, request).await;
}

#[sqlx::test]
async fn the_page_links_to_the_app_without_using_the_invite(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let invite = app
        .create_invite(&group, json!({"kind": "one_person"}))
        .await;

    let page = app.server.get(&format!("/join/{}", invite.token)).await;

    page.assert_text_contains(format!(r#"href="kaha://join/{}""#, invite.token));
    page.assert_header("referrer-policy", "no-referrer");
    invite
        .accept_as(&app.create_user("Ben").await)
        .await
        .assert_success();
}

#[sqlx::test]
async fn the_page_of_an_expired_invite_equals_that_of_an_unknown_one(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let invite = app
        .create_invite(&group, json!({"kind": "ask_to_join"}))
        .await;
    app.clock.advance_time(TimeDelta::days(7));

    let page = app.server.get(&format!("/join/{}", invite.token)).await;

    assert_eq!(page.status_code(), 410);
    page.assert_text_contains("Invite no longer valid");
    assert_eq!(page.text(), app.server.get("/join/unknown").await.text());
}
