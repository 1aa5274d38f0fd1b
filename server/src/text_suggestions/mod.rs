//! Wording suggestions for a note. See docs/text-suggestions.md.

mod built_in;
mod engine;
mod language_model;
mod note;
mod numbers;
mod quota;
mod routes;
mod spoken_punctuation;
mod units;
mod validator;
mod vocabulary;
mod words;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use engine::{EngineName, Suggester};
pub use language_model::LanguageModelConfig;
pub use note::Note;
pub use validator::{Rejection, validate_suggestion};

use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(routes::improve_text))
}
