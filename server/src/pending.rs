//! Lets the app add its unsent records to the server's figures exactly once.

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{comma_separated::CommaSeparated, error::ApiResult};

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PendingQuery {
    /// Up to 100 comma-separated client ids of postings and accounts that the app has queued.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    pending_ids: CommaSeparated<Uuid>,
}

impl PendingQuery {
    /// Call it in the snapshot that reads the figures.
    pub async fn load_included_ids(
        &self,
        connection: &mut PgConnection,
        space_id: Uuid,
    ) -> ApiResult<Vec<Uuid>> {
        if self.pending_ids.0.is_empty() {
            return Ok(Vec::new());
        }
        Ok(sqlx::query_scalar!(
            r#"SELECT id AS "id!" FROM postings WHERE space_id = $1 AND id = ANY($2) AND undone_at IS NULL
               UNION ALL
               SELECT id FROM accounts WHERE space_id = $1 AND id = ANY($2)"#,
            space_id,
            &self.pending_ids.0,
        )
        .fetch_all(connection)
        .await?)
    }
}
