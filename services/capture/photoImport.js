import { parseExifFix, parseExifTime } from './exif';

const MAX_PHOTO_EDGE_PX = 2560;
const NO_FIX = { lat: null, lng: null, accuracyM: null };

/**
 * @typedef {object} PhotoSource
 * @property {string} uri A file in the cache directory.
 * @property {'camera' | 'gallery'} captureSource
 * @property {string} takenAt
 * @property {import('./locationFix').Fix | null} fix
 */

/**
 * A gallery photo keeps its own time and position, and is never given the device's position.
 *
 * @returns {PhotoSource}
 */
export const createGallerySource = ({ uri, exif }) => ({
  uri,
  captureSource: 'gallery',
  takenAt: parseExifTime(exif) ?? new Date().toISOString(),
  fix: parseExifFix(exif),
});

/**
 * Converts `source` to the stored JPEG format and adds it to the draft. The source file is deleted
 * only on success, so that a failed import can be retried.
 *
 * @param {PhotoSource} source
 * @returns {Promise<string>} The photo id.
 */
export const importPhoto = async ({ adapters, drafts, reportError }, draftId, source) => {
  const { uri, width, height } = await adapters.images.convertToJpeg(source.uri, MAX_PHOTO_EDGE_PX);
  const photoId = await drafts.addPhoto(draftId, {
    sourceUri: uri,
    width,
    height,
    takenAt: source.takenAt,
    captureSource: source.captureSource,
    ...(source.fix ?? NO_FIX),
  });
  adapters.files.deleteCachedFile(source.uri).catch(reportError);
  return photoId;
};
