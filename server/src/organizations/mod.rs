//! Organizations, with their profiles, members and invites.

mod directory;
mod enrollment;
mod invite_limits;
mod invites;
mod members;
mod permissions;
mod profiles;
mod settings;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use directory::{
    Directory, Member, MemberStatus, Organization, PaperSize, Profile, load_directory,
    load_organization,
};
pub use enrollment::{OwnOrganization, load_own_organizations};
pub use permissions::{Permission, require_permission};

use crate::state::AppState;

const MAX_NAME_LENGTH: usize = 120;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(enrollment::create_organization))
        .routes(routes!(enrollment::join_organization))
        .routes(routes!(
            settings::get_organization,
            settings::update_organization
        ))
        .routes(routes!(profiles::list_profiles, profiles::create_profile))
        .routes(routes!(profiles::update_profile, profiles::delete_profile))
        .routes(routes!(members::list_members))
        .routes(routes!(members::assign_profile, members::remove_member))
        .routes(routes!(members::customize_permissions))
        .routes(routes!(invites::send_invites))
        .routes(routes!(invites::resend_invite))
}
