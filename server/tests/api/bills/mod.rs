mod customers;
mod due_summary;
mod listing;
mod payments;
mod removal;
mod repeating;

use axum_test::TestRequest;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestSpace,
    bills::{build_bill, build_payment},
    ledger::{build_line, parse_id},
};

/// A business with ₱10,000.00 in Cash.
struct Fixture {
    app: TestApp,
    space: TestSpace,
    cash_id: Uuid,
}

impl Fixture {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let space = app.create_group().await;
        let cash_id = space.create_account("Cash", "cash", 1_000_000).await;
        Self {
            app,
            space,
            cash_id,
        }
    }

    async fn create_bill(&self, amount: i64, due_date: Option<&str>) -> Uuid {
        self.space.create_entry(&build_bill(amount, due_date)).await
    }

    fn post_cash_payment(&self, bill_id: Uuid, amount: i64) -> TestRequest {
        let payment = build_payment(&[build_line(self.cash_id, "out", amount)]);
        self.space.post_bill_payment(bill_id, &payment)
    }

    /// Pays from Cash, asserts success and returns the payment's id.
    async fn pay_bill(&self, bill_id: Uuid, amount: i64) -> Uuid {
        let response = self.post_cash_payment(bill_id, amount).await;
        parse_id(&response.assert_success()["id"])
    }

    async fn get_entry(&self, entry_id: Uuid) -> Value {
        self.space.get_json(&format!("/entries/{entry_id}")).await["entry"].clone()
    }

    /// Returns `[status, paidCentavos]`.
    async fn get_progress(&self, bill_id: Uuid) -> Value {
        let bill = self.get_entry(bill_id).await;
        json!([bill["status"], bill["paidCentavos"]])
    }

    async fn get_cash(&self) -> i64 {
        self.space.get_balance(self.cash_id).await
    }
}
