//! Starts and finishes cycles.

use axum::{extract::State, http::StatusCode};
use chrono::NaiveDate;
use rand::seq::SliceRandom;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cycle::ClubOrderMethod;
use crate::{
    dates::check_date_range,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::{begin_locked, hash_content},
    membership::{CanManage, Member, Membership},
    money::{Amount, Centavos},
    people::{PersonKind, store::load_people},
    problem::OnConstraint,
    schedule::Frequency,
    state::AppState,
};

const MIN_SLOT_COUNT: usize = 2;
const MAX_SLOT_COUNT: usize = 60;
const MAX_CYCLE_COUNT: i64 = 200;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CreateClubCycleRequest {
    /// The client id. A retry with the same content adds nothing and draws no new lot.
    id: Uuid,
    /// For each slot in each round.
    contribution_centavos: Amount,
    frequency: Frequency,
    /// The date of round 1. With `semimonthly`, round 1 is the first 15th or month end from it.
    start_date: NaiveDate,
    order_method: ClubOrderMethod,
    /// The holder of each of 2 to 60 slots. A person can appear several times.
    person_ids: Vec<Uuid>,
}

impl CreateClubCycleRequest {
    fn validate_terms(&self) -> ApiResult<()> {
        check_date_range("startDate", self.start_date)?;
        let slot_count = self.person_ids.len();
        if !(MIN_SLOT_COUNT..=MAX_SLOT_COUNT).contains(&slot_count) {
            let reason = format!("must have {MIN_SLOT_COUNT} to {MAX_SLOT_COUNT} items");
            return Err(ApiError::invalid_field("personIds", reason));
        }
        let max_centavos = Centavos::MAX_AMOUNT.0 / slot_count as i64;
        if Centavos::from(self.contribution_centavos).0 > max_centavos {
            let reason = format!("must be at most {max_centavos} with {slot_count} slots");
            return Err(ApiError::invalid_field("contributionCentavos", reason));
        }
        Ok(())
    }

    async fn check_people(
        &self,
        connection: &mut PgConnection,
        member: &Membership,
    ) -> ApiResult<()> {
        let mut people = load_people(connection, member, None).await?;
        people.retain(|person| person.kind != PersonKind::FormerMember);
        let is_eligible = |id: &Uuid| people.iter().any(|person| person.id == *id);
        if self.person_ids.iter().all(is_eligible) {
            return Ok(());
        }
        let reason = "must name people of this space who are not former members";
        Err(ApiError::invalid_field("personIds", reason))
    }

    fn build_order(&self) -> Vec<Uuid> {
        let mut person_ids = self.person_ids.clone();
        if self.order_method == ClubOrderMethod::Drawn {
            person_ids.shuffle(&mut rand::rng());
        }
        person_ids
    }
}

/// Start a savings club cycle
///
/// A group has one active cycle at a time.
#[utoipa::path(post, path = "/spaces/{spaceId}/club-cycles", tag = "savings clubs", responses((status = NO_CONTENT)))]
pub(super) async fn create_club_cycle(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Json(request): Json<CreateClubCycleRequest>,
) -> ApiResult<StatusCode> {
    member.require_group()?;
    request.validate_terms()?;
    let content_hash = hash_content(&request)?;
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let cycles = sqlx::query!(
        r#"SELECT count(*) AS "count!", count(*) FILTER (WHERE id = $2 AND content_hash = $3) > 0 AS "is_retry!"
           FROM club_cycles WHERE space_id = $1"#,
        member.space_id,
        request.id,
        content_hash,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if cycles.is_retry {
        return Ok(StatusCode::NO_CONTENT);
    }
    if cycles.count >= MAX_CYCLE_COUNT {
        return Err(ApiError::LimitReached {
            limit: MAX_CYCLE_COUNT,
        });
    }
    request.check_people(&mut transaction, &member).await?;
    sqlx::query!(
        "WITH cycle AS (
             INSERT INTO club_cycles (
                 id, space_id, number, contribution_centavos, frequency, start_date, order_method,
                 content_hash, created_by, created_at
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING space_id, id
         )
         INSERT INTO club_slots (space_id, cycle_id, person_id, round_number)
         SELECT * FROM cycle, unnest($11::uuid[]) WITH ORDINALITY",
        request.id,
        member.space_id,
        cycles.count as i32 + 1,
        Centavos::from(request.contribution_centavos).0,
        request.frequency as Frequency,
        request.start_date,
        request.order_method as ClubOrderMethod,
        content_hash,
        member.person_id,
        member.now,
        &request.build_order(),
    )
    .execute(&mut *transaction)
    .await
    .on_constraint("club_cycles_pkey", ApiError::ClientIdReused)
    .on_constraint("club_cycles_active_key", ApiError::ClubCycleActive)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Finish a savings club cycle
///
/// Also ends a cycle early. Its order and totals stay readable and no longer change. Idempotent.
#[utoipa::path(post, path = "/spaces/{spaceId}/club-cycles/{cycleId}/finish", tag = "savings clubs", responses((status = NO_CONTENT)))]
pub(super) async fn finish_club_cycle(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, cycle_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    sqlx::query!(
        "UPDATE club_cycles SET finished_at = coalesce(finished_at, $3) WHERE space_id = $1 AND id = $2 RETURNING id",
        member.space_id,
        cycle_id,
        member.now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
