//! Renders a report and reads the parts of the resulting package. Names omit their XML prefix.

use std::collections::BTreeMap;
use std::io::{Cursor, Read};

use pinproof_server::reports::model::{PhotoSource, Report};
use pinproof_server::reports::{docx::render_docx, pptx::render_pptx, xlsx::render_xlsx};
use roxmltree::{Document, Node};
use zip::ZipArchive;

use crate::fixtures::{FakePhotoSource, render_report};

#[derive(Debug, Clone, Copy)]
pub enum Format {
    Docx,
    Pptx,
    Xlsx,
}

impl Format {
    pub const ALL: [Self; 3] = [Self::Docx, Self::Pptx, Self::Xlsx];

    pub fn render(self, report: &Report) -> OfficeFile {
        self.render_with_photos(report, &FakePhotoSource::default())
    }

    pub fn render_with_photos(self, report: &Report, photos: &dyn PhotoSource) -> OfficeFile {
        let (file, extension) = match self {
            Self::Docx => (render_report(render_docx, report, photos), "docx"),
            Self::Pptx => (render_report(render_pptx, report, photos), "pptx"),
            Self::Xlsx => (render_report(render_xlsx, report, photos), "xlsx"),
        };
        let mut archive = ZipArchive::new(Cursor::new(&file.bytes)).unwrap();
        let paths: Vec<String> = archive
            .file_names()
            .map(|name| name.unwrap().into())
            .collect();
        let parts = paths.into_iter().map(|path| {
            let mut content = Vec::new();
            let mut part = archive.by_name(&path).unwrap();
            part.read_to_end(&mut content).unwrap();
            (path, content)
        });
        OfficeFile {
            parts: parts.collect(),
            bytes: file.bytes,
            extension,
        }
    }
}

pub struct OfficeFile {
    pub bytes: Vec<u8>,
    pub extension: &'static str,
    pub parts: BTreeMap<String, Vec<u8>>,
}

impl OfficeFile {
    /// Panics if the part is missing or is not well-formed XML.
    pub fn parse_part(&self, path: &str) -> Document<'_> {
        Document::parse(str::from_utf8(&self.parts[path]).unwrap()).unwrap()
    }

    pub fn parse_all_parts(&self) -> Vec<Document<'_>> {
        let paths = self.parts.keys().filter(|path| path.ends_with(".xml"));
        paths.map(|path| self.parse_part(path)).collect()
    }

    /// The text of every paragraph and spreadsheet string, in all parts.
    pub fn list_texts(&self) -> Vec<String> {
        let parts = self.parse_all_parts();
        let roots = parts.iter().map(Document::root);
        roots
            .flat_map(|root| [list_texts(root, "p"), list_texts(root, "si")].concat())
            .collect()
    }

    pub fn contains_media(&self, file: &[u8]) -> bool {
        self.parts.values().any(|content| content == file)
    }
}

pub fn find_all<'a>(root: Node<'a, 'a>, name: &'a str) -> impl Iterator<Item = Node<'a, 'a>> {
    (root.descendants()).filter(move |node| node.tag_name().name() == name)
}

pub fn get_attribute<'a>(node: Node<'a, 'a>, name: &str) -> Option<&'a str> {
    let attribute = node.attributes().find(|attribute| attribute.name() == name);
    attribute.map(|attribute| attribute.value())
}

pub fn list_attributes(root: Node, element_name: &str, attribute_name: &str) -> Vec<String> {
    let elements = find_all(root, element_name);
    let values = elements.filter_map(|element| get_attribute(element, attribute_name));
    values.map(String::from).collect()
}

pub fn list_numbers(root: Node, element_name: &str, attribute_name: &str) -> Vec<f64> {
    let values = list_attributes(root, element_name, attribute_name);
    values.iter().map(|value| value.parse().unwrap()).collect()
}

/// The visible text below `node`, with each run of whitespace reduced to one space.
pub fn get_text(node: Node) -> String {
    let text: String = find_all(node, "t").filter_map(|run| run.text()).collect();
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

pub fn list_texts(root: Node, element_name: &str) -> Vec<String> {
    let texts = find_all(root, element_name).map(get_text);
    texts.filter(|text| !text.is_empty()).collect()
}
