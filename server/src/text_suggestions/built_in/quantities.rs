//! Writes numbers in digits and units as symbols.

use text2num::Occurence;

use crate::language::Language;
use crate::text_suggestions::numbers::{find_spelled_numbers, is_number, is_numeral};
use crate::text_suggestions::units::{Unit, match_unit};
use crate::text_suggestions::words::{
    PhraseList, Word, get_adjacent_previous, get_adjacent_rest, replace_words, starts_sentence,
};

/// A smaller whole number stays a word unless a unit follows: "no one checked".
const MIN_DIGITS_VALUE: f64 = 10.0;
const DECIMAL_SEPARATORS: PhraseList = PhraseList("point, vírgula, coma, punto");
const MAGNITUDES: PhraseList =
    PhraseList("hundred, thousand, million, milhão, milhões, millón, millones");
const FRACTIONS: PhraseList = PhraseList("and a half, e meio, e meia, y medio, y media");
const RANGE_CONNECTORS: PhraseList = PhraseList("to, by, or, a, por, ou, o");
/// In English a meter is also a device, so it is a unit only before one of these.
const DIMENSIONS: PhraseList =
    PhraseList("long, wide, deep, high, tall, thick, away, apart, above, below, from, of, by, per");

pub fn write_quantities(words: &mut Vec<Word>, language: Language) {
    let numbers = find_spelled_numbers(words, language);
    // From the end, so that a replacement does not move the remaining ranges.
    for number in numbers.iter().rev() {
        if is_unambiguous(words, number, language) && needs_digits(words, number) {
            replace_words(words, number.start, number.end - number.start, &number.text);
        }
    }
    for index in (0..words.len()).rev() {
        let is_fractional = words[index].text.contains(['.', ',']);
        if is_numeral(&words[index].text)
            && let Some(unit) = match_following_unit(words, index + 1, is_fractional)
            && unit.is_abbreviated
        {
            abbreviate_unit(words, index, &unit);
        }
    }
}

/// False for ordinals, names, and parts of a larger expression: "two twenty", "point five".
fn is_unambiguous(words: &[Word], number: &Occurence, language: Language) -> bool {
    let previous = get_adjacent_previous(words, number.start);
    let rest = get_adjacent_rest(words, number.end);
    let is_name = words[number.start].has_capital()
        && (!starts_sentence(words, number.start) || rest.first().is_some_and(Word::has_capital));
    let is_partial = previous
        .is_some_and(|word| is_number(word, language) || DECIMAL_SEPARATORS.contains(word))
        || rest
            .first()
            .is_some_and(|word| is_number(word, language) && word.key != "um")
        || MAGNITUDES.contains(&words[number.start])
        || FRACTIONS.match_start(rest).is_some();
    is_numeral(&number.text) && !is_name && !is_partial
}

fn needs_digits(words: &[Word], number: &Occurence) -> bool {
    let is_fractional = number.text.contains(['.', ',']);
    let has_unit = match_following_unit(words, number.end, is_fractional)
        .is_some_and(|unit| unit.is_abbreviated);
    let starts_range = matches!(
        get_adjacent_rest(words, number.end),
        [connector, next, ..] if RANGE_CONNECTORS.contains(connector) && is_numeral(&next.text)
    );
    number.value >= MIN_DIGITS_VALUE
        || is_fractional
        || has_unit
        || (starts_range && number.text != "1")
}

/// Returns the unit at `index`, unless it may be a device or continues as in "um metro e meio".
fn match_following_unit(words: &[Word], index: usize, is_fractional: bool) -> Option<Unit> {
    let unit = match_unit(get_adjacent_rest(words, index))?;
    let rest = get_adjacent_rest(words, index + unit.word_count);
    let may_be_device = unit.symbol == "m"
        && words[index].key.starts_with("meter")
        && !is_fractional
        && DIMENSIONS.match_start(rest).is_none();
    (!may_be_device && FRACTIONS.match_start(rest).is_none()).then_some(unit)
}

fn abbreviate_unit(words: &mut Vec<Word>, number_index: usize, unit: &Unit) {
    let unit_word = &words[number_index + 1];
    if unit_word.has_capital() || unit_word.text == unit.symbol {
        return;
    }
    if unit.symbol == "%" {
        let percentage = format!("{}%", words[number_index].text);
        replace_words(words, number_index, 1 + unit.word_count, &percentage);
    } else {
        replace_words(words, number_index + 1, unit.word_count, unit.symbol);
    }
}
