use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    code::SignInCode,
    code_email::build_code_email,
    code_limits::RESEND_INTERVAL,
    code_store::{consume_code, update_code_state, withdraw_code},
    session::{CurrentUser, create_session, delete_session},
};
use crate::{
    error::{ApiError, ApiResult},
    extract::Json,
    rate_limit::ClientAddress,
    state::AppState,
    text::EmailAddress,
    time_zone::DEFAULT_TIME_ZONE,
    users::{
        Language, User,
        store::{find_user_id, insert_user, load_user},
    },
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: EmailAddress,
    /// The language of the email.
    #[serde(default)]
    language: Language,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CodeResponse {
    resend_after_seconds: i64,
}

/// Email a sign-in code
///
/// The new code replaces the previous one. The answer does not show whether the address has an account.
#[utoipa::path(post, path = "/auth/code", tag = "auth", security(()), responses((status = OK, body = CodeResponse)))]
async fn request_code(
    State(state): State<AppState>,
    client_address: ClientAddress,
    Json(request): Json<CodeRequest>,
) -> ApiResult<Json<CodeResponse>> {
    state.rate_limits.sign_in.count_request(client_address)?;
    let code = SignInCode::generate();
    let code_hash = code.compute_hash().await?;
    let now = state.clock.now();
    update_code_state(&state.pool, &request.email, now, |code_state| {
        code_state.replace_code(&code_hash, now)
    })
    .await?;

    let email = build_code_email(request.email.clone(), &code, request.language);
    if let Err(error) = state.mailer.send_email(email).await {
        withdraw_code(&state.pool, &request.email, &code_hash).await?;
        return Err(error);
    }
    Ok(Json(CodeResponse {
        resend_after_seconds: RESEND_INTERVAL.num_seconds(),
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInRequest {
    email: EmailAddress,
    code: SignInCode,
    /// The IANA time zone of a new user. An absent or unknown one means Asia/Manila.
    #[serde(default)]
    time_zone: String,
    /// The language of a new user.
    #[serde(default)]
    language: Language,
}

#[derive(Serialize, ToSchema)]
struct SignInResponse {
    /// The bearer token for every other route.
    token: String,
    user: User,
}

/// Exchange a sign-in code for a session
///
/// The first sign-in creates the user and their Personal space.
#[utoipa::path(post, path = "/auth/verify", tag = "auth", security(()), responses((status = OK, body = SignInResponse)))]
async fn verify_code(
    State(state): State<AppState>,
    client_address: ClientAddress,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    state.rate_limits.sign_in.count_request(client_address)?;
    let email = &request.email;
    let now = state.clock.now();
    let attempt = update_code_state(&state.pool, email, now, |code_state| {
        code_state.count_attempt(now)
    })
    .await?;
    if !request.code.matches_hash(&attempt.code_hash).await? {
        return Err(ApiError::WrongCode {
            remaining_attempt_count: attempt.remaining_attempt_count,
        });
    }

    let mut transaction = state.pool.begin().await?;
    if !consume_code(&mut *transaction, email, &attempt.code_hash).await? {
        return Err(ApiError::CodeExpired);
    }
    let user_id = match find_user_id(&mut *transaction, email).await? {
        Some(user_id) => user_id,
        None => {
            let time_zone = request.time_zone.parse().unwrap_or(DEFAULT_TIME_ZONE);
            insert_user(&mut transaction, email, time_zone, request.language, now).await?
        }
    };
    let token = create_session(&mut *transaction, &state, user_id).await?;
    let user = load_user(&mut *transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(SignInResponse { token, user }))
}

/// End this session
#[utoipa::path(delete, path = "/auth/session", tag = "auth", responses((status = NO_CONTENT)))]
async fn sign_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    delete_session(&state.pool, user.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
