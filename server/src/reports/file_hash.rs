//! Computes a file's SHA-256 while the file is being written.

use std::fs::File;
use std::io;
use std::os::unix::fs::FileExt;
use std::sync::mpsc::{self, Receiver, RecvTimeoutError};
use std::thread;
use std::time::Duration;

use sha2::{Digest, Sha256};

const READ_BUFFER_BYTES: usize = 128 * 1024;
const POLL_INTERVAL: Duration = Duration::from_millis(5);

/// Runs `write_content`, which must only append to the empty `file`, while another thread reads
/// and hashes what it has written.
/// Returns its result and the file's SHA-256 in hexadecimal.
pub fn write_while_hashing<T>(
    file: &File,
    write_content: impl FnOnce() -> T,
) -> io::Result<(T, String)> {
    thread::scope(|scope| {
        let (stop_sender, stop_receiver) = mpsc::channel();
        let hashing = scope.spawn(move || hash_until_stopped(file, stop_receiver));
        let result = write_content();
        drop(stop_sender);
        Ok((result, hashing.join().expect("hashing does not panic")?))
    })
}

fn hash_until_stopped(file: &File, stop_receiver: Receiver<()>) -> io::Result<String> {
    let mut hasher = Sha256::new();
    let mut buffer = vec![0; READ_BUFFER_BYTES];
    let mut offset = 0;
    let mut is_writing = true;
    // The last iteration starts after the last write, so it reaches the final end of the file.
    while is_writing {
        is_writing = stop_receiver.recv_timeout(POLL_INTERVAL) == Err(RecvTimeoutError::Timeout);
        while let byte_count @ 1.. = file.read_at(&mut buffer, offset)? {
            hasher.update(&buffer[..byte_count]);
            offset += byte_count as u64;
        }
    }
    Ok(hex::encode(hasher.finalize()))
}

#[cfg(test)]
mod tests {
    use std::io::Write;

    use super::*;

    fn hash_while_writing(content: &[u8]) -> String {
        let file = tempfile::tempfile().unwrap();
        let (result, sha256) = write_while_hashing(&file, || {
            (content.chunks(1000)).try_for_each(|chunk| (&file).write_all(chunk))
        })
        .unwrap();
        result.unwrap();
        sha256
    }

    #[test]
    fn hashes_content_of_many_writes() {
        let content: Vec<_> = (0..2_000_000_u32).flat_map(u32::to_le_bytes).collect();

        let sha256 = hash_while_writing(&content);

        assert_eq!(sha256, hex::encode(Sha256::digest(&content)));
    }

    #[test]
    fn hashes_content_written_within_one_poll_interval() {
        let sha256 = hash_while_writing(b"content");

        assert_eq!(sha256, hex::encode(Sha256::digest(b"content")));
    }

    #[test]
    fn fails_when_file_cannot_be_read() {
        let path = tempfile::NamedTempFile::new().unwrap().into_temp_path();
        let write_only_file = File::create(&path).unwrap();

        let result = write_while_hashing(&write_only_file, || {
            (&write_only_file).write_all(b"content")
        });

        assert!(result.is_err());
    }
}
