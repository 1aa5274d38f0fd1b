//! Normalization of text in requests.

use std::borrow::Cow;
use std::sync::LazyLock;

use regex::bytes::{Captures, Regex};
use serde::{Deserialize, Deserializer};

/// Matches an escaped backslash and a valid pair too, so that neither is misread from its middle.
static JSON_ESCAPE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?xi-u)
        \\\\
        | \\ud[89ab][0-9a-f]{2} \\ud[c-f][0-9a-f]{2}
        | (?<unpaired_surrogate> \\ud[89a-f][0-9a-f]{2} )
        | (?<null> \\u0000 )",
    )
    .expect("JSON_ESCAPE is a valid pattern")
});

/// Removes U+0000, which PostgreSQL cannot store, and replaces each unpaired surrogate, which
/// serde_json refuses, with U+FFFD. In JSON text both can occur only as escapes.
pub fn clean_json_text(json: &[u8]) -> Cow<'_, [u8]> {
    JSON_ESCAPE.replace_all(json, |escape: &Captures| {
        if escape.name("null").is_some() {
            Vec::new()
        } else if escape.name("unpaired_surrogate").is_some() {
            br"\ufffd".to_vec()
        } else {
            escape[0].to_vec()
        }
    })
}

/// For `#[serde(deserialize_with)]`: removes surrounding whitespace.
pub fn deserialize_trimmed<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

/// For `#[serde(default, deserialize_with)]`: also turns blank text into `None`.
pub fn deserialize_optional_trimmed<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Ok(Option::<String>::deserialize(deserializer)?
        .map(|text| text.trim().to_owned())
        .filter(|text| !text.is_empty()))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_cleaned(json: &str) -> String {
        serde_json::from_slice(&clean_json_text(json.as_bytes())).unwrap()
    }

    #[test]
    fn removes_null_character() {
        assert_eq!(parse_cleaned(r#""a\u0000b""#), "ab");
    }

    #[test]
    fn replaces_unpaired_surrogates() {
        assert_eq!(parse_cleaned(r#""\uDE00a\ud83d""#), "\u{fffd}a\u{fffd}");
    }

    #[test]
    fn keeps_surrogate_pair_after_unpaired_surrogate() {
        assert_eq!(parse_cleaned(r#""\ud83d\ud83d\ude00""#), "\u{fffd}😀");
    }

    #[test]
    fn keeps_text_that_spells_an_escape() {
        assert_eq!(parse_cleaned(r#""C:\\u0000""#), r"C:\u0000");
    }
}
