//! Estimates where Office will wrap text. Slides and spreadsheet rows do not grow with their
//! content, so the renderers must size them. The estimates err on the wide side.

use unicode_segmentation::UnicodeSegmentation;

const LINE_SPACING: f64 = 1.25;
const BOLD_WIDTH_FACTOR: f64 = 1.08;
const MIN_FONT_SIZE: f64 = 6.0;

#[derive(Debug, Clone, Copy)]
pub struct Font {
    pub size: f64,
    pub is_bold: bool,
}

impl Font {
    pub const fn regular(size: f64) -> Self {
        Self {
            size,
            is_bold: false,
        }
    }

    pub const fn bold(size: f64) -> Self {
        Self {
            size,
            is_bold: true,
        }
    }

    pub fn get_line_height(self) -> f64 {
        self.size * LINE_SPACING
    }

    /// The width of `text` on a single line.
    pub fn measure_width(self, text: &str) -> f64 {
        let weight_factor = if self.is_bold { BOLD_WIDTH_FACTOR } else { 1.0 };
        text.chars().map(estimate_em_width).sum::<f64>() * self.size * weight_factor
    }

    /// The height of `text` when wrapped at `width`.
    pub fn measure_height(self, text: &str, width: f64) -> f64 {
        let mut line_count = 0;
        let mut remaining_text = text;
        while !remaining_text.is_empty() {
            remaining_text = &remaining_text[self.find_line_end(remaining_text, width)..];
            line_count += 1;
        }
        f64::from(line_count) * self.get_line_height()
    }

    /// Splits `text` after the last line that fits in `width` by `height`.
    pub fn split_overflow(self, text: &str, width: f64, height: f64) -> (&str, &str) {
        let line_count = (height / self.get_line_height()) as usize;
        let split_index = (0..line_count).fold(0, |index, _| {
            index + self.find_line_end(&text[index..], width)
        });
        let (visible_text, overflow) = text.split_at(split_index);
        (visible_text.trim_end(), overflow.trim_start())
    }

    /// Reduces the size, a point at a time, until `text` fits in `width` by `height`.
    pub fn shrink_to_fit(mut self, text: &str, width: f64, height: f64) -> Self {
        while self.size > MIN_FONT_SIZE && self.measure_height(text, width) > height {
            self.size -= 1.0;
        }
        self
    }

    /// The byte length of the first line. A word that is wider than the line is broken.
    fn find_line_end(self, text: &str, width: f64) -> usize {
        let mut line_width = 0.0;
        let mut last_word_start = None;
        for (index, grapheme) in text.grapheme_indices(true) {
            line_width += self.measure_width(grapheme);
            if grapheme.ends_with('\n') {
                return index + grapheme.len();
            } else if grapheme == " " {
                last_word_start = Some(index + 1);
            } else if line_width > width && index > 0 {
                return last_word_start.unwrap_or(index);
            }
        }
        text.len()
    }
}

/// Approximates Arial, and the fonts that Office substitutes for the scripts that Arial lacks.
fn estimate_em_width(character: char) -> f64 {
    match character {
        'i' | 'j' | 'l' | 'f' | 't' | 'I' | ' ' | '.' | ',' | ':' | ';' | '!' | '\'' | '/' => 0.28,
        'r' | '-' | '(' | ')' => 0.34,
        'm' | 'w' | 'M' | 'O' | 'Q' | 'G' => 0.84,
        'W' | '@' | '%' => 1.02,
        'A'..='Z' | '&' => 0.73,
        '\0'..='\u{7F}' => 0.57,
        '\u{2000}'..='\u{FFFF}' => 1.02,
        '\u{10000}'.. => 1.4,
        _ if character.is_uppercase() => 0.85,
        _ => 0.65,
    }
}
