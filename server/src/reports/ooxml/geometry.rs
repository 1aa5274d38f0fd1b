/// Converts points to the integer units of Office Open XML.
pub trait Length {
    /// English Metric Units, for drawings.
    fn to_emu(&self) -> i64;
    /// Twentieths of a point, for Word's pages and tables.
    fn to_twips(&self) -> i64;
    /// Hundredths of a point, for text in drawings.
    fn to_centipoints(&self) -> i64;
}

impl Length for f64 {
    fn to_emu(&self) -> i64 {
        (self * 12_700.0).round() as i64
    }

    fn to_twips(&self) -> i64 {
        (self * 20.0).round() as i64
    }

    fn to_centipoints(&self) -> i64 {
        (self * 100.0).round() as i64
    }
}

/// A rectangle, positioned by its top left corner.
#[derive(Debug, Clone, Copy, Default)]
pub struct Frame {
    pub x: f64,
    pub y: f64,
    pub width: f64,
    pub height: f64,
}

impl Frame {
    pub const fn new(x: f64, y: f64, width: f64, height: f64) -> Self {
        Self {
            x,
            y,
            width,
            height,
        }
    }

    pub const fn from_size(width: f64, height: f64) -> Self {
        Self::new(0.0, 0.0, width, height)
    }

    pub fn get_right(&self) -> f64 {
        self.x + self.width
    }

    pub fn get_bottom(&self) -> f64 {
        self.y + self.height
    }

    pub const fn trim_top(self, length: f64) -> Self {
        Self::new(self.x, self.y + length, self.width, self.height - length)
    }

    /// The largest frame with the image's aspect ratio that fits, at this frame's top left corner.
    pub fn fit_image(self, pixel_width: u32, pixel_height: u32) -> Self {
        let (width, height) = (f64::from(pixel_width), f64::from(pixel_height));
        let scale = (self.width / width).min(self.height / height);
        Self::new(self.x, self.y, width * scale, height * scale)
    }

    pub fn center_in(self, bounds: Self) -> Self {
        Self {
            x: bounds.x + (bounds.width - self.width) / 2.0,
            y: bounds.y + (bounds.height - self.height) / 2.0,
            ..self
        }
    }
}
