use sqlx::PgPool;
use uuid::Uuid;

use super::{EntryStatus, begin_locked, load_entry_summary};
use crate::{error::ApiResult, membership::Membership};

/// Closes the bill or receivable `entry_id`. It has no lines, so no total changes.
pub async fn cancel_unpaid_amount(
    pool: &PgPool,
    member: &Membership,
    entry_id: Uuid,
) -> ApiResult<()> {
    let mut transaction = begin_locked(pool, member.space_id).await?;
    let bill = load_entry_summary(&mut transaction, member.space_id, entry_id).await?;
    if bill.status == EntryStatus::Cancelled {
        return Ok(());
    }
    bill.status.require_unpaid()?;
    sqlx::query!(
        "UPDATE entries SET cancelled_by = $2, cancelled_at = $3 WHERE id = $1",
        entry_id,
        member.person_id,
        member.now,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
