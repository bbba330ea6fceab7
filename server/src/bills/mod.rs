//! Bills to pay and receivables to collect. In this module "bill" stands for both.
//!
//! A bill is a ledger entry with no lines. Each payment is an expense or a sale that names it, and
//! the ledger derives the bill's paid amount and status from them.

mod allocation;
mod cancellation;
mod customers;
mod list;
mod overview;
mod payments;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{ledger::EntryType, state::AppState};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(overview::get_bill_overview))
        .routes(routes!(list::list_bills))
        .routes(routes!(payments::create_bill_payment))
        .routes(routes!(payments::create_customer_payment))
        .routes(routes!(cancellation::cancel_bill))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "entry_type", rename_all = "snake_case")]
pub enum BillType {
    Bill,
    Receivable,
}

impl From<BillType> for EntryType {
    fn from(bill_type: BillType) -> Self {
        match bill_type {
            BillType::Bill => Self::Bill,
            BillType::Receivable => Self::Receivable,
        }
    }
}
