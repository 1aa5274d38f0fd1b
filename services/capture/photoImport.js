import { parseExifFix, parseExifTime } from './exif';

const MAX_PHOTO_EDGE_PX = 2560;
const NO_FIX = { lat: null, lng: null, accuracyM: null };

/**
 * @typedef {object} PhotoSource
 * @property {string} uri A file in the cache directory.
 * @property {'camera' | 'gallery'} captureSource
 * @property {string} takenAt
 * @property {import('./locationFix').Fix | null} fix
 *
 * @typedef {PhotoSource & { id: string }} RawPhoto A source with the id that its photo will have.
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
 * Converts `rawPhoto`, whose file is at `rawUri`, to the stored JPEG format and adds it to the
 * draft. The raw photo is kept on failure, so that the conversion can be retried.
 *
 * @param {RawPhoto} rawPhoto
 */
export const convertRawPhoto = async ({ images, drafts }, draftId, rawPhoto, rawUri) => {
  const { uri, width, height } = await images.convertToJpeg(rawUri, MAX_PHOTO_EDGE_PX);
  await drafts.addPhoto(draftId, {
    id: rawPhoto.id,
    sourceUri: uri,
    width,
    height,
    takenAt: rawPhoto.takenAt,
    captureSource: rawPhoto.captureSource,
    ...(rawPhoto.fix ?? NO_FIX),
  });
};
