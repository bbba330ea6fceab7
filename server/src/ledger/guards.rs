//! What blocks an undo or a reversal. Each feature with such a rule is called from
//! [`check_removal`].

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    loans::check_loan_removal,
    savings_clubs::check_club_removal,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Removal {
    Undo,
    Reversal,
}

/// Runs under the space lock, before any write. `entry_ids` are the entries removed together.
pub async fn check_removal(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_ids: &[Uuid],
    removal: Removal,
) -> ApiResult<()> {
    check_club_removal(connection, entry_ids).await?;
    check_loan_removal(connection, space_id, entry_ids).await?;
    check_payments(connection, space_id, entry_ids, removal).await
}

/// A bill is reversed after its payments. Undo deletes the bill, so even a reversed payment blocks it.
async fn check_payments(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_ids: &[Uuid],
    removal: Removal,
) -> ApiResult<()> {
    let payment_id = sqlx::query_scalar!(
        "SELECT id FROM entries
         WHERE space_id = $1 AND parent_entry_id = ANY($2) AND id <> ALL($2) AND (is_active OR $3)
         ORDER BY sequence DESC LIMIT 1",
        space_id,
        entry_ids,
        removal == Removal::Undo,
    )
    .fetch_optional(connection)
    .await?;
    match (payment_id, removal) {
        (None, _) => Ok(()),
        (Some(_), Removal::Undo) => Err(ApiError::EntryHasDependents),
        (Some(payment_entry_id), Removal::Reversal) => {
            Err(ApiError::BillHasPayments { payment_entry_id })
        }
    }
}
