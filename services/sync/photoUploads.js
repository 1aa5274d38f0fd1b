import { ApiError, NETWORK_ERROR } from '../api/ApiError';
import { WorkerStoppedError } from './createWorker';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);
const REFUSAL_STATUSES = [403, 404, 413, 422];

export const SESSION_ERROR_CODES = ['unauthenticated', 'session_revoked', 'token_expired'];

// An upload starts once the server has accepted the photo's metadata.
const READY_UPLOADS = `
  photo_uploads CROSS JOIN photos ON photos.id = photo_id
  WHERE error_code IS NULL AND photos.server_row IS NOT NULL`;

// A later time than the longest delay allows means that the device's clock was set back.
const DELAY_MS = `iif(next_attempt_at > $now + ${MAX_RETRY_DELAY_MS}, 0, next_attempt_at - $now)`;

/**
 * Uploads photos and applies the retry schedule.
 *
 * @param {import('../workspace').Context} context
 * @param {() => boolean} isOnline
 */
export const createPhotoUploads = (context, isOnline) => {
  const { database, api, adapters, clock, photoFiles, reportError } = context;

  const updateUpload = (photoId, assignments, parameters) =>
    database.write((connection) =>
      connection.run(`UPDATE photo_uploads SET ${assignments} WHERE photo_id = $photoId`, {
        ...parameters,
        photoId,
      }),
    );

  const recordFailure = ({ photoId, attemptCount }, error) => {
    const code = error instanceof ApiError ? error.code : 'photo_unreadable';
    // A hash mismatch can be corruption in transit, which another attempt overcomes.
    const isRefused = REFUSAL_STATUSES.includes(error.status) && code !== 'hash_mismatch';
    const delayMs = isRefused ? undefined : RETRY_DELAYS_MS[attemptCount];
    return updateUpload(
      photoId,
      `is_uploading = 0, attempt_count = attempt_count + 1, next_attempt_at = $nextAttemptAt,
       error_code = $errorCode`,
      { nextAttemptAt: clock.now() + (delayMs ?? 0), errorCode: delayMs ? null : code },
    );
  };

  const sendFile = async ({ orgId, photoId }) => {
    const path = photoFiles.getPath(photoId, 'original');
    if (!(await adapters.files.hasFile(path))) {
      throw new Error(`photo file ${path} does not exist`);
    }
    const uploadPart = await adapters.files.createUploadPart(path, 'image/jpeg');
    await api.photos.uploadPhoto(orgId, photoId, uploadPart);
  };

  const handleFailure = async (upload, error) => {
    const isInterrupted =
      error instanceof WorkerStoppedError ||
      SESSION_ERROR_CODES.includes(error.code) ||
      (error.code === NETWORK_ERROR && !isOnline());
    if (isInterrupted) {
      await updateUpload(upload.photoId, 'is_uploading = 0');
    } else {
      await recordFailure(upload, error);
    }
    if (isInterrupted || error.code === NETWORK_ERROR) {
      throw error;
    }
    if (!(error instanceof ApiError)) {
      reportError(error);
    }
  };

  return {
    /** Resolves with the oldest upload that is due, or with null. */
    getDueUpload: () =>
      database.read((connection) =>
        connection.getFirst(
          `SELECT photo_uploads.* FROM ${READY_UPLOADS} AND ${DELAY_MS} <= 0
           ORDER BY photo_uploads.rowid LIMIT 1`,
          { now: clock.now() },
        ),
      ),

    /** Resolves with the time until the next scheduled retry, or with null if there is none. */
    getRetryDelayMs: async () => {
      const { delayMs } = await database.read((connection) =>
        connection.getFirst(`SELECT max(min(${DELAY_MS}), 0) AS delay_ms FROM ${READY_UPLOADS}`, {
          now: clock.now(),
        }),
      );
      return delayMs;
    },

    /** Makes every scheduled retry due now. */
    skipRetryDelays: () =>
      database.write((connection) =>
        connection.run('UPDATE photo_uploads SET next_attempt_at = 0 WHERE next_attempt_at > 0'),
      ),

    /**
     * Makes one attempt and stores its outcome. Rejects if the connection or the session failed,
     * since other uploads would fail too.
     *
     * @returns {Promise<boolean>} Whether the server confirmed the photo.
     */
    attemptUpload: async (upload, runUnlessStopped) => {
      const { photoId } = upload;
      await updateUpload(photoId, 'is_uploading = 1');
      try {
        await runUnlessStopped(() => sendFile(upload));
      } catch (error) {
        await handleFailure(upload, error);
        return false;
      }
      await database.write((connection) =>
        connection.run('DELETE FROM photo_uploads WHERE photo_id = $photoId', { photoId }),
      );
      return true;
    },
  };
};
