//! Measures the built-in engine against model-labelled reference texts. The measures share no code
//! with the engine or the validator. See docs/text-suggestions.md.

use std::sync::LazyLock;

use regex::Regex;
use serde::Deserialize;

use crate::suggest_text;

/// A word or number, a line break, or one punctuation mark.
static TOKEN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[\p{L}\p{N}]+(?:[-'.,:/+@][\p{L}\p{N}]+)*|\n|\S").unwrap());

#[derive(Deserialize)]
struct LabelledNote {
    language: String,
    dictated: String,
    reference: String,
    /// The spoken and the written form of each number, unit or verb that may be rewritten.
    equivalents: Vec<[String; 2]>,
    /// Phrases that the suggestion must keep, if the note has them in this form.
    #[serde(default)]
    facts: Vec<String>,
}

#[derive(Debug, Default)]
struct Totals {
    note_count: usize,
    clean_count: usize,
    improved_count: usize,
    worse_count: usize,
    exact_count: usize,
    fact_change_count: usize,
    distance_before: usize,
    distance_after: usize,
}

fn split_tokens(text: &str) -> Vec<&str> {
    TOKEN.find_iter(text).map(|token| token.as_str()).collect()
}

/// Levenshtein distance over tokens, sensitive to case.
fn compute_distance(text: &str, reference: &str) -> usize {
    let reference_tokens = split_tokens(reference);
    let mut row: Vec<usize> = (0..=reference_tokens.len()).collect();
    for token in split_tokens(text) {
        let mut next_row = vec![row[0] + 1];
        for (index, &reference_token) in reference_tokens.iter().enumerate() {
            let substitution = row[index] + usize::from(token != reference_token);
            next_row.push(
                substitution
                    .min(row[index + 1] + 1)
                    .min(next_row[index] + 1),
            );
        }
        row = next_row;
    }
    row[reference_tokens.len()]
}

/// Counts the occurrences of `phrase` as whole tokens, ignoring case.
fn count_phrase(text: &str, phrase: &str) -> usize {
    let (text, phrase) = (text.to_lowercase(), phrase.to_lowercase());
    let phrase_tokens = split_tokens(&phrase);
    split_tokens(&text)
        .windows(phrase_tokens.len())
        .filter(|&tokens| tokens == phrase_tokens)
        .count()
}

fn list_words(text: &str) -> impl Iterator<Item = &str> {
    split_tokens(text)
        .into_iter()
        .filter(|token| token.contains(char::is_alphanumeric))
}

fn changes_fact(note: &LabelledNote, suggestion: &str) -> bool {
    let loses_word = list_words(&note.reference).any(|word| {
        let expected_count =
            count_phrase(&note.reference, word).min(count_phrase(&note.dictated, word));
        count_phrase(suggestion, word) < expected_count
    });
    let invents_word = list_words(suggestion)
        .filter(|word| !note.equivalents.iter().any(|[_, written]| written == word))
        .any(|word| count_phrase(&note.dictated, word) + count_phrase(&note.reference, word) == 0);
    let loses_quantity = note
        .equivalents
        .iter()
        .any(|forms| forms.iter().all(|form| count_phrase(suggestion, form) == 0));
    let loses_fact = note
        .facts
        .iter()
        .any(|fact| count_phrase(&note.dictated, fact) > 0 && count_phrase(suggestion, fact) == 0);
    loses_word || invents_word || loses_quantity || loses_fact
}

async fn evaluate_notes(json_lines: &str) -> Totals {
    let mut totals = Totals::default();
    for line in json_lines.lines() {
        let note: LabelledNote = serde_json::from_str(line).unwrap();
        let suggestion = suggest_text(&note.dictated, &note.language)
            .await
            .unwrap_or_else(|| note.dictated.clone());
        let before = compute_distance(&note.dictated, &note.reference);
        let after = compute_distance(&suggestion, &note.reference);
        let has_fact_change = changes_fact(&note, &suggestion);
        println!("distance {before} -> {after}, fact change {has_fact_change}: {suggestion:?}");

        totals.note_count += 1;
        totals.clean_count += usize::from(before == 0);
        totals.improved_count += usize::from(after < before);
        totals.worse_count += usize::from(after > before);
        totals.exact_count += usize::from(after == 0 && before > 0);
        totals.fact_change_count += usize::from(has_fact_change);
        totals.distance_before += before;
        totals.distance_after += after;
    }
    println!("{totals:?}");
    totals
}

/// A clean note cannot improve, so the first target is a share of the others.
fn assert_targets(totals: &Totals) {
    assert!(totals.improved_count * 100 >= (totals.note_count - totals.clean_count) * 80);
    assert!(totals.worse_count * 100 <= totals.note_count * 2);
    assert_eq!(totals.fact_change_count, 0);
}

#[tokio::test]
async fn meets_targets_on_tuning_notes() {
    assert_targets(&evaluate_notes(include_str!("tuning_notes.jsonl")).await);
}

#[tokio::test]
async fn meets_targets_on_held_out_notes() {
    assert_targets(&evaluate_notes(include_str!("held_out_notes.jsonl")).await);
}
