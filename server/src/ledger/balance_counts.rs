//! Money that a balance count already includes must not move the balance again, so it gets an
//! opposite adjustment: an offset.

use chrono::{DateTime, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{NewEntry, PostingOptions, UnansweredBalanceCount, funds::Movement};
use crate::{
    error::{ApiError, ApiResult},
    money::Centavos,
};

/// A count that may include a posting's money.
pub struct LaterCount {
    pub id: Uuid,
    pub account_id: Uuid,
    pub date: NaiveDate,
    /// Made between Save and the posting's arrival, so it includes the money.
    pub is_since_save: bool,
}

pub struct Offset {
    pub balance_count_id: Uuid,
    pub entry: NewEntry,
}

/// For each account, the first count dated after `date` and the first correction since `saved_at`.
/// An opening balance is never "since Save": the account existed when the user chose it.
pub async fn load_later_counts(
    connection: &mut PgConnection,
    movements: &[Movement],
    date: NaiveDate,
    saved_at: DateTime<Utc>,
) -> ApiResult<Vec<LaterCount>> {
    // A space's date is at most one day behind UTC.
    let earliest_date = date.min(saved_at.date_naive() - Days::new(1));
    let account_ids: Vec<Uuid> = movements
        .iter()
        .filter(|movement| movement.account.last_count_date >= earliest_date)
        .map(|movement| movement.account.id)
        .collect();
    if account_ids.is_empty() {
        return Ok(Vec::new());
    }
    Ok(sqlx::query_as!(
        LaterCount,
        r#"SELECT DISTINCT ON (account_id, is_since_save) id, account_id, date, is_since_save AS "is_since_save!"
           FROM balance_counts, LATERAL (SELECT posting_id IS NOT NULL AND counted_at > $3 AS is_since_save) AS timing
           WHERE account_id = ANY($1) AND date >= $4 AND NOT is_reversed AND (date > $2 OR is_since_save)
           ORDER BY account_id, is_since_save, date, sequence"#,
        &account_ids,
        date,
        saved_at,
        earliest_date,
    )
    .fetch_all(connection)
    .await?)
}

/// Returns the offsets, and zeroes each movement that one cancels. `counts` is oldest first
/// within an account.
pub fn offset_movements(
    movements: &mut [Movement],
    counts: &[LaterCount],
    options: &PostingOptions,
    note: &str,
) -> ApiResult<Vec<Offset>> {
    let mut offsets = Vec::new();
    let mut unanswered_counts = Vec::new();
    for Movement { account, net } in movements
        .iter_mut()
        .filter(|movement| movement.net != Centavos::ZERO)
    {
        let mut account_counts = counts.iter().filter(|count| count.account_id == account.id);
        let Some(first_count) = account_counts.clone().next() else {
            continue;
        };
        let count_since_save = account_counts.find(|count| count.is_since_save);
        let including_count = match (options.find_answer(account.id), count_since_save) {
            (Some(true), _) => first_count,
            (_, Some(count)) => count,
            (Some(false), None) => continue,
            (None, None) => {
                unanswered_counts.push(UnansweredBalanceCount {
                    account_id: account.id,
                    account_name: account.name.clone(),
                    count_date: first_count.date,
                });
                continue;
            }
        };
        let entry = NewEntry::build_adjustment(account.id, -*net, including_count.date, note);
        offsets.extend(entry.map(|entry| Offset {
            balance_count_id: including_count.id,
            entry,
        }));
        *net = Centavos::ZERO;
    }
    if !unanswered_counts.is_empty() {
        return Err(ApiError::BalanceCountAnswerRequired {
            accounts: unanswered_counts,
        });
    }
    Ok(offsets)
}
