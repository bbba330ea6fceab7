//! Seeded random sequences of ledger operations, for property tests.

use chrono::{Days, NaiveDate, TimeDelta};
use kaha_server::{clock::Clock, spaces::GroupPurpose};
use proptest::{
    collection::vec,
    prelude::*,
    strategy::ValueTree,
    test_runner::{Config, RngSeed, TestRunner},
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    Client, ResponseExt, TestApp, TestSpace,
    ledger::{
        build_entry, build_expense, build_line, build_sale, build_transfer, merge_fields, parse_id,
    },
};

pub const SEEDS: std::ops::Range<u64> = 0..6;
const OPERATION_COUNT: usize = 50;
const ACCOUNT_COUNT: usize = 3;

#[derive(Clone, Copy, Debug)]
enum Action {
    Sale,
    SplitExpense,
    CoveredExpense,
    Expense,
    Transfer,
    OutsideTransfer,
    Retry,
    Undo,
    Reverse,
    Correct,
    Recategorize,
    AdvanceDay,
}

/// An action with random arguments, of which it uses those that it needs.
#[derive(Debug)]
pub struct Operation {
    action: Action,
    account_index: usize,
    target_index: prop::sample::Index,
    amount: i64,
    age_days: u64,
    is_included: bool,
    is_queued: bool,
}

pub fn generate_operations(seed: u64) -> Vec<Operation> {
    use Action::*;
    let action = prop::sample::select(vec![
        Sale,
        SplitExpense,
        CoveredExpense,
        Expense,
        Transfer,
        OutsideTransfer,
        Retry,
        Undo,
        Reverse,
        Reverse,
        Correct,
        Recategorize,
        AdvanceDay,
    ]);
    let age_days = prop_oneof![Just(0), 0..60_u64];
    let operation = (
        action,
        0..ACCOUNT_COUNT,
        any::<prop::sample::Index>(),
        2..80_000_i64,
        age_days,
        any::<(bool, bool)>(),
    )
        .prop_map(
            |(action, account_index, target_index, amount, age_days, (is_included, is_queued))| {
                Operation {
                    action,
                    account_index,
                    target_index,
                    amount,
                    age_days,
                    is_included,
                    is_queued,
                }
            },
        );
    let mut runner = TestRunner::new(Config {
        rng_seed: RngSeed::Fixed(seed),
        ..Config::default()
    });
    vec(operation, OPERATION_COUNT)
        .new_tree(&mut runner)
        .unwrap()
        .current()
}

pub struct Simulation<'a> {
    app: &'a TestApp,
    pub space: TestSpace,
    account_ids: [Uuid; ACCOUNT_COUNT],
    category_id: Uuid,
    /// The path and the body of each accepted posting.
    postings: Vec<(String, Value)>,
}

impl<'a> Simulation<'a> {
    /// Creates a business of `owner` with a cash, a bank and a credit card account.
    pub async fn start(app: &'a TestApp, owner: &Client) -> Self {
        let space = app
            .create_group_for(owner, "Food Stall", GroupPurpose::Business)
            .await;
        let account_ids = [
            space.create_account("Cash", "cash", 100_000).await,
            space
                .create_account_on("Bank", "bank", 50_000, "2027-03-01")
                .await,
            space.create_account("Card", "credit", 20_000).await,
        ];
        let category_id = space.find_category_id("Stock").await;
        Self {
            app,
            space,
            account_ids,
            category_id,
            postings: Vec::new(),
        }
    }

    pub async fn run_operation(&mut self, operation: &Operation) {
        self.apply_operation(operation).await;
        self.app.clock.advance_time(TimeDelta::seconds(1));
    }

    fn get_date(&self, age_days: u64) -> NaiveDate {
        self.app.clock.now().date_naive() - Days::new(age_days)
    }

    /// Posts `body` with the operation's options. A rule may refuse it; nothing may fail.
    async fn post(&mut self, path: String, body: Value, operation: &Operation) {
        let answers = self
            .account_ids
            .map(|id| json!({"accountId": id, "included": operation.is_included}));
        let options = json!({
            "balanceCountAnswers": answers,
            "allowOverdraft": operation.is_queued,
            "queuedForMs": if operation.is_queued { 5_000 } else { 0 },
        });
        let body = merge_fields(body, options);
        let response = self.space.manager.post(&path, &body).await;
        assert!(!response.status_code().is_server_error(), "{operation:?}");
        if response.status_code().is_success() {
            self.postings.push((path, body));
        }
    }

    async fn post_entry(&mut self, entry: Value, operation: &Operation) {
        let body = merge_fields(entry, json!({"date": self.get_date(operation.age_days)}));
        self.post(self.space.path("/entries"), body, operation)
            .await;
    }

    async fn apply_operation(&mut self, operation: &Operation) {
        let account_id = self.account_ids[operation.account_index];
        let other_account_id = self.account_ids[(operation.account_index + 1) % ACCOUNT_COUNT];
        let amount = operation.amount;
        let first_line = build_line(account_id, "out", amount - 1);
        match operation.action {
            Action::Sale => {
                self.post_entry(build_sale(account_id, amount), operation)
                    .await
            }
            Action::Expense => {
                self.post_entry(build_expense(account_id, amount), operation)
                    .await
            }
            Action::Transfer => {
                self.post_entry(
                    build_transfer(account_id, other_account_id, amount),
                    operation,
                )
                .await
            }
            Action::OutsideTransfer => {
                let lines = [build_line(account_id, "in", amount)];
                self.post_entry(build_entry("transfer", amount, &lines), operation)
                    .await;
            }
            Action::SplitExpense => {
                let lines = [first_line, build_line(other_account_id, "out", 1)];
                self.post_entry(build_entry("expense", amount, &lines), operation)
                    .await;
            }
            Action::CoveredExpense => {
                let person_id = self.space.manager.person_id;
                let lines = [
                    first_line,
                    json!({"coveredByPersonId": person_id, "direction": "out", "amountCentavos": 1}),
                ];
                self.post_entry(build_entry("expense", amount, &lines), operation)
                    .await;
            }
            Action::Correct => {
                let path = self
                    .space
                    .path(&format!("/accounts/{account_id}/corrections"));
                let body = json!({"id": Uuid::new_v4(), "actualBalanceCentavos": amount, "reason": "Counted"});
                self.post(path, body, operation).await;
            }
            Action::AdvanceDay => self.app.clock.advance_time(TimeDelta::days(1)),
            Action::Retry | Action::Undo | Action::Reverse | Action::Recategorize => {
                self.change_posting(operation).await
            }
        }
    }

    async fn change_posting(&mut self, operation: &Operation) {
        let Some((_, latest_body)) = self.postings.last() else {
            return;
        };
        let (path, body) = operation.target_index.get(&self.postings);
        let id = parse_id(&body["id"]);
        let manager = &self.space.manager;
        let response = match operation.action {
            Action::Retry => {
                let accounts_before = self.space.get_json("/accounts").await;
                manager.post(path, body).await.assert_success();
                return assert_eq!(self.space.get_json("/accounts").await, accounts_before);
            }
            Action::Reverse => {
                return self
                    .post(
                        format!("/entries/{id}/reverse"),
                        json!({"id": Uuid::new_v4()}),
                        operation,
                    )
                    .await;
            }
            Action::Undo if operation.is_queued => self.space.undo_entry(id).await,
            Action::Undo => self.space.undo_entry(parse_id(&latest_body["id"])).await,
            _ => {
                let edit = json!({"version": 1, "note": "Rice", "categoryId": self.category_id});
                manager
                    .put(&self.space.path(&format!("/entries/{id}")), &edit)
                    .await
            }
        };
        assert!(!response.status_code().is_server_error(), "{operation:?}");
    }
}
