//! Store credit: the unpaid receivables of one name.

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, money::Centavos};

const MAX_CUSTOMER_COUNT: i64 = 300;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Customer {
    /// As written on their oldest unpaid receivable.
    name: String,
    unpaid_centavos: Centavos,
    unpaid_count: i64,
    /// The date of their oldest unpaid receivable.
    oldest_date: NaiveDate,
}

/// Returns the customers who owe the most, largest total first.
pub(super) async fn load_customers(
    connection: &mut PgConnection,
    space_id: Uuid,
) -> ApiResult<Vec<Customer>> {
    let query = sqlx::query_as!(
        Customer,
        r#"SELECT oldest.counterparty AS "name!", unpaid_centavos AS "unpaid_centavos!",
                  unpaid_count AS "unpaid_count!", oldest.date AS "oldest_date!"
           FROM (
               SELECT customer_key, sum(amount_centavos - paid_centavos)::bigint AS unpaid_centavos,
                      count(*) AS unpaid_count
               FROM entries
               WHERE space_id = $1 AND customer_key IS NOT NULL AND status IN ('open', 'partially_paid')
               GROUP BY customer_key ORDER BY unpaid_centavos DESC, customer_key LIMIT $2
           ) AS totals
           CROSS JOIN LATERAL (
               SELECT counterparty, date FROM entries
               WHERE space_id = $1 AND customer_key = totals.customer_key AND status IN ('open', 'partially_paid')
               ORDER BY date, sequence LIMIT 1
           ) AS oldest
           ORDER BY unpaid_centavos DESC, customer_key"#,
        space_id,
        MAX_CUSTOMER_COUNT,
    );
    Ok(query.fetch_all(connection).await?)
}
