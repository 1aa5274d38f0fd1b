import assert from 'node:assert/strict';
import { access, utimes, writeFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';

import { buildUpdateMutation } from '../../dev/support/mutations.mjs';
import { waitUntil } from '../../dev/support/processes.mjs';
import {
  createTestEmail,
  createTestEvidence,
  createTestOrganization,
} from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { assertWholeReport, startBlockedExport } from './support/blockedExport.mjs';
import { subscribeToChanges } from './support/liveUpdates.mjs';
import { getS3Env } from './support/optionalTools.mjs';
import {
  buildEvidenceMutations,
  connectToInstance,
  createArray,
  createPendingPhoto,
  listSortedIds,
  listSortedStatuses,
  requestReport,
  waitForEmptyJobQueue,
  waitForFinishedReport,
} from './support/requests.mjs';

/** The instances start together, so both try to migrate the empty database. */
async function startTwoInstances(backend, env) {
  await backend.createResources(env);
  await Promise.all([backend.startInstance(), backend.startInstance()]);
}

/** `clients` holds the administrator's API client for each instance. */
async function setUpOrganization(backend) {
  const organization = await createTestOrganization(backend);
  const clients = backend.instances.map((instance) =>
    connectToInstance(organization.administrator, instance),
  );
  /** Starts `count` concurrent requests, alternating between the instances. */
  const distributeRequests = (count, sendRequest) =>
    createArray(count, (index) => sendRequest(clients[index % clients.length]));
  return { ...organization, organization, clients, distributeRequests };
}

describe('several instances', { concurrency: true }, () => {
  describe('on one database and store', { concurrency: 1 }, () => {
    const backend = new Backend();
    before(() => startTwoInstances(backend, process.env.TEST_S3_ENDPOINT && getS3Env()));
    after(() => backend.stop());

    it('number concurrent records without a gap or a duplicate', async () => {
      const { administrator, event, distributeRequests } = await setUpOrganization(backend);

      await Promise.all(distributeRequests(40, (client) => createTestEvidence(client, event)));

      const { evidence } = await administrator.pullAllRows();
      assert.deepEqual(
        evidence.map((row) => row.recordNumber).sort((left, right) => left - right),
        createArray(40, (index) => index + 1),
      );
    });

    it('deliver each concurrent record once to a cursor that alternates between them', async () => {
      const { clients, event, distributeRequests } = await setUpOrganization(backend);
      const writes = distributeRequests(40, (client) => createTestEvidence(client, event));
      const deliveredRows = [];
      let cursor = null;
      const pullFromEachInstance = async () => {
        for (const client of clients) {
          const request = { orgId: client.orgId, cursor, mutations: [] };
          const page = await client.sendRequest('POST', '/sync', request);
          deliveredRows.push(...page.changes.evidence);
          ({ cursor } = page);
        }
        return deliveredRows.length >= writes.length;
      };

      await waitUntil(pullFromEachInstance, { description: 'every record', intervalMs: 1 });

      assert.deepEqual(listSortedIds(deliveredRows), listSortedIds(await Promise.all(writes)));
    });

    it('apply a mutation once when both receive it', async () => {
      const { administrator, event, distributeRequests } = await setUpOrganization(backend);
      const mutations = buildEvidenceMutations(event, 1);

      await Promise.all(distributeRequests(8, (client) => client.sendMutations(mutations)));

      assert.equal((await administrator.pullAllRows()).auditEntries.length, 1);
    });

    it('accept one of several edits of the same version', async () => {
      const { administrator, event, distributeRequests } = await setUpOrganization(backend);
      const row = await createTestEvidence(administrator, event);

      const edits = distributeRequests(4, (client) =>
        client.sendMutation(buildUpdateMutation('evidence', row, { title: 'Edited' })),
      );

      assert.deepEqual(await listSortedStatuses(edits), [200, 409, 409, 409]);
    });

    it("announce each other's changes", async () => {
      const { clients, event } = await setUpOrganization(backend);
      const subscription = await subscribeToChanges(clients[0]);

      const [message] = await Promise.all([
        subscription.receiveMessage(),
        createTestEvidence(clients[1], event),
      ]);

      assert.deepEqual(message, { type: 'changed' });
    });

    it('close the socket of a session that the other revoked', async () => {
      const { clients } = await setUpOrganization(backend);
      const subscription = await subscribeToChanges(clients[0]);

      const [closeCode] = await Promise.all([
        subscription.waitForCloseCode(),
        clients[1].sendRequest('POST', '/auth/sign-out'),
      ]);

      assert.equal(closeCode, 4401);
    });

    it("serve each other's photos", async () => {
      const { organization, clients } = await setUpOrganization(backend);
      const photo = await createPendingPhoto(organization);

      await photo.upload(clients[0]);

      assert.deepEqual(await photo.download(clients[1]), photo.jpeg);
    });

    it('run each queued job once', async () => {
      const { organization, event, distributeRequests } = await setUpOrganization(backend);
      await (await createPendingPhoto(organization)).upload();

      await Promise.all(
        distributeRequests(8, (administrator) => requestReport({ administrator, event })),
      );
      await waitForEmptyJobQueue(backend);

      const sql = "SELECT status, attempts FROM apalis.jobs WHERE job_type = 'reports'";
      assert.deepEqual(await backend.query(sql), Array(8).fill({ status: 'Done', attempts: 1 }));
    });

    it('share a rate limit', async () => {
      const { distributeRequests } = await setUpOrganization(backend);
      const email = createTestEmail();

      const requests = distributeRequests(8, (client) =>
        client.sendRequest('POST', '/auth/magic', { email }),
      );

      assert.deepEqual(
        await listSortedStatuses(requests),
        [200, 200, 200, 200, 200, 429, 429, 429],
      );
    });

    it('share the daily quota of suggestions', async () => {
      const { distributeRequests } = await setUpOrganization(backend);
      const request = { text: 'a parede norte tem uma fissura vertical', language: 'pt-BR' };

      const requests = distributeRequests(54, (client) =>
        client.sendRequest('POST', '/ai/improve', request),
      );

      const expectedStatuses = [...Array(50).fill(200), ...Array(4).fill(429)];
      assert.deepEqual(await listSortedStatuses(requests), expectedStatuses);
    });
  });

  describe('when one fails', { concurrency: true }, () => {
    it('another completes its export', async (context) => {
      const backend = await Backend.startForTest(context);
      const { organization, administrator } = await setUpOrganization(backend);
      const { report } = await startBlockedExport(backend, organization);
      await backend.startReplacement(administrator);

      await backend.instances[0].kill();

      assert.equal((await waitForFinishedReport(administrator, report)).status, 'done');
      await assertWholeReport(administrator, report);
      await waitForEmptyJobQueue(backend);
    });

    it("another writes although it froze with the organization's lock", async (context) => {
      const backend = Backend.createForTest(context);
      await startTwoInstances(backend);
      const { clients, event } = await setUpOrganization(backend);
      const lock = await backend.holdLock('LOCK mutation_results IN EXCLUSIVE MODE');
      const frozenWrite = createTestEvidence(clients[0], event).catch((error) => error);
      await lock.waitUntilBlocking();
      await backend.instances[0].suspendProcess();
      await lock.release();

      const row = await createTestEvidence(clients[1], event);
      backend.instances[0].child.kill('SIGCONT');

      assert.equal(row.recordNumber, 1);
      assert.equal((await frozenWrite).status, 503);
    });
  });
});

it('instances that clean up at the same time delete only expired data', async (context) => {
  const backend = Backend.createForTest(context);
  await startTwoInstances(backend, { CLEANUP_SCHEDULE: '* * * * * *' });
  const { organization, administrator } = await setUpOrganization(backend);
  await (await createPendingPhoto(organization)).upload();
  const report = await waitForFinishedReport(administrator, await requestReport(organization));
  const [{ file_key: reportKey }] = await backend.query('SELECT file_key FROM report_jobs');
  const orphanPath = backend.getStoragePath(`${reportKey}.orphan`);
  await writeFile(orphanPath, 'unreferenced');

  await utimes(backend.getStoragePath(reportKey), 0, 0);
  await utimes(orphanPath, 0, 0);
  const isDeleted = () => access(orphanPath).catch(() => true);
  await waitUntil(isDeleted, { description: `the deletion of ${orphanPath}` });

  await assertWholeReport(administrator, report);
  const failures = backend.instances.flatMap((instance) =>
    instance.listLogEntries('cleanup failed'),
  );
  assert.deepEqual(failures, []);
});
