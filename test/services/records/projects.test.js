import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();
let device;
let projects;
let events;

beforeEach(async () => {
  device = await scenario.openDevice(scenario.administrator);
  ({ projects, events } = device.workspace);
});

const listProjectNames = async (filters) =>
  (await projects.listProjects(scenario.orgId, filters)).map((project) => project.name);

const createEvent = (fields) =>
  events.createEvent(scenario.projectId, {
    title: 'Night shift',
    startDate: '2026-01-09',
    ...fields,
  });

describe('projects', () => {
  it('are listed by name, archived ones last', async () => {
    await projects.createProject(scenario.orgId, { name: 'ward 7 roads' });
    const archivedId = await projects.createProject(scenario.orgId, { name: 'Airfield' });
    await projects.updateProject(archivedId, { status: 'archived' });

    expect(await listProjectNames()).toEqual(['Riverside Depot', 'ward 7 roads', 'Airfield']);
  });

  it('are found by client', async () => {
    await projects.createProject(scenario.orgId, { name: 'Substation', client: 'Regional Grid' });

    expect(await listProjectNames({ searchText: 'grid' })).toEqual(['Substation']);
  });

  it('of another organization are not listed', async () => {
    await projects.createProject('other-organization', { name: 'Substation' });

    expect(await listProjectNames()).toEqual(['Riverside Depot']);
  });

  it('have counts and a cover photo that exclude deleted records', async () => {
    const { eventId, projectId } = scenario;
    const evidenceId = await device.captureEvidence(eventId, { severity: 'high', photoCount: 1 });
    const deletedId = await device.captureEvidence(eventId, { severity: 'high', photoCount: 1 });
    await device.workspace.evidence.deleteEvidence(deletedId);

    expect(await projects.getProject(projectId)).toMatchObject({
      eventCount: 1,
      highSeverityCount: 1,
      coverPhoto: { evidenceId },
      lastSyncedAt: expect.any(String),
    });
  });

  it('store typed input as clean input', async () => {
    const id = await projects.createProject(scenario.orgId, { name: ' North\npier ', client: ' ' });

    expect(await projects.getProject(id)).toMatchObject({ name: 'North pier', client: null });
  });

  it('require a name', async () => {
    await expect(projects.createProject(scenario.orgId, { name: '' })).rejects.toMatchObject({
      fields: { name: 'required' },
    });
  });
});

describe('events', () => {
  it.each([
    [{ startDate: null }, { startDate: 'required' }],
    [{ startDate: '2026-02-30' }, { startDate: 'invalid' }],
    [{ endDate: '2026-01-08' }, { endDate: 'invalid' }],
  ])('refuse %j', async (changes, fields) => {
    await expect(createEvent(changes)).rejects.toMatchObject({ fields });
  });

  it('are listed open first, then assigned, then newest', async () => {
    await createEvent({ title: 'Closed', startDate: '2026-03-01', status: 'closed' });
    await createEvent({ title: 'Newest', startDate: '2026-02-01' });
    await createEvent({ title: 'Assigned', startDate: '2025-01-01', assigneeIds: [device.userId] });

    const titles = (await events.listEvents(scenario.projectId)).map((event) => event.title);

    expect(titles).toEqual(['Assigned', 'Newest', 'Retaining wall survey', 'Closed']);
  });

  it('return the one last worked in as the recent event', async () => {
    await createEvent();
    await device.captureEvidence(scenario.eventId);

    expect(await events.getRecentEvent(scenario.orgId)).toMatchObject({
      id: scenario.eventId,
      evidenceCount: 1,
      project: { name: 'Riverside Depot' },
    });
  });

  it('have no recent event when all are closed', async () => {
    await events.updateEvent(scenario.eventId, { status: 'closed' });

    expect(await events.getRecentEvent(scenario.orgId)).toBeNull();
  });
});
