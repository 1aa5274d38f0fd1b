import { randomBytes } from 'node:crypto';

import { findFreePort, startProcess, stopProcess, waitForUrl } from './processes.mjs';

/** Unsets a developer's own settings, which would direct a test at a real bucket or model. */
export const ISOLATED_ENV = { S3_BUCKET: undefined, AI_BASE_URL: undefined };

/**
 * Starts `pinproof-server serve` and waits until it answers.
 *
 * @param {object} options
 * @param {string} options.binaryPath
 * @param {Record<string, string>} options.env The server's configuration variables.
 * @param {string} [options.host]
 * @param {number} [options.port] A free port when omitted.
 */
export async function startServer({ binaryPath, env, host = '127.0.0.1', port }) {
  const serverPort = await findFreePort(port);
  const url = `http://127.0.0.1:${serverPort}`;
  const child = startProcess(binaryPath, ['serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LISTEN_ADDRESS: `${host}:${serverPort}`,
      PUBLIC_URL: url,
      MAIL_FROM: 'Pinproof <no-reply@pinproof.example>',
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
      ...env,
    },
  });
  await waitForUrl(`${url}/health`, child);
  return { url, port: serverPort, child, stop: (signal) => stopProcess(child, signal) };
}

export function createTokenSecret() {
  return randomBytes(32).toString('hex');
}
