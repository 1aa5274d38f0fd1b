import { normalizeSearchText } from '../../utils/text';
import { ENTITIES } from './entities';

/**
 * @typedef {import('./openDatabase').Connection} Connection
 * @typedef {import('./entities').Entity} Entity
 */

const createSearchText = (entity, row) =>
  normalizeSearchText(ENTITIES[entity].searchFields.map((name) => row[name]).join(' '));

/** SQL condition: the SQL expression `text` contains every word of the `$searchWords` parameter. */
export const createSearchCondition = (text) => `
  NOT EXISTS (SELECT 1 FROM json_each($searchWords) WHERE instr(${text}, value) = 0)`;

/** Returns the value of the `$searchWords` parameter. */
export const splitSearchWords = (searchText) =>
  normalizeSearchText(searchText).split(' ').filter(Boolean);

/** Parses the JSON columns of a synchronized table's row. */
export const parseStoredRow = (stored) => ({
  ...stored,
  localRow: JSON.parse(stored.localRow),
  serverRow: JSON.parse(stored.serverRow),
});

/**
 * Reads all columns of a row, or null. `migrations.js` describes the columns.
 *
 * @param {Connection} connection
 * @param {Entity} entity
 */
export const getStoredRow = async (connection, entity, id) => {
  const stored = await connection.getFirst(
    `SELECT * FROM ${ENTITIES[entity].table} WHERE id = $id`,
    { id },
  );
  return stored && parseStoredRow(stored);
};

/**
 * Writes the copy of a row that screens show.
 *
 * @param {Connection} connection
 * @param {Entity} entity
 */
export const writeLocalRow = (connection, entity, row) =>
  connection.run(
    `INSERT INTO ${ENTITIES[entity].table} (id, local_row, search_text, is_created_locally)
     VALUES ($id, $row, $searchText, 1)
     ON CONFLICT DO UPDATE SET local_row = excluded.local_row, search_text = excluded.search_text`,
    { id: row.id, row, searchText: createSearchText(entity, row) },
  );

/**
 * Stores server copies in one statement. A row with queued mutations keeps its local copy.
 *
 * @param {Connection} connection
 * @param {Entity} entity
 * @param {object[]} rows
 */
export const writeServerRows = async (connection, entity, rows) => {
  const isQueued = 'EXISTS (SELECT 1 FROM mutation_queue WHERE row_id = excluded.id)';
  await connection.run(
    `INSERT INTO ${ENTITIES[entity].table} (id, local_row, server_row, search_text)
     SELECT value ->> '$.row.id', value -> 'row', value -> 'row', value ->> 'searchText'
     FROM json_each($items) WHERE true
     ON CONFLICT DO UPDATE SET
       server_row = excluded.server_row,
       local_row = iif(${isQueued}, local_row, excluded.local_row),
       search_text = iif(${isQueued}, search_text, excluded.search_text),
       is_unverified = 0`,
    { items: rows.map((row) => ({ row, searchText: createSearchText(entity, row) })) },
  );
};

/**
 * Deletes evidence rows with their photos, history and conflicts.
 *
 * @param {Connection} connection
 * @param {string[]} evidenceIds
 * @returns {Promise<string[]>} Ids of the photos whose files to delete after the commit.
 */
export const deleteEvidenceRows = async (connection, evidenceIds) => {
  const isListed = 'IN (SELECT value FROM json_each($evidenceIds))';
  const parameters = { evidenceIds };
  const photos = await connection.getAll(
    `SELECT id FROM photos WHERE evidence_id ${isListed} AND (has_original OR has_thumbnail)`,
    parameters,
  );
  await connection.run(`DELETE FROM photos WHERE evidence_id ${isListed}`, parameters);
  await connection.run(`DELETE FROM audit_entries WHERE evidence_id ${isListed}`, parameters);
  await connection.run(
    `DELETE FROM conflicts WHERE row_id ${isListed} OR local_data ->> 'evidenceId' ${isListed}`,
    parameters,
  );
  await connection.run(`DELETE FROM evidence WHERE id ${isListed}`, parameters);
  return photos.map((photo) => photo.id);
};
