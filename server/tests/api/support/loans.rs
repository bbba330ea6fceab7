//! Builders and readers of loans. A party is a person id, and `None` is the space.

use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    ResponseExt, TestSpace,
    ledger::{TODAY, parse_id},
};

/// A loan, repayment or offset request dated [`TODAY`], with a new client id.
pub fn build_debt(
    lender_id: Option<Uuid>,
    borrower_id: Option<Uuid>,
    account_id: Option<Uuid>,
    amount: i64,
) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "lenderPersonId": lender_id,
        "borrowerPersonId": borrower_id,
        "accountId": account_id,
        "amountCentavos": amount,
        "note": "School fees",
        "date": TODAY,
    })
}

/// Every request is the manager's.
impl TestSpace {
    pub fn post_loan(&self, body: &Value) -> TestRequest {
        self.manager.post(&self.path("/loans"), body)
    }

    pub fn post_repayment(&self, body: &Value) -> TestRequest {
        self.manager.post(&self.path("/repayments"), body)
    }

    pub fn post_offset(&self, body: &Value) -> TestRequest {
        self.manager.post(&self.path("/loan-offsets"), body)
    }

    pub async fn create_loan(&self, body: &Value) -> Uuid {
        parse_id(&self.post_loan(body).await.assert_success()["id"])
    }

    pub async fn create_repayment(&self, body: &Value) -> Uuid {
        parse_id(&self.post_repayment(body).await.assert_success()["id"])
    }

    /// The page of the person's loans with the space.
    pub async fn get_person_loans(&self, person_id: Uuid) -> Value {
        self.get_json(&format!("/people/{person_id}/loans")).await
    }

    /// What the person owes the space, less what the space owes them.
    pub async fn get_net_debt(&self, person_id: Uuid) -> i64 {
        self.get_person_loans(person_id).await["pair"]["netCentavos"]
            .as_i64()
            .unwrap()
    }
}
