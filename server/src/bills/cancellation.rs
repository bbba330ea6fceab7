use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    extract::Path,
    ledger::cancel_unpaid_amount,
    membership::{CanManage, Member},
    state::AppState,
};

/// Cancel a bill or receivable
///
/// Cancels what is unpaid. Its payments stay, and no balance changes. Idempotent.
#[utoipa::path(post, path = "/spaces/{spaceId}/entries/{entryId}/cancel", tag = "bills",
    responses((status = NO_CONTENT)))]
pub(super) async fn cancel_bill(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, entry_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    cancel_unpaid_amount(&state.pool, &member, entry_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
