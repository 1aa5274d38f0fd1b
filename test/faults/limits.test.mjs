import assert from 'node:assert/strict';
import { pipeline } from 'node:stream/promises';
import { after, before, beforeEach, describe, it } from 'node:test';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { buildPhotoMutation } from '../../dev/support/mutations.mjs';
import {
  createTestEvidence,
  createTestJpeg,
  createTestOrganization,
} from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { REQUIRES_PRLIMIT, setResourceLimit } from './support/optionalTools.mjs';
import {
  assertRefusal,
  buildEvidenceMutations,
  createArray,
  createPendingPhoto,
  listSortedStatuses,
  requestReport,
  waitForVariants,
} from './support/requests.mjs';
import { FILE_PART_START, MULTIPART_HEADERS, openRequest } from './support/transfers.mjs';

const MEBIBYTE = 1024 * 1024;
const MEMORY_LIMIT_BYTES = 768 * MEBIBYTE;
const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

const buildLimitError = (name, value) => ({
  status: 422,
  code: 'limit_exceeded',
  limit: { name, value },
});
const buildByteLimitError = (name, value) => ({
  status: 413,
  code: 'payload_too_large',
  limit: { name, value },
});

const createImage = (width, height, channels) =>
  sharp({ create: { width, height, channels, background: '#8a8578' } });

/** Returns a small JPEG whose header declares a square of `edge` pixels. */
async function createOversizedJpeg(edge) {
  const jpeg = await createTestJpeg();
  const frameOffset = jpeg.indexOf(JPEG_FRAME_MARKER);
  jpeg.writeUInt16BE(edge, frameOffset + 5);
  jpeg.writeUInt16BE(edge, frameOffset + 7);
  return jpeg;
}

/** The same for a PNG, whose header chunk spans bytes 12 to 28 and precedes its checksum. */
async function createOversizedPng(edge) {
  const png = await createImage(8, 8, 4).png().toBuffer();
  png.writeUInt32BE(edge, 16);
  png.writeUInt32BE(edge, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('with 768 MB of memory the server', REQUIRES_PRLIMIT, () => {
  const backend = new Backend();
  let organization;
  let administrator;
  let event;
  let logoPath;

  // The stacks of the worker threads count as data, and their default number depends on the host.
  before(() => backend.createResources({ TOKIO_WORKER_THREADS: '4' }));
  beforeEach(async () => {
    await backend.instance?.kill();
    await setResourceLimit(await backend.startInstance(), 'data', MEMORY_LIMIT_BYTES);
    organization = await createTestOrganization(backend);
    ({ administrator, event } = organization);
    const [template] = await administrator.sendRequest('GET', '/templates');
    logoPath = `/templates/${template.id}/logo`;
  });
  after(() => backend.stop());

  const sendSync = (fields) =>
    administrator.sendRequest('POST', '/sync', {
      orgId: administrator.orgId,
      cursor: null,
      mutations: [],
      ...fields,
    });
  const uploadLogo = (bytes) => administrator.uploadFile(logoPath, bytes, 'image/png');

  it('refuses 201 mutations', async () => {
    const request = sendSync({ mutations: buildEvidenceMutations(event, 201) });

    await assertRefusal(request, buildLimitError('max_mutations_per_request', 200));
  });

  it('returns 1,000 changes per page', async () => {
    await administrator.sendMutations(buildEvidenceMutations(event, 500));

    const { changes, hasMore } = await sendSync();

    const { projects, events, evidence, auditEntries } = changes;
    assert.equal([...projects, ...events, ...evidence, ...auditEntries].length, 1000);
    assert.equal(hasMore, true);
  });

  it('refuses a JSON body over 8 MB', async () => {
    const request = sendSync({ cursor: 'x'.repeat(8 * MEBIBYTE) });

    await assertRefusal(request, buildByteLimitError('max_json_body_bytes', 8 * MEBIBYTE));
  });

  it('refuses a list of two million items within that size', async () => {
    const request = requestReport(organization, { filters: { categories: Array(2e6).fill('a') } });

    await assertRefusal(request, { status: 422, code: 'validation_failed' });
  });

  it('names 100 of the errors in a markup of 100,000 invalid shapes', async () => {
    const evidence = await createTestEvidence(administrator, event);
    const markup = Array(100_000).fill({ type: 'pen', color: 'red', points: [] });
    const mutations = [buildPhotoMutation(evidence, await createTestJpeg(), { markup })];

    const { body } = await sendSync({ mutations }).catch((error) => error);

    assert.equal(Object.keys(JSON.parse(body).results[0].fields).length, 100);
  });

  it('refuses a photo over 20 MB', async () => {
    const { id } = await createPendingPhoto(organization);

    const request = administrator.uploadFile(`/photos/${id}`, Buffer.alloc(20 * MEBIBYTE + 1));

    await assertRefusal(request, buildByteLimitError('max_photo_bytes', 20 * MEBIBYTE));
  });

  it('stops reading an upload of 2 GB', async () => {
    const photo = await createPendingPhoto(organization);
    const request = openRequest(administrator, 'PUT', `/photos/${photo.id}`, MULTIPART_HEADERS);
    const chunks = [FILE_PART_START, ...Array(2048).fill(Buffer.alloc(MEBIBYTE))];

    await assert.rejects(pipeline(chunks, request));

    assert.equal((await photo.upload()).id, photo.id);
  });

  it('refuses a photo whose header declares 3,600 megapixels', async () => {
    const photo = await createPendingPhoto(organization, await createOversizedJpeg(60_000));

    await assertRefusal(photo.upload(), buildLimitError('max_photo_pixels', 50_000_000));
  });

  it('refuses the 51st photo of a record', async () => {
    const evidence = await createTestEvidence(administrator, event);
    const jpeg = await createTestJpeg();
    await administrator.sendMutations(createArray(50, () => buildPhotoMutation(evidence, jpeg)));

    const request = administrator.sendMutation(buildPhotoMutation(evidence, jpeg));

    await assertRefusal(request, buildLimitError('max_photos_per_record', 50));
  });

  it('derives the variants of four photos of 50 megapixels', async () => {
    const jpeg = await createImage(10_000, 5000, 3).jpeg({ optimiseCoding: false }).toBuffer();
    const photos = await Promise.all(createArray(4, () => createPendingPhoto(organization, jpeg)));

    const statuses = await listSortedStatuses(photos.map((photo) => photo.upload()));

    assert.deepEqual(statuses, [200, 200, 200, 200]);
    await waitForVariants(administrator);
  });

  it('refuses a logo over 5 MB', async () => {
    const request = uploadLogo(Buffer.alloc(5 * MEBIBYTE + 1));

    await assertRefusal(request, buildByteLimitError('max_logo_bytes', 5 * MEBIBYTE));
  });

  it('refuses a logo whose header declares 3,600 megapixels', async () => {
    const request = uploadLogo(await createOversizedPng(60_000));

    await assertRefusal(request, buildLimitError('max_logo_pixels', 25_000_000));
  });

  it('accepts six concurrent logos of 25 megapixels', async () => {
    const png = await createImage(5000, 5000, 4).png().toBuffer();

    const statuses = await listSortedStatuses(createArray(6, () => uploadLogo(png)));

    assert.deepEqual(statuses, Array(6).fill(200));
  });

  it('refuses a report of 5,001 records', async () => {
    await administrator.sendMutations(buildEvidenceMutations(event, 5001));

    await assertRefusal(requestReport(organization), buildLimitError('max_report_records', 5000));
  });

  it('refuses a report of 10,050 photos', async () => {
    await administrator.sendMutations(buildEvidenceMutations(event, 201));
    // The count precedes any file access, so the rows suffice.
    await backend.query(`
      ALTER TABLE photos DISABLE TRIGGER USER;
      INSERT INTO photos (id, org_id, project_id, evidence_id, created_by, width, height, sha256,
        byte_size, taken_at, capture_source, uploaded_at, change_sequence)
      SELECT gen_random_uuid(), org_id, project_id, id, author_id, 4, 3, '', 1, now(), 'camera', now(), 0
      FROM evidence, generate_series(1, 50) WHERE event_id = '${event.id}';
      ALTER TABLE photos ENABLE TRIGGER USER`);

    await assertRefusal(requestReport(organization), buildLimitError('max_report_photos', 10_000));
  });
});
