use std::fs::File;
use std::io::{self, ErrorKind};
use std::path::{Component, Path, PathBuf};

use axum::body::Body;
use bytes::Bytes;
use tempfile::{NamedTempFile, TempPath};
use tokio::fs;
use tokio::task::spawn_blocking;
use tokio_util::io::ReaderStream;

use super::{FileEntry, StorageError, StoredFile, TEMPORARY_PREFIX};

const READ_BUFFER_BYTES: usize = 256 * 1024;

/// Keeps each key as a file below `root`. Writes go to a temporary file that is then renamed.
#[derive(Clone)]
pub struct DirectoryStore {
    root: PathBuf,
}

impl DirectoryStore {
    pub(super) async fn open(root: &Path) -> io::Result<Self> {
        fs::create_dir_all(root.join(TEMPORARY_PREFIX)).await?;
        Ok(Self {
            root: fs::canonicalize(root).await?,
        })
    }

    /// The file is below `root` because a rename is atomic only within one file system.
    pub(super) fn create_temporary_file(&self) -> io::Result<NamedTempFile> {
        NamedTempFile::new_in(self.root.join(TEMPORARY_PREFIX))
    }

    pub(super) async fn put_file(&self, key: &str, source: TempPath) -> Result<(), StorageError> {
        let destination = self.resolve_key(key)?;
        let root = self.root.clone();
        spawn_blocking(move || move_durably(source, &destination, &root))
            .await
            .map_err(io::Error::from)??;
        Ok(())
    }

    pub(super) async fn put_bytes(&self, key: &str, bytes: Bytes) -> Result<(), StorageError> {
        let path = self.create_temporary_file()?.into_temp_path();
        fs::write(&path, bytes).await?;
        self.put_file(key, path).await
    }

    pub(super) async fn get_bytes(&self, key: &str) -> Result<Bytes, StorageError> {
        let (store, key) = (self.clone(), key.to_owned());
        spawn_blocking(move || store.get_bytes_blocking(&key))
            .await
            .map_err(io::Error::from)?
    }

    pub(super) fn get_bytes_blocking(&self, key: &str) -> Result<Bytes, StorageError> {
        let content = std::fs::read(self.resolve_key(key)?);
        Ok(content
            .map_err(|error| convert_read_error(error, key))?
            .into())
    }

    pub(super) async fn open_file(&self, key: &str) -> Result<StoredFile, StorageError> {
        let file = fs::File::open(self.resolve_key(key)?)
            .await
            .map_err(|error| convert_read_error(error, key))?;
        Ok(StoredFile {
            byte_size: file.metadata().await?.len(),
            body: Body::from_stream(ReaderStream::with_capacity(file, READ_BUFFER_BYTES)),
        })
    }

    pub(super) async fn delete(&self, key: &str) -> Result<(), StorageError> {
        ignore_not_found(fs::remove_file(self.resolve_key(key)?).await)?;
        Ok(())
    }

    pub(super) async fn list(&self, prefix: &str) -> Result<Vec<FileEntry>, StorageError> {
        let mut files = Vec::new();
        let mut pending_prefixes = vec![prefix.to_owned()];
        while let Some(prefix) = pending_prefixes.pop() {
            let directory = self.resolve_key(&prefix)?;
            let Some(mut entries) = ignore_not_found(fs::read_dir(directory).await)? else {
                continue;
            };
            while let Some(entry) = entries.next_entry().await? {
                let key = format!("{prefix}/{}", entry.file_name().display());
                match ignore_not_found(entry.metadata().await)? {
                    Some(metadata) if metadata.is_dir() => pending_prefixes.push(key),
                    Some(metadata) => files.push(FileEntry {
                        key,
                        modified_at: metadata.modified()?,
                    }),
                    None => {}
                }
            }
        }
        Ok(files)
    }

    fn resolve_key(&self, key: &str) -> Result<PathBuf, StorageError> {
        let mut components = Path::new(key).components();
        if components.all(|component| matches!(component, Component::Normal(_))) {
            Ok(self.root.join(key))
        } else {
            Err(StorageError::InvalidKey(key.to_owned()))
        }
    }
}

/// Flushes the content, renames the file, then flushes every directory on its path, since any of
/// them may be new. Flushing an unchanged directory is cheap.
fn move_durably(source: TempPath, destination: &Path, root: &Path) -> io::Result<()> {
    File::open(&source)?.sync_all()?;
    let parent = destination.parent().unwrap_or(root);
    std::fs::create_dir_all(parent)?;
    source.persist(destination)?;
    for directory in parent.ancestors().take_while(|path| path.starts_with(root)) {
        File::open(directory)?.sync_all()?;
    }
    Ok(())
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}

fn convert_read_error(error: io::Error, key: &str) -> StorageError {
    match error.kind() {
        ErrorKind::NotFound => StorageError::NotFound(key.to_owned()),
        _ => error.into(),
    }
}
