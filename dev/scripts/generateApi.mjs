// Rewrites the OpenAPI document from the server's handlers, and the app's API types from it.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderApiFiles } from '../support/generatedFiles.mjs';
import { ROOT_DIRECTORY } from '../support/paths.mjs';
import { runScript } from '../support/processes.mjs';

await runScript(async () => {
  for (const [filePath, content] of Object.entries(await renderApiFiles())) {
    await writeFile(path.join(ROOT_DIRECTORY, filePath), content);
  }
});
