//! Text as a list of words, each with its punctuation. Only whitespace separates words, so a part
//! number or an address is one word.

use std::sync::LazyLock;

use regex::Regex;

const OPENING_MARKS: [char; 7] = ['(', '[', '"', '“', '«', '¿', '¡'];
const CLOSING_MARKS: [char; 11] = ['.', ',', ';', ':', '?', '!', '…', ')', ']', '”', '»'];
const ABBREVIATIONS: PhraseList = PhraseList(
    "approx, aprox, apt, apto, av, bldg, dept, dia, dr, dra, eng, esp, etc, ext, fig, ft, in, inc, \
     incl, ing, int, lb, lbs, ltd, ltda, max, máx, min, mín, mr, mrs, ms, no, núm, obs, pág, pav, \
     qty, ref, sq, sr, sra, st, temp, vs",
);

static WORD: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(\S+)(\s*)").expect("WORD is a valid pattern"));

#[derive(Default)]
pub struct Word {
    pub prefix: String,
    pub text: String,
    /// `text` in lower case, for comparison.
    pub key: String,
    pub suffix: String,
    /// The whitespace after the word if it holds a line break, and otherwise empty.
    pub line_break: String,
}

impl Word {
    pub fn set_text(&mut self, text: &str) {
        self.text = text.to_owned();
        self.key = text.to_lowercase().replace('’', "'");
    }

    /// Whether punctuation or a line break follows.
    pub fn has_boundary(&self) -> bool {
        !self.suffix.is_empty() || !self.line_break.is_empty()
    }

    pub fn has_digit(&self) -> bool {
        self.text.contains(char::is_numeric)
    }

    pub fn has_capital(&self) -> bool {
        self.text.contains(char::is_uppercase)
    }

    /// True for `RCD` and `pH`.
    pub fn has_inner_capital(&self) -> bool {
        self.text.chars().skip(1).any(char::is_uppercase)
    }

    /// True for an email address, a URL or a file name.
    pub fn is_address(&self) -> bool {
        self.text.contains(['@', '_', '.']) && self.text.contains(char::is_alphabetic)
    }

    pub fn ends_sentence(&self) -> bool {
        let is_abbreviation = ABBREVIATIONS.contains(self) || self.is_address();
        !self.line_break.is_empty()
            || self.suffix.ends_with(['?', '!'])
            || (self.suffix.ends_with('.') && !self.suffix.ends_with("..") && !is_abbreviation)
    }
}

/// Lower-case phrases, separated by a comma and a space.
#[derive(Clone, Copy)]
pub struct PhraseList(pub &'static str);

impl PhraseList {
    pub fn iterate_phrases(self) -> impl Iterator<Item = &'static str> {
        self.0.split(", ").filter(|phrase| !phrase.is_empty())
    }

    pub fn contains(self, word: &Word) -> bool {
        self.iterate_phrases().any(|phrase| phrase == word.key)
    }

    /// Returns the word count of the longest phrase with which `words` start. A phrase does not
    /// span punctuation.
    pub fn match_start(self, words: &[Word]) -> Option<usize> {
        let first_key = &words.first()?.key;
        self.iterate_phrases()
            .filter(|phrase| phrase.starts_with(first_key))
            .filter_map(|phrase| {
                let word_count = phrase.split(' ').count();
                let candidates = words.get(..word_count)?;
                let is_match = candidates
                    .iter()
                    .map(|word| &word.key)
                    .eq(phrase.split(' '))
                    && !candidates[..word_count - 1].iter().any(Word::has_boundary);
                is_match.then_some(word_count)
            })
            .max()
    }
}

pub fn split_words(text: &str) -> Vec<Word> {
    let mut words: Vec<Word> = Vec::new();
    for (_, [token, whitespace]) in WORD.captures_iter(text).map(|found| found.extract()) {
        let line_break = if whitespace.contains('\n') {
            whitespace
        } else {
            ""
        };
        let without_suffix = token.trim_end_matches(CLOSING_MARKS);
        if without_suffix.is_empty()
            && let Some(previous) = words.last_mut().filter(|word| !word.has_boundary())
        {
            previous.suffix = token.to_owned();
            previous.line_break = line_break.to_owned();
            continue;
        }
        let text = without_suffix.trim_start_matches(OPENING_MARKS);
        let mut word = Word {
            prefix: without_suffix[..without_suffix.len() - text.len()].to_owned(),
            suffix: token[without_suffix.len()..].to_owned(),
            line_break: line_break.to_owned(),
            ..Word::default()
        };
        word.set_text(text);
        words.push(word);
    }
    words
}

pub fn join_words(words: &[Word]) -> String {
    let parts = words.iter().flat_map(|word| {
        let separator = if word.line_break.is_empty() {
            " "
        } else {
            &word.line_break
        };
        [&word.prefix, &word.text, &word.suffix, separator]
    });
    parts.collect::<String>().trim_end().to_owned()
}

pub fn starts_sentence(words: &[Word], index: usize) -> bool {
    index == 0 || words[index - 1].ends_sentence()
}

/// The word before `index`, unless punctuation separates the two.
pub fn get_adjacent_previous(words: &[Word], index: usize) -> Option<&Word> {
    words[..index].last().filter(|word| !word.has_boundary())
}

/// The words from `index` on, or none if punctuation precedes them.
pub fn get_adjacent_rest(words: &[Word], index: usize) -> &[Word] {
    get_adjacent_previous(words, index).map_or(&[], |_| &words[index..])
}

/// Replaces `word_count` words by one, and keeps the punctuation around them.
pub fn replace_words(words: &mut Vec<Word>, index: usize, word_count: usize, text: &str) {
    let last = words.drain(index + 1..index + word_count).next_back();
    if let Some(last) = last {
        words[index].suffix = last.suffix;
        words[index].line_break = last.line_break;
    }
    words[index].set_text(text);
}
