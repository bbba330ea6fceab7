use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    money::{Amount, BasisPoints, Centavos},
};

const MAX_PARTNER_COUNT: usize = 20;

/// A partner's part of a share.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PartnerRate {
    pub person_id: Uuid,
    pub rate_basis_points: BasisPoints,
}

/// Returns one payout for each of `rates`; they sum to `amount`. `field` names the rates in the request.
pub(super) fn calculate_payouts(
    amount: Amount,
    rates: &[BasisPoints],
    field: &str,
) -> ApiResult<Vec<Centavos>> {
    let valid_rates = BasisPoints(1)..=BasisPoints::WHOLE;
    if rates.len() > MAX_PARTNER_COUNT || !rates.iter().all(|rate| valid_rates.contains(rate)) {
        let reason =
            format!("must have at most {MAX_PARTNER_COUNT} rates of 1 to 10000 basis points");
        return Err(ApiError::invalid_field(field, reason));
    }
    let total_basis_points = BasisPoints(rates.iter().map(|rate| rate.0).sum());
    if total_basis_points != BasisPoints::WHOLE {
        return Err(ApiError::RateTotalMismatch { total_basis_points });
    }
    Ok(Centavos::from(amount).allocate_shares(rates))
}
