//! What the Word, PowerPoint and Excel renderers share. Lengths are in points.

pub mod geometry;
pub mod location_plot;
pub mod package;
pub mod picture;
mod seekable_buffer;
pub mod shape;
pub mod text;
pub mod text_metrics;

pub use text::XmlEscaper;

use super::model::{Report, Severity};

/// Office substitutes a font that the reader lacks, which changes the layout. Every system has
/// Arial or a font with the same metrics.
pub const FONT_FAMILY: &str = "Arial";

/// "▲ High". The symbol, which Arial has, tells severities apart without color.
pub fn format_severity(report: &Report, severity: Severity) -> String {
    let symbol = match severity {
        Severity::High => '▲',
        Severity::Medium => '●',
        Severity::Low => '▼',
    };
    format!(
        "{symbol}\u{A0}{}",
        report.labels.get_severity_name(severity)
    )
}
