//! Translations of the default terms. A translation shares its version's id and acceptances, so a
//! released one is never edited.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::language::Language;

#[derive(Serialize, ToSchema)]
pub struct TermsTranslation {
    pub language: Language,
    /// In the format of the original `body`.
    pub body: &'static str,
}

/// `org_id` is `None` for the default terms. An organization's own have no translations.
pub fn list_translations(org_id: Option<Uuid>, version: &str) -> Vec<TermsTranslation> {
    match (org_id, version) {
        (None, "1.0") => vec![
            TermsTranslation {
                language: Language::Portuguese,
                body: include_str!("translations/1.0.pt-BR.txt"),
            },
            TermsTranslation {
                language: Language::Spanish,
                body: include_str!("translations/1.0.es.txt"),
            },
        ],
        _ => Vec::new(),
    }
}
