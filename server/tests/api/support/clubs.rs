//! Builders and readers of savings club cycles.

use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    ResponseExt, TestSpace,
    ledger::{TODAY, parse_id},
};

/// ₱500 a week from [`TODAY`], in the order of `person_ids`.
pub fn build_cycle(person_ids: &[Uuid]) -> Value {
    json!({
        "id": Uuid::new_v4(), "contributionCentavos": 50_000, "frequency": "weekly",
        "startDate": TODAY, "orderMethod": "chosen", "personIds": person_ids,
    })
}

pub fn build_contribution(account_id: Uuid, person_id: Uuid, amount: i64) -> Value {
    json!({
        "id": Uuid::new_v4(), "accountId": account_id, "personId": person_id,
        "amountCentavos": amount, "note": "Contribution", "date": TODAY,
    })
}

pub fn build_slot(round_number: i32, person_id: Uuid) -> Value {
    json!({"roundNumber": round_number, "personId": person_id})
}

pub fn build_payout(account_id: Uuid, round_number: i32, person_id: Uuid) -> Value {
    json!({
        "id": Uuid::new_v4(), "accountId": account_id, "slot": build_slot(round_number, person_id),
        "note": "Payout", "date": TODAY,
    })
}

pub fn build_swap(first: (i32, Uuid), second: (i32, Uuid)) -> Value {
    json!({"id": Uuid::new_v4(), "first": build_slot(first.0, first.1), "second": build_slot(second.0, second.1)})
}

impl TestSpace {
    pub fn post_cycle(&self, body: &Value) -> TestRequest {
        self.manager.post(&self.path("/club-cycles"), body)
    }

    pub async fn create_cycle(&self, body: &Value) -> Uuid {
        self.post_cycle(body).await.assert_success();
        parse_id(&body["id"])
    }

    /// `action` is `contributions`, `payouts`, `swaps` or `finish`.
    pub fn post_to_cycle(&self, cycle_id: Uuid, action: &str, body: &Value) -> TestRequest {
        let path = self.path(&format!("/club-cycles/{cycle_id}/{action}"));
        self.manager.post(&path, body)
    }
}
