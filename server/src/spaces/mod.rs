//! Spaces: each user's Personal space, and groups.

pub mod store;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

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
