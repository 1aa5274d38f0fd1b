-- Report exports. A member requests and retries one; the worker, as the owner, records its progress.

CREATE TYPE report_format AS ENUM ('pdf', 'pptx', 'docx', 'xlsx');
CREATE TYPE report_status AS ENUM ('queued', 'running', 'done', 'failed');
CREATE TYPE photo_quality AS ENUM ('email', 'print');

CREATE TABLE report_jobs (
    -- Random, because it is also the address of the report's public verification page.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL DEFAULT get_current_org_id(),
    project_id uuid NOT NULL,
    event_id uuid NOT NULL,
    requested_by uuid NOT NULL DEFAULT get_current_user_id() REFERENCES users,
    format report_format NOT NULL,
    -- Not a foreign key: a report outlives its template, and keeps the name.
    template_id uuid NOT NULL,
    template_name text NOT NULL,
    filters jsonb NOT NULL,
    summary text,
    photo_quality photo_quality NOT NULL,
    status report_status NOT NULL DEFAULT 'queued',
    progress real NOT NULL DEFAULT 0,
    error_code text,
    warnings text[] NOT NULL DEFAULT '{}',
    file_name text NOT NULL,
    file_key text,
    byte_size bigint,
    -- What the public verification page shows. Renaming the organization does not change it.
    file_sha256 text,
    issuer_name text,
    issued_at timestamptz,
    record_count integer NOT NULL,
    photo_count integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    FOREIGN KEY (org_id, project_id, event_id) REFERENCES events (org_id, project_id, id),
    CHECK ((status = 'done') = (num_nulls(file_key, byte_size, file_sha256, issuer_name, issued_at) = 0)),
    CHECK ((status = 'failed') = (error_code IS NOT NULL))
);
CREATE INDEX report_jobs_by_organization ON report_jobs (org_id, created_at);
CREATE INDEX report_jobs_by_event ON report_jobs (event_id, created_at);
CREATE INDEX report_jobs_unfinished ON report_jobs (requested_by)
    WHERE status IN ('queued', 'running');

ALTER TABLE report_jobs ENABLE ROW LEVEL SECURITY;
GRANT SELECT,
    INSERT (project_id, event_id, format, template_id, template_name, filters, summary,
        photo_quality, file_name, record_count, photo_count),
    UPDATE (status, error_code, requested_by)
    ON report_jobs TO pinproof_tenant;

CREATE POLICY read_reports ON report_jobs FOR SELECT
    USING (project_id IN (SELECT list_visible_project_ids()));
CREATE POLICY request_reports ON report_jobs FOR INSERT
    WITH CHECK (project_id IN (SELECT list_visible_project_ids()) AND has_permission('report.export'));
-- The job reads as requested_by, so whoever retries a report becomes its requester.
CREATE POLICY retry_reports ON report_jobs FOR UPDATE
    USING (project_id IN (SELECT list_visible_project_ids()) AND has_permission('report.export')
        AND status = 'failed')
    WITH CHECK (status = 'queued' AND requested_by = get_current_user_id());

-- The one definition of a report's records, for the preview and the export. It runs with the
-- caller's policies. A null time or an empty array restricts nothing; end_time is exclusive.
CREATE FUNCTION select_report_evidence(
    target_event_id uuid, start_time timestamptz, end_time timestamptz,
    categories text[], severities severity[]
) RETURNS SETOF evidence LANGUAGE sql STABLE AS $$
    SELECT * FROM evidence
    WHERE event_id = target_event_id AND NOT deleted
        AND captured_at >= coalesce(start_time, '-infinity')
        AND captured_at < coalesce(end_time, 'infinity')
        AND (categories = '{}' OR category = ANY (categories))
        AND (severities = '{}' OR severity = ANY (severities))
$$;
