//! Finds numbers that are written as words.

use std::borrow::Cow;
use std::slice;

use text2num::{Occurence, Token};

use super::words::{PhraseList, Word, get_adjacent_previous};
use crate::language::Language;

/// text2num reads these as numbers.
const NON_NUMBERS: PhraseList = PhraseList(
    "o, ones, tens, hundreds, thousands, millions, seconds, segundos, unos, unas, \
     cientos, miles",
);

struct NumberToken<'a> {
    word: &'a Word,
    is_excluded: bool,
}

impl Token for NumberToken<'_> {
    fn text(&self) -> Cow<'_, str> {
        Cow::from(&self.word.text)
    }

    fn text_lowercase(&self) -> Cow<'_, str> {
        Cow::from(&self.word.key)
    }

    fn nt_separated(&self, previous: &Self) -> bool {
        previous.word.has_boundary()
    }

    fn not_a_number_part(&self) -> bool {
        self.is_excluded
    }
}

/// Each occurrence has the number's range in `words` and its text in digits.
pub fn find_spelled_numbers(words: &[Word], language: Language) -> Vec<Occurence> {
    let interpreter = match language {
        Language::English => text2num::Language::english(),
        Language::Portuguese => text2num::Language::portugese(),
        Language::Spanish => text2num::Language::spanish(),
    };
    let tokens = words.iter().enumerate().map(|(index, word)| {
        let is_percent = matches!(word.key.as_str(), "cento" | "ciento")
            && get_adjacent_previous(words, index).is_some_and(|previous| previous.key == "por");
        NumberToken {
            word,
            is_excluded: is_percent || NON_NUMBERS.contains(word),
        }
    });
    text2num::find_numbers(tokens, &interpreter, 0.0)
}

pub fn is_number(word: &Word, language: Language) -> bool {
    word.has_digit() || !find_spelled_numbers(slice::from_ref(word), language).is_empty()
}

/// Whether `text` consists of digits and separators, unlike an ordinal or a part number.
pub fn is_numeral(text: &str) -> bool {
    text.ends_with(|character: char| character.is_ascii_digit())
        && text
            .chars()
            .all(|character| character.is_ascii_digit() || "-+.,/".contains(character))
}
