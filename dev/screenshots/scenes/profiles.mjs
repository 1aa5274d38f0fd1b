import { DEPUTY_EMAIL } from '../seedEdgeCases.mjs';
import { AGENT, assignProfile, MANAGER, openEvent, VIEWER } from './steps.mjs';

async function visitAsProfile(device) {
  await device.captureState('projects', 'Rooftop Solar');
  await device.pressControl('Menu');
  await device.captureState('menu');
  await device.pressControl('Projects');
  await openEvent(device, /^Workshop walk-through/);
  await device.captureState('closed-event');
  await device.pressControl(/Cracked apron/);
  await device.captureState('record');
}

async function losePermission(device, { edgeCases: { administrator } }) {
  await device.pressControl('Menu', 'Members & permissions');
  await device.waitForText('Tom Reid');
  await assignProfile(administrator, DEPUTY_EMAIL, 'Viewer');
  await device.captureState('members', 'You don’t have access');
  await device.pressControl('Back', 'Projects');
  await device.captureState('projects', 'No projects yet');
}

const profileGroups = Object.entries({ manager: MANAGER, agent: AGENT, viewer: VIEWER }).map(
  ([name, deviceOptions]) => ({ deviceOptions, scenes: { [`profile-${name}`]: visitAsProfile } }),
);

export default [
  ...profileGroups,
  { deviceOptions: { email: DEPUTY_EMAIL }, scenes: { 'not-permitted': losePermission } },
];
