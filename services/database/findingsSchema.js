/** Orders a finding's records, latest first. The server defines the order: docs/follow-up.md. */
export const LATEST_FIRST = 'inspection_order DESC, id DESC';

/** Stands for "no due date" in `open_findings`, and sorts after every date. */
const NO_DUE_DATE = 'none';

const createRefreshStatements = (row) => `
  DELETE FROM open_findings WHERE finding_id = ${row}.finding_id;
  INSERT INTO open_findings
  SELECT finding_id, id, project_id, event_id,
    coalesce(local_row ->> 'dueDate', '${NO_DUE_DATE}'), inspection_order
  FROM (SELECT * FROM evidence WHERE finding_id = ${row}.finding_id AND is_deleted = 0
        ORDER BY ${LATEST_FIRST} LIMIT 1)
  WHERE local_row ->> 'status' = 'open';
  DELETE FROM superseded_records WHERE finding_id = ${row}.finding_id;
  INSERT INTO superseded_records
  SELECT finding_id, id, project_id, severity
  FROM evidence WHERE finding_id = ${row}.finding_id AND is_deleted = 0
  ORDER BY ${LATEST_FIRST} LIMIT -1 OFFSET 1;`;

const createCountStatement = (row, increment) => `
  INSERT INTO open_finding_counts
  VALUES (${row}.project_id, ${row}.event_id, ${row}.due_date, ${increment})
  ON CONFLICT DO UPDATE SET row_count = row_count + excluded.row_count;`;

/** Triggers maintain these tables, so that no screen searches for each finding's latest record. */
export const FINDINGS_SCHEMA = `
  CREATE INDEX evidence_by_finding ON evidence (finding_id, inspection_order, id);
  CREATE INDEX reinspections_by_event ON evidence (event_id, inspection_order, finding_id)
    WHERE finding_id <> id AND is_deleted = 0;

  -- One row per finding whose latest record is open, with that record's columns.
  CREATE TABLE open_findings (
    finding_id TEXT PRIMARY KEY,
    evidence_id TEXT NOT NULL,
    project_id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    due_date TEXT NOT NULL,
    inspection_order INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX open_findings_by_project ON open_findings (project_id, due_date, inspection_order);
  CREATE INDEX open_findings_by_event ON open_findings (event_id, inspection_order);

  -- One row per undeleted record that is not the latest of its finding.
  CREATE TABLE superseded_records (
    finding_id TEXT NOT NULL,
    evidence_id TEXT NOT NULL,
    project_id TEXT NOT NULL,
    severity TEXT,
    PRIMARY KEY (finding_id, evidence_id)
  ) WITHOUT ROWID;
  CREATE INDEX superseded_records_by_project ON superseded_records (project_id, severity);

  CREATE TRIGGER refresh_inserted_finding AFTER INSERT ON evidence BEGIN
    ${createRefreshStatements('NEW')}
  END;
  CREATE TRIGGER refresh_updated_finding AFTER UPDATE OF local_row ON evidence BEGIN
    ${createRefreshStatements('NEW')}
  END;
  CREATE TRIGGER refresh_unlinked_finding AFTER UPDATE OF local_row ON evidence
  WHEN OLD.finding_id <> NEW.finding_id BEGIN
    ${createRefreshStatements('OLD')}
  END;
  CREATE TRIGGER refresh_deleted_finding AFTER DELETE ON evidence BEGIN
    ${createRefreshStatements('OLD')}
  END;

  CREATE TABLE open_finding_counts (
    project_id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    due_date TEXT NOT NULL,
    row_count INTEGER NOT NULL,
    PRIMARY KEY (project_id, event_id, due_date)
  ) WITHOUT ROWID;
  CREATE TRIGGER count_opened_finding AFTER INSERT ON open_findings BEGIN
    ${createCountStatement('NEW', 1)}
  END;
  CREATE TRIGGER count_closed_finding AFTER DELETE ON open_findings BEGIN
    ${createCountStatement('OLD', -1)}
  END;`;
