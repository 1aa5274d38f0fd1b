//! Text styles. All lengths in the PDF renderer are in points.

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum Typeface {
    Regular,
    SemiBold,
    Display,
}

#[derive(Debug, Clone, Copy)]
pub struct TextStyle {
    pub typeface: Typeface,
    pub size: f32,
    pub line_height: f32,
}

impl TextStyle {
    pub const COVER_TITLE: Self = Self::new(Typeface::Display, 30.0, 36.0);
    pub const LONG_COVER_TITLE: Self = Self::new(Typeface::Display, 21.0, 27.0);
    pub const SECTION_HEADING: Self = Self::new(Typeface::Display, 15.0, 20.0);
    pub const COUNT: Self = Self::new(Typeface::SemiBold, 22.0, 26.0);
    pub const TITLE: Self = Self::new(Typeface::SemiBold, 12.0, 16.0);
    pub const COVER_VALUE: Self = Self::new(Typeface::SemiBold, 10.5, 14.0);
    pub const BODY: Self = Self::new(Typeface::Regular, 9.5, 14.0);
    pub const STRONG: Self = Self::new(Typeface::SemiBold, 9.5, 14.0);
    pub const LABEL: Self = Self::new(Typeface::Regular, 8.0, 11.0);
    pub const STRONG_LABEL: Self = Self::new(Typeface::SemiBold, 8.0, 11.0);
    pub const MARKER: Self = Self::new(Typeface::SemiBold, 7.0, 10.0);
    pub const LONG_MARKER: Self = Self::new(Typeface::SemiBold, 5.0, 10.0);

    const fn new(typeface: Typeface, size: f32, line_height: f32) -> Self {
        Self {
            typeface,
            size,
            line_height,
        }
    }
}
