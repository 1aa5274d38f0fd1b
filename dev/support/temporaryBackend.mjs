import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { buildServer } from './cargo.mjs';
import { createTemporaryDatabase } from './database.mjs';
import { createTokenSecret, ISOLATED_ENV, startServer } from './server.mjs';
import { startSmtpSink } from './smtpSink.mjs';

/**
 * Starts the real server on a new database, storage directory and SMTP sink, for tests and
 * benchmarks. `stop` removes all of them. Passing the returned `binaryPath` and `env` to
 * `startServer` starts another instance on the same data.
 */
export async function startTemporaryBackend({ isRelease = false, env: extraEnv } = {}) {
  const binaryPath = await buildServer({ isRelease });
  const database = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(os.tmpdir(), 'pinproof-storage-'));
  const smtpSink = await startSmtpSink();
  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: smtpSink.smtpUrl,
    STORAGE_DIRECTORY: storageDirectory,
    TOKEN_SECRET: createTokenSecret(),
    ...ISOLATED_ENV,
    ...extraEnv,
  };
  const server = await startServer({ binaryPath, env });

  return {
    apiUrl: server.url,
    inboxUrl: smtpSink.inboxUrl,
    binaryPath,
    env,
    server,
    async stop() {
      await server.stop();
      await smtpSink.stop();
      await database.drop();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
