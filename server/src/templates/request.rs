use garde::Validate;
use serde::de::Error;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

use crate::http::text::{deserialize_optional_trimmed, deserialize_trimmed};
use crate::reports::model::TemplateField;

pub const MAX_NAME_LENGTH: usize = 120;
/// With every `&` doubled, this still fits the 255 characters of an Excel page header.
const MAX_PAGE_TEXT_LENGTH: usize = 120;

/// Every entry of a report says where, by whom and when it was recorded.
const REQUIRED_FIELDS: [TemplateField; 3] = [
    TemplateField::Coordinates,
    TemplateField::Author,
    TemplateField::CapturedAt,
];

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TemplateRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    /// Three or six hexadecimal digits in either case, with or without `#`.
    #[serde(deserialize_with = "deserialize_color")]
    #[garde(skip)]
    pub primary_color: String,
    #[serde(default, deserialize_with = "deserialize_single_line")]
    #[garde(length(chars, max = MAX_PAGE_TEXT_LENGTH))]
    pub header_text: Option<String>,
    #[serde(default, deserialize_with = "deserialize_single_line")]
    #[garde(length(chars, max = MAX_PAGE_TEXT_LENGTH))]
    pub footer_text: Option<String>,
    /// In order and without duplicates. Must include `coordinates`, `author` and `capturedAt`.
    #[garde(custom(validate_fields))]
    pub fields: Vec<TemplateField>,
}

/// Normalizes to `#RRGGBB` in upper case.
fn deserialize_color<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    let text = deserialize_trimmed(deserializer)?.to_ascii_uppercase();
    let digits = text.strip_prefix('#').unwrap_or(&text);
    let is_hexadecimal = digits.chars().all(|digit| digit.is_ascii_hexdigit());
    match digits.len() {
        6 if is_hexadecimal => Ok(format!("#{digits}")),
        3 if is_hexadecimal => {
            let digits: String = digits.chars().flat_map(|digit| [digit, digit]).collect();
            Ok(format!("#{digits}"))
        }
        _ => Err(D::Error::custom("expected 3 or 6 hexadecimal digits")),
    }
}

/// Joins pasted lines, since a page's header and footer have a fixed height.
fn deserialize_single_line<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    let text = deserialize_optional_trimmed(deserializer)?;
    Ok(text.map(|text| text.split_whitespace().collect::<Vec<_>>().join(" ")))
}

fn validate_fields(fields: &[TemplateField], _context: &()) -> garde::Result {
    let count_occurrences = |field| fields.iter().filter(|&&other| other == field).count();
    for field in TemplateField::ALL {
        let message = match count_occurrences(field) {
            0 if REQUIRED_FIELDS.contains(&field) => format!("required field {field:?} is missing"),
            0 | 1 => continue,
            count => format!("field {field:?} occurs {count} times"),
        };
        return Err(garde::Error::new(message));
    }
    Ok(())
}
