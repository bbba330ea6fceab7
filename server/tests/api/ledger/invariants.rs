//! A seeded property test of balances and monthly totals.

use serde_json::json;
use sqlx::PgPool;

use crate::support::{
    TestApp, TestSpace,
    ledger::collect_values,
    simulation::{SEEDS, Simulation, generate_operations},
};

async fn assert_invariants(pool: &PgPool, space: &TestSpace, context: &str) {
    let expected_balances: Vec<i64> = sqlx::query_scalar(
        "SELECT opening_balance_centavos + (
             SELECT coalesce(sum(CASE direction WHEN 'in' THEN amount_centavos ELSE -amount_centavos END), 0)
             FROM entry_lines WHERE account_id = accounts.id
         )::bigint
         FROM accounts WHERE space_id = $1 ORDER BY sequence",
    )
    .bind(space.id)
    .fetch_all(pool)
    .await
    .unwrap();
    let accounts = &space.get_json("/accounts").await["accounts"];
    assert_eq!(
        collect_values(accounts, "/balanceCentavos"),
        json!(expected_balances),
        "{context}"
    );

    let mismatch_count: i64 = sqlx::query_scalar(
        "WITH expected AS (
             SELECT date_trunc('month', date)::date, type, account_id, category_id, sum(net_centavos), count(*)
             FROM entries JOIN entry_lines ON entry_id = id WHERE entries.space_id = $1 GROUP BY 1, 2, 3, 4
         ),
         stored AS (
             SELECT month, entry_type, account_id, category_id, sum(net_centavos), sum(line_count)
             FROM monthly_totals WHERE space_id = $1 GROUP BY 1, 2, 3, 4
         )
         SELECT count(*) FROM ((TABLE expected EXCEPT TABLE stored) UNION (TABLE stored EXCEPT TABLE expected)) AS rows",
    )
    .bind(space.id)
    .fetch_one(pool)
    .await
    .unwrap();
    assert_eq!(mismatch_count, 0, "{context}");
}

#[sqlx::test]
async fn balances_and_monthly_totals_equal_the_lines_after_any_sequence(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Maria").await;
    for seed in SEEDS {
        let mut simulation = Simulation::start(&app, &owner).await;
        for (index, operation) in generate_operations(seed).iter().enumerate() {
            simulation.run_operation(operation).await;

            let context = format!("seed {seed}, operation {index}: {operation:?}");
            assert_invariants(&app.pool, &simulation.space, &context).await;
        }
    }
}
