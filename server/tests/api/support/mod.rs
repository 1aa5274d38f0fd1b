//! The test harness: the real router and database, with captured mail.

mod app;
mod builders;
mod mailbox;
mod request;
mod response;

pub use app::TestApp;
pub use builders::{ADMINISTRATOR, FIELD_AGENT, MANAGER, TestOrganization, TestUser, VIEWER};
pub use request::TestRequest;
pub use response::TestResponse;
