//! Loans among people and the space.
//!
//! Loans and repayments are ledger entries that name a lender and a borrower. Every outstanding
//! amount is derived from the unreversed ones, so undo and reversal have nothing to update.

mod debt;
mod guards;
mod history;
mod overview;
mod pair;
mod parties;
mod postings;
mod store;
mod totals;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
pub use debt::{Debt, Loan, OpenLoan};
pub use guards::{check_loan_removal, check_repayment};
pub use parties::Parties;
pub use store::{load_debts, load_outstanding};
pub use totals::{LoanTotals, load_loan_totals};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(overview::get_loans, postings::create_loan))
        .routes(routes!(postings::create_repayment))
        .routes(routes!(postings::create_loan_offset))
        .routes(routes!(history::get_person_loans))
}
