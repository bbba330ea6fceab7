use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize, Serializer, ser::SerializeMap};
use utoipa::ToSchema;
use uuid::Uuid;

/// A longer `queuedForMs` is treated as this duration.
const MAX_QUEUE_DURATION: TimeDelta = TimeDelta::days(3650);

/// How to apply a posting. A retry may change these fields without changing its content.
#[derive(Clone, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostingOptions {
    /// Accepts the posting even if it takes an account below zero.
    #[serde(default)]
    pub allow_overdraft: bool,
    /// Required for each account with a balance count that the entry predates.
    #[serde(default)]
    pub balance_count_answers: Vec<BalanceCountAnswer>,
    /// The time elapsed since the user tapped Save. A correction made during that time already
    /// includes the posting's money.
    #[serde(default)]
    pub queued_for_ms: u64,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BalanceCountAnswer {
    pub account_id: Uuid,
    /// Whether the counted balance already included this money.
    pub included: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnansweredBalanceCount {
    pub account_id: Uuid,
    pub account_name: String,
    pub count_date: NaiveDate,
}

impl PostingOptions {
    pub(super) fn get_saved_at(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        let duration_ms = i64::try_from(self.queued_for_ms).unwrap_or(i64::MAX);
        now - TimeDelta::milliseconds(duration_ms).min(MAX_QUEUE_DURATION)
    }

    pub(super) fn find_answer(&self, account_id: Uuid) -> Option<bool> {
        self.balance_count_answers
            .iter()
            .find(|answer| answer.account_id == account_id)
            .map(|answer| answer.included)
    }
}

/// Writes no field, which keeps the options out of every request's content hash.
impl Serialize for PostingOptions {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_map(Some(0))?.end()
    }
}
