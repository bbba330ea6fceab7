use chrono::{Days, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    dates::check_date_range,
    error::{ApiError, ApiResult},
    schedule::{Frequency, Schedule},
};

/// Bounds the number of overdue occurrences that one request causes.
const MAX_START_AGE_DAYS: u64 = 366;

/// How a bill or receivable repeats.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Recurrence {
    pub frequency: Frequency,
    /// No occurrence is due after this date.
    pub end_date: Option<NaiveDate>,
}

impl Recurrence {
    fn get_schedule(self, start_date: NaiveDate) -> Schedule {
        Schedule {
            frequency: self.frequency,
            start_date,
        }
    }

    /// Returns the first due date after `previous_date`, or `None` when it is past the end.
    pub(super) fn find_next_due_date(
        self,
        start_date: NaiveDate,
        previous_date: NaiveDate,
    ) -> Option<NaiveDate> {
        self.get_schedule(start_date)
            .iter_occurrences()
            .find(|&date| date > previous_date)
            .filter(|&date| self.end_date.is_none_or(|end_date| date <= end_date))
    }

    /// Checks that the occurrences can begin on `due_date`, which the request has at `field`.
    pub(super) fn validate_start(
        self,
        field: &str,
        due_date: NaiveDate,
        today: NaiveDate,
    ) -> ApiResult<()> {
        check_date_range(field, due_date)?;
        if due_date < today - Days::new(MAX_START_AGE_DAYS) {
            let reason = format!("must be at most {MAX_START_AGE_DAYS} days ago");
            return Err(ApiError::invalid_field(field, reason));
        }
        if self.get_schedule(due_date).get_occurrence(0) != Some(due_date) {
            let reason = "must be the 15th or the last day of a month for `semimonthly`";
            return Err(ApiError::invalid_field(field, reason));
        }
        let Some(end_date) = self.end_date else {
            return Ok(());
        };
        check_date_range("recurrence.endDate", end_date)?;
        if end_date < due_date {
            let reason = format!("must not be before `{field}`");
            return Err(ApiError::invalid_field("recurrence.endDate", reason));
        }
        Ok(())
    }
}
