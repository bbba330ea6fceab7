use super::{Expectations, MANAGE, VIEW};

pub const EXPECTATIONS: Expectations = &[
    ("get_month_report", VIEW),
    ("download_month_pdf", VIEW),
    ("download_month_workbook", VIEW),
    ("download_all_records", VIEW),
    ("list_spending_limits", VIEW),
    ("set_spending_limit", MANAGE),
    ("remove_spending_limit", MANAGE),
];
