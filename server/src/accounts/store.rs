use sqlx::PgConnection;
use uuid::Uuid;

use super::{Account, AccountKind};
use crate::error::{ApiError, ApiResult};

/// Oldest first, archived ones included.
pub async fn load_accounts(
    connection: &mut PgConnection,
    space_id: Uuid,
) -> ApiResult<Vec<Account>> {
    query_accounts(connection, space_id, None).await
}

/// Leaves out the ids that the space does not have.
pub async fn load_accounts_by_id(
    connection: &mut PgConnection,
    space_id: Uuid,
    account_ids: &[Uuid],
) -> ApiResult<Vec<Account>> {
    query_accounts(connection, space_id, Some(account_ids)).await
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

async fn query_accounts(
    connection: &mut PgConnection,
    space_id: Uuid,
    account_ids: Option<&[Uuid]>,
) -> ApiResult<Vec<Account>> {
    Ok(sqlx::query_as!(
        Account,
        r#"SELECT id, name, kind AS "kind: AccountKind", balance_centavos AS "balance_centavos!",
                  opening_balance_centavos, opening_date, is_archived, version,
                  (SELECT max(date) FROM balance_counts WHERE account_id = accounts.id AND NOT is_reversed)
                      AS "last_count_date!"
           FROM accounts JOIN account_balances ON account_id = id
           WHERE accounts.space_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2))
           ORDER BY sequence"#,
        space_id,
        account_ids,
    )
    .fetch_all(connection)
    .await?)
}
