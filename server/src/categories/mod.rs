//! Categories of sales, income and expenses. One is archived, never deleted.

mod handlers;
mod initial;

pub use initial::insert_initial_categories;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            handlers::list_categories,
            handlers::create_category
        ))
        .routes(routes!(handlers::update_category))
}

/// The entries that a category applies to. Bills take `expense` and receivables take `sale`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "category_kind", rename_all = "snake_case")]
pub enum CategoryKind {
    Sale,
    Income,
    Expense,
}
