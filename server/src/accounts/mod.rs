//! Accounts: where a space's money is kept.

mod handlers;
mod history;
pub mod store;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    money::Centavos,
    state::AppState,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_accounts, handlers::create_account))
        .routes(routes!(handlers::update_account))
        .routes(routes!(handlers::correct_balance))
        .routes(routes!(history::get_account_history))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "account_kind", rename_all = "snake_case")]
pub enum AccountKind {
    Cash,
    Bank,
    Ewallet,
    Credit,
}

impl AccountKind {
    /// Converts the figure that a user states, which for a card is the amount owed, to a signed
    /// balance. `field` names it in the request.
    fn convert_stated_balance(self, field: &str, stated: Centavos) -> ApiResult<Centavos> {
        let is_card = self == Self::Credit;
        let minimum = if is_card {
            -Centavos::MAX_AMOUNT
        } else {
            Centavos::ZERO
        };
        if !(minimum..=Centavos::MAX_AMOUNT).contains(&stated) {
            let reason = format!(
                "must be {} to {} centavos",
                minimum.0,
                Centavos::MAX_AMOUNT.0
            );
            return Err(ApiError::invalid_field(field, reason));
        }
        Ok(if is_card { -stated } else { stated })
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub name: String,
    pub kind: AccountKind,
    /// Signed: negative when a card is owed or another account is overdrawn.
    pub balance_centavos: Centavos,
    /// Signed, like the balance.
    pub opening_balance_centavos: Centavos,
    pub opening_date: NaiveDate,
    /// The date of the latest balance count. An earlier entry needs a balance count answer.
    pub last_count_date: NaiveDate,
    pub is_archived: bool,
    pub version: i32,
}

impl Account {
    pub fn require_active(&self) -> ApiResult<()> {
        if self.is_archived {
            return Err(ApiError::AccountArchived {
                account_id: self.id,
                account_name: self.name.clone(),
            });
        }
        Ok(())
    }
}
