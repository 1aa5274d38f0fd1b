const STORE_NAME = 'files';

const waitForRequest = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const openRequest = indexedDB.open('pinproof-files');
openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
const databasePromise = waitForRequest(openRequest);

/** Runs `createRequest(store)` in a transaction and resolves to its result after the commit. */
const runTransaction = async (mode, createRequest) => {
  const transaction = (await databasePromise).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
};

const objectUrlsByPath = new Map();

const writeBytes = async (path, bytes) => {
  await runTransaction('readwrite', (store) => store.put(bytes, path));
  objectUrlsByPath.delete(path);
};

const readBytes = async (path) => {
  const bytes = await runTransaction('readonly', (store) => store.get(path));
  if (!bytes) throw new Error(`file does not exist: ${path}`);
  return bytes;
};

const writeResponse = async (path, response) =>
  writeBytes(path, new Uint8Array(await response.arrayBuffer()));

/** The files adapter on IndexedDB, so that files survive a page reload. */
export const files = {
  writeBytes,
  readBytes,

  importFile: async (sourceUri, path) => writeResponse(path, await fetch(sourceUri)),

  hasFile: async (path) => (await runTransaction('readonly', (store) => store.count(path))) > 0,

  getUri: async (path) => {
    if (!objectUrlsByPath.has(path)) {
      // Browsers detect image types from the content, but not PDF.
      const type = path.endsWith('.pdf') ? 'application/pdf' : '';
      objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await readBytes(path)], { type })));
    }
    return objectUrlsByPath.get(path);
  },

  createUploadPart: async (path, mimeType) =>
    new File([await readBytes(path)], path.split('/').pop(), { type: mimeType }),

  downloadFile: async ({ url, headers, path }) => {
    const response = await fetch(url, { headers }).catch((error) => {
      throw Object.assign(error, { status: null });
    });
    const { ok, status } = response;
    if (!ok) throw Object.assign(new Error(`response has status ${status}`), { status });
    await writeResponse(path, response);
  },

  deleteFile: (path) => runTransaction('readwrite', (store) => store.delete(path)),

  deleteDirectory: (path) =>
    runTransaction('readwrite', (store) =>
      store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`)),
    ),
};
