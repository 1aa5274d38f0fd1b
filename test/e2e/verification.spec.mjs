import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { expect, test } from './support/fixtures.mjs';
import { readPdfPages } from './support/readPdf.mjs';
import { openEvent, pressButton } from './support/steps.mjs';
import { createTestEvidence, createTestJpeg } from './support/testData.mjs';

async function createRecordWithPhoto({ administrator, event }) {
  const jpeg = await createTestJpeg();
  const record = await createTestEvidence(administrator, event, { title: 'Vertical crack' });
  return { jpeg, photo: await administrator.addPhoto(record, jpeg) };
}

/** Creates a PDF report, opens the link that it prints, and returns its bytes. */
async function openVerificationPage(page, organization) {
  const { administrator, event } = organization;
  await createRecordWithPhoto(organization);
  const { id } = await administrator.createReport({ eventId: event.id, format: 'pdf' });
  const bytes = await administrator.sendRequest('GET', `/reports/${id}/file`);
  const appendix = (await readPdfPages(bytes)).at(-1);
  await page.goto(appendix.text.match(/http\S+/)[0]);
  return bytes;
}

const selectReport = (page, buffer) =>
  page
    .getByLabel('Choose the report file')
    .setInputFiles({ name: 'report.pdf', mimeType: 'application/pdf', buffer });

const changeOneByte = (bytes) => Buffer.from(bytes.with(200, bytes[200] ^ 1));

test('the verification page accepts the issued report without a request', async ({
  page,
  organization,
}) => {
  const bytes = await openVerificationPage(page, organization);
  await page.context().setOffline(true);

  await selectReport(page, bytes);

  await expect(page.getByText('This is the issued file')).toBeVisible();
  await expect(page.getByText('Harbour Inspections')).toBeVisible();
});

test('the verification page rejects a report with one changed byte', async ({
  page,
  organization,
}) => {
  const bytes = await openVerificationPage(page, organization);

  await selectReport(page, changeOneByte(bytes));

  await expect(page.getByText('This is not the issued file')).toBeVisible();
});

test('verify-photos fails and names a stored photo with one changed byte', async ({
  organization,
}) => {
  const { jpeg, photo } = await createRecordWithPhoto(organization);
  const env = JSON.parse(process.env.E2E_SERVER_ENV);
  const key = `photos/${photo.orgId}/original/${photo.id}.jpg`;
  const verifyPhotos = () =>
    spawnSync(process.env.E2E_SERVER_BINARY, ['verify-photos'], { env, encoding: 'utf8' });
  expect(verifyPhotos().status).toBe(0);

  await writeFile(path.join(env.STORAGE_DIRECTORY, key), changeOneByte(jpeg));

  const { status, stdout } = verifyPhotos();
  await writeFile(path.join(env.STORAGE_DIRECTORY, key), jpeg);
  expect(status).toBe(1);
  expect(stdout).toBe(`changed ${key} (project "Riverside Depot", record 1)\n`);
});

test("an event's archive downloads from the app and matches its manifest", async ({
  organization,
  openSignedInDevice,
}) => {
  const { jpeg } = await createRecordWithPhoto(organization);
  const page = await openSignedInDevice(organization.administrator);
  await openEvent(page, organization);
  await pressButton(page, 'Export');
  await page.getByRole('button', { name: /^Archive/ }).click();

  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Download and share');

  const download = await pendingDownload;
  const { SHA256SUMS: manifest, ...files } = unzipSync(await readFile(await download.path()));
  const lines = Object.entries(files).map(([name, bytes]) => `${hash('sha256', bytes)}  ${name}\n`);
  expect(Buffer.from(manifest).toString()).toBe(lines.join(''));
  expect(Buffer.from(files['photos/0001-01 Vertical crack.jpg'])).toEqual(jpeg);
  expect(download.suggestedFilename()).toMatch(/^Riverside Depot Retaining wall survey .*\.zip$/);
});
