//! Reads cycles. Every member gets the same response.

use std::collections::HashMap;

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    cycle::{ClubOrderMethod, Cycle},
    store::find_cycle,
};
use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    ledger::begin_snapshot,
    membership::{CanView, Member},
    money::Centavos,
    pending::PendingQuery,
    person_summary::{PersonSummary, load_person_summaries},
    schedule::Frequency,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SavingsClub {
    /// The latest cycle, active or finished. Null before the first.
    #[schema(required)]
    cycle: Option<ClubCycle>,
    /// Newest first.
    earlier_cycles: Vec<EarlierClubCycle>,
    /// The `pendingIds` that `cycle` already includes.
    included_pending_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EarlierClubCycle {
    id: Uuid,
    number: i32,
    start_date: NaiveDate,
    contribution_centavos: Centavos,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ClubCycle {
    id: Uuid,
    number: i32,
    /// For each slot in each round.
    contribution_centavos: Centavos,
    payout_centavos: Centavos,
    frequency: Frequency,
    order_method: ClubOrderMethod,
    author: PersonSummary,
    created_at: DateTime<Utc>,
    #[schema(required)]
    finished_at: Option<DateTime<Utc>>,
    /// The current round is the first with no payout.
    rounds: Vec<ClubRound>,
    /// In the order of their first round.
    participants: Vec<ClubParticipant>,
    /// Every change to the order, newest first.
    swaps: Vec<ClubSwap>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClubRound {
    number: i32,
    date: NaiveDate,
    recipient: PersonSummary,
    #[schema(required)]
    payout_entry_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClubParticipant {
    person: PersonSummary,
    /// The contribution times the person's slots.
    round_due_centavos: Centavos,
    /// Includes what others covered. It pays the earliest rounds first.
    paid_centavos: Centavos,
    received_centavos: Centavos,
}

/// Each person held the round of the same name before the swap.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClubSwap {
    id: Uuid,
    first_round_number: i32,
    first_person: PersonSummary,
    second_round_number: i32,
    second_person: PersonSummary,
    author: PersonSummary,
    created_at: DateTime<Utc>,
}

/// Get the savings club
#[utoipa::path(get, path = "/spaces/{spaceId}/savings-club", tag = "savings clubs", params(PendingQuery), responses((status = OK, body = SavingsClub)))]
pub(super) async fn get_savings_club(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(pending): Query<PendingQuery>,
) -> ApiResult<Json<SavingsClub>> {
    let space_id = member.space_id;
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let earlier_cycles = sqlx::query_as!(
        EarlierClubCycle,
        "SELECT id, number, start_date, contribution_centavos FROM club_cycles
         WHERE space_id = $1 ORDER BY number DESC OFFSET 1",
        space_id,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    let cycle = match find_cycle(&mut snapshot, space_id, None).await? {
        Some(cycle) => Some(build_response(&mut snapshot, space_id, &cycle).await?),
        None => None,
    };
    Ok(Json(SavingsClub {
        cycle,
        earlier_cycles,
        included_pending_ids: pending.load_included_ids(&mut snapshot, space_id).await?,
    }))
}

/// Get a savings club cycle
#[utoipa::path(get, path = "/spaces/{spaceId}/club-cycles/{cycleId}", tag = "savings clubs", responses((status = OK, body = ClubCycle)))]
pub(super) async fn get_club_cycle(
    State(state): State<AppState>,
    member: Member<CanView>,
    Path((_space_id, cycle_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<ClubCycle>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let cycle = find_cycle(&mut snapshot, member.space_id, Some(cycle_id))
        .await?
        .ok_or(ApiError::NotFound)?;
    Ok(Json(
        build_response(&mut snapshot, member.space_id, &cycle).await?,
    ))
}

/// `snapshot` is the one that read `cycle`, so it has every person that the cycle names.
async fn build_response(
    snapshot: &mut PgConnection,
    space_id: Uuid,
    cycle: &Cycle,
) -> ApiResult<ClubCycle> {
    let people = load_person_summaries(&mut *snapshot, space_id).await?;
    let rounds = cycle.rounds.iter().map(|round| ClubRound {
        number: round.number,
        date: round.date,
        recipient: people[&round.recipient_id].clone(),
        payout_entry_id: round.payout_entry_id,
    });
    let person_ids = cycle.list_person_ids().into_iter();
    let participants = person_ids.map(|id| ClubParticipant {
        person: people[&id].clone(),
        round_due_centavos: cycle.get_round_due(id),
        paid_centavos: cycle.get_paid_amount(id),
        received_centavos: cycle.get_received_amount(id),
    });
    Ok(ClubCycle {
        id: cycle.id,
        number: cycle.number,
        contribution_centavos: cycle.contribution,
        payout_centavos: cycle.get_payout(),
        frequency: cycle.frequency,
        order_method: cycle.order_method,
        author: people[&cycle.created_by].clone(),
        created_at: cycle.created_at,
        finished_at: cycle.finished_at,
        rounds: rounds.collect(),
        participants: participants.collect(),
        swaps: load_swaps(snapshot, space_id, cycle.id, &people).await?,
    })
}

async fn load_swaps(
    connection: &mut PgConnection,
    space_id: Uuid,
    cycle_id: Uuid,
    people: &HashMap<Uuid, PersonSummary>,
) -> ApiResult<Vec<ClubSwap>> {
    let query = sqlx::query!(
        "SELECT id, first_round_number, first_person_id, second_round_number, second_person_id,
                created_by, created_at
         FROM club_swaps WHERE space_id = $1 AND cycle_id = $2 ORDER BY sequence DESC",
        space_id,
        cycle_id,
    )
    .map(|swap| ClubSwap {
        id: swap.id,
        first_round_number: swap.first_round_number,
        first_person: people[&swap.first_person_id].clone(),
        second_round_number: swap.second_round_number,
        second_person: people[&swap.second_person_id].clone(),
        author: people[&swap.created_by].clone(),
        created_at: swap.created_at,
    });
    Ok(query.fetch_all(connection).await?)
}
