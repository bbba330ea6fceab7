//! Calendar dates. An entry's date is never an instant.

use chrono::{Datelike, Days, NaiveDate};

use crate::error::{ApiError, ApiResult};

const MIN_YEAR: i32 = 1970;
const MAX_YEAR: i32 = 2100;

pub fn get_month_start(date: NaiveDate) -> NaiveDate {
    date - Days::new(date.day0().into())
}

pub fn is_month_end(date: NaiveDate) -> bool {
    date.day() == u32::from(date.num_days_in_month())
}

/// Refuses a year outside 1970 to 2100. `field` names the date in the request.
pub fn check_date_range(field: &str, date: NaiveDate) -> ApiResult<()> {
    if (MIN_YEAR..=MAX_YEAR).contains(&date.year()) {
        return Ok(());
    }
    let reason = format!("must be in the years {MIN_YEAR} to {MAX_YEAR}");
    Err(ApiError::invalid_field(field, reason))
}

/// Allows one day after `today`, for a member in a time zone ahead of the space's.
pub fn check_not_in_future(field: &str, date: NaiveDate, today: NaiveDate) -> ApiResult<()> {
    check_date_range(field, date)?;
    let latest_date = today + Days::new(1);
    if date > latest_date {
        return Err(ApiError::DateInFuture {
            field: field.to_owned(),
            latest_date,
        });
    }
    Ok(())
}
