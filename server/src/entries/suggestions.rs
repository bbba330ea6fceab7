use std::collections::HashSet;

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    extract::Json,
    ledger::EntryType,
    membership::{CanView, Member, Membership},
    state::AppState,
};

/// Distinct values from the latest 100 entries of each directly entered type, most recent first
/// within a type. The app filters them as the user types, so they work offline.
#[derive(Default, Serialize, ToSchema)]
pub(super) struct Suggestions {
    notes: Vec<NoteSuggestion>,
    names: Vec<NameSuggestion>,
    /// The account that the caller last used for each type in their own latest 200 entries, most
    /// recent first.
    accounts: Vec<AccountSuggestion>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NoteSuggestion {
    #[serde(rename = "type")]
    entry_type: EntryType,
    note: String,
    /// The category of the note's latest use, unless it is archived.
    #[schema(required)]
    category_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct NameSuggestion {
    #[serde(rename = "type")]
    entry_type: EntryType,
    name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountSuggestion {
    #[serde(rename = "type")]
    entry_type: EntryType,
    account_id: Uuid,
}

/// List recent notes, names and accounts
#[utoipa::path(get, path = "/spaces/{spaceId}/suggestions", tag = "entries", responses((status = OK, body = Suggestions)))]
pub(super) async fn list_suggestions(
    State(state): State<AppState>,
    member: Member<CanView>,
) -> ApiResult<Json<Suggestions>> {
    let rows = sqlx::query!(
        r#"SELECT recent.type AS "entry_type!: EntryType", note AS "note!", counterparty,
                  categories.id AS "category_id?"
           FROM unnest('{sale,expense,income,transfer,bill,receivable}'::entry_type[]) AS requested_type
           CROSS JOIN LATERAL (
               SELECT type, note, counterparty, category_id, date, sequence FROM entries
               WHERE space_id = $1 AND type = requested_type AND is_active AND parent_entry_id IS NULL
               ORDER BY date DESC, sequence DESC LIMIT 100
           ) AS recent
           LEFT JOIN categories ON categories.space_id = $1 AND categories.id = category_id AND NOT is_archived
           ORDER BY date DESC, sequence DESC"#,
        member.space_id,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut suggestions = Suggestions {
        accounts: load_account_suggestions(&state.pool, &member).await?,
        ..Suggestions::default()
    };
    let mut seen_notes = HashSet::new();
    let mut seen_names = HashSet::new();
    for row in rows {
        let entry_type = row.entry_type;
        if seen_notes.insert((entry_type, row.note.to_lowercase())) {
            suggestions.notes.push(NoteSuggestion {
                entry_type,
                note: row.note,
                category_id: row.category_id,
            });
        }
        if let Some(name) = row.counterparty
            && seen_names.insert((entry_type, name.to_lowercase()))
        {
            suggestions.names.push(NameSuggestion { entry_type, name });
        }
    }
    Ok(Json(suggestions))
}

async fn load_account_suggestions(
    pool: &PgPool,
    member: &Membership,
) -> ApiResult<Vec<AccountSuggestion>> {
    Ok(sqlx::query_as!(
        AccountSuggestion,
        r#"SELECT type AS "entry_type!: EntryType", account_id AS "account_id!"
           FROM (
               SELECT DISTINCT ON (type) type, account_id, date, sequence
               FROM (
                   SELECT id, type, date, sequence FROM entries
                   WHERE space_id = $1 AND created_by = $2 AND is_active AND parent_entry_id IS NULL
                   ORDER BY date DESC, sequence DESC LIMIT 200
               ) AS recent
               JOIN entry_lines ON entry_id = recent.id AND position = 1 AND account_id IS NOT NULL
               ORDER BY type, date DESC, sequence DESC
           ) AS latest
           ORDER BY date DESC, sequence DESC"#,
        member.space_id,
        member.person_id,
    )
    .fetch_all(pool)
    .await?)
}
