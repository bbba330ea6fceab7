use kaha_server::membership::Role;

use super::{ADD, Access, Caller, Expectations, Fixture, MANAGE, VIEW};
use crate::support::ledger::build_sale;

pub const EXPECTATIONS: Expectations = &[
    ("get_home", VIEW),
    ("list_accounts", VIEW),
    ("get_account_history", VIEW),
    ("list_categories", VIEW),
    ("list_entries", VIEW),
    ("get_entry", VIEW),
    ("list_suggestions", VIEW),
    ("create_entry", ADD),
    ("update_entry", ADD),
    ("set_quick_actions", ADD),
    ("undo_entry", Access::Author),
    ("create_account", MANAGE),
    ("update_account", MANAGE),
    ("correct_balance", MANAGE),
    ("create_category", MANAGE),
    ("update_category", MANAGE),
    ("reverse_entry", MANAGE),
];

pub async fn create_records(fixture: &mut Fixture) {
    let group = &fixture.group;
    let account_id = group.create_account("Cash", "cash", 100_000).await;
    let category_id = group.find_category_id("Stock").await;
    let author = fixture.get_client(Caller::Member(Role::Add));
    let entry_id = group
        .with_caller(author)
        .create_entry(&build_sale(account_id, 100))
        .await;
    fixture.set_parameter("accountId", account_id);
    fixture.set_parameter("categoryId", category_id);
    fixture.set_parameter("entryId", entry_id);
}
