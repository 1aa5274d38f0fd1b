use std::error::Error;
use std::path::Path;
use std::time::{Duration, SystemTime};

use aws_config::timeout::TimeoutConfig;
use aws_config::{BehaviorVersion, Region};
use aws_sdk_s3::Client;
use aws_sdk_s3::config::{Credentials, RequestChecksumCalculation, ResponseChecksumValidation};
use aws_sdk_s3::error::DisplayErrorContext;
use aws_sdk_s3::operation::get_object::{GetObjectError, GetObjectOutput};
use aws_sdk_s3::primitives::ByteStream;
use aws_smithy_http_client::tls::{Provider, rustls_provider::CryptoMode};
use axum::body::Body;
use bytes::Bytes;

use super::{FileEntry, S3Config, StorageError, StoredFile};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
/// Long enough to upload the largest report.
const ATTEMPT_TIMEOUT: Duration = Duration::from_mins(10);

#[derive(Clone)]
pub struct S3Store {
    client: Client,
    bucket: String,
}

impl S3Store {
    pub(super) async fn connect(bucket: &str, config: &S3Config) -> Self {
        let http_client = aws_smithy_http_client::Builder::new()
            .tls_provider(Provider::Rustls(CryptoMode::Ring))
            .build_https();
        let timeouts = TimeoutConfig::builder()
            .connect_timeout(CONNECT_TIMEOUT)
            .operation_attempt_timeout(ATTEMPT_TIMEOUT)
            .build();
        // Several S3-compatible servers reject the SDK's default checksum trailers.
        let mut loader = aws_config::defaults(BehaviorVersion::latest())
            .http_client(http_client)
            .timeout_config(timeouts)
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired);
        if let Some(region) = &config.region {
            loader = loader.region(Region::new(region.clone()));
        }
        if let Some(endpoint) = &config.endpoint {
            loader = loader.endpoint_url(endpoint);
        }
        if let (Some(id), Some(secret)) = (&config.access_key_id, &config.secret_access_key) {
            loader =
                loader.credentials_provider(Credentials::new(id, secret, None, None, "S3Config"));
        }
        let client_config = aws_sdk_s3::config::Builder::from(&loader.load().await)
            .force_path_style(config.endpoint.is_some())
            .build();
        Self {
            client: Client::from_conf(client_config),
            bucket: bucket.to_owned(),
        }
    }

    pub(super) async fn put_file(&self, key: &str, path: &Path) -> Result<(), StorageError> {
        let body = ByteStream::from_path(path).await.map_err(convert_error)?;
        self.put_object(key, body).await
    }

    pub(super) async fn put_bytes(&self, key: &str, bytes: Bytes) -> Result<(), StorageError> {
        self.put_object(key, bytes.into()).await
    }

    pub(super) async fn get_bytes(&self, key: &str) -> Result<Bytes, StorageError> {
        let body = self.get_object(key).await?.body;
        Ok(body.collect().await.map_err(convert_error)?.into_bytes())
    }

    pub(super) async fn open_file(&self, key: &str) -> Result<StoredFile, StorageError> {
        let object = self.get_object(key).await?;
        let byte_size = object
            .content_length
            .and_then(|length| u64::try_from(length).ok())
            .ok_or_else(|| StorageError::S3(format!("object {key} has no Content-Length")))?;
        Ok(StoredFile {
            byte_size,
            body: Body::new(object.body.into_inner()),
        })
    }

    pub(super) async fn delete(&self, key: &str) -> Result<(), StorageError> {
        let request = self.client.delete_object().bucket(&self.bucket).key(key);
        request.send().await.map_err(convert_error)?;
        Ok(())
    }

    pub(super) async fn list(&self, prefix: &str) -> Result<Vec<FileEntry>, StorageError> {
        let request = self.client.list_objects_v2().bucket(&self.bucket);
        let mut pages = request.prefix(format!("{prefix}/")).into_paginator().send();
        let mut files = Vec::new();
        while let Some(page) = pages.try_next().await.map_err(convert_error)? {
            files.extend(page.contents.into_iter().flatten().filter_map(|object| {
                let modified_at = SystemTime::try_from(object.last_modified?).ok()?;
                Some(FileEntry {
                    key: object.key?,
                    modified_at,
                })
            }));
        }
        Ok(files)
    }

    async fn put_object(&self, key: &str, body: ByteStream) -> Result<(), StorageError> {
        let request = self.client.put_object().bucket(&self.bucket).key(key);
        request.body(body).send().await.map_err(convert_error)?;
        Ok(())
    }

    async fn get_object(&self, key: &str) -> Result<GetObjectOutput, StorageError> {
        let request = self.client.get_object().bucket(&self.bucket).key(key);
        request
            .send()
            .await
            .map_err(|error| match error.as_service_error() {
                Some(GetObjectError::NoSuchKey(_)) => StorageError::NotFound(key.to_owned()),
                _ => convert_error(error),
            })
    }
}

fn convert_error(error: impl Error) -> StorageError {
    StorageError::S3(DisplayErrorContext(error).to_string())
}
