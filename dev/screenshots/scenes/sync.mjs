import { CONTRACTOR_EMAIL } from '../seedEdgeCases.mjs';
import { MANAGER, openEvent } from './steps.mjs';

const OPEN_EVENT = [/^Estuary Crossing/, /^Deck survey/];

const contractorScenes = {
  async conflict(device, { edgeCases: { administrator, contractorRecord } }) {
    await device.pressControl(...OPEN_EVENT, /Loose handrail/, 'Edit');
    await device.goOffline();
    await device.fillField('Title', 'Loose handrail at pier 4');
    await device.pressControl('Save');
    await device.captureState('pending', 'Waiting to send');
    await administrator.updateRow('evidence', contractorRecord, {
      title: 'Handrail bolts missing',
    });
    await device.restoreNetwork();
    await device.captureState('record', 'Use my version');
  },

  async unsent(device, { edgeCases: { administrator, contractor, contractorEvent } }) {
    await device.pressControl(...OPEN_EVENT, 'Add evidence');
    await device.goOffline();
    await device.fillField('Title', 'Blocked deck drain');
    await device.pressControl('Add photo', 'Take photo', 'Done', 'Save');
    await device.captureState('event', 'Waiting to send');
    await administrator.updateRow('event', contractorEvent, { status: 'closed' });
    await device.restoreNetwork();
    await device.captureState('refused-event', 'Not sent');
    await device.pressControl(/Blocked deck drain/);
    await device.captureState('refused-record');
    await device.pressControl('Resolve');
    await device.captureState('sync-status');

    const sessions = await contractor.sendRequest('GET', '/me/sessions');
    const { id } = sessions.find(({ isCurrent }) => !isCurrent);
    await contractor.sendRequest('DELETE', `/me/sessions/${id}`);
    await device.page.reload();
    await device.captureState('locked', 'is safe on this phone');
    await device.pressControl('Use another account');
    await device.captureState('locked-sign-out');
  },
};

const managerScenes = {
  // Sync fails throughout, so the record never reaches the demo data of the other scenes.
  async 'pending-work'(device) {
    await openEvent(device);
    await device.waitForText('Drain cover displaced');
    await device.failRequests('/sync');
    await device.pressControl('Add evidence');
    await device.fillField('Title', 'Loose coping stone');
    await device.pressControl('Add photo', 'Take photo', 'Done', 'Save', 'Add evidence');
    await device.fillField('Title', 'Blocked weep hole');
    await device.pressControl('Close', 'Keep draft', 'Export');
    await device.captureState('export-blocked', 'hasn’t synced yet');
    await device.pressControl('Back', 'Back', 'Back', 'Menu');
    await device.captureState('menu', '2 items to send');
    await device.pressControl(/2 items to send/);
    await device.captureState('server-error', 'Something went wrong on the server');
    await device.goOffline();
    await device.captureState('offline', 'Offline');
    await device.pressControl('Back', 'Sign out');
    await device.captureState('sign-out');
    await device.pressControl('Cancel', 'Delete account');
    await device.captureState('delete-account', 'will be lost');
  },
};

export default [
  { deviceOptions: { email: CONTRACTOR_EMAIL }, scenes: contractorScenes },
  { deviceOptions: MANAGER, scenes: managerScenes },
];
