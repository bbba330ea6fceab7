use kaha_server::{membership::Role, spaces::GroupPurpose};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestSpace,
    ledger::{TODAY, build_entry, build_expense, build_sale},
    select_fields,
};

/// Gives the space an account with a sale, a reversed expense, a covered expense and a correction.
async fn create_history(space: &TestSpace) {
    let cash_id = space.create_account("Cash", "cash", 100_000).await;
    space.create_entry(&build_sale(cash_id, 50_000)).await;
    let expense_id = space.create_entry(&build_expense(cash_id, 20_000)).await;
    space.reverse_entry(expense_id).await.assert_success();
    let person_id = space.create_person("Jun").await;
    let covered_line =
        json!({"coveredByPersonId": person_id, "direction": "out", "amountCentavos": 5_000});
    space
        .create_entry(&build_entry("expense", 5_000, &[covered_line]))
        .await;
    space
        .correct_balance(cash_id, 149_000)
        .await
        .assert_success();
}

async fn read_figures(group: &TestSpace) -> Value {
    json!([
        group.get_json("/accounts").await,
        group.get_json("/loans").await,
        group.get_json("/reports?month=2027-03").await,
    ])
}

#[sqlx::test]
async fn the_token_stops_working(pool: PgPool) {
    let ana = TestApp::new(pool).create_user("Ana").await;

    ana.delete("/me").await.assert_success();

    ana.get("/me").await.assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn no_table_holds_the_users_email_nickname_photo_or_personal_space(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let user = app.create_user("Zenaida").await;
    let photo_id = app.create_photo(&user).await;
    let invite = app
        .create_invite(
            &group,
            json!({"kind": "email", "email": user.email, "role": "manage"}),
        )
        .await;
    invite.accept_as(&user).await.assert_success();
    create_history(&group.with_caller(&user)).await;
    app.create_invite(
        &group.with_caller(&user),
        json!({"kind": "email", "email": "ben@example.com"}),
    )
    .await;
    create_history(&TestSpace {
        id: user.personal_space_id,
        manager: user.clone(),
    })
    .await;
    let former_group = app
        .create_group_for(&group.manager, "Former", GroupPurpose::Friends)
        .await;
    former_group
        .remove_member(&app.add_member(former_group.id, &user, Role::View).await)
        .await;
    app.create_join_request(&former_group, &user).await;
    app.invite_by_email(&former_group, &user).await;
    app.server
        .post("/auth/code")
        .json(&json!({"email": user.email}))
        .await
        .assert_success();

    user.delete("/me").await.assert_success();

    let ids = [user.user_id, photo_id, user.personal_space_id].map(|id| id.to_string());
    for text in [&user.email, "Zenaida", &ids[0], &ids[1], &ids[2]] {
        assert_eq!(app.find_tables_containing(text).await, [""; 0], "{text}");
    }
}

#[sqlx::test]
async fn a_debtors_deletion_changes_no_balance_debt_or_report(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Add).await;
    let cash_id = group.create_account("Cash", "cash", 500_000).await;
    group
        .with_caller(&ben)
        .create_entry(&build_sale(cash_id, 20_000))
        .await;
    let loan = json!({
        "id": Uuid::new_v4(), "borrowerPersonId": ben.person_id, "accountId": cash_id,
        "amountCentavos": 150_000, "note": "Advance", "date": TODAY,
    });
    group
        .manager
        .post(&group.path("/loans"), &loan)
        .await
        .assert_success();
    let figures_before = read_figures(&group).await.to_string();

    ben.delete("/me").await.assert_success();

    assert_eq!(group.get_balance(cash_id).await, 370_000);
    assert_eq!(
        read_figures(&group).await.to_string(),
        figures_before.replace("\"Ben\"", "\"Removed member 1\"")
    );
}

#[sqlx::test]
async fn deleted_members_are_numbered_and_keep_their_dates(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::Add).await;
    let cora = app.create_member(&group, "Cora", Role::View).await;

    app.clock.set_time("2027-04-01T00:00:00Z");
    cora.delete("/me").await.assert_success();
    app.clock.set_time("2027-05-01T00:00:00Z");
    ben.delete("/me").await.assert_success();

    assert_eq!(
        group
            .list_people(&["name", "kind", "hasAccount", "removedAt"])
            .await,
        json!([
            ["Maria", "member", true, null],
            [
                "Removed member 1",
                "former_member",
                false,
                "2027-04-01T00:00:00Z"
            ],
            [
                "Removed member 2",
                "former_member",
                false,
                "2027-05-01T00:00:00Z"
            ],
        ])
    );
}

#[sqlx::test]
async fn the_plan_gives_each_groups_outcome(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::View).await;
    app.create_group_for(&group.manager, "Alone", GroupPurpose::Family)
        .await;
    let bens_group = app
        .create_group_for(&ben, "Barkada", GroupPurpose::Friends)
        .await;
    app.add_member(bens_group.id, &group.manager, Role::Manage)
        .await;

    let plan = group
        .manager
        .get("/me/deletion-plan")
        .await
        .assert_success();

    assert_eq!(
        select_fields(&plan, &["name", "outcome", "candidates/0/name"]),
        json!([
            ["Alone", "delete", null],
            ["Barkada", "leave", null],
            ["Food Stall", "needs_successor", "Ben"]
        ])
    );
}

#[sqlx::test]
async fn without_an_active_successor_nothing_is_deleted(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let own_group = app
        .create_group_for(&group.manager, "Alone", GroupPurpose::Family)
        .await;
    app.create_member(&group, "Ben", Role::View).await;
    let cora = app.create_member(&group, "Cora", Role::View).await;
    group.remove_member(&cora).await;

    for path in [
        "/me".to_owned(),
        format!("/me?successorIds={}", cora.person_id),
    ] {
        let problem = group
            .manager
            .delete(&path)
            .await
            .assert_problem(422, "successor_required");
        assert_eq!(problem["spaceId"], json!(group.id));
    }
    own_group.get_json("/home").await;
}

#[sqlx::test]
async fn the_successor_becomes_the_manager(pool: PgPool) {
    let app = TestApp::new(pool);
    let group = app.create_group().await;
    let ben = app.create_member(&group, "Ben", Role::View).await;

    group
        .manager
        .delete(&format!("/me?successorIds={}", ben.person_id))
        .await
        .assert_success();

    assert_eq!(
        group.with_caller(&ben).list_people(&["name", "role"]).await,
        json!([["Ben", "manage"], ["Removed member 1", null]])
    );
}

#[sqlx::test]
async fn a_group_is_erased_by_its_only_member_or_with_their_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let maria = app.create_user("Maria").await;
    let first = app
        .create_group_for(&maria, "First", GroupPurpose::Business)
        .await;
    let second = app
        .create_group_for(&maria, "Second", GroupPurpose::Family)
        .await;
    let ben = app.create_user("Ben").await;

    for (group, path) in [(&first, first.path("")), (&second, "/me".to_owned())] {
        create_history(group).await;
        app.invite_by_email(group, &ben)
            .await
            .accept_as(&ben)
            .await
            .assert_success();
        ben.post(&group.path("/leave"), &json!({}))
            .await
            .assert_success();

        maria.delete(&path).await.assert_success();

        assert_eq!(
            app.find_tables_containing(&group.id.to_string()).await,
            [""; 0]
        );
    }
}
