//! Derives what one party owes another from their unreversed loans and repayments.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use uuid::Uuid;

use crate::money::Centavos;

/// An unreversed loan or repayment, reduced to what the allocation reads.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum DebtChange {
    Loan(Loan),
    Repayment(Centavos),
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Loan {
    pub entry_id: Uuid,
    pub principal: Centavos,
    pub due_date: Option<NaiveDate>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct OpenLoan {
    pub loan: Loan,
    pub outstanding: Centavos,
}

/// What one borrower owes one lender.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct Debt {
    /// In the order in which the next repayment settles them.
    pub open_loans: Vec<OpenLoan>,
    /// The sum of the loans made since the debt was last zero.
    pub principal: Centavos,
}

impl Debt {
    /// Replays `changes`, which are in chronological order.
    ///
    /// A repayment settles the loans that exist at its date, so a later loan never reopens a
    /// settled one. Any excess, left by a reversed loan or a backdated repayment, settles the
    /// loans that follow.
    pub fn from_changes(changes: impl IntoIterator<Item = DebtChange>) -> Self {
        let mut open_loans = BTreeMap::new();
        let mut principal = Centavos::ZERO;
        let mut unallocated = Centavos::ZERO;
        for (index, change) in changes.into_iter().enumerate() {
            match change {
                DebtChange::Loan(loan) => {
                    let priority = (loan.due_date.unwrap_or(NaiveDate::MAX), index);
                    let open_loan = OpenLoan {
                        loan,
                        outstanding: loan.principal,
                    };
                    open_loans.insert(priority, open_loan);
                    principal += loan.principal;
                }
                DebtChange::Repayment(amount) => unallocated += amount,
            }
            unallocated = allocate_repayment(&mut open_loans, unallocated);
            if open_loans.is_empty() {
                principal = Centavos::ZERO;
            }
        }
        Self {
            open_loans: open_loans.into_values().collect(),
            principal,
        }
    }

    pub fn sum_outstanding(&self) -> Centavos {
        self.open_loans
            .iter()
            .map(|open_loan| open_loan.outstanding)
            .sum()
    }

    pub fn find_next_due_date(&self) -> Option<NaiveDate> {
        self.open_loans.first()?.loan.due_date
    }
}

/// Settles `open_loans` in key order and returns the part of `amount` that is left.
fn allocate_repayment<Priority: Ord>(
    open_loans: &mut BTreeMap<Priority, OpenLoan>,
    mut amount: Centavos,
) -> Centavos {
    while let Some(mut first) = open_loans.first_entry() {
        let outstanding = &mut first.get_mut().outstanding;
        if *outstanding > amount {
            *outstanding -= amount;
            return Centavos::ZERO;
        }
        amount -= first.remove().outstanding;
    }
    amount
}

#[cfg(test)]
mod tests {
    use super::*;

    fn lend(id: u128, principal_centavos: i64, due_date: Option<&str>) -> DebtChange {
        DebtChange::Loan(Loan {
            entry_id: Uuid::from_u128(id),
            principal: Centavos(principal_centavos),
            due_date: due_date.map(|date| date.parse().unwrap()),
        })
    }

    fn repay(amount_centavos: i64) -> DebtChange {
        DebtChange::Repayment(Centavos(amount_centavos))
    }

    fn list_outstanding(changes: &[DebtChange]) -> Vec<(u128, i64)> {
        Debt::from_changes(changes.iter().copied())
            .open_loans
            .iter()
            .map(|open| (open.loan.entry_id.as_u128(), open.outstanding.0))
            .collect()
    }

    #[test]
    fn a_repayment_settles_the_earliest_due_date_first() {
        let changes = [
            lend(1, 500, None),
            lend(2, 300, Some("2026-07-01")),
            lend(3, 200, Some("2026-06-20")),
            repay(250),
        ];
        assert_eq!(list_outstanding(&changes), [(2, 250), (1, 500)]);
    }

    #[test]
    fn a_repayment_settles_the_oldest_loan_among_equal_due_dates() {
        let changes = [lend(2, 500, None), lend(1, 50, None), repay(200)];
        assert_eq!(list_outstanding(&changes), [(2, 300), (1, 50)]);
    }

    #[test]
    fn a_later_loan_with_a_due_date_does_not_reopen_a_settled_loan() {
        let changes = [
            lend(1, 500, None),
            repay(500),
            lend(2, 300, Some("2026-07-01")),
        ];
        assert_eq!(list_outstanding(&changes), [(2, 300)]);
    }

    #[test]
    fn an_excess_repayment_settles_the_loans_that_follow() {
        let changes = [lend(1, 100, None), repay(400), lend(2, 1000, None)];
        assert_eq!(list_outstanding(&changes), [(2, 700)]);
    }

    #[test]
    fn the_principal_restarts_when_the_debt_reaches_zero() {
        let debt = Debt::from_changes([
            lend(1, 900, None),
            repay(900),
            lend(2, 500, None),
            lend(3, 50, None),
            repay(500),
        ]);
        assert_eq!(debt.principal, Centavos(550));
        assert_eq!(debt.sum_outstanding(), Centavos(50));
    }

    #[test]
    fn the_next_due_date_ignores_settled_loans() {
        let debt = Debt::from_changes([
            lend(1, 100, Some("2026-06-10")),
            lend(2, 100, Some("2026-06-30")),
            repay(100),
        ]);
        assert_eq!(debt.find_next_due_date(), "2026-06-30".parse().ok());
    }
}
