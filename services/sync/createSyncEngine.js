import { createEmitter } from '../../utils/createEmitter';
import { ApiError } from '../api/ApiError';
import { createWorker, WorkerStoppedError } from './createWorker';
import { createPhotoUploads, SESSION_ERROR_CODES } from './photoUploads';
import { transferDuePhotos } from './photoTransfers';
import { MEMBERSHIP_REQUIRED } from './serverChanges';
import { syncOrganization } from './syncOrganization';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Failures that only a sign-in or an administrator can resolve. */
const UNRETRIED_CODES = [...SESSION_ERROR_CODES, MEMBERSHIP_REQUIRED];

/** Exponential backoff. The jitter spreads the retries of all devices after an outage. */
const computeRetryDelayMs = (failureCount) =>
  Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 4);

const createTimer = (clock, callback) => {
  let timeoutId = null;
  const cancel = () => clock.clearTimeout(timeoutId);
  const schedule = (delayMs) => {
    cancel();
    timeoutId = clock.setTimeout(callback, delayMs);
  };
  return { schedule, cancel };
};

/**
 * Creates the sync engine. One worker exchanges records and another transfers photos, so that a
 * slow upload never delays text. Requests are attempted whatever the network adapter reports,
 * because it can stay on "offline" on a working link.
 *
 * @param {import('../workspace').Context} context
 * @param {ReturnType<import('./photoDownloads').createPhotoDownloads>} photoDownloads
 */
export const createSyncEngine = (context, photoDownloads) => {
  const { database, api, adapters, clock, reportError } = context;
  const { subscribe, emit } = createEmitter();
  let status = { isOnline: true, isSyncing: false, errorCode: null };
  let startedOrgIds = null;
  let unsubscribeFunctions = [];
  let failureCount = 0;

  const setStatus = (changes) => {
    status = { ...status, ...changes };
    emit();
  };

  const requestSync = async () => startedOrgIds && recordWorker.requestRun();
  const syncRetryTimer = createTimer(clock, requestSync);
  const uploadRetryTimer = createTimer(clock, requestSync);
  const photoUploads = createPhotoUploads(context, () => status.isOnline);

  /** Schedules a retry if one can succeed, and returns the error's code. */
  const handleFailure = (error) => {
    if (error instanceof WorkerStoppedError) {
      throw error;
    }
    if (!(error instanceof ApiError)) {
      reportError(error);
    }
    const code = error instanceof ApiError ? error.code : 'storage_failed';
    if (startedOrgIds && !UNRETRIED_CODES.includes(code)) {
      syncRetryTimer.schedule(computeRetryDelayMs(failureCount));
      failureCount += 1;
    }
    return code;
  };

  // An organization that has synced before is included, so that leaving it removes its rows.
  const listOrgIds = async () => {
    const rows = await database.read((connection) =>
      connection.getAll(
        `SELECT org_id FROM unsent_work WHERE error_code IS NULL
         UNION SELECT id FROM organizations WHERE cursor IS NOT NULL`,
      ),
    );
    return new Set([...(startedOrgIds ?? []), ...rows.map((row) => row.orgId)]);
  };

  const syncRecords = async (runUnlessStopped) => {
    syncRetryTimer.cancel();
    setStatus({ isSyncing: true });
    const outcome = { isSyncing: false, errorCode: null };
    try {
      for (const orgId of await listOrgIds()) {
        await syncOrganization(context, orgId, runUnlessStopped).then(
          () => Object.assign(outcome, { isOnline: true }),
          (error) => Object.assign(outcome, { errorCode: handleFailure(error) }),
        );
      }
    } finally {
      setStatus(outcome);
    }
    // Transfers start only after the server has answered, so time offline uses no upload attempt.
    if (outcome.isOnline && startedOrgIds) {
      photoWorker.requestRun();
    }
  };

  const transferPhotos = async (runUnlessStopped) => {
    try {
      await transferDuePhotos({ photoUploads, photoDownloads, requestSync }, runUnlessStopped);
      const delayMs = await photoUploads.getRetryDelayMs();
      if (delayMs !== null && startedOrgIds) {
        uploadRetryTimer.schedule(delayMs);
      }
      if (status.errorCode === null) {
        failureCount = 0;
      }
    } catch (error) {
      handleFailure(error);
    }
  };

  const recordWorker = createWorker(syncRecords, reportError);
  const photoWorker = createWorker(transferPhotos, reportError);

  // A change from one network to another can also end a failure, such as a captive portal.
  const handleNetworkChange = (isOnline) => {
    const wasFailing = !status.isOnline || status.errorCode !== null;
    setStatus({ isOnline });
    if (isOnline && wasFailing) {
      requestSync();
    }
  };

  const unsubscribeAll = () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
  };

  const waitUntilIdle = async () => {
    const run = recordWorker.getCurrentRun() ?? photoWorker.getCurrentRun();
    return run ? run.then(waitUntilIdle) : undefined;
  };

  return {
    /**
     * Syncs `orgIds`, and any other organization with data on the device, now and on every save,
     * reconnection and live notification. A later call replaces the list.
     *
     * @param {string[]} orgIds
     */
    start: (orgIds) => {
      unsubscribeAll();
      startedOrgIds = orgIds;
      unsubscribeFunctions = [
        adapters.network.subscribe(handleNetworkChange),
        ...orgIds.map((orgId) => api.live.subscribeToChanges(orgId, requestSync)),
      ];
      requestSync();
    },

    /** Stops syncing. Work in flight stays queued and is resent after the next `start`. */
    stop: async () => {
      startedOrgIds = null;
      unsubscribeAll();
      syncRetryTimer.cancel();
      uploadRetryTimer.cancel();
      await Promise.all([recordWorker.stop(), photoWorker.stop()]);
    },

    /** Syncs if started. Resolves when the records are exchanged, and never rejects. */
    requestSync,

    /** Like `requestSync`, but also retries waiting uploads now. Resolves with the status. */
    syncNow: async () => {
      await photoUploads.skipRetryDelays().catch(reportError);
      await requestSync();
      return status;
    },

    /** Resolves when no record exchange or photo transfer is running. */
    waitUntilIdle,

    /** @returns {{ isOnline: boolean, isSyncing: boolean, errorCode: string | null }} */
    getStatus: () => status,

    /** Calls `listener` when the status changes, and returns the function that unsubscribes. */
    subscribe,
  };
};
