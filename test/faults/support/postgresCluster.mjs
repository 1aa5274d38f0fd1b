import { execFileSync } from 'node:child_process';
import { chown } from 'node:fs/promises';
import path from 'node:path';

import { queryDatabase } from '../../../dev/support/database.mjs';
import { runPostgresTool } from './optionalTools.mjs';

/** PostgreSQL refuses to run as root, so root runs it as the user `postgres`. */
function getClusterOwner() {
  const getId = (option) => Number(execFileSync('id', [option, 'postgres']));
  return process.getuid() === 0
    ? { uid: getId('-u'), gid: getId('-g') }
    : { uid: process.getuid(), gid: process.getgid() };
}

/**
 * Starts a new cluster on a Unix socket, until `backend` stops. It has an empty database whose
 * owner has only the privileges that docs/deployment.md asks for.
 */
export async function startPostgresCluster(backend) {
  const directory = await backend.createTemporaryDirectory();
  const owner = getClusterOwner();
  await chown(directory, owner.uid, owner.gid);
  const runTool = (name, args) =>
    runPostgresTool(name, ['--pgdata', path.join(directory, 'data'), ...args], {
      ...owner,
      cwd: directory,
    });
  const getUrl = (name) => `postgres://${name}@localhost:5432/${name}?host=${directory}`;
  const options = `-p 5432 -c listen_addresses= -c unix_socket_directories=${directory}`;
  let isRunning = false;

  async function start() {
    await runTool('pg_ctl', ['start', '--log', 'postgres.log', '--options', options]);
    isRunning = true;
  }

  /** The mode `immediate` is a crash: the next start replays the write-ahead log. */
  async function stop(mode) {
    if (isRunning) await runTool('pg_ctl', ['stop', '--mode', mode]);
    isRunning = false;
  }

  await runTool('initdb', ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync']);
  await start();
  backend.addCleanup(() => stop('immediate'));
  await queryDatabase(getUrl('postgres'), 'CREATE ROLE pinproof LOGIN CREATEROLE');
  await queryDatabase(getUrl('postgres'), 'CREATE DATABASE pinproof OWNER pinproof');
  return { databaseUrl: getUrl('pinproof'), start, stop };
}
