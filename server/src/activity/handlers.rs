use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::ActivityKind;
use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Query},
    membership::{CanManage, Member, Role},
    money::Centavos,
    person_summary::{PersonSummary, load_person_summaries},
    state::AppState,
};

const PAGE_SIZE: usize = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ActivityQuery {
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityPage {
    events: Vec<ActivityEvent>,
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityEvent {
    id: String,
    kind: ActivityKind,
    occurred_at: DateTime<Utc>,
    /// Who did it. For `joined`, the manager who invited or approved the person.
    actor: PersonSummary,
    /// The person whose membership changed.
    #[schema(required)]
    person: Option<PersonSummary>,
    /// The person's new role.
    #[schema(required)]
    role: Option<Role>,
    /// The correction, or the entry that was reversed or cancelled.
    #[schema(required)]
    entry: Option<ActivityEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityEntry {
    id: Uuid,
    note: String,
    amount_centavos: Centavos,
}

/// List a group's activity, newest first
#[utoipa::path(get, path = "/spaces/{spaceId}/activity", tag = "members",
    params(ActivityQuery), responses((status = OK, body = ActivityPage)))]
pub async fn list_activity(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Query(query): Query<ActivityQuery>,
) -> ApiResult<Json<ActivityPage>> {
    let (before_time, before_sequence) = query
        .cursor
        .as_deref()
        .map(parse_cursor)
        .transpose()?
        .unzip();
    let rows = sqlx::query!(
        r#"SELECT log.occurred_at AS "occurred_at!", log.sequence AS "sequence!",
                  log.kind AS "kind!: ActivityKind", log.actor_id AS "actor_id!", log.person_id,
                  log.role AS "role: Role", log.entry_id, entries.note AS "note?",
                  entries.amount_centavos AS "amount_centavos?: Centavos"
           FROM (
               SELECT * FROM activity_log
               WHERE space_id = $1
                   AND ($2::timestamptz IS NULL OR (occurred_at, sequence) < ($2, $3))
               ORDER BY occurred_at DESC, sequence DESC LIMIT $4
           ) AS log
           LEFT JOIN entries ON entries.id = log.entry_id
           ORDER BY log.occurred_at DESC, log.sequence DESC"#,
        member.space_id,
        before_time,
        before_sequence,
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let people = load_person_summaries(&state.pool, member.space_id).await?;

    let has_next_page = rows.len() > PAGE_SIZE;
    let events: Vec<_> = rows
        .into_iter()
        .take(PAGE_SIZE)
        .filter_map(|row| {
            let entry = row.entry_id.zip(row.note).zip(row.amount_centavos);
            Some(ActivityEvent {
                id: format!("{}_{}", row.occurred_at.timestamp_micros(), row.sequence),
                kind: row.kind,
                occurred_at: row.occurred_at,
                actor: people.get(&row.actor_id)?.clone(),
                person: row.person_id.and_then(|id| people.get(&id).cloned()),
                role: row.role,
                entry: entry.map(|((id, note), amount_centavos)| ActivityEntry {
                    id,
                    note,
                    amount_centavos,
                }),
            })
        })
        .collect();
    let next_cursor = events
        .last()
        .filter(|_| has_next_page)
        .map(|event| event.id.clone());
    Ok(Json(ActivityPage {
        events,
        next_cursor,
    }))
}

/// A cursor is an event's id: its time in microseconds, and its sequence.
fn parse_cursor(cursor: &str) -> ApiResult<(DateTime<Utc>, i64)> {
    let parse_parts = || {
        let (microseconds, sequence) = cursor.split_once('_')?;
        let microseconds = microseconds.parse().ok().filter(|value| *value >= 0)?;
        Some((
            DateTime::from_timestamp_micros(microseconds)?,
            sequence.parse().ok()?,
        ))
    };
    parse_parts().ok_or_else(|| ApiError::invalid_field("cursor", "must be a `nextCursor` value"))
}
