import { createEmitter } from '../../utils/createEmitter';
import { ApiError } from '../api/ApiError';
import { createWorker, WorkerStoppedError } from './createWorker';
import { createPhotoUploads, SESSION_ERROR_CODES } from './photoUploads';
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

  const listOrgIds = async () => {
    const rows = await database.read((connection) =>
      connection.getAll('SELECT DISTINCT org_id FROM unsent_work WHERE error_code IS NULL'),
    );
    return new Set([...rows.map((row) => row.orgId), ...(startedOrgIds ?? [])]);
  };

  const syncRecords = async (waitUnlessStopped) => {
    syncRetryTimer.cancel();
    setStatus({ isSyncing: true });
    const outcome = { isSyncing: false, errorCode: null };
    try {
      for (const orgId of await listOrgIds()) {
        await syncOrganization(context, orgId, waitUnlessStopped).then(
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

  /** Transfers one file, uploads first. Resolves with whether there was one to transfer. */
  const transferNextPhoto = async (pass, waitUnlessStopped) => {
    const upload = await photoUploads.getDueUpload();
    if (upload) {
      const isConfirmed = await photoUploads.attemptUpload(upload, waitUnlessStopped);
      pass.hasUploaded ||= isConfirmed;
      return true;
    }
    const photo = await photoDownloads.getPhotoWithoutFile(pass.refusedPhotoIds);
    if (photo) {
      await waitUnlessStopped(photoDownloads.downloadFile(photo, 'thumbnail')).catch((error) => {
        if (![403, 404].includes(error.status)) {
          throw error;
        }
        pass.refusedPhotoIds.push(photo.id);
      });
    }
    return photo !== null;
  };

  const transferPhotos = async (waitUnlessStopped) => {
    const pass = { hasUploaded: false, refusedPhotoIds: [] };
    try {
      let hasMore = true;
      while (hasMore) {
        hasMore = await transferNextPhoto(pass, waitUnlessStopped);
      }
      failureCount = status.errorCode ? failureCount : 0;
    } catch (error) {
      handleFailure(error);
    }
    const delayMs = await photoUploads.getRetryDelayMs();
    if (delayMs > 0 && startedOrgIds) {
      uploadRetryTimer.schedule(delayMs);
    }
    // The next page delivers the receipt time of each confirmed photo.
    if (pass.hasUploaded) {
      requestSync();
    }
  };

  const recordWorker = createWorker(syncRecords, reportError);
  const photoWorker = createWorker(transferPhotos, reportError);

  const handleNetworkChange = (isOnline) => {
    setStatus({ isOnline });
    if (isOnline) {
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
     * Syncs `orgIds`, and any other organization with unsent work, now and on every save,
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
