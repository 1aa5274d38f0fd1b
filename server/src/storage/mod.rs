//! Stores media files in a directory or in an S3 bucket, behind one interface.
//!
//! A successful write is durable and atomic: a reader gets the whole file or `NotFound`.

mod config;
mod directory;
mod flushing;
mod orphaned_files;
mod s3;

use std::fs::File;
use std::io::{self, Write};
use std::time::SystemTime;

use axum::body::Body;
use bytes::Bytes;
use tempfile::{NamedTempFile, TempPath};
use tokio::runtime::Handle;

pub use config::{S3Config, StorageConfig};
use directory::DirectoryStore;
pub use flushing::CommitActivity;
use flushing::write_while_flushing;
pub use orphaned_files::delete_orphaned_files;
use s3::S3Store;

use crate::error::{ApiError, BoxError};

/// The key prefix of unfinished files in the directory store. A killed process leaves them behind.
pub const TEMPORARY_PREFIX: &str = "temporary";

#[derive(Debug, thiserror::Error)]
pub enum StorageError {
    #[error("no file is stored under key {0}")]
    NotFound(String),
    #[error("storage key {0:?} is not a relative path of plain segments")]
    InvalidKey(String),
    #[error("file operation failed: {0}")]
    Io(#[from] io::Error),
    #[error("S3 request failed: {0}")]
    S3(String),
}

/// Handlers check a file's row first, so a missing file is a fault of the store and not a 404.
/// It is not a 503 either: a retry cannot help, and a device would stop its other downloads.
impl From<StorageError> for ApiError {
    fn from(error: StorageError) -> Self {
        match error {
            StorageError::NotFound(_) | StorageError::InvalidKey(_) => Self::internal(error),
            _ => Self::unavailable(error),
        }
    }
}

/// A stored file, opened for streaming.
pub struct StoredFile {
    pub byte_size: u64,
    pub body: Body,
}

#[derive(Debug)]
pub struct FileEntry {
    pub key: String,
    pub modified_at: SystemTime,
}

#[derive(Clone)]
pub enum Storage {
    Directory(DirectoryStore),
    S3(S3Store),
}

impl Storage {
    /// Selects the bucket if `config` names one, and the directory otherwise.
    pub async fn connect(config: &StorageConfig) -> Result<Self, BoxError> {
        match (&config.s3.bucket, &config.storage_directory) {
            (Some(bucket), _) => Ok(Self::S3(S3Store::connect(bucket, &config.s3).await)),
            (None, Some(path)) => DirectoryStore::open(path)
                .await
                .map(Self::Directory)
                .map_err(|error| {
                    format!("cannot open STORAGE_DIRECTORY {}: {error}", path.display()).into()
                }),
            (None, None) => Err("either STORAGE_DIRECTORY or S3_BUCKET is required".into()),
        }
    }

    /// Creates a file for `put_file`. It is deleted when dropped.
    pub fn create_temporary_file(&self) -> Result<NamedTempFile, StorageError> {
        Ok(match self {
            Self::Directory(store) => store.create_temporary_file()?,
            Self::S3(_) => NamedTempFile::new()?,
        })
    }

    /// Creates a large file for `put_file`, and blocks while `write_content` fills it through
    /// the writer. The `File` is for reading what has been written.
    pub fn write_temporary_file<T>(
        &self,
        commit_activity: &CommitActivity,
        write_content: impl FnOnce(&File, &mut (dyn Write + Send)) -> T,
    ) -> Result<(T, TempPath), StorageError> {
        let (file, path) = self.create_temporary_file()?.into_parts();
        let output = match self {
            Self::Directory(_) => write_while_flushing(&file, commit_activity, |writer| {
                write_content(&file, writer)
            })?,
            Self::S3(_) => write_content(&file, &mut &file),
        };
        Ok((output, path))
    }

    /// Stores a file from `create_temporary_file` under `key`, replacing any earlier content.
    pub async fn put_file(&self, key: &str, path: TempPath) -> Result<(), StorageError> {
        match self {
            Self::Directory(store) => store.put_file(key, path).await,
            Self::S3(store) => store.put_file(key, &path).await,
        }
    }

    pub async fn put_bytes(&self, key: &str, bytes: Bytes) -> Result<(), StorageError> {
        match self {
            Self::Directory(store) => store.put_bytes(key, bytes).await,
            Self::S3(store) => store.put_bytes(key, bytes).await,
        }
    }

    pub async fn get_bytes(&self, key: &str) -> Result<Bytes, StorageError> {
        match self {
            Self::Directory(store) => store.get_bytes(key).await,
            Self::S3(store) => store.get_bytes(key).await,
        }
    }

    /// For a thread outside `runtime`. It reads a local file itself, which saves two thread switches.
    pub fn get_bytes_blocking(&self, key: &str, runtime: &Handle) -> Result<Bytes, StorageError> {
        match self {
            Self::Directory(store) => store.get_bytes_blocking(key),
            Self::S3(store) => runtime.block_on(store.get_bytes(key)),
        }
    }

    pub async fn open(&self, key: &str) -> Result<StoredFile, StorageError> {
        match self {
            Self::Directory(store) => store.open_file(key).await,
            Self::S3(store) => store.open_file(key).await,
        }
    }

    /// Succeeds if nothing is stored under `key`.
    pub async fn delete(&self, key: &str) -> Result<(), StorageError> {
        match self {
            Self::Directory(store) => store.delete(key).await,
            Self::S3(store) => store.delete(key).await,
        }
    }

    /// Lists, in no particular order, the files whose keys start with `prefix` and a slash.
    pub async fn list(&self, prefix: &str) -> Result<Vec<FileEntry>, StorageError> {
        match self {
            Self::Directory(store) => store.list(prefix).await,
            Self::S3(store) => store.list(prefix).await,
        }
    }
}
