import { createHash, randomUUID } from 'node:crypto';

import axios from 'axios';

import { createMemorySqlite } from './createMemorySqlite';

export const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

const createMemoryFiles = () => {
  const documents = new Map();
  const cachedFiles = new Map();
  let documentsUri = 'file:///documents';
  let isDiskFull = false;

  const readEntry = (entries, key) => {
    if (!entries.has(key)) {
      throw new Error(`file ${key} does not exist`);
    }
    return entries.get(key);
  };

  const writeBytes = async (path, bytes) => {
    if (isDiskFull) {
      throw new Error(`ENOSPC: cannot write ${path}`);
    }
    documents.set(path, bytes);
  };

  const listPaths = () => [...documents.keys()];

  return {
    importFile: async (sourceUri, path) => {
      await writeBytes(path, readEntry(cachedFiles, sourceUri));
      cachedFiles.delete(sourceUri);
    },
    writeBytes,
    readBytes: async (path) => readEntry(documents, path),
    hasFile: async (path) => documents.has(path),
    getUri: async (path) => `${documentsUri}/${path}`,
    createUploadPart: async (path, type) => new Blob([readEntry(documents, path)], { type }),
    downloadFile: async ({ url, headers, path }) => {
      const { data } = await axios
        .get(url, { headers, responseType: 'arraybuffer' })
        .catch((error) => {
          throw Object.assign(new Error(error.message), { status: error.status ?? null });
        });
      await writeBytes(path, data);
    },
    deleteFile: async (path) => {
      documents.delete(path);
    },
    deleteDirectory: async (directoryPath) => {
      const paths = listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
      paths.forEach((path) => documents.delete(path));
    },

    // Test controls.
    listPaths,
    /** Stores `bytes` in the cache directory, as the camera does, and returns the URI. */
    createCachedFile: (bytes) => {
      const uri = `file:///cache/${randomUUID()}.jpg`;
      cachedFiles.set(uri, bytes);
      return uri;
    },
    purgeCache: () => cachedFiles.clear(),
    moveDocumentsDirectory: (uri) => {
      documentsUri = uri;
    },
    setDiskFull: (value) => {
      isDiskFull = value;
    },
  };
};

const createMemorySecureStorage = () => {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    deleteItem: async (key) => {
      items.delete(key);
    },
  };
};

const createMemoryNetwork = () => {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    /** Changes only what the adapter reports; requests still reach the server. */
    setOnline: (value) => {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
};

const createMemoryCrashReporter = () => {
  const errors = [];
  return { errors, recordError: (error) => errors.push(error) };
};

/** Creates the storage and network adapters of one device, with controls for tests. */
export const createMemoryAdapters = () => ({
  sqlite: createMemorySqlite(),
  files: createMemoryFiles(),
  crypto: { createUuid: randomUUID, computeSha256: async (bytes) => computeSha256(bytes) },
  secureStorage: createMemorySecureStorage(),
  network: createMemoryNetwork(),
  crashReporter: createMemoryCrashReporter(),
});
