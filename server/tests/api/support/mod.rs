//! The test harness: the real router and database, with captured mail.

mod account_requests;
mod app;
mod builders;
mod mailbox;
mod request;
mod response;
mod sync_builders;
mod wait;

pub use account_requests::{PASSWORD, get_text};
pub use app::TestApp;
pub use builders::{ADMINISTRATOR, FIELD_AGENT, MANAGER, TestOrganization, TestUser, VIEWER};
pub use request::TestRequest;
pub use response::{TestResponse, count_responses};
pub use sync_builders::{EventFixture, TestMutation, collect_field, create_jpeg};
pub use wait::{wait_until, wait_until_blocked};
