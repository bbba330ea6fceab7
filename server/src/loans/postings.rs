//! Records loans, repayments and offsets.

use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{guards::check_repayment, parties::Parties, store::load_outstanding};
use crate::{
    error::{ApiError, ApiResult},
    extract::Json,
    ledger::{
        Direction, EntryType, NewEntry, NewLine, PostingOptions, PostingResponse, PostingStart,
        begin_posting,
    },
    membership::{CanAdd, Member, Membership},
    money::Amount,
    spaces::SpaceKind,
    state::AppState,
    text::Note,
};

/// A loan, a repayment or an offset. Each names the parties of the debt, so the money of a
/// repayment goes from the borrower to the lender.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct DebtRequest {
    /// The client id, which becomes the entry's id.
    id: Uuid,
    /// Who is owed. Null is the space.
    lender_person_id: Option<Uuid>,
    /// Who owes. Null is the space.
    borrower_person_id: Option<Uuid>,
    /// The account that pays or receives. Null when none of the space's money moves.
    account_id: Option<Uuid>,
    amount_centavos: Amount,
    note: Note,
    /// At most one day after the space's today.
    date: NaiveDate,
    /// Of a loan only.
    due_date: Option<NaiveDate>,
    #[serde(flatten)]
    options: PostingOptions,
}

impl DebtRequest {
    fn validate_parties(&self, member: &Membership) -> ApiResult<Parties> {
        let parties = Parties {
            lender_id: self.lender_person_id,
            borrower_id: self.borrower_person_id,
        };
        let owner_reason = "must be null for the owner of a Personal space";
        let is_owner =
            |id| member.space_kind == SpaceKind::Personal && id == Some(member.person_id);
        if parties.lender_id == parties.borrower_id {
            Err(ApiError::invalid_field(
                "borrowerPersonId",
                "must differ from lenderPersonId",
            ))
        } else if is_owner(parties.lender_id) {
            Err(ApiError::invalid_field("lenderPersonId", owner_reason))
        } else if is_owner(parties.borrower_id) {
            Err(ApiError::invalid_field("borrowerPersonId", owner_reason))
        } else if self.account_id.is_some() && !parties.includes_space() {
            Err(ApiError::invalid_field(
                "accountId",
                "must be null between two people",
            ))
        } else {
            Ok(parties)
        }
    }

    fn build_entry(&self, entry_type: EntryType, parties: Parties) -> NewEntry {
        let amount = self.amount_centavos.into();
        let is_space_paying = (entry_type == EntryType::Loan) == parties.lender_id.is_none();
        let direction = if is_space_paying {
            Direction::Out
        } else {
            Direction::In
        };
        let line = self
            .account_id
            .map(|id| NewLine::for_account(id, direction, amount));
        NewEntry {
            lines: line.into_iter().collect(),
            due_date: self.due_date,
            lender_person_id: parties.lender_id,
            borrower_person_id: parties.borrower_id,
            ..NewEntry::new(entry_type, amount, self.date, &self.note)
        }
    }

    /// The routes share this body, so `operation` is part of the content that a retry repeats.
    async fn begin_posting<'a>(
        &'a self,
        state: &AppState,
        member: &'a Membership,
        operation: &str,
    ) -> ApiResult<PostingStart<'a>> {
        begin_posting(
            &state.pool,
            member,
            self.id,
            &self.options,
            &(operation, self),
        )
        .await
    }
}

/// Record a loan
///
/// With no account it records an existing debt. The Add role records a loan with the space only
/// when it moves an account, and a loan between people only as one of them.
#[utoipa::path(post, path = "/spaces/{spaceId}/loans", tag = "loans", responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_loan(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Json(request): Json<DebtRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let mut posting = match request.begin_posting(&state, &member, "loan").await? {
        PostingStart::Replay(response) => return Ok(Json(response)),
        PostingStart::New(posting) => posting,
    };
    let parties = request.validate_parties(&member)?;
    if !parties.allows_loan(&member, request.account_id.is_some()) {
        return Err(ApiError::Forbidden);
    }
    posting
        .post_entries(&[request.build_entry(EntryType::Loan, parties)])
        .await?;
    Ok(Json(posting.commit().await?))
}

/// Record a repayment
///
/// More than is owed is refused. With no account, only the lender or a manager records it.
#[utoipa::path(post, path = "/spaces/{spaceId}/repayments", tag = "loans", responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_repayment(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Json(request): Json<DebtRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let mut posting = match request.begin_posting(&state, &member, "repayment").await? {
        PostingStart::Replay(response) => return Ok(Json(response)),
        PostingStart::New(posting) => posting,
    };
    let parties = request.validate_parties(&member)?;
    if !parties.allows_repayment(&member, request.account_id.is_some()) {
        return Err(ApiError::Forbidden);
    }
    let repayment = request.build_entry(EntryType::Repayment, parties);
    check_repayment(
        posting.get_connection(),
        member.space_id,
        parties,
        repayment.amount,
    )
    .await?;
    posting.post_entries(&[repayment]).await?;
    Ok(Json(posting.commit().await?))
}

/// Offset two opposite debts
///
/// Posts a repayment of the amount in each direction, with no account. Only a manager or the
/// party who is not left owing does so.
#[utoipa::path(post, path = "/spaces/{spaceId}/loan-offsets", tag = "loans", responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_loan_offset(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Json(request): Json<DebtRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let mut posting = match request.begin_posting(&state, &member, "offset").await? {
        PostingStart::Replay(response) => return Ok(Json(response)),
        PostingStart::New(posting) => posting,
    };
    let parties = request.validate_parties(&member)?;
    if request.account_id.is_some() {
        return Err(ApiError::invalid_field(
            "accountId",
            "must be null in an offset",
        ));
    }
    let opposite_parties = parties.swap_sides();
    let debt = load_outstanding(posting.get_connection(), member.space_id, parties).await?;
    let opposite_debt =
        load_outstanding(posting.get_connection(), member.space_id, opposite_parties).await?;
    if !parties.allows_offset(&member, debt - opposite_debt) {
        return Err(ApiError::Forbidden);
    }
    let outstanding_centavos = debt.min(opposite_debt);
    if outstanding_centavos < request.amount_centavos.into() {
        return Err(ApiError::RepaymentExceedsDebt {
            outstanding_centavos,
        });
    }
    let repayments = [parties, opposite_parties]
        .map(|parties| request.build_entry(EntryType::Repayment, parties));
    posting.post_entries(&repayments).await?;
    Ok(Json(posting.commit().await?))
}
