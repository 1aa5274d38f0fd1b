// Builds the server once, then runs the files named as arguments, or else all of test/faults/.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { buildServer } from '../support/cargo.mjs';
import { ROOT_DIRECTORY } from '../support/paths.mjs';
import { runCommand, runScript } from '../support/processes.mjs';

const TEST_DIRECTORY = path.join(ROOT_DIRECTORY, 'test', 'faults');
/** Most tests wait on timeouts. More files at once would exceed PostgreSQL's 100 connections. */
const FILE_CONCURRENCY = 3;

async function listTestFiles() {
  const names = await readdir(TEST_DIRECTORY);
  return names
    .filter((name) => name.endsWith('.test.mjs'))
    .map((name) => path.join(TEST_DIRECTORY, name));
}

await runScript(async () => {
  const files = process.argv.length > 2 ? process.argv.slice(2) : await listTestFiles();
  const options = [`--test-concurrency=${FILE_CONCURRENCY}`, '--test-reporter=spec'];
  await runCommand(process.execPath, ['--test', '--test-timeout=600000', ...options, ...files], {
    env: { PINPROOF_SERVER_BINARY: await buildServer() },
  });
});
