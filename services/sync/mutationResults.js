import { ENTITIES, listChangedFields, pickData } from '../database/entities';
import { getStoredRow, writeLocalRow } from '../database/rows';

/** Stores `localData` for "Use my version", unless it equals the server copy. */
export const recordConflict = async (connection, entity, serverRow, localData) => {
  const isPhotoRemovedByBoth = entity === 'photo' && serverRow.deleted && localData.deleted;
  if (!isPhotoRemovedByBoth && listChangedFields(entity, serverRow, localData).length > 0) {
    await connection.run(
      'REPLACE INTO conflicts (row_id, entity, local_data) VALUES ($id, $entity, $data)',
      { id: serverRow.id, entity, data: pickData(entity, localData) },
    );
  }
};

const extendOwnVersions = (connection, { entity, rowId, baseVersion }, version) =>
  connection.run(
    `UPDATE ${ENTITIES[entity].table}
     SET own_base_version = iif(own_version = $baseVersion, own_base_version, $baseVersion),
       own_version = $version
     WHERE id = $rowId`,
    { rowId, baseVersion, version },
  );

/** Removes an answered mutation and shows the server copy, unless later edits are queued. */
const resolveMutation = async (connection, { sequence, entity, rowId }, resultRow) => {
  await connection.run('DELETE FROM mutation_queue WHERE sequence = $sequence', { sequence });
  const stored = await getStoredRow(connection, entity, rowId);

  // A replayed result can be older than the copy that a page has already delivered.
  const isStoredCurrent = !stored.isUnverified && stored.serverRow?.version >= resultRow.version;
  const serverRow = isStoredCurrent ? stored.serverRow : resultRow;
  await connection.run(
    `UPDATE ${ENTITIES[entity].table} SET server_row = $serverRow WHERE id = $rowId`,
    { rowId, serverRow },
  );

  const successor = await connection.getFirst(
    'SELECT sequence FROM mutation_queue WHERE row_id = $rowId',
    { rowId },
  );
  const { localRow } = stored;
  const queuedFields = successor && { ...pickData(entity, localRow), version: localRow.version };
  await writeLocalRow(connection, entity, { ...serverRow, ...queuedFields });
};

const applyResult = async (connection, mutation, { status, code, row }) => {
  if (status === 200) {
    await extendOwnVersions(connection, mutation, row.version);
    await resolveMutation(connection, mutation, row);
  } else if (status === 409) {
    await recordConflict(connection, mutation.entity, row, JSON.parse(mutation.data));
    await resolveMutation(connection, mutation, row);
  } else {
    await connection.run(
      'UPDATE mutation_queue SET error_code = $code WHERE sequence = $sequence',
      {
        sequence: mutation.sequence,
        code,
      },
    );
  }
};

/**
 * Applies the server's result for each mutation that is still queued; the user can discard one
 * while its request is in flight.
 *
 * @param {import('../database/openDatabase').Connection} connection
 * @param {{ mutationId: string, status: number, code: string | null, row: object | null }[]} results
 */
export const applyResults = async (connection, results) => {
  for (const result of results) {
    const mutation = await connection.getFirst(
      'SELECT * FROM mutation_queue WHERE mutation_id = $mutationId',
      { mutationId: result.mutationId },
    );
    if (mutation) {
      await applyResult(connection, mutation, result);
    }
  }
};
