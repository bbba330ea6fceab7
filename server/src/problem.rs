//! Conversions into [`ApiError`], and from it into an `application/problem+json` response.

use axum::{
    http::header::{CONTENT_TYPE, RETRY_AFTER},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

/// The body of every error response (RFC 9457).
#[derive(Serialize, ToSchema)]
pub struct Problem {
    #[serde(flatten)]
    error: ApiError,
    status: u16,
    /// An explanation for developers. The app chooses its text by `code`.
    detail: String,
    /// The JSON path of the request field that caused the refusal.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
}

impl ApiError {
    pub fn malformed_request(reason: impl ToString) -> Self {
        Self::MalformedRequest {
            reason: reason.to_string(),
        }
    }

    /// For logs: unlike `Display`, it includes the cause of an internal error.
    pub fn describe_cause(&self) -> String {
        match self {
            Self::Internal { cause } => cause.to_string(),
            other => other.to_string(),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Self::Internal { cause } = &self {
            tracing::error!(error = %cause, "request failed");
        }
        let retry_after = match self {
            Self::RateLimited {
                retry_after_seconds,
            }
            | Self::CodeAlreadySent {
                retry_after_seconds,
            }
            | Self::SignInLocked {
                retry_after_seconds,
            } => Some([(RETRY_AFTER, retry_after_seconds)]),
            _ => None,
        };
        let status = self.get_status();
        let problem = Problem {
            status: status.as_u16(),
            detail: self.to_string(),
            field: self.get_field().map(str::to_owned),
            error: self,
        };
        let content_type = [(CONTENT_TYPE, PROBLEM_CONTENT_TYPE)];
        (status, content_type, retry_after, axum::Json(problem)).into_response()
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        Self::Internal { cause }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            tracing::warn!(%error, "database unavailable");
            Self::ServiceUnavailable
        } else {
            anyhow::Error::from(error).into()
        }
    }
}

/// SQLSTATE prefixes: connection exception, read-only transaction (after a failover),
/// transaction rollback, insufficient resources, not accepting connections, operator intervention.
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 6] = ["08", "25006", "40", "53", "55000", "57"];

fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}

pub trait OnConstraint<T> {
    /// Replaces a violation of the constraint `name` with `error`. Calls can be chained.
    fn on_constraint(self, name: &str, error: ApiError) -> ApiResult<T>;
}

impl<T, E: Into<ApiError>> OnConstraint<T> for Result<T, E> {
    fn on_constraint(self, name: &str, error: ApiError) -> ApiResult<T> {
        self.map_err(|original| match original.into() {
            ApiError::Internal { cause } if get_constraint(&cause) == Some(name) => error,
            other => other,
        })
    }
}

fn get_constraint(cause: &anyhow::Error) -> Option<&str> {
    let error = cause.downcast_ref::<sqlx::Error>()?;
    error.as_database_error()?.constraint()
}
