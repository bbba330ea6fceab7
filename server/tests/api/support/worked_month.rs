//! A food stall's June 2026 with every type of entry, each entered through the API on its date.

use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{
    ResponseExt, TestApp, TestSpace,
    ledger::{
        build_entry, build_expense, build_line, build_sale, build_transfer, merge_fields, parse_id,
    },
    loans::build_debt,
    pay::{build_fixed_terms, build_profit_share, build_share_terms},
};

/// Returns the group on 30 June, with that day's pay days left unconfirmed.
pub async fn create_worked_month(pool: PgPool) -> TestSpace {
    let app = TestApp::new(pool);
    app.clock.set_time("2026-05-31T02:00:00Z");
    let group = app.create_group().await;
    let owner = group.manager.person_id;
    let partner = app
        .create_member(&group, "Partner", Role::Manage)
        .await
        .person_id;
    let cook = app.create_member(&group, "Cook", Role::Add).await.person_id;
    let dishwasher = group.create_person("Dishwasher").await;
    let cash = group
        .create_account_on("Cash", "cash", 500_000, "2026-05-31")
        .await;
    let gcash = group
        .create_account_on("GCash", "ewallet", 200_000, "2026-05-31")
        .await;
    let card = group
        .create_account_on("Card", "credit", 300_000, "2026-05-31")
        .await;
    let salary = build_fixed_terms(400_000, "semimonthly", "2026-06-01");
    let cook_rule = group.create_pay_rule(cook, &salary).await;
    let sales_share = build_share_terms(500, "semimonthly", "2026-06-01");
    let dishwasher_rule = group.create_pay_rule(dishwasher, &sales_share).await;

    let set_day = |day: u32| {
        let date = format!("2026-06-{day:02}");
        app.clock.set_time(&format!("{date}T02:00:00Z"));
        date
    };
    let post = async |day: u32, path: &str, body: Value| {
        let body = merge_fields(body, json!({"date": set_day(day)}));
        let posting = group
            .manager
            .post(&group.path(path), &body)
            .await
            .assert_success();
        parse_id(&posting["id"])
    };
    let add_category = async |name: &str, body: Value| {
        merge_fields(
            body,
            json!({"categoryId": group.find_category_id(name).await}),
        )
    };

    post(1, "/entries", build_sale(cash, 1_200_000)).await;
    let covered_line =
        json!({"coveredByPersonId": partner, "direction": "out", "amountCentavos": 40_000});
    let utilities = build_entry(
        "expense",
        100_000,
        &[build_line(cash, "out", 60_000), covered_line],
    );
    post(2, "/entries", add_category("Utilities", utilities).await).await;
    post(3, "/entries", build_transfer(cash, gcash, 200_000)).await;
    let stock = merge_fields(
        build_entry("bill", 900_000, &[]),
        json!({"dueDate": "2026-06-20"}),
    );
    let bill = post(4, "/entries", add_category("Stock", stock).await).await;
    let receivable = post(5, "/entries", build_entry("receivable", 120_000, &[])).await;
    post(
        6,
        "/loans",
        build_debt(None, Some(cook), Some(cash), 150_000),
    )
    .await;
    post(
        8,
        "/loans",
        build_debt(Some(cook), Some(dishwasher), None, 30_000),
    )
    .await;
    let bank = group
        .create_account_on("Bank", "bank", 1_000_000, &set_day(10))
        .await;
    let mistake = post(11, "/entries", build_sale(cash, 5_000_000)).await;
    set_day(12);
    group.reverse_entry(mistake).await.assert_success();
    let split_lines = [
        build_line(cash, "in", 600_000),
        build_line(gcash, "in", 250_050),
    ];
    post(12, "/entries", build_entry("sale", 850_050, &split_lines)).await;
    post(
        13,
        "/entries",
        add_category("Supplies", build_expense(card, 75_000)).await,
    )
    .await;
    set_day(15);
    group.confirm_pay_day(cook_rule, cash, 150_000).await;
    group.confirm_pay_day(dishwasher_rule, cash, 0).await;
    post(
        18,
        &format!("/entries/{bill}/payments"),
        build_expense(bank, 600_000),
    )
    .await;
    post(
        19,
        &format!("/entries/{receivable}/payments"),
        build_sale(gcash, 70_000),
    )
    .await;
    post(20, "/entries", build_transfer(bank, card, 300_000)).await;
    post(
        22,
        "/entries",
        build_entry("income", 50_000, &[build_line(cash, "in", 50_000)]),
    )
    .await;
    post(
        24,
        "/entries",
        build_entry("transfer", 500_000, &[build_line(bank, "in", 500_000)]),
    )
    .await;
    post(
        25,
        "/repayments",
        build_debt(Some(partner), None, Some(cash), 15_000),
    )
    .await;
    set_day(28);
    group
        .correct_balance(cash, 1_560_497)
        .await
        .assert_success();
    let share = build_profit_share(cash, 600_000, &[(owner, 6_000), (partner, 4_000)]);
    post(
        30,
        "/profit-shares",
        merge_fields(share, json!({"month": "2026-06"})),
    )
    .await;
    group
}
