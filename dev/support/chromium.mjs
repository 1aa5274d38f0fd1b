import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from './processes.mjs';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const commandPaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    COMMAND_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) {
    throw new SetupError('Chromium was not found: install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium, with a synthetic camera. */
export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--disable-gpu',
      '--disable-quic',
      // canvas.toBlob otherwise encodes in idle time, which a busy machine's camera page lacks.
      '--enable-blink-features=NoIdleEncodingForWebTests',
    ],
  };
}
