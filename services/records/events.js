import { pickFields } from '../database/entities';
import { createRow, markEventUsed, requireLocalRow, updateRow } from './localWrites';
import { FIRST_PHOTO_JSON, parseRecord, selectEvidenceCounts, selectRecord } from './selections';

const COVER_CANDIDATE_COUNT = 20;

const SELECT_EVENTS = `
  SELECT
    ${selectRecord('events')},
    ${selectEvidenceCounts('event_id = events.id')},
    projects.local_row AS project_row,
    projects.is_accessible,
    (SELECT ${FIRST_PHOTO_JSON} AS photo
     FROM (SELECT id FROM evidence WHERE event_id = events.id AND is_deleted = 0
           ORDER BY captured_at DESC LIMIT ${COVER_CANDIDATE_COUNT}) AS evidence
     WHERE photo IS NOT NULL LIMIT 1) AS cover_photo,
    EXISTS (SELECT 1 FROM json_each(events.local_row, '$.assigneeIds') WHERE value = $userId)
      AS is_assigned
  FROM events JOIN projects ON projects.id = events.project_id`;

const IS_OPEN = "events.local_row ->> 'status' = 'open'";
const ACCEPTS_EVIDENCE = `
  ${IS_OPEN} AND projects.local_row ->> 'status' = 'active' AND projects.is_accessible`;
const ASSIGNED_THEN_NEWEST = "is_assigned DESC, events.local_row ->> 'startDate' DESC, events.id";

const parseEvent = ({ projectRow, isAccessible, isAssigned, ...row }) => ({
  ...parseRecord(row),
  isAssigned: Boolean(isAssigned),
  project: {
    ...pickFields(JSON.parse(projectRow), ['id', 'name', 'status', 'memberIds']),
    isAccessible: Boolean(isAccessible),
  },
});

const queryEvents = async (connection, { userId, photoFiles }, clauses, parameters) => {
  const rows = await connection.getAll(`${SELECT_EVENTS} ${clauses}`, {
    ...parameters,
    userId,
    photoPathFormat: photoFiles.originalPathFormat,
  });
  return rows.map(parseEvent);
};

/** Reads an event with its counts and a summary of its project, or null. */
export const queryEvent = async (connection, context, id) =>
  (await queryEvents(connection, context, 'WHERE events.id = $id', { id }))[0] ?? null;

/** @param {import('../workspace').Context} context */
export const createEvents = (context) => {
  const { database, save, createUuid, getTime } = context;

  const readEvents = (clauses, parameters) =>
    database.read((connection) => queryEvents(connection, context, clauses, parameters));

  return {
    /** Lists a project's events: open ones first, then the user's own, then the newest. */
    listEvents: (projectId) =>
      readEvents(
        `WHERE events.project_id = $projectId ORDER BY ${IS_OPEN} DESC, ${ASSIGNED_THEN_NEWEST}`,
        { projectId },
      ),

    /** Lists the events that accept evidence, by project name. */
    listOpenEvents: (orgId) =>
      readEvents(
        `WHERE events.org_id = $orgId AND ${ACCEPTS_EVIDENCE}
         ORDER BY projects.search_text, ${ASSIGNED_THEN_NEWEST}`,
        { orgId },
      ),

    /** Resolves with an event as `listEvents` returns it, or with null. */
    getEvent: (id) => database.read((connection) => queryEvent(connection, context, id)),

    /** Resolves with the open event last worked in, else the newest assigned or open one, or null. */
    getRecentEvent: async (orgId) => {
      const [event = null] = await readEvents(
        `WHERE events.org_id = $orgId AND ${ACCEPTS_EVIDENCE}
         ORDER BY last_used_order DESC, ${ASSIGNED_THEN_NEWEST} LIMIT 1`,
        { orgId },
      );
      return event;
    },

    /**
     * @param {string} projectId
     * @param {{ title: string, startDate: string, endDate?: string, siteName?: string,
     *   assigneeIds?: string[], previousEventId?: string }} fields Dates are YYYY-MM-DD.
     * @returns {Promise<string>} The event's id.
     */
    createEvent: (projectId, fields) =>
      save(async (connection) => {
        const { orgId } = await requireLocalRow(connection, 'project', projectId);
        const id = createUuid();
        await createRow(connection, 'event', {
          status: 'open',
          assigneeIds: [],
          ...fields,
          id,
          orgId,
          projectId,
          updatedAt: getTime(),
        });
        await markEventUsed(connection, id);
        return id;
      }),

    /**
     * Edits an event; `changes.status` closes or reopens it.
     *
     * @param {number} [baseVersion] The version on screen when editing began.
     */
    updateEvent: (id, changes, baseVersion) =>
      save((connection) => updateRow(connection, 'event', id, changes, baseVersion)),
  };
};
