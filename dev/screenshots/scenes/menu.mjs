import { ADMINISTRATOR, captureRequestStates } from './steps.mjs';

const STATE_NAMES_BY_ROW = {
  'Terms of use': 'terms',
  'Change name': 'name',
  'Change password': 'password',
  'Delete account': 'delete-account',
  'Sign out': 'sign-out',
  'Switch or add': 'organizations',
  'Everything is sent': 'sync-status',
};

const scenes = {
  async menu(device) {
    await device.pressControl('Menu');
    await device.captureState('administrator', 'Everything is sent');
    for (const [label, stateName] of Object.entries(STATE_NAMES_BY_ROW)) {
      await device.pressControl(new RegExp(label));
      await device.captureState(stateName);
      await device.pressControl(/^(Back|Close)$/);
    }
    await device.pressControl('Terms of use', 'View PDF');
    await device.captureState('terms-pdf', 'Terms PDF');
  },

  async devices(device) {
    await captureRequestStates(device, '/me/sessions', 'Menu', 'Signed-in devices');
    await device.captureState('populated', 'Office PC');
  },
};

export default { deviceOptions: ADMINISTRATOR, scenes };
