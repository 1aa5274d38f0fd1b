//! Accounts, sessions, and the extractors that authenticate a request.

mod account;
mod current_user;
mod devices;
mod magic_links;
mod passwords;
pub mod sessions;
mod sign_in;
mod tenant;
mod tokens;
mod typed_code;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use current_user::CurrentUser;
pub use tenant::{Tenant, TenantHeader};
pub use tokens::{AccessClaims, TokenKeys, generate_token};
pub use typed_code::TypedCode;

use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in::sign_in_with_password))
        .routes(routes!(sign_in::refresh_session))
        .routes(routes!(magic_links::send_magic_link))
        .routes(routes!(magic_links::redeem_magic_link))
        .routes(routes!(
            account::get_account,
            account::update_account,
            account::delete_account
        ))
        .routes(routes!(account::set_password))
        .routes(routes!(devices::list_sessions))
        .routes(routes!(devices::revoke_session))
        .routes(routes!(devices::sign_out))
}
