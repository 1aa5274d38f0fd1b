//! The interface of both engines, and the order in which they are tried.

use serde::Serialize;
use utoipa::ToSchema;

use super::language_model::{LanguageModel, LanguageModelConfig};
use super::{Note, built_in, validate_suggestion};
use crate::error::BoxError;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum EngineName {
    BuiltIn,
    LanguageModel,
}

pub trait Engine {
    const NAME: EngineName;

    /// Returns the new text, which has not been validated.
    async fn rewrite_note(&self, note: &Note) -> Result<String, BoxError>;
}

/// The default has only the built-in engine.
#[derive(Default)]
pub struct Suggester {
    language_model: Option<LanguageModel>,
}

impl Suggester {
    pub fn new(config: &LanguageModelConfig) -> Result<Self, BoxError> {
        Ok(Self {
            language_model: LanguageModel::from_config(config)?,
        })
    }

    /// Returns the first valid suggestion, or else the note's own text.
    pub async fn suggest_text(&self, note: &Note) -> Result<(String, EngineName), BoxError> {
        if let Some(language_model) = &self.language_model {
            match run_engine(language_model, note).await {
                Ok(Some(suggestion)) => return Ok(suggestion),
                Ok(None) => {}
                Err(error) => tracing::warn!(?error, "language model request failed"),
            }
        }
        let suggestion = run_engine(&built_in::BuiltInEngine, note).await?;
        Ok(suggestion.unwrap_or_else(|| (note.text.clone(), EngineName::BuiltIn)))
    }
}

/// Returns `None` if the validator rejects the engine's text.
async fn run_engine<E: Engine>(
    engine: &E,
    note: &Note,
) -> Result<Option<(String, EngineName)>, BoxError> {
    let suggestion = engine.rewrite_note(note).await?;
    match validate_suggestion(note, &suggestion) {
        Ok(()) => Ok(Some((suggestion, E::NAME))),
        Err(rejection) => {
            tracing::info!(engine = ?E::NAME, %rejection, "suggestion rejected");
            Ok(None)
        }
    }
}
