use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::cycle::{ClubOrderMethod, Cycle, Round, UnpaidContribution};
use crate::{
    error::{ApiError, ApiResult},
    money::Centavos,
    schedule::{Frequency, Schedule},
};

/// Returns the cycle `cycle_id`, or the space's latest cycle for `None`.
pub(super) async fn find_cycle(
    connection: &mut PgConnection,
    space_id: Uuid,
    cycle_id: Option<Uuid>,
) -> ApiResult<Option<Cycle>> {
    let row = sqlx::query!(
        r#"SELECT id, number, contribution_centavos, frequency AS "frequency: Frequency", start_date,
                  order_method AS "order_method: ClubOrderMethod", created_by, created_at, finished_at
           FROM club_cycles WHERE space_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY number DESC LIMIT 1"#,
        space_id,
        cycle_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };
    let schedule = Schedule {
        frequency: row.frequency,
        start_date: row.start_date,
    };
    Ok(Some(Cycle {
        id: row.id,
        number: row.number,
        contribution: Centavos(row.contribution_centavos),
        frequency: row.frequency,
        order_method: row.order_method,
        created_by: row.created_by,
        created_at: row.created_at,
        finished_at: row.finished_at,
        rounds: load_rounds(connection, row.id, schedule).await?,
        paid_amounts: load_paid_amounts(connection, space_id, row.id).await?,
    }))
}

/// Call it under the space lock, before a change to the cycle.
pub(super) async fn load_active_cycle(
    connection: &mut PgConnection,
    space_id: Uuid,
    cycle_id: Uuid,
) -> ApiResult<Cycle> {
    let cycle = find_cycle(connection, space_id, Some(cycle_id))
        .await?
        .ok_or(ApiError::NotFound)?;
    if cycle.finished_at.is_some() {
        return Err(ApiError::ClubCycleFinished);
    }
    Ok(cycle)
}

async fn load_rounds(
    connection: &mut PgConnection,
    cycle_id: Uuid,
    schedule: Schedule,
) -> ApiResult<Vec<Round>> {
    let slots = sqlx::query!(
        "SELECT round_number, person_id,
                (SELECT entry_id FROM club_payments JOIN entries ON entries.id = entry_id
                 WHERE cycle_id = $1 AND payout_round_number = round_number AND is_active) AS payout_entry_id
         FROM club_slots WHERE cycle_id = $1 ORDER BY round_number",
        cycle_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(slots
        .into_iter()
        .zip(schedule.iter_occurrences())
        .map(|(slot, date)| Round {
            number: slot.round_number,
            date,
            recipient_id: slot.person_id,
            payout_entry_id: slot.payout_entry_id,
        })
        .collect())
}

/// The conditions on `entries` select `entries_person_transfer_index`.
async fn load_paid_amounts(
    connection: &mut PgConnection,
    space_id: Uuid,
    cycle_id: Uuid,
) -> ApiResult<HashMap<Uuid, Centavos>> {
    let totals = sqlx::query!(
        r#"SELECT person_id AS "person_id!", sum(amount_centavos)::bigint AS "paid!: Centavos"
           FROM club_payments JOIN entries ON entries.id = entry_id
           WHERE cycle_id = $2 AND payout_round_number IS NULL
               AND entries.space_id = $1 AND type = 'transfer' AND person_id IS NOT NULL AND is_active
           GROUP BY person_id"#,
        space_id,
        cycle_id,
    )
    .map(|row| (row.person_id, row.paid))
    .fetch_all(connection)
    .await?;
    Ok(totals.into_iter().collect())
}

/// Returns each person's unpaid rounds of the active cycle, earliest first.
pub async fn list_unpaid_contributions(
    connection: &mut PgConnection,
    space_id: Uuid,
) -> ApiResult<Vec<UnpaidContribution>> {
    let latest_cycle = find_cycle(connection, space_id, None).await?;
    let Some(cycle) = latest_cycle.filter(|cycle| cycle.finished_at.is_none()) else {
        return Ok(Vec::new());
    };
    let person_ids = cycle.list_person_ids().into_iter();
    Ok(person_ids.flat_map(|id| cycle.iter_unpaid(id)).collect())
}

/// Refuses to undo or reverse a payment of a finished cycle, which could not be recorded again.
pub async fn check_club_removal(
    connection: &mut PgConnection,
    entry_ids: &[Uuid],
) -> ApiResult<()> {
    let is_finished = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM club_payments JOIN club_cycles ON club_cycles.id = cycle_id
               WHERE entry_id = ANY($1) AND finished_at IS NOT NULL
           ) AS "exists!""#,
        entry_ids,
    )
    .fetch_one(connection)
    .await?;
    if is_finished {
        return Err(ApiError::ClubCycleFinished);
    }
    Ok(())
}
