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
use super::words::{Word, join_words, split_words};
use crate::error::BoxError;
use crate::language::Language;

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
    for &(spoken_form, written_form) in get_vocabulary(language).written_forms {
        for word in words.iter_mut().filter(|word| word.text == spoken_form) {
            word.set_text(written_form);
        }
    }
}
