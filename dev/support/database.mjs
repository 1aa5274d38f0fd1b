import { randomBytes } from 'node:crypto';
import os from 'node:os';

import pg from 'pg';

import { SetupError } from './processes.mjs';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${os.userInfo().username}@127.0.0.1:5432/pinproof`;

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection to `databaseUrl` and returns the rows. */
export async function queryDatabase(databaseUrl, sql, parameters = []) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(sql, parameters)).rows;
  } catch (error) {
    throw new SetupError(
      `PostgreSQL at ${client.host}:${client.port}, role ${client.user}: ${error.message || error.code}. ` +
        'Start it, or set DATABASE_URL to a role with CREATEDB and CREATEROLE.',
    );
  } finally {
    await client.end();
  }
}

function queryCluster(databaseUrl, sql, parameters) {
  return queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql, parameters);
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryCluster(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await queryCluster(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Avoids `WITH (FORCE)`, which is refused to a plain owner while autovacuum is connected. */
async function dropDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await queryCluster(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [name],
  );
  await queryCluster(databaseUrl, `DROP DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database in the cluster of `clusterUrl`. */
export async function createTemporaryDatabase(clusterUrl = DATABASE_URL) {
  const name = `pinproof_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(clusterUrl, name);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
