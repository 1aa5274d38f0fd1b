//! Embeds photos without holding them in memory.
//!
//! krilla keeps every image until the document is finished, twice over. It therefore receives a
//! placeholder for each photo: a 1 x 1 JPEG followed by the photo's index. After krilla's output,
//! an incremental update (ISO 32000-1, 7.5.6) redefines each placeholder's object as the real
//! JPEG, one photo at a time, and a second cross-reference section points to the new definitions.

use std::collections::HashMap;
use std::fs::File;
use std::io::{BufWriter, Seek, Write};
use std::sync::mpsc;
use std::thread;

use krilla::image::Image;
use lopdf::{Document, LoadOptions, Object, ObjectId};
use uuid::Uuid;

use crate::reports::model::{Photo, PhotoSize, RenderContext, RenderError};

const PLACEHOLDER_JPEG: &[u8] = include_bytes!("placeholder.jpg");
/// How many photos are read from storage while an earlier one is written.
const READ_AHEAD_COUNT: usize = 8;

#[derive(Default)]
pub struct PhotoPlaceholders<'a> {
    photos: Vec<(&'a Photo, PhotoSize)>,
    indexes: HashMap<(Uuid, PhotoSize), u32>,
}

impl<'a> PhotoPlaceholders<'a> {
    /// A photo that appears twice gets equal placeholders, which krilla stores once.
    pub fn create_placeholder(&mut self, photo: &'a Photo, size: PhotoSize) -> Image {
        let index = self.indexes.entry((photo.id, size)).or_insert_with(|| {
            self.photos.push((photo, size));
            self.photos.len() as u32 - 1
        });
        let jpeg = [PLACEHOLDER_JPEG, &index.to_be_bytes()].concat();
        Image::from_jpeg(jpeg.into(), false).expect("placeholder.jpg is a valid JPEG")
    }

    /// Writes `pdf`, which is krilla's output, and then the update that replaces its placeholders.
    pub fn write_with_photos(
        &self,
        pdf: Vec<u8>,
        context: &RenderContext,
        file: &mut File,
    ) -> Result<(), RenderError> {
        file.write_all(&pdf)?;
        if self.photos.is_empty() {
            return Ok(());
        }
        let options = LoadOptions::with_filter(reduce_to_placeholder_index);
        let document =
            Document::load_mem_with_options(&pdf, options).map_err(RenderError::from_encoder)?;
        drop(pdf);

        let mut output = BufWriter::new(file);
        let mut cross_references = String::new();
        thread::scope(|scope| {
            let (sender, receiver) = mpsc::sync_channel(READ_AHEAD_COUNT);
            let objects = &document.objects;
            scope.spawn(move || {
                objects.iter().try_for_each(|(&(object_number, _), index)| {
                    let index = index.as_i64().expect("the filter keeps only indexes");
                    let (photo, size) = self.photos[index as usize];
                    sender.send((object_number, context.photos.read_jpeg(photo, size)))
                })
            });
            for (written_count, (object_number, jpeg)) in receiver.into_iter().enumerate() {
                writeln!(output)?;
                let offset = output.stream_position()?;
                cross_references += &format!("{object_number} 1\n{offset:010} 00000 n \n");
                write_image_object(&mut output, object_number, &jpeg?)?;
                context.report_progress(written_count + 1, self.photos.len());
            }
            Ok::<_, RenderError>(())
        })?;

        writeln!(output)?;
        let offset = output.stream_position()?;
        let trailer = format_trailer(&document).map_err(RenderError::from_encoder)?;
        writeln!(output, "xref\n{cross_references}trailer\n{trailer}")?;
        writeln!(output, "startxref\n{offset}\n%%EOF")?;
        Ok(output.flush()?)
    }
}

/// A lopdf load filter that discards every object but the placeholders, and keeps their indexes.
fn reduce_to_placeholder_index(id: ObjectId, object: &mut Object) -> Option<(ObjectId, Object)> {
    let content = &object.as_stream().ok()?.content;
    let index_bytes = content.strip_prefix(PLACEHOLDER_JPEG)?.try_into().ok()?;
    *object = Object::Integer(u32::from_be_bytes(index_bytes).into());
    Some((id, object.clone()))
}

fn write_image_object(
    output: &mut impl Write,
    object_number: u32,
    jpeg: &[u8],
) -> Result<(), RenderError> {
    let size = pinproof_imaging::read_jpeg_dimensions(jpeg).map_err(RenderError::from_encoder)?;
    let (width, height, length) = (size.width, size.height, jpeg.len());
    writeln!(
        output,
        "{object_number} 0 obj\n<</Type/XObject/Subtype/Image/Width {width}/Height {height}\
         /ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode/Length {length}>>\nstream"
    )?;
    output.write_all(jpeg)?;
    Ok(write!(output, "\nendstream\nendobj")?)
}

/// An update's trailer repeats the original's entries, and adds the original's `xref` offset.
fn format_trailer(document: &Document) -> lopdf::Result<String> {
    let trailer = &document.trailer;
    let size = trailer.get(b"Size")?.as_i64()?;
    let (root, _) = trailer.get(b"Root")?.as_reference()?;
    let (info, _) = trailer.get(b"Info")?.as_reference()?;
    let mut ids = String::new();
    for id in trailer.get(b"ID")?.as_array()? {
        ids += &format!("<{}>", hex::encode(id.as_str()?));
    }
    let previous_offset = document.xref_start;
    Ok(format!(
        "<</Size {size}/Root {root} 0 R/Info {info} 0 R/ID[{ids}]/Prev {previous_offset}>>"
    ))
}
