import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createTestOrganization } from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { openSyncedDevice } from './support/devices.mjs';
import { buildEvidenceMutations, createArray } from './support/requests.mjs';
import { startTcpProxy } from './support/tcpProxy.mjs';

const MAX_RETRY_DELAY_MS = 300_000;

it('2,000 queued records arrive, with 50 saved during a large pull that is killed', async (context) => {
  const backend = await Backend.startForTest(context);
  const { administrator, event } = await createTestOrganization(backend);
  const proxy = await startTcpProxy(backend, () => backend.apiUrl);
  const device = await openSyncedDevice(backend, administrator, `http://${proxy.address}`);
  const captureRecords = (count) =>
    Promise.all(createArray(count, () => device.captureEvidence(event.id)));
  await administrator.sendMutations(buildEvidenceMutations(event, 1500));
  await captureRecords(2000);
  // The epoch is read with the page of changes, after the first batch has committed.
  const lock = await backend.holdLock('LOCK sync_state');

  device.connect();
  await lock.waitUntilBlocking();
  await Promise.all([captureRecords(50), backend.instance.kill()]);
  await device.waitUntilIdle();
  await lock.release();
  await backend.startInstance();
  await device.advanceClock(MAX_RETRY_DELAY_MS);

  assert.deepEqual(await backend.query('SELECT count(*)::int FROM evidence'), [{ count: 3550 }]);
  assert.equal((await device.workspace.evidence.countEvidence(event.id)).total, 3550);
  assert.equal((await device.workspace.unsent.countUnsent()).totalCount, 0);
  assert.deepEqual(device.adapters.crashReporter.errors, []);
});
