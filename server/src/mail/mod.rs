//! Outgoing email, and the pages that its links open.

mod address;
mod link_pages;
mod messages;
mod translations;
mod transport;

pub use address::EmailAddress;
pub use link_pages::create_routes;
pub use messages::{InviteEmail, SignInEmail};
pub use transport::{Email, MailTransport, SmtpTransport};
