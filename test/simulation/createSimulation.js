import { openTestDevice } from '../support/openTestDevice';
import { apiUrl, orgId } from './createAdminClient';
import { startFaultProxy } from './startFaultProxy';

/** The role of each device's user. One field agent has two devices. */
export const DEVICE_ROLES = ['lead', 'firstAgent', 'firstAgent', 'secondAgent'];

const openDevice = async ({ userId, tokens }, index) => {
  const proxy = await startFaultProxy(apiUrl);
  const device = await openTestDevice({ baseUrl: proxy.url, userId, orgIds: [orgId], tokens });
  await device.connect();
  return Object.assign(device, { index, proxy });
};

/**
 * Creates one seed's project, events and freshly installed devices. `saves`, `photos`,
 * `photoEdits` and `links` record what the users have saved.
 *
 * @param {Awaited<ReturnType<import('./createAdminClient').createAdminClient>>} adminClient
 * @param {{ userId: string, tokens: object }[]} sessions One per device.
 */
export const createSimulation = async (adminClient, sessions) => {
  const memberIds = [...new Set([adminClient.observerId, ...sessions.map(({ userId }) => userId)])];
  let project = await adminClient.writeRow('project', {
    name: 'Depot',
    status: 'active',
    memberIds,
  });
  const event = { projectId: project.id, startDate: '2026-01-08', status: 'open', assigneeIds: [] };
  const { id: previousEventId } = await adminClient.writeRow('event', {
    ...event,
    title: 'Survey',
  });
  await adminClient.writeRow('event', { ...event, title: 'Follow-up', previousEventId });
  const devices = await Promise.all(sessions.map(openDevice));
  const viewerIds = new Set();

  const runOnAllDevices = (task) => Promise.all(devices.map(task));

  const updateProject = async (changes) => {
    project = await adminClient.writeRow('project', { ...project, ...changes });
  };

  const toggleViewerProfile = (userId) => {
    const wasViewer = viewerIds.delete(userId);
    if (!wasViewer) {
      viewerIds.add(userId);
    }
    return adminClient.setProfile(userId, wasViewer ? 'Field agent' : 'Viewer');
  };

  const sendQueuedWork = async ({ workspace, waitUntilIdle }) => {
    await workspace.sync.syncNow();
    await waitUntilIdle();
  };

  /** Sends the backlog through `faults`, and leaves the connection without any. */
  const sendBacklog = (faults) =>
    runOnAllDevices(async (device) => {
      await device.waitUntilIdle();
      await device.proxy.clearFaults();
      device.proxy.addFaults(faults);
      await sendQueuedWork(device);
      await device.proxy.clearFaults();
    });

  /** Lets every device send, then lets every device pull. */
  const syncAllDevices = async () => {
    // One device's event change can unblock another's refused work, which the third round pulls.
    for (let round = 0; round < 3; round += 1) {
      await runOnAllDevices(sendQueuedWork);
    }
  };

  const grantAllAccess = async () => {
    await updateProject({ status: 'active', memberIds });
    await Promise.all([...viewerIds].map(toggleViewerProfile));
  };

  return {
    adminClient,
    devices,
    /** @type {{ deviceIndex: number, evidenceId: string, title?: string }[]} One per mutation. */
    saves: [],
    /** @type {{ deviceIndex: number, evidenceId: string, photoId: string, sha256: string }[]} */
    photos: [],
    /**
     * @type {{ deviceIndex: number, evidenceId: string, photoId: string,
     *   change?: { field: string, value: unknown } }[]} One per mutation.
     */
    photoEdits: [],
    /** @type {{ id: string, previousId: string }[]} Follow-up events and re-inspections. */
    links: [],
    getProject: () => project,
    updateProject,
    toggleViewerProfile,
    runOnAllDevices,
    sendBacklog,
    syncAllDevices,

    /** Removes every reason for a refusal. Only exhausted uploads are retried by the user. */
    restoreAccess: async () => {
      await grantAllAccess();
      // The first request learns of the new access; the second carries the refused work.
      await sendBacklog([null, 'lostResponse']);
      await runOnAllDevices(sendQueuedWork);
      const { events } = await adminClient.readRows();
      for (const event of events.filter(({ status }) => status === 'closed')) {
        await adminClient.writeRow('event', { ...event, status: 'open' });
      }
      await runOnAllDevices(async ({ workspace: { unsent } }) => {
        const exhaustedItems = (await unsent.listUnsent()).filter(({ errorCode }) =>
          ['network_error', 'service_unavailable'].includes(errorCode),
        );
        await Promise.all(exhaustedItems.map(({ id }) => unsent.retryItem(id)));
      });
    },

    close: async () => {
      await runOnAllDevices(async (device) => {
        await device.waitUntilIdle();
        await device.workspace.destroy();
        await device.proxy.stop();
        sessions[device.index].tokens = device.tokens;
      });
      await grantAllAccess();
      await updateProject({ memberIds: [] });
    },
  };
};
