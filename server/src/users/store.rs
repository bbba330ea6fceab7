use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{Language, User, build_photo_url};
use crate::{
    error::{ApiError, ApiResult},
    notifications::causes::notify_invitations,
    spaces::store::{NewSpace, insert_space},
    text::EmailAddress,
    time_zone::parse_stored_time_zone,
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
    notify_invitations(connection, email.as_str()).await?;
    Ok(user_id)
}

pub async fn find_user_id(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email.as_str());
    Ok(query.fetch_optional(executor).await?)
}

/// Fails with 401 when a concurrent request has deleted the account.
pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<User> {
    let row = sqlx::query!(
        r#"SELECT email, nickname, time_zone, language AS "language: Language",
                  (SELECT id FROM photos WHERE user_id = $1) AS photo_id
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    Ok(User {
        id: user_id,
        email: row.email,
        nickname: row.nickname,
        photo_url: row.photo_id.map(build_photo_url),
        time_zone: row.time_zone,
        language: row.language,
    })
}

/// Serializes the user's concurrent requests until the transaction ends, and returns their time zone.
pub async fn lock_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Tz> {
    let time_zone = sqlx::query_scalar!(
        "SELECT time_zone FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    parse_stored_time_zone(&time_zone)
}
