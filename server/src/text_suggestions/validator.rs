//! Checks that a suggestion from either engine states the facts of its note.

use std::collections::HashSet;

use super::note::{Note, detect_language, is_detectable};
use super::numbers::{find_spelled_numbers, is_numeral};
use super::spoken_punctuation::apply_spoken_punctuation;
use super::units::match_unit;
use super::vocabulary::get_vocabulary;
use super::words::{Word, get_adjacent_rest, replace_words, split_words, starts_sentence};
use crate::language::Language;

/// Shorter words are mostly function words and fillers, which an edit may change freely.
const MIN_CONTENT_WORD_LENGTH: usize = 4;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum Rejection {
    #[error("language differs from the note's")]
    Language,
    #[error("numbers or units differ from the note's")]
    Quantities,
    #[error("identifiers or names differ from the note's")]
    Identifiers,
    #[error("negation count differs from the note's")]
    Negations,
    #[error("suggestion and note share less than half of their content words")]
    Content,
}

pub fn validate_suggestion(note: &Note, suggestion: &str) -> Result<(), Rejection> {
    let original = normalize_words(&note.text, note.language);
    let suggested = normalize_words(suggestion, note.language);
    let vocabulary = get_vocabulary(note.language);
    let count_negations = |words: &[Word]| {
        words
            .iter()
            .filter(|word| vocabulary.is_negation(word))
            .count()
    };

    if !keeps_language(note, suggestion) {
        Err(Rejection::Language)
    } else if list_quantities(&original) != list_quantities(&suggested) {
        Err(Rejection::Quantities)
    } else if !keeps_identifiers(&original, &suggested) {
        Err(Rejection::Identifiers)
    } else if count_negations(&original) != count_negations(&suggested) {
        Err(Rejection::Negations)
    } else if suggested.is_empty() || !shares_content(&original, &suggested, note.language) {
        Err(Rejection::Content)
    } else {
        Ok(())
    }
}

/// Applies spoken punctuation, and makes each quantity one word: "forty millimeters" is `40mm`.
fn normalize_words(text: &str, language: Language) -> Vec<Word> {
    let mut words = split_words(text);
    apply_spoken_punctuation(&mut words, language);
    for number in find_spelled_numbers(&words, language).iter().rev() {
        // Without a unit, "one", "um" and "una" are usually pronouns or articles.
        if number.text != "1" || match_unit(get_adjacent_rest(&words, number.end)).is_some() {
            replace_words(
                &mut words,
                number.start,
                number.end - number.start,
                &number.text,
            );
        }
    }
    for index in (0..words.len()).rev() {
        if is_numeral(&words[index].text)
            && let Some(unit) = match_unit(get_adjacent_rest(&words, index + 1))
        {
            let quantity = format!("{}{}", words[index].text, unit.symbol);
            replace_words(&mut words, index, 1 + unit.word_count, &quantity);
        }
    }
    words
}

/// Includes part numbers. The order is compared too, so that two values cannot be swapped.
fn list_quantities(words: &[Word]) -> Vec<&str> {
    let quantities = words.iter().filter(|word| word.has_digit());
    quantities.map(|word| word.text.as_str()).collect()
}

/// Acronyms, addresses, and words that are capitalized inside a sentence.
fn list_identifiers(words: &[Word]) -> impl Iterator<Item = &Word> {
    words.iter().enumerate().filter_map(|(index, word)| {
        let is_pronoun = word.key == "i" || word.key.starts_with("i'");
        let is_name = word.has_capital() && !starts_sentence(words, index) && !is_pronoun;
        (is_name || word.has_inner_capital() || word.is_address()).then_some(word)
    })
}

/// The note's identifiers remain, in order. A new one may only be a word of the note, capitalized.
fn keeps_identifiers(original: &[Word], suggested: &[Word]) -> bool {
    let mut remaining_words = suggested.iter();
    list_identifiers(original)
        .all(|identifier| remaining_words.any(|word| word.text == identifier.text))
        && list_identifiers(suggested)
            .all(|identifier| original.iter().any(|word| word.key == identifier.key))
}

/// Short texts rely on `shares_content` instead.
fn keeps_language(note: &Note, suggestion: &str) -> bool {
    let language = detect_language(suggestion);
    !is_detectable(suggestion)
        || language == Some(note.language)
        || language == detect_language(&note.text)
}

/// Rejects a summary, an invention, or an answer to an instruction in the note.
fn shares_content(original: &[Word], suggested: &[Word], language: Language) -> bool {
    let original_keys = collect_content_keys(original, language);
    let suggested_keys = collect_content_keys(suggested, language);
    let shared_count = original_keys.intersection(&suggested_keys).count();
    shared_count * 2 >= original_keys.len().max(suggested_keys.len())
}

fn collect_content_keys(words: &[Word], language: Language) -> HashSet<&str> {
    let vocabulary = get_vocabulary(language);
    words
        .iter()
        .filter(|word| word.key.chars().count() >= MIN_CONTENT_WORD_LENGTH)
        .filter(|word| !vocabulary.fillers.contains(word) && !vocabulary.is_negation(word))
        .map(|word| word.key.as_str())
        .collect()
}
