//! Removes hesitations and words that only start speech.

use crate::language::Language;
use crate::text_suggestions::note::{count_marker_words, detect_language};
use crate::text_suggestions::numbers::is_number;
use crate::text_suggestions::vocabulary::{Vocabulary, get_vocabulary};
use crate::text_suggestions::words::{Word, get_adjacent_previous, join_words, starts_sentence};

pub fn remove_fillers(words: &mut Vec<Word>, language: Language) {
    let vocabulary = get_vocabulary(language);
    // A short note is assumed to be in the user's language, and "um" is a word in others.
    let is_language_certain = count_marker_words(words, language) > 0
        || detect_language(&join_words(words)) == Some(language);

    // From the end, so that "so um the" has become "so the" when "so" is examined.
    for index in (0..words.len()).rev() {
        let Some(word_count) = match_filler(words, index, vocabulary) else {
            continue;
        };
        let word = &words[index];
        let is_name = word.has_inner_capital()
            || (word.has_capital() && !starts_sentence(words, index))
            || !word.prefix.is_empty();
        let follows_number =
            get_adjacent_previous(words, index).is_some_and(|word| is_number(word, language));
        let precedes_number = words
            .get(index + word_count)
            .is_some_and(|word| is_number(word, language));
        // "50 um" is a measurement, and "twenty uh five" may be one number or two.
        let is_ambiguous = (word.key == "um" && (follows_number || !is_language_certain))
            || (follows_number && precedes_number);
        if !is_name && !is_ambiguous {
            remove_filler(words, index, word_count, vocabulary);
        }
    }
}

/// Returns the word count of the filler that starts at `index`.
fn match_filler(words: &[Word], index: usize, vocabulary: &Vocabulary) -> Option<usize> {
    let rest = &words[index..];
    let preceding_words = &words[..index];
    let follows_comma = preceding_words
        .last()
        .is_some_and(|word| word.suffix == ",");
    let opens_clause = preceding_words
        .last()
        .is_some_and(|word| vocabulary.contrast_openers.contains(word))
        || preceding_words.iter().all(|word| {
            vocabulary.fillers.contains(word) || vocabulary.opening_fillers.contains(word)
        });

    let delimited_filler = vocabulary
        .delimited_fillers
        .match_start(rest)
        .filter(|&word_count| follows_comma && rest[word_count - 1].suffix == ",");
    let opening_filler = vocabulary
        .opening_fillers
        .match_start(rest)
        .filter(|&word_count| {
            opens_clause
                && !rest[word_count - 1].ends_sentence()
                && rest
                    .get(word_count)
                    .is_some_and(|next| vocabulary.subject_openers.contains(next))
        });
    vocabulary
        .fillers
        .match_start(rest)
        .or(delimited_filler)
        .or(opening_filler)
}

/// Moves the filler's punctuation to the word before it.
fn remove_filler(words: &mut Vec<Word>, index: usize, word_count: usize, vocabulary: &Vocabulary) {
    let filler = words
        .drain(index..index + word_count)
        .next_back()
        .unwrap_or_default();
    let Some(previous) = words[..index]
        .last_mut()
        .filter(|word| !word.ends_sentence())
    else {
        return;
    };
    if filler.suffix == "," && vocabulary.is_function_word(previous) {
        previous.suffix = previous.suffix.replace(',', "");
    } else if !filler.suffix.is_empty() && !filler.suffix.starts_with("..") {
        // The question mark of "né?" belongs to the filler.
        let kept_marks = previous.suffix.trim_end_matches([',', '.']);
        previous.suffix = format!("{kept_marks}{}", filler.suffix.replace('?', "."));
    }
    previous.line_break = filler.line_break;
}
