//! Divides one payment among several debts.

use std::collections::VecDeque;

use crate::{ledger::NewLine, money::Centavos};

/// Returns the lines that pay each of `debts`, in order. A debt is paid in full before the next
/// one gets anything, and the debts that get nothing are left out.
pub(super) fn allocate_lines(
    lines: Vec<NewLine>,
    debts: impl IntoIterator<Item = Centavos>,
) -> Vec<Vec<NewLine>> {
    let mut unallocated_lines = VecDeque::from(lines);
    debts
        .into_iter()
        .map(|debt| take_lines(&mut unallocated_lines, debt))
        .take_while(|debt_lines| !debt_lines.is_empty())
        .collect()
}

/// Removes up to `amount` from the front of `lines`, splitting a line if necessary.
fn take_lines(lines: &mut VecDeque<NewLine>, mut amount: Centavos) -> Vec<NewLine> {
    let mut taken_lines = Vec::new();
    while amount.is_positive()
        && let Some(line) = lines.pop_front()
    {
        if line.amount > amount {
            lines.push_front(NewLine {
                amount: line.amount - amount,
                ..line
            });
        }
        let taken_amount = line.amount.min(amount);
        amount -= taken_amount;
        taken_lines.push(NewLine {
            amount: taken_amount,
            ..line
        });
    }
    taken_lines
}
