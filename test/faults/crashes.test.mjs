import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createTestOrganization } from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { assertWholeReport, startBlockedExport } from './support/blockedExport.mjs';
import {
  assertRefusal,
  buildEvidenceMutations,
  createPendingPhoto,
  listSortedIds,
  waitForEmptyJobQueue,
  waitForFinishedReport,
  waitForVariants,
} from './support/requests.mjs';
import { startPartialUpload } from './support/transfers.mjs';
import { startWriters } from './support/writers.mjs';

const NOT_FOUND = { status: 404, code: 'not_found' };

async function setUpScenario(context) {
  const backend = await Backend.startForTest(context);
  const organization = await createTestOrganization(backend);

  async function killAndReplace() {
    await backend.instance.kill();
    await backend.startReplacement(organization.administrator);
  }

  /** Kills the server while `sendRequest` is waiting for the lock of `lockStatement`. */
  async function killAtLock(lockStatement, sendRequest) {
    const lock = await backend.holdLock(lockStatement);
    const failure = assert.rejects(sendRequest(), { message: 'fetch failed' });
    await lock.waitUntilBlocking();
    await backend.instance.kill();
    await lock.release();
    await failure;
    await backend.startReplacement(organization.administrator);
  }

  return { ...organization, backend, organization, killAndReplace, killAtLock };
}

describe('after SIGKILL', { concurrency: 3 }, () => {
  it('an export in progress is rendered again, whole', async (context) => {
    const { backend, organization, administrator, killAndReplace } = await setUpScenario(context);
    const { report } = await startBlockedExport(backend, organization);

    await killAndReplace();

    assert.equal((await waitForFinishedReport(administrator, report)).status, 'done');
    await assertWholeReport(administrator, report);
    await waitForEmptyJobQueue(backend);
  });

  it('an acknowledged photo is intact and gets its variants', async (context) => {
    const { organization, administrator, killAndReplace } = await setUpScenario(context);
    const photo = await createPendingPhoto(organization);
    await photo.upload();

    await killAndReplace();

    assert.deepEqual(await photo.download(), photo.jpeg);
    await waitForVariants(administrator);
  });

  it('acknowledged records remain, and resending the others duplicates none', async (context) => {
    const { administrator, event, killAndReplace } = await setUpScenario(context);
    const writers = await startWriters(Array(4).fill(administrator), event);

    await killAndReplace();
    const { acknowledged, unacknowledged } = await writers.waitForFailure();
    await administrator.sendMutations(unacknowledged);

    const { evidence, auditEntries } = await administrator.pullAllRows();
    assert.deepEqual(listSortedIds(evidence), listSortedIds([...acknowledged, ...unacknowledged]));
    assert.equal(auditEntries.length, evidence.length);
  });

  it('a sync that had not committed leaves no row and no gap in the numbers', async (context) => {
    const { administrator, event, killAtLock } = await setUpScenario(context);

    await killAtLock('LOCK mutation_results IN EXCLUSIVE MODE', () =>
      administrator.sendMutations(buildEvidenceMutations(event, 2)),
    );

    const [row] = await administrator.sendMutations(buildEvidenceMutations(event, 1));
    assert.equal(row.recordNumber, 1);
    assert.deepEqual(listSortedIds((await administrator.pullAllRows()).evidence), [row.id]);
  });

  it('a sync that had committed but not answered is replayed', async (context) => {
    const { administrator, event, killAtLock } = await setUpScenario(context);
    const mutations = buildEvidenceMutations(event, 1);
    // The epoch is read with the page of changes, after the commit.
    await killAtLock('LOCK sync_state', () => administrator.sendMutations(mutations));
    const { evidence: committedRows } = await administrator.pullAllRows();

    const replayedRows = await administrator.sendMutations(mutations);

    assert.deepEqual(replayedRows, committedRows);
  });

  it('a half-sent photo is not served, and can be sent again', async (context) => {
    const { organization, administrator, killAndReplace } = await setUpScenario(context);
    const photo = await createPendingPhoto(organization);
    await startPartialUpload(administrator, photo);

    await killAndReplace();

    await assertRefusal(photo.download(), NOT_FOUND);
    await photo.upload();
    assert.deepEqual(await photo.download(), photo.jpeg);
  });

  it('a stored but unconfirmed photo is not served, and can be sent again', async (context) => {
    const { organization, killAtLock } = await setUpScenario(context);
    const photo = await createPendingPhoto(organization);

    await killAtLock('SELECT FROM organization_counters FOR UPDATE', photo.upload);

    await assertRefusal(photo.download(), NOT_FOUND);
    await photo.upload();
    assert.deepEqual(await photo.download(), photo.jpeg);
  });
});
