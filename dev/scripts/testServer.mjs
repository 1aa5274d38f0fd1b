// Runs `cargo test`. Each test creates its own database in the cluster of DATABASE_URL.
import { runCargo } from '../support/cargo.mjs';
import { DATABASE_URL, ensureDatabase } from '../support/database.mjs';
import { runScript } from '../support/processes.mjs';

await runScript(async () => {
  await ensureDatabase(DATABASE_URL);
  await runCargo(['test', '--locked', ...process.argv.slice(2)], { DATABASE_URL });
  if (process.env.TEST_SUPERUSER_DATABASE_URL) {
    await runCargo(['test', '--locked', '--test', 'api', 'with_superuser', '--', '--ignored']);
  }
});
