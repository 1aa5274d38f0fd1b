import { deleteEvidenceRows, getStoredRow, parseStoredRow, writeLocalRow } from '../database/rows';
import { retryFailedWork, setQueuedField } from '../sync/mutationQueue';
import { deleteDraft } from './draftStorage';
import { unlinkEvent, unlinkEvidence } from './followUpLinks';
import { requireLocalRow, updateRow } from './localWrites';
import { RecordError } from './RecordError';

/** SQL condition: `evidence` was refused and never accepted, so its event can still change. */
export const CAN_MOVE = `
  evidence.server_row IS NULL
  AND EXISTS (SELECT 1 FROM mutation_queue WHERE row_id = evidence.id AND error_code IS NOT NULL)`;

/** Moves a refused record, with its photos, mutations and draft, to another event. */
export const moveEvidenceRows = async (connection, id, eventId) => {
  const { orgId, projectId } = await requireLocalRow(connection, 'event', eventId);
  const record = await requireLocalRow(connection, 'evidence', id);
  const { changes: movedCount } = await connection.run(
    `UPDATE evidence
     SET local_row = json_set(local_row, '$.eventId', $eventId, '$.projectId', $projectId)
     WHERE id = $id AND org_id = $orgId AND ${CAN_MOVE}`,
    { id, orgId, projectId, eventId },
  );
  if (movedCount === 0) {
    throw new RecordError('validation_failed', `evidence ${id} cannot move to event ${eventId}`, {
      fields: { eventId: 'invalid' },
    });
  }
  await connection.run(
    `UPDATE photos SET local_row = json_set(local_row, '$.projectId', $projectId)
     WHERE evidence_id = $id`,
    { id, projectId },
  );
  await connection.run(
    "UPDATE drafts SET draft = json_set(draft, '$.eventId', $eventId) WHERE id = $id",
    { id, eventId },
  );
  await setQueuedField(connection, id, '$.eventId', eventId);
  if (record.projectId !== projectId) {
    await unlinkEvidence(connection, record);
  }
  await retryFailedWork(connection, id);
};

const deleteUnsentWork = async (connection, id) => {
  await connection.run('DELETE FROM mutation_queue WHERE record_id = $id', { id });
  await connection.run('DELETE FROM photo_uploads WHERE record_id = $id', { id });
};

const revertPhotos = async (connection, id) => {
  const rows = await connection.getAll(
    `SELECT *, id IN (SELECT photo_id FROM photo_uploads) AS is_unconfirmed
     FROM photos WHERE evidence_id = $id`,
    { id },
  );
  const photos = rows.map(parseStoredRow);
  await connection.run('DELETE FROM photos WHERE evidence_id = $id AND server_row IS NULL', { id });
  await connection.run(
    `UPDATE photos SET local_row = server_row,
       has_original = has_original AND id NOT IN (SELECT photo_id FROM photo_uploads)
     WHERE evidence_id = $id`,
    { id },
  );
  // An open draft must not refer to the deleted photos.
  const isKept = `value ->> 'isNew' OR value ->> 'id' IN (SELECT id FROM photos WHERE evidence_id = $id)`;
  const selectKeptPhotos = (path) =>
    `json((SELECT json_group_array(json(value)) FROM json_each(draft, '${path}') WHERE ${isKept}))`;
  await connection.run(
    `UPDATE drafts SET draft = json_set(draft,
       '$.photos', ${selectKeptPhotos('$.photos')},
       '$.initialPhotos', ${selectKeptPhotos('$.initialPhotos')})
     WHERE id = $id`,
    { id },
  );
  return photos.filter((photo) => photo.isUnconfirmed).map((photo) => photo.id);
};

/**
 * Queues the deletion of discarded photos whose metadata the server accepted, which would otherwise
 * stay outstanding in every report. Without access to the project it could only be refused.
 */
const withdrawPhotos = async (connection, photoIds) => {
  const photos = await connection.getAll(
    `SELECT photos.id FROM photos JOIN projects ON projects.id = photos.project_id
     WHERE photos.id IN (SELECT value FROM json_each($photoIds))
       AND photos.server_row ->> 'uploadedAt' IS NULL AND projects.is_accessible`,
    { photoIds },
  );
  for (const { id } of photos) {
    await updateRow(connection, 'photo', id, { deleted: true });
  }
};

const discardEach = async (connection, discard, sql, id) => {
  const photoIds = [];
  for (const child of await connection.getAll(sql, { id })) {
    photoIds.push(...(await discard(connection, child.id)));
  }
  return photoIds;
};

const ROW_DELETERS = {
  evidence: async (connection, id) => {
    await unlinkEvidence(connection, await requireLocalRow(connection, 'evidence', id));
    return [
      ...(await deleteDraft(connection, id)),
      ...(await deleteEvidenceRows(connection, [id])),
    ];
  },
  event: async (connection, id) => {
    await unlinkEvent(connection, await requireLocalRow(connection, 'event', id));
    const photoIds = [
      ...(await discardEach(
        connection,
        deleteDraft,
        'SELECT id FROM drafts WHERE event_id = $id',
        id,
      )),
      ...(await discardEach(
        connection,
        discardRows,
        'SELECT id FROM evidence WHERE event_id = $id',
        id,
      )),
    ];
    await connection.run('DELETE FROM events WHERE id = $id', { id });
    return photoIds;
  },
  project: async (connection, id) => {
    const sql = 'SELECT id FROM events WHERE project_id = $id';
    const photoIds = await discardEach(connection, discardRows, sql, id);
    await connection.run('DELETE FROM projects WHERE id = $id', { id });
    return photoIds;
  },
};

/**
 * Reverts a project, event or record to its server copy, or deletes it with its children if the
 * server never accepted it.
 *
 * @returns {Promise<string[]>} Ids of the photos whose files to delete after the commit.
 */
export const discardRows = async (connection, id) => {
  for (const [entity, deleteRow] of Object.entries(ROW_DELETERS)) {
    const stored = await getStoredRow(connection, entity, id);
    if (stored) {
      const photoIds = await (stored.serverRow ? revertPhotos : deleteRow)(connection, id);
      await deleteUnsentWork(connection, id);
      if (stored.serverRow) {
        await writeLocalRow(connection, entity, stored.serverRow);
        await withdrawPhotos(connection, photoIds);
      }
      return photoIds;
    }
  }
  return [];
};
