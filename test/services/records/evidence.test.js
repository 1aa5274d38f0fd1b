import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();
let evidence;
let ids;

beforeEach(async () => {
  const { device, eventId } = scenario;
  ({ evidence } = device.workspace);
  const location = { lat: 51.4, lng: 0.5, accuracyM: 5, locationSource: 'gps' };
  ids = {
    crack: await device.captureEvidence(eventId, {
      title: 'Crack',
      severity: 'high',
      category: 'Structure',
      ...location,
    }),
    leak: await device.captureEvidence(eventId, {
      title: 'Leak',
      description: 'Infiltração junto ao pilar, 100% húmido',
      severity: 'low',
      category: 'Drainage',
    }),
    spalling: await device.captureEvidence(eventId, { title: 'Spalling', category: 'Structure' }),
  };
});

const listTitles = async (filters) =>
  (await evidence.listEvidence(scenario.eventId, filters)).items.map((item) => item.title);

it.each([
  [{}, ['Spalling', 'Leak', 'Crack']],
  [{ severity: 'high' }, ['Crack']],
  [{ category: 'Structure' }, ['Spalling', 'Crack']],
  [{ searchText: ' PILAR infiltracao' }, ['Leak']],
  [{ searchText: '%' }, ['Leak']],
  [{ searchText: "' OR 1 = 1" }, []],
])('lists records matching %j, newest first', async (filters, expectedTitles) => {
  expect(await listTitles(filters)).toEqual(expectedTitles);
});

it.each([
  [2, true],
  [3, false],
])('with limit %i, hasMore is %s', async (limit, expectedHasMore) => {
  const { items, hasMore } = await evidence.listEvidence(scenario.eventId, { limit });

  expect(items).toHaveLength(limit);
  expect(hasMore).toBe(expectedHasMore);
});

it('keeps the counts current through edits, deletions and sync', async () => {
  await evidence.updateEvidence(ids.spalling, { severity: 'medium' });
  await evidence.deleteEvidence(ids.leak);

  await scenario.device.connect();

  expect(await evidence.countEvidence(scenario.eventId)).toEqual({
    total: 2,
    high: 1,
    medium: 1,
    low: 0,
    deleted: 1,
    categories: [{ name: 'Structure', count: 2 }],
  });
});

it('lists a deleted record only among the deleted', async () => {
  await evidence.deleteEvidence(ids.leak);

  expect(await listTitles()).toEqual(['Spalling', 'Crack']);
  expect(await listTitles({ deleted: true })).toEqual(['Leak']);
});

it('links the previous and next record in list order', async () => {
  expect(await evidence.getEvidence(ids.leak)).toMatchObject({
    previousId: ids.spalling,
    nextId: ids.crack,
  });
});

it('pins only located records and counts the others', async () => {
  expect(await evidence.listMapPins({ projectId: scenario.projectId })).toMatchObject({
    pins: [{ id: ids.crack, lat: 51.4, lng: 0.5, severity: 'high' }],
    unlocatedCount: 2,
  });
});

it('counts uploaded photos while others are pending', async () => {
  const { server, device, eventId } = scenario;
  const id = await device.captureEvidence(eventId, { photoCount: 3 });
  server.failAll('disconnect', { route: 'PUT /photos/{id}', skipCount: 1 });

  await device.connect();

  expect(await evidence.getEvidenceSummary(id)).toMatchObject({
    syncState: 'pending',
    photoCount: 3,
    uploadedPhotoCount: 1,
  });
});

it('counts unsent work per event', async () => {
  const { device, projectId } = scenario;
  const fields = { title: 'Night shift', startDate: '2026-01-09' };
  const eventId = await device.workspace.events.createEvent(projectId, fields);
  await device.captureEvidence(eventId, { photoCount: 2 });

  expect(await device.workspace.unsent.countUnsent({ eventId })).toEqual({
    totalCount: 1,
    errorCount: 0,
    draftCount: 0,
    photoCount: 2,
  });
});
