import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { buildServer } from '../../../dev/support/cargo.mjs';
import { createTemporaryDatabase, queryDatabase } from '../../../dev/support/database.mjs';
import { runCommand, waitUntil } from '../../../dev/support/processes.mjs';
import { createTokenSecret, ISOLATED_ENV } from '../../../dev/support/server.mjs';
import { startSmtpSink } from '../../../dev/support/smtpSink.mjs';
import { startInstance } from './instance.mjs';

/** A database, a storage directory, an SMTP sink, and the server instances that use them. */
export class Backend {
  instances = [];
  #cleanupFunctions = [];

  /** Returns a backend without resources, which stops when the test `context` ends. */
  static createForTest(context) {
    const backend = new Backend();
    context.after(() => backend.stop());
    return backend;
  }

  /** Returns a backend with one running instance, which stops when the test `context` ends. */
  static async startForTest(context, env) {
    const backend = Backend.createForTest(context);
    await backend.start(env);
    return backend;
  }

  /** The newest instance. */
  get instance() {
    return this.instances.at(-1);
  }

  get apiUrl() {
    return this.instance.url;
  }

  /** `stop` calls the functions in reverse order. */
  addCleanup(cleanupFunction) {
    this.#cleanupFunctions.unshift(cleanupFunction);
  }

  async createTemporaryDirectory() {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'pinproof-faults-'));
    this.addCleanup(() => rm(directory, { recursive: true, force: true }));
    return directory;
  }

  async #createDatabase() {
    const database = await createTemporaryDatabase();
    this.addCleanup(database.drop);
    return database.url;
  }

  /** Creates the resources without starting an instance. `env` overrides the server's variables. */
  async createResources(env = {}) {
    const smtpSink = await startSmtpSink();
    this.addCleanup(smtpSink.stop);
    this.inboxUrl = smtpSink.inboxUrl;
    this.binaryPath = await buildServer();
    this.env = {
      DATABASE_URL: env.DATABASE_URL ?? (await this.#createDatabase()),
      DATABASE_MAX_CONNECTIONS: '8',
      MAIL_FROM: 'no-reply@pinproof.example',
      PUBLIC_URL: 'https://pinproof.example',
      SMTP_URL: smtpSink.smtpUrl,
      STORAGE_DIRECTORY: path.join(await this.createTemporaryDirectory(), 'media'),
      TOKEN_SECRET: createTokenSecret(),
      ...ISOLATED_ENV,
      ...env,
    };
  }

  async startInstance() {
    const instance = await startInstance(this.binaryPath, this.env);
    this.addCleanup(instance.kill);
    this.instances.push(instance);
    return instance;
  }

  async start(env) {
    await this.createResources(env);
    await this.startInstance();
  }

  /** Starts another instance and directs the API client `client` to it. */
  async startReplacement(client) {
    client.apiUrl = (await this.startInstance()).url;
  }

  runSubcommand(name) {
    return runCommand(this.binaryPath, [name], { env: this.env, stdio: ['ignore', 'ignore', 2] });
  }

  getStoragePath(key) {
    return path.join(this.env.STORAGE_DIRECTORY, key);
  }

  query(sql, parameters) {
    return queryDatabase(this.env.DATABASE_URL, sql, parameters);
  }

  /** Holds the lock that `lockStatement` takes, to stop a request at a known statement. */
  async holdLock(lockStatement) {
    const client = new pg.Client(this.env.DATABASE_URL);
    await client.connect();
    this.addCleanup(() => client.end());
    await client.query(`BEGIN; ${lockStatement}`);
    const isBlocking = async () => {
      const { rowCount } = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
      return rowCount > 0;
    };
    return {
      waitUntilBlocking: () => waitUntil(isBlocking, { description: `a wait on ${lockStatement}` }),
      release: () => client.query('ROLLBACK'),
    };
  }

  async stop() {
    for (const cleanupFunction of this.#cleanupFunctions.splice(0)) await cleanupFunction();
  }
}
