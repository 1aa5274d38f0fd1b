import { openDatabase } from '../../../services/database/openDatabase';
import { createMemorySqlite } from '../../support/createMemorySqlite';

it.each([
  ['synchronous', 2],
  ['fullfsync', 1],
])('sets PRAGMA %s to %i, so that a commit survives a power loss', async (name, expectedValue) => {
  const database = await openDatabase(createMemorySqlite(), 'user.db');

  const row = await database.read((connection) => connection.getFirst(`PRAGMA ${name}`));

  expect(row).toEqual({ [name]: expectedValue });
});
