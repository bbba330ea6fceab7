//! The rules of an entry that need no database.

use chrono::NaiveDate;

use super::{Direction, EntryType, NewEntry, NewLine};
use crate::{
    dates::{check_date_range, check_not_in_future},
    error::{ApiError, ApiResult},
    membership::Membership,
    money::Centavos,
    spaces::SpaceKind,
};

const MAX_LINE_COUNT: usize = 20;

pub fn validate_entry(entry: &NewEntry, member: &Membership) -> ApiResult<()> {
    if !entry.amount.is_positive() {
        return Err(ApiError::invalid_field(
            "amountCentavos",
            "must be positive",
        ));
    }
    check_not_in_future("date", entry.date, member.today)?;
    validate_due_date(entry.entry_type, entry.due_date)?;
    if entry.lines.len() > MAX_LINE_COUNT {
        let reason = format!("must have at most {MAX_LINE_COUNT} items");
        return Err(ApiError::invalid_field("lines", reason));
    }
    for (index, line) in entry.lines.iter().enumerate() {
        if let Some((field, reason)) = find_line_fault(entry, line, member) {
            return Err(ApiError::invalid_field(
                format!("lines[{index}].{field}"),
                reason,
            ));
        }
        check_waiver_role(line, member)?;
    }
    check_line_sums(entry)
}

pub fn validate_due_date(entry_type: EntryType, due_date: Option<NaiveDate>) -> ApiResult<()> {
    match due_date {
        None => Ok(()),
        Some(date) if entry_type.allows_due_date() => check_date_range("dueDate", date),
        Some(_) => Err(ApiError::invalid_field(
            "dueDate",
            "applies only to a bill, receivable or loan",
        )),
    }
}

fn allows_direction(entry: &NewEntry, direction: Direction) -> bool {
    let is_space_lender = entry.lender_person_id.is_none();
    let is_space_borrower = entry.borrower_person_id.is_none();
    match (entry.entry_type, direction) {
        (EntryType::Sale | EntryType::Income, Direction::In)
        | (EntryType::Expense | EntryType::Payroll | EntryType::ProfitShare, Direction::Out)
        | (EntryType::Transfer | EntryType::Adjustment, _) => true,
        (EntryType::Loan, Direction::Out) | (EntryType::Repayment, Direction::In) => {
            is_space_lender
        }
        (EntryType::Loan, Direction::In) | (EntryType::Repayment, Direction::Out) => {
            is_space_borrower
        }
        _ => false,
    }
}

/// Returns the line's invalid field and the reason.
fn find_line_fault(
    entry: &NewEntry,
    line: &NewLine,
    member: &Membership,
) -> Option<(&'static str, &'static str)> {
    let is_covered = line.covered_by_person_id.is_some();
    let allows_cover = matches!(
        entry.entry_type,
        EntryType::Sale | EntryType::Income | EntryType::Expense
    );
    let is_on_both_sides = entry
        .lines
        .iter()
        .any(|other| other.account_id == line.account_id && other.direction != line.direction);

    if line.account_id.is_some() == is_covered {
        Some((
            "accountId",
            "exactly one of accountId and coveredByPersonId is required",
        ))
    } else if !allows_direction(entry, line.direction) {
        Some(("direction", "is not allowed for this type of entry"))
    } else if is_covered && !allows_cover {
        Some((
            "coveredByPersonId",
            "applies only to a sale, income or expense",
        ))
    } else if member.space_kind == SpaceKind::Personal
        && line.covered_by_person_id == Some(member.person_id)
    {
        Some((
            "coveredByPersonId",
            "must not be the owner of a Personal space",
        ))
    } else if line.is_waived && !is_covered {
        Some(("isWaived", "applies only to a covered line"))
    } else if entry.entry_type == EntryType::Transfer && is_on_both_sides {
        Some(("accountId", "must not be on both sides of a transfer"))
    } else {
        None
    }
}

/// Only the creditor waives a debt: the person who paid, or a manager for the space.
fn check_waiver_role(line: &NewLine, member: &Membership) -> ApiResult<()> {
    let is_creditor =
        line.direction == Direction::Out && line.covered_by_person_id == Some(member.person_id);
    if line.is_waived && !is_creditor && !member.is_manager() {
        return Err(ApiError::Forbidden);
    }
    Ok(())
}

fn check_line_sums(entry: &NewEntry) -> ApiResult<()> {
    let allows_no_lines = matches!(
        entry.entry_type,
        EntryType::Bill | EntryType::Receivable | EntryType::Loan | EntryType::Repayment
    );
    if entry.lines.is_empty() && !allows_no_lines {
        return Err(ApiError::invalid_field("lines", "must not be empty"));
    }
    for direction in [Direction::Out, Direction::In] {
        let side = entry
            .lines
            .iter()
            .filter(|line| line.direction == direction);
        let assigned: Centavos = side.map(|line| line.amount).sum();
        if assigned != Centavos::ZERO && assigned != entry.amount {
            return Err(ApiError::SplitMismatch {
                unassigned_centavos: entry.amount - assigned,
            });
        }
    }
    Ok(())
}
