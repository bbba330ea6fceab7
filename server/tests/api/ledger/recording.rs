use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{create_stall, set_date, set_note};
use crate::support::{
    ResponseExt,
    ledger::{
        build_entry, build_expense, build_line, build_sale, build_transfer, collect_values,
        merge_fields,
    },
};

#[sqlx::test]
async fn a_sale_is_returned_with_all_that_its_row_shows(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let category_id = space.find_category_id("Walk-in").await;
    let sale = merge_fields(
        build_sale(cash, 1_999),
        json!({"counterparty": " Ben ", "categoryId": category_id}),
    );

    let response = space.post_entry(&sale).await.assert_success();

    assert_eq!(
        response["entries"],
        json!([{
            "id": sale["id"], "postingId": sale["id"], "type": "sale", "status": "posted",
            "amountCentavos": 1_999, "direction": "in", "date": "2027-03-15", "dueDate": null,
            "note": "Rice", "counterparty": "Ben",
            "category": {"id": category_id, "name": "Walk-in", "icon": "storefront-outline"},
            "lines": [{
                "account": {"id": cash, "name": "Cash", "kind": "cash"}, "coveredBy": null,
                "isWaived": false, "direction": "in", "amountCentavos": 1_999,
            }],
            "author": {"id": space.manager.person_id, "name": "Maria", "photoUrl": null},
            "lender": null, "borrower": null, "person": null, "paidCentavos": 0,
            "parentEntryId": null, "reversedEntryId": null, "isBalanceCountOffset": false, "receipts": [],
            "version": 1, "createdAt": "2027-03-15T02:00:00Z",
        }])
    );
}

#[sqlx::test]
async fn large_amounts_are_saved_exactly(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    space.create_entry(&build_sale(cash, 2_500_000_000)).await;
    space.create_entry(&build_sale(cash, 99_999_999_999)).await;

    assert_eq!(space.get_balance(cash).await, 102_500_099_999);
}

#[sqlx::test]
async fn an_amount_out_of_range_or_not_whole_is_refused_at_its_field(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    for amount in [
        json!(0),
        json!(-500),
        json!(100.5),
        json!(100_000_000_000_i64),
        json!(1e20),
        json!("5"),
    ] {
        let sale = merge_fields(build_sale(cash, 500), json!({"amountCentavos": amount}));
        space
            .post_entry(&sale)
            .await
            .assert_invalid_field("amountCentavos");
    }
}

#[sqlx::test]
async fn a_blank_long_or_nul_note_is_refused_at_its_field(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    for note in ["   ", "a\0b", &"🍚".repeat(201)] {
        space
            .post_entry(&set_note(build_sale(cash, 500), note))
            .await
            .assert_invalid_field("note");
    }
}

#[sqlx::test]
async fn a_note_of_200_emoji_is_saved(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let note = "🍚".repeat(200);

    let response = space
        .post_entry(&set_note(build_sale(cash, 500), &note))
        .await;

    assert_eq!(response.assert_success()["entries"][0]["note"], note);
}

#[sqlx::test]
async fn a_split_moves_each_account_by_its_line(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let bank = space.create_account("Bank", "bank", 100_000).await;
    let lines = [
        build_line(cash, "out", 30_000),
        build_line(bank, "out", 20_000),
    ];

    space
        .create_entry(&build_entry("expense", 50_000, &lines))
        .await;

    assert_eq!(space.get_balance(cash).await, 70_000);
    assert_eq!(space.get_balance(bank).await, 80_000);
}

#[sqlx::test]
async fn a_split_that_does_not_sum_is_refused_with_the_unassigned_amount(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let bank = space.create_account("Bank", "bank", 100_000).await;
    let lines = [
        build_line(cash, "out", 30_000),
        build_line(bank, "out", 15_000),
    ];

    let response = space
        .post_entry(&build_entry("expense", 50_000, &lines))
        .await;

    assert_eq!(
        response.assert_problem(422, "split_mismatch")["unassignedCentavos"],
        5_000
    );
}

#[sqlx::test]
async fn two_lines_on_one_account_are_stored_as_their_sum(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let lines = [
        build_line(cash, "out", 30_000),
        build_line(cash, "out", 20_000),
    ];

    let response = space
        .post_entry(&build_entry("expense", 50_000, &lines))
        .await
        .assert_success();

    assert_eq!(
        collect_values(&response["entries"][0]["lines"], "/amountCentavos"),
        json!([50_000])
    );
}

#[sqlx::test]
async fn lines_that_do_not_suit_the_type_are_refused_at_their_field(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let line_in = build_line(cash, "in", 500);
    let no_source = json!({"direction": "in", "amountCentavos": 500});

    for (entry, field) in [
        (build_entry("sale", 500, &[]), "lines"),
        (
            build_entry("sale", 10_500, &vec![line_in.clone(); 21]),
            "lines",
        ),
        (build_entry("sale", 500, &[no_source]), "lines[0].accountId"),
        (
            build_entry("expense", 500, std::slice::from_ref(&line_in)),
            "lines[0].direction",
        ),
        (
            build_entry("receivable", 500, std::slice::from_ref(&line_in)),
            "lines[0].direction",
        ),
        (build_entry("adjustment", 500, &[line_in]), "type"),
        (build_transfer(cash, cash, 500), "lines[0].accountId"),
    ] {
        space.post_entry(&entry).await.assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn records_of_another_space_are_refused_like_unknown_ones(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let other = app.create_personal_space().await;
    let other_cash = other.create_account("Cash", "cash", 100_000).await;
    let other_category = json!({"categoryId": other.find_category_id("Food").await});
    let other_person = json!({"coveredByPersonId": other.manager.person_id, "direction": "out", "amountCentavos": 500});

    for (entry, field) in [
        (build_expense(other_cash, 500), "lines[0].accountId"),
        (build_expense(Uuid::new_v4(), 500), "lines[0].accountId"),
        (
            merge_fields(build_expense(cash, 500), other_category),
            "categoryId",
        ),
        (
            build_entry("expense", 500, &[other_person]),
            "lines[0].coveredByPersonId",
        ),
    ] {
        space.post_entry(&entry).await.assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn a_sale_cannot_take_an_expense_category(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let category = json!({"categoryId": space.find_category_id("Rent").await});

    let response = space
        .post_entry(&merge_fields(build_sale(cash, 500), category))
        .await;

    response.assert_invalid_field("categoryId");
}

#[sqlx::test]
async fn transfers_move_money_and_count_as_neither_sales_nor_spending(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let bank = space.create_account("Bank", "bank", 0).await;

    space
        .create_entry(&build_transfer(cash, bank, 20_000))
        .await;
    space
        .create_entry(&build_entry(
            "transfer",
            5_000,
            &[build_line(bank, "in", 5_000)],
        ))
        .await;
    space
        .create_entry(&build_entry(
            "transfer",
            1_000,
            &[build_line(cash, "out", 1_000)],
        ))
        .await;

    let home = space.get_json("/home").await;
    assert_eq!(
        collect_values(&home["accounts"], "/balanceCentavos"),
        json!([79_000, 25_000])
    );
    assert_eq!(
        collect_values(&home["latestEntries"], "/direction"),
        json!(["out", "in", null])
    );
    assert_eq!([&home["salesCentavos"], &home["spendingCentavos"]], [0, 0]);
}

#[sqlx::test]
async fn a_bill_is_open_and_moves_no_money(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;

    space
        .create_entry(&merge_fields(
            build_entry("bill", 900_000, &[]),
            json!({"dueDate": "2027-04-20"}),
        ))
        .await;

    let home = space.get_json("/home").await;
    assert_eq!(home["latestEntries"][0]["status"], "open");
    assert_eq!(home["latestEntries"][0]["dueDate"], "2027-04-20");
    assert_eq!(
        [&home["cashOnHandCentavos"], &home["spendingCentavos"]],
        [100_000, 0]
    );
}

#[sqlx::test]
async fn an_entry_may_be_dated_tomorrow_but_no_later(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space
        .create_entry(&set_date(build_sale(cash, 500), "2027-03-16"))
        .await;

    let response = space
        .post_entry(&set_date(build_sale(cash, 500), "2027-03-17"))
        .await;

    let problem = response.assert_problem(422, "date_in_future");
    assert_eq!(
        [&problem["field"], &problem["latestDate"]],
        ["date", "2027-03-16"]
    );
}

#[sqlx::test]
async fn an_impossible_date_is_refused_at_its_field(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    for date in [
        "2027-02-30",
        "0001-01-01",
        "-262143-01-01",
        "2027-03-15T10:00:00Z",
    ] {
        space
            .post_entry(&set_date(build_sale(cash, 500), date))
            .await
            .assert_invalid_field("date");
    }
}

#[sqlx::test]
async fn a_sale_cannot_have_a_due_date(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;

    let response = space
        .post_entry(&merge_fields(
            build_sale(cash, 500),
            json!({"dueDate": "2027-04-01"}),
        ))
        .await;

    response.assert_invalid_field("dueDate");
}
