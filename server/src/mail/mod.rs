//! Outgoing email.

mod address;
mod transport;

pub use address::EmailAddress;
pub use transport::{Email, MailTransport, SmtpTransport};
