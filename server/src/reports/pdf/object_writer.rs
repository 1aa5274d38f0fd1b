//! Writes a PDF's file structure (ISO 32000-1, 7.5) one object at a time, without seeking.

use std::io::{self, Write};

use lopdf::{Dictionary, Object, Writer};

/// The version that krilla writes, and a comment that marks the file as binary.
const FILE_HEADER: &[u8] = b"%PDF-1.7\n%\x80\x80\x80\x80\n";

pub struct ObjectWriter<W> {
    output: W,
    end_offset: usize,
    object_offsets: Vec<usize>,
    /// Reused for each object.
    buffer: Vec<u8>,
}

impl<W: Write> ObjectWriter<W> {
    pub fn new(mut output: W) -> io::Result<Self> {
        output.write_all(FILE_HEADER)?;
        Ok(Self {
            output,
            end_offset: FILE_HEADER.len(),
            object_offsets: Vec::new(),
            buffer: Vec::new(),
        })
    }

    /// Objects are numbered from 1, in the order of the calls.
    pub fn write_object(&mut self, object: &Object) -> io::Result<()> {
        self.object_offsets.push(self.end_offset);
        self.buffer.clear();
        writeln!(self.buffer, "{} 0 obj", self.object_offsets.len())?;
        Writer::write_object(&mut self.buffer, object)?;
        writeln!(self.buffer, "\nendobj")?;
        self.end_offset += self.buffer.len();
        self.output.write_all(&self.buffer)
    }

    /// Writes the cross-reference table, and `trailer` with the table's size.
    pub fn finish(self, mut trailer: Dictionary) -> io::Result<()> {
        let mut output = self.output;
        let entry_count = self.object_offsets.len() + 1;
        writeln!(output, "xref\n0 {entry_count}\n0000000000 65535 f ")?;
        for offset in self.object_offsets {
            writeln!(output, "{offset:010} 00000 n ")?;
        }
        trailer.set("Size", entry_count as i64);
        writeln!(output, "trailer")?;
        Writer::write_object(&mut output, &trailer.into())?;
        writeln!(output, "\nstartxref\n{}\n%%EOF", self.end_offset)?;
        output.flush()
    }
}

#[cfg(test)]
mod tests {
    use lopdf::{Document, dictionary};

    use super::*;

    #[test]
    fn writes_cross_reference_table_that_locates_each_object() {
        let objects = [
            Object::from(dictionary! { "Type" => "Catalog" }),
            Object::string_literal("1 0 R)"),
        ];
        let mut pdf = Vec::new();

        let mut writer = ObjectWriter::new(&mut pdf).unwrap();
        writer.write_object(&objects[0]).unwrap();
        writer.write_object(&objects[1]).unwrap();
        writer
            .finish(dictionary! { "Root" => Object::Reference((1, 0)) })
            .unwrap();

        let document = Document::load_mem(&pdf).unwrap();
        assert!(document.xref_recovery.is_none());
        assert_eq!(Vec::from_iter(document.objects.into_values()), objects);
    }
}
