//! The word lists that the rules use, one file per language.

mod english;
mod portuguese;
mod spanish;

use super::words::{PhraseList, Word};
use crate::language::Language;

pub struct Vocabulary {
    /// Frequent in this language and rare in its neighbors.
    pub marker_words: PhraseList,
    pub negations: PhraseList,
    /// Articles, demonstratives and their contractions with prepositions.
    pub determiners: PhraseList,
    /// Prepositions, conjunctions, pronouns and auxiliary verbs.
    pub function_words: PhraseList,
    /// Function words that correct text can double, as in "had had".
    pub valid_repeats: PhraseList,
    /// Never carry meaning.
    pub fillers: PhraseList,
    /// Fillers only between commas.
    pub delimited_fillers: PhraseList,
    /// Fillers only at the start of a clause and before one of `subject_openers`.
    pub opening_fillers: PhraseList,
    pub subject_openers: PhraseList,
    /// With `subject_openers`, the words after which an ambiguous command is punctuation.
    pub sentence_openers: PhraseList,
    /// With `determiners`, the words that make a following command a noun: "warranty period".
    pub noun_modifiers: PhraseList,
    /// Make a preceding command a noun: "ponto de ancoragem".
    pub noun_complements: PhraseList,
    /// Introduce a list, and so can precede a spoken colon.
    pub headings: PhraseList,
    /// Start a clause that a comma precedes.
    pub contrast_openers: PhraseList,
    pub commands: &'static [Command],
    /// Pairs of a spoken form and its written form.
    pub written_forms: &'static [(&'static str, &'static str)],
}

impl Vocabulary {
    pub fn is_function_word(&self, word: &Word) -> bool {
        self.determiners.contains(word) || self.function_words.contains(word)
    }

    pub fn is_negation(&self, word: &Word) -> bool {
        self.negations.contains(word) || word.key.ends_with("n't")
    }
}

/// A spoken punctuation command.
pub struct Command {
    pub phrases: PhraseList,
    /// A punctuation mark, or line breaks.
    pub mark: &'static str,
    pub context: CommandContext,
}

impl Command {
    const fn new(phrases: &'static str, mark: &'static str, context: CommandContext) -> Self {
        Self {
            phrases: PhraseList(phrases),
            mark,
            context,
        }
    }
}

/// Where a phrase that is also an ordinary word counts as a command.
pub enum CommandContext {
    Any,
    BeforeSentence,
    AfterHeading,
    /// Not shortly after "que", where "coma" is a verb.
    OutsideSubjunctive,
}

pub fn get_vocabulary(language: Language) -> &'static Vocabulary {
    match language {
        Language::English => &english::VOCABULARY,
        Language::Portuguese => &portuguese::VOCABULARY,
        Language::Spanish => &spanish::VOCABULARY,
    }
}
