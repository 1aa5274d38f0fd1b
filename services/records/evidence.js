import { loadUserNameLookup } from '../database/organizations';
import { createSearchCondition, splitSearchWords } from '../database/rows';
import { queryConflict } from './conflicts';
import { queryEvent } from './events';
import { FINDING_NUMBER, queryEvidenceItems } from './evidenceItems';
import { queryFinding } from './findings';
import { updateRow } from './localWrites';
import { createPage, DEFAULT_PAGE_SIZE } from './pages';
import { queryPhotos } from './photos';

const CLOCK_TOLERANCE_MS = 10 * 60_000;
const MAX_PLAUSIBLE_SYNC_DELAY_MS = 365 * 24 * 3_600_000;

const hasImpossibleCaptureTime = ({ capturedAt, receivedAt }) => {
  const delayMs = receivedAt ? Date.parse(receivedAt) - Date.parse(capturedAt) : 0;
  return delayMs < -CLOCK_TOLERANCE_MS || delayMs > MAX_PLAUSIBLE_SYNC_DELAY_MS;
};

/** Adds an `ownerName` change to a diff that changes `ownerId`. */
const addOwnerNames = (diff, getUserName) => {
  const { before, after } = diff.ownerId ?? {};
  return diff.ownerId
    ? { ...diff, ownerName: { before: getUserName(before), after: getUserName(after) } }
    : diff;
};

const queryHistory = async (connection, { id, orgId }) => {
  const getUserName = await loadUserNameLookup(connection, orgId);
  const rows = await connection.getAll(
    `SELECT entry FROM audit_entries WHERE evidence_id = $id
     ORDER BY julianday(entry ->> 'at') DESC, rowid DESC`,
    { id },
  );
  return rows
    .map((row) => JSON.parse(row.entry))
    .map((entry) => ({
      ...entry,
      userName: getUserName(entry.userId),
      diff: addOwnerNames(entry.diff, getUserName),
    }));
};

const selectAdjacentId = (operator, direction) => `
  (SELECT id FROM evidence
   WHERE event_id = origin.event_id AND is_deleted = origin.is_deleted
     AND (captured_at, id) ${operator} (origin.captured_at, origin.id)
   ORDER BY captured_at ${direction}, id ${direction} LIMIT 1)`;

const queryNavigation = (connection, id) =>
  connection.getFirst(
    `SELECT
       ${selectAdjacentId('>', 'ASC')} AS previous_id,
       ${selectAdjacentId('<', 'DESC')} AS next_id,
       EXISTS (SELECT 1 FROM drafts WHERE id = origin.id AND has_content) AS has_draft
     FROM evidence AS origin WHERE id = $id`,
    { id },
  );

const sumRowCounts = (groups) => groups.reduce((sum, group) => sum + group.rowCount, 0);

const summarizeCounts = (allGroups) => {
  const groups = allGroups.filter((group) => !group.isDeleted);
  const countWhere = (name, value) => sumRowCounts(groups.filter((group) => group[name] === value));
  const categoryNames = [...new Set(groups.map((group) => group.category))].filter(Boolean);
  return {
    total: sumRowCounts(groups),
    high: countWhere('severity', 'high'),
    medium: countWhere('severity', 'medium'),
    low: countWhere('severity', 'low'),
    deleted: sumRowCounts(allGroups) - sumRowCounts(groups),
    categories: categoryNames.map((name) => ({ name, count: countWhere('category', name) })),
  };
};

/** @param {import('../workspace').Context} context */
export const createEvidence = (context) => {
  const { database, save, photoFiles } = context;

  const queryItems = (connection, clauses, parameters) =>
    queryEvidenceItems(connection, context, clauses, parameters);

  const queryItem = async (connection, id) =>
    (await queryItems(connection, 'WHERE id = $id', { id }))[0] ?? null;

  const updateEvidence = (id, changes, baseVersion) =>
    save((connection) => updateRow(connection, 'evidence', id, changes, baseVersion));

  return {
    /**
     * Lists an event's newest `limit` records that match the filters. An item's `syncState` is
     * `pending` until its photos are uploaded too.
     *
     * @param {string} eventId
     * @param {{ searchText?: string, severity?: string, category?: string, deleted?: boolean,
     *   limit?: number }} [filters] `deleted` lists the deleted records instead.
     * @returns {Promise<{ items: object[], hasMore: boolean }>}
     */
    listEvidence: (eventId, filters = {}) =>
      database.read(async (connection) => {
        const { searchText, severity, category, deleted = false } = filters;
        const { limit = DEFAULT_PAGE_SIZE } = filters;
        const searchWords = splitSearchWords(searchText);
        const items = await queryItems(
          connection,
          `WHERE event_id = $eventId AND is_deleted = $deleted
             AND ($severity IS NULL OR severity = $severity)
             AND ($category IS NULL OR category = $category)
             AND ${createSearchCondition(`search_text || ' ' || coalesce(${FINDING_NUMBER}, '')`)}
           ORDER BY captured_at DESC, id DESC LIMIT $limit + 1`,
          { eventId, deleted, severity, category, searchWords, limit },
        );
        return createPage(items, limit);
      }),

    /** Counts an event's records in total, per severity and per category, and the deleted ones. */
    countEvidence: async (eventId) =>
      summarizeCounts(
        await database.read((connection) =>
          connection.getAll(
            `SELECT * FROM evidence_counts WHERE event_id = $eventId AND row_count > 0
             ORDER BY category`,
            { eventId },
          ),
        ),
      ),

    /** Resolves with one item as `listEvidence` returns it, or with null. */
    getEvidenceSummary: (id) => database.read((connection) => queryItem(connection, id)),

    /**
     * Resolves with a record and its photos, event, project, finding, history (newest first) and
     * conflict, or with null. `previousId` and `nextId` follow the order of `listEvidence`.
     */
    getEvidence: (id) =>
      database.read(async (connection) => {
        const item = await queryItem(connection, id);
        const event = item && (await queryEvent(connection, context, item.eventId));
        if (!event) {
          return null;
        }
        const { previousId, nextId, hasDraft } = await queryNavigation(connection, id);
        return {
          ...item,
          event,
          project: event.project,
          photos: await queryPhotos(connection, photoFiles, id),
          finding: await queryFinding(connection, context, item),
          history: await queryHistory(connection, item),
          conflict: await queryConflict(connection, id),
          previousId,
          nextId,
          hasDraft: Boolean(hasDraft),
          hasImpossibleCaptureTime: hasImpossibleCaptureTime(item),
        };
      }),

    /**
     * Lists the latest located record of each finding in an event or a project, newest first, and
     * counts the records without a location.
     *
     * @param {{ projectId?: string, eventId?: string }} scope `eventId` takes precedence.
     */
    listMapPins: ({ projectId, eventId }) =>
      database.read(async (connection) => {
        const condition = `${eventId ? 'event_id' : 'project_id'} = $scopeId AND is_deleted = 0`;
        const parameters = { scopeId: eventId ?? projectId };
        // One JSON value avoids converting thousands of rows column by column.
        const { pins } = await connection.getFirst(
          `SELECT json_group_array(json_object(
             'id', id, 'eventId', event_id, 'severity', severity,
             'lat', local_row -> 'lat', 'lng', local_row -> 'lng',
             'title', local_row -> 'title', 'findingNumber', ${FINDING_NUMBER}
           ) ORDER BY captured_at DESC) AS pins
           FROM evidence WHERE ${condition} AND lat IS NOT NULL AND NOT EXISTS (
             SELECT 1 FROM evidence AS later INDEXED BY evidence_by_finding
             WHERE finding_id = evidence.finding_id AND ${condition} AND lat IS NOT NULL
               AND (inspection_order, id) > (evidence.inspection_order, evidence.id))`,
          parameters,
        );
        const unlocatedGroups = await connection.getAll(
          `SELECT row_count FROM evidence_counts WHERE ${condition} AND NOT has_location`,
          parameters,
        );
        return { pins: JSON.parse(pins), unlocatedCount: sumRowCounts(unlocatedGroups) };
      }),

    /** Edits fields without a draft, for example to set a manual location. */
    updateEvidence,

    /** Soft-deletes a record. */
    deleteEvidence: (id) => updateEvidence(id, { deleted: true }),

    /** Reverts a soft deletion. */
    restoreEvidence: (id) => updateEvidence(id, { deleted: false }),
  };
};
