//! The rule-based engine. Each rule leaves a word alone when its meaning is in doubt.

mod fillers;
mod grammar;
mod quantities;
mod repeats;
mod sentences;

use super::Note;
use super::engine::{Engine, EngineName};
use super::spoken_punctuation::apply_spoken_punctuation;
use super::vocabulary::get_vocabulary;
use super::words::{PhraseList, Word, join_words, split_words};
use crate::error::BoxError;
use crate::language::Language;

/// At the end of a clause, "tá" can mean "okay" instead of "está".
const TAG_WORDS: PhraseList = PhraseList("tá");

pub struct BuiltInEngine;

impl Engine for BuiltInEngine {
    const NAME: EngineName = EngineName::BuiltIn;

    async fn rewrite_note(&self, note: &Note) -> Result<String, BoxError> {
        let note = note.clone();
        Ok(tokio::task::spawn_blocking(move || apply_rules(&note)).await?)
    }
}

fn apply_rules(note: &Note) -> String {
    let language = note.language;
    let mut words = split_words(&note.text);
    fillers::remove_fillers(&mut words, language);
    repeats::remove_repeats(&mut words, language);
    apply_spoken_punctuation(&mut words, language);
    quantities::write_quantities(&mut words, language);
    apply_written_forms(&mut words, language);
    sentences::punctuate_sentences(&mut words, language);

    let text = join_words(&words);
    match language {
        Language::English => grammar::correct_grammar(&text),
        Language::Portuguese | Language::Spanish => text,
    }
}

fn apply_written_forms(words: &mut [Word], language: Language) {
    let written_forms = get_vocabulary(language).written_forms;
    let word_count = words.len();
    for (index, word) in words.iter_mut().enumerate() {
        let ends_clause = word.has_boundary() || index + 1 == word_count;
        if let Some((_, written_form)) = written_forms.iter().find(|form| form.0 == word.text)
            && !(ends_clause && TAG_WORDS.contains(word))
        {
            word.set_text(written_form);
        }
    }
}
