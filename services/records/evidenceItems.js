import { LATEST_FIRST } from '../database/findingsSchema';
import { loadUserNameLookup } from '../database/organizations';
import { FIRST_PHOTO_JSON, PHOTO_COUNTS, parseRecord, selectRecord } from './selections';

/** The number under which `evidence` is shown: that of its finding's first record. */
export const FINDING_NUMBER = `
  coalesce(
    (SELECT local_row ->> 'recordNumber' FROM evidence AS first_record
     WHERE evidence.finding_id <> evidence.id AND id = evidence.finding_id),
    evidence.local_row ->> 'recordNumber'
  )`;

const selectFromLatestRecord = (expression) => `
  (SELECT ${expression} FROM evidence AS latest
   WHERE finding_id = evidence.finding_id AND is_deleted = 0 ORDER BY ${LATEST_FIRST} LIMIT 1)`;

const SELECT_EVIDENCE = `
  SELECT ${selectRecord('evidence')}, ${PHOTO_COUNTS}, ${FIRST_PHOTO_JSON} AS cover_photo,
    ${FINDING_NUMBER} AS finding_number,
    ${selectFromLatestRecord('id')} AS latest_record_id,
    ${selectFromLatestRecord("local_row ->> 'status'")} AS finding_status
  FROM evidence`;

/**
 * Reads records as lists show them. `latestRecordId` and `findingStatus` are null if every record
 * of the finding is deleted.
 *
 * @param {import('../database/openDatabase').Connection} connection
 * @param {import('../workspace').Context} context
 * @param {string} clauses The SQL that follows `FROM evidence`.
 */
export const queryEvidenceItems = async (connection, { photoFiles }, clauses, parameters) => {
  const rows = await connection.getAll(`${SELECT_EVIDENCE} ${clauses}`, {
    ...parameters,
    photoPathFormat: photoFiles.originalPathFormat,
  });
  const items = rows.map(parseRecord);
  const getUserName = await loadUserNameLookup(connection, items[0]?.orgId);
  return items.map((item) => ({
    ...item,
    authorName: getUserName(item.authorId),
    ownerName: getUserName(item.ownerId),
    isSuperseded: !item.deleted && item.latestRecordId !== item.id,
  }));
};
