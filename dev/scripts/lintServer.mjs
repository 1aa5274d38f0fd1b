// Runs rustfmt and Clippy, and checks that the files generated from the server are current.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runCargo } from '../support/cargo.mjs';
import { prepareQueries, renderApiFiles } from '../support/generatedFiles.mjs';
import { ROOT_DIRECTORY } from '../support/paths.mjs';
import { runScript, SetupError } from '../support/processes.mjs';

async function checkApiFiles() {
  for (const [filePath, expectedContent] of Object.entries(await renderApiFiles())) {
    if ((await readFile(path.join(ROOT_DIRECTORY, filePath), 'utf8')) !== expectedContent) {
      throw new SetupError(`${filePath} is out of date. Run: npm run generate:api`);
    }
  }
}

await runScript(async () => {
  await runCargo(['fmt', '--all', '--check']);
  await runCargo(['clippy', '--locked', '--all-targets', '--', '--deny', 'warnings']);
  await prepareQueries(['--check']);
  await checkApiFiles();
});
