import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';

import { waitUntil } from '../../dev/support/processes.mjs';
import { createTestEvidence, createTestOrganization } from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import {
  createArray,
  createNoiseJpeg,
  createPendingPhoto,
  requestReport,
  waitForFinishedReport,
} from './support/requests.mjs';
import { startPartialUpload, startStalledDownload } from './support/transfers.mjs';

/** Three times the size of the server's connection pool. */
const TRANSFER_COUNT = 24;
/** At print quality these make a report that is larger than the socket buffers. */
const REPORT_PHOTO_COUNT = 12;

const startTransfers = (startTransfer) => Promise.all(createArray(TRANSFER_COUNT, startTransfer));

describe('interrupted transfers', () => {
  const backend = new Backend();
  let organization;
  let administrator;
  let report;
  let reportPath;

  before(async () => {
    await backend.start();
    organization = await createTestOrganization(backend);
    ({ administrator } = organization);
    for (let count = 0; count < REPORT_PHOTO_COUNT; count += 1) {
      await (await createPendingPhoto(organization, await createNoiseJpeg(1280, 1280))).upload();
    }
    const queuedReport = await requestReport(organization, { photoQuality: 'print' });
    report = await waitForFinishedReport(administrator, queuedReport);
    reportPath = `/reports/${report.id}/file`;
  });
  after(() => backend.stop());

  it('stalled downloads do not block sync', async (context) => {
    const requests = await startTransfers(() => startStalledDownload(administrator, reportPath));
    context.after(() => requests.forEach((request) => request.destroy()));

    const row = await createTestEvidence(administrator, organization.event);

    assert.equal(row.version, 1);
  });

  it('aborted downloads leave the report whole', async () => {
    const requests = await startTransfers(() => startStalledDownload(administrator, reportPath));

    requests.forEach((request) => request.destroy());

    assert.equal((await administrator.sendRequest('GET', reportPath)).length, report.byteSize);
  });

  it('stalled uploads do not block sync', async (context) => {
    const photo = await createPendingPhoto(organization);
    const uploads = await startTransfers(() => startPartialUpload(administrator, photo));
    context.after(() => uploads.forEach((upload) => upload.abort()));

    const row = await createTestEvidence(administrator, organization.event);

    assert.equal(row.version, 1);
  });

  it('aborted uploads leave no file', async () => {
    const photo = await createPendingPhoto(organization);
    const uploads = await startTransfers(() => startPartialUpload(administrator, photo));

    uploads.forEach((upload) => upload.abort());

    const isEmpty = async () => (await readdir(backend.getStoragePath('temporary'))).length === 0;
    await waitUntil(isEmpty, { description: 'the deletion of the temporary files' });
    await assert.rejects(photo.download(), { status: 404 });
  });
});
