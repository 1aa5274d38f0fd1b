import { AGENT, MANAGER, openEvent, openProject } from './steps.mjs';

const scenes = {
  async projects(device) {
    await device.page
      .getByRole('button', { name: /^Rooftop/ })
      .locator('img')
      .waitFor();
    await device.captureState('populated');
    await device.goOffline();
    await device.fillField('Search projects', 'airport');
    await device.captureState('no-match-offline', 'No matching projects');
    await device.pressControl('Clear search', /^Rooftop Solar/);
    await device.captureState('archived');
  },

  async project(device) {
    await openProject(device);
    await device.captureState('events', 'Workshop walk-through');
    await device.pressControl('Findings');
    await device.captureState('findings');
    await device.pressControl(/^Overdue/);
    await device.captureState('overdue');
    await device.pressControl('Map');
    await device.captureState('map');
    await device.pressControl('Events', /^\d members$/);
    await device.captureState('about', 'Priya Nair');
    await device.pressControl('Close', 'More actions');
    await device.captureState('menu');
    await device.pressControl('Archive project');
    await device.captureState('archive');
    await device.pressControl('Cancel', 'More actions', 'Edit project');
    await device.captureState('form', 'Marcus Webb');
    await device.pressControl(/^Members/);
    await device.captureState('members');
  },

  async event(device) {
    await openEvent(device);
    await device.captureState('evidence', 'Drain cover displaced');
    await device.pressControl(/^\d agents?$/);
    await device.captureState('agents', 'Priya Nair');
    await device.pressControl('Close', 'Search and filter', 'Category');
    await device.captureState('categories');
    await device.pressControl(/Structure/);
    await device.captureState('filtered');
    await device.fillField('Search evidence', 'asbestos');
    await device.captureState('no-match', 'No matching records');
    await device.pressControl('Map');
    await device.captureState('map');
    await device.pressControl('Reports');
    await device.captureState('reports');
    await device.pressControl('More actions');
    await device.captureState('menu');
    await device.pressControl('Close event');
    await device.captureState('close');
    await device.pressControl('Cancel', 'More actions', 'Edit event');
    await device.captureState('form');
  },

  async map(device) {
    await device.pressControl('Map', /^Pin: /);
    await device.captureState('pin');
    await device.pressControl(/All events/);
    await device.captureState('scope');
    await device.pressControl('Close', /^Pin: /, 'Show as a list');
    await device.captureState('list', 'Show the map');
    await device.goOffline();
    await device.captureState('offline', 'Map unavailable offline');
  },

  async 'follow-up'(device) {
    await openEvent(device, /^Workshop walk-through/);
    await device.captureState('earlier-event');
    await device.pressControl('More actions', /^Start follow-up/);
    await device.captureState('form');
    await device.page.reload();
    await openEvent(device, /^Follow-up: .*Assigned/);
    await device.captureState('checklist', '1 of 4 re-inspected');
    await device.pressControl(/^Re-inspect Rust/);
    await device.captureState('camera', 'Earlier photo');
    await device.pressControl('Take photo', 'Done');
    await device.captureState('editor');
    await device.pressControl(/^Owner/);
    await device.captureState('owner', 'Priya Nair');
  },
};

async function denyLocation(device) {
  await device.pressControl('Map', 'Go to my location');
  await device.captureState('sheet', 'Location is off for Pinproof');
}

async function visitMapWithoutKeys(device) {
  await device.pressControl('Map');
  await device.captureState('list', 'Drain cover displaced');
}

export default [
  { deviceOptions: MANAGER, scenes },
  { deviceOptions: { ...AGENT, permissions: [] }, scenes: { 'map-denied': denyLocation } },
  {
    deviceOptions: { ...AGENT, hasMapKeys: false },
    scenes: { 'map-without-keys': visitMapWithoutKeys },
  },
];
