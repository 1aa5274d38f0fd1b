//! The languages of emails and reports.

use fluent_templates::{LanguageIdentifier, langid};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[sqlx(type_name = "text")]
pub enum Language {
    #[default]
    #[serde(rename = "en")]
    #[sqlx(rename = "en")]
    English,
    #[serde(rename = "pt-BR")]
    #[sqlx(rename = "pt-BR")]
    Portuguese,
    #[serde(rename = "es")]
    #[sqlx(rename = "es")]
    Spanish,
}

impl Language {
    /// Matches a device's BCP 47 tag by its primary subtag. English is the default.
    pub fn from_tag(tag: &str) -> Self {
        match tag.to_ascii_lowercase().split(['-', '_']).next() {
            Some("pt") => Self::Portuguese,
            Some("es") => Self::Spanish,
            _ => Self::English,
        }
    }

    pub fn to_identifier(self) -> LanguageIdentifier {
        match self {
            Self::English => langid!("en"),
            Self::Portuguese => langid!("pt-BR"),
            Self::Spanish => langid!("es"),
        }
    }
}
