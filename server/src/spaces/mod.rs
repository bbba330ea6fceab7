//! Spaces: each user's Personal space, and groups.

mod handlers;
pub mod store;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::membership::Role;
pub use handlers::routes;

/// A space as one of its members sees it. Every amount in it is in Philippine pesos.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Space {
    pub id: Uuid,
    pub kind: SpaceKind,
    pub name: String,
    /// Null for a Personal space.
    #[schema(required)]
    pub purpose: Option<GroupPurpose>,
    /// The IANA time zone that defines "today" and "this month".
    pub time_zone: String,
    pub version: i32,
    /// The caller's role.
    pub role: Role,
    /// The caller's person in this space.
    pub person_id: Uuid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "space_kind", rename_all = "snake_case")]
pub enum SpaceKind {
    Personal,
    Group,
}

/// Selects a group's initial categories, Quick Actions and wording.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "group_purpose", rename_all = "snake_case")]
pub enum GroupPurpose {
    Business,
    Family,
    Friends,
    SavingsClub,
}
