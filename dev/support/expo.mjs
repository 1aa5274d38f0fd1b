import path from 'node:path';

import { ROOT_DIRECTORY } from './paths.mjs';
import { runCommand, startProcess } from './processes.mjs';

const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
// The project uses no Expo account or hosted service, so the CLI needs no network.
const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

export function runExpo(args, env) {
  return runCommand(process.execPath, [EXPO_CLI_PATH, ...args], { env: { ...EXPO_ENV, ...env } });
}

/** Starts a Metro bundler that reads no keyboard input and opens no window. */
export function startBundler(args, env) {
  return startProcess(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1', ...env },
  });
}
