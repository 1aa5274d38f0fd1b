// Runs `cargo test`. Each test creates its own database in the cluster of DATABASE_URL.
import { runCargo } from '../support/cargo.mjs';
import { DATABASE_URL, ensureDatabase } from '../support/database.mjs';
import { runScript } from '../support/processes.mjs';

/** For each environment variable, the name filter of the ignored tests that it enables. */
const OPTIONAL_TEST_FILTERS = {
  TEST_SUPERUSER_DATABASE_URL: 'with_superuser',
  TEST_S3_ENDPOINT: '::in_s3',
  TEST_OGRINFO: 'ogrinfo',
  TEST_OOXML_VALIDATOR_PATH: 'office::validation',
};

await runScript(async () => {
  await ensureDatabase(DATABASE_URL);
  await runCargo(['test', '--locked', ...process.argv.slice(2)], { DATABASE_URL });
  const filters = Object.entries(OPTIONAL_TEST_FILTERS)
    .filter(([name]) => process.env[name])
    .map(([, filter]) => filter);
  if (filters.length > 0) {
    const options = ['--locked', '--tests', '--', '--ignored', ...filters];
    await runCargo(['test', ...options], { DATABASE_URL });
  }
});
