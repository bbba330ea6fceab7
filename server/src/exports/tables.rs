//! The CSV files of Export all.

/// `query` selects from `caller (space_id, person_id, is_manager)` and can join
/// `open_loans (entry_id, outstanding_centavos)`. Its column names are the header. A `bigint`
/// column holds hundredths (centavos, basis points) and is written with two decimals; an enum must
/// be cast to `text`.
pub struct Table {
    pub file_name: &'static str,
    pub query: &'static str,
}

macro_rules! table {
    ($name:literal) => {
        Table {
            file_name: concat!($name, ".csv"),
            query: include_str!(concat!("queries/", $name, ".sql")),
        }
    };
}

pub const TABLES: &[Table] = &[
    table!("accounts"),
    table!("categories"),
    table!("people"),
    table!("entries"),
    table!("entry_lines"),
    table!("receipts"),
    table!("bills"),
    table!("repeating_bills"),
    table!("loans_and_repayments"),
    table!("pay_rules"),
    table!("pay_days"),
    table!("profit_shares"),
    table!("club_rounds"),
    table!("club_payments"),
    table!("club_swaps"),
    table!("spending_limits"),
];
