import { convertRawPhoto } from '../../../services/capture/photoImport';
import { getDatabaseName } from '../../../services/workspace';
import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const RAW_BYTES = new Uint8Array([1, 2, 3]);

const scenario = setUpSyncScenario();
let draftId;
let rawPhoto;

const getDrafts = () => scenario.device.workspace.drafts;
const getFiles = () => scenario.device.adapters.files;
const listFileNames = () =>
  getFiles()
    .listPaths()
    .map((path) => path.split('/').pop());

const convertPhoto = ({ edgePx = 40 } = {}) => {
  const uri = getFiles().createCachedFile(new Uint8Array([0xff, 0xd8]));
  const images = { convertToJpeg: async () => ({ uri, width: edgePx, height: edgePx }) };
  return convertRawPhoto({ images, drafts: getDrafts() }, draftId, rawPhoto, 'file:///raw.jpg');
};

beforeEach(async () => {
  draftId = (await getDrafts().openDraft({ eventId: scenario.eventId })).id;
  rawPhoto = {
    id: 'shot',
    uri: getFiles().createCachedFile(RAW_BYTES),
    captureSource: 'camera',
    takenAt: '2027-01-10T10:00:00.000Z',
    fix: null,
  };
  await getDrafts().addRawPhoto(draftId, rawPhoto);
});

describe('a raw photo', () => {
  it('keeps an otherwise empty draft across a restart', async () => {
    await scenario.device.restart();

    expect(await getDrafts().listDrafts()).toMatchObject([{ rawPhotos: [rawPhoto] }]);
  });

  it('has a URI after the cache is purged and the documents directory moves', async () => {
    getFiles().purgeCache();
    getFiles().moveDocumentsDirectory('file:///moved');

    const uri = await getDrafts().addRawPhoto(draftId, rawPhoto);

    expect(await getFiles().readBytes(uri.replace('file:///moved/', ''))).toEqual(RAW_BYTES);
  });

  it('is listed once when it is added again', async () => {
    await getDrafts().addRawPhoto(draftId, rawPhoto);

    expect((await getDrafts().getDraft(draftId)).rawPhotos).toEqual([rawPhoto]);
  });

  it('is replaced by its converted copy', async () => {
    await convertPhoto();

    expect(await getDrafts().getDraft(draftId)).toMatchObject({
      rawPhotos: [],
      photos: [{ id: 'shot', takenAt: '2027-01-10T10:00:00.000Z' }],
    });
    expect(listFileNames()).toEqual(['shot-original.jpg']);
  });

  it('has nothing to convert when it is added again after its conversion', async () => {
    await convertPhoto();

    expect(await getDrafts().addRawPhoto(draftId, rawPhoto)).toBeNull();
  });

  it('keeps its file when the converted copy is refused', async () => {
    await expect(convertPhoto({ edgePx: 10_000 })).rejects.toThrow('max_photo_pixels');

    expect(listFileNames()).toEqual(['shot-raw.jpg']);
  });

  it('prevents its draft from being saved', async () => {
    await expect(getDrafts().saveDraft(draftId, { title: 'Crack' })).rejects.toMatchObject({
      code: 'validation_failed',
      fields: { rawPhotos: 'invalid' },
    });

    expect(await getDrafts().listDrafts()).toMatchObject([{ rawPhotos: [rawPhoto] }]);
  });

  it('has its file deleted when it is removed', async () => {
    await getDrafts().removePhoto(draftId, 'shot');

    expect(listFileNames()).toEqual([]);
  });

  it('has its file deleted when the draft is discarded', async () => {
    await getDrafts().discardDraft(draftId);

    expect(listFileNames()).toEqual([]);
  });
});

it('edits a draft that was stored without rawPhotos', async () => {
  const { device } = scenario;
  await device.workspace.close();
  const database = await device.adapters.sqlite.openDatabase(getDatabaseName(device.userId));
  await database.execAsync("UPDATE drafts SET draft = json_remove(draft, '$.rawPhotos')");
  await database.closeAsync();
  await device.restart();

  const draft = await getDrafts().updateDraft(draftId, { title: 'Crack' });

  expect(draft).toMatchObject({ fields: { title: 'Crack' }, rawPhotos: [] });
});
