use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Language;
use crate::{
    error::ApiResult,
    spaces::store::{NewSpace, insert_space},
    text::EmailAddress,
};

/// Creates a user and their Personal space, and returns the user's id.
pub async fn insert_user(
    connection: &mut PgConnection,
    email: &EmailAddress,
    time_zone: Tz,
    language: Language,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let user_id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO users (id, email, time_zone, language, created_at) VALUES ($1, $2, $3, $4, $5)",
        user_id,
        email.as_str(),
        time_zone.name(),
        language as Language,
        now,
    )
    .execute(&mut *connection)
    .await?;
    let personal_space = NewSpace {
        id: Uuid::new_v4(),
        owner_id: user_id,
        name: "Personal",
        purpose: None,
        time_zone,
    };
    insert_space(connection, &personal_space, now).await?;
    Ok(user_id)
}
