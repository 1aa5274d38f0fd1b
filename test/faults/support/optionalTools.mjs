// Tools beyond the README's prerequisites. Each variable enables the tests that need its tool.

import path from 'node:path';

import { runCommand } from '../../../dev/support/processes.mjs';

const skipUnlessSet = (name) => ({ skip: !process.env[name] && `${name} is not set` });

export const REQUIRES_POSTGRES_TOOLS = skipUnlessSet('TEST_POSTGRES_BIN_DIRECTORY');
export const REQUIRES_PRLIMIT = skipUnlessSet('TEST_PRLIMIT_PATH');
export const REQUIRES_S3 = skipUnlessSet('TEST_S3_ENDPOINT');

export function runPostgresTool(name, args, options) {
  return runCommand(path.join(process.env.TEST_POSTGRES_BIN_DIRECTORY, name), args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
}

/** Sets the soft limit of `resource`, such as `data` or `fsize`, on a running instance. */
export function setResourceLimit(instance, resource, value) {
  const args = [`--pid=${instance.child.pid}`, `--${resource}=${value}:`];
  return runCommand(process.env.TEST_PRLIMIT_PATH, args);
}

/** Returns the server's variables for the test bucket at `endpoint`. */
export function getS3Env(endpoint = process.env.TEST_S3_ENDPOINT) {
  return {
    S3_BUCKET: 'pinproof-test',
    S3_REGION: 'us-east-1',
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: 'pinproof-test',
    S3_SECRET_ACCESS_KEY: 'pinproof-test-secret',
    AWS_EC2_METADATA_DISABLED: 'true',
  };
}
