use super::{ADD, Expectations, VIEW};

pub const EXPECTATIONS: Expectations = &[
    ("get_loans", VIEW),
    ("get_person_loans", VIEW),
    ("create_loan", ADD),
    ("create_repayment", ADD),
    ("create_loan_offset", ADD),
];
