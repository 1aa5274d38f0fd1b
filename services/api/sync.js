import { createResponseError, readJsonBody } from './responses';

const SYNC_TIMEOUT_MS = 60_000;

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createSyncApi = ({ sendRequest }) => ({
  /**
   * Resolves for any status whose body has `results`, including 403, 409 and 422.
   *
   * @param {Schemas['SyncRequest']} data
   * @returns {Promise<Schemas['SyncResponse']>}
   */
  sendSyncRequest: async (data) => {
    const response = await sendRequest({
      method: 'post',
      url: '/sync',
      data,
      timeout: SYNC_TIMEOUT_MS,
    });
    const body = readJsonBody(response);
    if (!Array.isArray(body?.results)) {
      throw createResponseError(response);
    }
    return body;
  },
});
