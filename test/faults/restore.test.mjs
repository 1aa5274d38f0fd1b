// Follows the backup and restore procedure of docs/deployment.md, onto a new cluster.

import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';

import { createTestOrganization } from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { createSession, openSyncedDevice } from './support/devices.mjs';
import { REQUIRES_POSTGRES_TOOLS, runPostgresTool } from './support/optionalTools.mjs';
import { startPostgresCluster } from './support/postgresCluster.mjs';
import { createNoiseJpeg, listSortedIds } from './support/requests.mjs';
import { startTcpProxy } from './support/tcpProxy.mjs';

async function setUpScenario(context) {
  const backend = await Backend.startForTest(context);
  const organization = await createTestOrganization(backend);
  const { administrator, event, addMember } = organization;
  // A device keeps one address while the instance behind it is replaced.
  const proxy = await startTcpProxy(backend, () => backend.apiUrl);
  const openDevice = (client) => openSyncedDevice(backend, client, `http://${proxy.address}`);
  const agent = await addMember('Field agent');
  const device = await openDevice(agent);
  const backupDirectory = await backend.createTemporaryDirectory();
  const dumpPath = path.join(backupDirectory, 'pinproof.dump');
  const mediaPath = path.join(backupDirectory, 'media');

  async function createBackup() {
    await runPostgresTool('pg_dump', [
      '--format=custom',
      '--file',
      dumpPath,
      backend.env.DATABASE_URL,
    ]);
    const filter = (source) => source !== backend.getStoragePath('temporary');
    await cp(backend.env.STORAGE_DIRECTORY, mediaPath, { recursive: true, filter });
  }

  async function restoreBackup() {
    await backend.instance.kill();
    const { databaseUrl } = await startPostgresCluster(backend);
    Object.assign(backend.env, { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: mediaPath });
    await backend.query(
      'CREATE ROLE pinproof_tenant NOLOGIN; GRANT pinproof_tenant TO CURRENT_USER',
    );
    await runPostgresTool('pg_restore', [
      '--no-owner',
      '--single-transaction',
      '--dbname',
      databaseUrl,
      dumpPath,
    ]);
    await backend.runSubcommand('rotate-sync-epoch');
    await backend.startReplacement(administrator);
  }

  /** Saves and syncs a record with one photo. */
  async function capturePhoto() {
    const jpeg = await createNoiseJpeg();
    const { id } = await device.workspace.drafts.openDraft({ eventId: event.id });
    const photoId = await device.addPhoto(id, jpeg);
    await device.workspace.drafts.saveDraft(id, { title: 'Loose handrail' });
    await device.syncOnce();
    const download = () => administrator.sendRequest('GET', `/photos/${photoId}/original`);
    return { id, jpeg, download };
  }

  const steps = { openDevice, capturePhoto, createBackup, restoreBackup };
  return { ...organization, ...steps, backend, agent, device };
}

describe('after a restore', { ...REQUIRES_POSTGRES_TOOLS, concurrency: 2 }, () => {
  it('the server has the photos of the backup, and a device resends later ones', async (context) => {
    const { administrator, device, capturePhoto, createBackup, restoreBackup } =
      await setUpScenario(context);
    const earlierRecord = await capturePhoto();
    await createBackup();
    const laterRecord = await capturePhoto();

    await restoreBackup();
    assert.deepEqual(listSortedIds((await administrator.pullAllRows()).evidence), [
      earlierRecord.id,
    ]);
    await device.syncOnce();

    assert.deepEqual(await earlierRecord.download(), earlierRecord.jpeg);
    assert.deepEqual(await laterRecord.download(), laterRecord.jpeg);
    assert.equal((await device.workspace.unsent.countUnsent()).totalCount, 0);
  });

  it('a device resends its edit of a record that the backup has', async (context) => {
    const { administrator, device, capturePhoto, createBackup, restoreBackup } =
      await setUpScenario(context);
    const { id } = await capturePhoto();
    await createBackup();
    await device.editEvidence(id, { title: 'Edited after the backup' });
    await device.syncOnce();

    await restoreBackup();
    await device.syncOnce();

    const { evidence } = await administrator.pullAllRows();
    assert.deepEqual(
      evidence.map((row) => row.title),
      ['Edited after the backup'],
    );
  });

  it("another user's device keeps a record that the server lacks", async (context) => {
    const { administrator, openDevice, capturePhoto, createBackup, restoreBackup } =
      await setUpScenario(context);
    const otherDevice = await openDevice(administrator);
    await createBackup();
    const { id } = await capturePhoto();
    await otherDevice.syncOnce();

    await restoreBackup();
    await otherDevice.syncOnce();

    assert.equal(otherDevice.workspace.sync.getStatus().errorCode, null);
    assert.equal((await otherDevice.getEvidence(id)).title, 'Loose handrail');
  });

  it('a device whose session the backup lacks resends after signing in', async (context) => {
    const { backend, agent, device, capturePhoto, createBackup, restoreBackup } =
      await setUpScenario(context);
    await createBackup();
    device.tokens = await createSession(agent, backend.apiUrl);
    const record = await capturePhoto();

    await restoreBackup();
    await device.syncOnce();
    assert.equal(device.workspace.sync.getStatus().errorCode, 'session_revoked');
    device.tokens = await createSession(agent, backend.apiUrl);
    await device.syncOnce();

    assert.deepEqual(await record.download(), record.jpeg);
  });
});
