// Sends every operation of the OpenAPI document generated requests, as an administrator.
// GENERATED_REQUEST_SEED and GENERATED_REQUEST_COUNT select other and longer runs.

import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';

import * as fc from 'fast-check';

import {
  createTestEmail,
  createTestJpeg,
  createTestOrganization,
  TEST_PASSWORD,
} from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import {
  createPendingPhoto,
  requestReport,
  waitForEmptyJobQueue,
  waitForFinishedReport,
} from './support/requests.mjs';
import {
  createFileArbitrary,
  createSchemaArbitrary,
  OPENAPI,
} from './support/schemaArbitraries.mjs';
import { encodeMultipart, MULTIPART_HEADERS, openRequest } from './support/transfers.mjs';

const SEED = Number(process.env.GENERATED_REQUEST_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.GENERATED_REQUEST_COUNT ?? 40);
/** These take far more fields than the others. */
const REQUEST_COUNT_FACTORS = { '/sync': 15 };

const OPERATIONS = Object.entries(OPENAPI.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

/** Creates a row of each kind. `knownValues` is keyed by field name, and by route for path ids. */
async function createFixture(backend) {
  const organization = await createTestOrganization(backend);
  const { administrator, project, event } = organization;
  const listIds = async (path) =>
    (await administrator.sendRequest('GET', path)).map(({ id }) => id);
  const photo = await createPendingPhoto(organization, await createTestJpeg());
  const { evidenceId, sha256 } = await photo.upload();
  const profileIds = await listIds('/profiles');
  const invite = { emails: [createTestEmail()], profileId: profileIds[0], projectIds: [] };
  await administrator.sendRequest('POST', '/invites', invite);
  const [template] = await administrator.sendRequest('GET', '/templates');
  const templateCopy = await administrator.sendRequest(
    'POST',
    `/templates/${template.id}/duplicate`,
  );
  const memberIds = await listIds('/members');
  const userIds = [administrator.user.id];
  const emails = [administrator.user.email, createTestEmail()];

  const knownValues = {
    '/invites': memberIds,
    '/me': await listIds('/me/sessions'),
    '/members': memberIds,
    '/photos': [photo.id],
    '/profiles': profileIds,
    '/reports': [(await requestReport(organization, { format: 'docx' })).id],
    '/templates': [template.id, templateCopy.id],
    '/terms': [(await administrator.sendRequest('GET', '/terms/current')).id],
    'X-Org-Id': [administrator.orgId],
    assigneeIds: userIds,
    baseVersion: [0, 0, 0, 1, 2],
    'categories[]': [],
    code: ['ABCD-EFGH'],
    currentPassword: [TEST_PASSWORD],
    cursor: [administrator.cursor],
    email: emails,
    emails,
    endDate: ['2026-01-09'],
    eventId: [event.id],
    evidenceId: [evidenceId],
    'fields[]': template.fields,
    language: ['es', 'pt-BR'],
    memberIds: userIds,
    orgId: [administrator.orgId],
    ownerId: userIds,
    password: [TEST_PASSWORD],
    previousEventId: [event.id],
    previousEvidenceId: [evidenceId],
    primaryColor: ['#7C3AED', 'fff'],
    profileId: profileIds,
    projectId: [project.id],
    projectIds: [project.id],
    'severities[]': [],
    sha256: [sha256],
    startDate: ['2026-01-08'],
    templateId: [template.id],
    timeZone: ['America/Santiago', 'Pacific/Kiritimati'],
  };
  const rowIds = [project.id, event.id, evidenceId, photo.id];
  // A new id makes a mutation a create, and an existing one an update.
  knownValues.id = [...rowIds, ...fc.sample(fc.uuid(), { seed: SEED, numRuns: 12 })];
  return { organization, administrator, knownValues, jpeg: photo.jpeg };
}

function createRequestArbitrary({ path, parameters = [], requestBody }, { knownValues, jpeg }) {
  const route = path.match(/^\/[^/]*/)[0];
  const createParameters = (location) => {
    const entries = parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name, schema }) => [
        name,
        createSchemaArbitrary(schema, location === 'path' ? route : name, knownValues),
      ]);
    return fc.record(Object.fromEntries(entries), location === 'query' ? { requiredKeys: [] } : {});
  };
  const { 'application/json': json, 'multipart/form-data': multipart } = requestBody?.content ?? {};
  return fc.record({
    path: createParameters('path'),
    query: createParameters('query'),
    header: createParameters('header'),
    ...(json && { json: createSchemaArbitrary(json.schema, 'body', knownValues) }),
    ...(multipart && { file: createFileArbitrary(jpeg) }),
  });
}

const formatParameter = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed(),
  );

async function sendGeneratedRequest(client, operation, request) {
  const { json, file } = request;
  const formatEntries = (values) =>
    Object.entries(values).map(([name, value]) => [name, formatParameter(value)]);
  const path = operation.path.replace(/{(\w+)}/g, (_, name) => formatParameter(request.path[name]));
  const query = formatEntries(request.query).map((entry) => entry.join('='));
  const outgoing = openRequest(client, operation.method, `${path}?${query.join('&')}`, {
    ...(file && MULTIPART_HEADERS),
    ...Object.fromEntries(formatEntries(request.header)),
    // Each request has its own address in the documentation range, so no client is rate-limited.
    'X-Forwarded-For': `2001:db8:${randomBytes(2).toString('hex')}::1`,
  });
  outgoing.end(file ? encodeMultipart(file) : JSON.stringify(json));
  const [response] = await once(outgoing, 'response');
  await buffer(response);
  return { status: response.statusCode, requestId: response.headers['x-request-id'] };
}

describe('generated requests cause no server error in', () => {
  const backend = new Backend();
  let sharedFixture;

  before(async () => {
    await backend.start({ CLIENT_IP_HEADER: 'X-Forwarded-For' });
    sharedFixture = await createFixture(backend);
  });
  after(() => backend.stop());

  function assertNoServerError(operation, fixture) {
    const property = fc.asyncProperty(
      createRequestArbitrary(operation, fixture),
      async (request) => {
        const { status, requestId } = await sendGeneratedRequest(
          fixture.administrator,
          operation,
          request,
        );
        if (status >= 500) {
          const logLine = await backend.instance.waitForLogLine(requestId);
          assert.fail(`status ${status}: ${logLine}`);
        }
      },
    );
    const numRuns = REQUEST_COUNT * (REQUEST_COUNT_FACTORS[operation.path] ?? 1);
    // Requests change the data, so a failure cannot be shrunk reliably.
    const options = { unbiased: true, endOnFailure: true, includeErrorInReport: true };
    return fc.assert(property, { seed: SEED, numRuns, ...options });
  }

  const selectFixture = ({ method }) => (method === 'GET' ? sharedFixture : createFixture(backend));

  describe('the route', { concurrency: 4 }, () => {
    for (const operation of OPERATIONS.filter(({ path }) => path !== '/sync')) {
      it(`${operation.method} ${operation.path}`, async () =>
        assertNoServerError(operation, await selectFixture(operation)));
    }
  });

  // This follows the others, since it changes the shared fixture that the exports then render.
  it('POST /sync', () =>
    assertNoServerError(
      OPERATIONS.find(({ path }) => path === '/sync'),
      sharedFixture,
    ));

  it('the exports of the generated data', async () => {
    const { organization, administrator } = sharedFixture;
    const formats = OPENAPI.components.schemas.ReportFormat.enum;

    const reports = await Promise.all(
      formats.map((format) => requestReport(organization, { format })),
    );
    await Promise.all(reports.map((report) => waitForFinishedReport(administrator, report)));
    await waitForEmptyJobQueue(backend);

    assert.deepEqual(backend.instance.listLogEntries('job attempt failed'), []);
  });
});
