use sqlx::PgConnection;
use uuid::Uuid;

use super::{Recurrence, store::insert_occurrence};
use crate::{
    error::{ApiError, ApiResult},
    ledger::NewEntry,
    membership::Membership,
    schedule::Frequency,
};

const MAX_REPEATING_BILL_COUNT: i64 = 200;

/// Makes `bill`, which the open posting has just written as `entry_id`, repeat from its due date.
pub async fn start_repeating(
    connection: &mut PgConnection,
    member: &Membership,
    entry_id: Uuid,
    bill: &NewEntry,
    recurrence: Recurrence,
) -> ApiResult<()> {
    let due_date = bill.due_date.ok_or_else(|| {
        ApiError::invalid_field("dueDate", "is required when `recurrence` is set")
    })?;
    recurrence.validate_start("dueDate", due_date, member.today)?;
    let Some(next_due_date) = recurrence.find_next_due_date(due_date, due_date) else {
        return Ok(());
    };
    let insertion = sqlx::query!(
        "INSERT INTO repeating_bills (
             id, space_id, type, amount_centavos, note, counterparty, category_id, created_by, created_at,
             start_date, last_due_date, frequency, end_date, next_due_date
         )
         SELECT id, space_id, type, amount_centavos, note, counterparty, category_id, created_by, created_at,
                due_date, due_date, $2, $3, $4
         FROM entries
         WHERE id = $1 AND (SELECT count(*) FROM repeating_bills WHERE space_id = entries.space_id) < $5",
        entry_id,
        recurrence.frequency as Frequency,
        recurrence.end_date,
        next_due_date,
        MAX_REPEATING_BILL_COUNT,
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() == 0 {
        return Err(ApiError::LimitReached {
            limit: MAX_REPEATING_BILL_COUNT,
        });
    }
    insert_occurrence(connection, entry_id, entry_id).await
}
