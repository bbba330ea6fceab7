//! The signed-in user's profile and photo.

mod photos;
mod profile;
pub mod store;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use uuid::Uuid;

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    profile::routes().merge(photos::routes())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    /// Null until profile setup.
    #[schema(required)]
    pub nickname: Option<String>,
    /// Relative to the API's address. The request for it needs the bearer token.
    #[schema(required)]
    pub photo_url: Option<String>,
    /// Reminders fire at 09:00 in this IANA time zone.
    pub time_zone: String,
    pub language: Language,
}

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
