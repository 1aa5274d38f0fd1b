import { DEMO_PASSWORD } from '../../seed/demoUsers.mjs';
import { ADMINISTRATOR, captureQueryStates, captureRequestStates } from './steps.mjs';

const STATE_NAMES_BY_ROW = {
  'Terms of use': 'terms',
  'Change name': 'name',
  'Change password': 'password',
  'Delete account': 'delete-account',
  'Sign out': 'sign-out',
  'Everything is sent': 'sync-status',
};

const scenes = {
  async menu(device) {
    await device.pressControl('Menu');
    await device.captureState('administrator', 'Everything is sent');
    await device.scrollToText('Delete account');
    await device.captureState('account-rows');
    for (const [label, stateName] of Object.entries(STATE_NAMES_BY_ROW)) {
      await device.pressControl(new RegExp(label));
      await device.captureState(stateName);
      await device.pressControl(/^(Back|Close)$/);
    }
    await device.pressControl(/Switch or add/);
    await device.captureState('organizations');
    await device.pressControl('Join or create another');
    await device.captureState('add-organization', 'Add an organization');
    await device.pressControl('Back');
    await device.goOffline();
    await device.scrollToText('Not connected');
    await device.captureState('offline');
  },

  async 'account-errors'(device) {
    await device.pressControl('Menu', 'Change password');
    await device.fillField('Current password', `not ${DEMO_PASSWORD}`);
    await device.fillField('New password', 'a new passphrase');
    await device.pressControl('Save');
    await device.captureState('wrong-password', 'isn’t your current password');
    await device.pressControl('Back');
    await device.captureState('discard-changes', 'Discard your changes?');
    await device.pressControl('Discard changes', 'Delete account');
    await device.pressControl('Delete my account', 'Delete for good');
    await device.captureState('last-administrator', 'needs an administrator');
    await device.pressControl('Cancel', 'Back', 'Change name');
    await device.goOffline();
    await device.fillField('Your name', 'Helen Carter-Jones');
    await device.pressControl('Save');
    await device.captureState('save-failed', 'Needs a connection');
  },

  async 'terms-pdf'(device) {
    await captureRequestStates(device, '/terms/*/pdf', 'Menu', 'Terms of use', 'View PDF');
    await device.page.locator('canvas').first().waitFor();
    await device.captureState('populated');
  },

  async devices(device) {
    await captureRequestStates(device, '/me/sessions', 'Menu', 'Signed-in devices');
    await device.captureState('populated', 'Office PC');
    await device.pressControl('Sign out Office PC');
    await device.captureState('sign-out');
    await device.pressControl('Cancel');
    await device.goOffline();
    await device.captureState('offline', 'Changes need a connection');
  },
};

// The PDF is downloaded once, so the unreadable copy needs a device of its own.
async function captureTermsFailures(device, { backend }) {
  await device.pressControl('Menu');
  await device.waitForText('Everything is sent');
  await captureQueryStates(device, { prefix: 'text', pattern: /FROM cache/ }, /Terms of use/);
  await device.page.route(`${backend.apiUrl}/terms/*/pdf`, (route) =>
    route.fulfill({ contentType: 'application/pdf', body: 'Not a PDF' }),
  );
  await device.pressControl('View PDF');
  await device.captureState('viewer-error', 'This PDF can’t be shown here');
}

export default [
  { deviceOptions: ADMINISTRATOR, scenes },
  { deviceOptions: ADMINISTRATOR, scenes: { 'terms-failure': captureTermsFailures } },
];
