use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    categories::CategoryKind,
    error::{ApiError, ApiResult},
    money::Centavos,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "entry_type", rename_all = "snake_case")]
pub enum EntryType {
    Sale,
    Income,
    Expense,
    Payroll,
    Transfer,
    Bill,
    Receivable,
    Loan,
    Repayment,
    ProfitShare,
    Adjustment,
}

impl EntryType {
    /// Returns `None` for a type that takes no category.
    pub fn get_category_kind(self) -> Option<CategoryKind> {
        match self {
            Self::Sale | Self::Receivable => Some(CategoryKind::Sale),
            Self::Expense | Self::Bill => Some(CategoryKind::Expense),
            Self::Income => Some(CategoryKind::Income),
            _ => None,
        }
    }

    pub fn allows_due_date(self) -> bool {
        matches!(self, Self::Bill | Self::Receivable | Self::Loan)
    }
}

/// Only a bill or receivable is `open`, `partially_paid`, `paid` or `cancelled`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "entry_status", rename_all = "snake_case")]
pub enum EntryStatus {
    Posted,
    Open,
    PartiallyPaid,
    Paid,
    Cancelled,
    Reversed,
}

impl EntryStatus {
    /// Refuses every entry but a bill or receivable that has an unpaid amount.
    pub fn require_unpaid(self) -> ApiResult<()> {
        match self {
            Self::Open | Self::PartiallyPaid => Ok(()),
            Self::Paid => Err(ApiError::BillAlreadyPaid),
            Self::Posted | Self::Cancelled | Self::Reversed => Err(ApiError::BillNotOpen),
        }
    }
}

/// Whether money enters or leaves.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "line_direction", rename_all = "snake_case")]
pub enum Direction {
    In,
    Out,
}

impl Direction {
    /// Returns `None` for zero.
    pub fn from_net(net: Centavos) -> Option<Self> {
        match net.0.signum() {
            1 => Some(Self::In),
            -1 => Some(Self::Out),
            _ => None,
        }
    }

    pub fn apply_sign(self, amount: Centavos) -> Centavos {
        match self {
            Self::In => amount,
            Self::Out => -amount,
        }
    }
}
