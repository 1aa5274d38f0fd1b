import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario({ pageSize: 3 });

const createBackup = () => scenario.server.createBackup(scenario.orgId);

it("resends the user's record and photo that the backup lacks", async () => {
  const { device, eventId } = scenario;
  const restoreBackup = createBackup();
  const id = await device.captureEvidence(eventId, { photoCount: 1 });
  await device.syncOnce();
  restoreBackup();

  await device.connect();

  expect(scenario.listServerRows('evidence')).toMatchObject([{ id }]);
  expect(scenario.listServerRows('photo')).toMatchObject([{ uploadedAt: expect.any(String) }]);
});

it('resends a lost project and event before their record', async () => {
  const device = await scenario.openDevice(scenario.administrator);
  const { projects, events } = device.workspace;
  const restoreBackup = createBackup();
  const projectId = await projects.createProject(scenario.orgId, { name: 'New pier' });
  const eventId = await events.createEvent(projectId, { title: 'Dive', startDate: '2026-01-09' });
  await device.captureEvidence(eventId);
  await device.syncOnce();
  restoreBackup();

  await device.connect();

  expect(scenario.listServerRows('evidence')).toMatchObject([{ projectId, eventId }]);
});

it('uploads a photo again whose metadata is in the backup and whose file is not', async () => {
  const { server, device, eventId } = scenario;
  await device.captureEvidence(eventId, { photoCount: 1 });
  server.failNext('disconnect', { route: 'PUT /photos/{id}' });
  await device.connect();
  const restoreBackup = createBackup();
  await device.advanceClock(30_000);
  restoreBackup();

  await device.notifyChange();

  expect(scenario.listServerRows('photo')).toMatchObject([{ uploadedAt: expect.any(String) }]);
});

it('sends an edit that was queued for a lost record', async () => {
  const { device, eventId } = scenario;
  const restoreBackup = createBackup();
  const id = await device.captureEvidence(eventId);
  await device.syncOnce();
  await device.editEvidence(id, { title: 'Edited offline' });
  restoreBackup();

  await device.connect();

  expect(scenario.listServerRows('evidence')).toMatchObject([{ title: 'Edited offline' }]);
});

it("shows no conflict for the user's restored record that someone else has edited", async () => {
  const { device, eventId } = scenario;
  const id = await device.captureEvidence(eventId);
  await device.syncOnce();
  const restoreBackup = createBackup();
  restoreBackup();
  scenario.updateServerRow('evidence', id, { title: 'Reviewed' });

  await device.connect();

  expect(await device.getEvidence(id)).toMatchObject({ title: 'Reviewed', hasConflict: false });
});

it.each([
  ['one edit', ['Mine']],
  ['two edits', ['First', 'Mine']],
])(
  "does not overwrite a photo's later caption with %s that the restore undid",
  async (_, captions) => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId, { photoCount: 1 });
    await device.syncOnce();
    const [{ id: photoId }] = scenario.listServerRows('photo');
    const restoreBackup = createBackup();
    for (const caption of captions) {
      await device.workspace.drafts.openDraft({ evidenceId: id });
      await device.workspace.drafts.updatePhoto(id, photoId, { caption });
      await device.workspace.drafts.saveDraft(id);
      await device.syncOnce();
    }
    restoreBackup();
    scenario.updateServerRow('photo', photoId, { caption: 'Theirs' });

    await device.connect();

    expect(await device.workspace.conflicts.listPhotoConflicts(id)).toMatchObject([
      { current: { caption: 'Theirs' }, local: { caption: 'Mine' } },
    ]);
  },
);

it("keeps another user's lost record without resending it", async () => {
  const { device, eventId } = scenario;
  const restoreBackup = createBackup();
  const { id } = scenario.createServerRow('evidence', { eventId });
  await device.syncOnce();
  restoreBackup();

  await device.connect();

  expect(await device.getEvidence(id)).toMatchObject({ id });
  expect(scenario.listServerRows('evidence')).toEqual([]);
});

it("resends a photo on another user's lost record once its author has resent it", async () => {
  const { device, eventId } = scenario;
  const reviewerDevice = await scenario.openDevice(scenario.administrator);
  const restoreBackup = createBackup();
  const id = await device.captureEvidence(eventId);
  await device.syncOnce();
  await reviewerDevice.connect();
  await reviewerDevice.workspace.drafts.openDraft({ evidenceId: id });
  await reviewerDevice.addPhoto(id);
  await reviewerDevice.workspace.drafts.saveDraft(id);
  await reviewerDevice.waitUntilIdle();
  restoreBackup();
  await reviewerDevice.notifyChange();
  await device.syncOnce();

  await reviewerDevice.notifyChange();

  expect(scenario.listServerRows('photo')).toMatchObject([{ uploadedAt: expect.any(String) }]);
});

it('keeps a project that the restore made invisible', async () => {
  const { device, agent } = scenario;
  const restoreBackup = createBackup();
  const { id } = scenario.createServerRow('project', { memberIds: [agent.id] });
  await device.syncOnce();
  restoreBackup();

  await device.connect();

  expect(await device.workspace.projects.getProject(id)).toMatchObject({ id });
});

it('completes after a restart in the middle of the pull', async () => {
  const { server, device, eventId } = scenario;
  scenario.createServerRow('evidence', { eventId });
  const restoreBackup = createBackup();
  await device.captureEvidence(eventId);
  await device.syncOnce();
  restoreBackup();
  server.failNext('disconnect', { skipCount: 1 });
  await device.syncOnce();
  await device.restart();

  await device.connect();

  expect(scenario.listServerRows('evidence')).toHaveLength(2);
});

describe("a backup that predates the user's membership", () => {
  let id;

  beforeEach(async () => {
    const { server, device, orgId, agent, eventId } = scenario;
    const restoreBackup = createBackup();
    id = await device.captureEvidence(eventId, { photoCount: 1 });
    await device.syncOnce();
    restoreBackup();
    server.removeMember(orgId, agent.id);
    await device.syncOnce();
    await device.syncOnce();
  });

  it('deletes no record or photo', async () => {
    expect(await scenario.device.getEvidence(id)).toMatchObject({ photoCount: 1 });
    expect(scenario.device.adapters.files.listPaths()).toHaveLength(1);
  });

  it('receives the record and photo once the user rejoins', async () => {
    scenario.server.addMember(scenario.orgId, scenario.agent, 'Field agent');

    await scenario.device.connect();

    expect(scenario.listServerRows('photo')).toMatchObject([
      { evidenceId: id, uploadedAt: expect.any(String) },
    ]);
  });
});

describe('an edit that the restore undid', () => {
  let id;

  beforeEach(async () => {
    const { device, eventId } = scenario;
    id = await device.captureEvidence(eventId);
    await device.syncOnce();
    const restoreBackup = createBackup();
    await device.editEvidence(id, { title: 'Edited after the backup' });
    await device.syncOnce();
    restoreBackup();
  });

  it('is sent again', async () => {
    await scenario.device.connect();

    expect(scenario.listServerRows('evidence')).toMatchObject([
      { title: 'Edited after the backup' },
    ]);
  });

  it('becomes a conflict if the record was edited after the restore', async () => {
    scenario.updateServerRow('evidence', id, { title: 'Edited after the restore' });

    await scenario.device.connect();

    expect(await scenario.device.getEvidence(id)).toMatchObject({
      title: 'Edited after the restore',
      conflict: { localData: { title: 'Edited after the backup' } },
    });
  });

  it('becomes a conflict if later edits have passed its version', async () => {
    scenario.updateServerRow('evidence', id, { severity: 'low' });
    scenario.updateServerRow('evidence', id, { severity: 'high' });

    await scenario.device.connect();

    expect(await scenario.device.getEvidence(id)).toMatchObject({
      severity: 'high',
      conflict: { localData: { title: 'Edited after the backup' } },
    });
  });
});
