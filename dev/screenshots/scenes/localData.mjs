import {
  captureQueryStates,
  EVIDENCE_LIST_QUERY,
  MANAGER,
  openEvent,
  openProject,
  PIN_QUERY,
} from './steps.mjs';

const PROJECT_QUERY = /AS event_count/;
const EVENT_LIST_QUERY = /events\.project_id = \$projectId/;
const EVENT_QUERY = /WHERE events\.id = \$id/;
const FINDING_LIST_QUERY = /FROM open_findings/;

const scenes = {
  async 'local-projects'(device) {
    await device.waitForText('City Works Department');
    await device.stallQueries(PROJECT_QUERY);
    await device.page.reload();
    await device.waitForText('Projects');
    await captureQueryStates(device, { prefix: 'list', pattern: PROJECT_QUERY });
    await device.waitForText('City Works Department');
    await captureQueryStates(device, { prefix: 'detail', pattern: PROJECT_QUERY }, /^Riverside/);
    await captureQueryStates(
      device,
      { prefix: 'findings', pattern: FINDING_LIST_QUERY },
      'Findings',
    );
    await captureQueryStates(device, { prefix: 'events', pattern: EVENT_LIST_QUERY }, 'Events');
    await device.pressControl('More actions');
    await captureQueryStates(device, { prefix: 'form', pattern: PROJECT_QUERY }, 'Edit project');
  },

  async 'local-events'(device) {
    await openProject(device);
    await device.waitForText('Workshop walk-through');
    await captureQueryStates(device, { prefix: 'detail', pattern: EVENT_QUERY }, /^Follow-up: /);
    await captureQueryStates(
      device,
      { prefix: 'evidence', pattern: EVIDENCE_LIST_QUERY },
      'Evidence',
    );
    await captureQueryStates(
      device,
      { prefix: 'checklist', pattern: FINDING_LIST_QUERY },
      'Checklist',
    );
    await device.pressControl('More actions');
    await captureQueryStates(device, { prefix: 'form', pattern: EVENT_QUERY }, 'Edit event');
  },

  async 'local-map'(device) {
    await device.waitForText('City Works Department');
    await captureQueryStates(device, { prefix: 'scope', pattern: PROJECT_QUERY }, 'Map');
    // The fault also fails the projects list, if a sync makes it reload.
    await device.page.reload();
    await openEvent(device);
    await device.waitForText('Drain cover displaced');
    await captureQueryStates(device, { prefix: 'pins', pattern: PIN_QUERY }, 'Map');
  },

  async crash(device) {
    await device.waitForText('City Works Department');
    // Rendering a project formats a plural, and the crash screen does not.
    await device.page.evaluate(() => {
      Intl.PluralRules.prototype.select = () => {
        throw new Error('Simulated render failure');
      };
    });
    await openProject(device);
    await device.waitForText('Something went wrong');
    // The unmounted stack navigator leaves the page's height fixed at that of the last window.
    await device.page.evaluate(() => document.documentElement.style.setProperty('--vh', '1vh'));
    await device.captureState('screen');
  },
};

export default { deviceOptions: MANAGER, scenes };
