import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario({ pageSize: 5 });

const createServerEvidence = (eventId, count) =>
  Array.from({ length: count }, () => scenario.createServerRow('evidence', { eventId }));

const listProjects = () => scenario.device.workspace.projects.listProjects(scenario.orgId);
const setMemberIds = (projectId, memberIds) =>
  scenario.updateServerRow('project', projectId, { memberIds });

it("pulls another device's record on a live notification", async () => {
  const { device, eventId } = scenario;
  await device.connect();
  const [{ id }] = createServerEvidence(eventId, 1);

  await device.notifyChange();

  expect(await device.getEvidence(id)).toMatchObject({
    authorName: 'Morgan Hale',
    history: [{ action: 'create', userName: 'Morgan Hale' }],
  });
});

it('pulls the whole history of an old project that the user is added to', async () => {
  const projectId = scenario.createServerRow('project', { name: 'Old viaduct' }).id;
  createServerEvidence(scenario.createServerRow('event', { projectId }).id, 7);
  await scenario.device.syncOnce();
  setMemberIds(projectId, [scenario.agent.id]);

  await scenario.device.connect();

  expect(await scenario.device.workspace.projects.getProject(projectId)).toMatchObject({
    eventCount: 1,
    evidenceCount: 7,
  });
});

it('resumes an interrupted pull at the last stored page', async () => {
  const { server, device, eventId } = scenario;
  createServerEvidence(eventId, 7);
  server.failNext('disconnect', { skipCount: 1 });
  await device.syncOnce();
  await device.restart();

  await device.connect();

  const cursors = scenario.listRequests('POST /sync').map(({ body }) => body.cursor);
  expect(cursors[2]).toBe(cursors[1]);
  expect(await device.workspace.evidence.countEvidence(eventId)).toMatchObject({ total: 7 });
});

it('stores neither a page nor its cursor when the disk is full', async () => {
  const { server, device, eventId } = scenario;
  createServerEvidence(eventId, 2);
  const heldResponse = server.holdNextResponse('POST /sync');
  device.connect();
  await heldResponse.processed;
  device.adapters.sqlite.setDiskFull(true);
  heldResponse.release();
  await device.waitUntilIdle();
  device.adapters.sqlite.setDiskFull(false);

  await device.advanceClock(5_000);

  expect(device.adapters.crashReporter.errors.splice(0)).toHaveLength(1);
  expect(await device.workspace.evidence.countEvidence(eventId)).toMatchObject({ total: 2 });
});

it('delivers the directory and the own permissions', async () => {
  const { device, orgId } = scenario;
  const { directory } = device.workspace;

  expect(await directory.getOwnPermissions(orgId)).toEqual(['evidence.create', 'evidence.editOwn']);
  expect(await directory.listMembers(orgId)).toMatchObject([
    { displayName: 'Dana Reyes', profileName: 'Field agent' },
    { displayName: 'Morgan Hale', profileName: 'Administrator' },
  ]);
});

describe('losing access to a project', () => {
  it('removes its synced rows and files', async () => {
    const { device, projectId, eventId } = scenario;
    const id = await device.captureEvidence(eventId, { photoCount: 1 });
    await device.syncOnce();
    setMemberIds(projectId, []);

    await device.connect();

    expect(await listProjects()).toEqual([]);
    expect(await device.workspace.evidence.getEvidenceSummary(id)).toBeNull();
    expect(device.adapters.files.listPaths()).toEqual([]);
  });

  it('keeps the photos of a synced record that are not uploaded', async () => {
    const { server, device, projectId, eventId } = scenario;
    const id = await device.captureEvidence(eventId, { photoCount: 2 });
    server.failNext('disconnect', { route: 'PUT /photos/{id}' });
    await device.syncOnce();
    setMemberIds(projectId, []);

    await device.connect();
    await device.advanceClock(30_000);

    expect(await device.getEvidence(id)).toMatchObject({ syncState: 'error', photoCount: 2 });
    expect(device.adapters.files.listPaths()).toHaveLength(2);
  });

  it('keeps a draft with its event and project', async () => {
    const { device, projectId, eventId } = scenario;
    const draft = await device.workspace.drafts.openDraft({ eventId });
    await device.workspace.drafts.updateDraft(draft.id, { title: 'Half typed' });
    setMemberIds(projectId, []);

    await device.connect();

    expect(await device.workspace.drafts.listDrafts()).toMatchObject([{ id: draft.id }]);
    expect(await listProjects()).toMatchObject([{ isAccessible: false, eventCount: 1 }]);
  });

  it('removes the project once its unsent work is discarded', async () => {
    const { device, projectId, eventId } = scenario;
    const id = await device.captureEvidence(eventId);
    setMemberIds(projectId, []);
    await device.connect();

    await device.workspace.unsent.discardItem(id);
    await device.waitUntilIdle();

    expect(await listProjects()).toEqual([]);
  });

  it('removes the rows of an organization that the session no longer lists', async () => {
    const { server, device, orgId, agent } = scenario;
    server.removeMember(orgId, agent.id);

    device.workspace.sync.start([]);
    await device.waitUntilIdle();

    expect(await listProjects()).toEqual([]);
  });
});
