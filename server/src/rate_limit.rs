//! Request limits per client address. Each instance counts its own requests.

use std::net::{IpAddr, Ipv4Addr, Ipv6Addr, SocketAddr};

use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
    state::AppState,
};

pub struct RateLimits {
    pub all_routes: RateLimit,
    pub sign_in: RateLimit,
}

impl RateLimits {
    pub fn new(config: &Config) -> Self {
        Self {
            all_routes: RateLimit(RateLimiter::keyed(Quota::per_minute(
                config.requests_per_minute,
            ))),
            sign_in: RateLimit(RateLimiter::keyed(Quota::per_hour(
                config.sign_in_requests_per_hour,
            ))),
        }
    }

    pub fn remove_idle_clients(&self) {
        self.all_routes.0.retain_recent();
        self.sign_in.0.retain_recent();
    }
}

pub struct RateLimit(DefaultKeyedRateLimiter<ClientAddress>);

impl RateLimit {
    pub fn count_request(&self, client_address: ClientAddress) -> ApiResult<()> {
        self.0.check_key(&client_address).map_err(|denial| {
            let delay = denial.wait_time_from(self.0.clock().now());
            ApiError::RateLimited {
                retry_after_seconds: delay.as_secs().cast_signed() + 1,
            }
        })
    }
}

/// An IPv4 address, or the /64 prefix that one IPv6 subscriber controls.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl From<IpAddr> for ClientAddress {
    fn from(address: IpAddr) -> Self {
        Self(match address.to_canonical() {
            IpAddr::V6(address) => {
                Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).into()
            }
            address => address,
        })
    }
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>();
        let address = find_forwarded_address(&parts.headers, state.config.trusted_proxy_count)
            .or(peer.map(|peer| peer.ip()))
            .unwrap_or(Ipv4Addr::UNSPECIFIED.into());
        Ok(address.into())
    }
}

/// Each proxy appends its peer, so only the last `proxy_count` entries are not the client's own text.
fn find_forwarded_address(headers: &HeaderMap, proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .nth_back(proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
