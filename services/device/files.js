import { Directory, File, Paths } from 'expo-file-system';

// iOS moves the documents directory on every update, so paths are resolved on each call.
export const resolveFile = (path) => new File(Paths.document, path);

const createParentDirectory = (file) =>
  file.parentDirectory.create({ intermediates: true, idempotent: true });

const deleteIfExists = (entry) => {
  if (entry.exists) entry.delete();
};

/** Runs `write` on a temporary file and renames it, so that `path` never holds partial content. */
const writeAtomically = async (path, write) => {
  const temporaryPath = `${path}.partial`;
  const temporaryFile = resolveFile(temporaryPath);
  createParentDirectory(temporaryFile);
  try {
    await write(temporaryFile);
    await temporaryFile.move(resolveFile(path), { overwrite: true });
  } catch (error) {
    deleteIfExists(resolveFile(temporaryPath));
    throw error;
  }
};

// On Android, File.write ignores the count of a short write, which a nearly full disk causes.
const writeAllBytes = (file, bytes) => {
  file.write(bytes);
  if (file.size !== bytes.length) {
    throw new Error(`wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`);
  }
};

// expo-file-system reports the HTTP status and a full disk only in the error message.
const parseHttpStatus = (error) => Number(/status:? (\d{3})/.exec(error.message)?.[1]) || null;
const isDiskFullError = (error) => /No space left on device/.test(error.message);

/** File storage. Every `path` is relative to the documents directory. */
export const files = {
  /** Moves the file at `sourceUri` to `path`. */
  importFile: async (sourceUri, path) => {
    const destination = resolveFile(path);
    createParentDirectory(destination);
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  writeBytes: (path, bytes) => writeAtomically(path, (file) => writeAllBytes(file, bytes)),

  readBytes: async (path) => resolveFile(path).bytes(),

  hasFile: async (path) => resolveFile(path).exists,

  getUri: async (path) => resolveFile(path).uri,

  /** Returns a FormData value that React Native streams from disk. */
  createUploadPart: async (path, mimeType) => {
    const { uri, name } = resolveFile(path);
    return { uri, name, type: mimeType };
  },

  /**
   * Rejects with an error whose `status` is the HTTP status, null without a response, or undefined
   * if the file could not be stored.
   */
  downloadFile: ({ url, headers, path }) =>
    writeAtomically(path, (file) =>
      File.downloadFileAsync(url, file, { headers, idempotent: true }).catch((error) => {
        if (isDiskFullError(error)) throw error;
        throw Object.assign(error, { status: parseHttpStatus(error) });
      }),
    ),

  deleteFile: async (path) => deleteIfExists(resolveFile(path)),

  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
};
