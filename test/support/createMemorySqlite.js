import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

let sqlJsPromise = null;

const loadSqlJs = () => {
  sqlJsPromise ??= initSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });
  return sqlJsPromise;
};

const selectRows = (database, sql, parameters) => {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

/** The SQLite adapter on sql.js. A closed database keeps its content for the next open. */
export const createMemorySqlite = () => {
  const storedDatabases = new Map();
  let isDiskFull = false;

  return {
    openDatabase: async (name) => {
      const { Database } = await loadSqlJs();
      const database = new Database(storedDatabases.get(name));
      return {
        execAsync: async (sql) => {
          if (isDiskFull && sql === 'COMMIT') {
            database.exec('ROLLBACK');
            throw new Error('database or disk is full');
          }
          database.exec(sql);
        },
        runAsync: async (sql, parameters) => {
          selectRows(database, sql, parameters);
          return { changes: database.getRowsModified() };
        },
        getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
        getFirstAsync: async (sql, parameters) => selectRows(database, sql, parameters)[0] ?? null,
        closeAsync: async () => {
          storedDatabases.set(name, database.export());
          database.close();
        },
      };
    },

    deleteDatabase: async (name) => {
      storedDatabases.delete(name);
    },

    hasDatabase: (name) => storedDatabases.has(name),

    /** While set, every commit fails and rolls back, as on SQLITE_FULL. */
    setDiskFull: (value) => {
      isDiskFull = value;
    },
  };
};
