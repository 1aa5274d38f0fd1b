import { AGENT, captureQueryStates, openEvent, PIN_QUERY } from './steps.mjs';

// The server loads its English dictionary on the first request, which is slow in a debug build.
const SUGGESTION_TIMEOUT_MS = 90_000;
const DRAFT_WRITE_PATTERN = /INTO drafts/;
const SPEECH_ERRORS = [
  ['no-speech', 'Nothing was heard'],
  ['language-not-supported', 'Choose another language'],
  ['service-not-allowed', 'Dictation is turned off'],
  ['audio-capture', 'Dictation was interrupted'],
  ['network', 'The connection dropped'],
];

async function openEditor(device) {
  await openEvent(device);
  await device.pressControl('Add evidence');
}

async function closeSheet(device, controlName) {
  await device.pressControl(controlName);
  // A sheet has the dialog role only once it has faded in, but aria-modal from the start.
  await device.page.locator('[aria-modal=true]').waitFor({ state: 'detached' });
}

async function discardDraft(device) {
  await device.pressControl('Close');
  await closeSheet(device, 'Discard');
}

const scenes = {
  async 'editor-states'(device) {
    await openEvent(device);
    await captureQueryStates(
      device,
      { prefix: 'open', pattern: DRAFT_WRITE_PATTERN },
      'Add evidence',
    );
    await device.captureState('empty', '±4 m');
    await device.pressControl(/^Owner/);
    await device.captureState('owner-picker');
    await closeSheet(device, 'Close');
    await device.fillField('Title', 'Crack in the wall. '.repeat(12));
    await device.scrollToText('Add photo');
    await device.captureState('over-limit', 'Too long by');
    await device.failQueries(/INTO (drafts|evidence)/);
    await device.fillField('Title', 'Vertical crack at bay 4');
    await device.captureState('draft-error', 'couldn’t store your draft');
    await device.pressControl('Save');
    await device.captureState('save-error', 'couldn’t store the record');
    await device.pressControl('Close', 'Keep draft');
    await device.captureState('leave-error');
    await device.restoreQueries();
    await closeSheet(device, 'Discard');
  },

  async 'camera-failures'(device) {
    await openEditor(device);
    await device.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
    });
    await device.pressControl('Add photo');
    await device.captureImmediately('starting');
    await device.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Simulated', 'NotReadableError'));
    });
    await device.pressControl('Done', 'Add photo');
    await device.captureState('start', 'The camera didn’t start');
    await device.page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
    await device.pressControl('Try again');

    await device.failQueries(DRAFT_WRITE_PATTERN);
    await device.pressControl('Take photo');
    await device.captureState('storage', '1 photo couldn’t be stored');
    await device.restoreQueries();
    await device.pressControl('Done', 'Save');
    await device.captureState('storage-editor', 'Not saved');
    await device.stallQueries(DRAFT_WRITE_PATTERN);
    await device.pressControl('Try again');
    await device.captureImmediately('storing');
    await device.restoreQueries();

    await device.pressControl('Add photo');
    await device.page.evaluate(() => {
      HTMLCanvasElement.prototype.toDataURL = () => {
        throw new Error('Simulated');
      };
    });
    await device.page.getByRole('img', { name: '1 photo' }).locator('img').first().waitFor();
    await device.pressControl('Take photo');
    await device.captureState('shot', 'That photo wasn’t taken');
    await device.pressControl('Done');
    await discardDraft(device);
  },

  async 'camera-queue'(device) {
    await openEditor(device);
    await device.page.evaluate(() => (window.pinproof.camera.shotDelayMs = 60_000));
    await device.pressControl('Add photo', 'Flash: auto', 'Torch', 'Zoom');
    await device.pressControl('Take photo', 'Take photo');
    await device.captureImmediately('two-shots');
  },

  async dictation(device) {
    await openEditor(device);
    await device.pressControl('Dictate');
    await device.waitForText('Listening…');
    await device.page.evaluate(() =>
      window.pinproof.speech.emitResult('crack runs the full height of', { isFinal: false }),
    );
    await device.captureState('listening', 'crack runs');
    await device.pressControl(/^Dictation language/);
    await device.captureState('language-picker');
    await closeSheet(device, 'Close');
    for (const [errorCode, expectedText] of SPEECH_ERRORS) {
      await device.pressControl('Dictate');
      await device.waitForText('Listening…');
      await device.page.evaluate((code) => window.pinproof.speech.emitError(code), errorCode);
      await device.captureState(errorCode, expectedText);
    }
    await device.page.evaluate(() => (window.pinproof.speech.hasOfflineModel = false));
    await device.pressControl('Dictate');
    await device.captureState('missing-model', 'speech pack');
    await discardDraft(device);
  },

  async suggestion(device, { backend }) {
    await openEditor(device);
    await device.pressControl('Improve with AI');
    await device.scrollToText('Write at least');
    await device.captureState('too-short');
    await device.fillField('Description', 'um crack runs the the full height, about 4 mm wide');
    await device.pressControl('Improve with AI');
    await device.waitForText('Numbers and units', { timeout: SUGGESTION_TIMEOUT_MS });
    await device.captureState('populated');
    await closeSheet(device, 'Accept');
    await device.fillField('Description', 'The crack is 4 mm wide.');
    await device.pressControl('Improve with AI');
    await device.captureState('unchanged', 'This already reads well');

    await device.stallRequests('/ai/improve');
    await device.pressControl('Done', 'Improve with AI');
    await device.captureImmediately('loading');
    await device.failRequests('/ai/improve');
    await device.pressControl('Cancel', 'Improve with AI');
    await device.captureState('error', 'Try again');
    const json = { code: 'quota_exceeded', message: 'Simulated', fields: null, limit: null };
    await device.page.route(`${backend.apiUrl}/ai/improve`, (route) =>
      route.fulfill({ status: 429, json }),
    );
    await device.pressControl('Try again');
    await device.captureState('quota', 'available tomorrow');
    await device.restoreNetwork();
    await device.goOffline();
    await device.pressControl('Done', 'Improve with AI');
    await device.captureState('offline', 'Needs a connection');
    await closeSheet(device, 'Done');
    await discardDraft(device);
  },

  async editor(device) {
    await openEditor(device);
    await device.pressControl('Save');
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
    await device.pressControl('Remove photo');
    await device.captureState('remove-photo', 'Remove this photo?');
    await device.pressControl('Cancel');
    await closeSheet(device, 'Done');
    await device.pressControl('Close');
    await device.captureState('leave');
    await device.pressControl('Keep draft');
    await device.captureState('draft');
  },
};

async function capturePoorLocation(device) {
  const context = device.page.context();
  await context.setGeolocation(null);
  await openEditor(device);
  await device.waitForText('Finding your location');
  await device.captureImmediately('searching');
  await device.pressControl('Add photo');
  await device.captureState('camera', 'No GPS');
  await device.pressControl('Done');
  await device.captureState('not-found', 'left off the map');
  await context.setGeolocation({ latitude: 51.38742, longitude: 0.54318, accuracy: 140 });
  await device.pressControl('Find my location');
  await device.captureState('approximate', 'Approximate location');
}

async function denyPermissions(device) {
  await openEditor(device);
  await device.captureState('location', 'Open settings');
  await device.goOffline();
  await device.captureState('location-offline', 'once you are online');
  await device.restoreNetwork();
  await captureQueryStates(device, { prefix: 'pin-picker', pattern: PIN_QUERY }, 'Drop a pin');
  await device.captureState('pin-picker', 'Use this location');
  await device.goOffline();
  await device.captureState('pin-picker-offline', device.getString('map:picker.offlineMessage'));
  await device.restoreNetwork();
  await device.pressControl('Use this location');
  await device.captureState('manual-pin', 'Pin placed by hand');
  await device.pressControl('Add photo');
  await device.captureState('camera', 'Allow the camera');
  await device.page.evaluate(() => {
    window.pinproof.gallery.isPermissionGranted = false;
    window.pinproof.speech.isPermissionGranted = false;
  });
  await device.pressControl('Close', 'Gallery');
  await device.captureState('gallery', 'Allow your photos');
  await device.pressControl('Not now', 'Dictate');
  await device.captureState('microphone', 'Allow the microphone');
}

const largeTextScenes = Object.fromEntries(
  ['editor-states', 'camera-failures', 'dictation'].map((name) => [
    `large-text-${name}`,
    scenes[name],
  ]),
);

export default [
  { deviceOptions: AGENT, scenes },
  { deviceOptions: { ...AGENT, fontScale: 2 }, scenes: largeTextScenes },
  { deviceOptions: AGENT, scenes: { location: capturePoorLocation } },
  { deviceOptions: { ...AGENT, permissions: [] }, scenes: { denied: denyPermissions } },
];
