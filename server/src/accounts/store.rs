use sqlx::PgConnection;
use uuid::Uuid;

use super::{Account, AccountKind};
use crate::error::{ApiError, ApiResult};

/// Oldest first, archived ones included.
pub async fn load_accounts(
    connection: &mut PgConnection,
    space_id: Uuid,
) -> ApiResult<Vec<Account>> {
    Ok(sqlx::query_as!(
        Account,
        r#"SELECT id, name, kind AS "kind: AccountKind", balance_centavos, opening_balance_centavos,
                  opening_date, is_archived, version,
                  (SELECT max(date) FROM balance_counts WHERE account_id = accounts.id AND NOT is_reversed)
                      AS "last_count_date!"
           FROM accounts WHERE space_id = $1 ORDER BY sequence"#,
        space_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Leaves out the ids that the space does not have.
pub async fn load_accounts_by_id(
    connection: &mut PgConnection,
    space_id: Uuid,
    account_ids: &[Uuid],
) -> ApiResult<Vec<Account>> {
    let mut accounts = load_accounts(connection, space_id).await?;
    accounts.retain(|account| account_ids.contains(&account.id));
    Ok(accounts)
}

/// Fails with 404 when the space has no such account.
pub async fn load_account(
    connection: &mut PgConnection,
    space_id: Uuid,
    account_id: Uuid,
) -> ApiResult<Account> {
    load_accounts_by_id(connection, space_id, &[account_id])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)
}
