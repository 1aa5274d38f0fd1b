import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths.mjs';
import { runCommand, SetupError } from './processes.mjs';

function requireCargo() {
  if (spawnSync('cargo', ['--version']).status !== 0) {
    throw new SetupError('Rust was not found: install 1.95 or later from https://rustup.rs.');
  }
}

/** Runs cargo in `server/`. */
export function runCargo(args, env) {
  requireCargo();
  return runCommand('cargo', args, { cwd: SERVER_DIRECTORY, env });
}

/** Builds the server and returns its path. PINPROOF_SERVER_BINARY names a prebuilt one instead. */
export async function buildServer({ isRelease = false } = {}) {
  if (process.env.PINPROOF_SERVER_BINARY) return process.env.PINPROOF_SERVER_BINARY;
  await runCargo(['build', '--locked', ...(isRelease ? ['--release'] : [])]);
  const metadata = execFileSync('cargo', ['metadata', '--no-deps', '--format-version=1'], {
    cwd: SERVER_DIRECTORY,
  });
  const targetDirectory = JSON.parse(metadata).target_directory;
  return path.join(targetDirectory, isRelease ? 'release' : 'debug', 'pinproof-server');
}
