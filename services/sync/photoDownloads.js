import { ApiError } from '../api/ApiError';
import { parseStoredRow } from '../database/rows';

const FILE_COLUMNS = { original: 'has_original', thumbnail: 'has_thumbnail' };

/**
 * Downloads photo files. A file counts as present only after its column is set, so an interrupted
 * write is never displayed.
 *
 * @param {import('../workspace').Context} context
 */
export const createPhotoDownloads = ({ database, api, adapters, photoFiles, isClosed }) => {
  const pendingDownloads = new Map();

  const storeFile = async ({ id, orgId, sha256 }, variant) => {
    const bytes = await api.photos.downloadPhoto(orgId, id, variant);
    const isIntact =
      variant === 'thumbnail' || (await adapters.crypto.computeSha256(bytes)) === sha256;
    if (!isIntact || isClosed()) {
      return false;
    }
    await adapters.files.writeBytes(photoFiles.getPath(id, variant), bytes);
    const { changes: updatedCount } = await database.write(
      (connection) =>
        connection.run(`UPDATE photos SET ${FILE_COLUMNS[variant]} = 1 WHERE id = $id`, { id }),
      // Screens get a thumbnail from `getPhotoUri`, and a first sync downloads thousands.
      { notify: variant === 'original' },
    );
    // The project can be removed from the device during the download.
    if (updatedCount === 0) {
      await photoFiles.deletePhotoFiles([id]);
    }
    return updatedCount > 0;
  };

  /** Concurrent calls for one file share a request. Rejects with the request's `ApiError`. */
  const downloadFile = (photo, variant) => {
    const key = `${photo.id}/${variant}`;
    if (!pendingDownloads.has(key)) {
      const download = storeFile(photo, variant).finally(() => pendingDownloads.delete(key));
      pendingDownloads.set(key, download);
    }
    return pendingDownloads.get(key);
  };

  return {
    downloadFile,

    /** Resolves with whether the file is now on the device; false if it is not available now. */
    downloadPhoto: async ({ serverRow }, variant) => {
      const isOnServer = variant === 'thumbnail' ? serverRow?.hasVariants : serverRow?.uploadedAt;
      try {
        return Boolean(isOnServer) && (await downloadFile(serverRow, variant));
      } catch (error) {
        if (error instanceof ApiError) {
          return false;
        }
        throw error;
      }
    },

    /** Resolves with the newest photo that has no file on the device, or with null. */
    getPhotoWithoutFile: async (excludedIds) => {
      const stored = await database.read((connection) =>
        connection.getFirst(
          `SELECT * FROM photos
           WHERE has_variants AND NOT has_original AND NOT has_thumbnail AND NOT is_deleted
             AND id NOT IN (SELECT value FROM json_each($excludedIds))
           ORDER BY taken_at DESC LIMIT 1`,
          { excludedIds },
        ),
      );
      return stored && parseStoredRow(stored).serverRow;
    },
  };
};
