use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    images::Jpeg,
    membership::Membership,
};

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ReceiptKey {
    pub entry_id: Uuid,
    pub receipt_id: Uuid,
}

#[derive(PartialEq, Eq)]
pub enum ImageSize {
    Full,
    Thumbnail,
}

/// Also finds the entry of a removed receipt.
pub async fn find_entry_id(
    connection: &mut PgConnection,
    member: &Membership,
    receipt_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT entry_id FROM receipts WHERE space_id = $1 AND id = $2",
        member.space_id,
        receipt_id,
    )
    .fetch_optional(connection)
    .await?)
}

pub async fn insert_receipt(
    connection: &mut PgConnection,
    member: &Membership,
    key: ReceiptKey,
    photo: &Jpeg,
    thumbnail: &Jpeg,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO receipts (space_id, id, entry_id, created_by, created_at, jpeg, thumbnail_jpeg)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        member.space_id,
        key.receipt_id,
        key.entry_id,
        member.person_id,
        member.now,
        photo.0,
        thumbnail.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves a row without images. Fails with 404 when the receipt belongs to another entry.
pub async fn erase_receipt(
    connection: &mut PgConnection,
    member: &Membership,
    key: ReceiptKey,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO receipts (space_id, id, entry_id, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (space_id, id) DO UPDATE SET jpeg = NULL, thumbnail_jpeg = NULL
             WHERE receipts.entry_id = excluded.entry_id
         RETURNING id",
        member.space_id,
        key.receipt_id,
        key.entry_id,
        member.person_id,
        member.now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}

pub async fn load_jpeg(
    pool: &PgPool,
    member: &Membership,
    receipt_id: Uuid,
    size: ImageSize,
) -> ApiResult<Jpeg> {
    sqlx::query_scalar!(
        r#"SELECT CASE WHEN $3 THEN thumbnail_jpeg ELSE jpeg END AS "jpeg!"
           FROM receipts WHERE space_id = $1 AND id = $2 AND NOT is_removed"#,
        member.space_id,
        receipt_id,
        size == ImageSize::Thumbnail,
    )
    .fetch_optional(pool)
    .await?
    .map(Jpeg)
    .ok_or(ApiError::NotFound)
}
