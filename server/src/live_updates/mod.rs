//! Tells connected devices that their organization changed. The message carries no data.
//!
//! Database triggers notify every server instance, so a device may connect to any of them.

mod listener;
mod routes;
mod subscriptions;

pub use listener::forward_notifications;
pub use routes::create_routes;
pub use subscriptions::Subscriptions;
