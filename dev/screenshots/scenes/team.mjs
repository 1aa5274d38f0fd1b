import { ADMINISTRATOR, captureRequestStates } from './steps.mjs';

const OPEN_MEMBERS = ['Menu', 'Members & permissions'];

const scenes = {
  async members(device) {
    await captureRequestStates(device, '/members', ...OPEN_MEMBERS);
    await device.captureState('populated', 'Priya Nair');
    await device.pressControl(/Priya Nair/);
    await device.captureState('member');
    await device.pressControl(/^Customize/);
    await device.captureState('customize');
    await device.pressControl(/^(Back|Close)$/, 'Remove from organization');
    await device.captureState('remove');
  },

  async invite(device) {
    await device.pressControl(...OPEN_MEMBERS, 'Invite people');
    await device.captureState('empty');
    await device.fillField('Email addresses', 'tom@example.com, agent@example.com, sam@example');
    await device.captureState('populated');
    await device.fillField('Email addresses', 'tom@example.com');
    await device.pressControl('Send 1 invite', /tom@example.com/);
    await device.captureState('pending', 'Resend invite');
  },

  async profiles(device) {
    await device.pressControl(...OPEN_MEMBERS, 'Profiles');
    await device.captureState('populated', 'Can do everything');
    await device.pressControl(/^Field agent/);
    await device.goOffline();
    await device.captureState('form-offline');
  },

  async settings(device) {
    await device.pressControl('Menu', 'Organization settings');
    await device.captureState('populated', 'Evidence categories');
    await device.pressControl(/^Time zone/);
    await device.captureState('time-zone');
  },

  async 'manage-terms'(device) {
    await captureRequestStates(device, '/terms/acceptances', 'Menu', 'Manage terms');
    await device.captureState('acceptances', 'members accepted');
    await device.pressControl('Write a new version');
    await device.captureState('editor');
    await device.pressControl('Preview');
    await device.captureState('preview');
  },
};

export default { deviceOptions: ADMINISTRATOR, scenes };
