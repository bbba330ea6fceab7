//! All that a phone needs for its badge and its system notifications, in one response.

use std::collections::HashMap;

use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{InboxItem, store::load_inbox_items};
use crate::{
    auth::session::CurrentUser,
    error::ApiResult,
    extract::Json,
    ledger::begin_snapshot,
    reminders::{Reminder, load_reminders, refresh_user_reminders},
    state::AppState,
};

const MAX_UNREAD_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alerts {
    /// At most 100.
    unread_count: i64,
    /// The newest 100 unread notifications as alerts, newest first.
    alerts: Vec<Alert>,
    /// The nearest 50, soonest first.
    upcoming_reminders: Vec<Reminder>,
    muted_space_ids: Vec<Uuid>,
}

/// One system notification: the unread entries of one author in one group, or any other unread item.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    /// The author's person id for entries, and the item's id otherwise.
    id: Uuid,
    item_count: i64,
    latest_item: InboxItem,
}

/// Read the caller's unread alerts and upcoming reminders
#[utoipa::path(get, path = "/me/alerts", tag = "notifications",
    responses((status = OK, body = Alerts)))]
pub async fn get_alerts(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Alerts>> {
    refresh_user_reminders(&state, user.id).await?;
    // In one snapshot, a reminder that is being sent is either upcoming or an alert.
    let mut transaction = begin_snapshot(&state.pool).await?;
    let alerts = load_alerts(&mut transaction, user.id).await?;
    let upcoming_reminders = load_reminders(&mut *transaction, user.id, None).await?;
    let muted_space_ids = sqlx::query_scalar!(
        "SELECT space_id FROM memberships WHERE user_id = $1 AND status = 'active' AND is_muted",
        user.id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(Alerts {
        unread_count: alerts.iter().map(|alert| alert.item_count).sum(),
        alerts,
        upcoming_reminders,
        muted_space_ids,
    }))
}

async fn load_alerts(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Vec<Alert>> {
    let groups = sqlx::query!(
        r#"SELECT coalesce((SELECT created_by FROM entries WHERE id = entry_id), id) AS "id!",
                  count(*) AS "item_count!", (array_agg(id ORDER BY sequence DESC))[1] AS "latest_id!"
           FROM (
               SELECT id, sequence, entry_id FROM visible_notifications
               WHERE user_id = $1 AND NOT is_read ORDER BY sequence DESC LIMIT $2
           ) AS unread
           GROUP BY 1"#,
        user_id,
        MAX_UNREAD_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    if groups.is_empty() {
        return Ok(Vec::new());
    }
    let groups: HashMap<_, _> = groups
        .into_iter()
        .map(|group| (group.latest_id, group))
        .collect();
    let latest_ids: Vec<Uuid> = groups.keys().copied().collect();
    let items = load_inbox_items(connection, user_id, &latest_ids).await?;
    let alerts = items.into_iter().map(|latest_item| Alert {
        id: groups[&latest_item.id].id,
        item_count: groups[&latest_item.id].item_count,
        latest_item,
    });
    Ok(alerts.collect())
}
