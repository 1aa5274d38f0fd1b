//! Loads a report's model from one database snapshot, with its requester's access.

use std::collections::HashMap;

use chrono::Utc;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::follow_up::{load_earlier_record_ids, load_follow_up_progress};
use super::job_state::JobParameters;
use super::model::{
    Color, Cover, Entry, FindingState, Labels, Logo, Photo, Report, ReportTemplate, ReportWarning,
    TemplateField, VerificationLink,
};
use super::queries::load_export_scope;
use super::selection::Selection;
use super::types::ReportErrorCode;
use crate::auth::Tenant;
use crate::error::{ApiError, ApiResult};
use crate::sync::markup::Shape;

pub struct LoadedReport {
    pub report: Report,
    pub warnings: Vec<ReportWarning>,
    /// Uploaded photos whose variants job has not finished.
    pub photo_ids_without_variants: Vec<Uuid>,
}

pub enum LoadError {
    /// The request is no longer valid, and another attempt would find the same.
    Refused(ReportErrorCode),
    Failed(ApiError),
}

impl From<ApiError> for LoadError {
    fn from(error: ApiError) -> Self {
        match error {
            ApiError::EmptyReport => Self::Refused(ReportErrorCode::EmptyReport),
            ApiError::LimitExceeded(_) => Self::Refused(ReportErrorCode::LimitExceeded),
            ApiError::MembershipRequired | ApiError::PermissionDenied | ApiError::NotFound => {
                Self::Refused(ReportErrorCode::PermissionDenied)
            }
            error => Self::Failed(error),
        }
    }
}

pub async fn load_report(
    requester: &Tenant,
    parameters: &JobParameters,
    verification_link: VerificationLink,
) -> Result<LoadedReport, LoadError> {
    let mut transaction = requester.begin_snapshot().await?;
    let scope = load_export_scope(&mut transaction, parameters.event_id).await?;
    let template = load_template(&mut transaction, parameters.template_id)
        .await?
        .ok_or(LoadError::Refused(ReportErrorCode::TemplateDeleted))?;
    let includes_photos = template.fields.contains(&TemplateField::Photos);

    let selection = Selection::new(parameters.event_id, &parameters.filters, scope.time_zone);
    let counts = selection
        .check_limits(&mut transaction, includes_photos)
        .await?;
    let (evidence_ids, mut entries) = selection.load_entries(&mut transaction).await?;
    let photo_ids_without_variants = if includes_photos {
        attach_photos(&mut transaction, &evidence_ids, &mut entries).await?
    } else {
        Vec::new()
    };
    let follow_up = (load_follow_up_progress(&mut transaction, parameters.event_id).await)
        .map_err(ApiError::from)?;
    if follow_up.is_none() {
        omit_untracked_findings(&mut entries);
    }

    let report = Report {
        cover: Cover {
            organization_name: scope.organization.name,
            project_name: scope.event.project_name,
            event_title: scope.event.title,
            client: scope.event.client,
            site_name: scope.event.site_name,
            start_date: scope.event.start_date,
            end_date: scope.event.end_date,
            prepared_by: load_own_name(&mut transaction).await?,
            issued_at: Utc::now(),
        },
        template,
        labels: Labels::new(scope.organization.report_language, scope.time_zone),
        paper_size: scope.organization.paper_size,
        filters: parameters.filters.0.clone(),
        summary: parameters.summary.clone(),
        entries,
        follow_up,
        verification_link,
    };
    let has_outstanding_photos = counts.outstanding_photo_count > 0;
    Ok(LoadedReport {
        report,
        warnings: Vec::from_iter(
            has_outstanding_photos.then_some(ReportWarning::OutstandingPhotos),
        ),
        photo_ids_without_variants,
    })
}

async fn load_template(
    transaction: &mut PgConnection,
    template_id: Uuid,
) -> ApiResult<Option<ReportTemplate>> {
    let row = sqlx::query!(
        r#"SELECT primary_color, header_text, footer_text, fields AS "fields: Vec<TemplateField>",
                  logo_png, logo_width, logo_height
           FROM templates WHERE id = $1"#,
        template_id
    )
    .fetch_optional(transaction)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };
    let primary_color = Color::parse_hex(&row.primary_color).ok_or_else(|| {
        ApiError::internal(format!(
            "primary_color {} is not #RRGGBB",
            row.primary_color
        ))
    })?;
    let logo_size = row.logo_width.zip(row.logo_height);
    Ok(Some(ReportTemplate {
        logo: row
            .logo_png
            .zip(logo_size)
            .map(|(png, (width, height))| Logo {
                png,
                width: width.unsigned_abs(),
                height: height.unsigned_abs(),
            }),
        primary_color,
        header_text: row.header_text,
        footer_text: row.footer_text,
        fields: row.fields,
    }))
}

/// Gives each entry its uploaded photos, paired with earlier ones if it is a re-inspection.
/// Returns the ids of those that have no variants yet.
async fn attach_photos(
    transaction: &mut PgConnection,
    evidence_ids: &[Uuid],
    entries: &mut [Entry],
) -> ApiResult<Vec<Uuid>> {
    let earlier_ids = load_earlier_record_ids(transaction, evidence_ids).await?;
    let all_ids: Vec<_> = (evidence_ids.iter().chain(earlier_ids.values()).copied()).collect();
    let rows = sqlx::query!(
        r#"SELECT id, evidence_id, width, height, sha256, is_location_mocked, taken_at, caption,
               markup AS "markup: Json<Vec<Shape>>", has_variants
           FROM photos
           WHERE evidence_id = ANY ($1) AND NOT deleted AND uploaded_at IS NOT NULL
           ORDER BY taken_at, id"#,
        &all_ids
    )
    .fetch_all(transaction)
    .await?;

    let mut photos_by_record: HashMap<_, Vec<_>> = HashMap::new();
    let mut photo_ids_without_variants = Vec::new();
    for row in rows {
        if !row.has_variants {
            photo_ids_without_variants.push(row.id);
        }
        let photos = photos_by_record.entry(row.evidence_id).or_default();
        photos.push(Photo {
            id: row.id,
            width: row.width.unsigned_abs(),
            height: row.height.unsigned_abs(),
            sha256: row.sha256,
            is_location_mocked: row.is_location_mocked,
            stage: None,
            number: 0, // Set by `Report::number_photos`.
            taken_at: row.taken_at,
            caption: row.caption,
            markup: row.markup.0,
        });
    }
    for (evidence_id, entry) in evidence_ids.iter().zip(entries) {
        entry.photos = photos_by_record.remove(evidence_id).unwrap_or_default();
        if let Some(earlier_id) = earlier_ids.get(evidence_id) {
            entry.pair_photos(&photos_by_record[earlier_id]);
        }
    }
    Ok(photo_ids_without_variants)
}

/// An event that does not use follow-up would otherwise repeat "Status: Open" in every entry.
fn omit_untracked_findings(entries: &mut [Entry]) {
    let mut findings = entries.iter().flat_map(|entry| &entry.finding);
    if !findings.any(FindingState::is_tracked) {
        entries.iter_mut().for_each(|entry| entry.finding = None);
    }
}

async fn load_own_name(transaction: &mut PgConnection) -> ApiResult<String> {
    let query = sqlx::query_scalar!(
        r#"SELECT coalesce(display_name, email, '') AS "name!" FROM users
           WHERE id = get_current_user_id()"#
    );
    Ok(query.fetch_one(transaction).await?)
}
