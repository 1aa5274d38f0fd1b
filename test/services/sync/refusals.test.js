import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();

const setEventStatus = (status) => scenario.updateServerRow('event', scenario.eventId, { status });
const updateProject = (changes) => scenario.updateServerRow('project', scenario.projectId, changes);
const setProfile = (name) => scenario.server.addMember(scenario.orgId, scenario.agent, name);
const createOtherEvent = () =>
  scenario.createServerRow('event', { projectId: scenario.projectId }).id;

describe.each([
  {
    change: 'the event is closed',
    errorCode: 'event_closed',
    revokeAccess: () => setEventStatus('closed'),
    grantAccess: () => setEventStatus('open'),
  },
  {
    change: 'the project is archived',
    errorCode: 'project_archived',
    revokeAccess: () => updateProject({ status: 'archived' }),
    grantAccess: () => updateProject({ status: 'active' }),
  },
  {
    change: 'the user is taken off the project',
    errorCode: 'permission_denied',
    revokeAccess: () => updateProject({ memberIds: [] }),
    grantAccess: () => updateProject({ memberIds: [scenario.agent.id] }),
  },
  {
    change: 'the user becomes a viewer',
    errorCode: 'permission_denied',
    revokeAccess: () => setProfile('Viewer'),
    grantAccess: () => setProfile('Field agent'),
  },
  {
    change: 'the member is removed',
    errorCode: 'membership_required',
    revokeAccess: () => scenario.server.removeMember(scenario.orgId, scenario.agent.id),
    grantAccess: () => setProfile('Field agent'),
  },
])('when $change while the device is offline', ({ errorCode, revokeAccess, grantAccess }) => {
  let id;

  beforeEach(async () => {
    const fields = { description: 'Rebar exposed', photoCount: 2 };
    id = await scenario.device.captureEvidence(scenario.eventId, fields);
    revokeAccess();
    await scenario.device.syncOnce();
  });

  it('marks the record with the reason and keeps its text and photos', async () => {
    expect(await scenario.device.getEvidence(id)).toMatchObject({
      syncState: 'error',
      errorCode,
      description: 'Rebar exposed',
      photoCount: 2,
    });
    expect(scenario.device.adapters.files.listPaths()).toHaveLength(2);
  });

  it('syncs the record and its photos when access returns', async () => {
    grantAccess();

    await scenario.device.connect();

    expect(await scenario.device.getEvidence(id)).toMatchObject({
      syncState: 'synced',
      uploadedPhotoCount: 2,
    });
  });
});

it('syncs four of five records when the second is refused', async () => {
  const { device, eventId } = scenario;
  const openEventId = createOtherEvent();
  await device.syncOnce();
  for (const targetId of [openEventId, eventId, openEventId, openEventId, openEventId]) {
    await device.captureEvidence(targetId);
  }
  setEventStatus('closed');

  await device.connect();

  expect(scenario.listServerRows('evidence')).toHaveLength(4);
  expect(await device.workspace.unsent.countUnsent()).toMatchObject({
    totalCount: 1,
    errorCount: 1,
  });
});

it('does not resend a refused mutation while nothing has changed', async () => {
  const { device, eventId } = scenario;
  await device.captureEvidence(eventId);
  setEventStatus('closed');
  await device.connect();

  await device.workspace.sync.syncNow();

  expect(scenario.listRequests('POST /sync').at(-1).body.mutations).toEqual([]);
});

it('replaces a mutation with invalid data when the user corrects it', async () => {
  const { server, device, eventId } = scenario;
  const handleSync = server.routes['POST /sync'];
  server.routes['POST /sync'] = (request) => {
    const mutations = request.body.mutations.map((mutation) => ({
      ...mutation,
      data: { ...mutation.data, title: mutation.data.title?.replace('Invalid', '\u0000') },
    }));
    return handleSync({ ...request, body: { ...request.body, mutations } });
  };
  const id = await device.captureEvidence(eventId, { title: 'Invalid', photoCount: 1 });
  await device.connect();

  await device.editEvidence(id, { title: 'Corrected' });
  await device.waitUntilIdle();

  expect(await device.getEvidence(id)).toMatchObject({ title: 'Corrected', syncState: 'synced' });
});

describe('an event created offline is refused', () => {
  let device;
  let refusedEventId;
  let id;

  beforeEach(async () => {
    ({ device } = scenario);
    const fields = { title: 'Night shift', startDate: '2026-01-09' };
    refusedEventId = await device.workspace.events.createEvent(scenario.projectId, fields);
    id = await device.captureEvidence(refusedEventId, { photoCount: 1 });
    await device.connect();
  });

  it('lists the event and its waiting record with their reasons', async () => {
    expect(await device.workspace.unsent.listUnsent()).toMatchObject([
      { entity: 'event', errorCode: 'permission_denied', canMove: false },
      {
        entity: 'evidence',
        errorCode: 'parent_missing',
        parentTitle: 'Night shift',
        canMove: true,
      },
    ]);
  });

  it('syncs the record and its photo once it is moved to another event', async () => {
    await device.workspace.unsent.moveEvidence(id, scenario.eventId);
    await device.waitUntilIdle();

    expect(await device.getEvidence(id)).toMatchObject({
      eventId: scenario.eventId,
      syncState: 'synced',
      uploadedPhotoCount: 1,
    });
  });

  it('syncs both when the user gains the permission', async () => {
    setProfile('Manager');

    await device.notifyChange();

    expect(await device.workspace.unsent.listUnsent()).toEqual([]);
  });

  it('deletes the record and its file when the event is discarded', async () => {
    await device.workspace.unsent.discardItem(refusedEventId);

    expect(await device.workspace.unsent.countUnsent()).toMatchObject({ totalCount: 0 });
    expect(device.adapters.files.listPaths()).toEqual([]);
  });
});

describe('discarding an accepted photo whose upload failed', () => {
  let id;

  beforeEach(async () => {
    const { server, device, eventId } = scenario;
    id = await device.captureEvidence(eventId, { photoCount: 1 });
    server.failNext('invalid_image', { route: 'PUT /photos/{id}' });
    await device.connect();
  });

  it('deletes it on the server, so that it is not outstanding', async () => {
    await scenario.device.workspace.unsent.discardItem(id);
    await scenario.device.waitUntilIdle();

    expect(scenario.listServerRows('photo')).toMatchObject([{ deleted: true }]);
  });

  it('queues nothing for a project that the user has left', async () => {
    updateProject({ memberIds: [] });
    await scenario.device.notifyChange();

    await scenario.device.workspace.unsent.discardItem(id);

    expect(await scenario.device.workspace.unsent.listUnsent()).toEqual([]);
  });
});

describe('an accepted record', () => {
  let id;

  beforeEach(async () => {
    id = await scenario.device.captureEvidence(scenario.eventId, { title: 'Sent', photoCount: 1 });
    await scenario.device.syncOnce();
  });

  it('cannot move to another event', async () => {
    const { device } = scenario;
    const otherEventId = createOtherEvent();
    await device.syncOnce();

    await expect(device.workspace.unsent.moveEvidence(id, otherEventId)).rejects.toMatchObject({
      fields: { eventId: 'invalid' },
    });
  });

  it('returns to the newest server copy when its refused edit is discarded', async () => {
    const { device } = scenario;
    await device.workspace.drafts.openDraft({ evidenceId: id });
    await device.addPhoto(id);
    await device.workspace.drafts.saveDraft(id, { title: 'Refused' });
    scenario.updateServerRow('evidence', id, { title: 'Reviewed' });
    setEventStatus('closed');
    await device.syncOnce();

    await device.workspace.unsent.discardItem(id);

    expect(await device.getEvidence(id)).toMatchObject({
      title: 'Reviewed',
      syncState: 'synced',
      photoCount: 1,
    });
    expect(device.adapters.files.listPaths()).toHaveLength(1);
  });

  it('keeps its open draft savable when an unsent photo is discarded', async () => {
    const { device } = scenario;
    const { drafts, unsent } = device.workspace;
    await drafts.openDraft({ evidenceId: id });
    const photoId = await device.addPhoto(id);
    await drafts.saveDraft(id);
    await drafts.openDraft({ evidenceId: id });
    await drafts.updatePhoto(id, photoId, { caption: 'North face' });

    await unsent.discardItem(id);
    await drafts.saveDraft(id, { title: 'Edited' });

    expect(await device.getEvidence(id)).toMatchObject({ title: 'Edited', photoCount: 1 });
  });

  it('keeps an edit pending when the whole request is refused', async () => {
    const { server, device } = scenario;
    server.failAll('payload_too_large');
    await device.editEvidence(id, { title: 'Edited' });

    await device.connect();

    expect(await device.getEvidence(id)).toMatchObject({ syncState: 'pending' });
  });
});
