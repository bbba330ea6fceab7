//! Settings, read from environment variables. docs/deployment.md describes each.

use std::{fmt::Display, net::SocketAddr, num::NonZeroU32, str::FromStr, time::Duration};

use anyhow::{anyhow, ensure};
use lettre::message::Mailbox;

const MIN_JWT_SECRET_BYTES: usize = 32;

/// Has no `Debug` implementation, because it holds secrets.
pub struct Config {
    pub database_url: String,
    pub database_pool_size: NonZeroU32,
    pub smtp_url: String,
    pub smtp_timeout: Duration,
    pub mail_from: Mailbox,
    pub jwt_secret: String,
    /// The address at which phones reach this server, with no trailing slash.
    pub public_url: String,
    pub bind_address: SocketAddr,
    pub request_timeout: Duration,
    pub requests_per_minute: NonZeroU32,
    pub sign_in_requests_per_hour: NonZeroU32,
    /// How many reverse proxies append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
}

impl Config {
    pub fn from_variables(get_variable: impl Fn(&str) -> Option<String>) -> anyhow::Result<Self> {
        let variables = Variables(get_variable);
        let public_url = variables.get_required("PUBLIC_URL")?;
        let config = Self {
            database_url: variables.get_required("DATABASE_URL")?,
            database_pool_size: variables.parse_or("DATABASE_POOL_SIZE", "16")?,
            smtp_url: variables.get_required("SMTP_URL")?,
            smtp_timeout: Duration::from_millis(variables.parse_or("SMTP_TIMEOUT_MS", "8000")?),
            mail_from: variables.parse_or("MAIL_FROM", "Kaha <no-reply@localhost>")?,
            jwt_secret: variables.get_required("JWT_SECRET")?,
            public_url: public_url.trim_end_matches('/').to_owned(),
            bind_address: variables.parse_or("BIND_ADDRESS", "127.0.0.1:8080")?,
            request_timeout: Duration::from_millis(
                variables.parse_or("REQUEST_TIMEOUT_MS", "30000")?,
            ),
            requests_per_minute: variables.parse_or("REQUESTS_PER_MINUTE", "3000")?,
            sign_in_requests_per_hour: variables.parse_or("SIGN_IN_REQUESTS_PER_HOUR", "120")?,
            trusted_proxy_count: variables.parse_or("TRUSTED_PROXY_COUNT", "0")?,
        };
        ensure!(
            config.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes"
        );
        ensure!(
            public_url.starts_with("https://") || public_url.starts_with("http://"),
            "PUBLIC_URL must start with https:// or http://"
        );
        Ok(config)
    }
}

struct Variables<F>(F);

impl<F: Fn(&str) -> Option<String>> Variables<F> {
    fn get_optional(&self, name: &str) -> Option<String> {
        self.0(name).filter(|value| !value.is_empty())
    }

    fn get_required(&self, name: &str) -> anyhow::Result<String> {
        self.get_optional(name)
            .ok_or_else(|| anyhow!("the environment variable {name} is required"))
    }

    fn parse_or<T: FromStr<Err: Display>>(&self, name: &str, default: &str) -> anyhow::Result<T> {
        let value = self.get_optional(name);
        let value = value.as_deref().unwrap_or(default);
        value
            .parse()
            .map_err(|error| anyhow!("{name} has the invalid value `{value}`: {error}"))
    }
}
