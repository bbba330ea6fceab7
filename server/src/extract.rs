//! Replacements for axum's extractors, whose rejections are problems.

use std::{error::Error, fmt::Display};

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Request, rejection::BytesRejection},
    http::{StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Serialize, de::DeserializeOwned};

use crate::error::{ApiError, ApiResult};

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body = Bytes::from_request(request, state).await?;
        let mut deserializer = serde_json::Deserializer::from_slice(&body);
        let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
            if error.inner().is_data() {
                build_field_error(&error)
            } else {
                ApiError::malformed_request(error)
            }
        })?;
        deserializer.end().map_err(ApiError::malformed_request)?;
        Ok(Self(value))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        match axum::extract::Query::try_from_uri(&parts.uri) {
            Ok(query) => Ok(Self(query.0)),
            Err(rejection) => Err(std::iter::successors(rejection.source(), |&error| {
                error.source()
            })
            .find_map(|error| {
                error.downcast_ref::<serde_path_to_error::Error<serde::de::value::Error>>()
            })
            .map_or_else(
                || ApiError::malformed_request(&rejection),
                build_field_error,
            )),
        }
    }
}

/// A parameter that does not parse names no record, so the rejection is 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) => Ok(Self(path.0)),
            Err(rejection) if rejection.status().is_client_error() => Err(ApiError::NotFound),
            Err(rejection) => Err(anyhow::Error::from(rejection).into()),
        }
    }
}

impl From<BytesRejection> for ApiError {
    fn from(rejection: BytesRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            Self::BodyTooLarge
        } else {
            ApiError::malformed_request(rejection)
        }
    }
}

/// serde reports a missing field at its parent's path and names it only in the message.
fn build_field_error<E: Display>(error: &serde_path_to_error::Error<E>) -> ApiError {
    let reason = error.inner().to_string();
    let path = error.path().to_string();
    let missing_field = reason
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let field = match missing_field {
        Some(name) if path == "." => name.to_owned(),
        Some(name) => format!("{path}.{name}"),
        None => path,
    };
    ApiError::invalid_field(field, reason)
}
