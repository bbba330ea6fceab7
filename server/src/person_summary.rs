use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, users::build_photo_url};

/// How a response names a person of a space.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonSummary {
    pub id: Uuid,
    pub name: String,
    /// Relative to the API's address. The request for it needs the bearer token.
    #[schema(required)]
    pub photo_url: Option<String>,
}

impl PersonSummary {
    /// Takes the columns of the `person_summaries` view.
    pub fn new(id: Uuid, name: String, photo_id: Option<Uuid>) -> Self {
        Self {
            id,
            name,
            photo_url: photo_id.map(build_photo_url),
        }
    }
}

/// Returns every person of the space, by id.
pub async fn load_person_summaries(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
) -> ApiResult<HashMap<Uuid, PersonSummary>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!", photo_id FROM person_summaries WHERE space_id = $1"#,
        space_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.id, PersonSummary::new(row.id, row.name, row.photo_id)))
        .collect())
}

/// Returns those of `person_ids` that the space has, by id.
pub async fn load_person_summaries_by_id(
    executor: impl PgExecutor<'_>,
    space_id: Uuid,
    person_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, PersonSummary>> {
    let people = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!", photo_id FROM person_summaries
           WHERE space_id = $1 AND id = ANY($2)"#,
        space_id,
        person_ids,
    )
    .map(|row| (row.id, PersonSummary::new(row.id, row.name, row.photo_id)))
    .fetch_all(executor)
    .await?;
    Ok(people.into_iter().collect())
}
