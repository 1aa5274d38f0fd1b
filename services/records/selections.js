// SQL fragments that several queries select, each with the function that parses its result.

/** Selects `local_row` and the sync state of a project, event or evidence row in `table`. */
export const selectRecord = (table) => `
  ${table}.local_row,
  coalesce(
    (SELECT error_code FROM mutation_queue
     WHERE record_id = ${table}.id AND error_code IS NOT NULL ORDER BY sequence),
    (SELECT error_code FROM photo_uploads WHERE record_id = ${table}.id AND error_code IS NOT NULL)
  ) AS error_code,
  EXISTS (SELECT 1 FROM mutation_queue WHERE record_id = ${table}.id)
    OR EXISTS (SELECT 1 FROM photo_uploads WHERE record_id = ${table}.id) AS is_unsent,
  EXISTS (SELECT 1 FROM conflicts WHERE ${table}.id IN (row_id, local_data ->> 'evidenceId'))
    AS has_conflict`;

const getSyncState = (errorCode, isUnsent) => {
  if (errorCode) {
    return 'error';
  }
  return isUnsent ? 'pending' : 'synced';
};

/** Parses `selectRecord` and an optional `cover_photo`; other selected columns are copied. */
export const parseRecord = ({ localRow, isUnsent, hasConflict, coverPhoto, ...columns }) => ({
  ...JSON.parse(localRow),
  ...columns,
  coverPhoto: JSON.parse(coverPhoto ?? null),
  syncState: getSyncState(columns.errorCode, isUnsent),
  hasConflict: Boolean(hasConflict),
});

/** The upload state of `photos`. Another device's photo is pending until the server has it. */
const UPLOAD_STATE = `
  coalesce(
    (SELECT CASE
       WHEN error_code IS NOT NULL THEN 'failed' WHEN is_uploading THEN 'uploading' ELSE 'pending'
     END FROM photo_uploads WHERE photo_id = photos.id),
    iif(photos.has_original OR photos.server_row ->> 'uploadedAt' IS NOT NULL, 'done', 'pending')
  )`;

/** The JSON of `photos` for display. Requires the `$photoPathFormat` parameter. */
export const PHOTO_JSON = `
  json_set(
    photos.local_row,
    '$.uploadState', ${UPLOAD_STATE},
    '$.localPath', iif(photos.has_original, printf($photoPathFormat, photos.id), NULL)
  )`;

const PHOTOS_OF_EVIDENCE = 'photos WHERE evidence_id = evidence.id AND photos.is_deleted = 0';

/** Selects the photo counts of `evidence`. */
export const PHOTO_COUNTS = `
  (SELECT count(*) FROM ${PHOTOS_OF_EVIDENCE}) AS photo_count,
  (SELECT count(*) FROM ${PHOTOS_OF_EVIDENCE} AND ${UPLOAD_STATE} = 'done')
    AS uploaded_photo_count`;

/** The first photo of `evidence`, or null. */
export const FIRST_PHOTO_JSON = `
  (SELECT ${PHOTO_JSON} FROM ${PHOTOS_OF_EVIDENCE} ORDER BY taken_at, photos.id LIMIT 1)`;

/**
 * Selects the evidence counts of the rows of `evidence_counts` that satisfy `condition`.
 * `excludedHighCount` is an SQL expression that is subtracted from `high_severity_count`.
 */
export const selectEvidenceCounts = (condition, excludedHighCount = '0') => {
  const sum = `SELECT coalesce(sum(row_count), 0) FROM evidence_counts
    WHERE ${condition} AND is_deleted = 0`;
  return `(${sum}) AS evidence_count,
    (${sum} AND severity = 'high') - ${excludedHighCount} AS high_severity_count`;
};
