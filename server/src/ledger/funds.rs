//! What a posting does to each account, and whether the account can bear it.

use sqlx::PgConnection;
use uuid::Uuid;

use super::NewEntry;
use crate::{
    accounts::{Account, AccountKind, store::load_accounts_by_id},
    error::{ApiError, ApiResult},
    money::Centavos,
};

pub struct Movement {
    /// The account before the posting.
    pub account: Account,
    /// In minus out.
    pub net: Centavos,
}

/// Sums the lines by account, and refuses an account that is unknown or archived.
pub async fn load_movements(
    connection: &mut PgConnection,
    space_id: Uuid,
    entries: &[NewEntry],
) -> ApiResult<Vec<Movement>> {
    let lines = || {
        entries
            .iter()
            .flat_map(|entry| entry.lines.iter().enumerate())
    };
    let account_ids: Vec<Uuid> = lines().filter_map(|(_, line)| line.account_id).collect();
    let mut movements: Vec<Movement> = load_accounts_by_id(connection, space_id, &account_ids)
        .await?
        .into_iter()
        .map(|account| Movement {
            account,
            net: Centavos::ZERO,
        })
        .collect();

    for (index, line) in lines() {
        let Some(account_id) = line.account_id else {
            continue;
        };
        let Some(movement) = movements
            .iter_mut()
            .find(|movement| movement.account.id == account_id)
        else {
            let field = format!("lines[{index}].accountId");
            return Err(ApiError::invalid_field(
                field,
                "must name an account of this space",
            ));
        };
        movement.account.require_active()?;
        movement.net += line.direction.apply_sign(line.amount);
    }
    Ok(movements)
}

impl Movement {
    /// Only a credit card goes below zero. Money in is accepted whatever the balance.
    pub fn check_funds(&self) -> ApiResult<()> {
        let Self { account, net } = self;
        let is_short = net.is_negative() && (account.balance_centavos + *net).is_negative();
        if is_short && account.kind != AccountKind::Credit {
            return Err(ApiError::InsufficientFunds {
                account_id: account.id,
                account_name: account.name.clone(),
                balance_centavos: account.balance_centavos,
                required_centavos: net.abs(),
            });
        }
        Ok(())
    }
}
