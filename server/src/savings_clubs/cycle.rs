//! The rules of a cycle that need no database.

use std::collections::{BTreeSet, HashMap};

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    money::Centavos,
    schedule::Frequency,
};

/// How a cycle got its first order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "club_order_method", rename_all = "snake_case")]
pub(super) enum ClubOrderMethod {
    Chosen,
    /// Shuffled by the server.
    Drawn,
}

/// A round and who receives it, as the caller last saw them.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ClubSlot {
    pub round_number: i32,
    pub person_id: Uuid,
}

pub(super) struct Cycle {
    pub id: Uuid,
    pub number: i32,
    pub contribution: Centavos,
    pub frequency: Frequency,
    pub order_method: ClubOrderMethod,
    pub created_by: Uuid,
    pub created_at: DateTime<Utc>,
    pub finished_at: Option<DateTime<Utc>>,
    /// One for each slot, in order.
    pub rounds: Vec<Round>,
    /// The sum of each person's active contributions, by person id.
    pub paid_amounts: HashMap<Uuid, Centavos>,
}

pub(super) struct Round {
    pub number: i32,
    pub date: NaiveDate,
    pub recipient_id: Uuid,
    pub payout_entry_id: Option<Uuid>,
}

/// What one person has yet to pay for one round.
pub struct UnpaidContribution {
    pub cycle_id: Uuid,
    pub person_id: Uuid,
    pub date: NaiveDate,
    pub amount: Centavos,
}

impl Cycle {
    pub fn get_payout(&self) -> Centavos {
        self.multiply_contribution(self.rounds.len())
    }

    /// Returns the holders of the slots, in the order of their first round.
    pub fn list_person_ids(&self) -> Vec<Uuid> {
        let mut seen_ids = BTreeSet::new();
        let recipient_ids = self.rounds.iter().map(|round| round.recipient_id);
        recipient_ids.filter(|id| seen_ids.insert(*id)).collect()
    }

    pub fn get_paid_amount(&self, person_id: Uuid) -> Centavos {
        self.paid_amounts
            .get(&person_id)
            .copied()
            .unwrap_or_default()
    }

    pub fn get_received_amount(&self, person_id: Uuid) -> Centavos {
        self.iter_rounds_of(person_id)
            .filter(|round| round.payout_entry_id.is_some())
            .map(|_| self.get_payout())
            .sum()
    }

    /// What the person pays in each round.
    pub fn get_round_due(&self, person_id: Uuid) -> Centavos {
        self.multiply_contribution(self.iter_rounds_of(person_id).count())
    }

    /// Contributions pay the earliest rounds first.
    pub fn iter_unpaid(&self, person_id: Uuid) -> impl Iterator<Item = UnpaidContribution> {
        let round_due = self.get_round_due(person_id);
        let mut unallocated = self.get_paid_amount(person_id);
        self.rounds.iter().filter_map(move |round| {
            let allocated = unallocated.min(round_due);
            unallocated -= allocated;
            (allocated < round_due).then_some(UnpaidContribution {
                cycle_id: self.id,
                person_id,
                date: round.date,
                amount: round_due - allocated,
            })
        })
    }

    pub fn check_contribution(&self, person_id: Uuid, amount: Centavos) -> ApiResult<()> {
        if self.iter_rounds_of(person_id).next().is_none() {
            let reason = "must hold a slot of this cycle";
            return Err(ApiError::invalid_field("personId", reason));
        }
        let remaining_centavos = self.iter_unpaid(person_id).map(|item| item.amount).sum();
        if amount > remaining_centavos {
            return Err(ApiError::ContributionExceedsCycle { remaining_centavos });
        }
        Ok(())
    }

    /// Refuses a slot that is paid out or has changed hands. `field` names it in the request.
    pub fn check_open_slot(&self, field: &str, slot: ClubSlot) -> ApiResult<()> {
        let round_number = slot.round_number;
        let round = self
            .rounds
            .iter()
            .find(|round| round.number == round_number)
            .ok_or_else(|| ApiError::invalid_field(field, "must name a round of this cycle"))?;
        if round.payout_entry_id.is_some() {
            return Err(ApiError::RoundPaidOut { round_number });
        }
        if round.recipient_id != slot.person_id {
            return Err(ApiError::ClubOrderChanged);
        }
        Ok(())
    }

    /// Rounds are paid out in order, whether or not everyone has paid.
    pub fn check_payout(&self, slot: ClubSlot) -> ApiResult<()> {
        self.check_open_slot("slot", slot)?;
        let earlier_round = self
            .rounds
            .iter()
            .find(|round| round.number < slot.round_number && round.payout_entry_id.is_none());
        match earlier_round {
            Some(round) => Err(ApiError::EarlierRoundOpen {
                round_number: round.number,
            }),
            None => Ok(()),
        }
    }

    fn iter_rounds_of(&self, person_id: Uuid) -> impl Iterator<Item = &Round> {
        self.rounds
            .iter()
            .filter(move |round| round.recipient_id == person_id)
    }

    fn multiply_contribution(&self, slot_count: usize) -> Centavos {
        Centavos(self.contribution.0 * slot_count as i64)
    }
}
