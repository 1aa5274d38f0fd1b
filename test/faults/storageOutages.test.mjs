import assert from 'node:assert/strict';
import { readdir, rename, rm } from 'node:fs/promises';
import { describe, it } from 'node:test';

import { createTestEvidence, createTestOrganization } from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { assertWholeReport } from './support/blockedExport.mjs';
import { openSyncedDevice } from './support/devices.mjs';
import {
  getS3Env,
  REQUIRES_PRLIMIT,
  REQUIRES_S3,
  setResourceLimit,
} from './support/optionalTools.mjs';
import {
  assertRefusal,
  createNoiseJpeg,
  createPendingPhoto,
  requestReport,
  SERVICE_UNAVAILABLE,
  waitForEmptyJobQueue,
  waitForFinishedReport,
  waitForVariants,
} from './support/requests.mjs';
import { startTcpProxy } from './support/tcpProxy.mjs';

const FULL_DISK_FILE_BYTES = 4096;

/** Each starts `backend`, and returns the functions that begin and end the outage. */
async function startWithMissingDirectory(backend) {
  await backend.start();
  const directory = backend.env.STORAGE_DIRECTORY;
  return {
    interrupt: () => rename(directory, `${directory}.unmounted`),
    resume: () => rename(`${directory}.unmounted`, directory),
  };
}

async function startWithFullDisk(backend) {
  await backend.start();
  return {
    interrupt: () => setResourceLimit(backend.instance, 'fsize', FULL_DISK_FILE_BYTES),
    resume: () => setResourceLimit(backend.instance, 'fsize', 'unlimited'),
  };
}

async function startWithUnreachableBucket(backend) {
  const proxy = await startTcpProxy(backend, () => process.env.TEST_S3_ENDPOINT);
  await backend.start(getS3Env(`http://${proxy.address}`));
  return proxy;
}

const OUTAGES = [
  ['the storage directory is missing', startWithMissingDirectory, {}],
  ['the disk is full', startWithFullDisk, REQUIRES_PRLIMIT],
  ['the bucket is unreachable', startWithUnreachableBucket, REQUIRES_S3],
];

async function setUpScenario(context, startBackend) {
  const backend = Backend.createForTest(context);
  const store = await startBackend(backend);
  const organization = await createTestOrganization(backend);
  return { ...organization, backend, organization, store };
}

for (const [description, startBackend, options] of OUTAGES) {
  describe(`while ${description}`, { ...options, concurrency: 3 }, () => {
    it('an export fails, and succeeds when retried afterwards', async (context) => {
      const { backend, organization, administrator, store } = await setUpScenario(
        context,
        startBackend,
      );
      await (await createPendingPhoto(organization)).upload();
      await waitForVariants(administrator);

      await store.interrupt();
      const report = await waitForFinishedReport(administrator, await requestReport(organization));
      await store.resume();
      await administrator.sendRequest('POST', `/reports/${report.id}/retry`);

      assert.equal(report.status, 'failed');
      assert.equal((await waitForFinishedReport(administrator, report)).status, 'done');
      await assertWholeReport(administrator, report);
      await waitForEmptyJobQueue(backend);
    });

    it('an upload gets 503, is not confirmed, and succeeds afterwards', async (context) => {
      const { organization, administrator, store } = await setUpScenario(context, startBackend);
      // Larger than the socket buffers, so that the client is still sending when the store fails.
      const photo = await createPendingPhoto(organization, await createNoiseJpeg(4000, 3000));

      await store.interrupt();

      await assertRefusal(photo.upload(), SERVICE_UNAVAILABLE);
      assert.equal((await administrator.pullAllRows()).photos[0].uploadedAt, null);
      await store.resume();
      await photo.upload();
      assert.ok((await photo.download()).equals(photo.jpeg));
    });

    it('records still sync', async (context) => {
      const { administrator, event, store } = await setUpScenario(context, startBackend);

      await store.interrupt();

      assert.equal((await createTestEvidence(administrator, event)).recordNumber, 1);
    });
  });
}

it('a write to a full disk leaves no partial file', REQUIRES_PRLIMIT, async (context) => {
  const { backend, organization, store } = await setUpScenario(context, startWithFullDisk);
  const photo = await createPendingPhoto(organization);
  await store.interrupt();

  await assertRefusal(photo.upload(), SERVICE_UNAVAILABLE);

  assert.deepEqual(await readdir(backend.getStoragePath(''), { recursive: true }), ['temporary']);
});

it("a thumbnail that the store lacks does not block a device's other downloads", async (context) => {
  const backend = await Backend.startForTest(context);
  const organization = await createTestOrganization(backend);
  const { administrator } = organization;
  const device = await openSyncedDevice(backend, administrator, backend.apiUrl);
  const olderPhoto = await createPendingPhoto(organization);
  const newerPhoto = await createPendingPhoto(organization);
  await Promise.all([olderPhoto.upload(), newerPhoto.upload()]);
  await waitForVariants(administrator);
  await rm(backend.getStoragePath(`photos/${administrator.orgId}/thumbnail/${newerPhoto.id}.jpg`));

  await device.syncOnce();

  assert.match(device.adapters.files.listPaths().join(), new RegExp(olderPhoto.id));
});
