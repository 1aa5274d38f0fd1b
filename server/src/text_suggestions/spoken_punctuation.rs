//! Turns spoken commands such as "comma" into marks. Most commands are also ordinary words, so one
//! is kept as text whenever its context is in doubt.

use super::numbers::is_number;
use super::vocabulary::{Command, CommandContext, get_vocabulary};
use super::words::{Word, get_adjacent_previous};
use crate::language::Language;

/// The number of words before a verb in which "que" is looked for.
const SUBJUNCTIVE_DISTANCE: usize = 4;

pub fn apply_spoken_punctuation(words: &mut Vec<Word>, language: Language) {
    let mut index = 1;
    while index < words.len() {
        let longest_match = get_vocabulary(language)
            .commands
            .iter()
            .filter_map(|command| Some((command, command.phrases.match_start(&words[index..])?)))
            .max_by_key(|&(_, word_count)| word_count);
        let Some((command, word_count)) = longest_match else {
            index += 1;
            continue;
        };
        let end = index + word_count;
        if !is_command(words, index, end, command, language) {
            index = end;
            continue;
        }
        words[index - 1].line_break = words[end - 1].line_break.clone();
        words.drain(index..end);
        if command.mark.starts_with('\n') {
            words[index - 1].line_break = command.mark.to_owned();
        } else {
            words[index - 1].suffix = command.mark.to_owned();
        }
    }
}

/// Whether `words[start..end]` is meant as `command`.
fn is_command(
    words: &[Word],
    start: usize,
    end: usize,
    command: &Command,
    language: Language,
) -> bool {
    let vocabulary = get_vocabulary(language);
    let is_line_break = command.mark.starts_with('\n');
    if words[start].has_capital() || !words[end - 1].suffix.is_empty() {
        return false;
    }
    let Some(previous) = get_adjacent_previous(words, start) else {
        return is_line_break
            && words[start - 1].ends_sentence()
            && opens_sentence(words, end, language);
    };
    let next = words.get(end);

    // A capital makes "A" a label instead of an article.
    let is_label = previous.text.len() == 1 && previous.has_capital() && start > 1;
    let is_noun = (vocabulary.determiners.contains(previous) && !is_label)
        || next.is_some_and(|next| vocabulary.noun_complements.contains(next));
    let has_modifier = vocabulary.noun_modifiers.contains(previous) && !is_label;
    let is_decimal_separator = language != Language::English
        && end - start == 1
        && is_number(previous, language)
        && next.is_some_and(|next| is_number(next, language));
    if is_noun || is_decimal_separator {
        return false;
    }

    match command.context {
        CommandContext::Any => true,
        CommandContext::AfterHeading => vocabulary.headings.contains(previous) && next.is_some(),
        CommandContext::OutsideSubjunctive => {
            let preceding_words = &words[start.saturating_sub(SUBJUNCTIVE_DISTANCE)..start];
            !has_modifier && !preceding_words.iter().any(|word| word.key == "que")
        }
        CommandContext::BeforeSentence => {
            // As in "ponto a ponto".
            let is_idiom = words
                .get(end + 1)
                .is_some_and(|word| word.key == words[start].key);
            let ends_note = next.is_none() && !is_line_break;
            !has_modifier && !is_idiom && (ends_note || opens_sentence(words, end, language))
        }
    }
}

fn opens_sentence(words: &[Word], index: usize, language: Language) -> bool {
    let vocabulary = get_vocabulary(language);
    words.get(index).is_some_and(|word| {
        let is_label = word.text == "A";
        !is_label
            && (vocabulary.subject_openers.contains(word)
                || vocabulary.sentence_openers.contains(word))
    })
}
