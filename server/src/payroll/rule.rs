//! A stored rule, and which of its pay days are open.

use chrono::{Days, NaiveDate};
use uuid::Uuid;

use super::terms::PayTerms;
use crate::{
    membership::Membership,
    schedule::{PayPeriod, Schedule},
};

pub(super) struct StoredRule {
    pub id: Uuid,
    pub person_id: Uuid,
    pub terms: PayTerms,
    pub end_date: Option<NaiveDate>,
    pub version: i32,
    pub edited_by: Uuid,
    /// The latest pay day that has a row, open or not.
    pub last_stored_date: Option<NaiveDate>,
    /// The pay days that have a row and are open again, oldest first.
    pub reopened_periods: Vec<PayPeriod>,
}

/// A pay day that is neither confirmed nor skipped. It is due from `pay_date` on.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct OpenPayDay {
    pub pay_rule_id: Uuid,
    pub person_id: Uuid,
    pub pay_date: NaiveDate,
}

impl OpenPayDay {
    pub fn is_visible_to(&self, member: &Membership) -> bool {
        get_visible_payee_id(member).is_none_or(|payee_id| payee_id == self.person_id)
    }
}

/// The only person whose pay `member` may read, or `None` for a manager, who reads everyone's.
pub(super) fn get_visible_payee_id(member: &Membership) -> Option<Uuid> {
    (!member.is_manager()).then_some(member.person_id)
}

/// Iterates over the periods of `schedule` that end after `previous_date`. The first one begins on
/// the day after it, so a change of schedule leaves no date in two periods or in none.
pub(super) fn iter_periods_after(
    schedule: Schedule,
    previous_date: Option<NaiveDate>,
) -> impl Iterator<Item = PayPeriod> {
    let mut first_start_date = previous_date.map(|date| date + Days::new(1));
    schedule
        .iter_pay_periods()
        .skip_while(move |period| Some(period.end_date) <= previous_date)
        .map(move |period| PayPeriod {
            start_date: first_start_date.take().unwrap_or(period.start_date),
            ..period
        })
}

impl StoredRule {
    /// Iterates over the open pay days, oldest first. Unbounded while the rule is active.
    pub fn iter_open_periods(&self) -> impl Iterator<Item = PayPeriod> {
        let scheduled_periods =
            iter_periods_after(self.terms.get_schedule(), self.last_stored_date)
                .take_while(|period| self.end_date.is_none_or(|date| period.end_date <= date));
        self.reopened_periods
            .iter()
            .copied()
            .chain(scheduled_periods)
    }

    pub fn iter_due_periods(&self, today: NaiveDate) -> impl Iterator<Item = PayPeriod> {
        self.iter_open_periods()
            .take_while(move |period| period.end_date <= today)
    }

    pub fn find_next_period(&self, today: NaiveDate) -> Option<PayPeriod> {
        self.iter_open_periods()
            .find(|period| period.end_date > today)
    }
}
