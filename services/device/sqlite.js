import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  openDatabase: (name) => openDatabaseAsync(name),
  /** The database must be closed first. */
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
