import { createEmitter } from '../../utils/createEmitter';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { MIGRATIONS } from './migrations';

/**
 * Parameters are named (`$id` in SQL, `{ id }` here); objects and arrays are bound as JSON. Result
 * rows have camelCase keys.
 *
 * @typedef {object} Connection
 * @property {(sql: string, parameters?: object) => Promise<object[]>} getAll
 * @property {(sql: string, parameters?: object) => Promise<object | null>} getFirst
 * @property {(sql: string, parameters?: object) => Promise<{ changes: number }>} run
 *
 * @typedef {Awaited<ReturnType<typeof openDatabase>>} Database
 */

// fsync on iOS leaves data in the drive's cache; fullfsync flushes it. Android ignores the setting.
const DURABILITY_PRAGMAS = `
  PRAGMA synchronous = FULL; PRAGMA fullfsync = ON; PRAGMA journal_mode = WAL`;

const toSqlValue = (value = null) => {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
};

const toSqlParameters = (parameters = {}) =>
  Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [`$${name}`, toSqlValue(value)]),
  );

const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const toResultRow = (row) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [toCamelCase(name), value]));

/** @returns {Connection} */
const createConnection = (handle) => ({
  getAll: async (sql, parameters) =>
    (await handle.getAllAsync(sql, toSqlParameters(parameters))).map(toResultRow),
  getFirst: async (sql, parameters) => {
    const row = await handle.getFirstAsync(sql, toSqlParameters(parameters));
    return row && toResultRow(row);
  },
  run: (sql, parameters) => handle.runAsync(sql, toSqlParameters(parameters)),
});

const runTransaction = async (handle, task) => {
  await handle.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await handle.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may already have rolled back, and ROLLBACK then fails.
    await handle.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
};

const migrateDatabase = async (handle) => {
  const { user_version: version } = await handle.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(`database version ${version} exceeds supported version ${MIGRATIONS.length}`);
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(handle, () =>
      handle.execAsync(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
};

const openMigratedHandle = async (sqlite, name) => {
  const handle = await sqlite.openDatabase(name);
  try {
    await handle.execAsync(DURABILITY_PRAGMAS);
    await migrateDatabase(handle);
    return handle;
  } catch (error) {
    // expo-sqlite counts the handles of a file, and refuses to delete it while one is open.
    await handle.closeAsync();
    throw error;
  }
};

/**
 * Opens and migrates a database. All reads and writes share one queue: overlapping transactions
 * on one connection corrupt each other, and a read inside one would see uncommitted rows.
 *
 * @param {{ openDatabase: (name: string) => Promise<object> }} sqlite The SQLite adapter.
 * @param {string} name
 */
export const openDatabase = async (sqlite, name) => {
  const handle = await openMigratedHandle(sqlite, name);
  const connection = createConnection(handle);
  const enqueueTask = createTaskQueue();
  const { subscribe, emit } = createEmitter();

  return {
    /** @param {(connection: Connection) => Promise<any>} task */
    read: (task) => enqueueTask(() => task(connection)),

    /**
     * Runs `task` in one transaction and notifies subscribers after the commit.
     *
     * @param {(connection: Connection) => Promise<any>} task
     * @param {{ notify?: boolean }} [options] `notify` is false for a write that no screen reads.
     */
    write: async (task, { notify = true } = {}) => {
      const result = await enqueueTask(() => runTransaction(handle, () => task(connection)));
      if (notify) {
        emit();
      }
      return result;
    },

    subscribe,
    close: () => enqueueTask(() => handle.closeAsync()),
  };
};
