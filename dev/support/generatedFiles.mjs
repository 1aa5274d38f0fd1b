import { execFileSync, spawnSync } from 'node:child_process';

import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { buildServer, runCargo } from './cargo.mjs';
import { createTemporaryDatabase } from './database.mjs';
import { runCommand, SetupError } from './processes.mjs';

const SQLX_INSTALL_COMMAND =
  'cargo install sqlx-cli --version 0.9.1 --debug --locked --no-default-features --features postgres,rustls';

/** Returns the OpenAPI document and the app's API types, keyed by their repository paths. */
export async function renderApiFiles() {
  const document = execFileSync(await buildServer(), ['print-openapi'], { encoding: 'utf8' });
  const types = astToString(await openapiTypeScript(JSON.parse(document)));
  return { 'server/openapi.json': document, 'services/api/schema.d.ts': COMMENT_HEADER + types };
}

/** Runs `cargo sqlx prepare` with `prepareArgs` against a newly migrated database. */
export async function prepareQueries(prepareArgs = []) {
  if (spawnSync('sqlx', ['--version']).status !== 0) {
    throw new SetupError(`sqlx-cli was not found. Run: ${SQLX_INSTALL_COMMAND}`);
  }
  // Checking the dependencies first keeps the queries of apalis-postgres out of server/.sqlx/.
  await runCargo(['check', '--locked', '--all-targets']);
  const database = await createTemporaryDatabase();
  try {
    const env = { DATABASE_URL: database.url };
    await runCommand('sqlx', ['migrate', 'run', '--source', 'server/migrations'], { env });
    await runCargo(['sqlx', 'prepare', ...prepareArgs, '--', '--all-targets'], env);
  } finally {
    await database.drop();
  }
}
