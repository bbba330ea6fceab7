//! Linking merges a person with only a name into a member.

use axum::extract::State;
use serde::Deserialize;
use sqlx::{AssertSqlSafe, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Person, PersonKind,
    store::{load_people, load_person},
};
use crate::{
    activity::{MembershipEvent, record_membership_event},
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    members::store::begin_locked_transaction,
    membership::{CanManage, Member},
    state::AppState,
};

/// Every (table, column) that refers to a person. A test compares this list with the foreign keys.
pub const PERSON_REFERENCES: &[(&str, &str)] = &[
    ("accounts", "edited_by"),
    ("categories", "edited_by"),
    ("club_cycles", "created_by"),
    ("club_slots", "person_id"),
    ("club_swaps", "created_by"),
    ("club_swaps", "first_person_id"),
    ("club_swaps", "second_person_id"),
    ("entries", "borrower_person_id"),
    ("entries", "cancelled_by"),
    ("entries", "created_by"),
    ("entries", "edited_by"),
    ("entries", "lender_person_id"),
    ("entries", "person_id"),
    ("entries", "reversed_by"),
    ("entry_lines", "covered_by_person_id"),
    ("invites", "created_by"),
    ("invites", "used_by"),
    ("membership_events", "actor_id"),
    ("membership_events", "person_id"),
    ("memberships", "person_id"),
    ("pay_rules", "edited_by"),
    ("pay_rules", "person_id"),
    ("people", "edited_by"),
    ("postings", "created_by"),
    ("profit_share_lines", "person_id"),
    ("quick_actions", "person_id"),
    ("receipts", "created_by"),
    ("reminders", "person_id"),
    ("repeating_bills", "created_by"),
    ("repeating_bills", "edited_by"),
    ("spaces", "edited_by"),
];

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkPersonRequest {
    /// The active member who receives the history.
    member_person_id: Uuid,
}

/// Link a person with only a name to a member
///
/// The person's history moves to the member, and the person is deleted. Returns the member.
#[utoipa::path(post, path = "/spaces/{spaceId}/people/{personId}/link", tag = "people",
    request_body = LinkPersonRequest, responses((status = OK, body = Person)))]
pub async fn link_person(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, person_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<LinkPersonRequest>,
) -> ApiResult<Json<Person>> {
    member.require_group()?;
    let mut transaction = begin_locked_transaction(&state, &member).await?;
    let source = load_person(&mut *transaction, &member, person_id).await?;
    if source.kind != PersonKind::NameOnly {
        return Err(ApiError::PersonHasAccount);
    }
    let target = load_people(&mut *transaction, &member, Some(request.member_person_id))
        .await?
        .pop()
        .filter(|person| person.kind == PersonKind::Member)
        .ok_or_else(|| ApiError::invalid_field("memberPersonId", "must be an active member"))?;

    refuse_mutual_loans(&mut transaction, member.space_id, source.id, target.id).await?;
    move_references(&mut transaction, member.space_id, source.id, target.id).await?;
    sqlx::query!(
        "DELETE FROM people WHERE space_id = $1 AND id = $2",
        member.space_id,
        source.id,
    )
    .execute(&mut *transaction)
    .await?;
    let event = MembershipEvent::PersonLinked {
        actor_id: member.person_id,
    };
    record_membership_event(
        &mut transaction,
        member.space_id,
        target.id,
        event,
        member.now,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(target))
}

/// Merging the two parties of a loan would leave a person in debt to themselves.
async fn refuse_mutual_loans(
    connection: &mut PgConnection,
    space_id: Uuid,
    source_id: Uuid,
    target_id: Uuid,
) -> ApiResult<()> {
    let has_mutual_loans = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM entries
               WHERE space_id = $1 AND lender_person_id IN ($2, $3) AND borrower_person_id IN ($2, $3)
           ) AS "exists!""#,
        space_id,
        source_id,
        target_id,
    )
    .fetch_one(connection)
    .await?;
    if has_mutual_loans {
        return Err(ApiError::LinkConflict);
    }
    Ok(())
}

async fn move_references(
    connection: &mut PgConnection,
    space_id: Uuid,
    source_id: Uuid,
    target_id: Uuid,
) -> ApiResult<()> {
    for &(table, column) in PERSON_REFERENCES {
        let space_column = if table == "spaces" { "id" } else { "space_id" };
        let statement =
            format!("UPDATE {table} SET {column} = $3 WHERE {space_column} = $1 AND {column} = $2");
        sqlx::query(AssertSqlSafe(statement))
            .bind(space_id)
            .bind(source_id)
            .bind(target_id)
            .execute(&mut *connection)
            .await
            .map_err(|error| match error.as_database_error() {
                // Both people hold a record of which one person can have only one.
                Some(cause) if cause.is_unique_violation() || cause.is_check_violation() => {
                    ApiError::LinkConflict
                }
                _ => error.into(),
            })?;
    }
    Ok(())
}
