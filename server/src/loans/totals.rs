use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, money::Centavos};

/// The space's debts. Each person counts on one side only, with their net balance.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoanTotals {
    pub owed_to_space_centavos: Centavos,
    pub owed_by_space_centavos: Centavos,
}

pub async fn load_loan_totals(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
) -> ApiResult<LoanTotals> {
    let query = sqlx::query_as!(
        LoanTotals,
        r#"SELECT coalesce(sum(greatest(net, 0)), 0)::bigint AS "owed_to_space_centavos!",
                  coalesce(sum(greatest(-net, 0)), 0)::bigint AS "owed_by_space_centavos!"
           FROM (
               SELECT sum(CASE WHEN (type = 'loan') = (lender_person_id IS NULL)
                               THEN amount_centavos ELSE -amount_centavos END) AS net
               FROM entries
               WHERE space_id = $1 AND type IN ('loan', 'repayment') AND reversed_entry_id IS NULL
                 AND is_active AND (lender_person_id IS NULL OR borrower_person_id IS NULL)
               GROUP BY coalesce(lender_person_id, borrower_person_id)
           ) AS balances"#,
        space_id,
    );
    Ok(query.fetch_one(executor).await?)
}
