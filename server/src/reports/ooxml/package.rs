//! Streams the ZIP container of a Word or PowerPoint file (ECMA-376 part 2), one part at a time.

use std::collections::HashSet;
use std::io::{BufWriter, Write};

use askama::Template;
use zip::write::SimpleFileOptions;
use zip::{CompressionMethod, ZipWriter};

use crate::reports::model::{Color, PhotoSource, RenderError, Report, Severity, SeverityColors};

use super::FONT_FAMILY;
use super::picture::Media;
use super::seekable_buffer::SeekableBuffer;

const BUFFER_BYTES: usize = 64 * 1024;
/// XML is a small share of a report's size, so compression favors speed.
const XML_COMPRESSION_LEVEL: i64 = 2;

/// A link from one part to another.
pub struct Relationship {
    id: String,
    /// The last segment of the relationship type's URI.
    kind: &'static str,
    /// Relative to the directory of the source part, or a URL.
    target: String,
}

impl Relationship {
    pub fn new(id: impl Into<String>, kind: &'static str, target: impl Into<String>) -> Self {
        Self {
            id: id.into(),
            kind,
            target: target.into(),
        }
    }

    /// The target of a part's only hyperlink.
    pub fn from_url(url: &str) -> Self {
        Self::new("link", "hyperlink", url)
    }

    pub fn from_media(media: Media, media_directory: &str) -> Self {
        let target = format!("{media_directory}/{}", media.get_file_name());
        Self::new(media.get_relationship_id(), "image", target)
    }
}

pub struct Package<'a> {
    zip: ZipWriter<SeekableBuffer<&'a mut dyn Write>>,
    /// `word` or `ppt`. The paths that the methods take are relative to it.
    root_directory: &'static str,
    photos: &'a dyn PhotoSource,
    content_types: Vec<(String, &'static str)>,
    media_file_names: HashSet<String>,
}

impl<'a> Package<'a> {
    pub fn new(
        output: &'a mut dyn Write,
        root_directory: &'static str,
        photos: &'a dyn PhotoSource,
    ) -> Self {
        let mut zip = ZipWriter::new(SeekableBuffer::new(output));
        zip.set_flush_on_finish_file(true);
        Self {
            zip,
            root_directory,
            photos,
            content_types: Vec::new(),
            media_file_names: HashSet::new(),
        }
    }

    /// `content_type` omits the prefix `application/vnd.openxmlformats-officedocument.` and the
    /// suffix `+xml`.
    pub fn write_part(
        &mut self,
        path: &str,
        content_type: &'static str,
        part: &impl Template,
        relationships: &[Relationship],
    ) -> Result<(), RenderError> {
        let path = format!("{}/{path}", self.root_directory);
        self.write_xml(&path, part)?;
        if !relationships.is_empty() {
            let (directory, file_name) = path.rsplit_once('/').expect("path contains a slash");
            let relationships_path = format!("{directory}/_rels/{file_name}.rels");
            self.write_xml(&relationships_path, &RelationshipsPart { relationships })?;
        }
        self.content_types.push((path, content_type));
        Ok(())
    }

    /// Copies an image into `media/`, unless it is already there.
    pub fn write_media(&mut self, media: Media) -> Result<(), RenderError> {
        let file_name = media.get_file_name();
        let path = format!("{}/media/{file_name}", self.root_directory);
        if !self.media_file_names.insert(file_name) {
            return Ok(());
        }
        let options = SimpleFileOptions::default().compression_method(CompressionMethod::Stored);
        (self.zip.start_file(path, options)).map_err(RenderError::from_encoder)?;
        let bytes: &[u8] = match media {
            Media::Logo(logo) => &logo.png,
            Media::QrCode(png) => png,
            Media::Photo(photo, size) => &self.photos.read_jpeg(photo, size)?,
        };
        Ok(self.zip.write_all(bytes)?)
    }

    /// Adds `theme/theme1.xml` and the parts that every package has, then closes the archive.
    pub fn finish(mut self, report: &Report, main_part_path: &str) -> Result<(), RenderError> {
        self.write_part("theme/theme1.xml", "theme", &ThemePart::new(report), &[])?;
        self.write_xml("docProps/core.xml", &CorePropertiesPart { report })?;
        let main_part_path = format!("{}/{main_part_path}", self.root_directory);
        self.write_xml("_rels/.rels", &RootRelationshipsPart { main_part_path })?;
        let content_types = std::mem::take(&mut self.content_types);
        self.write_xml("[Content_Types].xml", &ContentTypesPart { content_types })?;
        let mut output = self.zip.finish().map_err(RenderError::from_encoder)?;
        Ok(output.flush()?)
    }

    fn write_xml(&mut self, path: &str, part: &impl Template) -> Result<(), RenderError> {
        let options = SimpleFileOptions::default()
            .compression_method(CompressionMethod::Deflated)
            .compression_level(Some(XML_COMPRESSION_LEVEL));
        (self.zip.start_file(path, options)).map_err(RenderError::from_encoder)?;
        // A template makes many small writes, and each call into the compressor has a fixed cost.
        let mut buffer = BufWriter::with_capacity(BUFFER_BYTES, &mut self.zip);
        Template::write_into(part, &mut buffer)?;
        buffer.into_inner().map_err(|error| error.into_error())?;
        Ok(())
    }
}

#[derive(Template)]
#[template(path = "ooxml/relationships.xml")]
struct RelationshipsPart<'a> {
    relationships: &'a [Relationship],
}

#[derive(Template)]
#[template(path = "ooxml/root_relationships.xml")]
struct RootRelationshipsPart {
    main_part_path: String,
}

#[derive(Template)]
#[template(path = "ooxml/content_types.xml")]
struct ContentTypesPart {
    content_types: Vec<(String, &'static str)>,
}

#[derive(Template)]
#[template(path = "ooxml/core_properties.xml")]
struct CorePropertiesPart<'a> {
    report: &'a Report,
}

#[derive(Template)]
#[template(path = "ooxml/theme.xml")]
struct ThemePart {
    /// Every slot of the color scheme, in the order of the schema.
    colors: [(&'static str, Color); 12],
}

impl ThemePart {
    fn new(report: &Report) -> Self {
        let primary_color = report.template.primary_color;
        let heading_color = primary_color.darken_for_text();
        let get_solid_color = |severity| SeverityColors::from(Some(severity)).solid;
        let colors = [
            ("dk1", Color::TEXT),
            ("lt1", Color::WHITE),
            ("dk2", heading_color),
            ("lt2", Color::FILL),
            ("accent1", primary_color),
            ("accent2", get_solid_color(Severity::High)),
            ("accent3", get_solid_color(Severity::Medium)),
            ("accent4", get_solid_color(Severity::Low)),
            ("accent5", Color::SECONDARY_TEXT),
            ("accent6", Color::DIVIDER),
            ("hlink", heading_color),
            ("folHlink", heading_color),
        ];
        Self { colors }
    }
}
