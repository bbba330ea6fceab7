//! The two aggregates of the lines: monthly totals and account balances. They change together.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

pub async fn add_to_totals(connection: &mut PgConnection, entry_ids: &[Uuid]) -> ApiResult<()> {
    for &entry_id in entry_ids {
        change_totals(connection, entry_id, 1).await?;
    }
    Ok(())
}

pub async fn subtract_from_totals(
    connection: &mut PgConnection,
    entry_ids: &[Uuid],
) -> ApiResult<()> {
    for &entry_id in entry_ids {
        change_totals(connection, entry_id, -1).await?;
        sqlx::query!(
            "DELETE FROM monthly_totals AS totals USING entries
             WHERE entries.id = $1 AND totals.space_id = entries.space_id
                 AND month = date_trunc('month', date::timestamp)::date AND line_count = 0",
            entry_id,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Takes one id, not an array: PostgreSQL would plan the statement again for each short array.
async fn change_totals(connection: &mut PgConnection, entry_id: Uuid, sign: i32) -> ApiResult<()> {
    sqlx::query!(
        "WITH changed_accounts AS (
             UPDATE accounts SET balance_centavos = balance_centavos + $2::integer * net_centavos
             FROM entry_lines WHERE entry_id = $1 AND accounts.id = account_id
         )
         INSERT INTO monthly_totals AS totals (
             space_id, month, entry_type, account_id, category_id, is_opening_offset, net_centavos, line_count
         )
         SELECT entries.space_id, date_trunc('month', entries.date::timestamp)::date, entries.type,
                lines.account_id, entries.category_id, counts.id IS NOT NULL AND counts.posting_id IS NULL,
                $2::integer * sum(lines.net_centavos), $2::integer * count(*)
         FROM entries
         JOIN entry_lines AS lines ON lines.entry_id = entries.id
         LEFT JOIN balance_counts AS counts ON counts.id = entries.balance_count_id
         WHERE entries.id = $1
         GROUP BY 1, 2, 3, 4, 5, 6
         ON CONFLICT ON CONSTRAINT monthly_totals_key DO UPDATE
         SET net_centavos = totals.net_centavos + excluded.net_centavos,
             line_count = totals.line_count + excluded.line_count",
        entry_id,
        sign,
    )
    .execute(connection)
    .await?;
    Ok(())
}
