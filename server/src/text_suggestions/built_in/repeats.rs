//! Removes restarts such as "in the in the". A restart begins with a function word, so "very very"
//! and "quebra quebra" remain.

use crate::language::Language;
use crate::text_suggestions::numbers::is_number;
use crate::text_suggestions::vocabulary::get_vocabulary;
use crate::text_suggestions::words::{Word, get_adjacent_previous, replace_words};

const MAX_PHRASE_LENGTH: usize = 3;

pub fn remove_repeats(words: &mut Vec<Word>, language: Language) {
    let mut index = 0;
    while index < words.len() {
        match (1..=MAX_PHRASE_LENGTH).find(|&length| is_restart(words, index, length, language)) {
            Some(length) => {
                let last_index = index + length - 1;
                let text = words[last_index].text.clone();
                replace_words(words, last_index, length + 1, &text);
            }
            None => index += 1,
        }
    }
}

/// Whether the `length` words from `index` are spoken twice by mistake.
fn is_restart(words: &[Word], index: usize, length: usize, language: Language) -> bool {
    let vocabulary = get_vocabulary(language);
    let Some(span) = words.get(index..index + 2 * length) else {
        return false;
    };
    let (first, second) = span.split_at(length);
    let is_fact = |word: &Word| {
        (word.has_capital() && word.text != "I")
            || vocabulary.is_negation(word)
            || (is_number(word, language) && !vocabulary.is_function_word(word))
    };
    first
        .iter()
        .zip(second)
        .all(|(left, right)| left.key == right.key)
        && vocabulary.is_function_word(&first[0])
        && !span[..span.len() - 1].iter().any(Word::has_boundary)
        && !second
            .iter()
            .any(|word| is_fact(word) || !word.prefix.is_empty())
        && (length > 1 || !is_valid_repeat(words, index, language))
}

fn is_valid_repeat(words: &[Word], index: usize, language: Language) -> bool {
    let vocabulary = get_vocabulary(language);
    let word = &words[index];
    let previous = get_adjacent_previous(words, index);
    // As in "phase a a fault".
    let is_label = word.key.len() == 1
        && previous.is_some_and(|previous| !vocabulary.is_function_word(previous));
    // As in "filled in in March".
    let is_verb_particle = matches!(word.key.as_str(), "in" | "on")
        && previous.is_some_and(|previous| previous.key.ends_with("ed"));
    vocabulary.valid_repeats.contains(word) || is_label || is_verb_particle
}
