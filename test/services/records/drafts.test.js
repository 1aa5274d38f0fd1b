import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const GPS_FIX = { lat: 51.38742, lng: 0.54318, accuracyM: 4, locationSource: 'gps' };
const MANUAL_PIN = { lat: 51.4, lng: 0.5, accuracyM: null, locationSource: 'manual' };

const scenario = setUpSyncScenario();
let device;
let drafts;
let id;

beforeEach(async () => {
  ({ device } = scenario);
  ({ drafts } = device.workspace);
  ({ id } = await drafts.openDraft({ eventId: scenario.eventId }));
});

describe('a new record', () => {
  it('is listed as unsent once while it is being saved', async () => {
    await drafts.updateDraft(id, { title: 'Crack' });
    const listAfterQueuedReads = async (readCount) => {
      for (let index = 0; index < readCount; index += 1) await drafts.getDraft(id);
      return device.workspace.unsent.listUnsent();
    };

    // Each getDraft is one turn of the database queue, so the save meets each list at another stage.
    const lists = Promise.all([0, 1, 2, 3].map(listAfterQueuedReads));
    await drafts.getDraft(id);
    await drafts.getDraft(id);
    await drafts.saveDraft(id);

    expect((await lists).map((items) => items.length)).toEqual([1, 1, 1, 1]);
  });

  it('is offered whole after the process ends', async () => {
    await drafts.updateDraft(id, { description: 'Crack runs the ' });
    await device.addPhoto(id);
    await device.addPhoto(id);

    await device.restart();

    const [draft] = await device.workspace.drafts.listDrafts({ orgId: scenario.orgId });
    expect(draft.fields.description).toBe('Crack runs the ');
    expect(draft.photos.map((photo) => photo.localPath)).toEqual(device.adapters.files.listPaths());
    expect(draft.photos).toHaveLength(2);
  });

  it('is not listed when it has only a GPS fix and a preset category', async () => {
    const draft = await drafts.openDraft({
      eventId: scenario.eventId,
      fields: { category: 'Paving' },
    });

    await drafts.updateDraft(draft.id, GPS_FIX);

    expect(await drafts.listDrafts()).toEqual([]);
  });

  it('opens as an edit of its record when it is resumed after being saved', async () => {
    await drafts.saveDraft(id, { title: 'Crack' });

    const draft = await drafts.openDraft({ eventId: scenario.eventId, draftId: id });

    expect(draft).toMatchObject({ id, isNew: false, fields: { title: 'Crack' } });
  });

  it('includes a photo that was still being imported when Save was pressed', async () => {
    await Promise.all([device.addPhoto(id), drafts.saveDraft(id, { title: 'Crack' })]);

    expect(await device.getEvidence(id)).toMatchObject({ photoCount: 1, hasDraft: false });
  });

  it('ignores a GPS fix that arrives after saving', async () => {
    await drafts.saveDraft(id, { title: 'Crack' });

    expect(await drafts.updateDraft(id, GPS_FIX)).toBeNull();
    expect(await device.getEvidence(id)).toMatchObject({ locationSource: 'none', lat: null });
  });

  it.each([
    [{ title: ' \n' }, { title: 'required' }],
    [{ title: 'x'.repeat(121) }, { title: 'too_long' }],
    [{ title: 'Crack', description: 'x'.repeat(5_001) }, { description: 'too_long' }],
    [{ title: 'Crack', ...GPS_FIX, lat: 91 }, { lat: 'invalid' }],
  ])('refuses invalid fields and keeps them in the draft (case %#)', async (changes, fields) => {
    await drafts.updateDraft(id, changes);

    await expect(drafts.saveDraft(id)).rejects.toMatchObject({ code: 'validation_failed', fields });
    expect((await drafts.getDraft(id)).fields).toMatchObject(changes);
  });

  it('saves nothing when a caption is too long', async () => {
    await drafts.updatePhoto(id, await device.addPhoto(id), { caption: 'x'.repeat(201) });

    await expect(drafts.saveDraft(id, { title: 'Crack' })).rejects.toMatchObject({
      fields: { caption: 'too_long' },
    });
    expect(await device.getEvidence(id)).toBeNull();
  });

  it('refuses the 51st photo', async () => {
    await Promise.all(Array.from({ length: 50 }, () => device.addPhoto(id)));

    await expect(device.addPhoto(id)).rejects.toMatchObject({
      limit: { name: 'max_photos_per_record', value: 50 },
    });
  });

  it('refuses a photo over 20 MB and keeps no file', async () => {
    await expect(device.addPhoto(id, new Uint8Array(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'limit_exceeded',
    });
    expect(device.adapters.files.listPaths()).toEqual([]);
  });

  it('deletes the file of a removed photo', async () => {
    await drafts.removePhoto(id, await device.addPhoto(id));

    expect(device.adapters.files.listPaths()).toEqual([]);
  });

  it('deletes its files when it is discarded', async () => {
    await device.addPhoto(id);

    await drafts.discardDraft(id);

    expect(device.adapters.files.listPaths()).toEqual([]);
  });
});

describe('a full disk', () => {
  beforeEach(() => drafts.updateDraft(id, { title: 'Crack' }));

  it('rejects a photo whose file cannot be written, and keeps the text', async () => {
    device.adapters.files.setDiskFull(true);

    await expect(device.addPhoto(id)).rejects.toThrow('ENOSPC');
    expect(await drafts.getDraft(id)).toMatchObject({ fields: { title: 'Crack' }, photos: [] });
  });

  it('rejects a save, keeps the draft and queues nothing', async () => {
    await device.addPhoto(id);
    device.adapters.sqlite.setDiskFull(true);

    await expect(drafts.saveDraft(id)).rejects.toThrow('disk is full');
    expect(await device.workspace.unsent.listUnsent()).toMatchObject([
      { entity: 'draft', title: 'Crack', photoCount: 1 },
    ]);
  });

  it('saves the text on screen once there is space again', async () => {
    device.adapters.sqlite.setDiskFull(true);
    await expect(drafts.updateDraft(id, { title: 'Crack, 4 mm' })).rejects.toThrow();
    device.adapters.sqlite.setDiskFull(false);

    await drafts.saveDraft(id, { title: 'Crack, 4 mm' });

    expect(await device.getEvidence(id)).toMatchObject({ title: 'Crack, 4 mm' });
  });
});

describe('editing a record', () => {
  const openSavedRecord = async (fields) => {
    const photoId = await device.addPhoto(id);
    await drafts.saveDraft(id, { title: 'Crack', ...fields });
    await device.syncOnce();
    await drafts.openDraft({ evidenceId: id });
    return photoId;
  };

  it('resumes its draft and leaves the record unchanged until saved', async () => {
    await openSavedRecord();
    await drafts.updateDraft(id, { title: 'Crack at bay' });

    const draft = await drafts.openDraft({ evidenceId: id });

    expect(draft.fields.title).toBe('Crack at bay');
    expect(await device.getEvidence(id)).toMatchObject({ title: 'Crack', hasDraft: true });
  });

  it('queues nothing when nothing changed', async () => {
    await openSavedRecord();

    await drafts.saveDraft(id, { title: ' Crack ' });

    expect(await device.getEvidence(id)).toMatchObject({ syncState: 'synced' });
  });

  it.each([
    ['a new GPS fix', { ...GPS_FIX, lat: 10 }],
    ['a manual pin', MANUAL_PIN],
  ])('does not replace a GPS location with %s', async (_, location) => {
    await openSavedRecord(GPS_FIX);

    await drafts.saveDraft(id, location);

    expect(await device.getEvidence(id)).toMatchObject(GPS_FIX);
  });

  it('accepts a manual pin when it has no location', async () => {
    await openSavedRecord();

    await drafts.saveDraft(id, MANUAL_PIN);

    expect(await device.getEvidence(id)).toMatchObject(MANUAL_PIN);
  });

  it('keeps a manual pin when a GPS fix arrives after it', async () => {
    await openSavedRecord();
    await drafts.updateDraft(id, MANUAL_PIN);

    await drafts.saveDraft(id, GPS_FIX);

    expect(await device.getEvidence(id)).toMatchObject(MANUAL_PIN);
  });

  it("syncs a photo's new caption", async () => {
    await drafts.updatePhoto(id, await openSavedRecord(), { caption: 'North face' });
    await drafts.saveDraft(id);

    await device.connect();

    expect(scenario.listServerRows('photo')).toMatchObject([{ caption: 'North face' }]);
  });

  it('soft-deletes a removed photo', async () => {
    await drafts.removePhoto(id, await openSavedRecord());
    await drafts.saveDraft(id);

    await device.connect();

    expect(scenario.listServerRows('photo')).toMatchObject([{ deleted: true }]);
  });

  it("keeps a saved photo's file when its removal is discarded", async () => {
    await drafts.removePhoto(id, await openSavedRecord());

    await drafts.discardDraft(id);

    expect(device.adapters.files.listPaths()).toHaveLength(1);
  });
});
