//! Tests of the built-in engine and the validator, which need no database.

mod evaluation;
mod rules;
mod validator;

use pinproof_server::text_suggestions::{Note, Suggester};

/// Returns the built-in engine's suggestion, or `None` if the language is not supported.
async fn suggest_text(text: &str, language_tag: &str) -> Option<String> {
    let note = Note::new(text, language_tag)?;
    let (suggestion, _) = Suggester::default().suggest_text(&note).await.unwrap();
    Some(suggestion)
}
