import { createSearchCondition, splitSearchWords } from '../database/rows';
import { createRow, updateRow } from './localWrites';
import { PHOTO_JSON, parseRecord, selectEvidenceCounts, selectRecord } from './selections';

/** A project counts each finding once, with the severity of its latest record. */
const SUPERSEDED_HIGH_COUNT = `
  (SELECT count(*) FROM superseded_records WHERE project_id = projects.id AND severity = 'high')`;

const SELECT_PROJECTS = `
  SELECT
    ${selectRecord('projects')},
    ${selectEvidenceCounts('project_id = projects.id', SUPERSEDED_HIGH_COUNT)},
    projects.is_accessible,
    (SELECT count(*) FROM events WHERE project_id = projects.id) AS event_count,
    (SELECT last_synced_at FROM organizations
     WHERE id = projects.org_id AND projects.server_row IS NOT NULL) AS last_synced_at,
    (SELECT ${PHOTO_JSON} FROM photos CROSS JOIN evidence ON evidence.id = photos.evidence_id
     WHERE photos.project_id = projects.id AND photos.is_deleted = 0 AND evidence.is_deleted = 0
       AND (has_original OR has_variants)
     ORDER BY taken_at DESC LIMIT 1) AS cover_photo
  FROM projects`;

const parseProject = (row) => ({ ...parseRecord(row), isAccessible: Boolean(row.isAccessible) });

/** @param {import('../workspace').Context} context */
export const createProjects = ({ database, save, userId, createUuid, getTime, photoFiles }) => {
  const queryProjects = async (clauses, parameters) => {
    const rows = await database.read((connection) =>
      connection.getAll(`${SELECT_PROJECTS} ${clauses}`, {
        ...parameters,
        photoPathFormat: photoFiles.originalPathFormat,
      }),
    );
    return rows.map(parseProject);
  };

  return {
    /**
     * Lists projects by name, archived ones last. `isAccessible` is false for a project that the
     * user has lost access to, and that remains only because it holds unsent work.
     *
     * @param {string} orgId
     * @param {{ searchText?: string }} [filters] Matches the name and the client.
     */
    listProjects: (orgId, { searchText } = {}) =>
      queryProjects(
        `WHERE org_id = $orgId AND ${createSearchCondition('search_text')}
         ORDER BY local_row ->> 'status', search_text`,
        { orgId, searchWords: splitSearchWords(searchText) },
      ),

    /** Resolves with a project as `listProjects` returns it, or with null. */
    getProject: async (id) => (await queryProjects('WHERE id = $id', { id }))[0] ?? null,

    /**
     * @param {string} orgId
     * @param {{ name: string, client?: string, description?: string, memberIds?: string[] }} fields
     * @returns {Promise<string>} The project's id.
     */
    createProject: (orgId, fields) =>
      save(async (connection) => {
        const id = createUuid();
        await createRow(connection, 'project', {
          status: 'active',
          memberIds: [userId],
          ...fields,
          id,
          orgId,
          createdBy: userId,
          updatedAt: getTime(),
        });
        return id;
      }),

    /**
     * Edits a project; `changes.status` archives it or makes it active again.
     *
     * @param {number} [baseVersion] The version on screen when editing began.
     */
    updateProject: (id, changes, baseVersion) =>
      save((connection) => updateRow(connection, 'project', id, changes, baseVersion)),
  };
};
