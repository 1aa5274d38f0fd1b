import { buildUpdateMutation } from '../../support/mutations.mjs';
import { CONTRACTOR_EMAIL } from '../seedEdgeCases.mjs';

const OPEN_EVENT = [/^Estuary Crossing/, /^Deck survey/];

const scenes = {
  async conflict(device, { edgeCases: { administrator, contractorRecord } }) {
    await device.pressControl(...OPEN_EVENT, /Loose handrail/, 'Edit');
    await device.goOffline();
    await device.fillField('Title', 'Loose handrail at pier 4');
    await device.pressControl('Save');
    await device.captureState('pending', 'Waiting to send');
    await administrator.sendMutation(
      buildUpdateMutation('evidence', contractorRecord, { title: 'Handrail bolts missing' }),
    );
    await device.restoreNetwork();
    await device.captureState('record', 'Use my version');
  },

  async unsent(device, { edgeCases: { administrator, contractor, contractorEvent } }) {
    await device.pressControl(...OPEN_EVENT, 'Add evidence');
    await device.goOffline();
    await device.fillField('Title', 'Blocked deck drain');
    await device.pressControl('Add photo', 'Take photo', 'Done', 'Save');
    await device.captureState('event', 'Waiting to send');
    await administrator.sendMutation(
      buildUpdateMutation('event', contractorEvent, { status: 'closed' }),
    );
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
    await device.captureState('locked', 'Sign in again');
  },
};

export default { deviceOptions: { email: CONTRACTOR_EMAIL }, scenes };
