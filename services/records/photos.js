import { getStoredRow } from '../database/rows';
import { updateRow } from './localWrites';
import { PHOTO_JSON } from './selections';

/** Reads the photos of a record that are not deleted, in capture order. */
export const queryPhotos = async (connection, photoFiles, evidenceId) => {
  const rows = await connection.getAll(
    `SELECT ${PHOTO_JSON} AS photo FROM photos
     WHERE evidence_id = $evidenceId AND is_deleted = 0 ORDER BY taken_at, id`,
    { evidenceId, photoPathFormat: photoFiles.originalPathFormat },
  );
  return rows.map((row) => JSON.parse(row.photo));
};

/** @param {import('../workspace').Context} context */
export const createPhotos = (
  { database, save, adapters: { files }, photoFiles },
  photoDownloads,
) => ({
  /**
   * Resolves with the URI of a photo's file, downloading it if needed, or with null if it is not
   * available now. An original on the device also serves as the thumbnail.
   *
   * @param {string} photoId The id of a saved photo or of a draft's photo.
   * @param {'thumbnail' | 'original'} variant
   * @returns {Promise<string | null>}
   */
  getPhotoUri: async (photoId, variant) => {
    const stored = await database.read((connection) => getStoredRow(connection, 'photo', photoId));
    const originalPath = photoFiles.getPath(photoId, 'original');
    const hasThumbnail = variant === 'thumbnail' && stored?.hasThumbnail;

    if (!hasThumbnail && (stored ? stored.hasOriginal : await files.hasFile(originalPath))) {
      return files.getUri(originalPath);
    }
    const isAvailable =
      hasThumbnail || (stored && (await photoDownloads.downloadPhoto(stored, variant)));
    return isAvailable ? files.getUri(photoFiles.getPath(photoId, variant)) : null;
  },

  /**
   * Replaces the markup of a saved record's photo. For a draft's, use `drafts.updatePhoto`.
   *
   * @param {string} photoId
   * @param {import('./markupValidation').Shape[]} markup
   * @param {number} [baseVersion] The photo's version when editing began.
   */
  updatePhotoMarkup: (photoId, markup, baseVersion) =>
    save((connection) => updateRow(connection, 'photo', photoId, { markup }, baseVersion)),
});
