import sharp from 'sharp';

import { registerAccount, seedSingleRecord } from '../seedEdgeCases.mjs';
import {
  captureQueryStates,
  EVIDENCE_LIST_QUERY,
  MANAGER,
  openEvent,
  openRecord,
  selectFile,
} from './steps.mjs';

const RECORD_QUERY_PATTERN = /AS has_draft/;
const MAX_PHOTO_COUNT = 50;
const MAX_SHAPE_COUNT = 100;
const ELLIPSE = {
  type: 'ellipse',
  color: 'yellow',
  points: [
    [0.45, 0.2],
    [0.95, 0.7],
  ],
  text: null,
};

const findCanvas = (device) => device.page.getByRole('img', { name: /^Photo with/ });

const demoScenes = {
  async record(device) {
    await openEvent(device);
    const queryOptions = { prefix: 'open', pattern: RECORD_QUERY_PATTERN };
    await captureQueryStates(device, queryOptions, /Drain cover displaced/);
    await device.captureState('populated', 'unchanged since capture');
    await device.scrollToText('History');
    await device.captureState('history');
    await device.pressControl('More actions', 'Delete record');
    await device.captureState('delete');
    await device.pressControl('Cancel', /^Photo 1 of/);
    await device.captureState('photo', 'Photo 1 of 2');
  },

  async markup(device) {
    await openRecord(device);
    await device.pressControl('Mark up');
    await device.captureState('empty', 'Tap what matters');
    const canvas = findCanvas(device);
    await canvas.tap();
    await device.pressControl('Text', 'Yellow');
    const { height } = await canvas.boundingBox();
    await canvas.tap({ position: { x: 150, y: height / 2 + 70 } });
    await device.fillField('Text on the photo', 'Moved 60 cm');
    await device.captureState('text');
    await device.pressControl('Done');
    await device.captureState('populated');
    await device.pressControl('Close');
    await device.captureState('discard');
    await device.failQueries(/INTO mutation_queue/);
    await device.pressControl('Keep editing', 'Save');
    await device.captureState('save-error', 'couldn’t store your marks');
    await device.restoreQueries();
    await device.pressControl('Save');
    await device.captureState('saved', 'Original');
  },
};

async function captureMissingPhotos(device, { backend }) {
  const email = 'missing-photos@example.com';
  const { client, record, addPhoto } = await seedSingleRecord(backend, email);
  const unsentPhoto = await client.createRow('photo', {
    evidenceId: record.id,
    width: 1600,
    height: 1200,
    sha256: '0'.repeat(64),
    byteSize: 1000,
    takenAt: record.capturedAt,
  });
  await device.stallRequests('/photos/*/');
  await device.signIn(email);
  await openRecord(device);
  await device.captureState('not-sent', 'still on the phone that took it');
  await device.pressControl('Mark up');
  await device.captureState('markup');
  await device.pressControl('Close', 'Photo 1 of 1');
  await device.captureState('viewer', 'No location');
  await client.updateRow('photo', unsentPhoto, { deleted: true });
  await device.captureState('removed', 'This photo isn’t available');
  await device.pressControl('Back');
  await device.captureState('none');
  await addPhoto();
  await device.waitForText('unchanged since capture');
  await device.captureImmediately('loading');
  await device.failRequests('/sync');
  await device.page.reload();
  await openRecord(device);
  await device.captureState('disconnected', 'Connect to download');
}

async function capturePhotoLimit(device, { backend }) {
  const email = 'photo-limit@example.com';
  const { jpegBytes, addPhoto } = await seedSingleRecord(backend, email);
  const buffer = await sharp(jpegBytes).resize(240).toBuffer();
  for (let count = 0; count < MAX_PHOTO_COUNT - 2; count += 1) await addPhoto(buffer);
  await device.signIn(email);
  await openRecord(device);
  await device.pressControl('Edit');
  await selectFile(device, 'Gallery', { name: 'drain.jpg', mimeType: 'image/jpeg', buffer });
  await device.page.getByRole('button', { name: 'Photo 49 of 49' }).waitFor();
  await device.pressControl('Add photo', 'Take photo');
  await device.captureState('camera', 'A record holds up to');
  await device.pressControl('Done');
  await device.captureState('editor', 'A record holds up to');
}

async function captureMarkupConflict(device, { backend }) {
  const email = 'markup-conflict@example.com';
  const { client, addPhoto } = await seedSingleRecord(backend, email);
  const photo = await addPhoto();
  await device.signIn(email);
  await openRecord(device);
  await device.pressControl('Mark up');
  await findCanvas(device).tap();
  await device.goOffline();
  await device.pressControl('Save');
  const markedPhoto = await client.updateRow('photo', photo, { markup: [ELLIPSE] });
  await device.restoreNetwork();
  await device.page
    .getByText('Your version', { exact: true })
    .locator('..')
    .locator('img')
    .first()
    .waitFor();
  await device.captureState('record');
  await device.pressControl('Keep current');
  await client.updateRow('photo', markedPhoto, { markup: Array(MAX_SHAPE_COUNT).fill(ELLIPSE) });
  await device.waitForText('changed a photo’s markup');
  await device.pressControl('Mark up');
  await findCanvas(device).tap();
  await device.captureState('shape-limit', 'can’t hold more marks');
}

async function captureRefusedRecord(device, { backend }) {
  const email = 'refused-record@example.com';
  const { client, project, event } = await seedSingleRecord(backend, 'site-manager@example.com');
  const agent = await registerAccount(backend, email, 'Noah Berg');
  await client.addMember(agent, { profileName: 'Field agent', projectIds: [project.id] });
  await client.createRow('event', { projectId: project.id, title: 'Yard drainage check' });
  await device.signIn(email);
  await openEvent(device);
  await device.pressControl('Add evidence', 'Add photo', 'Take photo', 'Done');
  await device.fillField('Title', 'Blocked deck drain');
  await client.updateRow('event', event, { status: 'closed' });
  await device.captureState('editor', 'stays on this phone');
  await device.pressControl('Save');
  await device.waitForText('Not sent');
  await device.pressControl(/Blocked deck drain/, 'Resolve', 'Move');
  await device.captureState('move', 'Move to another event');
  await device.pressControl('Close', 'Share');
  await device.captureState('share', 'Share a copy');
  await device.pressControl('Close', 'Discard');
  await device.captureState('discard', /^Discard “/);
}

async function captureDeletedRecord(device, { backend }) {
  const email = 'deleted-record@example.com';
  const { addPhoto } = await seedSingleRecord(backend, email);
  await addPhoto();
  await device.signIn(email);
  await openRecord(device);
  await device.pressControl('More actions');
  await device.captureState('menu');
  await device.pressControl('Delete record', 'Delete');
  await device.captureState('detail', 'This record is deleted');
  await device.pressControl('Back', 'More actions');
  const queryOptions = { prefix: 'list', pattern: EVIDENCE_LIST_QUERY };
  await captureQueryStates(device, queryOptions, /^Deleted records/);
  await device.pressControl(/Drain cover displaced/, /^Restore/, 'Back');
  await device.captureState('list-empty', device.getString('events:deleted.emptyTitle'));
}

async function captureFailedUpload(device, { backend }) {
  const email = 'failed-upload@example.com';
  await seedSingleRecord(backend, email);
  await device.failRequests('/photos/', { status: 413, code: 'payload_too_large' });
  await device.signIn(email);
  await openRecord(device);
  await device.pressControl('Edit', 'Add photo', 'Take photo', 'Done', 'Save');
  await device.captureState('record', 'A photo couldn’t be sent');
  await device.pressControl('Resolve');
  await device.captureState('sync-status', '0 of 1 photo sent');
}

export default [
  { deviceOptions: MANAGER, scenes: demoScenes },
  { deviceOptions: {}, scenes: { 'missing-photo': captureMissingPhotos } },
  { deviceOptions: {}, scenes: { 'photo-limit': capturePhotoLimit } },
  { deviceOptions: {}, scenes: { 'markup-conflict': captureMarkupConflict } },
  { deviceOptions: {}, scenes: { 'refused-record': captureRefusedRecord } },
  { deviceOptions: {}, scenes: { 'deleted-record': captureDeletedRecord } },
  { deviceOptions: {}, scenes: { 'failed-upload': captureFailedUpload } },
];
