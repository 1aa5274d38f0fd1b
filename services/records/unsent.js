import { retryFailedWork } from '../sync/mutationQueue';
import { queryDrafts } from './draftStorage';
import { PHOTO_COUNTS, parseRecord, selectRecord } from './selections';
import { CAN_MOVE, discardRows, moveEvidenceRows } from './unsentRemedies';

const IS_UNSENT = 'IN (SELECT record_id FROM unsent_work)';

const UNSENT_QUERIES = {
  project: `
    SELECT ${selectRecord('projects')}, local_row ->> 'name' AS title
    FROM projects WHERE id ${IS_UNSENT}`,
  event: `
    SELECT ${selectRecord('events')}, projects.local_row ->> 'name' AS parent_title
    FROM events LEFT JOIN projects ON projects.id = events.project_id
    WHERE events.id ${IS_UNSENT}`,
  evidence: `
    SELECT ${selectRecord('evidence')}, ${PHOTO_COUNTS}, ${CAN_MOVE} AS can_move,
      events.local_row ->> 'title' AS parent_title
    FROM evidence LEFT JOIN events ON events.id = evidence.event_id
    WHERE evidence.id ${IS_UNSENT} ORDER BY captured_at DESC`,
};

const createItem = (entity, record) => ({
  id: record.id,
  entity,
  orgId: record.orgId,
  eventId: record.eventId ?? null,
  title: record.title,
  parentTitle: record.parentTitle ?? null,
  syncState: record.syncState,
  errorCode: record.errorCode ?? null,
  photoCount: record.photoCount ?? 0,
  uploadedPhotoCount: record.uploadedPhotoCount ?? 0,
  canMove: Boolean(record.canMove),
});

const createDraftItem = (draft) =>
  createItem('draft', {
    ...draft,
    title: draft.fields.title || draft.fields.description,
    parentTitle: draft.eventTitle,
    syncState: 'local',
    photoCount: draft.photos.length,
  });

const queryUnsentItems = async (connection) => {
  const items = [];
  for (const [entity, sql] of Object.entries(UNSENT_QUERIES)) {
    const rows = await connection.getAll(sql);
    items.push(...rows.map((row) => createItem(entity, parseRecord(row))));
  }
  return [
    ...items.filter((item) => item.syncState === 'error'),
    ...items.filter((item) => item.syncState !== 'error'),
    ...(await queryDrafts(connection)).map(createDraftItem),
  ];
};

/**
 * Unsent work is drafts, queued or refused mutations, and photos that the server has not
 * confirmed, in every organization of the user.
 *
 * @param {import('../workspace').Context} context
 */
export const createUnsent = ({ database, save, photoFiles }) => ({
  /** Lists one item per project, event, record or draft: errors, then pending, then drafts. */
  listUnsent: () => database.read(queryUnsentItems),

  /**
   * Counts the items of `listUnsent`. `totalCount` includes errors and drafts.
   *
   * @param {{ eventId?: string }} [scope] Restricts the counts to one event's evidence.
   * @returns {Promise<{ totalCount: number, errorCount: number, draftCount: number,
   *   photoCount: number }>}
   */
  countUnsent: async ({ eventId } = {}) => {
    const { recordCount, ...counts } = await database.read((connection) =>
      connection.getFirst(
        `SELECT
           count(DISTINCT record_id) AS record_count,
           count(DISTINCT iif(error_code IS NULL, NULL, record_id)) AS error_count,
           coalesce(sum(is_upload), 0) AS photo_count,
           (SELECT count(*) FROM drafts
            WHERE has_content AND event_id = coalesce($eventId, event_id)) AS draft_count
         FROM unsent_work
         WHERE $eventId IS NULL
           OR EXISTS (SELECT 1 FROM evidence WHERE id = record_id AND event_id = $eventId)`,
        { eventId },
      ),
    );
    return { ...counts, totalCount: recordCount + counts.draftCount };
  },

  /** Tests whether a server restore may have lost rows that this device has yet to queue again. */
  hasUnfinishedRestore: async () =>
    Boolean(
      await database.read((connection) =>
        connection.getFirst('SELECT id FROM organizations WHERE is_restoring'),
      ),
    ),

  /** Sends an item's refused mutations and failed photos again. */
  retryItem: (id) => save((connection) => retryFailedWork(connection, id)),

  /** Sends all refused mutations and failed photos again. */
  retryAll: () => save((connection) => retryFailedWork(connection)),

  /** Moves an item that has `canMove` to another event of its organization. */
  moveEvidence: (id, eventId) => save((connection) => moveEvidenceRows(connection, id, eventId)),

  /**
   * Deletes an item's unsent edits and photos. A project or event that the server never accepted
   * is deleted with everything under it. For a draft, use `drafts.discardDraft`.
   */
  discardItem: async (id) => {
    const photoIds = await save((connection) => discardRows(connection, id));
    await photoFiles.deletePhotoFiles(photoIds);
  },
});
