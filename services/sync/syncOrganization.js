import { getOrganizationState } from '../database/organizations';
import { listSendableMutations, prepareBatch } from './mutationQueue';
import { applyMembershipLoss, applySyncResponse, MEMBERSHIP_REQUIRED } from './serverChanges';

/** Sends one request and stores its response. Resolves with whether another is needed. */
const exchangePage = async (context, orgId, runUnlessStopped) => {
  const { database, api, userId, createUuid, getTime, photoFiles } = context;
  const request = await database.write(async (connection) => ({
    orgId,
    cursor: (await getOrganizationState(connection, orgId)).cursor,
    mutations: await prepareBatch(connection, orgId, createUuid),
  }));

  const response = await runUnlessStopped(() => api.sync.sendSyncRequest(request));

  const removedPhotoIds = await database.write((connection) =>
    applySyncResponse(connection, { orgId, userId, time: getTime() }, response),
  );
  await photoFiles.deletePhotoFiles(removedPhotoIds);
  const remaining = await database.read((connection) =>
    listSendableMutations(connection, orgId, 1),
  );
  return response.hasMore || remaining.length > 0;
};

/**
 * Sends an organization's queued mutations and pulls its changes until both are exhausted.
 *
 * @param {import('../workspace').Context} context
 * @param {string} orgId
 * @param {import('./createWorker').RunUnlessStopped} runUnlessStopped
 */
export const syncOrganization = async (context, orgId, runUnlessStopped) => {
  try {
    let hasMore = true;
    while (hasMore) {
      hasMore = await exchangePage(context, orgId, runUnlessStopped);
    }
  } catch (error) {
    if (error.code === MEMBERSHIP_REQUIRED) {
      const removedPhotoIds = await context.database.write((connection) =>
        applyMembershipLoss(connection, orgId),
      );
      await context.photoFiles.deletePhotoFiles(removedPhotoIds);
    }
    throw error;
  }
};
