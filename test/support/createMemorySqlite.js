import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

let sqlJsPromise = null;

const loadSqlJs = () => {
  sqlJsPromise ??= initSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });
  return sqlJsPromise;
};

/** Returns a function that runs a statement. Statements are cached, since preparing them is slow. */
const createRowSelector = (database) => {
  const statements = new Map();
  return (sql, parameters) => {
    if (!statements.has(sql)) {
      statements.set(sql, database.prepare(sql));
    }
    const statement = statements.get(sql);
    const rows = [];
    try {
      statement.bind(parameters);
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.reset();
    }
  };
};

/** The SQLite adapter on sql.js. A closed database keeps its content for the next open. */
export const createMemorySqlite = () => {
  const storedDatabases = new Map();
  const handleNames = new Map();
  let isDiskFull = false;

  return {
    openDatabase: async (name) => {
      const { Database } = await loadSqlJs();
      const database = new Database(storedDatabases.get(name));
      const selectRows = createRowSelector(database);
      handleNames.set(database, name);
      return {
        execAsync: async (sql) => {
          if (isDiskFull && sql === 'COMMIT') {
            database.exec('ROLLBACK');
            throw new Error('database or disk is full');
          }
          database.exec(sql);
        },
        runAsync: async (sql, parameters) => {
          selectRows(sql, parameters);
          return { changes: database.getRowsModified() };
        },
        getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
        getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,
        closeAsync: async () => {
          storedDatabases.set(name, database.export());
          database.close();
          handleNames.delete(database);
        },
      };
    },

    deleteDatabase: async (name) => {
      if ([...handleNames.values()].includes(name)) {
        throw new Error(`database ${name} is open and cannot be deleted`);
      }
      storedDatabases.delete(name);
    },

    hasDatabase: (name) => storedDatabases.has(name),

    /** While set, every commit fails and rolls back, as on SQLITE_FULL. */
    setDiskFull: (value) => {
      isDiskFull = value;
    },
  };
};
