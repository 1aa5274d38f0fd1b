//! Embeds photos without holding them in memory, and while the pages are still being laid out.
//!
//! krilla keeps every image until the document is finished, twice over. It therefore receives a
//! placeholder for each photo: a 1 x 1 JPEG followed by the photo's index. Meanwhile a second
//! thread writes the real JPEGs to the file, as objects whose numbers are left blank. Once krilla
//! has finished, each photo gets its placeholder's number. krilla's other objects follow the
//! photos, and a new cross-reference table (ISO 32000-1, 7.5.4) gives the offsets of both.

use std::collections::{BTreeMap, HashMap};
use std::fs::File;
use std::io::{BufWriter, Seek, Write};
use std::os::unix::fs::FileExt;
use std::sync::mpsc::{self, Sender};
use std::thread;

use krilla::image::Image;
use lopdf::xref::XrefEntry;
use lopdf::{Document, LoadOptions, Object, ObjectId};
use uuid::Uuid;

use crate::reports::model::{Photo, PhotoSize, RenderContext, RenderError};

const PLACEHOLDER_JPEG: &[u8] = include_bytes!("placeholder.jpg");
/// The version that krilla writes, and a comment that marks the file as binary.
const FILE_HEADER: &[u8] = b"%PDF-1.7\n%\x80\x80\x80\x80\n";
const BLANK_OBJECT_NUMBER: &str = "          ";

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
    mut file: &File,
    create_pdf: impl FnOnce(&mut PhotoPlaceholders<'a>) -> Result<Vec<u8>, RenderError>,
) -> Result<(), RenderError> {
    file.write_all(FILE_HEADER)?;
    thread::scope(|scope| {
        let (photo_sender, photo_receiver) = mpsc::channel();
        let (offset_sender, offset_receiver) = mpsc::channel();
        scope.spawn(move || {
            for (photo, size) in photo_receiver {
                let result = write_photo_object(file, context, photo, size);
                let has_failed = result.is_err();
                if offset_sender.send(result).is_err() || has_failed {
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
        let options = LoadOptions::with_filter(reduce_to_placeholder_index);
        let document =
            Document::load_mem_with_options(&pdf, options).map_err(RenderError::from_encoder)?;

        let mut photo_offsets = Vec::new();
        for offset in offset_receiver {
            photo_offsets.push(offset?);
            context.report_progress(photo_offsets.len(), photo_count);
        }
        write_document(file, &pdf, &document, &photo_offsets)
    })
}

/// Returns the object's offset.
fn write_photo_object(
    mut file: &File,
    context: &RenderContext,
    photo: &Photo,
    size: PhotoSize,
) -> Result<u64, RenderError> {
    let jpeg = context.photos.read_jpeg(photo, size)?;
    let size = pinproof_imaging::read_jpeg_dimensions(&jpeg).map_err(RenderError::from_encoder)?;
    let (width, height, length) = (size.width, size.height, jpeg.len());
    let header = format!(
        "{BLANK_OBJECT_NUMBER} 0 obj\n<</Type/XObject/Subtype/Image/Width {width}/Height {height}\
         /ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode/Length {length}>>\nstream\n"
    );
    let offset = file.stream_position()?;
    file.write_all(&[header.as_bytes(), &jpeg, b"\nendstream\nendobj\n"].concat())?;
    Ok(offset)
}

/// A lopdf load filter that discards every object but the placeholders, and keeps their indexes.
fn reduce_to_placeholder_index(id: ObjectId, object: &mut Object) -> Option<(ObjectId, Object)> {
    let content = &object.as_stream().ok()?.content;
    let index_bytes = content.strip_prefix(PLACEHOLDER_JPEG)?.try_into().ok()?;
    *object = Object::Integer(u32::from_be_bytes(index_bytes).into());
    Some((id, object.clone()))
}

/// Numbers the photos, and appends the other objects of `pdf` and the cross-reference table.
fn write_document(
    mut file: &File,
    pdf: &[u8],
    document: &Document,
    photo_offsets: &[u64],
) -> Result<(), RenderError> {
    let mut end_offset = file.stream_position()?;
    let mut output = BufWriter::new(file);
    let mut offsets_by_number = BTreeMap::new();
    for (number, bytes) in split_objects(pdf, document) {
        if let Some(&Object::Integer(photo_index)) = document.objects.get(&(number, 0)) {
            let offset = photo_offsets[photo_index as usize];
            file.write_all_at(number.to_string().as_bytes(), offset)?;
            offsets_by_number.insert(number, offset);
        } else {
            output.write_all(bytes)?;
            offsets_by_number.insert(number, end_offset);
            end_offset += bytes.len() as u64;
        }
    }

    // krilla numbers its objects from 1 without gaps.
    let entry_count = offsets_by_number.len() + 1;
    writeln!(output, "xref\n0 {entry_count}\n0000000000 65535 f ")?;
    for offset in offsets_by_number.values() {
        writeln!(output, "{offset:010} 00000 n ")?;
    }
    let trailer = format_trailer(document).map_err(RenderError::from_encoder)?;
    writeln!(output, "trailer\n{trailer}\nstartxref\n{end_offset}\n%%EOF")?;
    Ok(output.flush()?)
}

/// Returns the number and the bytes of each object. An object ends where the next one starts.
fn split_objects<'a>(pdf: &'a [u8], document: &Document) -> Vec<(u32, &'a [u8])> {
    let mut starts: Vec<_> = (document.reference_table.entries.iter())
        .filter_map(|(&number, entry)| match *entry {
            XrefEntry::Normal { offset, .. } => Some((offset as usize, number)),
            _ => None,
        })
        .collect();
    starts.sort_unstable();
    let next_starts = starts.iter().skip(1).map(|&(start, _)| start);
    (starts.iter().zip(next_starts.chain([document.xref_start])))
        .map(|(&(start, number), end)| (number, &pdf[start..end]))
        .collect()
}

fn format_trailer(document: &Document) -> lopdf::Result<String> {
    let trailer = &document.trailer;
    let size = trailer.get(b"Size")?.as_i64()?;
    let (root, _) = trailer.get(b"Root")?.as_reference()?;
    let (info, _) = trailer.get(b"Info")?.as_reference()?;
    let mut ids = String::new();
    for id in trailer.get(b"ID")?.as_array()? {
        ids += &format!("<{}>", hex::encode(id.as_str()?));
    }
    Ok(format!(
        "<</Size {size}/Root {root} 0 R/Info {info} 0 R/ID[{ids}]>>"
    ))
}
