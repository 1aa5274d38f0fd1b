// After the server's database is restored from a backup, the device pulls everything again and
// resends what the backup lacks.

import { ENTITIES, listChangedFields, pickData } from '../database/entities';
import { parseStoredRow, writeLocalRow } from '../database/rows';
import { enqueueMutation } from './mutationQueue';
import { recordConflict } from './mutationResults';

const FIRST_VERSION = 1;

/** Marks every accepted row as unverified until the server delivers it again. */
export const beginRestore = async (connection, orgId) => {
  for (const { table } of Object.values(ENTITIES)) {
    await connection.run(
      `UPDATE ${table} SET is_unverified = 1 WHERE org_id = $orgId AND server_row IS NOT NULL`,
      { orgId },
    );
  }
};

const enqueueUpload = (connection, { id, orgId, evidenceId }) =>
  connection.run(
    'REPLACE INTO photo_uploads (photo_id, org_id, record_id) VALUES ($id, $orgId, $evidenceId)',
    { id, orgId, evidenceId },
  );

const enqueueRow = async (connection, entity, row) => {
  await writeLocalRow(connection, entity, row);
  await enqueueMutation(connection, entity, row, pickData(entity, row));
};

/**
 * Resends this device's last edit if the restore undid it. If the row has been edited since, its
 * version cannot show whether the backup held the edit, which is then offered as a conflict.
 */
const recoverOwnEdit = async (connection, entity, stored, restoredRow) => {
  const { serverRow, localRow, ownVersion, isQueued } = stored;
  const isLastEditOwn = ownVersion === serverRow.version && ownVersion > FIRST_VERSION;
  if (
    !isLastEditOwn ||
    isQueued ||
    listChangedFields(entity, serverRow, restoredRow).length === 0
  ) {
    return;
  }
  // A photo has no `updatedAt`, so any edit of it may be the later one.
  const mayHaveLaterEdit =
    entity === 'photo'
      ? restoredRow.version > FIRST_VERSION
      : restoredRow.version >= ownVersion ||
        Date.parse(restoredRow.updatedAt) > Date.parse(serverRow.updatedAt);
  if (mayHaveLaterEdit) {
    await recordConflict(connection, entity, restoredRow, localRow);
  } else {
    await enqueueRow(connection, entity, { ...restoredRow, ...pickData(entity, localRow) });
  }
};

/** The restored server reuses version numbers, so they stay only if the row is still the same. */
const clearStaleOwnVersions = async (
  connection,
  entity,
  { serverRow, ownVersion },
  restoredRow,
) => {
  const isUnchanged =
    restoredRow.version === ownVersion &&
    listChangedFields(entity, serverRow, restoredRow).length === 0;
  if (ownVersion !== null && !isUnchanged) {
    await connection.run(
      `UPDATE ${ENTITIES[entity].table} SET own_base_version = NULL, own_version = NULL
       WHERE id = $id`,
      { id: restoredRow.id },
    );
  }
};

/**
 * Compares delivered rows with their unverified copies. Call it before storing any page: another
 * user's lost row arrives only after that user's device has resent it.
 */
export const reconcileRestoredRows = async (connection, entity, restoredRows) => {
  const { table } = ENTITIES[entity];
  const rowsById = new Map(restoredRows.map((row) => [row.id, row]));
  const condition = 'is_unverified AND id IN (SELECT value FROM json_each($ids))';
  const parameters = { ids: [...rowsById.keys()] };
  const storedRows = await connection.getAll(
    `SELECT *, id IN (SELECT row_id FROM mutation_queue) AS is_queued
     FROM ${table} WHERE ${condition}`,
    parameters,
  );

  for (const stored of storedRows.map(parseStoredRow)) {
    const restoredRow = rowsById.get(stored.id);
    await recoverOwnEdit(connection, entity, stored, restoredRow);
    await clearStaleOwnVersions(connection, entity, stored, restoredRow);
    if (stored.hasOriginal && stored.isCreatedLocally && !restoredRow.uploadedAt) {
      await enqueueUpload(connection, restoredRow);
    }
  }
  // Work that was refused while its record was missing can succeed now.
  await connection.run(
    `UPDATE mutation_queue SET error_code = NULL
     WHERE record_id IN (SELECT id FROM ${table} WHERE ${condition})`,
    parameters,
  );
};

/** Queues the user's own rows that the complete pull did not deliver, parents first. */
export const finishRestore = async (connection, orgId, userId) => {
  for (const [entity, { table }] of Object.entries(ENTITIES)) {
    const missingRows = await connection.getAll(
      `SELECT * FROM ${table} WHERE org_id = $orgId AND is_unverified
         AND (is_created_locally OR $userId IN (local_row ->> 'authorId', local_row ->> 'createdBy'))
       ORDER BY rowid`,
      { orgId, userId },
    );
    for (const { id, localRow, hasOriginal } of missingRows.map(parseStoredRow)) {
      await connection.run('DELETE FROM mutation_queue WHERE row_id = $id', { id });
      await connection.run(
        `UPDATE ${table}
         SET server_row = NULL, is_unverified = 0, own_base_version = NULL, own_version = NULL
         WHERE id = $id`,
        { id },
      );
      await enqueueRow(connection, entity, { ...localRow, version: 0 });
      if (hasOriginal) {
        await enqueueUpload(connection, localRow);
      }
    }
  }
};
