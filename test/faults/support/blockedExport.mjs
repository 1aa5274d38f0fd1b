import assert from 'node:assert/strict';
import { constants } from 'node:fs';
import { open, readFile, rename, writeFile } from 'node:fs/promises';

import { runCommand, waitUntil } from '../../../dev/support/processes.mjs';
import { readPdfPages } from '../../e2e/support/readPdf.mjs';
import { createTestJpeg } from '../../e2e/support/testData.mjs';
import { createPendingPhoto, requestReport, waitForVariants } from './requests.mjs';

/**
 * Requests a PDF of one photo, and resolves while its renderer is blocked on reading that photo,
 * whose file is a named pipe at that moment. Any later attempt reads the regular file.
 */
export async function startBlockedExport(backend, organization) {
  const { administrator } = organization;
  const photo = await createPendingPhoto(organization, await createTestJpeg());
  await photo.upload();
  await waitForVariants(administrator);
  const variantPath = backend.getStoragePath(`photos/${administrator.orgId}/email/${photo.id}.jpg`);
  const variantBytes = await readFile(variantPath);
  await rename(variantPath, `${variantPath}.saved`);
  await runCommand('mkfifo', [variantPath]);

  const report = await requestReport(organization);
  // Opening a pipe without blocking fails until it has a reader.
  const openPipe = () =>
    open(variantPath, constants.O_WRONLY | constants.O_NONBLOCK).catch(() => null);
  const pipe = await waitUntil(openPipe, { description: 'the renderer to open the photo' });
  backend.addCleanup(() => pipe.close());
  await rename(`${variantPath}.saved`, variantPath);

  async function resume() {
    await writeFile(pipe, variantBytes);
    await pipe.close();
  }
  return { report, resume };
}

/** Asserts that the PDF `report` can be downloaded and read, and holds the 640 x 480 photo. */
export async function assertWholeReport(client, report) {
  const pages = await readPdfPages(await client.sendRequest('GET', `/reports/${report.id}/file`));
  const images = pages.flatMap((page) => page.images);
  assert.ok(images.some(({ width, height }) => width === 640 && height === 480));
}
