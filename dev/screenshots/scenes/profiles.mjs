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

export default Object.entries({ manager: MANAGER, agent: AGENT, viewer: VIEWER }).map(
  ([name, deviceOptions]) => ({ deviceOptions, scenes: { [`profile-${name}`]: visitAsProfile } }),
);
