//! Exact peso arithmetic on integer centavos.

use std::iter::Sum;
use std::ops::{Add, AddAssign, Neg, Sub, SubAssign};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A signed number of centavos: 150000 is ₱1,500.00.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[sqlx(transparent)]
pub struct Centavos(pub i64);

/// An amount in a request: 1 to 99,999,999,999 centavos.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "i64")]
#[schema(value_type = i64)]
pub struct Amount(Centavos);

impl TryFrom<i64> for Amount {
    type Error = String;

    fn try_from(centavos: i64) -> Result<Self, String> {
        if (1..=Centavos::MAX_AMOUNT.0).contains(&centavos) {
            Ok(Self(Centavos(centavos)))
        } else {
            Err(format!("must be 1 to {} centavos", Centavos::MAX_AMOUNT.0))
        }
    }
}

impl From<Amount> for Centavos {
    fn from(amount: Amount) -> Self {
        amount.0
    }
}

/// Hundredths of a percent: 500 is 5%.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[sqlx(transparent)]
pub struct BasisPoints(pub i32);

impl BasisPoints {
    /// 100%.
    pub const WHOLE: Self = Self(10_000);
}

impl Centavos {
    pub const ZERO: Self = Self(0);
    /// ₱999,999,999.99, the largest amount that a request may carry.
    pub const MAX_AMOUNT: Self = Self(99_999_999_999);

    pub fn abs(self) -> Self {
        Self(self.0.abs())
    }

    pub fn is_positive(self) -> bool {
        self.0 > 0
    }

    pub fn is_negative(self) -> bool {
        self.0 < 0
    }

    /// Multiplies by `rate` (at most 100%), rounding half a centavo away from zero.
    pub fn apply_rate(self, rate: BasisPoints) -> Self {
        let product = i128::from(self.0) * i128::from(rate.0);
        let divisor = i128::from(BasisPoints::WHOLE.0);
        Self(((product + product.signum() * divisor / 2) / divisor) as i64)
    }

    /// Splits a non-negative total by `rates`, which must sum to 100%. The centavos left by rounding
    /// down go to the largest remainders, ties to the lower index, so the shares sum to the total.
    pub fn allocate_shares(self, rates: &[BasisPoints]) -> Vec<Self> {
        let divisor = i128::from(BasisPoints::WHOLE.0);
        let products: Vec<i128> = rates
            .iter()
            .map(|rate| i128::from(self.0) * i128::from(rate.0))
            .collect();
        let mut shares: Vec<Self> = products
            .iter()
            .map(|product| Self((product / divisor) as i64))
            .collect();

        let unallocated = self - shares.iter().copied().sum();
        let mut indexes: Vec<usize> = (0..rates.len()).collect();
        indexes.sort_by_key(|&index| -(products[index] % divisor));
        for index in indexes.into_iter().take(unallocated.0 as usize) {
            shares[index] += Self(1);
        }
        shares
    }
}

impl From<i64> for Centavos {
    fn from(centavos: i64) -> Self {
        Self(centavos)
    }
}

impl Add for Centavos {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self(self.0 + other.0)
    }
}

impl Sub for Centavos {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self(self.0 - other.0)
    }
}

impl Neg for Centavos {
    type Output = Self;

    fn neg(self) -> Self {
        Self(-self.0)
    }
}

impl AddAssign for Centavos {
    fn add_assign(&mut self, other: Self) {
        self.0 += other.0;
    }
}

impl SubAssign for Centavos {
    fn sub_assign(&mut self, other: Self) {
        self.0 -= other.0;
    }
}

impl Sum for Centavos {
    fn sum<I: Iterator<Item = Self>>(amounts: I) -> Self {
        amounts.fold(Self::ZERO, Add::add)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn allocate(total: i64, rates: &[i32]) -> Vec<i64> {
        let rates: Vec<BasisPoints> = rates.iter().copied().map(BasisPoints).collect();
        Centavos(total)
            .allocate_shares(&rates)
            .iter()
            .map(|share| share.0)
            .collect()
    }

    #[test]
    fn a_rate_rounds_half_a_centavo_up() {
        assert_eq!(Centavos(3_030).apply_rate(BasisPoints(500)), Centavos(152));
    }

    #[test]
    fn a_rate_rounds_less_than_half_a_centavo_down() {
        assert_eq!(Centavos(3_029).apply_rate(BasisPoints(500)), Centavos(151));
    }

    #[test]
    fn a_rate_of_a_negative_amount_mirrors_the_positive_result() {
        assert_eq!(
            Centavos(-3_030).apply_rate(BasisPoints(500)),
            Centavos(-152)
        );
    }

    #[test]
    fn a_tied_remainder_goes_to_the_earlier_share() {
        assert_eq!(allocate(10_001, &[5_000, 5_000]), [5_001, 5_000]);
    }

    #[test]
    fn the_largest_remainder_takes_the_unallocated_centavo() {
        assert_eq!(allocate(100, &[3_333, 3_333, 3_334]), [33, 33, 34]);
    }
}
