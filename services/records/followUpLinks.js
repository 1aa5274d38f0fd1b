// Repairs the links to an event or record that the server never accepted, when the user discards it
// or moves it to another project. Everything that links to such a row is unsent too.

import { computeFindingFields } from '../../utils/findings';
import { ENTITIES } from '../database/entities';
import { getStoredRow, parseStoredRow, writeLocalRow } from '../database/rows';
import { retryFailedWork, setQueuedField } from '../sync/mutationQueue';

const LINK_PATHS = { event: '$.previousEventId', evidence: '$.previousEvidenceId' };

const setLink = async (connection, entity, id, previousId) => {
  const path = LINK_PATHS[entity];
  await connection.run(
    `UPDATE ${ENTITIES[entity].table} SET local_row = json_set(local_row, $path, $previousId)
     WHERE id = $id`,
    { id, previousId, path },
  );
  await setQueuedField(connection, id, path, previousId);
  await retryFailedWork(connection, id);
};

const relinkDependants = async (connection, entity, id, previousId) => {
  const dependants = await connection.getAll(
    'SELECT DISTINCT row_id FROM mutation_queue WHERE data ->> $path = $id',
    { id, path: LINK_PATHS[entity] },
  );
  for (const { rowId } of dependants) {
    await setLink(connection, entity, rowId, previousId);
  }
};

const recomputeFindingFields = async (connection, findingId) => {
  const rows = await connection.getAll(
    `SELECT * FROM evidence WHERE finding_id = $findingId AND server_row IS NULL
     ORDER BY inspection_order`,
    { findingId },
  );
  for (const { localRow } of rows.map(parseStoredRow)) {
    const previous = await getStoredRow(connection, 'evidence', localRow.previousEvidenceId);
    const findingFields = computeFindingFields(localRow, previous?.localRow);
    await writeLocalRow(connection, 'evidence', { ...localRow, ...findingFields });
  }
};

/** Links the follow-ups of `event` to the event that it follows up, if any. */
export const unlinkEvent = (connection, { id, previousEventId }) =>
  relinkDependants(connection, 'event', id, previousEventId);

/** Makes `record` a finding of its own, and links its re-inspections to its earlier record. */
export const unlinkEvidence = async (connection, { id, findingId, previousEvidenceId }) => {
  await relinkDependants(connection, 'evidence', id, previousEvidenceId);
  await connection.run(
    `UPDATE drafts SET draft = json_set(draft, $path, iif(id = $id, NULL, $previousEvidenceId))
     WHERE id = $id OR draft ->> $path = $id`,
    { id, previousEvidenceId, path: '$.fields.previousEvidenceId' },
  );
  if (previousEvidenceId) {
    await setLink(connection, 'evidence', id, null);
  }
  await recomputeFindingFields(connection, findingId);
};
