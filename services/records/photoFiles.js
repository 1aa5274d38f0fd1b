import { MAX_PHOTO_BYTES } from '../../utils/limits';
import { checkLimit } from './RecordError';

const ALL_VARIANTS = ['raw', 'original', 'thumbnail'];

/**
 * Names and manages one user's photo files. Paths are relative to the documents directory, whose
 * absolute path changes when iOS updates the app.
 *
 * @param {{ files: object, crypto: object }} adapters
 * @param {string} directoryPath
 * @param {(error: Error) => void} reportError
 */
export const createPhotoFiles = ({ files, crypto }, directoryPath, reportError) => {
  const getPath = (photoId, variant) => `${directoryPath}/photos/${photoId}-${variant}.jpg`;

  /** Runs after the rows are gone, so a failure only wastes storage and is not rethrown. */
  const deletePhotoFiles = async (photoIds, variants = ALL_VARIANTS) => {
    for (const photoId of photoIds) {
      for (const variant of variants) {
        await files.deleteFile(getPath(photoId, variant)).catch(reportError);
      }
    }
  };

  /** Moves an unconverted image out of the cache directory, once, and resolves with its URI. */
  const importRaw = async (photoId, sourceUri) => {
    const path = getPath(photoId, 'raw');
    if (!(await files.hasFile(path))) await files.importFile(sourceUri, path);
    return files.getUri(path);
  };

  /** Moves a JPEG out of the cache directory and resolves with its hash and size. */
  const importOriginal = async (photoId, sourceUri) => {
    const path = getPath(photoId, 'original');
    await files.importFile(sourceUri, path);
    const bytes = await files.readBytes(path);
    checkLimit('max_photo_bytes', bytes.length, MAX_PHOTO_BYTES);
    return { sha256: await crypto.computeSha256(bytes), byteSize: bytes.length };
  };

  return {
    getPath,
    /** The path of an original as a format string for SQLite's `printf`. */
    originalPathFormat: getPath('%s', 'original'),
    importRaw,
    importOriginal,
    deletePhotoFiles,
  };
};
