mod cycles;
mod payments;
mod reminders;
mod swaps;

use axum_test::TestRequest;
use kaha_server::membership::Role;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    Client, ResponseExt, TestApp, TestSpace,
    clubs::{build_contribution, build_cycle, build_payout},
    ledger::{collect_values, parse_id},
    select_fields,
};

/// The slots Ana, Ana, Ben, Cora at ₱500 a week. Only Ana has an account, with the Add role.
struct Club {
    app: TestApp,
    group: TestSpace,
    cycle_id: Uuid,
    cash_id: Uuid,
    ana: Client,
    ben_id: Uuid,
    cora_id: Uuid,
}

impl Club {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let group = app.create_group().await;
        let ana = app.create_member(&group, "Ana", Role::Add).await;
        let ben_id = group.create_person("Ben").await;
        let cora_id = group.create_person("Cora").await;
        let body = build_cycle(&[ana.person_id, ana.person_id, ben_id, cora_id]);
        Self {
            cycle_id: group.create_cycle(&body).await,
            cash_id: group.create_account("Cash", "cash", 0).await,
            app,
            group,
            ana,
            ben_id,
            cora_id,
        }
    }

    fn post(&self, action: &str, body: &Value) -> TestRequest {
        self.group.post_to_cycle(self.cycle_id, action, body)
    }

    fn post_contribution(&self, person_id: Uuid, amount: i64) -> TestRequest {
        let body = build_contribution(self.cash_id, person_id, amount);
        self.post("contributions", &body)
    }

    fn post_payout(&self, round_number: i32, person_id: Uuid) -> TestRequest {
        let body = build_payout(self.cash_id, round_number, person_id);
        self.post("payouts", &body)
    }

    async fn create_contribution(&self, person_id: Uuid, amount: i64) -> Uuid {
        let response = self.post_contribution(person_id, amount).await;
        parse_id(&response.assert_success()["id"])
    }

    /// Ana pays the whole cycle in advance, which funds her first round.
    async fn pay_out_first_round(&self) -> Uuid {
        self.create_contribution(self.ana.person_id, 400_000).await;
        let response = self.post_payout(1, self.ana.person_id).await;
        parse_id(&response.assert_success()["id"])
    }

    async fn finish_cycle(&self) {
        self.post("finish", &json!({})).await.assert_success();
    }

    async fn get_cycle(&self) -> Value {
        self.group.get_json("/savings-club").await["cycle"].take()
    }

    async fn list_recipients(&self) -> Value {
        collect_values(&self.get_cycle().await["rounds"], "/recipient/name")
    }

    /// Returns each person's name and what they paid and received.
    async fn list_totals(&self) -> Value {
        let fields = ["person/name", "paidCentavos", "receivedCentavos"];
        select_fields(&self.get_cycle().await["participants"], &fields)
    }
}
