//! Opening and closing cash, and the rows that explain the difference.

use std::collections::BTreeMap;

use serde::Serialize;
use utoipa::ToSchema;

use super::store::{CashOpening, TypeTotal};
use crate::{accounts::AccountKind, ledger::EntryType, money::Centavos, month::Month};

/// Money in cash, bank and e-wallet accounts. Credit cards are not cash.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CashFlow {
    pub opening_centavos: Centavos,
    pub closing_centavos: Centavos,
    /// One row for each kind of account that the space has.
    pub kinds: Vec<CashByKind>,
    /// The rows sum to closing − opening. Rows of zero are left out.
    pub changes: Vec<CashChange>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CashByKind {
    pub kind: AccountKind,
    pub opening_centavos: Centavos,
    pub closing_centavos: Centavos,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CashChange {
    pub cause: CashChangeCause,
    pub amount_centavos: Centavos,
}

/// In display order.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CashChangeCause {
    Profit,
    NewAccounts,
    OutsideTransfers,
    CoveredByMembers,
    Cards,
    Loans,
    Corrections,
    ProfitShared,
}

pub(super) fn explain_cash_flow(
    openings: &[CashOpening],
    totals: &[TypeTotal],
    month: Month,
) -> CashFlow {
    let month_totals: Vec<&TypeTotal> = totals
        .iter()
        .filter(|total| total.month == month.first_day())
        .collect();
    let kinds: Vec<CashByKind> = openings
        .iter()
        .map(|opening| calculate_closing(opening, &month_totals))
        .collect();
    CashFlow {
        opening_centavos: kinds.iter().map(|kind| kind.opening_centavos).sum(),
        closing_centavos: kinds.iter().map(|kind| kind.closing_centavos).sum(),
        changes: list_changes(openings, &month_totals),
        kinds,
    }
}

fn calculate_closing(opening: &CashOpening, month_totals: &[&TypeTotal]) -> CashByKind {
    let movement: Centavos = month_totals
        .iter()
        .filter(|total| total.account_kind == Some(opening.kind))
        .map(|total| total.net_centavos)
        .sum();
    CashByKind {
        kind: opening.kind,
        opening_centavos: opening.opening_centavos,
        closing_centavos: opening.opening_centavos + opening.new_accounts_centavos + movement,
    }
}

/// Every line counts under its entry type's cause. A line on a card or covered by a person moved
/// no cash, so a second row takes it out again.
fn list_changes(openings: &[CashOpening], month_totals: &[&TypeTotal]) -> Vec<CashChange> {
    let new_accounts = openings
        .iter()
        .map(|opening| opening.new_accounts_centavos)
        .sum();
    let mut amounts = BTreeMap::from([(CashChangeCause::NewAccounts, new_accounts)]);
    let mut add_amount = |cause: CashChangeCause, amount: Centavos| {
        *amounts.entry(cause).or_insert(Centavos::ZERO) += amount;
    };
    for total in month_totals {
        let cause = get_cause(total.entry_type);
        match total.account_kind {
            // A card's correction concerns neither cash nor profit.
            Some(AccountKind::Credit) if cause == CashChangeCause::Corrections => continue,
            Some(AccountKind::Credit) => add_amount(CashChangeCause::Cards, -total.net_centavos),
            None => add_amount(CashChangeCause::CoveredByMembers, -total.net_centavos),
            Some(_) => {}
        }
        add_amount(cause, total.net_centavos);
    }
    amounts
        .into_iter()
        .filter(|(_, amount)| *amount != Centavos::ZERO)
        .map(|(cause, amount_centavos)| CashChange {
            cause,
            amount_centavos,
        })
        .collect()
}

fn get_cause(entry_type: EntryType) -> CashChangeCause {
    match entry_type {
        // Bills and receivables have no lines; their payments are expenses and sales.
        EntryType::Sale
        | EntryType::Income
        | EntryType::Expense
        | EntryType::Payroll
        | EntryType::Bill
        | EntryType::Receivable => CashChangeCause::Profit,
        // The two sides of a transfer between accounts cancel.
        EntryType::Transfer => CashChangeCause::OutsideTransfers,
        EntryType::Loan | EntryType::Repayment => CashChangeCause::Loans,
        EntryType::Adjustment => CashChangeCause::Corrections,
        EntryType::ProfitShare => CashChangeCause::ProfitShared,
    }
}
