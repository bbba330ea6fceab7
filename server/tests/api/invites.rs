use chrono::TimeDelta;
use kaha_server::{jobs::run_jobs, membership::Role};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, select_fields};

#[sqlx::test]
async fn an_email_invite_joins_its_recipient_with_its_role(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let request = json!({"kind": "email", "email": " Ben@Example.COM ", "role": "add"});
    let invite = app.create_invite(&group, request).await;

    let acceptance = invite.accept_as(&ben).await.assert_success();

    assert_eq!(
        acceptance,
        json!({"outcome": "joined", "spaceId": group.id})
    );
    assert_eq!(
        group.list_people(&["name", "role"]).await,
        json!([["Ben", "add"], ["Maria", "manage"]])
    );
}

#[sqlx::test]
async fn a_preview_shows_only_the_group_name_and_the_inviter(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;

    let preview = app
        .invite_by_email(&group, &ben)
        .await
        .preview_as(&ben)
        .await
        .assert_success();

    assert_eq!(
        preview,
        json!({"groupName": "Food Stall", "inviterName": "Maria", "needsApproval": false, "spaceId": null})
    );
}

#[sqlx::test]
async fn an_email_invite_is_refused_for_another_address(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let invite = app
        .invite_by_email(&group, &app.create_user("Ben").await)
        .await;
    let cora = app.create_user("Cora").await;

    invite
        .preview_as(&cora)
        .await
        .assert_problem(422, "invite_for_other_email");
    invite
        .accept_as(&cora)
        .await
        .assert_problem(422, "invite_for_other_email");
}

#[sqlx::test]
async fn the_recipient_finds_an_invitation_and_accepts_it_by_id(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let invite = app.invite_by_email(&group, &ben).await;

    let listing = ben.get("/me/invitations").await.assert_success();
    ben.post(&format!("/me/invitations/{}/accept", invite.id), &json!({}))
        .await
        .assert_success();

    assert_eq!(
        listing["invitations"],
        json!([{"id": invite.id, "groupName": "Food Stall", "inviterName": "Maria"}])
    );
    assert_eq!(
        group.list_people(&["name", "role"]).await[0],
        json!(["Ben", "view"])
    );
}

#[sqlx::test]
async fn a_declined_invitation_is_no_longer_valid(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let invite = app.invite_by_email(&group, &ben).await;

    ben.post(
        &format!("/me/invitations/{}/decline", invite.id),
        &json!({}),
    )
    .await
    .assert_success();

    invite
        .accept_as(&ben)
        .await
        .assert_problem(422, "invite_invalid");
}

#[sqlx::test]
async fn a_one_person_code_admits_one_of_two_concurrent_users(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let (ben, cora) = (app.create_user("Ben").await, app.create_user("Cora").await);
    let invite = app
        .create_invite(&group, json!({"kind": "one_person"}))
        .await;

    let (first, second) = tokio::join!(invite.accept_as(&ben), invite.accept_as(&cora));

    let mut statuses = [first.status_code().as_u16(), second.status_code().as_u16()];
    statuses.sort();
    assert_eq!(statuses, [200, 422]);
}

#[sqlx::test]
async fn a_retried_acceptance_succeeds_until_the_member_is_removed(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let invite = app
        .create_invite(&group, json!({"kind": "one_person"}))
        .await;
    invite.accept_as(&ben).await.assert_success();

    invite.accept_as(&ben).await.assert_success();
    ben.post(&group.path("/leave"), &json!({}))
        .await
        .assert_success();
    invite
        .accept_as(&ben)
        .await
        .assert_problem(422, "invite_invalid");
}

#[sqlx::test]
async fn a_member_who_accepts_an_invite_keeps_their_role_and_leaves_it_open(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::View).await;
    let invite = app
        .create_invite(&group, json!({"kind": "one_person", "role": "manage"}))
        .await;

    invite.accept_as(&ben).await.assert_success();

    assert_eq!(
        group.list_people(&["name", "role"]).await[0],
        json!(["Ben", "view"])
    );
    invite
        .preview_as(&app.create_user("Cora").await)
        .await
        .assert_success();
}

#[sqlx::test]
async fn joining_by_another_invite_closes_the_email_invite(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let email_invite = app.invite_by_email(&group, &ben).await;
    let code = app
        .create_invite(&group, json!({"kind": "one_person"}))
        .await;

    code.accept_as(&ben).await.assert_success();
    ben.post(&group.path("/leave"), &json!({}))
        .await
        .assert_success();

    email_invite
        .accept_as(&ben)
        .await
        .assert_problem(422, "invite_invalid");
}

#[sqlx::test]
async fn an_invite_expires_after_seven_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let invite = app.invite_by_email(&group, &ben).await;

    app.clock.set_time("2027-03-22T09:59:59+08:00");
    invite.preview_as(&ben).await.assert_success();
    app.clock.set_time("2027-03-22T10:00:00+08:00");
    invite
        .accept_as(&ben)
        .await
        .assert_problem(422, "invite_invalid");
}

#[sqlx::test]
async fn the_address_of_an_expired_invite_is_erased(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    app.create_invite(&group, json!({"kind": "email", "email": "ben@example.com"}))
        .await;
    assert_eq!(
        app.find_tables_containing("ben@example.com").await,
        ["invites"]
    );

    app.clock.advance_time(TimeDelta::days(7));
    run_jobs(&app.state).await;

    assert_eq!(app.find_tables_containing("ben@example.com").await, [""; 0]);
}

#[sqlx::test]
async fn a_revoked_invite_is_no_longer_valid(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let invite = app.invite_by_email(&group, &ben).await;

    group
        .manager
        .delete(&group.path(&format!("/invites/{}", invite.id)))
        .await
        .assert_success();

    invite
        .accept_as(&ben)
        .await
        .assert_problem(422, "invite_invalid");
}

#[sqlx::test]
async fn a_removed_manager_cannot_use_their_own_invite(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Manage).await;
    let invite = app
        .create_invite(
            &group.with_caller(&ben),
            json!({"kind": "one_person", "role": "manage"}),
        )
        .await;

    group.remove_member(&ben).await;

    invite
        .preview_as(&ben)
        .await
        .assert_problem(422, "invite_invalid");
    invite
        .accept_as(&ben)
        .await
        .assert_problem(422, "invite_invalid");
}

#[sqlx::test]
async fn demoting_a_manager_revokes_only_their_invites(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Manage).await;
    app.create_invite(&group.with_caller(&ben), json!({"kind": "one_person"}))
        .await;
    app.create_invite(&group, json!({"kind": "ask_to_join"}))
        .await;

    group
        .manager
        .put(&group.member_path(&ben), &json!({"role": "add"}))
        .await
        .assert_success();

    let invites = group
        .manager
        .get(&group.path("/invites"))
        .await
        .assert_success();
    assert_eq!(select_fields(&invites, &["kind"]), json!([["ask_to_join"]]));
}

#[sqlx::test]
async fn a_new_invite_replaces_the_one_to_the_same_address_or_the_reusable_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;

    for request in [
        json!({"kind": "email", "email": ben.email}),
        json!({"kind": "ask_to_join"}),
    ] {
        let first = app.create_invite(&group, request.clone()).await;
        let second = app.create_invite(&group, request).await;

        first
            .preview_as(&ben)
            .await
            .assert_problem(422, "invite_invalid");
        second.preview_as(&ben).await.assert_success();
    }
}

#[sqlx::test]
async fn only_an_ask_to_join_token_is_stored_and_shown_again(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let single_use = app
        .create_invite(&group, json!({"kind": "one_person"}))
        .await;
    let reusable = app
        .create_invite(&group, json!({"kind": "ask_to_join"}))
        .await;

    let invites = group
        .manager
        .get(&group.path("/invites"))
        .await
        .assert_success();

    let link = format!("https://kaha.test/join/{}", reusable.token);
    assert_eq!(
        select_fields(&invites, &["kind", "link"]),
        json!([["ask_to_join", link], ["one_person", null]])
    );
    assert_eq!(app.find_tables_containing(&single_use.token).await, [""; 0]);
}

#[sqlx::test]
async fn a_user_with_no_nickname_cannot_join(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_user("Ben").await;
    let invite = app.invite_by_email(&group, &ben).await;
    sqlx::query("UPDATE users SET nickname = NULL WHERE nickname = 'Ben'")
        .execute(&app.pool)
        .await
        .unwrap();

    invite
        .accept_as(&ben)
        .await
        .assert_problem(422, "nickname_required");
}
