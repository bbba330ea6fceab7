use chrono::{Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    dates::check_date_range,
    error::{ApiError, ApiResult},
    money::{BasisPoints, Centavos},
    schedule::{Frequency, Schedule},
};

/// Bounds the number of pay days that are due as soon as a rule is saved.
const MAX_BACKDATING_MONTH_COUNT: u32 = 12;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "pay_type", rename_all = "snake_case")]
pub enum PayType {
    Fixed,
    SalesShare,
}

/// How much a rule pays, and when.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayTerms {
    pub pay_type: PayType,
    /// Centavos for each pay day when `payType` is `fixed`; basis points for `sales_share`.
    pub value: i64,
    pub frequency: Frequency,
    /// The first day of the first period. A weekly or monthly rule also pays on it.
    pub start_date: NaiveDate,
}

impl PayTerms {
    pub fn get_schedule(self) -> Schedule {
        Schedule {
            frequency: self.frequency,
            start_date: self.start_date,
        }
    }

    pub fn calculate_gross(self, sales_base: Centavos) -> Centavos {
        match self.pay_type {
            PayType::Fixed => Centavos(self.value),
            PayType::SalesShare => sales_base.apply_rate(BasisPoints(self.value as i32)),
        }
    }

    pub fn check_value(self) -> ApiResult<()> {
        let max_value = match self.pay_type {
            PayType::Fixed => Centavos::MAX_AMOUNT.0,
            PayType::SalesShare => BasisPoints::WHOLE.0.into(),
        };
        if (1..=max_value).contains(&self.value) {
            return Ok(());
        }
        let reason = format!("must be 1 to {max_value}");
        Err(ApiError::invalid_field("terms.value", reason))
    }

    pub fn check_start_date(self, today: NaiveDate) -> ApiResult<()> {
        check_date_range("terms.startDate", self.start_date)?;
        let earliest_date = today - Months::new(MAX_BACKDATING_MONTH_COUNT);
        if self.start_date < earliest_date {
            return Err(ApiError::StartDateTooEarly { earliest_date });
        }
        Ok(())
    }
}
