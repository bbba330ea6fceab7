use chrono::TimeDelta;
use html_escape::{encode_double_quoted_attribute, encode_text};
use sqlx::PgConnection;

use crate::{
    error::{ApiError, ApiResult},
    mail::Email,
    membership::Membership,
    state::AppState,
    text::EmailAddress,
    users::Language,
};

const LIMIT_WINDOW: TimeDelta = TimeDelta::days(1);
const MAX_EMAILS_PER_WINDOW: i32 = 50;

/// Counts one email against the sender's daily limit, which keeps invites from carrying spam.
pub async fn count_invite_email(
    connection: &mut PgConnection,
    sender: &Membership,
) -> ApiResult<()> {
    let window = sqlx::query!(
        "INSERT INTO invite_email_counts AS counts (user_id, window_started_at, email_count)
         VALUES ($1, $2, 1)
         ON CONFLICT (user_id) DO UPDATE SET
             window_started_at =
                 CASE WHEN counts.window_started_at > $3 THEN counts.window_started_at ELSE $2 END,
             email_count = CASE WHEN counts.window_started_at > $3 THEN counts.email_count + 1 ELSE 1 END
         RETURNING window_started_at, email_count",
        sender.user_id,
        sender.now,
        sender.now - LIMIT_WINDOW,
    )
    .fetch_one(connection)
    .await?;
    if window.email_count > MAX_EMAILS_PER_WINDOW {
        let remaining = window.window_started_at + LIMIT_WINDOW - sender.now;
        return Err(ApiError::RateLimited {
            retry_after_seconds: remaining.num_seconds(),
        });
    }
    Ok(())
}

/// Writes in the recipient's language when they have an account, and otherwise in the sender's.
pub async fn send_invite_email(
    state: &AppState,
    sender: &Membership,
    address: &EmailAddress,
    link: &str,
) -> ApiResult<()> {
    let row = sqlx::query!(
        r#"SELECT spaces.name AS group_name, coalesce(senders.nickname, '') AS "inviter_name!",
                  coalesce((SELECT language FROM users WHERE email = $3), senders.language)
                      AS "language!: Language"
           FROM spaces, users AS senders WHERE spaces.id = $1 AND senders.id = $2"#,
        sender.space_id,
        sender.user_id,
        address.as_str(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;

    let subject = format_invite_heading(row.language, &row.inviter_name, &row.group_name);
    let (action, terms) = match row.language {
        Language::En => (
            "Open the invite",
            "Open it on your phone and sign in to Kaha with this email address. The invite works \
             once and is valid for 7 days. If you weren’t expecting it, you can ignore this email.",
        ),
        Language::Fil => (
            "Buksan ang imbitasyon",
            "Buksan ito sa iyong phone at mag-sign in sa Kaha gamit ang email address na ito. Isang \
             beses lang magagamit ang imbitasyon, sa loob ng 7 araw. Kung hindi mo ito inaasahan, \
             puwede mong balewalain ang email na ito.",
        ),
    };
    let email = Email {
        to: address.clone(),
        text: format!("{subject}\n\n{action}: {link}\n\n{terms}\n"),
        html: format!(
            include_str!("email.html"),
            heading = encode_text(&subject),
            link = encode_double_quoted_attribute(link),
            action = action,
            terms = terms,
        ),
        subject,
    };
    state.mailer.send_email(email).await
}

/// Returns one line of plain text: control characters in the names become spaces.
pub fn format_invite_heading(language: Language, inviter_name: &str, group_name: &str) -> String {
    let heading = match language {
        Language::En => format!("{inviter_name} invited you to join {group_name} on Kaha"),
        Language::Fil => {
            format!("Inimbitahan ka ni {inviter_name} na sumali sa {group_name} sa Kaha")
        }
    };
    heading.replace(char::is_control, " ")
}
