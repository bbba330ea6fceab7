use sqlx::PgExecutor;
use uuid::Uuid;

use super::{Reminder, ReminderKind};
use crate::{error::ApiResult, money::Centavos};

/// iOS keeps 64 pending notifications.
const MAX_UPCOMING_COUNT: i64 = 50;

/// Returns the user's reminders with `ids` or, without it, the nearest 50 unsent ones.
pub async fn load_reminders(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    ids: Option<&[Uuid]>,
) -> ApiResult<Vec<Reminder>> {
    let query = sqlx::query_as!(
        Reminder,
        r#"SELECT reminders.id, reminders.space_id, reminders.kind AS "kind: ReminderKind",
                  CASE spaces.kind WHEN 'group' THEN spaces.name END AS group_name,
                  reminders.due_date, fire_at, entry_id,
                  reminders.amount_centavos AS "amount_centavos: Centavos",
                  (SELECT note FROM entries WHERE id = entry_id) AS note,
                  (SELECT name FROM person_summaries AS people
                   WHERE people.space_id = reminders.space_id AND people.id = person_id) AS person_name
           FROM reminders JOIN spaces ON spaces.id = reminders.space_id
           WHERE user_id = $1 AND reminders.id = ANY(coalesce($2, ARRAY(
               SELECT id FROM reminders WHERE user_id = $1 AND NOT is_sent ORDER BY fire_at, id LIMIT $3
           )))
           ORDER BY fire_at, reminders.id"#,
        user_id,
        ids,
        MAX_UPCOMING_COUNT,
    );
    Ok(query.fetch_all(executor).await?)
}
