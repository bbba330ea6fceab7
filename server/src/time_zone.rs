use anyhow::anyhow;
use chrono_tz::Tz;

use crate::error::ApiResult;

pub const DEFAULT_TIME_ZONE: Tz = chrono_tz::Asia::Manila;

/// Parses a `time_zone` column. Requests are validated before the write, so a failure is a 500.
pub fn parse_stored_time_zone(name: &str) -> ApiResult<Tz> {
    name.parse()
        .map_err(|_| anyhow!("stored time zone `{name}` is unknown").into())
}
