import { ADMINISTRATOR, captureRequestStates, openEvent } from './steps.mjs';

const REPORT_TIMEOUT_MS = 90_000;

const scenes = {
  reports: (device) => captureRequestStates(device, '/reports', 'Reports'),

  async templates(device) {
    await captureRequestStates(device, '/templates', 'Menu', 'Report templates');
    await device.captureState('populated', 'Default');
    await device.pressControl('New template');
    await device.captureState('branding');
    await device.pressControl('Fields');
    await device.captureState('fields');
  },

  async export(device) {
    await openEvent(device);
    await device.pressControl('Export');
    await device.waitForText('Standard');
    await device.captureState('ready', 'are ready');
    await device.pressControl(/^Dates/);
    await device.captureState('dates');
    await device.pressControl('Close');
    await device.scrollToText('Original files');
    await device.captureState('archive-row');
    await device.pressControl(/^Archive/);
    await device.captureState('archive');
    await device.pressControl('Close');
    await device.goOffline();
    await device.scrollToText('Needs a connection');
    await device.captureState('offline');
  },

  async report(device) {
    await openEvent(device);
    await device.stallRequests('/reports/*-');
    await device.pressControl('Export', 'Create PDF');
    await device.waitForText('You can leave this screen');
    await device.captureImmediately('waiting');
    await device.page.reload();
    await device.restoreNetwork();
    await device.pressControl('Reports');
    await device.waitForText(/^Ready$/, { timeout: REPORT_TIMEOUT_MS });
    await device.captureState('list');
    await device.pressControl(/Retaining wall survey/);
    await device.captureState('ready', 'Ready to share');
  },

  async 'failed-report'(device, { backend }) {
    await device.page.route(`${backend.apiUrl}/reports/*-*`, async (route) => {
      const report = await (await route.fetch()).json();
      await route.fulfill({ json: { ...report, status: 'failed', errorCode: 'internal_error' } });
    });
    await openEvent(device);
    await device.pressControl('Export', 'Create PDF');
    await device.captureState('error', 'The report wasn’t created');
  },
};

export default { deviceOptions: ADMINISTRATOR, scenes };
