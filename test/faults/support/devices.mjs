import { createRequire } from 'node:module';

import { ApiClient } from '../../../dev/support/apiClient.mjs';
import { TEST_PASSWORD } from '../../e2e/support/testData.mjs';

// The app's modules are written for a bundler, so Node needs Babel to load them.
const require = createRequire(import.meta.url);
require('@babel/register');
const { openTestDevice } = require('../../support/openTestDevice');

/** Returns a new session's tokens for the user of the API client `client`. */
export function createSession(client, apiUrl) {
  return new ApiClient({ apiUrl }).sendRequest('POST', '/auth/password', {
    email: client.user.email,
    password: TEST_PASSWORD,
    deviceName: 'Field phone',
  });
}

/** Opens the app's real database, sync and API modules as the user of `client`, and syncs once. */
export async function openSyncedDevice(backend, client, apiUrl) {
  const device = await openTestDevice({
    baseUrl: apiUrl,
    userId: client.user.id,
    orgIds: [client.orgId],
    tokens: await createSession(client, apiUrl),
  });
  backend.addCleanup(() => device.workspace.destroy());
  await device.syncOnce();
  return device;
}
