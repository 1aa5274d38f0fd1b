import { ApiError } from '../api/ApiError';
import { getOrganizationState } from '../database/organizations';
import { listSendableMutations, prepareBatch } from './mutationQueue';
import {
  applyMembershipLoss,
  applySyncResponse,
  deferRestore,
  MEMBERSHIP_NOT_RESTORED,
  MEMBERSHIP_REQUIRED,
} from './serverChanges';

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
    if (![MEMBERSHIP_REQUIRED, MEMBERSHIP_NOT_RESTORED].includes(error.code)) {
      throw error;
    }
    const removedPhotoIds = await context.database.write(async (connection) => {
      if (error.code === MEMBERSHIP_NOT_RESTORED) {
        await deferRestore(connection, orgId);
      }
      return applyMembershipLoss(connection, orgId);
    });
    await context.photoFiles.deletePhotoFiles(removedPhotoIds);
    // Both codes have the same remedy, a new invite.
    throw new ApiError({ code: MEMBERSHIP_REQUIRED, message: error.message, status: error.status });
  }
};
