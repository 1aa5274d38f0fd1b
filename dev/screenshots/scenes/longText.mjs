import { LONG_TEXT_EMAIL } from '../seedEdgeCases.mjs';

const OPEN_EVENT = [/^Estuary Crossing/, /^Underside inspection/];

const scenes = {
  async 'long-text'(device) {
    await device.captureState('projects', 'Department for');
    await device.pressControl(OPEN_EVENT[0]);
    await device.captureState('project');
    await device.pressControl(OPEN_EVENT[1]);
    await device.captureState('event');
    await device.pressControl(/Spalling/);
    await device.captureState('record');
    await device.pressControl('Edit');
    await device.captureState('editor');
    await device.pressControl('Close', 'Back', 'More actions', /^Deleted records/);
    await device.captureState('deleted-records');
    await device.pressControl(/Duplicate record/);
    await device.captureState('deleted-record');
  },

  async 'long-names'(device) {
    await device.pressControl('Map', /^Pin: /);
    await device.captureState('map');
    await device.pressControl('Menu');
    await device.captureState('menu');
    await device.pressControl('Members & permissions');
    await device.captureState('members', 'Tom Reid');
    await device.pressControl(/Maria Aparecida/);
    await device.captureState('member');
  },
};

export default { deviceOptions: { email: LONG_TEXT_EMAIL }, scenes };
