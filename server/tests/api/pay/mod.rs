mod confirmation;
mod removal;
mod rules;
mod sales_share;
mod visibility;

use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    Client, ResponseExt, TestApp, TestSpace,
    ledger::{build_sale, merge_fields},
    loans::build_debt,
    pay::build_fixed_terms,
};

/// A group with ₱10,000 in Cash and the Add member "Cook", on 15 March 2027.
struct PayFixture {
    app: TestApp,
    group: TestSpace,
    cook: Client,
    cash_id: Uuid,
}

impl PayFixture {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let group = app.create_group().await;
        let cook = app.create_member(&group, "Cook", Role::Add).await;
        let cash_id = group.create_account("Cash", "cash", 1_000_000).await;
        Self {
            app,
            group,
            cook,
            cash_id,
        }
    }

    /// Gives Cook ₱4,000 on the 15th and at month end.
    async fn create_salary(&self, start_date: &str) -> Uuid {
        let terms = build_fixed_terms(400_000, "semimonthly", start_date);
        self.group
            .create_pay_rule(self.cook.person_id, &terms)
            .await
    }

    /// Records a debt of Cook that moves no account.
    async fn create_debt(&self, amount: i64) -> Uuid {
        self.group
            .create_loan(&build_debt(None, Some(self.cook.person_id), None, amount))
            .await
    }

    async fn create_sale(&self, amount: i64, date: &str) -> Uuid {
        let sale = merge_fields(build_sale(self.cash_id, amount), json!({"date": date}));
        self.group.create_entry(&sale).await
    }

    async fn confirm_pay_day(&self, rule_id: Uuid, deduction: i64) -> Uuid {
        self.group
            .confirm_pay_day(rule_id, self.cash_id, deduction)
            .await
    }

    async fn build_confirmation(&self, rule_id: Uuid, deduction: i64) -> Value {
        self.group
            .build_pay_confirmation(rule_id, self.cash_id, deduction)
            .await
    }

    async fn skip_pay_day(&self, rule_id: Uuid, pay_date: &str) {
        self.group
            .post_pay_day(rule_id, "skip", &json!({"payDate": pay_date}))
            .await
            .assert_success();
    }

    async fn change_terms(&self, rule_id: Uuid, terms: Value) {
        let path = self.group.path(&format!("/pay-rules/{rule_id}"));
        self.group
            .manager
            .put(&path, &json!({"version": 1, "terms": terms}))
            .await
            .assert_success();
    }

    /// Sets the clock to 10:00 in Manila on `date`.
    fn set_date(&self, date: &str) {
        self.app.clock.set_time(&format!("{date}T02:00:00Z"));
    }
}
