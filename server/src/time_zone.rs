use anyhow::anyhow;
use axum::extract::State;
use chrono::Offset;
use chrono_tz::{TZ_VARIANTS, Tz};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{auth::session::CurrentUser, error::ApiResult, extract::Json, state::AppState};

pub const DEFAULT_TIME_ZONE: Tz = chrono_tz::Asia::Manila;

/// Names outside these areas are legacy aliases, such as `US/Pacific` and `Etc/GMT-8`.
const LISTED_AREAS: [&str; 8] = [
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
];

/// An IANA time zone name, such as `Asia/Manila`.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[schema(value_type = String, examples("Asia/Manila"))]
pub struct TimeZoneName(pub Tz);

/// Parses a `time_zone` column. Requests are validated before the write, so a failure is a 500.
pub fn parse_stored_time_zone(name: &str) -> ApiResult<Tz> {
    name.parse()
        .map_err(|_| anyhow!("stored time zone `{name}` is unknown").into())
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_time_zones))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TimeZoneOption {
    name: &'static str,
    /// The current offset from UTC.
    offset_minutes: i32,
}

/// List the time zones that a user can choose
#[utoipa::path(get, path = "/time-zones", tag = "users", responses((status = OK, body = Vec<TimeZoneOption>)))]
async fn list_time_zones(
    State(state): State<AppState>,
    _: CurrentUser,
) -> Json<Vec<TimeZoneOption>> {
    let now = state.clock.now();
    let options = TZ_VARIANTS
        .iter()
        .filter(|zone| {
            LISTED_AREAS
                .iter()
                .any(|area| zone.name().starts_with(area))
        })
        .map(|zone| TimeZoneOption {
            name: zone.name(),
            offset_minutes: now.with_timezone(zone).offset().fix().local_minus_utc() / 60,
        });
    Json(options.collect())
}
