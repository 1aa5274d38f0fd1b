//! Embeds photos without holding them in memory, and while the pages are still being laid out.
//!
//! krilla keeps every image until the document is finished, twice over. It therefore receives a
//! placeholder for each photo: a 1 x 1 JPEG followed by the photo's index. Meanwhile a second
//! thread writes the real JPEGs to the output, as objects numbered from 1. Once krilla has
//! finished, its objects are renumbered so that references to a placeholder lead to its photo.
//! They are then written after the photos.

use std::collections::HashMap;
use std::io::{BufWriter, Write};
use std::sync::mpsc::{self, Sender};
use std::{mem, thread};

use krilla::image::Image;
use lopdf::{Document, Object, Stream, dictionary};
use uuid::Uuid;

use super::object_writer::ObjectWriter;
use crate::reports::model::{Photo, PhotoSize, RenderContext, RenderError};

const PLACEHOLDER_JPEG: &[u8] = include_bytes!("placeholder.jpg");
const WRITE_BUFFER_BYTES: usize = 64 * 1024;

#[derive(Default)]
pub struct PhotoPlaceholders<'a> {
    /// `None` in a document without photos.
    queue: Option<Sender<(&'a Photo, PhotoSize)>>,
    indexes: HashMap<(Uuid, PhotoSize), u32>,
}

impl<'a> PhotoPlaceholders<'a> {
    /// Has the photo written to the file, unless it already is, and returns its index.
    pub fn enqueue_photo(&mut self, photo: &'a Photo, size: PhotoSize) -> u32 {
        let next_index = self.indexes.len() as u32;
        *self.indexes.entry((photo.id, size)).or_insert_with(|| {
            let queue = self.queue.as_ref().expect("write_with_photos set a queue");
            // Sending fails only after a write error, which `write_with_photos` returns.
            queue.send((photo, size)).ok();
            next_index
        })
    }

    /// A photo that appears twice gets equal placeholders, which krilla stores once.
    pub fn create_placeholder(&mut self, photo: &'a Photo, size: PhotoSize) -> Image {
        let index = self.enqueue_photo(photo, size);
        let jpeg = [PLACEHOLDER_JPEG, &index.to_be_bytes()].concat();
        Image::from_jpeg(jpeg.into(), false).expect("placeholder.jpg is a valid JPEG")
    }
}

/// Writes the PDF that `create_pdf` returns, with photos instead of its placeholders. Progress is
/// that of the photos, and is reported only after `create_pdf` has returned.
pub fn write_with_photos<'a>(
    context: &RenderContext,
    output: &mut (dyn Write + Send),
    create_pdf: impl FnOnce(&mut PhotoPlaceholders<'a>) -> Result<Vec<u8>, RenderError>,
) -> Result<(), RenderError> {
    let mut writer = ObjectWriter::new(BufWriter::with_capacity(WRITE_BUFFER_BYTES, output))?;
    let document = thread::scope(|scope| -> Result<_, RenderError> {
        let (photo_sender, photo_receiver) = mpsc::channel();
        let (result_sender, result_receiver) = mpsc::channel();
        let writer = &mut writer;
        scope.spawn(move || {
            for (photo, size) in photo_receiver {
                let result = write_photo_object(writer, context, photo, size);
                let has_failed = result.is_err();
                if result_sender.send(result).is_err() || has_failed {
                    break;
                }
            }
        });

        let mut placeholders = PhotoPlaceholders {
            queue: Some(photo_sender),
            indexes: HashMap::new(),
        };
        let pdf = create_pdf(&mut placeholders)?;
        let photo_count = placeholders.indexes.len();
        drop(placeholders);
        let mut document = Document::load_mem(&pdf).map_err(RenderError::from_encoder)?;
        renumber_objects(&mut document, photo_count as u32);

        for (index, result) in result_receiver.into_iter().enumerate() {
            result?;
            context.report_progress(index + 1, photo_count);
        }
        Ok(document)
    })?;
    for object in document.objects.values() {
        writer.write_object(object)?;
    }
    Ok(writer.finish(document.trailer)?)
}

fn write_photo_object(
    writer: &mut ObjectWriter<impl Write>,
    context: &RenderContext,
    photo: &Photo,
    size: PhotoSize,
) -> Result<(), RenderError> {
    let jpeg = context.photos.read_jpeg(photo, size)?;
    let size = pinproof_imaging::read_jpeg_dimensions(&jpeg).map_err(RenderError::from_encoder)?;
    let properties = dictionary! {
        "Type" => "XObject",
        "Subtype" => "Image",
        "Width" => size.width,
        "Height" => size.height,
        "ColorSpace" => "DeviceRGB",
        "BitsPerComponent" => 8,
        "Filter" => "DCTDecode",
    };
    Ok(writer.write_object(&Stream::new(properties, jpeg.into()).into())?)
}

/// Removes the placeholders, numbers the other objects from `photo_count + 1`, and updates every
/// reference. References to the placeholder of photo `index` get the number `index + 1`.
fn renumber_objects(document: &mut Document, photo_count: u32) {
    let mut new_ids = HashMap::new();
    for (old_id, object) in mem::take(&mut document.objects) {
        if let Some(index) = parse_placeholder_index(&object) {
            new_ids.insert(old_id, (index + 1, 0));
        } else {
            let new_id = (photo_count + document.objects.len() as u32 + 1, 0);
            new_ids.insert(old_id, new_id);
            document.objects.insert(new_id, object);
        }
    }
    document.traverse_objects(|object| {
        if let Object::Reference(id) = object {
            *id = new_ids[&*id];
        }
    });
}

/// Returns `None` if `object` is not a placeholder.
fn parse_placeholder_index(object: &Object) -> Option<u32> {
    let content = &object.as_stream().ok()?.content;
    let index_bytes = content.strip_prefix(PLACEHOLDER_JPEG)?.try_into().ok()?;
    Some(u32::from_be_bytes(index_bytes))
}
