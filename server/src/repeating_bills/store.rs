use chrono::NaiveDate;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::Recurrence;
use crate::{
    bills::BillType,
    error::ApiResult,
    membership::{Membership, Role},
    money::Centavos,
    schedule::Frequency,
};

pub(super) struct RepeatingBillRow {
    pub id: Uuid,
    pub bill_type: BillType,
    pub amount_centavos: Centavos,
    pub note: String,
    pub counterparty: Option<String>,
    pub category_id: Option<Uuid>,
    pub frequency: Frequency,
    pub start_date: NaiveDate,
    pub end_date: Option<NaiveDate>,
    pub last_due_date: NaiveDate,
    pub next_due_date: NaiveDate,
    pub version: i32,
    pub created_by: Uuid,
    pub edited_by: Option<Uuid>,
}

impl RepeatingBillRow {
    pub fn get_recurrence(&self) -> Recurrence {
        Recurrence {
            frequency: self.frequency,
            end_date: self.end_date,
        }
    }

    pub fn is_editable_by(&self, member: &Membership) -> bool {
        member.is_manager() || (member.role >= Role::Add && self.created_by == member.person_id)
    }
}

/// Returns the space's rows by next due date; with `id`, only that one.
pub(super) async fn load_rows(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    id: Option<Uuid>,
) -> ApiResult<Vec<RepeatingBillRow>> {
    let query = sqlx::query_as!(
        RepeatingBillRow,
        r#"SELECT id, type AS "bill_type: BillType", amount_centavos, note, counterparty, category_id,
                  frequency AS "frequency: Frequency", start_date, end_date, last_due_date, next_due_date,
                  version, created_by, edited_by
           FROM repeating_bills WHERE space_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY next_due_date, created_at, id"#,
        space_id,
        id,
    );
    Ok(query.fetch_all(executor).await?)
}

pub(super) async fn delete_row(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM repeating_bills WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Links the entry `entry_id`, which already has its scheduled due date, to the repeating bill.
pub(super) async fn insert_occurrence(
    connection: &mut PgConnection,
    repeating_bill_id: Uuid,
    entry_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO repeating_bill_occurrences (entry_id, space_id, repeating_bill_id, due_date)
         SELECT id, space_id, $1, due_date FROM entries WHERE id = $2",
        repeating_bill_id,
        entry_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
