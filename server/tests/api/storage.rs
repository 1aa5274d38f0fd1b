//! The same tests for the directory store and the S3 store at `TEST_S3_ENDPOINT`.
//!
//! That server must have the bucket and accept the credentials below.

use std::time::Duration;

use axum::body::{Bytes, to_bytes};
use pinproof_server::storage::{CommitActivity, S3Config, Storage, StorageConfig, StorageError};
use tempfile::TempDir;
use uuid::Uuid;

const S3_BUCKET: &str = "pinproof-test";
const S3_ACCESS_KEY_ID: &str = "pinproof-test";
const S3_SECRET_ACCESS_KEY: &str = "pinproof-test-secret";

async fn connect_directory_store(directory: &TempDir) -> Storage {
    let config = StorageConfig {
        storage_directory: Some(directory.path().to_owned()),
        s3: S3Config::default(),
    };
    Storage::connect(&config).await.unwrap()
}

async fn connect_s3_store(endpoint: String) -> Storage {
    let s3 = S3Config {
        bucket: Some(S3_BUCKET.to_owned()),
        region: Some("us-east-1".to_owned()),
        endpoint: Some(endpoint),
        access_key_id: Some(S3_ACCESS_KEY_ID.to_owned()),
        secret_access_key: Some(S3_SECRET_ACCESS_KEY.to_owned()),
    };
    Storage::connect(&StorageConfig {
        storage_directory: None,
        s3,
    })
    .await
    .unwrap()
}

/// Defines one test per store for each function, which receives the store and an unused key.
macro_rules! test_each_store {
    ($($name:ident),* $(,)?) => {$(
        mod $name {
            use super::*;

            #[tokio::test]
            async fn in_directory() {
                let directory = TempDir::new().unwrap();
                $name(connect_directory_store(&directory).await, &create_key()).await;
            }

            #[tokio::test]
            #[ignore = "needs TEST_S3_ENDPOINT"]
            async fn in_s3() {
                let endpoint = std::env::var("TEST_S3_ENDPOINT").unwrap();
                $name(connect_s3_store(endpoint).await, &create_key()).await;
            }
        }
    )*};
}

test_each_store!(
    reports_missing_key,
    replaces_earlier_content,
    streams_a_stored_file,
    stores_what_a_writer_produced,
    deletes_idempotently,
    lists_files_below_a_prefix,
);

fn create_key() -> String {
    format!("tests/{}", Uuid::new_v4())
}

async fn reports_missing_key(storage: Storage, key: &str) {
    assert!(matches!(
        storage.get_bytes(key).await,
        Err(StorageError::NotFound(_))
    ));
    assert!(matches!(
        storage.open(key).await,
        Err(StorageError::NotFound(_))
    ));
}

async fn replaces_earlier_content(storage: Storage, key: &str) {
    storage
        .put_bytes(key, "first content".into())
        .await
        .unwrap();

    storage.put_bytes(key, "second".into()).await.unwrap();

    assert_eq!(storage.get_bytes(key).await.unwrap(), "second");
}

async fn stores_what_a_writer_produced(storage: Storage, key: &str) {
    let (write_result, path) = storage
        .write_temporary_file(&CommitActivity::default(), |_, writer| {
            writer.write_all(b"content")
        })
        .unwrap();
    write_result.unwrap();

    storage.put_file(key, path).await.unwrap();

    assert_eq!(storage.get_bytes(key).await.unwrap(), "content");
}

async fn streams_a_stored_file(storage: Storage, key: &str) {
    let content: Vec<u8> = (0..=250).cycle().take(3_000_000).collect();
    let path = storage.create_temporary_file().unwrap().into_temp_path();
    std::fs::write(&path, &content).unwrap();
    storage.put_file(key, path).await.unwrap();

    let file = storage.open(key).await.unwrap();

    assert_eq!(file.byte_size, 3_000_000);
    assert!(to_bytes(file.body, usize::MAX).await.unwrap() == content);
}

async fn deletes_idempotently(storage: Storage, key: &str) {
    storage.put_bytes(key, "content".into()).await.unwrap();

    storage.delete(key).await.unwrap();
    storage.delete(key).await.unwrap();

    assert!(matches!(
        storage.get_bytes(key).await,
        Err(StorageError::NotFound(_))
    ));
}

async fn lists_files_below_a_prefix(storage: Storage, prefix: &str) {
    let nested_key = format!("{prefix}/nested/file");
    storage
        .put_bytes(&nested_key, Bytes::from("a"))
        .await
        .unwrap();
    storage
        .put_bytes(&format!("{prefix}-sibling/file"), Bytes::from("b"))
        .await
        .unwrap();

    let files = storage.list(prefix).await.unwrap();

    assert_eq!(
        Vec::from_iter(files.iter().map(|file| &file.key)),
        [&nested_key]
    );
    assert!(files[0].modified_at.elapsed().unwrap_or_default() < Duration::from_mins(5));
}

#[tokio::test]
async fn refuses_key_that_leaves_the_directory() {
    let directory = TempDir::new().unwrap();
    let storage = connect_directory_store(&directory).await;

    let result = storage.get_bytes("photos/../../file").await;

    assert!(matches!(result, Err(StorageError::InvalidKey(_))));
}
