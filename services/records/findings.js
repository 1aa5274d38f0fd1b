import { LATEST_FIRST } from '../database/findingsSchema';
import { getStoredRow } from '../database/rows';
import { queryEvent } from './events';
import { queryEvidenceItems } from './evidenceItems';
import { createPage, DEFAULT_PAGE_SIZE } from './pages';
import { queryPhotos } from './photos';

const IS_EARLIER_EVENT = 'event_id IN (SELECT value FROM json_each($earlierEventIds))';
const IS_REINSPECTION_IN_EVENT = 'event_id = $eventId AND finding_id <> id AND is_deleted = 0';
const SUM_OPEN_FINDINGS = `
  SELECT coalesce(sum(row_count), 0) FROM open_finding_counts WHERE project_id = $projectId`;

/** Lists `{ id, title }` of the events that `eventId` follows up, nearest first. */
const queryEarlierEvents = (connection, eventId) =>
  connection.getAll(
    `WITH RECURSIVE chain (id, depth) AS (
       SELECT previous_event_id, 1 FROM events WHERE id = $eventId
       UNION ALL SELECT previous_event_id, depth + 1 FROM events JOIN chain USING (id)
     )
     SELECT id, local_row ->> 'title' AS title FROM chain JOIN events USING (id) ORDER BY depth`,
    { eventId },
  );

/** Reads the newest open event that follows up `eventId`, directly or through others, or null. */
const queryOpenFollowUp = async (connection, context, { projectId, eventId }) => {
  const followUp = await connection.getFirst(
    `WITH RECURSIVE chain (id) AS (
       SELECT $eventId
       UNION SELECT events.id FROM chain JOIN events
         ON project_id = $projectId AND previous_event_id = chain.id
     )
     SELECT id FROM chain JOIN events USING (id)
     WHERE id <> $eventId AND local_row ->> 'status' = 'open'
     ORDER BY local_row ->> 'startDate' DESC, id LIMIT 1`,
    { projectId, eventId },
  );
  return followUp && queryEvent(connection, context, followUp.id);
};

/** Reads the records whose ids `sql` selects, in that order. */
const querySelectedItems = async (connection, context, sql, parameters) => {
  const ids = (await connection.getAll(sql, parameters)).map((row) => row.id);
  const items = await queryEvidenceItems(
    connection,
    context,
    'WHERE id IN (SELECT value FROM json_each($ids))',
    { ids },
  );
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return ids.map((id) => itemsById.get(id));
};

const queryFindingRecords = (connection, context, findingId) =>
  queryEvidenceItems(
    connection,
    context,
    `WHERE finding_id = $findingId AND is_deleted = 0 ORDER BY ${LATEST_FIRST}`,
    { findingId },
  );

/**
 * Reads the finding of `record`: its undeleted `records`, latest first and each with its
 * `eventTitle`, and the `openFollowUp` event in which it can be re-inspected, or null.
 */
export const queryFinding = async (connection, context, record) => {
  const records = [];
  for (const item of await queryFindingRecords(connection, context, record.findingId)) {
    const event = await connection.getFirst(
      "SELECT local_row ->> 'title' AS title FROM events WHERE id = $id",
      { id: item.eventId },
    );
    records.push({ ...item, eventTitle: event?.title ?? null });
  }
  const openFollowUp = records[0] && (await queryOpenFollowUp(connection, context, records[0]));
  return { records, openFollowUp: openFollowUp ?? null };
};

/**
 * A finding is a first record and its re-inspections; docs/follow-up.md has the rules. Lists hold
 * records as `listEvidence` returns them, and dates are YYYY-MM-DD.
 *
 * @param {import('../workspace').Context} context
 */
export const createFindings = (context) => {
  const { database, photoFiles } = context;

  return {
    /** @returns {Promise<{ openCount: number, overdueCount: number }>} */
    countOpenFindings: (projectId, today) =>
      database.read((connection) =>
        connection.getFirst(
          `SELECT (${SUM_OPEN_FINDINGS}) AS open_count,
             (${SUM_OPEN_FINDINGS} AND due_date < $today) AS overdue_count`,
          { projectId, today },
        ),
      ),

    /**
     * Lists the latest record of each open finding of a project, earliest due date first.
     *
     * @param {string} projectId
     * @param {{ dueBefore?: string, limit?: number }} [filters]
     * @returns {Promise<{ items: object[], hasMore: boolean }>}
     */
    listOpenFindings: (projectId, { dueBefore, limit = DEFAULT_PAGE_SIZE } = {}) =>
      database.read(async (connection) => {
        const items = await querySelectedItems(
          connection,
          context,
          `SELECT evidence_id AS id FROM open_findings
           WHERE project_id = $projectId ${dueBefore ? 'AND due_date < $dueBefore' : ''}
           ORDER BY due_date, inspection_order LIMIT $limit + 1`,
          { projectId, limit, ...(dueBefore && { dueBefore }) },
        );
        return createPage(items, limit);
      }),

    /**
     * Summarizes an event's follow-up state. `remainingCount` and `reinspectedCount` are its
     * checklist's progress, and `openCount` is the length of a new follow-up's checklist.
     *
     * @param {{ id: string, projectId: string }} event
     * @returns {Promise<{ earlierEvents: { id: string, title: string }[], openCount: number,
     *   remainingCount: number, reinspectedCount: number, openFollowUp: object | null }>}
     */
    getFollowUpSummary: ({ id: eventId, projectId }) =>
      database.read(async (connection) => {
        const earlierEvents = await queryEarlierEvents(connection, eventId);
        const counts = await connection.getFirst(
          `SELECT
             (${SUM_OPEN_FINDINGS} AND (event_id = $eventId OR ${IS_EARLIER_EVENT})) AS open_count,
             (${SUM_OPEN_FINDINGS} AND ${IS_EARLIER_EVENT}) AS remaining_count,
             (SELECT count(DISTINCT finding_id) FROM evidence INDEXED BY reinspections_by_event
              WHERE ${IS_REINSPECTION_IN_EVENT}) AS reinspected_count`,
          { projectId, eventId, earlierEventIds: earlierEvents.map(({ id }) => id) },
        );
        const openFollowUp = await queryOpenFollowUp(connection, context, { projectId, eventId });
        return { ...counts, earlierEvents, openFollowUp };
      }),

    /**
     * Lists a follow-up's checklist: the latest record of each finding still to re-inspect, in
     * capture order, then the event's re-inspections, one per finding and newest first.
     *
     * @returns {Promise<{ items: object[], hasMore: boolean }>}
     */
    listChecklist: (eventId, { limit = DEFAULT_PAGE_SIZE } = {}) =>
      database.read(async (connection) => {
        const earlierEvents = await queryEarlierEvents(connection, eventId);
        const remaining = await querySelectedItems(
          connection,
          context,
          `SELECT evidence_id AS id FROM open_findings WHERE ${IS_EARLIER_EVENT}
           ORDER BY inspection_order LIMIT $limit + 1`,
          { earlierEventIds: earlierEvents.map(({ id }) => id), limit },
        );
        const reinspections = await querySelectedItems(
          connection,
          context,
          `SELECT id FROM evidence AS record INDEXED BY reinspections_by_event
           WHERE ${IS_REINSPECTION_IN_EVENT} AND id = (
             SELECT id FROM evidence INDEXED BY evidence_by_finding
             WHERE finding_id = record.finding_id AND ${IS_REINSPECTION_IN_EVENT}
             ORDER BY ${LATEST_FIRST} LIMIT 1)
           ORDER BY inspection_order DESC LIMIT $limit + 1`,
          { eventId, limit: limit - remaining.length },
        );
        return createPage([...remaining, ...reinspections], limit);
      }),

    /** Lists the photos of a record or, if it has none, of its finding's last earlier one with any. */
    listLatestPhotos: (evidenceId) =>
      database.read(async (connection) => {
        const origin = (await getStoredRow(connection, 'evidence', evidenceId))?.localRow;
        const records = await queryFindingRecords(connection, context, origin?.findingId);
        const record = records.find(
          ({ photoCount, inspectionOrder }) =>
            photoCount > 0 && inspectionOrder <= origin.inspectionOrder,
        );
        return record ? queryPhotos(connection, photoFiles, record.id) : [];
      }),
  };
};
