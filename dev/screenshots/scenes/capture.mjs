import { AGENT, openEvent } from './steps.mjs';

// The server loads its English dictionary on the first request, which is slow in a debug build.
const SUGGESTION_TIMEOUT_MS = 90_000;

const scenes = {
  async editor(device) {
    await openEvent(device);
    await device.pressControl('Add evidence', 'Save');
    await device.captureState('invalid');
    await device.pressControl('Add photo', 'Take photo', 'Take photo');
    await device.page.getByRole('img', { name: '2 photos' }).locator('img').first().waitFor();
    await device.captureState('camera');
    await device.pressControl('Done', 'Structure', 'High');
    await device.fillField('Title', 'Vertical crack at bay 4');
    await device.fillField('Description', 'um crack runs the the full height, about 4 mm wide');
    await device.captureState('populated');
    await device.pressControl('Photo 1 of 2');
    await device.captureState('photo');
    await device.pressControl('Done', 'Dictate');
    await device.captureState('dictating', 'Listening…');
    await device.pressControl('Stop dictating', 'Improve with AI');
    await device.waitForText('Numbers and units', { timeout: SUGGESTION_TIMEOUT_MS });
    await device.captureState('suggestion');
    await device.goOffline();
    await device.pressControl('Discard', 'Improve with AI');
    await device.captureState('suggestion-offline', 'Needs a connection');
    await device.pressControl('Close');
    await device.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await device.pressControl('Close');
    await device.captureState('leave');
    await device.pressControl('Keep draft');
    await device.captureState('draft');
  },
};

async function denyPermissions(device) {
  await openEvent(device);
  await device.pressControl('Add evidence');
  await device.captureState('location', 'Open settings');
  await device.pressControl('Drop a pin');
  await device.captureState('pin-picker', 'Use this location');
  await device.pressControl('Use this location', 'Add photo');
  await device.captureState('camera', 'Allow the camera');
  await device.page.evaluate(() => (window.pinproof.speech.isPermissionGranted = false));
  await device.pressControl('Close', 'Dictate');
  await device.captureState('microphone', 'Allow the microphone');
}

export default [
  { deviceOptions: AGENT, scenes },
  { deviceOptions: { ...AGENT, permissions: [] }, scenes: { denied: denyPermissions } },
];
