// Rewrites server/.sqlx/, the query metadata that lets the server compile without a database.
import { prepareQueries } from '../support/generatedFiles.mjs';
import { runScript } from '../support/processes.mjs';

await runScript(prepareQueries);
