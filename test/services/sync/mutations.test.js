import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();

const loseNextSyncResponse = async () => {
  scenario.server.failNext('lostResponse', { route: 'POST /sync' });
  await scenario.device.syncOnce();
};

const listAuditActions = () => scenario.listServerRows('auditEntry').map(({ action }) => action);

const listSentEntities = () =>
  scenario
    .listRequests('POST /sync')
    .map(({ body }) => body.mutations.map(({ entity }) => entity))
    .filter((entities) => entities.length > 0);

describe('sending', () => {
  it('keeps a record saved offline as pending', async () => {
    const { device, eventId } = scenario;

    const id = await device.captureEvidence(eventId, { photoCount: 2 });

    expect(await device.getEvidence(id)).toMatchObject({
      syncState: 'pending',
      recordNumber: null,
      photoCount: 2,
      uploadedPhotoCount: 0,
    });
  });

  it('marks the record synced and its photos done after reconnecting', async () => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId, { photoCount: 2 });

    await device.connect();

    expect(await device.getEvidence(id)).toMatchObject({
      syncState: 'synced',
      recordNumber: 1,
      photos: [{ uploadState: 'done' }, { uploadState: 'done' }],
    });
  });

  it('sends a record as soon as it is saved while connected', async () => {
    const { device, eventId } = scenario;
    await device.connect();

    await device.captureEvidence(eventId, { title: 'Open manhole' });
    await device.waitUntilIdle();

    expect(scenario.listServerRows('evidence')).toMatchObject([{ title: 'Open manhole' }]);
  });

  it("sends a record's photos with it and its next edit in a later request", async () => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId, { photoCount: 2 });
    await device.editEvidence(id, { title: 'Edited' });

    await device.connect();

    expect(listSentEntities()).toEqual([['evidence', 'photo', 'photo'], ['evidence']]);
  });

  it('ends a full batch between records', async () => {
    const { device, eventId } = scenario;
    for (let index = 0; index < 3; index += 1) {
      await device.captureEvidence(eventId, { photoCount: 50 });
    }

    await device.connect();

    expect(listSentEntities().map((entities) => entities.length)).toEqual([102, 51]);
  });

  it('ends a batch when its text is large', async () => {
    const { device, eventId } = scenario;
    for (let index = 0; index < 50; index += 1) {
      await device.captureEvidence(eventId, { description: 'x'.repeat(5_000) });
    }

    await device.connect();

    expect(listSentEntities().map((entities) => entities.length)).toEqual([38, 12]);
  });

  it('sends edits before the archiving that followed them', async () => {
    const device = await scenario.openDevice(scenario.administrator);
    const id = await device.captureEvidence(scenario.eventId);
    await device.editEvidence(id, { title: 'Edited' });
    await device.workspace.projects.updateProject(scenario.projectId, { status: 'archived' });

    await device.connect();

    expect(await device.getEvidence(id)).toMatchObject({ title: 'Edited', syncState: 'synced' });
  });

  it('syncs text with U+0000 and an unpaired surrogate, cleaned, with its batch', async () => {
    const { device, eventId } = scenario;
    await device.captureEvidence(eventId, { description: 'Crack\u0000 \ud83d4 mm 🧱' });
    await device.captureEvidence(eventId, { description: 'Spalling' });

    await device.connect();

    expect(scenario.listServerRows('evidence')).toMatchObject([
      { description: 'Crack 4 mm 🧱' },
      { description: 'Spalling' },
    ]);
  });

  it('sends the original text of an accepted suggestion', async () => {
    const { device, eventId } = scenario;
    const fields = { description: 'Crack.', aiImproved: true, aiOriginalText: 'um crack' };
    await device.captureEvidence(eventId, fields);

    await device.connect();

    expect(listAuditActions()).toEqual(['create', 'aiAccept']);
  });

  it('sends unsent work of an organization that is not started', async () => {
    const { device, eventId } = scenario;
    await device.captureEvidence(eventId, { photoCount: 1 });

    device.workspace.sync.start([]);
    await device.waitUntilIdle();

    expect(await device.workspace.unsent.listUnsent()).toEqual([]);
  });
});

describe('a lost response', () => {
  it('resends the identical mutation after a restart', async () => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId);
    await loseNextSyncResponse();
    await device.editEvidence(id, { title: 'Edited' });
    await device.restart();

    await device.connect();

    const [firstRequest, secondRequest] = scenario.listRequests('POST /sync');
    expect(secondRequest.body.mutations).toEqual(firstRequest.body.mutations);
  });

  it('to a creation causes no duplicate or conflict when the user edits again', async () => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId);
    await loseNextSyncResponse();
    await device.editEvidence(id, { title: 'Edited' });

    await device.connect();

    expect(scenario.listServerRows('evidence')).toMatchObject([{ title: 'Edited', version: 2 }]);
    expect(listAuditActions()).toEqual(['create', 'edit']);
    expect(await device.getEvidence(id)).toMatchObject({ syncState: 'synced', hasConflict: false });
  });

  it('to an edit records one audit entry per change', async () => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId);
    await device.syncOnce();
    await device.editEvidence(id, { title: 'First edit' });
    await loseNextSyncResponse();
    await device.editEvidence(id, { title: 'Second edit' });

    await device.connect();

    expect(listAuditActions()).toEqual(['create', 'edit', 'edit']);
    expect(await device.getEvidence(id)).toMatchObject({
      title: 'Second edit',
      hasConflict: false,
    });
  });

  it('to a deletion lets the user restore the record', async () => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId);
    await device.syncOnce();
    await device.workspace.evidence.deleteEvidence(id);
    await loseNextSyncResponse();
    await device.workspace.evidence.restoreEvidence(id);

    await device.connect();

    expect(listAuditActions()).toEqual(['create', 'delete', 'restore']);
  });

  it("does not let the replayed result replace another device's later edit", async () => {
    const { device, eventId } = scenario;
    const id = await device.captureEvidence(eventId);
    await loseNextSyncResponse();
    scenario.updateServerRow('evidence', id, { title: 'Reviewed' });

    await device.connect();

    expect(await device.getEvidence(id)).toMatchObject({ title: 'Reviewed', version: 2 });
  });
});

describe('an edit while the record is in flight', () => {
  const editDuringRequest = async () => {
    const { server, device, eventId } = scenario;
    const id = await device.captureEvidence(eventId);
    const heldResponse = server.holdNextResponse('POST /sync');
    device.connect();
    await heldResponse.processed;
    await device.editEvidence(id, { title: 'Newer text' });
    return { id, release: heldResponse.release };
  };

  it('stays pending after the first request is answered', async () => {
    const { server, device } = scenario;
    const { id, release } = await editDuringRequest();
    server.failAll('disconnect');

    release();
    await device.waitUntilIdle();

    expect(await device.getEvidence(id)).toMatchObject({
      title: 'Newer text',
      syncState: 'pending',
      recordNumber: 1,
    });
  });

  it('then syncs without a conflict', async () => {
    const { id, release } = await editDuringRequest();

    release();
    await scenario.device.waitUntilIdle();

    expect(await scenario.device.getEvidence(id)).toMatchObject({
      title: 'Newer text',
      syncState: 'synced',
      hasConflict: false,
    });
  });
});
