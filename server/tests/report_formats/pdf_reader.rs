//! Reads back what a PDF draws.

use lopdf::content::Operation;
use lopdf::{Document, Object, ObjectId};

pub struct PdfFile {
    pub document: Document,
}

/// An image on a page. Lengths are points from the page's bottom left corner.
#[derive(Debug)]
pub struct PlacedImage {
    pub left: f32,
    pub bottom: f32,
    pub width: f32,
    pub height: f32,
    pub pixel_size: (i64, i64),
    pub bytes: Vec<u8>,
}

impl PlacedImage {
    pub fn contains_point(&self, (x, y): (f32, f32)) -> bool {
        (self.left..self.left + self.width).contains(&x)
            && (self.bottom..self.bottom + self.height).contains(&y)
    }

    pub fn overlaps(&self, other: &Self) -> bool {
        self.left < other.left + other.width
            && other.left < self.left + self.width
            && self.bottom < other.bottom + other.height
            && other.bottom < self.bottom + self.height
    }
}

impl PdfFile {
    pub fn parse(bytes: &[u8]) -> Self {
        let document = Document::load_mem(bytes).unwrap();
        assert!(document.xref_recovery.is_none(), "xref table is damaged");
        Self { document }
    }

    pub fn count_pages(&self) -> u32 {
        self.document.get_pages().len() as u32
    }

    /// The text of each glyph run on a page, in drawing order. `page_number` starts at 1.
    pub fn list_lines(&self, page_number: u32) -> Vec<String> {
        let text = self.document.extract_text(&[page_number]).unwrap();
        text.lines().map(|line| line.trim().to_owned()).collect()
    }

    pub fn list_all_lines(&self) -> Vec<String> {
        let page_numbers = 1..=self.count_pages();
        page_numbers
            .flat_map(|page| self.list_lines(page))
            .collect()
    }

    pub fn get_page_size(&self, page_number: u32) -> (f32, f32) {
        let page = self.document.get_dictionary(self.get_page_id(page_number));
        let media_box = page.unwrap().get(b"MediaBox").unwrap().as_array().unwrap();
        let [_, _, width, height] = parse_numbers(media_box);
        (width, height)
    }

    pub fn list_images(&self, page_number: u32) -> Vec<PlacedImage> {
        let page = self.document.get_dictionary(self.get_page_id(page_number));
        let resources = self
            .document
            .get_dict_in_dict(page.unwrap(), b"Resources")
            .unwrap();
        let operations = self.list_operations(page_number);
        let pairs = operations
            .windows(2)
            .filter(|pair| pair[1].operator == "Do");
        pairs
            .map(|pair| {
                let [width, _, _, height, left, bottom] = parse_numbers(&pair[0].operands);
                let objects = self
                    .document
                    .get_dict_in_dict(resources, b"XObject")
                    .unwrap();
                let image =
                    objects.get_deref(pair[1].operands[0].as_name().unwrap(), &self.document);
                let image = image.unwrap().as_stream().unwrap();
                let get_integer = |key: &[u8]| image.dict.get(key).unwrap().as_i64().unwrap();
                PlacedImage {
                    left,
                    bottom,
                    width,
                    height,
                    pixel_size: (get_integer(b"Width"), get_integer(b"Height")),
                    bytes: image.content.clone(),
                }
            })
            .collect()
    }

    /// The start of each glyph run's baseline, in the coordinates of `PlacedImage`.
    pub fn list_text_origins(&self, page_number: u32) -> Vec<(f32, f32)> {
        let (_, page_height) = self.get_page_size(page_number);
        let matrices = self.list_operands::<6>(page_number, "Tm").into_iter();
        matrices.map(|[.., x, y]| (x, page_height - y)).collect()
    }

    pub fn list_fill_colors(&self, page_number: u32) -> Vec<[u8; 3]> {
        let colors = self.list_operands::<3>(page_number, "rg").into_iter();
        let convert_channel = |channel: f32| (channel * 255.0).round() as u8;
        colors.map(|color| color.map(convert_channel)).collect()
    }

    /// The page number that each link on a page leads to.
    pub fn list_link_targets(&self, page_number: u32) -> Vec<u32> {
        let page_numbers = self.document.get_pages();
        let links = self
            .document
            .get_page_annotations(self.get_page_id(page_number));
        (links.unwrap().into_iter())
            .map(|link| {
                let destination = link.get_deref(b"Dest", &self.document).unwrap();
                let page_id = destination.as_array().unwrap()[0].as_reference().unwrap();
                *page_numbers
                    .iter()
                    .find(|(_, id)| **id == page_id)
                    .unwrap()
                    .0
            })
            .collect()
    }

    fn list_operands<const N: usize>(&self, page_number: u32, operator: &str) -> Vec<[f32; N]> {
        (self.list_operations(page_number).into_iter())
            .filter(|operation| operation.operator == operator)
            .map(|operation| parse_numbers(&operation.operands))
            .collect()
    }

    fn list_operations(&self, page_number: u32) -> Vec<Operation> {
        let content = (self.document).get_and_decode_page_content(self.get_page_id(page_number));
        content.unwrap().operations
    }

    fn get_page_id(&self, page_number: u32) -> ObjectId {
        self.document.get_pages()[&page_number]
    }
}

fn parse_numbers<const N: usize>(objects: &[Object]) -> [f32; N] {
    std::array::from_fn(|index| objects[index].as_float().unwrap())
}
