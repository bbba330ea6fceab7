use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{create_stall, set_date, set_note};
use crate::support::{
    ResponseExt, TestSpace,
    ledger::{build_entry, build_expense, build_line, build_sale, collect_values, merge_fields},
};

async fn search_notes(space: &TestSpace, term: &str) -> Value {
    let response = space
        .manager
        .get(&space.path("/entries"))
        .add_query_param("search", term)
        .await;
    collect_values(&response.assert_success()["entries"], "/note")
}

#[sqlx::test]
async fn pages_neither_skip_nor_repeat_an_entry_when_one_is_added(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    for amount in 1..=4 {
        space.create_entry(&build_sale(cash, amount)).await;
    }
    let first_page = space.get_json("/entries?limit=2").await;
    space.create_entry(&build_sale(cash, 5)).await;

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = space
        .get_json(&format!("/entries?limit=2&cursor={cursor}"))
        .await;

    assert_eq!(
        collect_values(&first_page["entries"], "/amountCentavos"),
        json!([4, 3])
    );
    assert_eq!(
        collect_values(&second_page["entries"], "/amountCentavos"),
        json!([2, 1])
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[sqlx::test]
async fn a_daily_total_covers_the_whole_day_although_the_page_ends_within_it(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space
        .create_entry(&set_date(build_sale(cash, 1_000), "2027-03-14"))
        .await;
    space
        .create_entry(&set_date(build_expense(cash, 300), "2027-03-14"))
        .await;
    space.create_entry(&build_sale(cash, 50)).await;

    let page = space.get_json("/entries?limit=2").await;

    assert_eq!(
        page["dailyTotals"],
        json!([
            {"date": "2027-03-15", "salesCentavos": 50, "incomeCentavos": 0, "expensesCentavos": 0},
            {"date": "2027-03-14", "salesCentavos": 1_000, "incomeCentavos": 0, "expensesCentavos": 300},
        ])
    );
}

#[sqlx::test]
async fn totals_of_a_range_count_its_whole_months_and_the_days_around_them_once(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    for (amount, date) in [
        (1, "2027-01-09"),
        (20, "2027-01-31"),
        (300, "2027-02-01"),
        (4_000, "2027-02-28"),
        (50_000, "2027-03-01"),
        (600_000, "2027-03-11"),
    ] {
        let sale = set_date(build_sale(cash, amount), date);
        space.create_entry(&sale).await;
    }

    for (range, expected_total) in [
        ("from=2027-01-10&to=2027-03-10", 54_320),
        ("from=2027-01-10&to=2027-02-27", 320),
        ("from=2027-01-09&to=2027-01-31", 21),
        ("from=2027-01-31", 654_320),
        ("to=2027-03-01", 54_321),
    ] {
        let page = space.get_json(&format!("/entries?limit=1&{range}")).await;

        assert_eq!(page["totals"]["salesCentavos"], expected_total, "{range}");
    }
}

#[sqlx::test]
async fn each_filter_selects_its_entries_and_their_totals(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let cook = app.create_member(&space, "Cook", Role::Add).await;
    let bank = space.create_account("Bank", "bank", 0).await;
    let rent = space.find_category_id("Rent").await;
    let split_lines = [build_line(cash, "in", 600), build_line(bank, "in", 400)];
    space
        .create_entry(&set_date(
            build_entry("sale", 1_000, &split_lines),
            "2027-02-10",
        ))
        .await;
    space
        .create_entry(&merge_fields(
            build_expense(cash, 200),
            json!({"categoryId": rent}),
        ))
        .await;
    cook.post(&space.path("/entries"), &build_sale(cash, 30))
        .await
        .assert_success();
    space.create_entry(&build_entry("bill", 4, &[])).await;

    for (query, expected_amounts, expected_totals) in [
        (String::new(), json!([4, 30, 200, 1_000]), [1_030, 200]),
        ("types=sale".to_owned(), json!([30, 1_000]), [1_030, 0]),
        ("types=bill,expense".to_owned(), json!([4, 200]), [0, 200]),
        (format!("accountId={bank}"), json!([1_000]), [400, 0]),
        (
            format!("accountId={cash}&to=2027-03-14"),
            json!([1_000]),
            [600, 0],
        ),
        (format!("categoryId={rent}"), json!([200]), [0, 200]),
        (
            "isUncategorized=true".to_owned(),
            json!([4, 30, 1_000]),
            [1_030, 0],
        ),
        (format!("authorId={}", cook.person_id), json!([30]), [30, 0]),
        (
            "from=2027-02-01&to=2027-02-28".to_owned(),
            json!([1_000]),
            [1_000, 0],
        ),
        ("from=2027-02-11".to_owned(), json!([4, 30, 200]), [30, 200]),
        (
            format!("search=rice&types=sale&accountId={cash}"),
            json!([30, 1_000]),
            [630, 0],
        ),
    ] {
        let page = space.get_json(&format!("/entries?{query}")).await;
        let partial_page = space.get_json(&format!("/entries?limit=1&{query}")).await;

        assert_eq!(
            collect_values(&page["entries"], "/amountCentavos"),
            expected_amounts,
            "{query}"
        );
        for totals in [&page["totals"], &partial_page["totals"]] {
            assert_eq!(
                [&totals["salesCentavos"], &totals["expensesCentavos"]],
                expected_totals,
                "{query}"
            );
        }
    }
}

#[sqlx::test]
async fn a_reversed_sale_adds_nothing_to_the_totals(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space.create_entry(&build_sale(cash, 500)).await;
    space
        .reverse_entry(space.create_entry(&build_sale(cash, 20_000)).await)
        .await
        .assert_success();

    for query in ["", "search=rice", &format!("search=rice&accountId={cash}")] {
        let page = space.get_json(&format!("/entries?limit=1&{query}")).await;

        assert_eq!(
            [
                &page["totals"]["salesCentavos"],
                &page["dailyTotals"][0]["salesCentavos"]
            ],
            [500, 500]
        );
    }
}

#[sqlx::test]
async fn search_ignores_case_and_accents_in_notes_and_names(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space
        .create_entry(&set_note(build_sale(cash, 500), "For Peña"))
        .await;
    space
        .create_entry(&merge_fields(
            build_sale(cash, 500),
            json!({"counterparty": "Mrs. Peña"}),
        ))
        .await;
    space
        .create_entry(&set_note(build_sale(cash, 500), "Eggs"))
        .await;

    for term in ["pena", "PEÑA", "pen\u{303}a"] {
        assert_eq!(
            search_notes(&space, term).await,
            json!(["Rice", "For Peña"]),
            "{term}"
        );
    }
}

#[sqlx::test]
async fn search_matches_wildcard_characters_literally(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    for note in ["50%_off", "500 off", r"a\b"] {
        space
            .create_entry(&set_note(build_sale(cash, 1), note))
            .await;
    }

    assert_eq!(search_notes(&space, "50%_off").await, json!(["50%_off"]));
    assert_eq!(search_notes(&space, r"\").await, json!([r"a\b"]));
}

#[sqlx::test]
async fn search_finds_an_amount(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    space
        .create_entry(&set_note(build_sale(cash, 165_984), "Catering"))
        .await;
    space.create_entry(&build_sale(cash, 165_900)).await;

    assert_eq!(search_notes(&space, "₱1,659.84").await, json!(["Catering"]));
    assert_eq!(
        search_notes(&space, "1659").await,
        json!(["Rice", "Catering"])
    );
}

#[sqlx::test]
async fn search_finds_a_loan_by_the_name_of_its_party(pool: PgPool) {
    let (app, space, _cash) = create_stall(pool).await;
    let member = app.create_member(&space, "Nino", Role::Add).await;
    let line =
        json!({"coveredByPersonId": member.person_id, "direction": "out", "amountCentavos": 500});
    space
        .create_entry(&build_entry("expense", 500, &[line]))
        .await;

    let page = space.get_json("/entries?search=NINO").await;

    assert_eq!(collect_values(&page["entries"], "/type"), json!(["loan"]));
}

#[sqlx::test]
async fn a_list_never_shows_another_spaces_entries(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    space.create_entry(&build_sale(cash, 500)).await;
    let other = app.create_personal_space().await;

    for query in [
        "search=rice",
        &format!("accountId={cash}"),
        &format!("authorId={}", space.manager.person_id),
    ] {
        let page = other.get_json(&format!("/entries?{query}")).await;

        assert_eq!(
            json!([
                page["entries"],
                page["dailyTotals"],
                page["totals"]["salesCentavos"]
            ]),
            json!([[], [], 0])
        );
    }
}

#[sqlx::test]
async fn an_invalid_parameter_is_refused_at_its_field(pool: PgPool) {
    let (_app, space, _cash) = create_stall(pool).await;

    for (field, value) in [
        ("search", "a\0b"),
        ("types", "sale,gift"),
        ("from", "-262143-01-01"),
        ("cursor", "-262143-01-01_1"),
        ("limit", "0"),
        ("limit", "201"),
    ] {
        let response = space
            .manager
            .get(&space.path("/entries"))
            .add_query_param(field, value)
            .await;
        response.assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn suggestions_are_the_distinct_recent_notes_and_names_of_unreversed_entries(pool: PgPool) {
    let (_app, space, cash) = create_stall(pool).await;
    let stock = space.find_category_id("Stock").await;
    space
        .create_entry(&merge_fields(
            build_sale(cash, 500),
            json!({"counterparty": "Ben"}),
        ))
        .await;
    space
        .create_entry(&set_note(build_expense(cash, 500), "eggs"))
        .await;
    space
        .create_entry(&merge_fields(
            build_expense(cash, 500),
            json!({"note": "Eggs", "categoryId": stock}),
        ))
        .await;
    let mistake_id = space
        .create_entry(&set_note(build_sale(cash, 500), "Mistake"))
        .await;
    space.reverse_entry(mistake_id).await.assert_success();

    assert_eq!(
        space.get_json("/suggestions").await,
        json!({
            "notes": [
                {"type": "expense", "note": "Eggs", "categoryId": stock},
                {"type": "sale", "note": "Rice", "categoryId": null},
            ],
            "names": [{"type": "sale", "name": "Ben"}],
            "accounts": [
                {"type": "expense", "accountId": cash},
                {"type": "sale", "accountId": cash},
            ],
        })
    );
}

#[sqlx::test]
async fn the_suggested_account_is_the_callers_own_last_one(pool: PgPool) {
    let (app, space, cash) = create_stall(pool).await;
    let wallet = space.create_account("GCash", "ewallet", 0).await;
    let ana = space.with_caller(&app.create_member(&space, "Ana", Role::Add).await);
    ana.create_entry(&build_sale(cash, 500)).await;
    ana.create_entry(&build_sale(wallet, 500)).await;
    space.create_entry(&build_sale(cash, 500)).await;

    assert_eq!(
        ana.get_json("/suggestions").await["accounts"],
        json!([{"type": "sale", "accountId": wallet}])
    );
}
