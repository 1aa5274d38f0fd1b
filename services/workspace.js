import { openDatabase } from './database/openDatabase';
import { createCache } from './records/cache';
import { createConflicts } from './records/conflicts';
import { createDirectory } from './records/directory';
import { createDrafts } from './records/drafts';
import { createEvents } from './records/events';
import { createEvidence } from './records/evidence';
import { createFindings } from './records/findings';
import { createPhotoFiles } from './records/photoFiles';
import { createPhotos } from './records/photos';
import { createProjects } from './records/projects';
import { createUnsent } from './records/unsent';
import { createSyncEngine } from './sync/createSyncEngine';
import { createPhotoDownloads } from './sync/photoDownloads';

/**
 * @typedef {{ now: () => number, setTimeout: Function, clearTimeout: Function }} Clock
 *
 * @typedef {object} Context The dependencies of the record and sync modules.
 * @property {string} userId
 * @property {import('./database/openDatabase').Database} database
 * @property {import('./database/openDatabase').Database['write']} save Writes, then starts a sync.
 * @property {ReturnType<import('./api').createApi>} api
 * @property {object} adapters
 * @property {ReturnType<typeof createPhotoFiles>} photoFiles
 * @property {Clock} clock
 * @property {() => string} getTime The device's time in RFC 3339.
 * @property {() => string} createUuid
 * @property {() => boolean} isClosed
 * @property {(error: Error) => void} reportError
 *
 * @typedef {Awaited<ReturnType<typeof openWorkspace>>} Workspace
 */

/** @type {Clock} */
const SYSTEM_CLOCK = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
};

export const getDatabaseName = (userId) => `pinproof-${userId}.db`;

/** Clears the state of an editor or upload that was open when the process ended. */
const clearInterruptedState = async (connection) => {
  await connection.run('DELETE FROM drafts WHERE NOT has_content');
  await connection.run('UPDATE photo_uploads SET is_uploading = 0 WHERE is_uploading');
};

/**
 * Opens one user's offline data: a SQLite file and a directory that no other user's workspace
 * opens. Screens read and write only here; `sync` exchanges the data with the server.
 *
 * Writes reject with `RecordError` for invalid input. After any rejection, nothing was saved.
 *
 * @param {{ userId: string, adapters: object, api: object, reportError: (error: Error) => void,
 *   clock?: Clock }} options
 */
export const openWorkspace = async (options) => {
  const { userId, adapters, api, reportError, clock = SYSTEM_CLOCK } = options;
  const databaseName = getDatabaseName(userId);
  const directoryPath = `users/${userId}`;
  const database = await openDatabase(adapters.sqlite, databaseName);
  // A full disk must not prevent reading the work that is already stored.
  await database.write(clearInterruptedState).catch(reportError);
  let closePromise = null;

  /** @type {Context} */
  const context = {
    userId,
    database,
    save: async (task) => {
      const result = await database.write(task);
      sync.requestSync();
      return result;
    },
    api,
    adapters,
    photoFiles: createPhotoFiles(adapters, directoryPath, reportError),
    clock,
    getTime: () => new Date(clock.now()).toISOString(),
    createUuid: () => adapters.crypto.createUuid(),
    isClosed: () => closePromise !== null,
    reportError,
  };
  const photoDownloads = createPhotoDownloads(context);
  const sync = createSyncEngine(context, photoDownloads);

  const close = () => {
    closePromise ??= sync.stop().then(database.close);
    return closePromise;
  };

  return {
    projects: createProjects(context),
    events: createEvents(context),
    evidence: createEvidence(context),
    findings: createFindings(context),
    conflicts: createConflicts(context),
    drafts: createDrafts(context),
    photos: createPhotos(context, photoDownloads),
    directory: createDirectory(context),
    cache: createCache(context),
    unsent: createUnsent(context),
    sync,

    /** The user's file directory, relative to the documents directory. */
    directoryPath,

    /** Calls `listener` after each committed write, and returns the function that unsubscribes. */
    subscribe: database.subscribe,

    /** Tests whether `close` or `destroy` has been called. */
    isClosed: context.isClosed,

    /** Stops syncing and closes the database. All data stays on the device. */
    close,

    /** Closes the workspace and deletes its database and files, including unsent work. */
    destroy: async () => {
      await close();
      await adapters.sqlite.deleteDatabase(databaseName);
      await adapters.files.deleteDirectory(directoryPath);
    },
  };
};
