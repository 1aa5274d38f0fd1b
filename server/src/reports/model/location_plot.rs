//! Geometry of the summary's location plot: north is up, and both axes have the same scale.

use std::f64::consts::PI;

use super::{Entry, Location};

const METERS_PER_DEGREE: f64 = 111_320.0;
/// Records closer together than this are within GPS error, so the plot zooms in no further.
const MIN_EXTENT_M: f64 = 20.0;
/// Numbers are dropped when the markers would cover more than this fraction of the plot.
const MAX_MARKER_COVERAGE: f64 = 0.3;
/// Successive multiples of this angle spread evenly around a circle.
const GOLDEN_ANGLE: f64 = PI * 0.763_932;
const MAX_PLACEMENT_ATTEMPTS: u32 = 4_000;

/// Measured from the plot's top left corner, in the unit of the plot's size.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct PlotPoint {
    pub x: f64,
    pub y: f64,
}

impl PlotPoint {
    pub fn compute_distance(self, other: Self) -> f64 {
        (self.x - other.x).hypot(self.y - other.y)
    }
}

#[derive(Debug, Clone, Copy)]
pub struct PlotMarker {
    pub entry_index: usize,
    /// Where the record is.
    pub position: PlotPoint,
    /// Where its numbered circle goes: `position`, unless that would cover another circle.
    pub center: PlotPoint,
}

#[derive(Debug, Clone)]
pub struct LocationPlot {
    pub markers: Vec<PlotMarker>,
    /// False if the markers are too many to number; each is then a dot at its `position`.
    pub is_numbered: bool,
    pub scale_bar_length: f64,
    /// "20 m" or "5 km".
    pub scale_bar_label: String,
}

impl LocationPlot {
    /// Fits the located entries into `width` by `height`, or returns `None` if there are none.
    /// A band of three `marker_radius` along each edge stays free for the scale bar and north arrow.
    pub fn compute(entries: &[Entry], width: f64, height: f64, marker_radius: f64) -> Option<Self> {
        let locations: Vec<_> = (entries.iter().enumerate())
            .filter_map(|(entry_index, entry)| Some((entry_index, entry.location?)))
            .collect();
        let (_, origin) = *locations.first()?;
        let offsets: Vec<_> = (locations.iter())
            .map(|&(_, location)| project_to_meters(location, origin))
            .collect();
        let (middle_x, extent_x) = measure_extent(offsets.iter().map(|offset| offset.x));
        let (middle_y, extent_y) = measure_extent(offsets.iter().map(|offset| offset.y));

        let margin = 4.0 * marker_radius;
        let scale = ((width - 2.0 * margin) / extent_x).min((height - 2.0 * margin) / extent_y);
        let marker_area = (2.0 * marker_radius).powi(2) * locations.len() as f64;
        let is_numbered = marker_area <= MAX_MARKER_COVERAGE * width * height;
        let is_inside = |point: PlotPoint| {
            (margin..=width - margin).contains(&point.x)
                && (margin..=height - margin).contains(&point.y)
        };

        let mut markers: Vec<PlotMarker> = Vec::new();
        for (&(entry_index, _), offset) in locations.iter().zip(offsets) {
            let position = PlotPoint {
                x: width / 2.0 + (offset.x - middle_x) * scale,
                y: height / 2.0 + (offset.y - middle_y) * scale,
            };
            let is_free = |point: PlotPoint| {
                let mut centers = markers.iter().map(|marker| marker.center);
                centers.all(|center| center.compute_distance(point) >= 2.1 * marker_radius)
            };
            let center = if !is_numbered || is_free(position) {
                position
            } else {
                generate_spiral(position, marker_radius)
                    .find(|&point| is_inside(point) && is_free(point))
                    .unwrap_or(position)
            };
            markers.push(PlotMarker {
                entry_index,
                position,
                center,
            });
        }

        let scale_bar_m = round_down_to_scale_step(width / 4.0 / scale);
        Some(Self {
            markers,
            is_numbered,
            scale_bar_length: scale_bar_m * scale,
            scale_bar_label: format_distance(scale_bar_m),
        })
    }
}

/// Meters east and south of `origin`, in an equirectangular projection.
fn project_to_meters(location: Location, origin: Location) -> PlotPoint {
    // The shorter way around, so that a site on the antimeridian stays in one piece.
    let degrees_east = (location.longitude - origin.longitude + 180.0).rem_euclid(360.0) - 180.0;
    PlotPoint {
        x: degrees_east * METERS_PER_DEGREE * origin.latitude.to_radians().cos(),
        y: (origin.latitude - location.latitude) * METERS_PER_DEGREE,
    }
}

/// Returns the midpoint and the length of the range that `values` span.
fn measure_extent(values: impl Iterator<Item = f64> + Clone) -> (f64, f64) {
    let min = values.clone().fold(f64::INFINITY, f64::min);
    let max = values.fold(f64::NEG_INFINITY, f64::max);
    (min.midpoint(max), (max - min).max(MIN_EXTENT_M))
}

/// Evenly spread points at increasing distances from `origin`.
fn generate_spiral(origin: PlotPoint, marker_radius: f64) -> impl Iterator<Item = PlotPoint> {
    (1..MAX_PLACEMENT_ATTEMPTS).map(move |step| {
        let distance = 0.5 * marker_radius * f64::from(step).sqrt();
        let angle = GOLDEN_ANGLE * f64::from(step);
        PlotPoint {
            x: origin.x + distance * angle.cos(),
            y: origin.y + distance * angle.sin(),
        }
    })
}

/// The largest 1, 2 or 5 times a power of ten that does not exceed `meters`.
fn round_down_to_scale_step(meters: f64) -> f64 {
    let magnitude = 10_f64.powf(meters.log10().floor());
    let steps = [5.0 * magnitude, 2.0 * magnitude];
    let step = steps.into_iter().find(|&step| step <= meters);
    step.unwrap_or(magnitude)
}

fn format_distance(meters: f64) -> String {
    if meters >= 1_000.0 {
        format!("{:.0} km", meters / 1_000.0)
    } else {
        format!("{meters:.0} m")
    }
}
