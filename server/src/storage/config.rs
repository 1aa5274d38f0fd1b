use std::path::PathBuf;

#[derive(Clone, clap::Args)]
pub struct StorageConfig {
    /// Directory for photos and reports. Unused when S3_BUCKET is set.
    #[arg(long, env)]
    pub storage_directory: Option<PathBuf>,

    #[command(flatten)]
    pub s3: S3Config,
}

#[derive(Clone, Default, clap::Args)]
pub struct S3Config {
    /// Bucket for photos and reports.
    #[arg(long = "s3-bucket", env = "S3_BUCKET")]
    pub bucket: Option<String>,

    /// Region of the bucket. Defaults to the AWS SDK's configuration.
    #[arg(long = "s3-region", env = "S3_REGION")]
    pub region: Option<String>,

    /// URL of an S3-compatible server, addressed in path style. Defaults to Amazon S3.
    #[arg(long = "s3-endpoint", env = "S3_ENDPOINT")]
    pub endpoint: Option<String>,

    /// Access key. Defaults to the AWS SDK's credential chain.
    #[arg(
        long = "s3-access-key-id",
        env = "S3_ACCESS_KEY_ID",
        requires = "secret_access_key"
    )]
    pub access_key_id: Option<String>,

    /// Secret of S3_ACCESS_KEY_ID.
    #[arg(
        long = "s3-secret-access-key",
        env = "S3_SECRET_ACCESS_KEY",
        hide_env_values = true,
        requires = "access_key_id"
    )]
    pub secret_access_key: Option<String>,
}
