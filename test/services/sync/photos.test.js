import { THUMBNAIL_BYTES } from '../../support/fakeServer/syncRoutes';
import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const UPLOAD = { route: 'PUT /photos/{id}' };
const PHOTO_BYTES = Buffer.from('photo of bay 3');

const scenario = setUpSyncScenario();
let id;
let photoId;

beforeEach(async () => {
  const { device, eventId } = scenario;
  ({ id } = await device.workspace.drafts.openDraft({ eventId }));
  photoId = await device.addPhoto(id, PHOTO_BYTES);
  await device.workspace.drafts.saveDraft(id, { title: 'Crack' });
});

const countUploadAttempts = () => scenario.listRequests(UPLOAD.route).length;
const getServerBytes = () => scenario.server.getPhotoBytes(scenario.orgId, photoId);
const getUploadState = async () => (await scenario.device.getEvidence(id)).photos[0].uploadState;

const exhaustRetries = async () => {
  scenario.server.failAll('service_unavailable', UPLOAD);
  await scenario.device.connect();
  for (const delayMs of [30_000, 120_000, 600_000]) {
    await scenario.device.advanceClock(delayMs);
  }
  scenario.server.clearFaults();
};

describe('uploads', () => {
  it('retries after 30 s, 2 min and 10 min', async () => {
    scenario.server.failAll('service_unavailable', UPLOAD);
    await scenario.device.connect();
    const attemptCounts = [];

    for (const durationMs of [29_999, 1, 119_999, 1, 599_999, 1, 86_400_000]) {
      await scenario.device.advanceClock(durationMs);
      attemptCounts.push(countUploadAttempts());
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  it('marks the photo failed after the last retry, and keeps its file', async () => {
    await exhaustRetries();

    expect(await scenario.device.getEvidence(id)).toMatchObject({
      syncState: 'error',
      errorCode: 'service_unavailable',
      photos: [{ uploadState: 'failed' }],
    });
    expect(scenario.device.adapters.files.listPaths()).toHaveLength(1);
  });

  it('uploads a failed photo on a manual retry', async () => {
    await exhaustRetries();

    await scenario.device.workspace.unsent.retryAll();
    await scenario.device.waitUntilIdle();

    expect(getServerBytes()).toEqual(PHOTO_BYTES);
  });

  it('does not count time offline as attempts', async () => {
    const { server, device } = scenario;
    server.failNext('service_unavailable', UPLOAD);
    await device.connect();
    server.failAll('disconnect');

    for (let hour = 0; hour < 8; hour += 1) {
      await device.advanceClock(3_600_000);
    }

    expect(countUploadAttempts()).toBe(1);
    expect(await getUploadState()).toBe('pending');
  });

  it('retries when the clock has been set back by years', async () => {
    const { server, device } = scenario;
    server.failNext('service_unavailable', UPLOAD);
    await device.connect();
    device.clock.setTime(Date.parse('2001-01-01'));

    await device.advanceClock(30_000);

    expect(await getUploadState()).toBe('done');
  });

  it('stores one photo when the response is lost', async () => {
    scenario.server.failNext('lostResponse', UPLOAD);
    await scenario.device.connect();

    await scenario.device.advanceClock(30_000);

    expect(scenario.listServerRows('photo')).toHaveLength(1);
    expect(await scenario.device.getEvidence(id)).toMatchObject({
      syncState: 'synced',
      version: 1,
    });
  });

  it('sends new text while an upload is in flight', async () => {
    const { server, device, eventId } = scenario;
    const heldResponse = server.holdNextResponse(UPLOAD.route);
    device.connect();
    await heldResponse.processed;

    await device.captureEvidence(eventId);
    await device.workspace.sync.requestSync();

    expect(scenario.listServerRows('evidence')).toHaveLength(2);
    expect(await getUploadState()).toBe('uploading');
  });

  it('resumes at launch an upload that the end of the process interrupted', async () => {
    const { server, device } = scenario;
    const heldResponse = server.holdNextResponse(UPLOAD.route);
    device.connect();
    await heldResponse.processed;
    await device.restart();
    const countsAtLaunch = await device.workspace.unsent.countUnsent({ eventId: scenario.eventId });

    await device.connect();

    expect(countsAtLaunch).toMatchObject({ totalCount: 1, photoCount: 1 });
    expect(await getUploadState()).toBe('done');
  });

  it('displays and uploads after the documents directory moves and the cache is purged', async () => {
    const { device } = scenario;
    device.adapters.files.moveDocumentsDirectory('file:///updated');
    device.adapters.files.purgeCache();
    await device.restart();

    await device.connect();

    expect(await device.workspace.photos.getPhotoUri(photoId, 'original')).toMatch(
      /^file:\/\/\/updated\/users\//,
    );
    expect(getServerBytes()).toEqual(PHOTO_BYTES);
  });

  it('uploads the other photos when one file is unreadable', async () => {
    const { device, eventId } = scenario;
    await device.adapters.files.deleteFile(device.adapters.files.listPaths()[0]);
    const otherId = await device.captureEvidence(eventId, { photoCount: 1 });

    await device.connect();

    expect(device.adapters.crashReporter.errors.splice(0)).toHaveLength(1);
    expect(await device.getEvidence(otherId)).toMatchObject({ syncState: 'synced' });
  });
});

describe('on another device', () => {
  let otherDevice;

  const readStoredFiles = () => {
    const { files } = otherDevice.adapters;
    return Promise.all(
      files.listPaths().map(async (path) => Buffer.from(await files.readBytes(path))),
    );
  };

  beforeEach(async () => {
    await scenario.device.syncOnce();
    otherDevice = await scenario.openDevice(scenario.administrator);
  });

  it('downloads only the thumbnail during sync', async () => {
    expect(await readStoredFiles()).toEqual([THUMBNAIL_BYTES]);
  });

  it('does not notify subscribers of a downloaded thumbnail', async () => {
    await scenario.device.captureEvidence(scenario.eventId, { photoCount: 1 });
    await scenario.device.syncOnce();
    const heldResponse = scenario.server.holdNextResponse('GET /photos/{id}/thumbnail');
    otherDevice.connect();
    await heldResponse.processed;
    const listener = jest.fn();
    otherDevice.workspace.subscribe(listener);

    heldResponse.release();
    await otherDevice.waitUntilIdle();

    expect(await readStoredFiles()).toEqual([THUMBNAIL_BYTES, THUMBNAIL_BYTES]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('downloads the original on demand, once', async () => {
    const { photos } = otherDevice.workspace;

    await Promise.all([1, 2].map(() => photos.getPhotoUri(photoId, 'original')));
    await photos.getPhotoUri(photoId, 'original');

    expect(await readStoredFiles()).toEqual([THUMBNAIL_BYTES, PHOTO_BYTES]);
    expect(scenario.listRequests('GET /photos/{id}/original')).toHaveLength(1);
  });

  it("does not store a captive portal's HTML as the original", async () => {
    scenario.server.failAll('captivePortal');

    expect(await otherDevice.workspace.photos.getPhotoUri(photoId, 'original')).toBeNull();
    expect(await readStoredFiles()).toEqual([THUMBNAIL_BYTES]);
  });

  it('does not store an original with the wrong hash', async () => {
    scenario.server.routes['GET /photos/{id}/original'] = () => ({
      contentType: 'image/jpeg',
      bytes: PHOTO_BYTES.subarray(0, 5),
    });

    expect(await otherDevice.workspace.photos.getPhotoUri(photoId, 'original')).toBeNull();
  });
});
