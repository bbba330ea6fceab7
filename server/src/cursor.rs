//! Keyset pagination of entries.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    dates::check_date_range,
    error::{ApiError, ApiResult},
};

const DEFAULT_PAGE_SIZE: u16 = 50;
pub const MAX_PAGE_SIZE: u16 = 200;

/// The sort key of a page's last entry. Clients treat it as an opaque string.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub struct Cursor {
    pub date: NaiveDate,
    pub sequence: i64,
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.split_once('_')
            .and_then(|(date, sequence)| {
                Some(Self {
                    date: date.parse().ok()?,
                    sequence: sequence.parse().ok()?,
                })
            })
            .filter(|cursor| check_date_range("cursor", cursor.date).is_ok())
            .ok_or("must be the `nextCursor` of an earlier page")
    }
}

impl From<Cursor> for String {
    fn from(cursor: Cursor) -> Self {
        format!("{}_{}", cursor.date, cursor.sequence)
    }
}

#[derive(Clone, Copy, Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
    /// The page size: 1 to 200, 50 by default.
    pub limit: Option<u16>,
}

/// An entry's id and sort key.
#[derive(Debug, sqlx::FromRow)]
pub struct EntryKey {
    pub id: Uuid,
    pub date: NaiveDate,
    pub sequence: i64,
}

impl PageQuery {
    /// One more than the page size: the extra row shows that another page follows.
    pub fn get_row_limit(&self) -> ApiResult<i64> {
        match self.limit.unwrap_or(DEFAULT_PAGE_SIZE) {
            size @ 1..=MAX_PAGE_SIZE => Ok(i64::from(size) + 1),
            _ => Err(ApiError::invalid_field(
                "limit",
                format!("must be 1 to {MAX_PAGE_SIZE}"),
            )),
        }
    }

    /// An ascending page holds the entries that sort after this key.
    pub fn get_lower_bound(&self) -> Cursor {
        // The default date is 1 January 1970, the earliest that the API accepts.
        self.cursor.unwrap_or(Cursor {
            date: NaiveDate::default(),
            sequence: i64::MIN,
        })
    }

    /// A descending page holds the entries that sort before this key.
    pub fn get_upper_bound(&self) -> Cursor {
        self.cursor.unwrap_or(Cursor {
            date: NaiveDate::MAX,
            sequence: i64::MAX,
        })
    }

    /// Drops the extra row of [`Self::get_row_limit`] and returns the next page's cursor.
    pub fn truncate_page(&self, keys: &mut Vec<EntryKey>) -> Option<Cursor> {
        let page_size = self.limit.unwrap_or(DEFAULT_PAGE_SIZE).into();
        let has_next_page = keys.len() > page_size;
        keys.truncate(page_size);
        let last_key = keys.last().filter(|_| has_next_page)?;
        Some(Cursor {
            date: last_key.date,
            sequence: last_key.sequence,
        })
    }
}
