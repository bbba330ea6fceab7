use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use sha2::{Digest, Sha256};

use crate::config::Config;

/// 144 random bits: 24 characters, which keeps the QR code easy to scan.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 18]>())
}

/// A token is random, so a fast hash with no salt suffices.
pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

pub fn build_invite_link(config: &Config, token: &str) -> String {
    format!("{}/join/{token}", config.public_url)
}
