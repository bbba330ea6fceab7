use serde::Serialize;
use utoipa::ToSchema;

use super::store::TypeTotal;
use crate::{ledger::EntryType, money::Centavos, month::Month};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonthProfit {
    pub month: Month,
    pub sales_centavos: Centavos,
    pub income_centavos: Centavos,
    pub expenses_centavos: Centavos,
    pub payroll_centavos: Centavos,
    /// Expenses + payroll.
    pub total_expenses_centavos: Centavos,
    /// Sales + income − expenses − payroll.
    pub profit_centavos: Centavos,
}

pub(super) fn calculate_profit(totals: &[TypeTotal], month: Month) -> MonthProfit {
    let sum_type = |entry_type: EntryType| -> Centavos {
        totals
            .iter()
            .filter(|total| total.month == month.first_day() && total.entry_type == entry_type)
            .map(|total| total.net_centavos)
            .sum()
    };
    let sales = sum_type(EntryType::Sale);
    let income = sum_type(EntryType::Income);
    let expenses = -sum_type(EntryType::Expense);
    let payroll = -sum_type(EntryType::Payroll);
    MonthProfit {
        month,
        sales_centavos: sales,
        income_centavos: income,
        expenses_centavos: expenses,
        payroll_centavos: payroll,
        total_expenses_centavos: expenses + payroll,
        profit_centavos: sales + income - expenses - payroll,
    }
}
