import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths.mjs';

/** A failure whose message alone tells the developer what to do, so no stack trace is printed. */
export class SetupError extends Error {}

/** Runs a script's `main` function, and exits with status 1 if it fails. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** Starts `command` in the repository root, with `env` added to this process's environment. */
export function startProcess(command, args, { env, ...options } = {}) {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
}

/** Runs `command` to completion, and throws unless it exits with status 0. */
export async function runCommand(command, args, options) {
  const [exitCode, signal] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) {
    throw new SetupError(`\`${[command, ...args].join(' ')}\` exited with ${exitCode ?? signal}`);
  }
}

export function isProcessRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

/** Sends `signal` to `child` and waits for it to exit. */
export async function stopProcess(child, signal = 'SIGTERM') {
  if (!isProcessRunning(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(readValue, { description, timeoutMs = 60_000, intervalMs = 100 }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await setTimeout(intervalMs);
  }
  throw new SetupError(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

/** Waits until `url`, which `child` serves, answers with a success status. */
export function waitForUrl(url, child) {
  const isResponding = async () => {
    if (!isProcessRunning(child)) throw new SetupError(`The process for ${url} exited at start`);
    const response = await fetch(url).catch(() => null);
    return response?.ok;
  };
  return waitUntil(isResponding, { description: url, timeoutMs: 180_000 });
}

/** Binds `server` to a loopback `port` (0 selects a free one) and returns the bound port. */
export async function listenOnLoopback(server, port = 0) {
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on port ${port} (${error.code}): stop what is using it`);
  }
  return server.address().port;
}

/** Returns `preferredPort`, or any free port when it is 0. Throws if `preferredPort` is in use. */
export async function findFreePort(preferredPort = 0) {
  const server = net.createServer();
  const port = await listenOnLoopback(server, preferredPort);
  await once(server.close(), 'close');
  return port;
}
