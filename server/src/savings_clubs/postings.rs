//! Records contributions and payouts.

use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{cycle::ClubSlot, store::load_active_cycle};
use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::{
        Direction, EntryType, NewEntry, NewLine, Posting, PostingOptions, PostingResponse,
        PostingStart, begin_posting,
    },
    loans::Parties,
    membership::{CanAdd, CanManage, Member, Membership},
    money::{Amount, Centavos},
    state::AppState,
    text::Note,
};

/// The fields that a contribution and a payout share.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ClubPayment {
    /// The client id, which becomes the transfer's id.
    id: Uuid,
    /// The account that receives a contribution or makes a payout.
    account_id: Uuid,
    note: Note,
    /// At most one day after the space's today.
    date: NaiveDate,
}

impl ClubPayment {
    fn build_transfer(&self, person_id: Uuid, direction: Direction, amount: Centavos) -> NewEntry {
        NewEntry {
            lines: vec![NewLine::for_account(self.account_id, direction, amount)],
            person_id: Some(person_id),
            ..NewEntry::new(EntryType::Transfer, amount, self.date, &self.note)
        }
    }

    /// `entries` begins with the transfer.
    async fn post_entries(
        &self,
        mut posting: Posting<'_>,
        entries: &[NewEntry],
        cycle_id: Uuid,
        payout_round_number: Option<i32>,
    ) -> ApiResult<Json<PostingResponse>> {
        posting.post_entries(entries).await?;
        sqlx::query!(
            "INSERT INTO club_payments (entry_id, space_id, cycle_id, payout_round_number)
             SELECT id, space_id, $2, $3 FROM entries WHERE id = $1",
            self.id,
            cycle_id,
            payout_round_number,
        )
        .execute(posting.get_connection())
        .await?;
        Ok(Json(posting.commit().await?))
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ClubContributionRequest {
    #[serde(flatten)]
    payment: ClubPayment,
    /// Whose contribution it is.
    person_id: Uuid,
    /// Who supplied the money instead. `personId` then owes that person the amount.
    covered_by_person_id: Option<Uuid>,
    amount_centavos: Amount,
    #[serde(flatten)]
    options: PostingOptions,
}

impl ClubContributionRequest {
    fn build_loan(&self, lender_id: Uuid, member: &Membership) -> ApiResult<NewEntry> {
        if lender_id == self.person_id {
            let reason = "must differ from personId";
            return Err(ApiError::invalid_field("coveredByPersonId", reason));
        }
        let parties = Parties {
            lender_id: Some(lender_id),
            borrower_id: Some(self.person_id),
        };
        if !parties.allows_loan(member, false) {
            return Err(ApiError::Forbidden);
        }
        let ClubPayment { date, note, .. } = &self.payment;
        Ok(NewEntry {
            lender_person_id: parties.lender_id,
            borrower_person_id: parties.borrower_id,
            ..NewEntry::new(EntryType::Loan, self.amount_centavos.into(), *date, note)
        })
    }
}

/// Record a contribution
///
/// Any amount up to what the person has yet to pay in the cycle; it pays the earliest rounds
/// first. The Add role records a covered contribution only as one of the two people.
#[utoipa::path(post, path = "/spaces/{spaceId}/club-cycles/{cycleId}/contributions", tag = "savings clubs", responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_club_contribution(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Path((_space_id, cycle_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<ClubContributionRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let (payment, content) = (&request.payment, (cycle_id, &request));
    let mut posting =
        match begin_posting(&state.pool, &member, payment.id, &request.options, &content).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    let amount = request.amount_centavos.into();
    let cycle = load_active_cycle(posting.get_connection(), member.space_id, cycle_id).await?;
    cycle.check_contribution(request.person_id, amount)?;
    let mut entries = vec![payment.build_transfer(request.person_id, Direction::In, amount)];
    if let Some(lender_id) = request.covered_by_person_id {
        entries.push(request.build_loan(lender_id, &member)?);
    }
    payment
        .post_entries(posting, &entries, cycle_id, None)
        .await
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ClubPayoutRequest {
    #[serde(flatten)]
    payment: ClubPayment,
    slot: ClubSlot,
    #[serde(flatten)]
    options: PostingOptions,
}

/// Record a round's payout
///
/// The amount is the contribution times the slots, even while a person is short. Rounds are paid
/// out in order, once each.
#[utoipa::path(post, path = "/spaces/{spaceId}/club-cycles/{cycleId}/payouts", tag = "savings clubs", responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_club_payout(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, cycle_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<ClubPayoutRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let (payment, slot, content) = (&request.payment, request.slot, (cycle_id, &request));
    let mut posting =
        match begin_posting(&state.pool, &member, payment.id, &request.options, &content).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    let cycle = load_active_cycle(posting.get_connection(), member.space_id, cycle_id).await?;
    cycle.check_payout(slot)?;
    let transfer = payment.build_transfer(slot.person_id, Direction::Out, cycle.get_payout());
    payment
        .post_entries(posting, &[transfer], cycle_id, Some(slot.round_number))
        .await
}
