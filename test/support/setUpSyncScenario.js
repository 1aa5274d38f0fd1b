import { openTestDevice } from './openTestDevice';
import { startFakeServer } from './startFakeServer';

/**
 * Before each test, starts a fake server with one organization, project and open event, and opens
 * a field agent's device that has synced once and is offline. The returned object is filled then.
 * A test fails if a device reports an error that the test has not consumed.
 *
 * @param {Parameters<typeof startFakeServer>[0]} [serverOptions]
 */
export const setUpSyncScenario = (serverOptions) => {
  const scenario = {};
  let devices = [];

  scenario.openDevice = async (user, options) => {
    const { server, orgId } = scenario;
    const device = await openTestDevice({
      baseUrl: server.url,
      userId: user.id,
      orgIds: [orgId],
      tokens: server.createSession(user.id),
      ...options,
    });
    devices.push(device);
    await device.syncOnce();
    return device;
  };

  scenario.createServerRow = (entity, fields, userId) =>
    scenario.server.createRow(scenario.orgId, entity, fields, userId);
  scenario.updateServerRow = (entity, id, changes) =>
    scenario.server.updateRow(scenario.orgId, entity, id, changes);
  scenario.listServerRows = (entity) => scenario.server.listRows(scenario.orgId, entity);
  scenario.listRequests = (route) =>
    scenario.server.requests.filter((request) => request.route === route);

  beforeEach(async () => {
    const server = await startFakeServer(serverOptions);
    const administrator = server.registerUser({ displayName: 'Morgan Hale' });
    const agent = server.registerUser({ displayName: 'Dana Reyes' });
    const orgId = server.registerOrganization(administrator);
    server.addMember(orgId, agent, 'Field agent');
    const projectId = server.createRow(orgId, 'project', { memberIds: [agent.id] }).id;
    const eventId = server.createRow(orgId, 'event', { projectId }).id;
    devices = [];
    Object.assign(scenario, { server, administrator, agent, orgId, projectId, eventId });
    scenario.device = await scenario.openDevice(agent);
    server.requests.length = 0;
  });

  afterEach(async () => {
    await Promise.all(devices.map((device) => device.workspace.close()));
    await scenario.server.stop();
    expect(devices.flatMap((device) => device.adapters.crashReporter.errors)).toEqual([]);
  });

  return scenario;
};
