use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CategoryKind;
use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    ledger::begin_locked,
    membership::{CanManage, CanView, Member},
    problem::OnConstraint,
    state::AppState,
    text::Name,
    versions::build_version_conflict,
};

const MAX_CATEGORIES_PER_SPACE: i64 = 200;
const MAX_ICON_LENGTH: usize = 60;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Category {
    id: Uuid,
    name: String,
    /// A Material Design Icons name.
    icon: String,
    kind: CategoryKind,
    is_archived: bool,
    version: i32,
}

/// A Material Design Icons name, such as `cart-outline`.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
struct CategoryIcon(String);

impl TryFrom<String> for CategoryIcon {
    type Error = String;

    fn try_from(name: String) -> Result<Self, String> {
        let is_slug = name
            .bytes()
            .all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-'));
        if is_slug && (1..=MAX_ICON_LENGTH).contains(&name.len()) {
            return Ok(Self(name));
        }
        Err(format!(
            "must have 1 to {MAX_ICON_LENGTH} lowercase letters, digits and hyphens"
        ))
    }
}

async fn load_categories(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
) -> ApiResult<Vec<Category>> {
    Ok(sqlx::query_as!(
        Category,
        r#"SELECT id, name, icon, kind AS "kind: CategoryKind", is_archived, version
           FROM categories WHERE space_id = $1 ORDER BY position"#,
        space_id,
    )
    .fetch_all(executor)
    .await?)
}

/// List the categories, archived ones included
#[utoipa::path(get, path = "/spaces/{spaceId}/categories", tag = "categories", responses((status = OK, body = Vec<Category>)))]
pub(super) async fn list_categories(
    State(state): State<AppState>,
    member: Member<CanView>,
) -> ApiResult<Json<Vec<Category>>> {
    Ok(Json(load_categories(&state.pool, member.space_id).await?))
}

#[derive(Deserialize, ToSchema)]
pub(super) struct CreateCategoryRequest {
    /// The client id. A retry with the same content returns the same category.
    id: Uuid,
    name: Name,
    icon: CategoryIcon,
    kind: CategoryKind,
}

/// Add a category
#[utoipa::path(post, path = "/spaces/{spaceId}/categories", tag = "categories", responses((status = OK, body = Category)))]
pub(super) async fn create_category(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Json(request): Json<CreateCategoryRequest>,
) -> ApiResult<Json<Category>> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let categories = load_categories(&mut *transaction, member.space_id).await?;
    let category_count = categories.len() as i64;
    let created_earlier = categories.into_iter().find(|category| {
        (
            category.id,
            category.name.as_str(),
            &category.icon,
            category.kind,
        ) == (
            request.id,
            request.name.as_str(),
            &request.icon.0,
            request.kind,
        )
    });
    if let Some(category) = created_earlier {
        return Ok(Json(category));
    }
    if category_count >= MAX_CATEGORIES_PER_SPACE {
        return Err(ApiError::LimitReached {
            limit: MAX_CATEGORIES_PER_SPACE,
        });
    }
    let category = sqlx::query_as!(
        Category,
        r#"INSERT INTO categories (id, space_id, name, icon, kind, position) VALUES ($1, $2, $3, $4, $5, $6::bigint)
           RETURNING id, name, icon, kind AS "kind: CategoryKind", is_archived, version"#,
        request.id,
        member.space_id,
        request.name.as_str(),
        request.icon.0,
        request.kind as CategoryKind,
        category_count + 1,
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("categories_pkey", ApiError::ClientIdReused)
    .on_constraint("categories_name_key", ApiError::NameTaken)?;
    transaction.commit().await?;
    Ok(Json(category))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct UpdateCategoryRequest {
    /// The version that the edit is based on.
    version: i32,
    name: Name,
    icon: CategoryIcon,
    is_archived: bool,
}

/// Edit, archive or restore a category
#[utoipa::path(put, path = "/spaces/{spaceId}/categories/{categoryId}", tag = "categories", responses((status = OK, body = Category)))]
pub(super) async fn update_category(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, category_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<UpdateCategoryRequest>,
) -> ApiResult<Json<Category>> {
    let updated_category = sqlx::query_as!(
        Category,
        r#"UPDATE categories SET name = $4, icon = $5, is_archived = $6, edited_by = $7, version = version + 1
           WHERE space_id = $1 AND id = $2 AND version = $3
           RETURNING id, name, icon, kind AS "kind: CategoryKind", is_archived, version"#,
        member.space_id,
        category_id,
        request.version,
        request.name.as_str(),
        request.icon.0,
        request.is_archived,
        member.person_id,
    )
    .fetch_optional(&state.pool)
    .await
    .on_constraint("categories_name_key", ApiError::NameTaken)?;
    if let Some(category) = updated_category {
        return Ok(Json(category));
    }

    let current = sqlx::query!(
        "SELECT version, edited_by FROM categories WHERE space_id = $1 AND id = $2",
        member.space_id,
        category_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Err(build_version_conflict(
        &state.pool,
        member.space_id,
        current.version,
        current.edited_by,
    )
    .await)
}
