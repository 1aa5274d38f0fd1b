//! The background job that turns a queued report into a stored file.

use std::convert::Infallible;
use std::io::Write;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::runtime::Handle;
use tokio::sync::watch;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::docx::render_docx;
use super::file_hash::write_while_hashing;
use super::job_state::{
    JobParameters, StoredReport, mark_done, mark_failed, mark_running, save_progress,
};
use super::loader::{LoadError, LoadedReport, load_report};
use super::model::{RenderContext, RenderError, Report, ReportWarning, VerificationLink};
use super::pdf::{FontLibrary, render_pdf};
use super::photo_source::{StoredPhotoSource, derive_variants};
use super::pptx::render_pptx;
use super::types::{ReportErrorCode, ReportFormat};
use super::xlsx::render_xlsx;
use crate::auth::Tenant;
use crate::jobs::{Job, JobError};
use crate::state::AppState;

const PROGRESS_INTERVAL: Duration = Duration::from_millis(300);
/// The progress at which rendering ends. Storing the file is the rest.
const RENDERING_END: f32 = 0.95;
/// Deriving a photo's variants takes about as long as rendering this many records.
const DERIVATION_COST_IN_RECORDS: f32 = 40.0;

#[derive(Serialize, Deserialize)]
pub struct RenderReportJob {
    pub report_id: Uuid,
}

impl Job for RenderReportJob {
    const QUEUE: &'static str = "reports";
    const MAX_ATTEMPTS: u16 = 3;
    /// Bounds the memory and cores that exports take from sync, yet lets a small one pass a large one.
    const CONCURRENCY: usize = 2;

    async fn run(&self, state: &AppState) -> Result<(), JobError> {
        let (pool, report_id) = (&state.pool, self.report_id);
        let Some(parameters) = mark_running(pool, report_id).await? else {
            return Ok(());
        };
        let requester = Tenant::new(pool.clone(), parameters.requested_by, parameters.org_id);
        let link =
            VerificationLink::new(format!("{}/verify/{report_id}", state.config.public_url))?;
        let loaded = match load_report(&requester, &parameters, link).await {
            Ok(loaded) => loaded,
            Err(LoadError::Refused(code)) => return Ok(mark_failed(pool, report_id, code).await?),
            Err(LoadError::Failed(error)) => return Err(error.into()),
        };

        let progress = watch::Sender::new(0.0);
        let stored = tokio::select! {
            stored = store_report(state, &parameters, loaded, progress.clone()) => stored?,
            never = publish_progress(pool, report_id, &progress) => match never {},
        };
        Ok(mark_done(pool, report_id, &stored).await?)
    }

    async fn record_failure(&self, state: &AppState) -> Result<(), JobError> {
        Ok(mark_failed(&state.pool, self.report_id, ReportErrorCode::InternalError).await?)
    }
}

/// Renders to a temporary file, and stores it under a key that no other attempt uses.
async fn store_report(
    state: &AppState,
    parameters: &JobParameters,
    loaded: LoadedReport,
    progress: watch::Sender<f32>,
) -> Result<StoredReport, JobError> {
    let (org_id, format) = (parameters.org_id, parameters.format);
    let (mut report, mut warnings) = (loaded.report, loaded.warnings);
    let record_count = report.entries.len();

    let photo_ids = loaded.photo_ids_without_variants;
    let derivation_cost = DERIVATION_COST_IN_RECORDS * photo_ids.len() as f32;
    let rendering_start = RENDERING_END * derivation_cost / (derivation_cost + record_count as f32);
    let unreadable_ids = derive_variants(state, org_id, photo_ids, |fraction| {
        progress.send_replace(rendering_start * fraction);
    })
    .await?;
    if !unreadable_ids.is_empty() {
        warnings.push(ReportWarning::UnreadablePhotos);
        for entry in &mut report.entries {
            entry.remove_photos(&unreadable_ids);
        }
    }
    report.number_photos();
    let photo_count = report.count_photos();
    let (issuer_name, issued_at) = (
        report.cover.organization_name.clone(),
        report.cover.issued_at,
    );

    let fonts = state.fonts.clone();
    let commit_activity = state.commit_activity.clone();
    let photos = StoredPhotoSource {
        storage: state.storage.clone(),
        fonts: fonts.clone(),
        runtime: Handle::current(),
        org_id,
        quality: parameters.photo_quality,
    };
    let rendering = spawn_blocking(move || {
        let context = RenderContext {
            photos: &photos,
            on_progress: &|fraction| {
                progress
                    .send_replace(rendering_start + (RENDERING_END - rendering_start) * fraction);
            },
        };
        (photos.storage).write_temporary_file(&commit_activity, |file, output| {
            write_while_hashing(file, || {
                render_format(format, &fonts, &report, &context, output)
            })
        })
    });
    let (hashing_result, path) = rendering.await??;
    let (render_result, sha256) = hashing_result?;
    warnings.extend(render_result?);

    let byte_size = tokio::fs::metadata(&path).await?.len();
    let file_key = format!(
        "reports/{org_id}/{}.{}",
        Uuid::new_v4(),
        format.get_extension()
    );
    state.storage.put_file(&file_key, path).await?;
    Ok(StoredReport {
        file_key,
        byte_size,
        sha256,
        issuer_name,
        issued_at,
        record_count,
        photo_count,
        warnings,
    })
}

fn render_format(
    format: ReportFormat,
    fonts: &FontLibrary,
    report: &Report,
    context: &RenderContext,
    output: &mut (dyn Write + Send),
) -> Result<Vec<ReportWarning>, RenderError> {
    match format {
        ReportFormat::Pdf => render_pdf(fonts, report, context, output),
        ReportFormat::Pptx => render_pptx(report, context, output),
        ReportFormat::Docx => render_docx(report, context, output),
        ReportFormat::Xlsx => render_xlsx(report, context, output),
    }
}

/// Saves the latest progress at intervals, until it is dropped. A failed save does not end the job.
async fn publish_progress(
    pool: &PgPool,
    report_id: Uuid,
    progress: &watch::Sender<f32>,
) -> Infallible {
    loop {
        tokio::time::sleep(PROGRESS_INTERVAL).await;
        let fraction = *progress.borrow();
        if let Err(error) = save_progress(pool, report_id, fraction).await {
            tracing::warn!(%report_id, %error, "saving report progress failed");
        }
    }
}
