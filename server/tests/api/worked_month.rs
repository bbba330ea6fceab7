//! Every figure of the month that `create_worked_month` enters.

use serde_json::json;
use sqlx::PgPool;

use crate::support::{
    files::{extract_pdf_pages, read_csv_column, read_summary_cells},
    select_fields,
    worked_month::create_worked_month,
};

/// The labelled figures of the PDF and the workbook, in centavos.
const STATEMENT_FIGURES: [(&str, i64); 22] = [
    ("Total sales", 2_120_050),
    ("Other income", 50_000),
    ("Expenses", -775_000),
    ("Pay", -352_503),
    ("Profit", 1_042_547),
    ("Pay settled against loans", -150_000),
    ("Profit after pay settled", 892_547),
    ("Opening cash", 700_000),
    ("New accounts", 1_000_000),
    ("Transfers with others", 500_000),
    ("Covered by members", 40_000),
    ("Card purchases less card payments", -225_000),
    ("Loans and repayments", -165_000),
    ("Corrections", -12_000),
    ("Profit shared", -600_000),
    ("Closing cash", 2_280_547),
    ("Stock", 600_000),
    ("Utilities", 100_000),
    ("Supplies", 75_000),
    ("Total expenses", 1_127_503),
    ("Unpaid bills", 300_000),
    ("To collect", 50_000),
];

#[sqlx::test]
async fn the_accounts_have_the_expected_balances(pool: PgPool) {
    let group = create_worked_month(pool).await;

    assert_eq!(
        select_fields(
            &group.get_json("/accounts").await["accounts"],
            &["name", "balanceCentavos"]
        ),
        json!([
            ["Cash", 960_497],
            ["GCash", 720_050],
            ["Card", -75_000],
            ["Bank", 600_000]
        ])
    );
}

#[sqlx::test]
async fn home_shows_cash_on_hand_sales_and_spending(pool: PgPool) {
    let home = create_worked_month(pool).await.get_json("/home").await;

    assert_eq!(home["cashOnHandCentavos"], 960_497);
    assert_eq!(home["salesCentavos"], 2_120_050);
    assert_eq!(home["spendingCentavos"], 1_127_503);
}

#[sqlx::test]
async fn the_bill_and_the_receivable_are_partly_unpaid(pool: PgPool) {
    let report = create_worked_month(pool).await.get_json("/reports").await;

    assert_eq!(report["outstanding"]["billsCentavos"], 300_000);
    assert_eq!(report["outstanding"]["receivablesCentavos"], 50_000);
}

#[sqlx::test]
async fn two_loans_are_open_and_the_cook_owes_nothing(pool: PgPool) {
    let loans = create_worked_month(pool).await.get_json("/loans").await;

    let fields = ["person/name", "otherPerson/name", "netCentavos"];
    assert_eq!(
        select_fields(&loans["openPairs"], &fields),
        json!([["Dishwasher", "Cook", 30_000], ["Partner", null, -25_000]])
    );
    assert_eq!(
        select_fields(&loans["settledPairs"], &fields),
        json!([["Cook", null, 0]])
    );
}

#[sqlx::test]
async fn the_report_has_the_profit_and_where_money_went(pool: PgPool) {
    let report = create_worked_month(pool).await.get_json("/reports").await;

    assert_eq!(report["salesCentavos"], 2_120_050);
    assert_eq!(report["incomeCentavos"], 50_000);
    assert_eq!(report["expensesCentavos"], 775_000);
    assert_eq!(report["payrollCentavos"], 352_503);
    assert_eq!(report["totalExpensesCentavos"], 1_127_503);
    assert_eq!(report["profitCentavos"], 1_042_547);
    assert_eq!(report["paySettledCentavos"], 150_000);
    assert_eq!(report["profitAfterPaySettledCentavos"], 892_547);
    assert_eq!(
        select_fields(&report["spending"], &["categoryName", "amountCentavos"]),
        json!([
            ["Stock", 600_000],
            [null, 352_503],
            ["Utilities", 100_000],
            ["Supplies", 75_000]
        ])
    );
}

#[sqlx::test]
async fn the_report_explains_every_peso_between_opening_and_closing_cash(pool: PgPool) {
    let report = create_worked_month(pool).await.get_json("/reports").await;

    assert_eq!(report["cash"]["openingCentavos"], 700_000);
    assert_eq!(
        select_fields(&report["cash"]["changes"], &["cause", "amountCentavos"]),
        json!([
            ["profit", 1_042_547],
            ["new_accounts", 1_000_000],
            ["outside_transfers", 500_000],
            ["covered_by_members", 40_000],
            ["cards", -225_000],
            ["loans", -165_000],
            ["corrections", -12_000],
            ["profit_shared", -600_000],
        ])
    );
    assert_eq!(report["cash"]["closingCentavos"], 2_280_547);
}

/// Parses "−₱1,500.00" and "-1500" as centavos.
fn parse_pesos(text: &str) -> Option<i64> {
    let number: f64 = text
        .replace(['₱', ','], "")
        .replace('−', "-")
        .parse()
        .ok()?;
    Some((number * 100.0).round() as i64)
}

#[track_caller]
fn assert_statement_figures(texts: &[String]) {
    for (label, expected_centavos) in STATEMENT_FIGURES {
        let is_present = texts
            .windows(2)
            .any(|pair| pair[0] == label && parse_pesos(&pair[1]) == Some(expected_centavos));
        assert!(
            is_present,
            "no `{label}` of {expected_centavos} centavos in {texts:?}"
        );
    }
}

#[sqlx::test]
async fn the_pdf_has_the_same_figures(pool: PgPool) {
    let group = create_worked_month(pool).await;

    let pdf = group
        .manager
        .download_file(&group.path("/reports/pdf"))
        .await;

    assert_statement_figures(&extract_pdf_pages(&pdf).concat());
}

#[sqlx::test]
async fn the_workbook_has_the_same_figures(pool: PgPool) {
    let group = create_worked_month(pool).await;

    let workbook = group
        .manager
        .download_file(&group.path("/reports/xlsx"))
        .await;

    assert_statement_figures(&read_summary_cells(&workbook));
}

#[sqlx::test]
async fn export_all_has_what_is_outstanding_on_each_loan(pool: PgPool) {
    let group = create_worked_month(pool).await;

    let archive = group.manager.download_file(&group.path("/export")).await;

    let read_column = |name| read_csv_column(&archive, "loans_and_repayments.csv", name);
    assert_eq!(
        read_column("amount"),
        ["400.00", "1500.00", "300.00", "1500.00", "150.00"]
    );
    assert_eq!(
        read_column("outstanding"),
        ["250.00", "0.00", "300.00", "", ""]
    );
}
