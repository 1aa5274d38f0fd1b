// Renders every scene of scenes/ in the browser preview, against a temporary server.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { loadDemoPhotos } from '../seed/demoPhotos.mjs';
import { seedDemoData } from '../seed/seedDemoData.mjs';
import { getLaunchOptions } from '../support/chromium.mjs';
import { CACHE_DIRECTORY } from '../support/paths.mjs';
import { startPreview } from '../support/preview.mjs';
import { runScript, SetupError } from '../support/processes.mjs';
import { startTemporaryBackend } from '../support/temporaryBackend.mjs';
import { Device } from './Device.mjs';
import { SCENE_GROUPS } from './scenes/index.mjs';
import { seedEdgeCases } from './seedEdgeCases.mjs';

const WORKER_COUNT = 3;
const CAMERA_FRAME_PATH = path.join(CACHE_DIRECTORY, 'camera.mjpeg');

/** Returns the groups that have a scene whose name matches `pattern`, with only those scenes. */
function selectGroups(pattern) {
  return SCENE_GROUPS.map(({ deviceOptions, scenes }) => ({
    deviceOptions,
    sceneEntries: Object.entries(scenes).filter(([name]) => pattern.test(name)),
  })).filter(({ sceneEntries }) => sceneEntries.length > 0);
}

/** Launches Chromium with a demo photo as the camera's picture. */
async function launchBrowser() {
  const [jpegBytes] = await loadDemoPhotos({ scene: 'wall', title: 'Camera' });
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(CAMERA_FRAME_PATH, jpegBytes);
  const { args, ...options } = getLaunchOptions();
  return chromium.launch({
    ...options,
    args: [...args, `--use-file-for-fake-video-capture=${CAMERA_FRAME_PATH}`],
  });
}

/** Runs the scenes of one group in order on one device. A failing scene does not stop the rest. */
async function runGroup({ deviceOptions, sceneEntries }, environment) {
  const device = await Device.create(environment, deviceOptions);
  for (const [name, runScene] of sceneEntries) {
    try {
      await device.startScene(name);
      await runScene(device, environment);
      console.log(`Rendered ${name}`);
    } catch (error) {
      environment.problems.add(`${name}: the scene failed`);
      console.log(`Failed ${name}: ${error.message}`);
      await device.saveImage('FAILED').catch(({ message }) => console.log(message));
    }
  }
  await device.close();
}

await runScript(async () => {
  const { values } = parseArgs({
    options: { output: { type: 'string' }, only: { type: 'string', default: '' } },
  });
  if (!values.output) {
    throw new SetupError('Usage: npm run screenshots -- --output DIRECTORY [--only PATTERN]');
  }
  const groups = selectGroups(new RegExp(values.only));
  if (groups.length === 0) throw new SetupError(`No scene name matches --only ${values.only}`);

  const problems = new Set();
  const preview = await startPreview();
  const backend = await startTemporaryBackend({ env: { CORS_ORIGINS: preview.url } });
  try {
    const [edgeCases] = await Promise.all([seedEdgeCases(backend), seedDemoData(backend)]);
    const browser = await launchBrowser();
    const outputDirectory = values.output;
    const environment = { browser, preview, backend, edgeCases, outputDirectory, problems };
    const runWorker = async () => {
      while (groups.length > 0) await runGroup(groups.shift(), environment);
    };
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
    await browser.close();
  } finally {
    preview.stop();
    await backend.stop();
  }
  if (problems.size > 0) throw new SetupError([...problems].join('\n'));
});
