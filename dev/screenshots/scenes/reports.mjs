import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { ADMINISTRATOR, captureRequestStates, openEvent, selectFile } from './steps.mjs';

const REPORT_TIMEOUT_MS = 90_000;
const LOGO_PATH = fileURLToPath(new URL('../../../assets/icon.png', import.meta.url));
const OVERSIZED_LOGO = {
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: Buffer.concat([readFileSync(LOGO_PATH), Buffer.alloc(6_000_000)]),
};

// The server renders the demo event in an instant and without failures, so these edit its answers.
const RUNNING = { status: 'running', progress: 0.62, byteSize: null };
const INCOMPLETE = { status: 'done', warnings: ['outstanding_photos'] };
const FAILED = { status: 'failed', errorCode: 'internal_error', byteSize: null };
const TOO_LARGE = { ...FAILED, errorCode: 'limit_exceeded' };

/** Passes the JSON response of each request that matches the glob `url` through `editJson`. */
function editResponses(device, url, editJson) {
  return device.page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editJson(await response.json()) });
  });
}

async function openExport(device) {
  await openEvent(device);
  await device.pressControl('Export');
}

const scenes = {
  reports: (device) => captureRequestStates(device, '/reports', 'Reports'),

  async templates(device) {
    await captureRequestStates(device, '/templates', 'Menu', 'Report templates');
    await device.pressControl('More actions for Standard');
    await device.captureState('actions');
    await device.pressControl('Close', 'New template');
    await device.captureState('branding');
    await device.pressControl('Fields');
    await device.captureState('fields');
    await device.pressControl('Save template');
    await device.captureState('invalid', 'Fill this in');
    await device.fillField('Template name', 'Client report');
    await device.fillField('Header text', 'Demo Inspections Ltd');
    await device.fillField('Footer text', 'Confidential');
    await selectFile(device, 'Choose from gallery', OVERSIZED_LOGO);
    await device.scrollToText('This logo is over 5 MB');
    await device.captureState('logo-error');
    await selectFile(device, 'Choose from gallery', LOGO_PATH);
    await device.page.getByRole('button', { name: 'Remove logo' }).waitFor();
    await device.waitForText('Some details need correcting', { state: 'hidden' });
    await device.scrollToText('Branding');
    await device.captureState('logo');
    await device.pressControl('Save template');
    await device.captureState('populated', 'Logo, 9 fields');
    await device.waitForText('Template saved', { state: 'hidden' });
    await device.pressControl('More actions for Client report', 'Delete');
    await device.captureState('delete');
    await device.pressControl('Cancel');
    await device.goOffline();
    await device.captureState('offline', 'needs a connection');
    await device.restoreNetwork();
    await device.pressControl('Back', 'Projects');
    await openExport(device);
    await device.pressControl(/^Standard/);
    await device.captureState('picker');
  },

  async export(device) {
    await openExport(device);
    await device.waitForText('Standard');
    await device.captureState('ready', 'are ready');
    for (const label of ['Dates', 'Category', 'Severity', 'Photo quality', 'Summary']) {
      await device.pressControl(new RegExp(`^${label} `));
      await device.captureState(label.toLowerCase().replace(' ', '-'));
      await device.pressControl('Close');
    }
    await device.pressControl(/^Severity/, /^Low/, 'Done');
    await device.pressControl(/^Category/, /^Drainage/, 'Done');
    await device.scrollToText('No records match');
    await device.captureState('no-match');
    await device.goOffline();
    await device.scrollToText('Needs a connection');
    await device.captureState('offline');
  },

  async 'export-count'(device, { backend }) {
    await device.stallRequests('/reports/preview');
    await openExport(device);
    await device.scrollToText('Counting records');
    await device.captureImmediately('loading');
    await device.failRequests('/reports/preview');
    await device.pressControl('Back', 'Export');
    await device.captureState('error', 'Try again');
    await device.restoreNetwork();
    await editResponses(device, `${backend.apiUrl}/reports/preview`, (preview) => ({
      ...preview,
      outstandingPhotoCount: 3,
    }));
    await device.scrollToText('still on other phones');
    await device.captureState('outstanding-photos');
  },

  async archive(device) {
    await openExport(device);
    await device.waitForText('are ready');
    await device.scrollToText('Original files');
    await device.captureState('row');
    await device.pressControl(/^Archive/);
    await device.captureState('sheet');
    await device.failRequests('/events/*/archive');
    await device.pressControl('Download and share');
    await device.captureState('error', 'The server is unavailable');
    await device.stallRequests('/events/*/archive');
    await device.pressControl('Download and share');
    await device.captureImmediately('downloading');
  },

  async report(device, { backend }) {
    await device.stallRequests('/reports/*-');
    await openExport(device);
    await device.pressControl('Create PDF');
    await device.waitForText('Exported by');
    await device.captureImmediately('waiting');
    await device.failRequests('/reports/*-');
    await device.goOffline();
    await device.captureState('unreachable', 'carries on without this phone');
    await device.restoreNetwork();
    await device.waitForText('Ready to share', { timeout: REPORT_TIMEOUT_MS });
    await device.captureState('ready');

    const outcomes = [
      ['running', RUNNING, 'Creating the report'],
      ['incomplete', INCOMPLETE, 'are missing'],
      ['failed', FAILED, 'The records are safe'],
      ['too-large', TOO_LARGE, 'Narrow the filters'],
    ];
    await device.pressControl('Back', 'Back', 'Reports');
    for (const [stateName, changes, expectedText] of outcomes) {
      await editResponses(device, `${backend.apiUrl}/reports/*-*`, (report) => ({
        ...report,
        ...changes,
      }));
      await device.pressControl(/Helen Carter/);
      await device.captureState(stateName, expectedText);
      await device.pressControl('Back');
    }
  },

  async 'report-list'(device, { backend }) {
    await openExport(device);
    await device.pressControl('Create PDF');
    await device.waitForText('Ready to share', { timeout: REPORT_TIMEOUT_MS });
    await device.page.reload();
    await editResponses(device, `${backend.apiUrl}/reports?*`, ([report]) =>
      [
        { ...RUNNING, format: 'pptx' },
        {},
        { ...INCOMPLETE, format: 'docx' },
        { ...FAILED, format: 'xlsx' },
      ].map((changes, index) => ({ ...report, ...changes, id: `${index}` })),
    );
    await device.pressControl('Reports');
    await device.captureState('populated', 'Ready, with gaps');
    await device.restoreNetwork();
    await device.goOffline();
    await device.captureState('offline', 'may be out of date');
  },
};

export default { deviceOptions: ADMINISTRATOR, scenes };
