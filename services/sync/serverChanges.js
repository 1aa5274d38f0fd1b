import { ENTITIES } from '../database/entities';
import {
  findPermissions,
  getOrganizationState,
  writeOrganizationState,
} from '../database/organizations';
import { writeServerRows } from '../database/rows';
import { retryRefusedWork, retryWaitingReinspections } from './mutationQueue';
import { applyResults } from './mutationResults';
import { applyProjectAccess } from './projectAccess';
import { beginRestore, finishRestore, reconcileRestoredRows } from './serverRestore';

export const MEMBERSHIP_REQUIRED = 'membership_required';
export const MEMBERSHIP_NOT_RESTORED = 'membership_not_restored';

const writeChanges = async (connection, changes) => {
  for (const [entity, { table }] of Object.entries(ENTITIES)) {
    if (changes[table].length > 0) {
      await reconcileRestoredRows(connection, entity, changes[table]);
      await writeServerRows(connection, entity, changes[table]);
    }
  }
  await connection.run(
    `INSERT OR IGNORE INTO audit_entries (id, entry)
     SELECT value ->> 'id', value FROM json_each($entries)`,
    { entries: changes.auditEntries },
  );
};

/** Tests whether the page can change the server's answer to a refused mutation. */
const mayAffectAccess = (changes, previousDirectory, userId) =>
  changes.projects.length > 0 ||
  changes.events.length > 0 ||
  (changes.directory !== null &&
    findPermissions(changes.directory, userId).join() !==
      findPermissions(previousDirectory, userId).join());

/**
 * Applies a response's results, page of changes and cursor. Call it inside one transaction.
 *
 * @param {import('../database/openDatabase').Connection} connection
 * @param {{ orgId: string, userId: string, time: string }} request
 * @param {object} response The body of `POST /sync`.
 * @returns {Promise<string[]>} Ids of the photos whose files to delete after the commit.
 */
export const applySyncResponse = async (connection, { orgId, userId, time }, response) => {
  const { changes, visibleProjectIds, hasMore, epochChanged } = response;
  const previous = await getOrganizationState(connection, orgId);
  const isRestoring = epochChanged || previous.isRestoring;

  if (epochChanged) {
    await beginRestore(connection, orgId);
  }
  await applyResults(connection, response.results);
  await writeChanges(connection, changes);
  await retryWaitingReinspections(
    connection,
    changes.evidence.map((record) => record.id),
  );
  if (isRestoring && !hasMore) {
    await finishRestore(connection, orgId, userId);
  }
  if (previous.cursor === null || mayAffectAccess(changes, previous.directory, userId)) {
    await retryRefusedWork(connection, orgId);
  }

  await writeOrganizationState(connection, orgId, {
    cursor: response.cursor,
    directory: changes.directory ?? previous.directory,
    visibleProjectIds,
    isRestoring: isRestoring && hasMore,
    lastSyncedAt: hasMore ? previous.lastSyncedAt : time,
  });
  return applyProjectAccess(connection, orgId, {
    previousIds: previous.visibleProjectIds,
    currentIds: visibleProjectIds,
  });
};

/**
 * Marks an organization's unsent work as refused and removes its synced rows. Without a cursor,
 * the next successful sync pulls everything and retries that work.
 *
 * @returns {Promise<string[]>} Ids of the photos whose files to delete after the commit.
 */
export const applyMembershipLoss = async (connection, orgId) => {
  const previous = await getOrganizationState(connection, orgId);
  for (const table of ['mutation_queue', 'photo_uploads']) {
    await connection.run(`UPDATE ${table} SET error_code = $code WHERE org_id = $orgId`, {
      orgId,
      code: MEMBERSHIP_REQUIRED,
    });
  }
  await writeOrganizationState(connection, orgId, {
    ...previous,
    cursor: null,
    directory: previous.directory && { ...previous.directory, members: [], profiles: [] },
    visibleProjectIds: [],
  });
  return applyProjectAccess(connection, orgId, {
    previousIds: previous.visibleProjectIds,
    currentIds: [],
  });
};

/**
 * Starts a restore for a user whom the restored backup does not list as a member, so that
 * `applyMembershipLoss` keeps their rows. The first pull after they rejoin finishes it.
 */
export const deferRestore = async (connection, orgId) => {
  const previous = await getOrganizationState(connection, orgId);
  await beginRestore(connection, orgId);
  await writeOrganizationState(connection, orgId, { ...previous, isRestoring: true });
};
