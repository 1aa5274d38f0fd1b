//! The shapes drawn over a photo. They are stored beside it, so its bytes never change.

use garde::Validate;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use super::mutation_data::check_condition;
use crate::http::text::deserialize_optional_trimmed;

pub const MAX_SHAPE_COUNT: usize = 100;
const MAX_POINTS_PER_SHAPE: usize = 500;
/// A record's photos travel in one request, which must stay under the body limit.
const MAX_POINTS_PER_PHOTO: usize = 5000;
const MAX_TEXT_LENGTH: usize = 80;
/// A ten-thousandth of the long edge is a quarter of a pixel.
const COORDINATE_SCALE: f64 = 1e4;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ShapeType {
    Arrow,
    Ellipse,
    Pen,
    Text,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ShapeColor {
    Red,
    Yellow,
    Blue,
    White,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
pub struct Shape {
    #[serde(rename = "type")]
    pub shape_type: ShapeType,
    pub color: ShapeColor,
    /// `[x, y]` as fractions of the upright image, from its top left corner. An arrow has its tail
    /// and its head, an ellipse two opposite corners of its bounds, and a text one point.
    #[serde(deserialize_with = "deserialize_points")]
    #[garde(custom(check_points(self.shape_type)))]
    pub points: Vec<[f64; 2]>,
    /// Not null exactly when `type` is `text`.
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[garde(length(chars, max = MAX_TEXT_LENGTH), custom(check_text(self.shape_type)))]
    #[schema(required)]
    pub text: Option<String>,
}

pub(super) fn check_total_point_count(shapes: &[Shape], _context: &()) -> garde::Result {
    let point_count: usize = shapes.iter().map(|shape| shape.points.len()).sum();
    check_condition(
        point_count <= MAX_POINTS_PER_PHOTO,
        "point count exceeds MAX_POINTS_PER_PHOTO",
    )
}

fn deserialize_points<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Vec<[f64; 2]>, D::Error> {
    let points = Vec::<[f64; 2]>::deserialize(deserializer)?;
    let round_coordinate = |value: f64| (value * COORDINATE_SCALE).round() / COORDINATE_SCALE;
    Ok(points
        .into_iter()
        .map(|point| point.map(round_coordinate))
        .collect())
}

fn check_points(shape_type: ShapeType) -> impl FnOnce(&[[f64; 2]], &()) -> garde::Result {
    let allowed_counts = match shape_type {
        ShapeType::Arrow | ShapeType::Ellipse => 2..=2,
        ShapeType::Pen => 1..=MAX_POINTS_PER_SHAPE,
        ShapeType::Text => 1..=1,
    };
    move |points, _context| {
        check_condition(
            allowed_counts.contains(&points.len()),
            "point count does not match type",
        )?;
        let mut coordinates = points.iter().flatten();
        check_condition(
            coordinates.all(|value| (0.0..=1.0).contains(value)),
            "coordinate is outside 0 to 1",
        )
    }
}

fn check_text(shape_type: ShapeType) -> impl FnOnce(&Option<String>, &()) -> garde::Result {
    move |text, _context| {
        check_condition(
            text.is_some() == (shape_type == ShapeType::Text),
            "text and type disagree",
        )
    }
}
