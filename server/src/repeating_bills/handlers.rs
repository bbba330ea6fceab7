use axum::{extract::State, http::StatusCode};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Recurrence,
    store::{RepeatingBillRow, delete_row, load_rows},
};
use crate::{
    bills::BillType,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::{begin_locked, check_category},
    membership::{CanAdd, CanView, Member, Membership},
    money::{Amount, Centavos},
    schedule::Frequency,
    state::AppState,
    text::{Name, Note},
    versions::build_version_conflict,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct RepeatingBill {
    /// Also the id of its first occurrence.
    id: Uuid,
    #[serde(rename = "type")]
    bill_type: BillType,
    amount_centavos: Centavos,
    note: String,
    #[schema(required)]
    counterparty: Option<String>,
    #[schema(required)]
    category_id: Option<Uuid>,
    recurrence: Recurrence,
    /// Of the latest occurrence that was created.
    last_due_date: NaiveDate,
    /// Of the next occurrence, which is created 5 days before it.
    next_due_date: NaiveDate,
    /// True for its author and for managers.
    can_edit: bool,
    version: i32,
}

/// Applies to the occurrences that are not created yet. An omitted field is cleared.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct RepeatingBillChanges {
    /// The version that the edit is based on.
    version: i32,
    amount_centavos: Amount,
    note: Note,
    counterparty: Option<Name>,
    category_id: Option<Uuid>,
    recurrence: Recurrence,
    /// Moves the schedule: later due dates count from it. It is after `lastDueDate`. Unlike the
    /// other fields, it keeps its value when omitted.
    next_due_date: Option<NaiveDate>,
}

/// List the repeating bills and receivables
///
/// By next due date; at most 200. `POST /spaces/{spaceId}/entries` with `recurrence` starts one.
#[utoipa::path(get, path = "/spaces/{spaceId}/repeating-bills", tag = "bills",
    responses((status = OK, body = Vec<RepeatingBill>)))]
pub(super) async fn list_repeating_bills(
    State(state): State<AppState>,
    member: Member<CanView>,
) -> ApiResult<Json<Vec<RepeatingBill>>> {
    let rows = load_rows(&state.pool, member.space_id, None).await?;
    let bills = rows.into_iter().map(|row| RepeatingBill {
        recurrence: row.get_recurrence(),
        can_edit: row.is_editable_by(&member),
        id: row.id,
        bill_type: row.bill_type,
        amount_centavos: row.amount_centavos,
        note: row.note,
        counterparty: row.counterparty,
        category_id: row.category_id,
        last_due_date: row.last_due_date,
        next_due_date: row.next_due_date,
        version: row.version,
    });
    Ok(Json(bills.collect()))
}

/// Change a repeating bill or receivable
///
/// For its author or a manager. Occurrences that already exist do not change.
#[utoipa::path(put, path = "/spaces/{spaceId}/repeating-bills/{repeatingBillId}", tag = "bills",
    responses((status = NO_CONTENT)))]
pub(super) async fn update_repeating_bill(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Path((_space_id, id)): Path<(Uuid, Uuid)>,
    Json(changes): Json<RepeatingBillChanges>,
) -> ApiResult<StatusCode> {
    let space_id = member.space_id;
    let mut transaction = begin_locked(&state.pool, space_id).await?;
    let row = load_editable_row(&mut transaction, &member, id).await?;
    if changes.version != row.version {
        return Err(build_version_conflict(
            &mut *transaction,
            space_id,
            row.version,
            row.edited_by,
        )
        .await);
    }
    let entry_type = row.bill_type.into();
    check_category(&mut transaction, space_id, entry_type, changes.category_id).await?;
    let recurrence = changes.recurrence;
    let next_due_date = changes.next_due_date.unwrap_or(row.next_due_date);
    recurrence.validate_start("nextDueDate", next_due_date, member.today)?;
    if next_due_date <= row.last_due_date {
        let reason = format!("must be after {}", row.last_due_date);
        return Err(ApiError::invalid_field("nextDueDate", reason));
    }
    // An unchanged schedule keeps its start, so one from 31 January returns to the 31st.
    let is_rescheduled =
        recurrence.frequency != row.frequency || next_due_date != row.next_due_date;
    let start_date = if is_rescheduled {
        next_due_date
    } else {
        row.start_date
    };
    sqlx::query!(
        "UPDATE repeating_bills
         SET amount_centavos = $2, note = $3, counterparty = $4, category_id = $5, frequency = $6,
             start_date = $7, end_date = $8, next_due_date = $9, version = version + 1, edited_by = $10
         WHERE id = $1",
        id,
        Centavos::from(changes.amount_centavos).0,
        changes.note.as_str(),
        changes.counterparty.as_deref(),
        changes.category_id,
        recurrence.frequency as Frequency,
        start_date,
        recurrence.end_date,
        next_due_date,
        member.person_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stop a repeating bill or receivable
///
/// For its author or a manager. Occurrences that already exist stay.
#[utoipa::path(delete, path = "/spaces/{spaceId}/repeating-bills/{repeatingBillId}", tag = "bills",
    responses((status = NO_CONTENT)))]
pub(super) async fn stop_repeating_bill(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Path((_space_id, id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    load_editable_row(&mut transaction, &member, id).await?;
    delete_row(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn load_editable_row(
    connection: &mut PgConnection,
    member: &Membership,
    id: Uuid,
) -> ApiResult<RepeatingBillRow> {
    let mut rows = load_rows(connection, member.space_id, Some(id)).await?;
    let row = rows.pop().ok_or(ApiError::NotFound)?;
    if !row.is_editable_by(member) {
        return Err(ApiError::Forbidden);
    }
    Ok(row)
}
