use std::sync::Arc;

use sqlx::PgPool;

use crate::{
    auth::token::TokenKeys, clock::Clock, config::Config, exports::ExportSlots, live::LiveHub,
    mail::Mailer, rate_limit::RateLimits,
};

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub config: Arc<Config>,
    pub export_slots: ExportSlots,
    pub live_hub: Arc<LiveHub>,
    pub rate_limits: Arc<RateLimits>,
    pub token_keys: Arc<TokenKeys>,
}

impl AppState {
    pub fn new(
        config: Config,
        pool: PgPool,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            clock,
            mailer,
            export_slots: ExportSlots::default(),
            live_hub: Arc::default(),
            rate_limits: Arc::new(RateLimits::new(&config)),
            token_keys: Arc::new(TokenKeys::from_secret(&config.jwt_secret)?),
            config: Arc::new(config),
        })
    }
}
