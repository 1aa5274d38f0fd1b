import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createTestOrganization } from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { assertWholeReport, startBlockedExport } from './support/blockedExport.mjs';
import { subscribeToChanges } from './support/liveUpdates.mjs';
import {
  createPendingPhoto,
  waitForEmptyJobQueue,
  waitForFinishedReport,
} from './support/requests.mjs';
import { startPartialUpload } from './support/transfers.mjs';

async function setUpScenario(context) {
  const backend = await Backend.startForTest(context);
  const organization = await createTestOrganization(backend);
  const { instance } = backend;

  function beginShutdown() {
    instance.child.kill('SIGTERM');
    return instance.waitForLogEntry('draining');
  }

  return { ...organization, backend, organization, instance, beginShutdown };
}

describe('after SIGTERM the server', { concurrency: 2 }, () => {
  it('abandons an export that does not end, and the next start renders it', async (context) => {
    const { backend, organization, administrator, instance, beginShutdown } =
      await setUpScenario(context);
    const { report } = await startBlockedExport(backend, organization);

    await beginShutdown();
    await instance.waitForExitCode();
    await backend.startReplacement(administrator);

    assert.equal((await waitForFinishedReport(administrator, report)).status, 'done');
    await assertWholeReport(administrator, report);
    await waitForEmptyJobQueue(backend);
  });

  it('finishes an export in progress', async (context) => {
    const { backend, organization, administrator, instance, beginShutdown } =
      await setUpScenario(context);
    const { report, resume } = await startBlockedExport(backend, organization);

    await beginShutdown();
    await resume();

    assert.equal(await instance.waitForExitCode(), 0);
    assert.deepEqual(await backend.query('SELECT status FROM report_jobs'), [{ status: 'done' }]);
    await backend.startReplacement(administrator);
    await assertWholeReport(administrator, report);
  });

  it('finishes an upload in progress', async (context) => {
    const { backend, organization, administrator, instance, beginShutdown } =
      await setUpScenario(context);
    const photo = await createPendingPhoto(organization);
    const upload = await startPartialUpload(administrator, photo);

    await beginShutdown();

    assert.equal(await upload.finish(), 200);
    assert.equal(await instance.waitForExitCode(), 0);
    await backend.startReplacement(administrator);
    assert.deepEqual(await photo.download(), photo.jpeg);
  });

  it('closes live update sockets with "going away"', async (context) => {
    const { administrator, beginShutdown } = await setUpScenario(context);
    const subscription = await subscribeToChanges(administrator);

    const [closeCode] = await Promise.all([subscription.waitForCloseCode(), beginShutdown()]);

    assert.equal(closeCode, 1001);
  });
});
