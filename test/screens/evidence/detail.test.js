import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { setUpCaptureScenario } from '../../support/setUpCaptureScenario';

const scenario = setUpCaptureScenario();

const renderDetail = (evidenceId, options) =>
  scenario.renderScreen('EvidenceDetail', { evidenceId }, options);

const createSyncedRecord = async (fields) => {
  const evidenceId = await scenario.device.captureEvidence(scenario.eventId, fields);
  await scenario.device.syncOnce();
  return evidenceId;
};

describe('evidence detail', () => {
  it('shows the fields of a synced record', async () => {
    const location = { lat: 51.38738, lng: 0.54296, accuracyM: 5, locationSource: 'gps' };

    renderDetail(await createSyncedRecord({ ...location, severity: 'high', photoCount: 2 }));

    expect(await screen.findByRole('heading', { name: '1. Loose handrail' })).toBeVisible();
    expect(screen.getByText('High')).toBeVisible();
    expect(screen.getByText('51.38738, 0.54296')).toBeVisible();
    expect(screen.getByText('Captured by Dana Reyes')).toBeVisible();
    expect(screen.getByText('2 photos unchanged since capture')).toBeVisible();
  });

  it('flags a capture time from a wrong clock, beside the receipt time', async () => {
    renderDetail(await createSyncedRecord({ capturedAt: '2099-06-15T12:00:00.000Z' }));

    expect(await screen.findByText('This capture time can’t be right')).toBeVisible();
    expect(screen.getByText(/Jun 2099/)).toBeVisible();
    expect(screen.getByText(/^Received /)).toBeVisible();
  });

  it('flags a mocked location', async () => {
    const location = { lat: 48.8, lng: 2.3, locationSource: 'gps', isLocationMocked: true };

    renderDetail(await createSyncedRecord(location));

    expect(await screen.findByText('This location was simulated')).toBeVisible();
  });

  it('shows a viewer no edit or delete control', async () => {
    const { server, orgId, projectId, agent } = scenario;
    const viewer = server.registerUser({ displayName: 'Sam Ito' });
    server.addMember(orgId, viewer, 'Viewer');
    scenario.updateServerRow('project', projectId, { memberIds: [agent.id, viewer.id] });
    const evidenceId = await createSyncedRecord();

    renderDetail(evidenceId, { device: await scenario.openDevice(viewer) });

    await screen.findByText('1. Loose handrail');
    expect(screen.queryByRole('button', { name: /Edit|More actions/ })).toBeNull();
  });

  it('deletes a record after confirmation', async () => {
    renderDetail(await createSyncedRecord());

    await pressButton('More actions');
    await pressButton('Delete record');
    await pressButton('Delete');

    expect(await screen.findByText('This record is deleted')).toBeVisible();
    expect(await scenario.listRecords()).toEqual([]);
  });

  it('restores a deleted record', async () => {
    const evidenceId = await createSyncedRecord();
    await scenario.device.workspace.evidence.deleteEvidence(evidenceId);
    renderDetail(evidenceId);

    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
    expect(await scenario.listRecords()).toHaveLength(1);
  });

  it('steps to the next record of the event', async () => {
    await createSyncedRecord({ title: 'Blocked gully' });
    renderDetail(await createSyncedRecord());

    await pressButton('Next record');

    expect(await screen.findByText('1. Blocked gully')).toBeVisible();
  });

  it('gives the reason for a refusal', async () => {
    scenario.updateServerRow('event', scenario.eventId, { status: 'closed' });

    renderDetail(await createSyncedRecord());

    expect(await screen.findByRole('alert', { name: /This event is closed/ })).toBeVisible();
  });

  it('names the photo, not the record, when only its upload failed', async () => {
    scenario.server.failNext('payload_too_large', { route: 'PUT /photos/{id}' });

    renderDetail(await createSyncedRecord({ photoCount: 1 }));

    expect(await screen.findByText('A photo couldn’t be sent')).toBeVisible();
  });

  it('pages through photos with buttons in the viewer', async () => {
    renderDetail(await createSyncedRecord({ photoCount: 2 }));

    await pressButton('Photo 1 of 2');
    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  });

  it('says in the viewer that the last photo has been removed', async () => {
    const evidenceId = await createSyncedRecord({ photoCount: 1 });
    scenario.renderScreen('PhotoViewer', { evidenceId, initialIndex: 0 });
    await screen.findByRole('heading', { name: 'Photo 1 of 1' });
    const [{ id: photoId }] = scenario.listServerRows('photo');

    scenario.updateServerRow('photo', photoId, { deleted: true });
    await scenario.device.syncOnce();

    expect(await screen.findByText('This photo isn’t available')).toBeVisible();
  });
});

describe('a conflict', () => {
  const renderConflict = async () => {
    const evidenceId = await createSyncedRecord();
    await scenario.device.editEvidence(evidenceId, { title: 'Broken handrail' });
    scenario.updateServerRow('evidence', evidenceId, { title: 'Rusty handrail' });
    await scenario.device.syncOnce();
    renderDetail(evidenceId);
  };

  it('shows both versions', async () => {
    await renderConflict();

    expect(await screen.findByText('Edited elsewhere')).toBeVisible();
    expect(screen.getByLabelText('Current version: Rusty handrail')).toBeVisible();
    expect(screen.getByLabelText('Your version: Broken handrail')).toBeVisible();
  });

  it('is resolved with the local version', async () => {
    await renderConflict();

    await pressButton('Use my version');

    expect(await screen.findByRole('heading', { name: '1. Broken handrail' })).toBeVisible();
    expect(screen.queryByText('Edited elsewhere')).toBeNull();
  });
});
