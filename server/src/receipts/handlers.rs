use axum::{extract::State, http::StatusCode};
use sqlx::PgConnection;
use uuid::Uuid;

use super::store::{self, ReceiptKey};
use crate::{
    error::{ApiError, ApiResult},
    extract::Path,
    images::{Jpeg, PhotoUpload},
    ledger::{EntrySummary, begin_locked, load_entry_summary},
    membership::{CanAdd, CanView, Member, Membership},
    state::AppState,
};

const MAX_RECEIPT_COUNT: usize = 3;
/// Keeps the small print of a long receipt legible.
const PHOTO_SIDE_PIXELS: u32 = 2048;
const THUMBNAIL_SIDE_PIXELS: u32 = 400;

/// Attach a receipt photo to an entry
///
/// For the entry's author or a manager. An entry holds at most 3. `receiptId` is a client id: a
/// repeated request, or one that arrives after the removal, writes nothing.
#[utoipa::path(
    put, path = "/spaces/{spaceId}/entries/{entryId}/receipts/{receiptId}", tag = "receipts",
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = NO_CONTENT))
)]
pub(super) async fn add_receipt(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Path(key): Path<ReceiptKey>,
    upload: PhotoUpload,
) -> ApiResult<StatusCode> {
    // The conversion is slow, so it runs before the space is locked.
    let (photo, thumbnail) = upload
        .convert_with_thumbnail(PHOTO_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS)
        .await?;
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let entry = load_changeable_entry(&mut transaction, &member, key.entry_id).await?;
    match store::find_entry_id(&mut transaction, &member, key.receipt_id).await? {
        Some(entry_id) if entry_id == entry.id => {}
        Some(_) => return Err(ApiError::ClientIdReused),
        None if entry.receipts.len() >= MAX_RECEIPT_COUNT => {
            return Err(ApiError::TooManyReceipts {
                limit: MAX_RECEIPT_COUNT,
            });
        }
        None => store::insert_receipt(&mut transaction, &member, key, &photo, &thumbnail).await?,
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove a receipt photo
///
/// For the entry's author or a manager. Idempotent. An id that has not arrived is kept, so that
/// its late upload writes nothing.
#[utoipa::path(
    delete, path = "/spaces/{spaceId}/entries/{entryId}/receipts/{receiptId}", tag = "receipts",
    responses((status = NO_CONTENT))
)]
pub(super) async fn remove_receipt(
    State(state): State<AppState>,
    member: Member<CanAdd>,
    Path(key): Path<ReceiptKey>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    load_changeable_entry(&mut transaction, &member, key.entry_id).await?;
    store::erase_receipt(&mut transaction, &member, key).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Get a receipt photo
///
/// Its longer side is at most 2,048 pixels.
#[utoipa::path(
    get, path = "/spaces/{spaceId}/receipts/{receiptId}/photo", tag = "receipts",
    responses((status = OK, body = Jpeg, content_type = "image/jpeg"))
)]
pub(super) async fn get_receipt_photo(
    State(state): State<AppState>,
    member: Member<CanView>,
    Path((_space_id, receipt_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Jpeg> {
    store::load_jpeg(&state.pool, &member, receipt_id, store::ImageSize::Full).await
}

/// Get a receipt photo's thumbnail
///
/// Its longer side is at most 400 pixels.
#[utoipa::path(
    get, path = "/spaces/{spaceId}/receipts/{receiptId}/thumbnail", tag = "receipts",
    responses((status = OK, body = Jpeg, content_type = "image/jpeg"))
)]
pub(super) async fn get_receipt_thumbnail(
    State(state): State<AppState>,
    member: Member<CanView>,
    Path((_space_id, receipt_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Jpeg> {
    store::load_jpeg(
        &state.pool,
        &member,
        receipt_id,
        store::ImageSize::Thumbnail,
    )
    .await
}

/// A reversed entry qualifies too: an upload may have waited offline while it was reversed.
async fn load_changeable_entry(
    connection: &mut PgConnection,
    member: &Membership,
    entry_id: Uuid,
) -> ApiResult<EntrySummary> {
    let entry = load_entry_summary(connection, member.space_id, entry_id).await?;
    if member.is_manager() || entry.author.id == member.person_id {
        Ok(entry)
    } else {
        Err(ApiError::Forbidden)
    }
}
