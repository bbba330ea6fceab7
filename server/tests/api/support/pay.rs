//! Builders and readers of pay rules, pay days and profit shares.

use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    ResponseExt, TestSpace,
    ledger::{TODAY, parse_id},
};

pub fn build_fixed_terms(amount: i64, frequency: &str, start_date: &str) -> Value {
    json!({"payType": "fixed", "value": amount, "frequency": frequency, "startDate": start_date})
}

pub fn build_share_terms(basis_points: i64, frequency: &str, start_date: &str) -> Value {
    json!({"payType": "sales_share", "value": basis_points, "frequency": frequency, "startDate": start_date})
}

/// A share of March 2027 dated [`TODAY`]. `partners` holds person ids and basis points.
pub fn build_profit_share(account_id: Uuid, amount: i64, partners: &[(Uuid, i32)]) -> Value {
    let partners: Vec<Value> = partners
        .iter()
        .map(|(person_id, rate)| json!({"personId": person_id, "rateBasisPoints": rate}))
        .collect();
    json!({
        "id": Uuid::new_v4(), "month": "2027-03", "amountCentavos": amount, "accountId": account_id,
        "partners": partners, "date": TODAY, "note": "Profit share",
    })
}

/// Every request is the manager's.
impl TestSpace {
    pub fn post_pay_rule(&self, person_id: Uuid, terms: &Value) -> TestRequest {
        let body = json!({"id": Uuid::new_v4(), "personId": person_id, "terms": terms});
        self.manager.post(&self.path("/pay-rules"), &body)
    }

    pub async fn create_pay_rule(&self, person_id: Uuid, terms: &Value) -> Uuid {
        let id = Uuid::new_v4();
        let body = json!({"id": id, "personId": person_id, "terms": terms});
        self.manager
            .post(&self.path("/pay-rules"), &body)
            .await
            .assert_success();
        id
    }

    /// Returns the rule's earliest due pay day, or `Null`.
    pub async fn find_due_pay_day(&self, pay_rule_id: Uuid) -> Value {
        let payroll = self.get_json("/payroll").await;
        let mut pay_days = payroll["duePayDays"].as_array().unwrap().iter();
        let pay_day = pay_days.find(|pay_day| pay_day["payRuleId"] == json!(pay_rule_id));
        pay_day.cloned().unwrap_or_default()
    }

    /// A request that confirms the rule's earliest due pay day as it stands, dated on that day.
    pub async fn build_pay_confirmation(
        &self,
        pay_rule_id: Uuid,
        account_id: Uuid,
        deduction: i64,
    ) -> Value {
        let pay_day = self.find_due_pay_day(pay_rule_id).await;
        json!({
            "id": Uuid::new_v4(), "payDate": pay_day["payDate"], "date": pay_day["payDate"],
            "grossCentavos": pay_day["grossCentavos"],
            "salesBaseCentavos": pay_day["salesBase"]["totalCentavos"],
            "deductionCentavos": deduction, "accountId": account_id, "note": "Pay",
        })
    }

    /// `action` is `confirm`, `skip` or `restore`.
    pub fn post_pay_day(&self, pay_rule_id: Uuid, action: &str, body: &Value) -> TestRequest {
        self.manager.post(
            &self.path(&format!("/pay-rules/{pay_rule_id}/{action}")),
            body,
        )
    }

    /// Confirms the rule's earliest due pay day and returns the posting's id.
    pub async fn confirm_pay_day(
        &self,
        pay_rule_id: Uuid,
        account_id: Uuid,
        deduction: i64,
    ) -> Uuid {
        let body = self
            .build_pay_confirmation(pay_rule_id, account_id, deduction)
            .await;
        parse_id(
            &self
                .post_pay_day(pay_rule_id, "confirm", &body)
                .await
                .assert_success()["id"],
        )
    }

    pub fn post_profit_share(&self, body: &Value) -> TestRequest {
        self.manager.post(&self.path("/profit-shares"), body)
    }

    pub async fn create_profit_share(&self, body: &Value) -> Uuid {
        parse_id(&self.post_profit_share(body).await.assert_success()["id"])
    }
}
