import { readFile } from 'node:fs/promises';

import { readSheet } from 'read-excel-file/node';
import sharp from 'sharp';

import { expect, test } from './support/fixtures.mjs';
import { readPdfPages } from './support/readPdf.mjs';
import { fillField, openEvent, pressButton, signUp, takeTwoPhotos } from './support/steps.mjs';
import { createTestEvidence } from './support/testData.mjs';

const LOGO_SIZE = { width: 300, height: 100 };

const RECORDS = [
  { title: 'Vertical crack', severity: 'high', lat: 51.38742, lng: 0.54318 },
  { title: 'Blocked gully', severity: 'medium', lat: 51.38751, lng: 0.54296 },
  { title: 'Loose handrail', severity: 'low', lat: 51.38769, lng: 0.54305 },
];

async function createRecords({ administrator, event }) {
  for (const [index, record] of RECORDS.entries()) {
    const capturedAt = `2026-01-08T10:0${index}:00Z`;
    const data = { ...record, capturedAt, locationSource: 'gps', accuracyM: 4 };
    await createTestEvidence(administrator, event, data);
  }
}

async function selectLogo(page) {
  const background = { r: 29, g: 78, b: 216, alpha: 0.5 };
  const buffer = await sharp({ create: { ...LOGO_SIZE, channels: 4, background } })
    .png()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Remove logo' })).toBeVisible();
}

async function openExportWithTemplate(page, organization, templateName) {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await openEvent(page, organization);
  await pressButton(page, 'Export');
  await page.getByRole('button', { name: /Change$/ }).click();
  await page.getByRole('radio', { name: templateName }).click();
}

/** Creates the report and shares it, which the preview does as a download. */
async function shareReport(page, createLabel) {
  await pressButton(page, createLabel);
  await expect(page.getByRole('heading', { name: 'Ready to share' })).toBeVisible();
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share');
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test("a PDF holds the template's logo and colour, and each record's coordinates", async ({
  organization,
  openSignedInDevice,
}) => {
  await createRecords(organization);
  const page = await openSignedInDevice(organization.administrator);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await pressButton(page, 'Report templates');
  await pressButton(page, 'New template');
  await fillField(page, 'Template name', 'Client report');
  await fillField(page, 'Colour code', '0b3d91');
  await selectLogo(page);
  await pressButton(page, 'Save template');
  await expect(page.getByText('Logo, 9 fields', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await openExportWithTemplate(page, organization, 'Client report');

  const { bytes } = await shareReport(page, 'Create PDF');

  const pages = await readPdfPages(bytes);
  const text = pages.map((pdfPage) => pdfPage.text).join(' ');
  expect(pages[0].images).toEqual([LOGO_SIZE]);
  expect(pages[0].fillColors).toContain('#0b3d91');
  expect(text).toMatch(
    /Vertical crack.*51\.38742, 0\.54318.*Blocked gully.*51\.38751, 0\.54296.*Loose handrail.*51\.38769, 0\.54305/,
  );
});

test("an Excel file has a row per record and the template's fields as columns", async ({
  organization,
  openSignedInDevice,
}) => {
  await createRecords(organization);
  await organization.administrator.sendRequest('POST', '/templates', {
    name: 'Register',
    primaryColor: '#0F766E',
    fields: ['severity', 'title', 'author', 'coordinates', 'capturedAt'],
  });
  const page = await openSignedInDevice(organization.administrator);
  await openExportWithTemplate(page, organization, 'Register');
  await page.getByRole('radio', { name: 'Excel' }).click();

  const { bytes } = await shareReport(page, 'Create Excel file');

  expect(await readSheet(bytes)).toEqual([
    ['Severity', 'Title', 'Author', 'Coordinates', 'Captured'],
    ['High', 'Vertical crack', 'Ana Souza', '51.38742, 0.54318 (±4 m)', expect.any(Date)],
    ['Medium', 'Blocked gully', 'Ana Souza', '51.38751, 0.54296 (±4 m)', expect.any(Date)],
    ['Low', 'Loose handrail', 'Ana Souza', '51.38769, 0.54305 (±4 m)', expect.any(Date)],
  ]);
});

test('a new user records evidence offline, reconnects and shares it as a PDF', async ({
  openDevice,
}) => {
  test.slow();
  const page = await openDevice();
  await signUp(page);
  await pressButton(page, 'New project');
  await fillField(page, 'Project name', 'Riverside Depot');
  await pressButton(page, 'Create project');
  await pressButton(page, 'Add event');
  await fillField(page, 'Event title', 'Retaining wall survey');
  await pressButton(page, 'Create event');

  await page.context().setOffline(true);
  await pressButton(page, 'Add evidence');
  await takeTwoPhotos(page);
  await fillField(page, 'Title', 'Vertical crack');
  await fillField(page, 'Description', 'It runs the full height of bay 3.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Export');
  await expect(page.getByText('1 record hasn’t synced yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('1 record and 2 photos are ready')).toBeVisible();
  const { fileName, bytes } = await shareReport(page, 'Create PDF');

  const pages = await readPdfPages(bytes);
  expect(fileName).toMatch(/Retaining wall survey.*\.pdf$/);
  expect(pages[0].text).toMatch(/Riverside Depot.*Retaining wall survey/);
  const entryPage = pages.at(-2);
  expect(entryPage.text).toContain('It runs the full height of bay 3.');
  expect(entryPage.text).toMatch(/Vertical crack.*51\.38742, 0\.54318.*Ana Souza/);
  expect(entryPage.images).toHaveLength(2);
});
