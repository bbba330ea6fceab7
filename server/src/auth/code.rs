use argon2::{Argon2, PasswordHasher, PasswordVerifier, password_hash::phc::PasswordHash};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::blocking::run_blocking;

const DIGIT_COUNT: usize = 6;

/// Six digits. Spaces and hyphens are ignored.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct SignInCode(String);

impl SignInCode {
    pub fn generate() -> Self {
        let digits = (0..DIGIT_COUNT).map(|_| rand::random_range('0'..='9'));
        Self(digits.collect())
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub async fn compute_hash(&self) -> anyhow::Result<String> {
        let code = self.0.clone();
        let hash = run_blocking(move || Argon2::default().hash_password(code.as_bytes())).await??;
        Ok(hash.to_string())
    }

    pub async fn matches_hash(self, hash: &str) -> anyhow::Result<bool> {
        let hash = PasswordHash::new(hash)?;
        run_blocking(move || {
            Argon2::default()
                .verify_password(self.0.as_bytes(), &hash)
                .is_ok()
        })
        .await
    }
}

impl TryFrom<String> for SignInCode {
    type Error = String;

    fn try_from(mut input: String) -> Result<Self, String> {
        input.retain(|character| !character.is_whitespace() && character != '-');
        if input.len() == DIGIT_COUNT && input.bytes().all(|byte| byte.is_ascii_digit()) {
            Ok(Self(input))
        } else {
            Err(format!("must have {DIGIT_COUNT} digits"))
        }
    }
}
