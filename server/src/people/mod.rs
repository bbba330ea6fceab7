//! The people of a space: members, former members and people with only a name.

mod handlers;
pub mod link;
pub mod store;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{membership::Role, state::AppState};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_people, handlers::create_person))
        .routes(routes!(handlers::rename_person))
        .routes(routes!(link::link_person))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PersonKind {
    Member,
    NameOnly,
    FormerMember,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Person {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub photo_url: Option<String>,
    pub kind: PersonKind,
    pub is_me: bool,
    /// Whether `name` is a user's nickname. Only other names can be edited.
    pub has_account: bool,
    /// Set for an active member.
    #[schema(required)]
    pub role: Option<Role>,
    /// An active member's address. Only managers receive it.
    #[schema(required)]
    pub email: Option<String>,
    #[schema(required)]
    pub joined_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub removed_at: Option<DateTime<Utc>>,
    pub version: i32,
}
