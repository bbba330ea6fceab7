mod history;
mod invariants;
mod offsets;
mod overview;
mod postings;
mod removal;
mod roles;

use kaha_server::membership::Role;
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Client, TestApp, TestSpace, loans::build_debt};

/// A business with ₱10,000.00 in Cash and the member Ben, who has the Add role.
struct Fixture {
    app: TestApp,
    space: TestSpace,
    cash_id: Uuid,
    ben: Client,
}

impl Fixture {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let space = app.create_group().await;
        let cash_id = space.create_account("Cash", "cash", 1_000_000).await;
        let ben = app.create_member(&space, "Ben", Role::Add).await;
        Self {
            app,
            space,
            cash_id,
            ben,
        }
    }

    /// A request about Ben's debt to the business that moves Cash.
    fn build_ben_debt(&self, amount: i64) -> Value {
        build_debt(None, Some(self.ben.person_id), Some(self.cash_id), amount)
    }

    async fn lend_to_ben(&self, amount: i64) -> Uuid {
        self.space.create_loan(&self.build_ben_debt(amount)).await
    }

    async fn collect_from_ben(&self, amount: i64) -> Uuid {
        self.space
            .create_repayment(&self.build_ben_debt(amount))
            .await
    }

    async fn borrow_from_ben(&self, amount: i64) -> Uuid {
        let body = build_debt(Some(self.ben.person_id), None, Some(self.cash_id), amount);
        self.space.create_loan(&body).await
    }

    async fn get_ben_debt(&self) -> i64 {
        self.space.get_net_debt(self.ben.person_id).await
    }

    async fn get_cash(&self) -> i64 {
        self.space.get_balance(self.cash_id).await
    }
}
