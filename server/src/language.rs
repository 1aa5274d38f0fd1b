//! The languages of emails, reports and text suggestions.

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
    /// Matches a device's BCP 47 tag by its primary subtag.
    pub fn parse_tag(tag: &str) -> Option<Self> {
        match tag.to_ascii_lowercase().split(['-', '_']).next()? {
            "en" => Some(Self::English),
            "pt" => Some(Self::Portuguese),
            "es" => Some(Self::Spanish),
            _ => None,
        }
    }

    /// Like `parse_tag`, with English as the default.
    pub fn from_tag(tag: &str) -> Self {
        Self::parse_tag(tag).unwrap_or_default()
    }

    pub fn to_identifier(self) -> LanguageIdentifier {
        match self {
            Self::English => langid!("en"),
            Self::Portuguese => langid!("pt-BR"),
            Self::Spanish => langid!("es"),
        }
    }
}
