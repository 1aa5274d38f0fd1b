//! Turns user text into valid XML, paragraphs and runs of one writing direction.

use std::fmt;

use unicode_bidi::ParagraphBidiInfo;

/// askama's own escaper passes control characters, and Office refuses a file that holds one.
#[derive(Clone, Copy)]
pub struct XmlEscaper;

impl askama::filters::Escaper for XmlEscaper {
    fn write_escaped_str<W: fmt::Write>(&self, mut output: W, text: &str) -> fmt::Result {
        let mut copied_length = 0;
        for (index, character) in text.char_indices() {
            let replacement = match character {
                '&' => "&amp;",
                '<' => "&lt;",
                '>' => "&gt;",
                '"' => "&quot;",
                _ if is_unprintable(character) => " ",
                _ => continue,
            };
            output.write_str(&text[copied_length..index])?;
            output.write_str(replacement)?;
            copied_length = index + character.len_utf8();
        }
        output.write_str(&text[copied_length..])
    }
}

/// Replaces each character that `XmlEscaper` would replace with a space, except line breaks.
pub fn replace_unprintable(text: &str) -> String {
    let lines = text.lines().map(|line| line.replace(is_unprintable, " "));
    lines.collect::<Vec<_>>().join("\n")
}

fn is_unprintable(character: char) -> bool {
    character.is_control() || matches!(character, '\u{FFFE}' | '\u{FFFF}')
}

/// Office does not detect writing direction: each paragraph and run must declare its own.
pub struct Paragraph<'a> {
    pub is_right_to_left: bool,
    pub runs: Vec<Run<'a>>,
}

pub struct Run<'a> {
    pub is_right_to_left: bool,
    pub text: &'a str,
}

/// One paragraph per line, and one for empty text, since a cell or text box requires one.
pub fn split_paragraphs(text: &str) -> Vec<Paragraph<'_>> {
    text.trim_end().split('\n').map(split_runs).collect()
}

/// Treats all of `text` as one paragraph.
pub fn split_runs(text: &str) -> Paragraph<'_> {
    let bidi_info = ParagraphBidiInfo::new(text, None);
    let mut remaining_text = text;
    let runs = (bidi_info.levels)
        .chunk_by(|first, second| first.is_rtl() == second.is_rtl())
        .map(|byte_levels| {
            let text;
            (text, remaining_text) = remaining_text.split_at(byte_levels.len());
            Run {
                is_right_to_left: byte_levels[0].is_rtl(),
                text,
            }
        });
    Paragraph {
        is_right_to_left: bidi_info.paragraph_level.is_rtl(),
        runs: runs.collect(),
    }
}
