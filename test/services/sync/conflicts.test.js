import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();
let id;

beforeEach(async () => {
  id = await scenario.device.captureEvidence(scenario.eventId, { title: 'Original' });
  await scenario.device.syncOnce();
});

const editOnServer = (title) => scenario.updateServerRow('evidence', id, { title });

const listLosingTitles = async () => {
  const { history } = await scenario.device.getEvidence(id);
  return history.filter((entry) => entry.isConflict).map((entry) => entry.diff.title.after);
};

const createConflict = async () => {
  await scenario.device.editEvidence(id, { title: 'Mine' });
  editOnServer('Theirs');
  await scenario.device.connect();
};

it('keeps the server copy and offers the losing edit', async () => {
  await createConflict();

  expect(await scenario.device.getEvidence(id)).toMatchObject({
    title: 'Theirs',
    syncState: 'synced',
    hasConflict: true,
    conflict: { localData: { title: 'Mine' }, changedFields: ['title'] },
  });
});

it('makes both of two queued edits conflicts', async () => {
  const { device } = scenario;
  await device.editEvidence(id, { title: 'First' });
  await device.editEvidence(id, { title: 'Second' });
  editOnServer('Theirs');

  await device.connect();

  expect(scenario.listServerRows('evidence')).toMatchObject([{ title: 'Theirs', version: 2 }]);
  expect(await listLosingTitles()).toEqual(['Second', 'First']);
});

it('sends the losing edit again for "Use my version"', async () => {
  const { device } = scenario;
  await createConflict();

  await device.workspace.conflicts.applyLocalVersion(id);
  await device.waitUntilIdle();

  expect(scenario.listServerRows('evidence')).toMatchObject([{ title: 'Mine', version: 3 }]);
  expect(await device.getEvidence(id)).toMatchObject({ hasConflict: false });
});

it('keeps the losing edit in the history after a dismissal', async () => {
  await createConflict();

  await scenario.device.workspace.conflicts.dismissConflict(id);

  expect(await scenario.device.getEvidence(id)).toMatchObject({ title: 'Theirs', conflict: null });
  expect(await listLosingTitles()).toEqual(['Mine']);
});

it('shows no conflict when both devices made the same edit', async () => {
  await scenario.device.editEvidence(id, { title: 'Same' });
  editOnServer('Same');

  await scenario.device.connect();

  expect(await scenario.device.getEvidence(id)).toMatchObject({ hasConflict: false });
});

it('bases a draft on the version from when editing began', async () => {
  const { device } = scenario;
  await device.workspace.drafts.openDraft({ evidenceId: id });
  editOnServer('Theirs');
  await device.connect();

  await device.workspace.drafts.saveDraft(id, { title: 'Mine' });
  await device.waitUntilIdle();

  expect(await device.getEvidence(id)).toMatchObject({ title: 'Theirs', hasConflict: true });
});

it('does not let an edit on top of a stale edit overwrite the other device', async () => {
  const { device } = scenario;
  await device.workspace.drafts.openDraft({ evidenceId: id });
  editOnServer('Theirs');
  await device.syncOnce();
  await device.workspace.drafts.saveDraft(id, { title: 'Mine' });
  await device.editEvidence(id, { severity: 'high' });

  await device.connect();

  expect(scenario.listServerRows('evidence')).toMatchObject([{ title: 'Theirs', version: 2 }]);
});

it("has no conflict when the device's own edit syncs while a draft is open", async () => {
  const { device } = scenario;
  await device.editEvidence(id, { title: 'First' });
  await device.workspace.drafts.openDraft({ evidenceId: id });
  await device.connect();

  await device.workspace.drafts.saveDraft(id, { title: 'Second' });
  await device.waitUntilIdle();

  expect(await device.getEvidence(id)).toMatchObject({ title: 'Second', hasConflict: false });
});

it('has no conflict between two edits that were queued during a server restore', async () => {
  const { server, device, orgId } = scenario;
  await device.editEvidence(id, { title: 'First' });
  await device.editEvidence(id, { title: 'Second' });
  const restoreBackup = server.createBackup(orgId);
  restoreBackup();

  await device.connect();

  expect(await device.getEvidence(id)).toMatchObject({ title: 'Second', hasConflict: false });
});

it('has no conflict when only a photo was added', async () => {
  const { device } = scenario;
  await device.workspace.drafts.openDraft({ evidenceId: id });
  await device.addPhoto(id);
  await device.workspace.drafts.saveDraft(id);
  editOnServer('Theirs');

  await device.connect();

  expect(await device.getEvidence(id)).toMatchObject({
    title: 'Theirs',
    hasConflict: false,
    uploadedPhotoCount: 1,
  });
});

it('offers the losing edit of an event', async () => {
  const { eventId } = scenario;
  const device = await scenario.openDevice(scenario.administrator);
  await device.workspace.events.updateEvent(eventId, { title: 'Mine' });
  scenario.updateServerRow('event', eventId, { title: 'Theirs' });

  await device.connect();

  expect(await device.workspace.conflicts.getConflict(eventId)).toMatchObject({
    entity: 'event',
    localData: { title: 'Mine' },
  });
});

describe('a conflict of a photo', () => {
  let evidenceId;
  let photoId;

  /** Saves `editDraft` on the device, and lets `serverChanges` arrive first. */
  const createPhotoConflict = async (editDraft, serverChanges) => {
    const { drafts } = scenario.device.workspace;
    await drafts.openDraft({ evidenceId });
    await editDraft(drafts);
    await drafts.saveDraft(evidenceId);
    scenario.updateServerRow('photo', photoId, serverChanges);
    await scenario.device.syncOnce();
  };
  const editCaption = (drafts) => drafts.updatePhoto(evidenceId, photoId, { caption: 'Mine' });
  const removePhoto = (drafts) => drafts.removePhoto(evidenceId, photoId);
  const listConflicts = () => scenario.device.workspace.conflicts.listPhotoConflicts(evidenceId);

  beforeEach(async () => {
    evidenceId = await scenario.device.captureEvidence(scenario.eventId, { photoCount: 1 });
    await scenario.device.connect();
    [{ id: photoId }] = scenario.listServerRows('photo');
  });

  it('offers a losing caption', async () => {
    await createPhotoConflict(editCaption, { caption: 'Theirs' });

    expect(await scenario.device.getEvidence(evidenceId)).toMatchObject({ hasConflict: true });
    expect(await listConflicts()).toMatchObject([
      { current: { caption: 'Theirs' }, local: { caption: 'Mine' } },
    ]);
  });

  it('sends a losing caption again on request', async () => {
    await createPhotoConflict(editCaption, { caption: 'Theirs' });

    await scenario.device.workspace.conflicts.applyLocalVersion(photoId);
    await scenario.device.syncOnce();

    expect(scenario.listServerRows('photo')).toMatchObject([{ caption: 'Mine' }]);
  });

  it('offers a losing removal', async () => {
    await createPhotoConflict(removePhoto, { caption: 'Theirs' });

    expect(await listConflicts()).toMatchObject([
      { current: { deleted: false }, local: { deleted: true } },
    ]);
  });

  it('offers nothing when both devices removed it', async () => {
    await createPhotoConflict(removePhoto, { caption: 'Theirs', deleted: true });

    expect(await listConflicts()).toEqual([]);
  });
});
