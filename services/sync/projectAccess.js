import { deleteEvidenceRows } from '../database/rows';

const IS_LISTED = 'IN (SELECT value FROM json_each($projectIds))';

// A row that a server restore lost is kept too: this device may hold the only copy.
const isRemovable = (table) => `
  NOT ${table}.is_unverified AND ${table}.id NOT IN (SELECT record_id FROM unsent_work)`;

const removeSyncedRows = async (connection, projectIds) => {
  const parameters = { projectIds };
  // Photos can arrive before their record, so both tables supply ids.
  const records = await connection.getAll(
    `SELECT id FROM evidence WHERE project_id ${IS_LISTED}
     UNION SELECT evidence_id FROM photos WHERE project_id ${IS_LISTED}
     EXCEPT SELECT id FROM evidence WHERE project_id ${IS_LISTED} AND is_unverified
     EXCEPT SELECT evidence_id FROM photos WHERE project_id ${IS_LISTED} AND is_unverified
     EXCEPT SELECT record_id FROM unsent_work
     EXCEPT SELECT id FROM drafts`,
    parameters,
  );
  const photoIds = await deleteEvidenceRows(
    connection,
    records.map((record) => record.id),
  );
  await connection.run(
    `DELETE FROM events WHERE project_id ${IS_LISTED} AND ${isRemovable('events')}
       AND NOT EXISTS (SELECT 1 FROM evidence WHERE event_id = events.id)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE event_id = events.id)`,
    parameters,
  );
  await connection.run(
    `DELETE FROM projects WHERE id ${IS_LISTED} AND ${isRemovable('projects')}
       AND NOT EXISTS (SELECT 1 FROM events WHERE project_id = projects.id)`,
    parameters,
  );
  await connection.run(
    `DELETE FROM conflicts WHERE entity IN ('project', 'event')
       AND row_id NOT IN (SELECT id FROM projects UNION ALL SELECT id FROM events)`,
  );
  return photoIds;
};

/**
 * Removes the synced rows of projects that are no longer visible. Unsent work stays, with its
 * record, event and project rows.
 *
 * @param {import('../database/openDatabase').Connection} connection
 * @param {string} orgId
 * @param {{ previousIds: string[], currentIds: string[] }} visibleProjects
 * @returns {Promise<string[]>} Ids of the photos whose files to delete after the commit.
 */
export const applyProjectAccess = async (connection, orgId, { previousIds, currentIds }) => {
  const isAccessible = `(server_row IS NULL OR id ${IS_LISTED})`;
  await connection.run(
    `UPDATE projects SET is_accessible = ${isAccessible}
     WHERE org_id = $orgId AND is_accessible <> ${isAccessible}`,
    { orgId, projectIds: currentIds },
  );
  const hiddenProjects = await connection.getAll(
    'SELECT id FROM projects WHERE org_id = $orgId AND NOT is_accessible',
    { orgId },
  );
  const visibleIds = new Set(currentIds);
  const hiddenIds = [
    ...hiddenProjects.map((project) => project.id),
    ...previousIds.filter((id) => !visibleIds.has(id)),
  ];
  return hiddenIds.length > 0 ? removeSyncedRows(connection, hiddenIds) : [];
};
