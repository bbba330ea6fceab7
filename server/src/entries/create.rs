use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    extract::Json,
    ledger::{
        EntryType, LineRequest, NewEntry, NewLine, PostingOptions, PostingResponse, PostingStart,
        begin_posting,
    },
    membership::{CanAdd, Member},
    money::Amount,
    repeating_bills::{Recurrence, start_repeating},
    state::AppState,
    text::{Name, Note},
};

/// The types that are entered directly. The others have their own routes.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum DirectEntryType {
    Sale,
    Expense,
    Income,
    Transfer,
    Bill,
    Receivable,
}

impl From<DirectEntryType> for EntryType {
    fn from(entry_type: DirectEntryType) -> Self {
        match entry_type {
            DirectEntryType::Sale => Self::Sale,
            DirectEntryType::Expense => Self::Expense,
            DirectEntryType::Income => Self::Income,
            DirectEntryType::Transfer => Self::Transfer,
            DirectEntryType::Bill => Self::Bill,
            DirectEntryType::Receivable => Self::Receivable,
        }
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CreateEntryRequest {
    /// The client id, which becomes the entry's id.
    id: Uuid,
    #[serde(rename = "type")]
    entry_type: DirectEntryType,
    amount_centavos: Amount,
    note: Note,
    counterparty: Option<Name>,
    category_id: Option<Uuid>,
    /// At most one day after the space's today.
    date: NaiveDate,
    /// Of a bill or receivable.
    due_date: Option<NaiveDate>,
    /// Repeats a bill or receivable from `dueDate`, which is then required.
    recurrence: Option<Recurrence>,
    /// Up to 20. `in` for a sale or income, `out` for an expense, none for a bill or receivable.
    /// A transfer has both directions between accounts, and one with someone outside. The lines
    /// of each direction sum to the amount.
    lines: Vec<LineRequest>,
    #[serde(flatten)]
    options: PostingOptions,
}

/// Record a sale, expense, income, transfer, bill or receivable
#[utoipa::path(post, path = "/spaces/{spaceId}/entries", tag = "entries", responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_entry(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Json(request): Json<CreateEntryRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let mut posting =
        match begin_posting(&state.pool, &member, request.id, &request.options, &request).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    let entry = NewEntry {
        lines: request.lines.iter().map(NewLine::from).collect(),
        due_date: request.due_date,
        counterparty: request.counterparty.map(String::from),
        category_id: request.category_id,
        ..NewEntry::new(
            request.entry_type.into(),
            request.amount_centavos.into(),
            request.date,
            &request.note,
        )
    };
    posting.post_entries(std::slice::from_ref(&entry)).await?;
    if let Some(recurrence) = request.recurrence {
        start_repeating(
            posting.get_connection(),
            &member,
            request.id,
            &entry,
            recurrence,
        )
        .await?;
    }
    Ok(Json(posting.commit().await?))
}
