//! Accounts, sessions, and the extractors that authenticate a request.

mod current_user;
pub mod sessions;
mod tenant;
mod tokens;

pub use current_user::CurrentUser;
pub use tenant::{Tenant, TenantHeader};
pub use tokens::{AccessClaims, TokenKeys};
