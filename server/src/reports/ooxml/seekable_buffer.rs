//! Lets a ZIP writer, which seeks back to complete each entry's header, use an append-only output.

use std::io::{self, Cursor, ErrorKind, Read, Seek, SeekFrom, Write};

/// Keeps written bytes in memory until `flush`. Seeking to a flushed byte fails.
pub struct SeekableBuffer<W> {
    output: W,
    flushed_byte_count: u64,
    buffer: Cursor<Vec<u8>>,
}

impl<W> SeekableBuffer<W> {
    pub fn new(output: W) -> Self {
        Self {
            output,
            flushed_byte_count: 0,
            buffer: Cursor::default(),
        }
    }
}

impl<W: Write> Write for SeekableBuffer<W> {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        self.buffer.write(bytes)
    }

    /// Also moves the position to the end.
    fn flush(&mut self) -> io::Result<()> {
        let bytes = self.buffer.get_mut();
        self.output.write_all(bytes)?;
        self.flushed_byte_count += bytes.len() as u64;
        bytes.clear();
        self.buffer.set_position(0);
        self.output.flush()
    }
}

impl<W> Seek for SeekableBuffer<W> {
    fn seek(&mut self, position: SeekFrom) -> io::Result<u64> {
        let buffer_position = match position {
            SeekFrom::Start(offset) if offset < self.flushed_byte_count => {
                let message = format!("cannot seek to offset {offset}, which is already flushed");
                return Err(io::Error::new(ErrorKind::InvalidInput, message));
            }
            SeekFrom::Start(offset) => SeekFrom::Start(offset - self.flushed_byte_count),
            relative_position => relative_position,
        };
        Ok(self.flushed_byte_count + self.buffer.seek(buffer_position)?)
    }
}

/// `ZipWriter::set_flush_on_finish_file` requires `Read`.
impl<W> Read for SeekableBuffer<W> {
    fn read(&mut self, bytes: &mut [u8]) -> io::Result<usize> {
        self.buffer.read(bytes)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_flushed_buffer(content: &[u8]) -> SeekableBuffer<Vec<u8>> {
        let mut buffer = SeekableBuffer::new(Vec::new());
        buffer.write_all(content).unwrap();
        buffer.flush().unwrap();
        buffer
    }

    #[test]
    fn overwrites_unflushed_bytes() {
        let mut buffer = create_flushed_buffer(b"first ");
        buffer.write_all(b"??cond").unwrap();

        buffer.seek(SeekFrom::Start(6)).unwrap();
        buffer.write_all(b"se").unwrap();
        buffer.flush().unwrap();

        assert_eq!(buffer.output, b"first second");
    }

    #[test]
    fn includes_flushed_bytes_in_position() {
        let mut buffer = create_flushed_buffer(b"first ");

        buffer.write_all(b"second").unwrap();

        assert_eq!(buffer.stream_position().unwrap(), 12);
    }

    #[test]
    fn rejects_seek_to_flushed_byte() {
        let mut buffer = create_flushed_buffer(b"first ");

        let error = buffer.seek(SeekFrom::Start(5)).unwrap_err();

        assert_eq!(error.kind(), ErrorKind::InvalidInput);
    }
}
