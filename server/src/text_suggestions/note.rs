//! A note and the detection of its language.

use std::sync::LazyLock;

use regex::Regex;
use whichlang::Lang;

use super::vocabulary::get_vocabulary;
use super::words::{Word, split_words};
use crate::language::Language;

/// whichlang is unreliable on fewer characters.
const MIN_DETECTION_LENGTH: usize = 30;
/// Needed to overrule either the detector or the user's language.
const MIN_MARKER_WORD_COUNT: usize = 2;

/// Excludes the Greek letters that units use.
static NON_LATIN_LETTER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"[\p{L}--[\p{Latin}\p{Common}ΩμΔφ]]").expect("NON_LATIN_LETTER is a valid pattern")
});

/// Text in a supported language.
#[derive(Clone)]
pub struct Note {
    pub(super) text: String,
    pub(super) language: Language,
}

impl Note {
    /// Returns `None` unless `text` is in a supported language. `language_tag` is the user's
    /// language, which can differ from the text's.
    pub fn new(text: &str, language_tag: &str) -> Option<Self> {
        let letter_count = text.chars().filter(|letter| letter.is_alphabetic()).count();
        if NON_LATIN_LETTER.find_iter(text).count() * 2 >= letter_count {
            return None;
        }
        let user_language = Language::parse_tag(language_tag);
        let detected_language = detect_language(text);
        let language = if !is_detectable(text) || detected_language == user_language {
            user_language
        } else {
            let words = split_words(text);
            [detected_language, user_language]
                .into_iter()
                .flatten()
                .find(|&language| count_marker_words(&words, language) >= MIN_MARKER_WORD_COUNT)
        };
        Some(Self {
            text: text.to_owned(),
            language: language?,
        })
    }
}

pub fn is_detectable(text: &str) -> bool {
    text.chars().count() >= MIN_DETECTION_LENGTH
}

/// Returns `None` for an unsupported language.
pub fn detect_language(text: &str) -> Option<Language> {
    match whichlang::detect_language(text) {
        Lang::Eng => Some(Language::English),
        Lang::Por => Some(Language::Portuguese),
        Lang::Spa => Some(Language::Spanish),
        _ => None,
    }
}

/// Counts the distinct marker words of `language` that occur in `words`.
pub fn count_marker_words(words: &[Word], language: Language) -> usize {
    let marker_words = get_vocabulary(language).marker_words.iterate_phrases();
    marker_words
        .filter(|&marker| words.iter().any(|word| word.key == marker))
        .count()
}
