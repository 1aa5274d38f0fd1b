// Starts the SMTP sink, the server and both bundlers, seeds demo data, and stops them on Ctrl-C.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEMO_PASSWORD, DEMO_USERS } from '../seed/demoUsers.mjs';
import { seedDemoData } from '../seed/seedDemoData.mjs';
import { DEV_PORTS, getLanAddress } from '../support/addresses.mjs';
import { buildServer } from '../support/cargo.mjs';
import { DATABASE_URL, ensureDatabase } from '../support/database.mjs';
import { startBundler } from '../support/expo.mjs';
import { CACHE_DIRECTORY } from '../support/paths.mjs';
import { findFreePort, runScript, waitForUrl } from '../support/processes.mjs';
import { createTokenSecret, startServer } from '../support/server.mjs';
import { startSmtpSink } from '../support/smtpSink.mjs';

const TOKEN_SECRET_PATH = path.join(CACHE_DIRECTORY, 'token-secret');

/** The secret is kept between runs, because a new one would end every session. */
function loadTokenSecret() {
  if (!existsSync(TOKEN_SECRET_PATH)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(TOKEN_SECRET_PATH, createTokenSecret(), { mode: 0o600 });
  }
  return readFileSync(TOKEN_SECRET_PATH, 'utf8');
}

/** Ties `child` to this process: when either one exits, so does the other. */
function superviseProcess(child) {
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

async function startSupervisedBundler(port, args, env) {
  await findFreePort(port);
  const child = startBundler([...args, '--port', String(port)], env);
  superviseProcess(child);
  await waitForUrl(`http://localhost:${port}/status`, child);
}

function printAddresses({ previewUrl, apiUrl, deviceBundlerUrl, inboxUrl }) {
  const logins = DEMO_USERS.map(({ profileName, email }) => `  ${profileName.padEnd(16)} ${email}`);
  console.log(`
Pinproof is running. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  Phone bundler    ${deviceBundlerUrl}
  API              ${apiUrl}
  Mail inbox       ${inboxUrl}

Test logins, all with the password ${DEMO_PASSWORD}

${logins.join('\n')}
`);
}

await runScript(async () => {
  const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const publicHost = options.lan ? getLanAddress() : '127.0.0.1';
  const apiUrl = `http://${publicHost}:${DEV_PORTS.api}`;
  const previewUrl = `http://localhost:${DEV_PORTS.preview}`;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  await ensureDatabase(DATABASE_URL);
  console.log('Building the server. The first build takes several minutes.');
  const binaryPath = await buildServer();

  const { smtpUrl, inboxUrl } = await startSmtpSink({ inboxPort: DEV_PORTS.inbox });
  const server = await startServer({
    binaryPath,
    host: options.lan ? '0.0.0.0' : '127.0.0.1',
    port: DEV_PORTS.api,
    env: {
      DATABASE_URL,
      PUBLIC_URL: apiUrl,
      SMTP_URL: smtpUrl,
      CORS_ORIGINS: previewUrl,
      STORAGE_DIRECTORY: process.env.STORAGE_DIRECTORY ?? path.join(CACHE_DIRECTORY, 'storage'),
      TOKEN_SECRET: loadTokenSecret(),
    },
  });
  superviseProcess(server.child);

  await Promise.all([
    seedDemoData({ apiUrl: server.url, inboxUrl }),
    startSupervisedBundler(
      DEV_PORTS.deviceBundler,
      ['--dev-client', options.lan ? '--lan' : '--localhost'],
      { PINPROOF_API_URL: apiUrl },
    ),
    startSupervisedBundler(DEV_PORTS.preview, ['dev', '--localhost'], {
      EXPO_PUBLIC_API_URL: server.url,
    }),
  ]);

  const deviceBundlerUrl = `http://${options.lan ? publicHost : 'localhost'}:${DEV_PORTS.deviceBundler}`;
  printAddresses({ previewUrl, apiUrl, deviceBundlerUrl, inboxUrl });
});
