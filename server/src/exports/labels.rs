//! The text of exported statements, in English and Filipino.

use crate::{
    accounts::AccountKind,
    ledger::{EntryStatus, EntryType},
    reports::cash::CashChangeCause,
    users::Language,
};

#[derive(Clone, Copy)]
pub struct Label(&'static str, &'static str);

impl Label {
    pub fn translate(self, language: Language) -> &'static str {
        match language {
            Language::En => self.0,
            Language::Fil => self.1,
        }
    }
}

pub const PERSONAL: Label = Label("Personal", "Personal");
pub const STATEMENT: Label = Label("Monthly statement", "Buwanang ulat");
pub const PREPARED_ON: Label = Label("Prepared with Kaha on", "Inihanda sa Kaha noong");
pub const PROFIT: Label = Label("Profit", "Tubo");
pub const TOTAL_SALES: Label = Label("Total sales", "Kabuuang benta");
pub const OTHER_INCOME: Label = Label("Other income", "Iba pang kita");
pub const EXPENSES: Label = Label("Expenses", "Mga gastos");
pub const PAY: Label = Label("Pay", "Sweldo");
pub const TOTAL_EXPENSES: Label = Label("Total expenses", "Kabuuang gastos");
pub const PAY_SETTLED: Label = Label("Pay settled against loans", "Sweldong ibinawas sa utang");
pub const PROFIT_AFTER_PAY_SETTLED: Label =
    Label("Profit after pay settled", "Tubo matapos ang kaltas");
pub const CASH_FLOW: Label = Label("How cash changed", "Paano nagbago ang pera");
pub const OPENING_CASH: Label = Label("Opening cash", "Pera sa simula");
pub const CLOSING_CASH: Label = Label("Closing cash", "Pera sa dulo");
pub const CASH_BY_KIND: Label = Label("Where the cash is", "Nasaan ang pera");
pub const SPENDING: Label = Label("Where money went", "Saan napunta ang pera");
pub const NO_CATEGORY: Label = Label("No category", "Walang kategorya");
pub const LIMITS: Label = Label("Spending limits", "Mga limit sa gastos");
pub const SPENT: Label = Label("Spent", "Nagastos");
pub const LIMIT: Label = Label("Limit", "Limit");
pub const OVER_LIMIT: Label = Label("over the limit", "lampas sa limit");
pub const OUTSTANDING: Label = Label("Still open on", "Hindi pa bayad noong");
pub const UNPAID_BILLS: Label = Label("Unpaid bills", "Mga bayaring hindi pa bayad");
pub const UNCOLLECTED: Label = Label("To collect", "Mga singilin");
pub const LOANS_TO_COLLECT: Label = Label("Loans to collect", "Mga pautang na sisingilin");
pub const LOANS_TO_REPAY: Label = Label("Loans to repay", "Mga utang na babayaran");
pub const SUMMARY: Label = Label("Summary", "Buod");
pub const ENTRIES: Label = Label("Entries", "Mga tala");
pub const NO_ENTRIES: Label = Label("No entries this month.", "Walang tala ngayong buwan.");
pub const MORE_ENTRIES: Label = Label(
    "This month has more entries than a PDF can list. The spreadsheet has all of them.",
    "Sobra na sa kasya sa PDF ang mga tala ngayong buwan. Kumpleto ang mga ito sa spreadsheet.",
);
pub const DATE: Label = Label("Date", "Petsa");
pub const TYPE: Label = Label("Type", "Uri");
pub const NOTE: Label = Label("Note", "Detalye");
pub const NAME: Label = Label("Name", "Pangalan");
pub const CATEGORY: Label = Label("Category", "Kategorya");
pub const ACCOUNT: Label = Label("Account", "Account");
pub const ADDED_BY: Label = Label("Added by", "Idinagdag ni");
pub const STATUS: Label = Label("Status", "Katayuan");
pub const AMOUNT: Label = Label("Amount", "Halaga");
pub const IN_PROFIT: Label = Label("Counted in profit", "Kasama sa tubo");
pub const COVERED_BY: Label = Label("Covered by", "Abono ni");
pub const REVERSAL: Label = Label("Reversal", "Pagbawi");

pub const MONTHS: [Label; 12] = [
    Label("January", "Enero"),
    Label("February", "Pebrero"),
    Label("March", "Marso"),
    Label("April", "Abril"),
    Label("May", "Mayo"),
    Label("June", "Hunyo"),
    Label("July", "Hulyo"),
    Label("August", "Agosto"),
    Label("September", "Setyembre"),
    Label("October", "Oktubre"),
    Label("November", "Nobyembre"),
    Label("December", "Disyembre"),
];

pub fn get_type_label(entry_type: EntryType) -> Label {
    match entry_type {
        EntryType::Sale => Label("Sale", "Benta"),
        EntryType::Income => Label("Income", "Kita"),
        EntryType::Expense => Label("Expense", "Gastos"),
        EntryType::Payroll => PAY,
        EntryType::Transfer => Label("Transfer", "Lipat"),
        EntryType::Bill => Label("Bill", "Bayarin"),
        EntryType::Receivable => Label("Receivable", "Singilin"),
        EntryType::Loan => Label("Loan", "Utang"),
        EntryType::Repayment => Label("Repayment", "Bayad sa utang"),
        EntryType::ProfitShare => Label("Profit share", "Hatian ng tubo"),
        EntryType::Adjustment => Label("Correction", "Pagtatama"),
    }
}

pub fn get_status_label(status: EntryStatus) -> Option<Label> {
    match status {
        EntryStatus::Posted => None,
        EntryStatus::Open => Some(Label("Unpaid", "Hindi pa bayad")),
        EntryStatus::PartiallyPaid => Some(Label("Partly paid", "Bahagyang bayad")),
        EntryStatus::Paid => Some(Label("Paid", "Bayad na")),
        EntryStatus::Cancelled => Some(Label("Cancelled", "Kinansela")),
        EntryStatus::Reversed => Some(Label("Reversed", "Binawi")),
    }
}

pub fn get_account_kind_label(kind: AccountKind) -> Label {
    match kind {
        AccountKind::Cash => Label("Cash", "Cash"),
        AccountKind::Bank => Label("Bank", "Bangko"),
        AccountKind::Ewallet => Label("E-wallet", "E-wallet"),
        AccountKind::Credit => Label("Credit card", "Credit card"),
    }
}

pub fn get_cause_label(cause: CashChangeCause) -> Label {
    match cause {
        CashChangeCause::Profit => PROFIT,
        CashChangeCause::NewAccounts => Label("New accounts", "Mga bagong account"),
        CashChangeCause::OutsideTransfers => {
            Label("Transfers with others", "Perang galing o papunta sa iba")
        }
        CashChangeCause::CoveredByMembers => Label("Covered by members", "Abono ng mga miyembro"),
        CashChangeCause::Cards => Label(
            "Card purchases less card payments",
            "Binili sa card bawas ang ibinayad sa card",
        ),
        CashChangeCause::Loans => Label("Loans and repayments", "Mga utang at bayad"),
        CashChangeCause::Corrections => Label("Corrections", "Mga pagtatama"),
        CashChangeCause::ProfitShared => Label("Profit shared", "Hinating tubo"),
    }
}
