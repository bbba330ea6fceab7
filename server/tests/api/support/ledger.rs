//! Builders and readers of accounts and entries. Amounts are in centavos.

use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ResponseExt, TestSpace};

/// The date on which the test clock starts.
pub const TODAY: &str = "2027-03-15";

/// Returns `body` with `fields` added or replaced.
pub fn merge_fields(mut body: Value, fields: Value) -> Value {
    body.as_object_mut()
        .unwrap()
        .extend(fields.as_object().unwrap().clone());
    body
}

pub fn parse_id(value: &Value) -> Uuid {
    value.as_str().unwrap().parse().unwrap()
}

/// The value at the JSON `pointer` in each of `items`, as an array.
pub fn collect_values(items: &Value, pointer: &str) -> Value {
    let items = items.as_array().unwrap().iter();
    items
        .map(|item| item.pointer(pointer).cloned().unwrap_or_default())
        .collect()
}

pub fn build_line(account_id: Uuid, direction: &str, amount: i64) -> Value {
    json!({"accountId": account_id, "direction": direction, "amountCentavos": amount})
}

/// A request dated [`TODAY`], with a new client id.
pub fn build_entry(entry_type: &str, amount: i64, lines: &[Value]) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "type": entry_type,
        "amountCentavos": amount,
        "note": "Rice",
        "date": TODAY,
        "lines": lines,
    })
}

pub fn build_sale(account_id: Uuid, amount: i64) -> Value {
    build_entry("sale", amount, &[build_line(account_id, "in", amount)])
}

pub fn build_expense(account_id: Uuid, amount: i64) -> Value {
    build_entry("expense", amount, &[build_line(account_id, "out", amount)])
}

pub fn build_transfer(from_account_id: Uuid, to_account_id: Uuid, amount: i64) -> Value {
    let lines = [
        build_line(from_account_id, "out", amount),
        build_line(to_account_id, "in", amount),
    ];
    build_entry("transfer", amount, &lines)
}

/// Every request is the manager's.
impl TestSpace {
    /// Opens the account on 1 January 2026, so that no later entry predates its count.
    pub async fn create_account(&self, name: &str, kind: &str, opening_balance: i64) -> Uuid {
        self.create_account_on(name, kind, opening_balance, "2026-01-01")
            .await
    }

    pub async fn create_account_on(
        &self,
        name: &str,
        kind: &str,
        opening_balance: i64,
        date: &str,
    ) -> Uuid {
        let id = Uuid::new_v4();
        let body = json!({
            "id": id, "name": name, "kind": kind,
            "openingBalanceCentavos": opening_balance, "openingDate": date,
        });
        self.manager
            .post(&self.path("/accounts"), &body)
            .await
            .assert_success();
        id
    }

    pub fn post_entry(&self, body: &Value) -> TestRequest {
        self.manager.post(&self.path("/entries"), body)
    }

    /// Posts the entry, asserts success and returns its id.
    pub async fn create_entry(&self, body: &Value) -> Uuid {
        parse_id(&self.post_entry(body).await.assert_success()["id"])
    }

    pub fn undo_entry(&self, entry_id: Uuid) -> TestRequest {
        self.manager
            .delete(&format!("/entries/{entry_id}?spaceId={}", self.id))
    }

    pub fn reverse_entry(&self, entry_id: Uuid) -> TestRequest {
        self.manager.post(
            &format!("/entries/{entry_id}/reverse"),
            &json!({"id": Uuid::new_v4()}),
        )
    }

    pub fn correct_balance(&self, account_id: Uuid, actual_balance: i64) -> TestRequest {
        let body = json!({"id": Uuid::new_v4(), "actualBalanceCentavos": actual_balance, "reason": "Counted"});
        self.manager.post(
            &self.path(&format!("/accounts/{account_id}/corrections")),
            &body,
        )
    }

    /// Asserts success and returns the body.
    pub async fn get_json(&self, suffix: &str) -> Value {
        self.manager.get(&self.path(suffix)).await.assert_success()
    }

    pub async fn get_account(&self, account_id: Uuid) -> Value {
        let list = self.get_json("/accounts").await;
        let mut accounts = list["accounts"].as_array().unwrap().iter();
        accounts
            .find(|account| account["id"] == json!(account_id))
            .unwrap()
            .clone()
    }

    pub async fn get_balance(&self, account_id: Uuid) -> i64 {
        self.get_account(account_id).await["balanceCentavos"]
            .as_i64()
            .unwrap()
    }

    pub async fn find_category_id(&self, name: &str) -> Uuid {
        let categories = self.get_json("/categories").await;
        let category = categories
            .as_array()
            .unwrap()
            .iter()
            .find(|category| category["name"] == name);
        parse_id(&category.unwrap()["id"])
    }
}
