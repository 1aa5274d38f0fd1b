//! Gives each sentence its capital, commas and final mark.

use crate::language::Language;
use crate::text_suggestions::vocabulary::get_vocabulary;
use crate::text_suggestions::words::Word;

pub fn punctuate_sentences(words: &mut [Word], language: Language) {
    for sentence in words.split_inclusive_mut(Word::ends_sentence) {
        let is_list_item = !sentence[0].text.contains(char::is_alphanumeric);
        if is_list_item {
            continue;
        }
        capitalize_word(&mut sentence[0]);
        insert_commas(sentence, language);
        insert_final_period(sentence);
        if language == Language::Spanish {
            insert_inverted_mark(sentence);
        }
    }
}

/// Leaves `pH`, part numbers and addresses alone.
fn capitalize_word(word: &mut Word) {
    if word.has_capital() || word.has_digit() || word.is_address() {
        return;
    }
    let mut characters = word.text.chars();
    let initial = characters.next().into_iter().flat_map(char::to_uppercase);
    word.set_text(&initial.chain(characters).collect::<String>());
}

fn insert_commas(sentence: &mut [Word], language: Language) {
    let vocabulary = get_vocabulary(language);
    for index in 1..sentence.len() {
        let opens_contrast = vocabulary
            .contrast_openers
            .match_start(&sentence[index..])
            .is_some()
            && !sentence[index].has_capital();
        let previous = &mut sentence[index - 1];
        if opens_contrast && !previous.has_boundary() && !vocabulary.is_function_word(previous) {
            previous.suffix.push(',');
        }
    }
}

fn insert_final_period(sentence: &mut [Word]) {
    if let Some(word) = sentence.last_mut()
        && matches!(word.suffix.as_str(), "" | ")")
        && word
            .text
            .ends_with(|character: char| character.is_alphanumeric() || character == '%')
        && !word.is_address()
    {
        word.suffix.push('.');
    }
}

fn insert_inverted_mark(sentence: &mut [Word]) {
    for (final_mark, inverted_mark) in [('?', '¿'), ('!', '¡')] {
        if sentence
            .last()
            .is_some_and(|word| word.suffix.ends_with(final_mark))
            && !sentence
                .iter()
                .any(|word| word.prefix.contains(inverted_mark))
        {
            sentence[0].prefix.push(inverted_mark);
        }
    }
}
