//! Keeps every debt at or above zero. Both checks run under the space lock.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{parties::Parties, store::load_outstanding};
use crate::{
    error::{ApiError, ApiResult},
    money::Centavos,
};

/// Refuses a repayment of more than is owed.
pub async fn check_repayment(
    connection: &mut PgConnection,
    space_id: Uuid,
    parties: Parties,
    amount: Centavos,
) -> ApiResult<()> {
    let outstanding_centavos = load_outstanding(connection, space_id, parties).await?;
    if amount > outstanding_centavos {
        return Err(ApiError::RepaymentExceedsDebt {
            outstanding_centavos,
        });
    }
    Ok(())
}

/// Refuses to undo or reverse `entry_ids` when the remaining loans of a debt would not cover its
/// repayments. The error names that debt's latest repayment.
pub async fn check_loan_removal(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_ids: &[Uuid],
) -> ApiResult<()> {
    let removed_loans = sqlx::query!(
        r#"SELECT lender_person_id, borrower_person_id, sum(amount_centavos)::bigint AS "principal!: Centavos"
           FROM entries WHERE id = ANY($1) AND type = 'loan' AND is_active
           GROUP BY lender_person_id, borrower_person_id"#,
        entry_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    for loan in removed_loans {
        let parties = Parties {
            lender_id: loan.lender_person_id,
            borrower_id: loan.borrower_person_id,
        };
        if loan.principal > load_outstanding(&mut *connection, space_id, parties).await? {
            return Err(build_removal_error(connection, space_id, parties).await?);
        }
    }
    Ok(())
}

async fn build_removal_error(
    connection: &mut PgConnection,
    space_id: Uuid,
    parties: Parties,
) -> ApiResult<ApiError> {
    let repayment = sqlx::query!(
        "SELECT id, note, date, amount_centavos FROM entries
         WHERE space_id = $1 AND type = 'repayment' AND is_active
           AND lender_person_id IS NOT DISTINCT FROM $2 AND borrower_person_id IS NOT DISTINCT FROM $3
         ORDER BY date DESC, sequence DESC LIMIT 1",
        space_id,
        parties.lender_id,
        parties.borrower_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(ApiError::LoanHasRepayments {
        repayment_entry_id: repayment.id,
        repayment_note: repayment.note,
        repayment_date: repayment.date,
        repayment_centavos: Centavos(repayment.amount_centavos),
    })
}
