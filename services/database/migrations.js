import { FINDINGS_SCHEMA } from './findingsSchema';

// Columns of every synchronized table:
//   local_row           JSON that screens show: the server copy, or the latest queued edit.
//   server_row          JSON of the newest server copy; null until the server accepts the row.
//   own_base_version,   The latest unbroken range of versions written by this device. An edit based
//   own_version         on a version inside the range is sent as based on own_version.
//   is_created_locally  The row was created on this device.
//   is_unverified       The server has not delivered the row since its database was restored.
const ROW_COLUMNS = `
  id TEXT PRIMARY KEY,
  local_row TEXT NOT NULL,
  server_row TEXT,
  search_text TEXT NOT NULL,
  own_base_version INTEGER,
  own_version INTEGER,
  is_created_locally INTEGER NOT NULL DEFAULT 0,
  is_unverified INTEGER NOT NULL DEFAULT 0,
  org_id TEXT AS (local_row ->> 'orgId') STORED`;

const createCountStatement = (row, increment) => `
  INSERT INTO evidence_counts
  VALUES (
    ${row}.event_id, ${row}.project_id, ${row}.is_deleted, coalesce(${row}.severity, ''),
    coalesce(${row}.category, ''), ${row}.lat IS NOT NULL, ${increment}
  )
  ON CONFLICT DO UPDATE SET row_count = row_count + excluded.row_count;`;

// There are no foreign keys, because the server can deliver children before their parents.
const INITIAL_SCHEMA = `
  CREATE TABLE projects (
    ${ROW_COLUMNS},
    project_id TEXT AS (id) STORED,
    is_accessible INTEGER NOT NULL DEFAULT 1
  );

  CREATE TABLE events (
    ${ROW_COLUMNS},
    project_id TEXT AS (local_row ->> 'projectId') STORED,
    previous_event_id TEXT AS (local_row ->> 'previousEventId') STORED,
    last_used_order INTEGER
  );
  CREATE INDEX events_by_project ON events (project_id);
  CREATE INDEX events_by_last_use ON events (last_used_order);

  CREATE TABLE evidence (
    ${ROW_COLUMNS},
    project_id TEXT AS (local_row ->> 'projectId') STORED,
    event_id TEXT AS (local_row ->> 'eventId') STORED,
    is_deleted INTEGER AS (local_row ->> 'deleted') STORED,
    severity TEXT AS (local_row ->> 'severity') STORED,
    category TEXT AS (local_row ->> 'category') STORED,
    lat REAL AS (local_row ->> 'lat') STORED,
    finding_id TEXT AS (local_row ->> 'findingId') STORED,
    inspection_order INTEGER AS (local_row ->> 'inspectionOrder') STORED,
    captured_at REAL AS (julianday(local_row ->> 'capturedAt')) STORED
  );
  CREATE INDEX evidence_by_event ON evidence (event_id, is_deleted, captured_at, id);
  CREATE INDEX evidence_by_project ON evidence (project_id);

  CREATE TABLE photos (
    ${ROW_COLUMNS},
    project_id TEXT AS (local_row ->> 'projectId') STORED,
    evidence_id TEXT AS (local_row ->> 'evidenceId') STORED,
    is_deleted INTEGER AS (local_row ->> 'deleted') STORED,
    taken_at REAL AS (julianday(local_row ->> 'takenAt')) STORED,
    has_variants INTEGER AS (server_row ->> 'hasVariants') STORED,
    has_original INTEGER NOT NULL DEFAULT 0,
    has_thumbnail INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX photos_by_evidence ON photos (evidence_id, is_deleted, taken_at, id);
  CREATE INDEX photos_by_project ON photos (project_id, is_deleted, taken_at);
  CREATE INDEX photos_without_file ON photos (taken_at)
    WHERE has_variants AND NOT has_original AND NOT has_thumbnail AND NOT is_deleted;

  CREATE TABLE audit_entries (
    id TEXT PRIMARY KEY,
    entry TEXT NOT NULL,
    evidence_id TEXT AS (entry ->> 'evidenceId') STORED
  );
  CREATE INDEX audit_entries_by_evidence ON audit_entries (evidence_id);

  -- Maintained by triggers, so that no screen counts evidence rows.
  CREATE TABLE evidence_counts (
    event_id TEXT NOT NULL,
    project_id TEXT NOT NULL,
    is_deleted INTEGER NOT NULL,
    severity TEXT NOT NULL,
    category TEXT NOT NULL,
    has_location INTEGER NOT NULL,
    row_count INTEGER NOT NULL,
    PRIMARY KEY (event_id, project_id, is_deleted, severity, category, has_location)
  );
  CREATE INDEX evidence_counts_by_project ON evidence_counts (project_id);
  CREATE TRIGGER count_inserted_evidence AFTER INSERT ON evidence BEGIN
    ${createCountStatement('NEW', 1)}
  END;
  CREATE TRIGGER count_updated_evidence AFTER UPDATE OF local_row ON evidence BEGIN
    ${createCountStatement('OLD', -1)}
    ${createCountStatement('NEW', 1)}
  END;
  CREATE TRIGGER count_deleted_evidence AFTER DELETE ON evidence BEGIN
    ${createCountStatement('OLD', -1)}
  END;

  ${FINDINGS_SCHEMA}

  -- mutation_id is null until the first send. record_id is a photo's evidence, else row_id.
  CREATE TABLE mutation_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    mutation_id TEXT UNIQUE,
    org_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    row_id TEXT NOT NULL,
    record_id TEXT NOT NULL,
    base_version INTEGER NOT NULL,
    data TEXT NOT NULL,
    error_code TEXT
  );
  CREATE INDEX mutations_by_row ON mutation_queue (row_id);
  CREATE INDEX mutations_by_record ON mutation_queue (record_id);

  -- One row per photo that the server has not confirmed. error_code marks it as failed.
  CREATE TABLE photo_uploads (
    photo_id TEXT PRIMARY KEY,
    org_id TEXT NOT NULL,
    record_id TEXT NOT NULL,
    is_uploading INTEGER NOT NULL DEFAULT 0,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    error_code TEXT
  );
  CREATE INDEX photo_uploads_by_record ON photo_uploads (record_id);

  CREATE VIEW unsent_work AS
    SELECT org_id, record_id, error_code, 0 AS is_upload FROM mutation_queue
    UNION ALL
    SELECT org_id, record_id, error_code, 1 FROM photo_uploads;

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    draft TEXT NOT NULL,
    org_id TEXT AS (draft ->> 'orgId') STORED,
    event_id TEXT AS (draft ->> 'eventId') STORED,
    has_content INTEGER AS (draft ->> 'hasContent') STORED
  );

  CREATE TABLE conflicts (
    row_id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    local_data TEXT NOT NULL
  );

  CREATE TABLE organizations (
    id TEXT PRIMARY KEY,
    directory TEXT,
    cursor TEXT,
    visible_project_ids TEXT NOT NULL DEFAULT '[]',
    is_restoring INTEGER NOT NULL DEFAULT 0,
    last_synced_at TEXT
  );

  CREATE TABLE cache (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;

/** Append only: `PRAGMA user_version` holds the number of migrations applied to a database. */
export const MIGRATIONS = [INITIAL_SCHEMA];
