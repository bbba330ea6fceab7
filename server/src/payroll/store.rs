use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{
    rule::{OpenPayDay, StoredRule},
    terms::{PayTerms, PayType},
};
use crate::{
    error::{ApiError, ApiResult},
    schedule::{Frequency, PayPeriod},
    time_zone::parse_stored_time_zone,
};

/// Returns the space's rules, ended ones included. `payee_id` selects only that person's.
pub(super) async fn load_rules(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    payee_id: Option<Uuid>,
) -> ApiResult<Vec<StoredRule>> {
    let query = sqlx::query!(
        r#"SELECT id, person_id, pay_type AS "pay_type: PayType", value, frequency AS "frequency: Frequency",
                  start_date, end_date, version, edited_by,
                  (SELECT max(pay_date) FROM pay_days WHERE pay_rule_id = pay_rules.id) AS last_stored_date,
                  reopened.start_dates, reopened.pay_dates
           FROM pay_rules, LATERAL (
               SELECT array_agg(period_start_date ORDER BY pay_date) AS start_dates,
                      array_agg(pay_date ORDER BY pay_date) AS pay_dates
               FROM pay_days WHERE pay_rule_id = pay_rules.id AND is_open
           ) AS reopened
           WHERE space_id = $1 AND ($2::uuid IS NULL OR person_id = $2)
           ORDER BY id"#,
        space_id,
        payee_id,
    )
    .map(|row| StoredRule {
        id: row.id,
        person_id: row.person_id,
        terms: PayTerms {
            pay_type: row.pay_type,
            value: row.value,
            frequency: row.frequency,
            start_date: row.start_date,
        },
        end_date: row.end_date,
        version: row.version,
        edited_by: row.edited_by,
        last_stored_date: row.last_stored_date,
        reopened_periods: (row.start_dates.into_iter().flatten())
            .zip(row.pay_dates.into_iter().flatten())
            .map(|(start_date, end_date)| PayPeriod { start_date, end_date })
            .collect(),
    });
    Ok(query.fetch_all(executor).await?)
}

/// Fails with 404 when the space has no such rule.
pub(super) async fn load_rule(
    connection: &mut PgConnection,
    space_id: Uuid,
    pay_rule_id: Uuid,
) -> ApiResult<StoredRule> {
    load_rules(connection, space_id, None)
        .await?
        .into_iter()
        .find(|rule| rule.id == pay_rule_id)
        .ok_or(ApiError::NotFound)
}

/// Returns every pay day that is due on `today` and each rule's next one, oldest first, in one
/// query. Filter with [`OpenPayDay::is_visible_to`] before showing them to a member.
pub async fn list_open_pay_days(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    today: NaiveDate,
) -> ApiResult<Vec<OpenPayDay>> {
    let rules = load_rules(executor, space_id, None).await?;
    let mut pay_days: Vec<OpenPayDay> = rules
        .iter()
        .flat_map(|rule| {
            rule.iter_due_periods(today)
                .chain(rule.find_next_period(today))
                .map(|period| OpenPayDay {
                    pay_rule_id: rule.id,
                    person_id: rule.person_id,
                    pay_date: period.end_date,
                })
        })
        .collect();
    pay_days.sort_by_key(|pay_day| pay_day.pay_date);
    Ok(pay_days)
}

/// Makes the pay days that `entry_ids` confirmed due again.
pub async fn reopen_pay_days(connection: &mut PgConnection, entry_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE pay_days SET entry_id = NULL WHERE entry_id = ANY($1)",
        entry_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ends the person's active rules on the space's today. Pay days that are already due remain.
pub async fn end_pay_rules_of_person(
    connection: &mut PgConnection,
    space_id: Uuid,
    person_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let time_zone = sqlx::query_scalar!("SELECT time_zone FROM spaces WHERE id = $1", space_id)
        .fetch_one(&mut *connection)
        .await?;
    sqlx::query!(
        "UPDATE pay_rules SET end_date = $3 WHERE space_id = $1 AND person_id = $2 AND end_date IS NULL",
        space_id,
        person_id,
        now.with_timezone(&parse_stored_time_zone(&time_zone)?).date_naive(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
