//! Request handling that every feature shares.

mod client_address;
pub mod date_rules;
mod json;
pub mod middleware;
pub mod multipart;
pub mod openapi;
pub mod page;
pub mod text;
mod validation;

pub use client_address::ClientAddress;
pub use json::ValidatedJson;
pub use validation::deserialize_and_validate;
