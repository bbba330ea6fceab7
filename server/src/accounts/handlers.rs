use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Account, AccountKind,
    store::{load_account, load_accounts},
};
use crate::{
    dates::check_not_in_future,
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    ledger::{
        PostingOptions, PostingResponse, PostingStart, begin_locked, begin_posting, begin_snapshot,
        hash_content,
    },
    membership::{CanManage, CanView, Member, Membership},
    money::Centavos,
    pending::PendingQuery,
    problem::OnConstraint,
    state::AppState,
    text::{Name, Note},
    versions::build_version_conflict,
};

const MAX_ACCOUNTS_PER_SPACE: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct AccountList {
    /// Oldest first, archived ones included.
    accounts: Vec<Account>,
    /// The `pendingIds` that these balances already include.
    included_pending_ids: Vec<Uuid>,
}

/// List the accounts with their balances
#[utoipa::path(get, path = "/spaces/{spaceId}/accounts", tag = "accounts", params(PendingQuery), responses((status = OK, body = AccountList)))]
pub(super) async fn list_accounts(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(pending): Query<PendingQuery>,
) -> ApiResult<Json<AccountList>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let list = AccountList {
        accounts: load_accounts(&mut snapshot, member.space_id).await?,
        included_pending_ids: pending
            .load_included_ids(&mut snapshot, member.space_id)
            .await?,
    };
    snapshot.commit().await?;
    Ok(Json(list))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CreateAccountRequest {
    /// The client id. A retry with the same content returns the same account.
    id: Uuid,
    name: Name,
    kind: AccountKind,
    /// The actual balance. For a card: the amount owed, negative when it is in credit.
    opening_balance_centavos: Centavos,
    /// The date of that balance; today by default.
    opening_date: Option<NaiveDate>,
}

/// Add an account
#[utoipa::path(post, path = "/spaces/{spaceId}/accounts", tag = "accounts", responses((status = OK, body = Account)))]
pub(super) async fn create_account(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Json(request): Json<CreateAccountRequest>,
) -> ApiResult<Json<Account>> {
    let content_hash = hash_content(&request)?;
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let existing = sqlx::query!(
        r#"SELECT count(*) AS "account_count!", count(*) FILTER (WHERE content_hash = $2) > 0 AS "is_retry!"
           FROM accounts WHERE space_id = $1"#,
        member.space_id,
        content_hash,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if !existing.is_retry {
        if existing.account_count >= MAX_ACCOUNTS_PER_SPACE {
            return Err(ApiError::LimitReached {
                limit: MAX_ACCOUNTS_PER_SPACE,
            });
        }
        insert_account(&mut transaction, &member, &request, &content_hash).await?;
    }
    let account = load_account(&mut transaction, member.space_id, request.id).await?;
    transaction.commit().await?;
    Ok(Json(account))
}

async fn insert_account(
    connection: &mut PgConnection,
    member: &Membership,
    request: &CreateAccountRequest,
    content_hash: &[u8],
) -> ApiResult<()> {
    let balance = request
        .kind
        .convert_stated_balance("openingBalanceCentavos", request.opening_balance_centavos)?;
    let opening_date = request.opening_date.unwrap_or(member.today);
    check_not_in_future("openingDate", opening_date, member.today)?;
    sqlx::query!(
        "WITH account AS (
             INSERT INTO accounts (
                 id, space_id, name, kind, opening_balance_centavos, balance_centavos, opening_date,
                 content_hash, created_at
             )
             VALUES ($1, $2, $3, $4, $5, $5, $6, $7, $8)
         )
         INSERT INTO balance_counts (id, space_id, account_id, date, balance_centavos, counted_at)
         VALUES (gen_random_uuid(), $2, $1, $6, $5, $8)",
        request.id,
        member.space_id,
        request.name.as_str(),
        request.kind as AccountKind,
        balance.0,
        opening_date,
        content_hash,
        member.now,
    )
    .execute(connection)
    .await
    .on_constraint("accounts_pkey", ApiError::ClientIdReused)
    .on_constraint("accounts_name_key", ApiError::NameTaken)?;
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct UpdateAccountRequest {
    /// The version that the edit is based on.
    version: i32,
    name: Name,
    /// Archiving needs a zero balance.
    is_archived: bool,
}

/// Rename, archive or restore an account
#[utoipa::path(put, path = "/spaces/{spaceId}/accounts/{accountId}", tag = "accounts", responses((status = OK, body = Account)))]
pub(super) async fn update_account(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, account_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<UpdateAccountRequest>,
) -> ApiResult<Json<Account>> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let account = load_account(&mut transaction, member.space_id, account_id).await?;
    if request.version != account.version {
        let editor_id =
            sqlx::query_scalar!("SELECT edited_by FROM accounts WHERE id = $1", account_id)
                .fetch_one(&mut *transaction)
                .await?;
        return Err(build_version_conflict(
            &mut *transaction,
            member.space_id,
            account.version,
            editor_id,
        )
        .await);
    }
    if request.is_archived && account.balance_centavos != Centavos::ZERO {
        return Err(ApiError::AccountNotEmpty {
            balance_centavos: account.balance_centavos,
        });
    }
    let version = sqlx::query_scalar!(
        "UPDATE accounts SET name = $2, is_archived = $3, edited_by = $4, version = version + 1
         WHERE id = $1 RETURNING version",
        account_id,
        request.name.as_str(),
        request.is_archived,
        member.person_id,
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("accounts_name_key", ApiError::NameTaken)?;
    transaction.commit().await?;
    Ok(Json(Account {
        name: request.name.into(),
        is_archived: request.is_archived,
        version,
        ..account
    }))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CorrectBalanceRequest {
    /// The client id.
    id: Uuid,
    /// The counted balance. For a card: the amount owed, negative when it is in credit.
    actual_balance_centavos: Centavos,
    reason: Note,
    #[serde(flatten)]
    options: PostingOptions,
}

/// Correct a balance
///
/// Posts an adjustment for the difference. A difference of zero records the count and no entry.
#[utoipa::path(post, path = "/spaces/{spaceId}/accounts/{accountId}/corrections", tag = "accounts", responses((status = OK, body = PostingResponse)))]
pub(super) async fn correct_balance(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, account_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<CorrectBalanceRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let content = (account_id, &request);
    let mut posting =
        match begin_posting(&state.pool, &member, request.id, &request.options, &content).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    let account = load_account(posting.get_connection(), member.space_id, account_id).await?;
    let balance = account
        .kind
        .convert_stated_balance("actualBalanceCentavos", request.actual_balance_centavos)?;
    posting
        .correct_balance(&account, balance, &request.reason)
        .await?;
    Ok(Json(posting.commit().await?))
}
