import { DEPUTY_EMAIL } from '../seedEdgeCases.mjs';
import { AGENT, MANAGER, openEvent, VIEWER } from './steps.mjs';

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
  const members = await administrator.sendRequest('GET', '/members');
  const profiles = await administrator.sendRequest('GET', '/profiles');
  const { id } = members.find(({ email }) => email === DEPUTY_EMAIL);
  const profileId = profiles.find(({ name }) => name === 'Viewer').id;
  await administrator.sendRequest('PATCH', `/members/${id}`, { profileId });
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
