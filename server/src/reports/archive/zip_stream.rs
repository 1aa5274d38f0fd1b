//! Encodes a ZIP file as the client reads it, with one photo in memory at a time.

use std::io::{self, Write};
use std::sync::{Arc, Mutex};
use std::vec;

use bytes::Bytes;
use chrono::{Datelike, NaiveDateTime, Timelike};
use futures_util::{Stream, TryStreamExt, stream};
use tokio::task::spawn_blocking;
use zip::result::ZipResult;
use zip::write::{SimpleFileOptions, StreamWriter};
use zip::{CompressionMethod, DateTime, ZipWriter};

use super::files::{ArchiveFile, FileSource};
use crate::error::{ApiError, ApiResult, BoxError};
use crate::storage::{Storage, StorageError};

/// An error ends the stream before the central directory, so the download visibly fails.
pub fn stream_zip(
    storage: Storage,
    files: Vec<ArchiveFile>,
    modified_at: NaiveDateTime,
) -> ApiResult<impl Stream<Item = Result<Vec<u8>, BoxError>>> {
    let output = SharedBuffer::default();
    let encoder = Encoder {
        storage,
        remaining_files: files.into_iter(),
        options: SimpleFileOptions::default().last_modified_time(convert_time(modified_at)?),
        zip: Box::new(ZipWriter::new_stream(output.clone())),
    };
    let chunks = stream::try_unfold(Some(encoder), move |encoder| {
        let output = output.clone();
        async move {
            let Some(encoder) = encoder else {
                return Ok(None);
            };
            let next_encoder = encoder.write_next_file().await?;
            Ok(Some((output.take_bytes(), next_encoder)))
        }
    });
    Ok(chunks
        .inspect_err(|error: &BoxError| tracing::error!(%error, "streaming an archive failed")))
}

struct Encoder {
    storage: Storage,
    remaining_files: vec::IntoIter<ArchiveFile>,
    options: SimpleFileOptions,
    zip: Box<ZipWriter<StreamWriter<SharedBuffer>>>,
}

impl Encoder {
    /// After the last file, writes the central directory and returns `None`.
    async fn write_next_file(mut self) -> Result<Option<Self>, BoxError> {
        let Some(file) = self.remaining_files.next() else {
            self.zip.finish()?;
            return Ok(None);
        };
        let (bytes, method) = match file.source {
            FileSource::Text(text) => (Bytes::from(text), CompressionMethod::Deflated),
            FileSource::StorageKey(key) => match self.storage.get_bytes(&key).await {
                // One lost photo must not block the rest. The manifest still names it.
                Err(StorageError::NotFound(_)) => {
                    tracing::error!(key, "archive omits a photo that is missing from storage");
                    return Ok(Some(self));
                }
                result => (result?, CompressionMethod::Stored),
            },
        };
        let writing = spawn_blocking(move || -> ZipResult<_> {
            (self.zip).start_file(file.path, self.options.compression_method(method))?;
            self.zip.write_all(&bytes)?;
            Ok(self)
        });
        Ok(Some(writing.await??))
    }
}

/// Lets the stream take the bytes that `ZipWriter`, which owns its output, has written so far.
#[derive(Clone, Default)]
struct SharedBuffer(Arc<Mutex<Vec<u8>>>);

impl SharedBuffer {
    fn take_bytes(&self) -> Vec<u8> {
        std::mem::take(&mut self.0.lock().expect("no holder of the lock panics"))
    }
}

impl Write for SharedBuffer {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        (self.0.lock().expect("no holder of the lock panics")).write(bytes)
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

fn convert_time(time: NaiveDateTime) -> ApiResult<DateTime> {
    let [month, day, hour, minute] =
        [time.month(), time.day(), time.hour(), time.minute()].map(|part| part as u8);
    DateTime::from_date_and_time(time.year() as u16, month, day, hour, minute, 0)
        .map_err(ApiError::internal)
}
