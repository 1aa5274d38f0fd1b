import { FOUNDER_EMAIL } from '../seedEdgeCases.mjs';
import { assignProfile } from './steps.mjs';

const scenes = {
  async 'first-project'(device) {
    await device.captureState('no-projects', 'No projects yet');
    await device.pressControl('Map');
    await device.captureState('map', 'Evidence from your projects');
    await device.pressControl('Projects', 'New project', 'Create project');
    await device.captureState('invalid', 'Fill this in.');
    await device.fillField('Project name', 'Quay Wall');
    await device.pressControl('Close');
    await device.captureState('discard', 'Discard your changes?');
    await device.pressControl('Keep editing', 'Create project');
    await device.captureState('no-events', 'No events yet');
    await device.pressControl('Findings');
    await device.captureState('no-findings', 'No open findings');
    await device.pressControl('Events', 'Add event');
    await device.fillField('Event title', 'Low-tide inspection');
    await device.captureState('event-form');
    await device.pressControl(/^Assigned agents/);
    await device.captureState('assignees', 'Administrator');
    await device.pressControl('Done', 'Create event');
    await device.captureState('no-evidence', 'No evidence yet');
    await device.pressControl('Map');
    await device.captureState('no-pins', 'Nothing on the map yet');
    await device.pressControl('Reports');
    await device.captureState('no-reports', 'No reports yet');
  },

  async 'project-conflict'(device, { edgeCases: { founder, surveyor } }) {
    const project = await founder.createRow('project', { name: 'Fish Market' });
    await device.pressControl(/^Fish Market/, 'More actions', 'Edit project');
    await device.goOffline();
    await device.fillField('Client', 'Port Authority');
    await device.pressControl('Save');
    const changes = { client: 'Harbour Trust', memberIds: [surveyor.user.id] };
    await founder.updateRow('project', project, changes);
    await device.restoreNetwork();
    await device.captureState('notice', 'Someone else changed this first');
    await device.pressControl('Review');
    await device.captureState('sheet', 'Port Authority');
    await device.pressControl('Close', 'Back');
    await device.captureState('list', 'Edited elsewhere');
  },

  async 'event-conflict'(device, { edgeCases: { founder } }) {
    const project = await founder.createRow('project', { name: 'Lock Gates' });
    const event = await founder.createRow('event', { projectId: project.id, title: 'Dive' });
    await device.pressControl(/^Lock Gates/, /^Dive/, 'More actions', 'Edit event');
    await device.goOffline();
    await device.fillField('Event title', 'Dive survey of the outer gates');
    await device.pressControl('Save');
    await founder.updateRow('event', event, { title: 'Dive survey', endDate: '2026-01-12' });
    await device.restoreNetwork();
    await device.captureState('notice', 'Someone else changed this first');
    await device.pressControl('Review');
    await device.captureState('sheet', 'outer gates');
  },

  async 'event-refused'(device, { edgeCases: { founder } }) {
    const project = await founder.createRow('project', { name: 'Slipway' });
    await device.pressControl(/^Slipway/, 'Add event');
    await device.goOffline();
    await device.fillField('Event title', 'Winch house');
    await device.pressControl('Create event');
    await device.captureState('offline', 'No evidence yet');
    await founder.updateRow('project', project, { status: 'archived' });
    await device.restoreNetwork();
    await device.captureState('notice', 'Not sent');
    await device.pressControl('Back', 'Back');
    await device.scrollToText('1 not sent');
    await device.captureState('projects');
  },

  async 'project-access'(device, { edgeCases: { founder, surveyor } }) {
    await founder.createRow('project', { name: 'Breakwater' });
    await device.pressControl(/^Breakwater/);
    await device.waitForText('No events yet');
    await assignProfile(surveyor, FOUNDER_EMAIL, 'Viewer');
    await device.captureState('unavailable', 'This project isn’t available');
  },
};

export default { deviceOptions: { email: FOUNDER_EMAIL }, scenes };
