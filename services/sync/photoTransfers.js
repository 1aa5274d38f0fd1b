/** Failures that concern one file, so the other thumbnails are still worth requesting. */
const FILE_FAILURE_STATUSES = [403, 404, 500];

/** Resolves with whether the server confirmed any photo. */
const uploadDuePhotos = async (photoUploads, runUnlessStopped) => {
  let hasConfirmation = false;
  let upload = await photoUploads.getDueUpload();
  while (upload) {
    hasConfirmation =
      (await photoUploads.attemptUpload(upload, runUnlessStopped)) || hasConfirmation;
    upload = await photoUploads.getDueUpload();
  }
  return hasConfirmation;
};

/**
 * Uploads every photo that is due, then downloads the missing thumbnails, newest first. A new
 * upload takes precedence over the next thumbnail. Rejects if the connection fails.
 *
 * @param {{ photoUploads: object, photoDownloads: object, requestSync: () => void }} dependencies
 * @param {import('./createWorker').RunUnlessStopped} runUnlessStopped
 */
export const transferDuePhotos = async (dependencies, runUnlessStopped) => {
  const { photoUploads, photoDownloads, requestSync } = dependencies;
  const failedPhotoIds = [];

  for (;;) {
    if (await uploadDuePhotos(photoUploads, runUnlessStopped)) {
      // The next page of changes delivers each confirmed photo's `uploadedAt`.
      requestSync();
    }
    const photo = await photoDownloads.getPhotoWithoutFile(failedPhotoIds);
    if (!photo) {
      return;
    }
    try {
      await runUnlessStopped(() => photoDownloads.downloadFile(photo, 'thumbnail'));
    } catch (error) {
      if (!FILE_FAILURE_STATUSES.includes(error.status)) {
        throw error;
      }
      failedPhotoIds.push(photo.id);
    }
  }
};
