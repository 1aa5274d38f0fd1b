//! The summary's counts, paragraph and location plot.

use super::block::{Block, Content, PagePosition, Rect};
use super::components::ReportLayout;
use super::pagination::Paginator;
use super::styles::TextStyle;
use crate::reports::model::{Color, LocationPlot, PlotMarker, PlotPoint, TemplateField};

const SECTION_GAP: f32 = 18.0;
const TILE_HEIGHT: f32 = 60.0;
const TILE_GAP: f32 = 8.0;
const CORNER_RADIUS: f32 = 5.0;
const PLOT_HEIGHT: f32 = 220.0;
/// For more than `MAX_SMALL_PLOT_ENTRIES` entries.
const LARGE_PLOT_HEIGHT: f32 = 420.0;
const MAX_SMALL_PLOT_ENTRIES: usize = 30;
const MARKER_RADIUS: f32 = 8.0;
const DOT_RADIUS: f32 = 2.0;

impl<'a> ReportLayout<'a> {
    pub fn add_summary(&mut self, paginator: &mut Paginator<'a>) -> PagePosition {
        let mut rows = vec![self.create_count_tiles()];
        if let Some(summary) = &self.report.summary {
            rows[0].height += 12.0;
            let text = self.shaper.shape_body(summary, self.width);
            rows.extend(Block::split_lines(&text, Color::TEXT));
        }
        let position = paginator.add_section(self.create_section_heading("summary"), rows);
        paginator.add_space(SECTION_GAP);
        position
    }

    /// Adds nothing if no entry has a location.
    pub fn add_location_plot(&mut self, paginator: &mut Paginator<'a>) -> Option<PagePosition> {
        let entries = &self.report.entries;
        let height = if entries.len() <= MAX_SMALL_PLOT_ENTRIES {
            PLOT_HEIGHT
        } else {
            LARGE_PLOT_HEIGHT
        };
        let plot = LocationPlot::compute(
            entries,
            self.width.into(),
            height.into(),
            MARKER_RADIUS.into(),
        )?;
        let mut block = self.create_plot_background(&plot, height);
        self.add_markers(&mut block, &plot);

        if let Some(note) = self.report.format_unlocated_note() {
            block.add_block(0.0, height + 4.0, self.create_note(&note, self.width));
        }
        let position = paginator.add_section(self.create_section_heading("locations"), vec![block]);
        paginator.add_space(SECTION_GAP);
        Some(position)
    }

    fn create_count_tiles(&mut self) -> Block<'a> {
        let width = (self.width - 3.0 * TILE_GAP) / 4.0;
        let mut row = Block::default();
        for (index, tile) in self.report.list_count_tiles().into_iter().enumerate() {
            let colors = tile.colors;
            let bounds = Rect::new(index as f32 * (width + TILE_GAP), 0.0, width, TILE_HEIGHT);
            let text = Block::stack_blocks([
                self.create_text(
                    &tile.count.to_string(),
                    TextStyle::COUNT,
                    colors.text,
                    width,
                ),
                self.create_text(&tile.label, TextStyle::BODY, colors.text, width),
            ]);
            row.add_item(bounds, Content::Fill(colors.tint, CORNER_RADIUS));
            row.add_block(bounds.x + 12.0, (TILE_HEIGHT - text.height) / 2.0, text);
        }
        row
    }

    /// The frame, north arrow and scale bar, and a grid whose cells are half the bar's length.
    fn create_plot_background(&mut self, plot: &LocationPlot, height: f32) -> Block<'a> {
        let (width, bar_length) = (self.width, plot.scale_bar_length as f32);
        let (bar_x, bar_y) = (12.0, height - 12.0);
        let offsets = (0..).map(|index| index as f32 * bar_length / 2.0);
        let mut block = Block::default();
        for x in (offsets.clone().map(|offset| bar_x + offset)).take_while(|&x| x < width) {
            block.add_item(Rect::new(x, 0.0, 0.0, height), Content::Line(Color::FILL));
        }
        for y in offsets
            .map(|offset| bar_y - offset)
            .take_while(|&y| y > 0.0)
        {
            block.add_item(Rect::new(0.0, y, width, 0.0), Content::Line(Color::FILL));
        }
        let frame = Rect::new(0.0, 0.0, width, height);
        block.add_item(frame, Content::Outline(Color::DIVIDER, CORNER_RADIUS));

        let color = Color::TEXT_ON_FILL;
        let bar = Rect::new(bar_x, bar_y - 0.75, bar_length, 1.5);
        block.add_item(bar, Content::Fill(color, 0.0));
        block.add_block(
            bar_x,
            bar_y - 13.0,
            self.create_note(&plot.scale_bar_label, width),
        );

        let north = self.report.labels.get_text("north");
        let north = self.create_text(&north, TextStyle::STRONG_LABEL, color, width);
        block.add_item(
            Rect::new(width - 28.0, 10.0, 6.0, 8.0),
            Content::Triangle(color),
        );
        block.add_block(width - 19.0, 9.0, north);
        block
    }

    fn add_markers(&mut self, block: &mut Block<'a>, plot: &LocationPlot) {
        let report = self.report;
        let get_color =
            |marker: &PlotMarker| report.get_marker_color(&report.entries[marker.entry_index]);
        let is_numbered = plot.is_numbered && report.has_field(TemplateField::RecordNumber);

        // Dots and leader lines go first, so that they cross no number.
        for marker in &plot.markers {
            let color = get_color(marker);
            let dot = compute_circle_bounds(marker.position, DOT_RADIUS);
            block.add_item(dot, Content::Fill(color, DOT_RADIUS));
            if is_numbered && marker.center != marker.position {
                let (start, end) = (marker.position, marker.center);
                let (width, height) = ((end.x - start.x) as f32, (end.y - start.y) as f32);
                let leader = Rect::new(start.x as f32, start.y as f32, width, height);
                block.add_item(leader, Content::Line(color));
            }
        }
        if !is_numbered {
            return;
        }
        for marker in &plot.markers {
            let number = report.entries[marker.entry_index].record_number;
            let style = if number < 1_000 {
                TextStyle::MARKER
            } else {
                TextStyle::LONG_MARKER
            };
            let text = self
                .shaper
                .shape_text(&number.to_string(), style, self.width);
            let circle = compute_circle_bounds(marker.center, MARKER_RADIUS);
            block.add_item(circle, Content::Fill(get_color(marker), MARKER_RADIUS));
            block.add_centered_text(circle, &text, Color::WHITE);
        }
    }
}

fn compute_circle_bounds(center: PlotPoint, radius: f32) -> Rect {
    let (x, y) = (center.x as f32 - radius, center.y as f32 - radius);
    Rect::new(x, y, 2.0 * radius, 2.0 * radius)
}
