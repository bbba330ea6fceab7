//! The web page at an invite link.

use axum::{
    extract::State,
    http::{
        HeaderMap, StatusCode,
        header::{ACCEPT_LANGUAGE, CACHE_CONTROL, CONTENT_SECURITY_POLICY, REFERRER_POLICY},
    },
    response::{Html, IntoResponse},
};
use html_escape::{encode_double_quoted_attribute, encode_text};

use super::{
    email::format_invite_heading,
    store::{InviteKey, find_invite},
};
use crate::{error::ApiResult, extract::Path, state::AppState, users::Language};

struct PageText {
    language_tag: &'static str,
    action: &'static str,
    instructions: &'static str,
    invalid_heading: &'static str,
    invalid_explanation: &'static str,
}

const ENGLISH_TEXT: PageText = PageText {
    language_tag: "en",
    action: "Open in Kaha",
    instructions: "Open this page on a phone that has Kaha. You can also copy this page’s link, \
                   tap Join in Kaha and paste it there.",
    invalid_heading: "Invite no longer valid",
    invalid_explanation: "It has expired, was used or was revoked. Ask a manager of the group for \
                          a new one.",
};

const FILIPINO_TEXT: PageText = PageText {
    language_tag: "fil",
    action: "Buksan sa Kaha",
    instructions: "Buksan ang page na ito sa phone na may Kaha. Puwede mo ring kopyahin ang link \
                   nito, i-tap ang Sumali sa Kaha at i-paste doon.",
    invalid_heading: "Wala nang bisa ang imbitasyon",
    invalid_explanation: "Nag-expire, nagamit o binawi na ito. Humingi ng bago sa manager ng grupo.",
};

/// Show the page that opens an invite in the app
///
/// Reading it does not use the invite, so link previews in chat and mail apps are harmless.
#[utoipa::path(get, path = "/join/{token}", tag = "invites", security(()),
    params(("token" = String, Path)),
    responses(
        (status = OK, body = String, content_type = "text/html"),
        (status = GONE, body = String, content_type = "text/html"),
    ))]
pub async fn get_invite_page(
    State(state): State<AppState>,
    Path(token): Path<String>,
    request_headers: HeaderMap,
) -> ApiResult<impl IntoResponse> {
    let invite = find_invite(&state.pool, InviteKey::Token(&token), state.clock.now()).await?;
    let language = get_browser_language(&request_headers);
    let text = match language {
        Language::En => ENGLISH_TEXT,
        Language::Fil => FILIPINO_TEXT,
    };
    let (status, page) = match invite.filter(|invite| invite.is_valid) {
        Some(invite) => {
            let heading = format_invite_heading(language, &invite.inviter_name, &invite.group_name);
            let token = encode_double_quoted_attribute(&token);
            let button = format!(r#"<a href="kaha://join/{token}">{}</a>"#, text.action);
            (
                StatusCode::OK,
                render_page(&text, &heading, text.instructions, &button),
            )
        }
        None => (
            StatusCode::GONE,
            render_page(&text, text.invalid_heading, text.invalid_explanation, ""),
        ),
    };
    let headers = [
        (CACHE_CONTROL, "no-store"),
        (REFERRER_POLICY, "no-referrer"),
        (
            CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
        ),
    ];
    Ok((status, headers, Html(page)))
}

fn get_browser_language(headers: &HeaderMap) -> Language {
    match headers.get(ACCEPT_LANGUAGE).map(|value| value.as_bytes()) {
        Some(value) if value.starts_with(b"fil") || value.starts_with(b"tl") => Language::Fil,
        _ => Language::En,
    }
}

fn render_page(text: &PageText, heading: &str, explanation: &str, button_html: &str) -> String {
    format!(
        include_str!("page.html"),
        language_tag = text.language_tag,
        style = include_str!("page.css"),
        heading = encode_text(heading),
        explanation = explanation,
        button = button_html,
    )
}
