import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { ApiClient, HttpError } from '../../../dev/support/apiClient.mjs';
import { buildCreateMutation, buildPhotoMutation } from '../../../dev/support/mutations.mjs';
import { waitUntil } from '../../../dev/support/processes.mjs';
import { createTestEvidence } from '../../e2e/support/testData.mjs';

export const SERVICE_UNAVAILABLE = { status: 503, code: 'service_unavailable' };

export const createArray = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));

export const listSortedIds = (rows) => rows.map((row) => row.id).sort();

/** Returns a copy of the API client `client` that sends its requests to `instance`. */
export function connectToInstance(client, instance) {
  return Object.assign(new ApiClient(client), client, { apiUrl: instance.url });
}

/** Asserts that `request` is answered with `expected`: `status`, `code` and optionally `limit`. */
export function assertRefusal(request, expected) {
  return assert.rejects(request, (error) => {
    assert.ok(error instanceof HttpError, error);
    const body = JSON.parse(error.body);
    const { code, limit = null } = body.results?.[0] ?? body;
    assert.deepEqual({ status: error.status, code, limit }, { limit: null, ...expected });
    return true;
  });
}

/** Resolves with the HTTP status of each of the API client's `requests`, in ascending order. */
export async function listSortedStatuses(requests) {
  const results = await Promise.allSettled(requests);
  return results.map(({ reason }) => (reason ? reason.status : 200)).sort();
}

export function buildEvidenceMutations(event, count) {
  return createArray(count, () => buildCreateMutation('evidence', { eventId: event.id }));
}

/** Returns a JPEG of random pixels, which takes about 0.6 bytes per pixel. */
export function createNoiseJpeg(width = 640, height = 480) {
  const raw = { width, height, channels: 3 };
  return sharp(randomBytes(width * height * 3), { raw })
    .jpeg()
    .toBuffer();
}

/** Creates a record with the metadata of a photo, and returns the means to transfer its file. */
export async function createPendingPhoto({ administrator, event }, file) {
  const jpeg = file ?? (await createNoiseJpeg());
  const evidence = await createTestEvidence(administrator, event);
  const { id } = await administrator.sendMutation(buildPhotoMutation(evidence, jpeg));
  return {
    id,
    jpeg,
    upload: (client = administrator) => client.uploadFile(`/photos/${id}`, jpeg, 'image/jpeg'),
    download: (client = administrator) => client.sendRequest('GET', `/photos/${id}/original`),
  };
}

export function waitForVariants(client) {
  const hasAllVariants = async () =>
    (await client.pullAllRows()).photos.every((photo) => photo.hasVariants);
  return waitUntil(hasAllVariants, { description: 'photo variants', intervalMs: 250 });
}

export function requestReport({ administrator, event }, options) {
  const request = { eventId: event.id, format: 'pdf', photoQuality: 'email', ...options };
  return administrator.sendRequest('POST', '/reports', request);
}

/** Resolves with the report once it is `done` or `failed`. */
export function waitForFinishedReport(client, { id }) {
  const findFinishedReport = async () => {
    const report = await client.sendRequest('GET', `/reports/${id}`);
    return ['done', 'failed'].includes(report.status) && report;
  };
  return waitUntil(findFinishedReport, { description: `report ${id}`, intervalMs: 250 });
}

export function waitForEmptyJobQueue(backend) {
  const sql = "SELECT FROM apalis.jobs WHERE status NOT IN ('Done', 'Killed')";
  const isEmpty = async () => (await backend.query(sql)).length === 0;
  return waitUntil(isEmpty, { description: 'an empty job queue', intervalMs: 500 });
}
