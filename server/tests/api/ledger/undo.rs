use chrono::TimeDelta;
use kaha_server::membership::Role;
use sqlx::PgPool;
use uuid::Uuid;

use super::{count_entries, create_stall};
use crate::support::{
    ResponseExt,
    ledger::{build_expense, build_sale, parse_id},
};

#[sqlx::test]
async fn undo_within_13_seconds_deletes_the_entry_and_restores_the_figures(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    app.clock.advance_time(TimeDelta::seconds(13));

    space
        .manager
        .delete(&format!("/entries/{id}"))
        .await
        .assert_success();

    let home = space.get_json("/home").await;
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [100_000, 0]
    );
    assert_eq!(count_entries(&space).await, 0);
}

#[sqlx::test]
async fn a_later_undo_is_refused(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    app.clock.advance_time(TimeDelta::milliseconds(13_001));

    space
        .undo_entry(id)
        .await
        .assert_problem(422, "undo_expired");
}

#[sqlx::test]
async fn a_repeated_undo_succeeds_however_late(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    space.undo_entry(id).await.assert_success();
    app.clock.advance_time(TimeDelta::hours(1));

    space.undo_entry(id).await.assert_success();

    assert_eq!(space.get_balance(cash).await, 100_000);
}

#[sqlx::test]
async fn a_retry_after_undo_makes_no_entry(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let sale = build_sale(cash, 20_000);
    space
        .undo_entry(space.create_entry(&sale).await)
        .await
        .assert_success();

    let response = space.post_entry(&sale).await.assert_success();

    assert_eq!(response["isUndone"], true);
    assert_eq!(count_entries(&space).await, 0);
}

#[sqlx::test]
async fn an_entry_that_arrives_after_its_undo_is_not_made(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let sale = build_sale(cash, 20_000);
    space
        .undo_entry(parse_id(&sale["id"]))
        .await
        .assert_success();

    let response = space.post_entry(&sale).await.assert_success();

    assert_eq!(response["isUndone"], true);
    assert_eq!(count_entries(&space).await, 0);
}

#[sqlx::test]
async fn only_the_author_undoes_an_entry(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let response = cook
        .post(&space.path("/entries"), &build_sale(cash, 500))
        .await;
    let id = parse_id(&response.assert_success()["id"]);

    space.undo_entry(id).await.assert_problem(403, "forbidden");
    cook.delete(&format!("/entries/{id}"))
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_non_member_cannot_tell_an_entry_from_an_unknown_id(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_sale(cash, 500)).await;
    let outsider = app.create_user("Ben").await;

    for path in [
        format!("/entries/{id}"),
        format!("/entries/{}", Uuid::new_v4()),
        format!("/entries/{id}?spaceId={}", space.id),
    ] {
        outsider
            .delete(&path)
            .await
            .assert_problem(404, "not_found");
    }
}

#[sqlx::test]
async fn an_undo_in_one_space_leaves_another_spaces_entry(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_sale(cash, 500)).await;
    let other = app.create_personal_space().await;

    other.undo_entry(id).await.assert_success();

    assert_eq!(space.get_balance(cash).await, 100_500);
}

#[sqlx::test]
async fn a_reversed_entry_cannot_be_undone(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    space.reverse_entry(id).await.assert_success();

    space
        .undo_entry(id)
        .await
        .assert_problem(422, "entry_has_dependents");
}

#[sqlx::test]
async fn an_entry_that_a_later_correction_counted_cannot_be_undone(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let id = space.create_entry(&build_expense(cash, 20_000)).await;
    space.correct_balance(cash, 100_000).await.assert_success();

    space
        .undo_entry(id)
        .await
        .assert_problem(422, "entry_has_dependents");
}

#[sqlx::test]
async fn undoing_a_correction_withdraws_its_count(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let correction = space.correct_balance(cash, 20_000).await.assert_success();

    space
        .undo_entry(parse_id(&correction["id"]))
        .await
        .assert_success();

    let account = space.get_account(cash).await;
    assert_eq!(account["balanceCentavos"], 100_000);
    assert_eq!(account["lastCountDate"], "2026-01-01");
}
