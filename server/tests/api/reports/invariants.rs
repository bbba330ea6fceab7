//! A seeded property test of opening and closing cash.

use serde_json::Value;
use sqlx::PgPool;

use crate::support::{
    TestApp,
    simulation::{SEEDS, Simulation, generate_operations},
};

/// From before the simulation's earliest entry until after its latest.
const MONTHS: [&str; 6] = [
    "2026-12", "2027-01", "2027-02", "2027-03", "2027-04", "2027-05",
];

fn sum_field<'a>(items: impl IntoIterator<Item = &'a Value>, field: &str) -> i64 {
    items
        .into_iter()
        .map(|item| item[field].as_i64().unwrap())
        .sum()
}

#[sqlx::test]
async fn the_explanation_rows_lead_month_by_month_from_the_opening_to_the_current_balances(
    pool: PgPool,
) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Maria").await;
    for seed in SEEDS {
        let mut simulation = Simulation::start(&app, &owner).await;
        for operation in generate_operations(seed) {
            simulation.run_operation(&operation).await;
        }
        let space = &simulation.space;

        let mut expected_cash = 100_000;
        for month in MONTHS {
            let cash = &space.get_json(&format!("/reports?month={month}")).await["cash"];
            assert_eq!(
                cash["openingCentavos"], expected_cash,
                "seed {seed}, {month}"
            );
            expected_cash += sum_field(cash["changes"].as_array().unwrap(), "amountCentavos");
            assert_eq!(
                cash["closingCentavos"], expected_cash,
                "seed {seed}, {month}"
            );
        }
        let account_list = space.get_json("/accounts").await;
        let accounts = account_list["accounts"].as_array().unwrap();
        let cash_accounts = accounts
            .iter()
            .filter(|account| account["kind"] != "credit");
        assert_eq!(
            sum_field(cash_accounts, "balanceCentavos"),
            expected_cash,
            "seed {seed}"
        );
    }
}
