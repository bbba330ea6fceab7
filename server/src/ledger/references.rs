//! Checks that the records which an entry names exist in its space.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{EntryType, NewEntry};
use crate::{
    categories::CategoryKind,
    error::{ApiError, ApiResult},
};

/// An archived category is accepted, because a queued entry may predate the archiving.
pub async fn check_category(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry_type: EntryType,
    category_id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(category_id) = category_id else {
        return Ok(());
    };
    let kind = sqlx::query_scalar!(
        r#"SELECT kind AS "kind: CategoryKind" FROM categories WHERE space_id = $1 AND id = $2"#,
        space_id,
        category_id,
    )
    .fetch_optional(connection)
    .await?;
    if kind.is_none() || kind != entry_type.get_category_kind() {
        let reason = "must name a category of this space for this type of entry";
        return Err(ApiError::invalid_field("categoryId", reason));
    }
    Ok(())
}

pub async fn check_people(
    connection: &mut PgConnection,
    space_id: Uuid,
    entry: &NewEntry,
) -> ApiResult<()> {
    let parties = [
        ("lenderPersonId".to_owned(), entry.lender_person_id),
        ("borrowerPersonId".to_owned(), entry.borrower_person_id),
        ("personId".to_owned(), entry.person_id),
    ];
    let covering_people = entry.lines.iter().enumerate().map(|(index, line)| {
        (
            format!("lines[{index}].coveredByPersonId"),
            line.covered_by_person_id,
        )
    });
    let (fields, person_ids): (Vec<String>, Vec<Uuid>) = parties
        .into_iter()
        .chain(covering_people)
        .filter_map(|(field, person_id)| Some((field, person_id?)))
        .unzip();
    if person_ids.is_empty() {
        return Ok(());
    }

    let known_ids = sqlx::query_scalar!(
        "SELECT id FROM people WHERE space_id = $1 AND id = ANY($2)",
        space_id,
        &person_ids
    )
    .fetch_all(connection)
    .await?;
    match person_ids.iter().position(|id| !known_ids.contains(id)) {
        Some(index) => Err(ApiError::invalid_field(
            &fields[index],
            "must name a person of this space",
        )),
        None => Ok(()),
    }
}
