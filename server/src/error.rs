//! Every error that the API returns.

use axum::http::StatusCode;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    ledger::UnansweredBalanceCount,
    money::{BasisPoints, Centavos},
};

pub type ApiResult<T> = Result<T, ApiError>;

/// The cause of a refusal: a stable `code` and its figures.
// A variant's name is its code and its fields are its figures. utoipa ignores
// `rename_all_fields`, so each variant with figures has its own `rename_all`.
#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum ApiError {
    // Any route
    #[error("the request is malformed: {reason}")]
    MalformedRequest {
        #[serde(skip)]
        reason: String,
    },
    #[error("`{field}` is invalid: {reason}")]
    InvalidField {
        #[serde(skip)]
        field: String,
        #[serde(skip)]
        reason: String,
    },
    #[error("the bearer token is missing, invalid or expired")]
    Unauthorized,
    #[error("the caller's role does not allow this request")]
    Forbidden,
    #[error("the resource does not exist")]
    NotFound,
    #[error("the route does not support this method")]
    MethodNotAllowed,
    #[error("`version` is stale; the current version is {current_version}")]
    #[serde(rename_all = "camelCase")]
    VersionConflict {
        current_version: i32,
        /// The name of the person who saved the current version.
        #[schema(required)]
        edited_by_name: Option<String>,
    },
    #[error("the client id was already used with other content")]
    ClientIdReused,
    #[error("the limit of {limit} records of this kind is reached")]
    LimitReached { limit: i64 },
    #[error("the request body is too large")]
    BodyTooLarge,
    #[error("too many requests; retry in {retry_after_seconds} s")]
    #[serde(rename_all = "camelCase")]
    RateLimited { retry_after_seconds: i64 },
    #[error("the email could not be sent")]
    EmailNotSent,
    #[error("the service is temporarily unavailable")]
    ServiceUnavailable,
    #[error("internal server error")]
    Internal {
        #[serde(skip)]
        cause: anyhow::Error,
    },

    // Sign-in and profile
    #[error("the code is wrong; {remaining_attempt_count} attempts remain")]
    #[serde(rename_all = "camelCase")]
    WrongCode { remaining_attempt_count: i32 },
    #[error("the address has no valid code; request a new one")]
    CodeExpired,
    #[error("too many wrong codes; request a new one")]
    TooManyAttempts,
    #[error("a code was just sent; retry in {retry_after_seconds} s")]
    #[serde(rename_all = "camelCase")]
    CodeAlreadySent { retry_after_seconds: i64 },
    #[error("the address reached its daily limit of wrong codes; retry in {retry_after_seconds} s")]
    #[serde(rename_all = "camelCase")]
    SignInLocked { retry_after_seconds: i64 },
    #[error("the image is not a JPEG, PNG or WebP file within the size limits")]
    InvalidImage,
    #[error("the request applies only to a group, not to a Personal space")]
    GroupRequired,

    // Accounts, categories and entries
    #[error("another record of this kind, possibly archived, has this name")]
    NameTaken,
    #[error("the account {account_id} is archived")]
    #[serde(rename_all = "camelCase")]
    AccountArchived {
        account_id: Uuid,
        account_name: String,
    },
    #[error("only an account with a zero balance can be archived")]
    #[serde(rename_all = "camelCase")]
    AccountNotEmpty { balance_centavos: Centavos },
    #[error("the posting takes the account {account_id} below zero")]
    #[serde(rename_all = "camelCase")]
    InsufficientFunds {
        account_id: Uuid,
        account_name: String,
        balance_centavos: Centavos,
        /// What the posting takes from the account.
        required_centavos: Centavos,
    },
    #[error("`lines` do not sum to `amountCentavos`")]
    #[serde(rename_all = "camelCase")]
    SplitMismatch {
        /// Negative when the lines exceed the amount.
        unassigned_centavos: Centavos,
    },
    #[error("`{field}` is after {latest_date}")]
    #[serde(rename_all = "camelCase")]
    DateInFuture {
        #[serde(skip)]
        field: String,
        latest_date: NaiveDate,
    },
    #[error("`balanceCountAnswers` lacks an account whose balance count the entry predates")]
    BalanceCountAnswerRequired {
        accounts: Vec<UnansweredBalanceCount>,
    },
    #[error("the time allowed for undo has passed")]
    UndoExpired,
    #[error("a later entry or balance count depends on the entry")]
    EntryHasDependents,
    #[error("the payment {payment_entry_id} must be reversed before its bill")]
    #[serde(rename_all = "camelCase")]
    BillHasPayments { payment_entry_id: Uuid },
    #[error("the entry is already reversed")]
    AlreadyReversed,
    #[error("a reversal cannot be undone or reversed")]
    EntryNotReversible,
    #[error("a reversed entry or a mirror cannot be edited")]
    EntryNotEditable,
    #[error("the entry already has {limit} receipts")]
    TooManyReceipts { limit: usize },

    // Bills and receivables
    #[error("`amountCentavos` exceeds the unpaid amount")]
    #[serde(rename_all = "camelCase")]
    PaymentExceedsUnpaid { unpaid_centavos: Centavos },
    #[error("`amountCentavos` would settle more receivables than one payment may")]
    #[serde(rename_all = "camelCase")]
    PaymentSettlesTooMany { maximum_centavos: Centavos },
    #[error("nothing is left to pay")]
    BillAlreadyPaid,
    #[error("the entry is cancelled, reversed, or not a bill or receivable")]
    BillNotOpen,

    // Loans
    #[error("`amountCentavos` exceeds the outstanding debt")]
    #[serde(rename_all = "camelCase")]
    RepaymentExceedsDebt { outstanding_centavos: Centavos },
    #[error("the repayment {repayment_entry_id} must be reversed before the loan")]
    #[serde(rename_all = "camelCase")]
    LoanHasRepayments {
        repayment_entry_id: Uuid,
        repayment_note: String,
        repayment_date: NaiveDate,
        repayment_centavos: Centavos,
    },

    // Pay and profit shares
    #[error("`startDate` is before {earliest_date}")]
    #[serde(rename_all = "camelCase")]
    StartDateTooEarly { earliest_date: NaiveDate },
    #[error("an ended pay rule cannot be changed")]
    PayRuleEnded,
    #[error("`payDate` is already confirmed or skipped, or is not a due pay day of the rule")]
    PayDayNotDue,
    #[error("the rule's pay day of {pay_date} must be confirmed or skipped first")]
    #[serde(rename_all = "camelCase")]
    EarlierPayDayOpen { pay_date: NaiveDate },
    #[error("`grossCentavos` differs from the pay that the rule now gives")]
    #[serde(rename_all = "camelCase")]
    PayChanged { gross_centavos: Centavos },
    #[error("the partners' rates do not total 10000 basis points")]
    #[serde(rename_all = "camelCase")]
    RateTotalMismatch { total_basis_points: BasisPoints },

    // Savings clubs
    #[error("the group already has an active cycle")]
    ClubCycleActive,
    #[error("a finished cycle and its payments cannot change")]
    ClubCycleFinished,
    #[error("`personId` no longer holds the slot `roundNumber`")]
    ClubOrderChanged,
    #[error("`amountCentavos` exceeds what the person has yet to pay in the cycle")]
    #[serde(rename_all = "camelCase")]
    ContributionExceedsCycle { remaining_centavos: Centavos },
    #[error("round {round_number} is already paid out")]
    #[serde(rename_all = "camelCase")]
    RoundPaidOut { round_number: i32 },
    #[error("round {round_number} must be paid out first")]
    #[serde(rename_all = "camelCase")]
    EarlierRoundOpen { round_number: i32 },

    // Members and invites
    #[error("the group's last manager cannot leave, be removed or be demoted")]
    LastManager,
    #[error("the group has other members")]
    GroupHasMembers,
    #[error("the address belongs to an active member")]
    AlreadyMember,
    #[error("the invite does not exist, has expired, or was used or revoked")]
    InviteInvalid,
    #[error("the invite was sent to an address other than the caller's")]
    InviteForOtherEmail,
    #[error("the caller must set a nickname before joining a group")]
    NicknameRequired,
    #[error("the request applies only to a person with no account")]
    PersonHasAccount,
    #[error("the two people have loans with each other, or records that cannot be merged")]
    LinkConflict,
    #[error("`successorIds` has no active member of the group {space_id}")]
    #[serde(rename_all = "camelCase")]
    SuccessorRequired { space_id: Uuid },
}

impl ApiError {
    /// `field` is the JSON path in the request, such as `lines[0].accountId`.
    pub fn invalid_field(field: impl Into<String>, reason: impl Into<String>) -> Self {
        Self::InvalidField {
            field: field.into(),
            reason: reason.into(),
        }
    }

    /// A rule violation is 422 unless it is listed here.
    pub fn get_status(&self) -> StatusCode {
        match self {
            Self::MalformedRequest { .. } => StatusCode::BAD_REQUEST,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::VersionConflict { .. } => StatusCode::CONFLICT,
            Self::BodyTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::RateLimited { .. }
            | Self::TooManyAttempts
            | Self::CodeAlreadySent { .. }
            | Self::SignInLocked { .. } => StatusCode::TOO_MANY_REQUESTS,
            Self::Internal { .. } => StatusCode::INTERNAL_SERVER_ERROR,
            Self::EmailNotSent => StatusCode::BAD_GATEWAY,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            _ => StatusCode::UNPROCESSABLE_ENTITY,
        }
    }

    /// The request field at which the app shows the message.
    pub fn get_field(&self) -> Option<&str> {
        match self {
            Self::InvalidField { field, .. } | Self::DateInFuture { field, .. } => Some(field),
            Self::NameTaken => Some("name"),
            Self::SplitMismatch { .. } => Some("lines"),
            Self::WrongCode { .. } | Self::CodeExpired => Some("code"),
            _ => None,
        }
    }
}
