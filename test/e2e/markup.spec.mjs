import { hash } from 'node:crypto';

import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { expect, test } from './support/fixtures.mjs';
import { openEvent, openRecord, pressButton } from './support/steps.mjs';
import { createTestEvidence, createTestJpeg } from './support/testData.mjs';

/** Names the colour at the fractions `x`, `y` of a grey image with red markup. */
async function readColorName(image, x, y) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const pixelIndex = Math.round(y * info.height) * info.width + Math.round(x * info.width);
  const [red, green] = data.subarray(pixelIndex * info.channels);
  return red - green > 100 ? 'red' : 'grey';
}

test('shows markup drawn offline in a report and leaves the original unchanged', async ({
  organization,
  openSignedInDevice,
}) => {
  const { administrator, event } = organization;
  const record = await createTestEvidence(administrator, event);
  const photo = await administrator.addPhoto(record, await createTestJpeg());
  const page = await openSignedInDevice(administrator);
  await openEvent(page, organization);
  await openRecord(page, record.title);
  await pressButton(page, 'Mark up');
  const canvas = await page.getByRole('img', { name: 'Photo with 0 marks' }).boundingBox();
  await page.context().setOffline(true);

  // The 4:3 photo fills the canvas's width and is centred in its height.
  const pointerY = canvas.y + canvas.height / 2 - 0.25 * ((canvas.width * 3) / 4);
  await page.mouse.move(canvas.x + 0.1 * canvas.width, pointerY);
  await page.mouse.down();
  await page.mouse.move(canvas.x + 0.6 * canvas.width, pointerY, { steps: 8 });
  await page.mouse.up();
  await pressButton(page, 'Save');
  await expect(page.getByRole('switch', { name: 'Original' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Ana Souza marked up a photo')).toBeVisible();

  const report = await administrator.createReport({ eventId: event.id, format: 'docx' });
  const file = await administrator.sendRequest('GET', `/reports/${report.id}/file`);
  const [reportImage] = Object.values(
    unzipSync(file, { filter: ({ name }) => name.includes('/photo') }),
  );
  expect(await readColorName(reportImage, 0.35, 0.25)).toBe('red');
  expect(await readColorName(reportImage, 0.7, 0.25)).toBe('grey');
  const original = await administrator.sendRequest('GET', `/photos/${photo.id}/original`);
  expect(hash('sha256', original)).toBe(photo.sha256);
});
