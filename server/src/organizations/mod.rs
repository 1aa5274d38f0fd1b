//! Organizations, with their profiles, members and invites.

mod directory;
mod permissions;

pub use directory::{
    Directory, Member, MemberStatus, Organization, PaperSize, Profile, load_directory,
    load_organization,
};
pub use permissions::{Permission, require_permission};
