// Exports the Android and iOS release bundles, and fails if either holds a file of dev/ or test/.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from '../support/expo.mjs';
import { CACHE_DIRECTORY } from '../support/paths.mjs';
import { runScript, SetupError } from '../support/processes.mjs';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const PLATFORMS = ['android', 'ios'];
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

/** Returns the source paths of a platform's bundle, each as `/path/from/the/repository/root`. */
async function listBundleSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(directory, mapName))).sources;
}

async function checkBundle(platform) {
  const sources = await listBundleSources(platform);
  if (!sources.includes('/App.js')) {
    throw new SetupError(`The source map of the ${platform} bundle does not list /App.js`);
  }
  const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (developmentSources.length > 0) {
    throw new SetupError(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

await runScript(async () => {
  await runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { PINPROOF_API_URL: 'https://api.pinproof.example' },
  );
  for (const platform of PLATFORMS) await checkBundle(platform);
});
