import { MAX_MUTATIONS_PER_REQUEST, MAX_PHOTOS_PER_RECORD } from '../../utils/limits';
import { getStoredRow } from '../database/rows';

/**
 * @typedef {import('../database/openDatabase').Connection} Connection
 * @typedef {import('../database/entities').Entity} Entity
 */

// A batch ends only between records, and one save can remove and add the maximum of photos.
const BATCH_COUNT_THRESHOLD = MAX_MUTATIONS_PER_REQUEST - 2 * MAX_PHOTOS_PER_RECORD;

// In UTF-16 code units, so at most three times as many bytes. Far below the server's body limit,
// so that a request completes on a slow link.
const BATCH_LENGTH_THRESHOLD = 200_000;

/** Refusals of the data itself, which a resend cannot overcome. */
const INVALID_DATA_CODES = ['validation_failed', 'limit_exceeded'];

/** Upload failures that a change of access can resolve. The others wait for the user. */
const ACCESS_ERROR_CODES = ['membership_required', 'permission_denied', 'not_found'];

const clearErrors = async (connection, table, condition, parameters) => {
  const scheduleReset = table === 'photo_uploads' ? ', attempt_count = 0, next_attempt_at = 0' : '';
  await connection.run(
    `UPDATE ${table} SET error_code = NULL ${scheduleReset}
     WHERE error_code IS NOT NULL AND ${condition}`,
    parameters,
  );
};

/**
 * Makes refused mutations and failed uploads due again, at the user's request.
 *
 * @param {Connection} connection
 * @param {string} [recordId] Omitted for all records.
 */
export const retryFailedWork = async (connection, recordId) => {
  const [condition, parameters] = recordId ? ['record_id = $recordId', { recordId }] : ['true'];
  await clearErrors(connection, 'mutation_queue', condition, parameters);
  await clearErrors(connection, 'photo_uploads', condition, parameters);
};

/** Makes an organization's refused work due again, after a change that can affect access. */
export const retryRefusedWork = async (connection, orgId) => {
  await clearErrors(connection, 'mutation_queue', 'org_id = $orgId', { orgId });
  await clearErrors(
    connection,
    'photo_uploads',
    'org_id = $orgId AND error_code IN (SELECT value FROM json_each($codes))',
    { orgId, codes: ACCESS_ERROR_CODES },
  );
};

/** Makes the re-inspections that were waiting for one of `evidenceIds` due again. */
export const retryWaitingReinspections = async (connection, evidenceIds) => {
  const waitingMutations = await connection.getAll(
    `SELECT record_id FROM mutation_queue WHERE error_code = 'parent_missing'
       AND data ->> 'previousEvidenceId' IN (SELECT value FROM json_each($evidenceIds))`,
    { evidenceIds },
  );
  for (const { recordId } of waitingMutations) {
    await retryFailedWork(connection, recordId);
  }
};

/** Sets one field in a row's queued mutations. Changed data makes a new mutation, with a new id. */
export const setQueuedField = (connection, rowId, path, value) =>
  connection.run(
    `UPDATE mutation_queue SET data = json_set(data, $path, $value), mutation_id = NULL
     WHERE row_id = $rowId`,
    { rowId, path, value },
  );

/** Replaces a row's mutations with one, at the position and base version of the invalid one. */
const replaceInvalidMutation = async (connection, rowId, sequence, data) => {
  await connection.run(
    'DELETE FROM mutation_queue WHERE row_id = $rowId AND sequence > $sequence',
    {
      rowId,
      sequence,
    },
  );
  await connection.run(
    'UPDATE mutation_queue SET data = $data, mutation_id = NULL WHERE sequence = $sequence',
    { sequence, data },
  );
};

/**
 * Queues a mutation based on `row.version`, and retries the record's failed work.
 *
 * @param {Connection} connection
 * @param {Entity} entity
 * @param {{ id: string, orgId: string, version: number, evidenceId?: string }} row
 * @param {object} data
 */
export const enqueueMutation = async (connection, entity, row, data) => {
  const { id: rowId, orgId, version, evidenceId: recordId = rowId } = row;
  const refused = await connection.getFirst(
    'SELECT sequence, error_code FROM mutation_queue WHERE row_id = $rowId AND error_code IS NOT NULL',
    { rowId },
  );
  if (INVALID_DATA_CODES.includes(refused?.errorCode)) {
    await replaceInvalidMutation(connection, rowId, refused.sequence, data);
  } else {
    await connection.run(
      `INSERT INTO mutation_queue (org_id, entity, row_id, record_id, base_version, data)
       VALUES ($orgId, $entity, $rowId, $recordId, $version, $data)`,
      { orgId, entity, rowId, recordId, version, data },
    );
  }
  await retryFailedWork(connection, recordId);
};

/** Lists the oldest mutations of the rows that have no refused mutation. */
export const listSendableMutations = (connection, orgId, limit = MAX_MUTATIONS_PER_REQUEST) =>
  connection.getAll(
    `SELECT * FROM mutation_queue AS mutation
     WHERE org_id = $orgId AND NOT EXISTS (
       SELECT 1 FROM mutation_queue WHERE row_id = mutation.row_id AND error_code IS NOT NULL
     )
     ORDER BY sequence LIMIT $limit`,
    { orgId, limit },
  );

/**
 * Selects at most one mutation per row. A record's later mutations are deferred to the next
 * request. Project and event mutations decide whether others are allowed, so the batch ends where
 * one of them would be reordered.
 */
const selectBatch = (candidates) => {
  const batch = [];
  const rowIds = new Set();
  const deferredRecordIds = new Set();
  let dataLength = 0;

  for (const [index, mutation] of candidates.entries()) {
    const isFull = index >= BATCH_COUNT_THRESHOLD || dataLength >= BATCH_LENGTH_THRESHOLD;
    const isDeferred = rowIds.has(mutation.rowId) || deferredRecordIds.has(mutation.recordId);
    const isOrderSensitive = ['project', 'event'].includes(mutation.entity);
    if (
      (isFull && mutation.recordId !== candidates[index - 1].recordId) ||
      (isOrderSensitive && (isDeferred || deferredRecordIds.size > 0))
    ) {
      break;
    }
    if (isDeferred) {
      deferredRecordIds.add(mutation.recordId);
    } else {
      batch.push(mutation);
      rowIds.add(mutation.rowId);
      dataLength += mutation.data.length;
    }
  }
  return batch;
};

/** Advances `baseVersion` past this device's accepted edits, and never past another device's. */
const resolveBaseVersion = ({ ownBaseVersion, ownVersion }, baseVersion) =>
  ownVersion !== null && ownBaseVersion <= baseVersion && baseVersion < ownVersion
    ? ownVersion
    : baseVersion;

/** Fixes the id and base version for the first send; every resend repeats them. */
const finalizeMutation = async (connection, mutation, mutationId) => {
  const { sequence, entity, rowId } = mutation;
  const stored = await getStoredRow(connection, entity, rowId);
  const baseVersion = resolveBaseVersion(stored, mutation.baseVersion);
  await connection.run(
    `UPDATE mutation_queue SET mutation_id = $mutationId, base_version = $baseVersion
     WHERE sequence = $sequence`,
    { sequence, mutationId, baseVersion },
  );
  return { ...mutation, mutationId, baseVersion };
};

/**
 * Returns the mutations of the next request. Commit the transaction before sending them.
 *
 * @param {Connection} connection
 * @param {string} orgId
 * @param {() => string} createUuid
 */
export const prepareBatch = async (connection, orgId, createUuid) => {
  const mutations = [];
  for (const candidate of selectBatch(await listSendableMutations(connection, orgId))) {
    const { mutationId, entity, rowId, baseVersion, data } = candidate.mutationId
      ? candidate
      : await finalizeMutation(connection, candidate, createUuid());
    mutations.push({ mutationId, entity, id: rowId, baseVersion, data: JSON.parse(data) });
  }
  return mutations;
};
