import { listChangedFields } from '../database/entities';
import { loadUserNameLookup } from '../database/organizations';
import { pickFrozenEvidenceFields, requireLocalRow, updateRow } from './localWrites';
import { requireFound } from './RecordError';

/** Reads the edit of a row that lost to another device's edit, or null. */
export const queryConflict = async (connection, id) => {
  const stored = await connection.getFirst('SELECT * FROM conflicts WHERE row_id = $id', { id });
  if (!stored) {
    return null;
  }
  const { entity } = stored;
  const row = await requireLocalRow(connection, entity, id);
  const losingData = JSON.parse(stored.localData);
  const getUserName = await loadUserNameLookup(connection, row.orgId);
  const localData = {
    ...losingData,
    ...(entity === 'evidence' && {
      ...pickFrozenEvidenceFields(row, losingData),
      ownerName: getUserName(losingData.ownerId),
    }),
  };
  return { entity, localData, changedFields: listChangedFields(entity, row, localData) };
};

const deleteConflict = (connection, id) =>
  connection.run('DELETE FROM conflicts WHERE row_id = $id', { id });

/** @param {import('../workspace').Context} context */
export const createConflicts = ({ database, save }) => ({
  /**
   * @param {string} id A project, event, evidence or photo id. The row itself holds the server copy.
   * @returns {Promise<{ entity: string, localData: object, changedFields: string[] } | null>}
   */
  getConflict: (id) => database.read((connection) => queryConflict(connection, id)),

  /**
   * Lists the photos of a record whose edit or removal lost, each as the server's copy and the user's.
   *
   * @returns {Promise<{ current: object, local: object }[]>}
   */
  listPhotoConflicts: async (evidenceId) => {
    const rows = await database.read((connection) =>
      connection.getAll(
        `SELECT local_row, local_data FROM conflicts JOIN photos ON photos.id = row_id
         WHERE evidence_id = $evidenceId ORDER BY taken_at, id`,
        { evidenceId },
      ),
    );
    return rows.map((row) => ({
      current: JSON.parse(row.localRow),
      local: JSON.parse(row.localData),
    }));
  },

  /** Queues the losing edit again, based on the current version. */
  applyLocalVersion: (id) =>
    save(async (connection) => {
      const conflict = requireFound(await queryConflict(connection, id), 'conflict', id);
      await updateRow(connection, conflict.entity, id, conflict.localData);
      await deleteConflict(connection, id);
    }),

  /** Keeps the server copy. A losing evidence edit remains in the record's history. */
  dismissConflict: (id) => database.write((connection) => deleteConflict(connection, id)),
});
