use sqlx::PgExecutor;
use uuid::Uuid;

use super::{Person, PersonKind};
use crate::{
    error::{ApiError, ApiResult},
    membership::{Membership, Role},
    users::build_photo_url,
};

/// Returns the people as `member` may see them, by name. `person_id` selects only that person.
pub async fn load_people(
    executor: impl PgExecutor<'_>,
    member: &Membership,
    person_id: Option<Uuid>,
) -> ApiResult<Vec<Person>> {
    let rows = sqlx::query!(
        r#"SELECT people.id, people.user_id, people.version, summaries.name AS "name!",
                  summaries.photo_id, memberships.role AS "role?: Role", users.email AS "email?",
                  memberships.joined_at AS "joined_at?", memberships.removed_at
           FROM people
           JOIN person_summaries AS summaries USING (space_id, id)
           LEFT JOIN memberships
               ON memberships.space_id = people.space_id AND memberships.person_id = people.id
           LEFT JOIN users ON users.id = memberships.user_id AND memberships.status = 'active'
           WHERE people.space_id = $1 AND ($2::uuid IS NULL OR people.id = $2)
           ORDER BY normalize_search_text(summaries.name), people.id"#,
        member.space_id,
        person_id,
    )
    .fetch_all(executor)
    .await?;

    let people = rows.into_iter().map(|row| {
        let kind = match (row.joined_at, row.removed_at) {
            (None, _) => PersonKind::NameOnly,
            (Some(_), None) => PersonKind::Member,
            (Some(_), Some(_)) => PersonKind::FormerMember,
        };
        Person {
            id: row.id,
            name: row.name,
            photo_url: row.photo_id.map(build_photo_url),
            kind,
            is_me: row.id == member.person_id,
            has_account: row.user_id.is_some(),
            role: row.role.filter(|_| kind == PersonKind::Member),
            email: row.email.filter(|_| member.is_manager()),
            joined_at: row.joined_at,
            removed_at: row.removed_at,
            version: row.version,
        }
    });
    Ok(people.collect())
}

/// Fails with 404 when the person is not in the member's space.
pub async fn load_person(
    executor: impl PgExecutor<'_>,
    member: &Membership,
    person_id: Uuid,
) -> ApiResult<Person> {
    let mut people = load_people(executor, member, Some(person_id)).await?;
    people.pop().ok_or(ApiError::NotFound)
}
