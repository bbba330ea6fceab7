//! Changes to a cycle's order.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{cycle::ClubSlot, store::load_active_cycle};
use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::begin_locked,
    membership::{CanManage, Member},
    problem::OnConstraint,
    state::AppState,
};

const MAX_SWAP_COUNT: i64 = 200;

#[derive(Deserialize, ToSchema)]
pub(super) struct SwapClubSlotsRequest {
    /// The client id. A retry swaps nothing.
    id: Uuid,
    first: ClubSlot,
    second: ClubSlot,
}

/// Swap two slots
///
/// Neither round may be paid out. Every member sees the swap in the cycle's `swaps`.
#[utoipa::path(post, path = "/spaces/{spaceId}/club-cycles/{cycleId}/swaps", tag = "savings clubs", responses((status = NO_CONTENT)))]
pub(super) async fn swap_club_slots(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, cycle_id)): Path<(Uuid, Uuid)>,
    Json(SwapClubSlotsRequest { id, first, second }): Json<SwapClubSlotsRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let cycle = load_active_cycle(&mut transaction, member.space_id, cycle_id).await?;
    let swaps = sqlx::query!(
        r#"SELECT count(*) AS "count!",
                  count(*) FILTER (WHERE id = $3 AND first_round_number = $4 AND second_round_number = $5) > 0
                      AS "is_retry!"
           FROM club_swaps WHERE space_id = $1 AND cycle_id = $2"#,
        member.space_id,
        cycle_id,
        id,
        first.round_number,
        second.round_number,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if swaps.is_retry {
        return Ok(StatusCode::NO_CONTENT);
    }
    if swaps.count >= MAX_SWAP_COUNT {
        return Err(ApiError::LimitReached {
            limit: MAX_SWAP_COUNT,
        });
    }
    cycle.check_open_slot("first", first)?;
    cycle.check_open_slot("second", second)?;
    if first.person_id == second.person_id {
        let reason = "must differ from first.personId";
        return Err(ApiError::invalid_field("second.personId", reason));
    }
    sqlx::query!(
        "WITH swapped_slots AS (
             UPDATE club_slots SET person_id = CASE round_number WHEN $4 THEN $7::uuid ELSE $5::uuid END
             WHERE cycle_id = $3 AND round_number IN ($4::integer, $6::integer)
         )
         INSERT INTO club_swaps (
             id, space_id, cycle_id, first_round_number, first_person_id, second_round_number,
             second_person_id, created_by, created_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        id,
        member.space_id,
        cycle_id,
        first.round_number,
        first.person_id,
        second.round_number,
        second.person_id,
        member.person_id,
        member.now,
    )
    .execute(&mut *transaction)
    .await
    .on_constraint("club_swaps_pkey", ApiError::ClientIdReused)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
