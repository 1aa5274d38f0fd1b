//! The name under which a report or an archive is shared and saved.

use chrono::Utc;
use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, utf8_percent_encode};

use super::queries::ExportScope;

/// Two such parts, the date and the extension stay under a file system's 255 bytes.
const MAX_PART_BYTES: usize = 100;
/// Reserved by a file system, or by the file URI that a phone shares.
const RESERVED_CHARACTERS: &str = r#"/\:*?"<>|#%"#;
const HEADER_ENCODE_SET: &AsciiSet = &NON_ALPHANUMERIC.remove(b'.').remove(b'-');

/// "Riverside Depot - Retaining wall survey - 2027-01-12.pdf", dated today in the organization.
pub fn format_file_name(scope: &ExportScope, extension: &str) -> String {
    let date = Utc::now().with_timezone(&scope.time_zone).date_naive();
    let mut parts = vec![
        clean_name_part(&scope.event.project_name),
        clean_name_part(&scope.event.title),
        date.to_string(),
    ];
    parts.retain(|part| !part.is_empty());
    format!("{}.{extension}", parts.join(" - "))
}

/// The value of a `Content-Disposition` header, as RFC 6266 defines it.
pub fn format_content_disposition(file_name: &str) -> String {
    let encoded_name = utf8_percent_encode(file_name, HEADER_ENCODE_SET);
    format!("attachment; filename*=UTF-8''{encoded_name}")
}

/// Keeps the words of `text` that are safe in a file name on every system. May return nothing.
pub fn clean_name_part(text: &str) -> String {
    let is_separator = |character: char| {
        let is_bidi_control =
            matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}');
        is_bidi_control
            || character.is_control()
            || character.is_whitespace()
            || RESERVED_CHARACTERS.contains(character)
    };
    let words: Vec<_> = (text.split(is_separator))
        .filter(|word| !word.is_empty())
        .collect();
    let text = words.join(" ");
    // A leading dot would hide the file.
    let truncated = &text[..text.floor_char_boundary(MAX_PART_BYTES)];
    truncated.trim_matches(['.', ' ']).to_owned()
}
