//! Report colors, and the contrast rules that keep text readable with any template color.

use super::{FindingState, Severity};

/// WCAG 2 level AA for body text.
const MIN_TEXT_CONTRAST: f32 = 4.5;

/// An sRGB color.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Color {
    pub red: u8,
    pub green: u8,
    pub blue: u8,
}

impl Color {
    pub const WHITE: Self = Self::from_rgb(0xFFFFFF);
    pub const BLACK: Self = Self::from_rgb(0x000000);
    pub const TEXT: Self = Self::from_rgb(0x1F2937);
    pub const SECONDARY_TEXT: Self = Self::from_rgb(0x6B7280);
    pub const TEXT_ON_FILL: Self = Self::from_rgb(0x4B5563);
    pub const FILL: Self = Self::from_rgb(0xF3F4F6);
    pub const DIVIDER: Self = Self::from_rgb(0xE5E7EB);
    pub const BRAND: Self = Self::from_rgb(0x7C3AED);

    pub const fn from_rgb(rgb: u32) -> Self {
        let [_, red, green, blue] = rgb.to_be_bytes();
        Self { red, green, blue }
    }

    /// Parses `#RRGGBB`.
    pub fn parse_hex(text: &str) -> Option<Self> {
        let bytes = hex::decode(text.strip_prefix('#')?).ok()?;
        let [red, green, blue] = bytes.try_into().ok()?;
        Some(Self { red, green, blue })
    }

    /// Formats as `RRGGBB`, without `#`.
    pub fn to_hex(self) -> String {
        hex::encode_upper([self.red, self.green, self.blue])
    }

    /// White or black, for text on a fill of this color.
    pub fn get_contrasting_text_color(self) -> Self {
        if self.is_readable_on_white() {
            Self::WHITE
        } else {
            Self::BLACK
        }
    }

    /// This color, darkened only as far as text on a white page needs.
    pub fn darken_for_text(self) -> Self {
        let darken_channel = |channel: u8| (f32::from(channel) * 0.96) as u8;
        let mut color = self;
        while !color.is_readable_on_white() {
            color = Self {
                red: darken_channel(color.red),
                green: darken_channel(color.green),
                blue: darken_channel(color.blue),
            };
        }
        color
    }

    /// The WCAG 2 contrast ratio, from 1 to 21.
    pub fn compute_contrast(self, other: Self) -> f32 {
        let first = self.compute_luminance() + 0.05;
        let second = other.compute_luminance() + 0.05;
        first.max(second) / first.min(second)
    }

    fn is_readable_on_white(self) -> bool {
        self.compute_contrast(Self::WHITE) >= MIN_TEXT_CONTRAST
    }

    fn compute_luminance(self) -> f32 {
        let [red, green, blue] = [self.red, self.green, self.blue].map(|channel| {
            let value = f32::from(channel) / 255.0;
            if value <= 0.04045 {
                value / 12.92
            } else {
                ((value + 0.055) / 1.055).powf(2.4)
            }
        });
        0.2126 * red + 0.7152 * green + 0.0722 * blue
    }
}

/// The colors of one severity, which no template changes. No severity is gray.
#[derive(Debug, Clone, Copy)]
pub struct SeverityColors {
    /// Text on `tint` or on white.
    pub text: Color,
    pub tint: Color,
    /// A fill under white text.
    pub solid: Color,
}

impl From<Option<Severity>> for SeverityColors {
    fn from(severity: Option<Severity>) -> Self {
        let [text, tint, solid] = match severity {
            Some(Severity::High) => [0xB91C1C, 0xFEF2F2, 0xB91C1C].map(Color::from_rgb),
            Some(Severity::Medium) => [0x92400E, 0xFEF3C7, 0xB45309].map(Color::from_rgb),
            Some(Severity::Low) => [0x1D4ED8, 0xDBEAFE, 0x1D4ED8].map(Color::from_rgb),
            None => [Color::TEXT_ON_FILL, Color::FILL, Color::TEXT_ON_FILL],
        };
        Self { text, tint, solid }
    }
}

impl SeverityColors {
    /// The colors of a fixed or verified finding's status.
    pub const RESOLVED: Self = Self {
        text: Color::from_rgb(0x047857),
        tint: Color::from_rgb(0xECFDF5),
        solid: Color::from_rgb(0x047857),
    };
}

impl From<&FindingState> for SeverityColors {
    fn from(finding: &FindingState) -> Self {
        if finding.is_resolved() {
            Self::RESOLVED
        } else {
            None.into()
        }
    }
}
