//! Builders of bills, receivables and their payments. Amounts are in centavos.

use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    TestSpace,
    ledger::{TODAY, build_entry, merge_fields},
};

pub fn build_bill(amount: i64, due_date: Option<&str>) -> Value {
    merge_fields(
        build_entry("bill", amount, &[]),
        json!({"dueDate": due_date}),
    )
}

pub fn build_receivable(customer_name: &str, amount: i64, date: &str) -> Value {
    let fields = json!({"counterparty": customer_name, "date": date});
    merge_fields(build_entry("receivable", amount, &[]), fields)
}

/// A bill of ₱7,000.00 with no end date.
pub fn build_repeating_bill(frequency: &str, due_date: &str) -> Value {
    let fields = json!({"recurrence": {"frequency": frequency}});
    merge_fields(build_bill(700_000, Some(due_date)), fields)
}

/// A payment of the sum of `lines`, dated [`TODAY`], with a new client id.
pub fn build_payment(lines: &[Value]) -> Value {
    let amounts = lines.iter().map(|line| line["amountCentavos"].as_i64());
    let amount: i64 = amounts.flatten().sum();
    json!({"id": Uuid::new_v4(), "amountCentavos": amount, "date": TODAY, "lines": lines})
}

impl TestSpace {
    pub fn post_bill_payment(&self, bill_id: Uuid, body: &Value) -> TestRequest {
        let path = self.path(&format!("/entries/{bill_id}/payments"));
        self.manager.post(&path, body)
    }

    pub fn cancel_bill(&self, bill_id: Uuid) -> TestRequest {
        let path = self.path(&format!("/entries/{bill_id}/cancel"));
        self.manager.post(&path, &Value::Null)
    }
}
