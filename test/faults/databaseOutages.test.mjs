import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { waitForUrl, waitUntil } from '../../dev/support/processes.mjs';
import { createTestEvidence, createTestOrganization } from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { assertWholeReport, startBlockedExport } from './support/blockedExport.mjs';
import { subscribeToChanges } from './support/liveUpdates.mjs';
import { REQUIRES_POSTGRES_TOOLS } from './support/optionalTools.mjs';
import { startPostgresCluster } from './support/postgresCluster.mjs';
import {
  assertRefusal,
  listSortedIds,
  SERVICE_UNAVAILABLE,
  waitForEmptyJobQueue,
  waitForFinishedReport,
} from './support/requests.mjs';
import { startWriters } from './support/writers.mjs';

async function setUpScenario(context) {
  const backend = Backend.createForTest(context);
  const cluster = await startPostgresCluster(backend);
  await backend.start({ DATABASE_URL: cluster.databaseUrl });
  const organization = await createTestOrganization(backend);

  async function endOutage() {
    await cluster.start();
    await waitForUrl(`${backend.apiUrl}/ready`, backend.instance.child);
  }

  return { ...organization, backend, organization, cluster, endOutage };
}

describe('when PostgreSQL stops', { ...REQUIRES_POSTGRES_TOOLS, concurrency: 3 }, () => {
  it('an export in progress completes after the restart', async (context) => {
    const { backend, organization, administrator, cluster, endOutage } =
      await setUpScenario(context);
    const { report, resume } = await startBlockedExport(backend, organization);

    await cluster.stop('immediate');
    await resume();
    await backend.instance.waitForLogEntry('job worker stopped');
    await endOutage();

    assert.equal((await waitForFinishedReport(administrator, report)).status, 'done');
    await assertWholeReport(administrator, report);
    await waitForEmptyJobQueue(backend);
  });

  for (const mode of ['immediate', 'fast']) {
    it(`in mode ${mode}, syncs get 503 and acknowledged records remain`, async (context) => {
      const { administrator, event, cluster, endOutage } = await setUpScenario(context);
      const writers = await startWriters(Array(4).fill(administrator), event);

      await cluster.stop(mode);
      const { acknowledged, unacknowledged, errors } = await writers.waitForFailure();
      await endOutage();
      await administrator.sendMutations(unacknowledged);

      const { evidence } = await administrator.pullAllRows();
      const expectedIds = listSortedIds([...acknowledged, ...unacknowledged]);
      assert.deepEqual(listSortedIds(evidence), expectedIds);
      assert.deepEqual(
        errors.map((error) => error.status),
        [503, 503, 503, 503],
      );
    });
  }

  it('the server is healthy but not ready', async (context) => {
    const { backend, administrator, cluster } = await setUpScenario(context);

    await cluster.stop('fast');

    assert.equal((await fetch(`${backend.apiUrl}/health`)).status, 200);
    await assertRefusal(administrator.sendRequest('GET', '/ready'), SERVICE_UNAVAILABLE);
  });

  it('job workers wait between their attempts to reconnect', async (context) => {
    const { backend, cluster } = await setUpScenario(context);
    const listFailures = () => backend.instance.listLogEntries('job worker stopped');

    await cluster.stop('fast');
    await waitUntil(() => listFailures().length >= 6, { description: 'six worker failures' });

    const [first, , , , , sixth] = listFailures().map((entry) => Date.parse(entry.timestamp));
    assert.ok(sixth - first >= 1000, `six failures in ${sixth - first} ms`);
  });

  it('live updates resume after the restart', async (context) => {
    const { administrator, event, cluster, endOutage } = await setUpScenario(context);
    const subscription = await subscribeToChanges(administrator);
    await cluster.stop('fast');
    // The server announces a change when it listens again, since it may have missed one.
    await Promise.all([subscription.receiveMessage(), endOutage()]);

    const [message] = await Promise.all([
      subscription.receiveMessage(),
      createTestEvidence(administrator, event),
    ]);

    assert.deepEqual(message, { type: 'changed' });
  });
});
