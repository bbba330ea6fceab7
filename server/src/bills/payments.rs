//! Records payments. The space lock keeps a bill's unpaid amount fixed from check to commit.

use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{allocation::allocate_lines, list::load_customer_keys};
use crate::{
    cursor::{MAX_PAGE_SIZE, PageQuery},
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::{
        EntrySummary, EntryType, LineRequest, NewEntry, NewLine, PostingOptions, PostingResponse,
        PostingStart, begin_posting, load_entry_summaries, load_entry_summary,
    },
    membership::{CanAdd, Member},
    money::{Amount, Centavos},
    state::AppState,
    text::{Name, Note},
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PaymentRequest {
    /// The client id, which becomes the first entry's id.
    id: Uuid,
    /// At most the unpaid amount.
    amount_centavos: Amount,
    /// At most one day after the space's today.
    date: NaiveDate,
    /// The bill's note by default.
    note: Option<Note>,
    /// Up to 20, which sum to the amount: `out` for a bill and `in` for a receivable.
    lines: Vec<LineRequest>,
    #[serde(flatten)]
    options: PostingOptions,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CustomerPaymentRequest {
    /// Case, accents and spacing are ignored.
    customer_name: Name,
    #[serde(flatten)]
    payment: PaymentRequest,
}

impl PaymentRequest {
    /// Returns one entry for each of the unpaid `bills` that the amount reaches, in order.
    fn build_entries(&self, bills: &[EntrySummary]) -> ApiResult<Vec<NewEntry>> {
        let amount = Centavos::from(self.amount_centavos);
        let unpaid_centavos = sum_unpaid(bills);
        if bills.is_empty() {
            return Err(ApiError::BillAlreadyPaid);
        }
        if amount > unpaid_centavos {
            return Err(ApiError::PaymentExceedsUnpaid { unpaid_centavos });
        }
        let lines: Vec<NewLine> = self.lines.iter().map(NewLine::from).collect();
        let unassigned_centavos = amount - sum_lines(&lines);
        if unassigned_centavos != Centavos::ZERO {
            return Err(ApiError::SplitMismatch {
                unassigned_centavos,
            });
        }
        let allocations = allocate_lines(lines, bills.iter().map(get_unpaid));
        let entries =
            (bills.iter().zip(allocations)).map(|(bill, lines)| self.build_entry(bill, lines));
        Ok(entries.collect())
    }

    fn build_entry(&self, bill: &EntrySummary, lines: Vec<NewLine>) -> NewEntry {
        let entry_type = if bill.entry_type == EntryType::Bill {
            EntryType::Expense
        } else {
            EntryType::Sale
        };
        let amount = sum_lines(&lines);
        let note = self.note.as_deref().unwrap_or(&bill.note);
        NewEntry {
            lines,
            counterparty: bill.counterparty.clone(),
            category_id: bill.category.as_ref().map(|category| category.id),
            parent_entry_id: Some(bill.id),
            ..NewEntry::new(entry_type, amount, self.date, note)
        }
    }
}

fn get_unpaid(bill: &EntrySummary) -> Centavos {
    bill.amount_centavos - bill.paid_centavos
}

fn sum_unpaid(bills: &[EntrySummary]) -> Centavos {
    bills.iter().map(get_unpaid).sum()
}

fn sum_lines(lines: &[NewLine]) -> Centavos {
    lines.iter().map(|line| line.amount).sum()
}

/// Pay a bill or collect a receivable
///
/// Posts an expense or a sale with the bill's category and name. More than is unpaid is refused.
#[utoipa::path(post, path = "/spaces/{spaceId}/entries/{entryId}/payments", tag = "bills",
    responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_bill_payment(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Path((_space_id, entry_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<PaymentRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let content = (entry_id, &request);
    let mut posting =
        match begin_posting(&state.pool, &member, request.id, &request.options, &content).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    let bill = load_entry_summary(posting.get_connection(), member.space_id, entry_id).await?;
    bill.status.require_unpaid()?;
    posting
        .post_entries(&request.build_entries(&[bill])?)
        .await?;
    Ok(Json(posting.commit().await?))
}

/// Collect one payment from a customer
///
/// Settles the name's unpaid receivables oldest first, at most 200 of them, with one sale for
/// each. The sales are undone or reversed together.
#[utoipa::path(post, path = "/spaces/{spaceId}/customer-payments", tag = "bills",
    responses((status = OK, body = PostingResponse)))]
pub(super) async fn create_customer_payment(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Json(request): Json<CustomerPaymentRequest>,
) -> ApiResult<Json<PostingResponse>> {
    let payment = &request.payment;
    let mut posting =
        match begin_posting(&state.pool, &member, payment.id, &payment.options, &request).await? {
            PostingStart::Replay(response) => return Ok(Json(response)),
            PostingStart::New(posting) => posting,
        };
    let debts = load_oldest_debts(posting.get_connection(), member.space_id, &request).await?;
    posting
        .post_entries(&payment.build_entries(&debts)?)
        .await?;
    Ok(Json(posting.commit().await?))
}

/// Refuses a payment that would reach more receivables than one page holds.
async fn load_oldest_debts(
    connection: &mut PgConnection,
    space_id: Uuid,
    request: &CustomerPaymentRequest,
) -> ApiResult<Vec<EntrySummary>> {
    let page = PageQuery {
        cursor: None,
        limit: Some(MAX_PAGE_SIZE),
    };
    let mut keys = load_customer_keys(connection, space_id, &request.customer_name, page).await?;
    let has_more_debts = page.truncate_page(&mut keys).is_some();
    let entry_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let debts = load_entry_summaries(connection, space_id, &entry_ids).await?;
    let maximum_centavos = sum_unpaid(&debts);
    if has_more_debts && maximum_centavos < request.payment.amount_centavos.into() {
        return Err(ApiError::PaymentSettlesTooMany { maximum_centavos });
    }
    Ok(debts)
}
