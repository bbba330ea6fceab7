//! Recurrence dates shared by pay rules, repeating bills and savings clubs.

use chrono::{Datelike, Days, Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MID_MONTH_DAY: u32 = 15;

/// How often something recurs, counted from a start date.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "frequency", rename_all = "snake_case")]
pub enum Frequency {
    /// On the start date's weekday.
    Weekly,
    /// On the 15th and the last day of each month.
    Semimonthly,
    /// On the start date's day, or the last day of a shorter month.
    Monthly,
}

/// An inclusive range of dates that is paid on `end_date`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct PayPeriod {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Schedule {
    pub frequency: Frequency,
    pub start_date: NaiveDate,
}

impl Schedule {
    /// Returns the occurrence at the zero-based `index`, or `None` beyond `NaiveDate::MAX`.
    ///
    /// Occurrence 0 is `start_date` itself or, for `Semimonthly`, the first 15th or month end
    /// on or after it. Each is computed from `start_date`, so a short month causes no drift.
    pub fn get_occurrence(self, index: u32) -> Option<NaiveDate> {
        match self.frequency {
            Frequency::Weekly => self
                .start_date
                .checked_add_days(Days::new(7 * u64::from(index))),
            Frequency::Semimonthly => get_half_month_end(self.start_date, index),
            Frequency::Monthly => self.start_date.checked_add_months(Months::new(index)),
        }
    }

    /// Iterates over the occurrences in ascending order.
    pub fn iter_occurrences(self) -> impl Iterator<Item = NaiveDate> {
        (0..).map_while(move |index| self.get_occurrence(index))
    }

    /// Iterates over one period for each occurrence. The first begins on `start_date`, and each
    /// later one on the day after the previous occurrence, so no date is in two periods or none.
    pub fn iter_pay_periods(self) -> impl Iterator<Item = PayPeriod> {
        self.iter_occurrences()
            .scan(self.start_date, |start_date, end_date| {
                let period = PayPeriod {
                    start_date: *start_date,
                    end_date,
                };
                *start_date = end_date.succ_opt()?;
                Some(period)
            })
    }
}

/// Returns the last day of the half month that is `offset` halves after the one containing `date`.
fn get_half_month_end(date: NaiveDate, offset: u32) -> Option<NaiveDate> {
    let half_index = offset.checked_add(u32::from(date.day() > MID_MONTH_DAY))?;
    let mid_month = date
        .with_day(MID_MONTH_DAY)?
        .checked_add_months(Months::new(half_index / 2))?;
    if half_index.is_multiple_of(2) {
        Some(mid_month)
    } else {
        mid_month.with_day(u32::from(mid_month.num_days_in_month()))
    }
}

#[cfg(test)]
mod tests {
    use super::Frequency::{Monthly, Semimonthly, Weekly};
    use super::*;

    fn build_schedule(frequency: Frequency, start_date: &str) -> Schedule {
        Schedule {
            frequency,
            start_date: start_date.parse().unwrap(),
        }
    }

    fn list_occurrences(frequency: Frequency, start_date: &str, count: usize) -> Vec<String> {
        build_schedule(frequency, start_date)
            .iter_occurrences()
            .take(count)
            .map(|date| date.to_string())
            .collect()
    }

    fn list_pay_periods(frequency: Frequency, start_date: &str, count: usize) -> Vec<String> {
        build_schedule(frequency, start_date)
            .iter_pay_periods()
            .take(count)
            .map(|period| format!("{}/{}", period.start_date, period.end_date))
            .collect()
    }

    #[test]
    fn weekly_repeats_the_weekday_of_the_start_date() {
        assert_eq!(
            list_occurrences(Weekly, "2026-12-26", 3),
            ["2026-12-26", "2027-01-02", "2027-01-09"]
        );
    }

    #[test]
    fn monthly_clamps_to_a_short_month_without_drift() {
        assert_eq!(
            list_occurrences(Monthly, "2027-01-31", 4),
            ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]
        );
    }

    #[test]
    fn semimonthly_falls_on_the_15th_and_29th_of_a_leap_february() {
        assert_eq!(
            list_occurrences(Semimonthly, "2028-02-01", 3),
            ["2028-02-15", "2028-02-29", "2028-03-15"]
        );
    }

    #[test]
    fn semimonthly_includes_a_start_date_on_the_15th() {
        assert_eq!(
            list_occurrences(Semimonthly, "2026-06-15", 2),
            ["2026-06-15", "2026-06-30"]
        );
    }

    #[test]
    fn semimonthly_from_the_16th_begins_at_month_end() {
        assert_eq!(
            list_occurrences(Semimonthly, "2026-12-16", 3),
            ["2026-12-31", "2027-01-15", "2027-01-31"]
        );
    }

    #[test]
    fn semimonthly_periods_are_half_months_from_the_start_date() {
        assert_eq!(
            list_pay_periods(Semimonthly, "2026-06-04", 3),
            [
                "2026-06-04/2026-06-15",
                "2026-06-16/2026-06-30",
                "2026-07-01/2026-07-15"
            ]
        );
    }

    #[test]
    fn a_period_begins_on_the_day_after_the_previous_occurrence() {
        assert_eq!(
            list_pay_periods(Monthly, "2027-01-31", 3),
            [
                "2027-01-31/2027-01-31",
                "2027-02-01/2027-02-28",
                "2027-03-01/2027-03-31"
            ]
        );
    }

    #[test]
    fn an_index_beyond_the_calendar_has_no_occurrence() {
        for frequency in [Weekly, Semimonthly, Monthly] {
            let schedule = build_schedule(frequency, "2027-01-31");
            assert_eq!(schedule.get_occurrence(u32::MAX), None);
        }
    }
}
