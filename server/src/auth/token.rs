//! The bearer token: a signed session id. Its expiry and revocation are in the `sessions` table.

use axum::http::{HeaderMap, header::AUTHORIZATION};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn from_secret(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        let header = Header::new(Algorithm::HS256);
        let claims = Claims { sid: session_id };
        Ok(jsonwebtoken::encode(&header, &claims, &self.encoding_key)?)
    }

    /// Checks the signature and returns the session id.
    pub fn verify_token(&self, token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims.sid)
            .map_err(|_| ApiError::Unauthorized)
    }
}

pub fn get_bearer_token(headers: &HeaderMap) -> ApiResult<&str> {
    headers
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or(ApiError::Unauthorized)
}
