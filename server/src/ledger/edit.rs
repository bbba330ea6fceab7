use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    EntryStatus, EntrySummary, EntryType, load_entry_summary, references::check_category, totals,
    validation::validate_due_date,
};
use crate::{
    error::{ApiError, ApiResult},
    membership::{Membership, Role},
    text::{Name, Note},
    versions::build_version_conflict,
};

/// Every editable field of an entry. An omitted field is cleared.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntryChanges {
    /// The version that the edit is based on.
    pub version: i32,
    pub note: Note,
    pub counterparty: Option<Name>,
    pub category_id: Option<Uuid>,
    pub due_date: Option<NaiveDate>,
}

/// What the caller may do with an entry.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntryPermissions {
    /// The note, the counterparty and the category.
    pub can_edit: bool,
    pub can_edit_due_date: bool,
    pub can_reverse: bool,
}

impl EntryPermissions {
    pub fn new(entry: &EntrySummary, member: &Membership) -> Self {
        let is_active = is_active(entry);
        let is_manager_or = |person_id: Option<Uuid>| {
            member.is_manager() || (member.role >= Role::Add && person_id == Some(member.person_id))
        };
        let can_edit = is_active && is_manager_or(Some(entry.author.id));
        let can_edit_due_date = match entry.entry_type {
            // A borrower must not postpone their own debt.
            EntryType::Loan => {
                is_active && is_manager_or(entry.lender.as_ref().map(|lender| lender.id))
            }
            entry_type => can_edit && entry_type.allows_due_date(),
        };
        // An offset is reversed with the entry that it belongs to.
        let can_reverse = is_active && member.is_manager() && !entry.is_balance_count_offset;
        Self {
            can_edit,
            can_edit_due_date,
            can_reverse,
        }
    }
}

fn is_active(entry: &EntrySummary) -> bool {
    entry.status != EntryStatus::Reversed && entry.reversed_entry_id.is_none()
}

/// The caller holds the space lock.
pub async fn edit_entry(
    connection: &mut PgConnection,
    member: &Membership,
    entry_id: Uuid,
    changes: &EntryChanges,
) -> ApiResult<()> {
    let entry = load_entry_summary(connection, member.space_id, entry_id).await?;
    if !is_active(&entry) {
        return Err(ApiError::EntryNotEditable);
    }
    let permissions = EntryPermissions::new(&entry, member);
    if !permissions.can_edit && !permissions.can_edit_due_date {
        return Err(ApiError::Forbidden);
    }
    if changes.version != entry.version {
        let editor_id =
            sqlx::query_scalar!("SELECT edited_by FROM entries WHERE id = $1", entry_id)
                .fetch_one(&mut *connection)
                .await?;
        return Err(
            build_version_conflict(connection, member.space_id, entry.version, editor_id).await,
        );
    }
    validate_due_date(entry.entry_type, changes.due_date)?;
    check_category(
        connection,
        member.space_id,
        entry.entry_type,
        changes.category_id,
    )
    .await?;

    let category_id = entry.category.map(|category| category.id);
    let changes_details = changes.note.as_str() != entry.note
        || changes.counterparty.as_deref() != entry.counterparty.as_deref()
        || changes.category_id != category_id;
    if (changes_details && !permissions.can_edit)
        || (changes.due_date != entry.due_date && !permissions.can_edit_due_date)
    {
        return Err(ApiError::Forbidden);
    }

    if changes.category_id != category_id {
        move_category(connection, entry_id, category_id, changes.category_id).await?;
    }
    sqlx::query!(
        "UPDATE entries
         SET note = $2, counterparty = $3, due_date = $4, version = version + 1, edited_by = $5, edited_at = $6
         WHERE id = $1",
        entry_id,
        changes.note.as_str(),
        changes.counterparty.as_deref(),
        changes.due_date,
        member.person_id,
        member.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A bill's payments follow it, except those that were given another category.
async fn move_category(
    connection: &mut PgConnection,
    entry_id: Uuid,
    old_category_id: Option<Uuid>,
    new_category_id: Option<Uuid>,
) -> ApiResult<()> {
    let entry_ids = sqlx::query_scalar!(
        "SELECT id FROM entries
         WHERE (id = $1 OR parent_entry_id = $1) AND is_active AND category_id IS NOT DISTINCT FROM $2",
        entry_id,
        old_category_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    totals::subtract_from_totals(connection, &entry_ids).await?;
    sqlx::query!(
        "UPDATE entries SET category_id = $2 WHERE id = ANY($1)",
        &entry_ids,
        new_category_id
    )
    .execute(&mut *connection)
    .await?;
    totals::add_to_totals(connection, &entry_ids).await
}
