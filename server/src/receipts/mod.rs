//! Photos of receipts, attached to entries.

mod handlers;
mod store;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{images::UPLOAD_BODY_LIMIT, state::AppState};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::add_receipt, handlers::remove_receipt))
        .routes(routes!(handlers::get_receipt_photo))
        .routes(routes!(handlers::get_receipt_thumbnail))
        .layer(UPLOAD_BODY_LIMIT)
}

/// Both URLs are relative to the API's address and need the bearer token.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    id: Uuid,
    photo_url: String,
    thumbnail_url: String,
}

impl Receipt {
    pub fn new(space_id: Uuid, id: Uuid) -> Self {
        Self {
            id,
            photo_url: format!("/spaces/{space_id}/receipts/{id}/photo"),
            thumbnail_url: format!("/spaces/{space_id}/receipts/{id}/thumbnail"),
        }
    }
}
