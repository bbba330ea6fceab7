//! The sales base of a pay day.

use chrono::{Days, NaiveDate};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{dates::get_month_start, error::ApiResult, money::Centavos, schedule::PayPeriod};

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SalesBase {
    /// The net sales dated within the period.
    pub period_centavos: Centavos,
    /// Sales of earlier periods that were entered (positive) or reversed (negative) after their
    /// pay day.
    pub carried_centavos: Centavos,
    /// The sum of both, but never below zero.
    pub total_centavos: Centavos,
}

/// The base is the net sales from the rule's first period through `period`, less the stored bases
/// of its earlier pay days. All of those must be closed.
pub(super) async fn load_sales_base(
    connection: &mut PgConnection,
    space_id: Uuid,
    pay_rule_id: Uuid,
    period: PayPeriod,
) -> ApiResult<SalesBase> {
    let earlier = sqlx::query!(
        r#"SELECT min(period_start_date) AS start_date,
                  coalesce(sum(sales_base_centavos), 0)::bigint AS "bases!: Centavos"
           FROM pay_days WHERE pay_rule_id = $1 AND pay_date < $2"#,
        pay_rule_id,
        period.end_date,
    )
    .fetch_one(&mut *connection)
    .await?;
    let first_date = earlier.start_date.unwrap_or(period.start_date);
    let next_start_date = period.end_date + Days::new(1);
    let earlier_sales = sum_sales(connection, space_id, first_date, period.start_date).await?;
    let period_centavos =
        sum_sales(connection, space_id, period.start_date, next_start_date).await?;
    let carried_centavos = earlier_sales - earlier.bases;
    Ok(SalesBase {
        period_centavos,
        carried_centavos,
        total_centavos: (period_centavos + carried_centavos).max(Centavos::ZERO),
    })
}

/// Sums the net sales dated from `start_date` up to, and excluding, `end_date`. Whole months come
/// from the monthly totals, so at most two partial months of entries are read.
async fn sum_sales(
    connection: &mut PgConnection,
    space_id: Uuid,
    start_date: NaiveDate,
    end_date: NaiveDate,
) -> ApiResult<Centavos> {
    let query = sqlx::query_scalar!(
        r#"SELECT (
               (SELECT coalesce(sum(net_centavos), 0) FROM monthly_totals
                WHERE space_id = $1 AND entry_type = 'sale' AND month >= $2 AND month < $4)
               - (SELECT coalesce(sum(amount_centavos), 0) FROM entries
                  WHERE space_id = $1 AND type = 'sale' AND is_active AND date >= $2 AND date < $3)
               + (SELECT coalesce(sum(amount_centavos), 0) FROM entries
                  WHERE space_id = $1 AND type = 'sale' AND is_active AND date >= $4 AND date < $5)
           )::bigint AS "total!: Centavos""#,
        space_id,
        get_month_start(start_date),
        start_date,
        get_month_start(end_date),
        end_date,
    );
    Ok(query.fetch_one(connection).await?)
}
