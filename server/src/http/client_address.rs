use std::fmt;
use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use axum::http::{HeaderMap, HeaderName};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::new(0xffff, 0xffff, 0xffff, 0xffff, 0, 0, 0, 0);

/// The client's IPv4 address, or its IPv6 /64 network, in which it can choose any address.
#[derive(Clone, Copy)]
pub struct ClientAddress(IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let address = state
            .config
            .client_ip_header
            .as_ref()
            .and_then(|name| parse_forwarded_address(&parts.headers, name))
            .unwrap_or(peer.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_NETWORK_MASK),
            address => address,
        }))
    }
}

/// Only the last value comes from the proxy; the client can supply those before it.
fn parse_forwarded_address(headers: &HeaderMap, name: &HeaderName) -> Option<IpAddr> {
    let addresses = headers.get_all(name).iter().next_back()?.to_str().ok()?;
    addresses.rsplit(',').next()?.trim().parse().ok()
}

impl fmt::Display for ClientAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}
