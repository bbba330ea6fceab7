//! The signed-in user's profile and photo.

pub mod store;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The language of the emails and notifications that the user receives.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_language", rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Fil,
}

pub fn build_photo_url(photo_id: Uuid) -> String {
    format!("/photos/{photo_id}")
}
