import { saveCredentials } from '../../services/session/credentials';
import { createSessionStore } from '../../stores/sessionStore';
import { createMemoryAdapters } from './createMemoryAdapters';
import { startFakeServer } from './startFakeServer';

export const TEST_PASSWORD = 'correct horse battery';

const deviceInfo = {
  getDeviceName: () => 'Pixel 9',
  getTimeZone: () => 'Europe/London',
  getLanguageTag: () => 'en-GB',
};

// The fake server has no live-update socket.
class SilentWebSocket {
  close() {}
}

/**
 * Before each test, starts a fake server with an organization, a project and an open event, an
 * `administrator` and an `agent` who have accepted the terms, and one signed-out device. The
 * returned object is filled then. A test fails if the device reports an error that it left there.
 */
export const setUpSessionScenario = () => {
  const scenario = {};

  scenario.getState = () => scenario.sessionStore.getState();

  /** Creates a user who has accepted the default terms and belongs to no organization. */
  scenario.registerUser = (email, displayName) => {
    const user = scenario.server.registerUser({ email, displayName, password: TEST_PASSWORD });
    scenario.server.acceptCurrentTerms(user.id);
    return user;
  };

  /** Leaves the device as an earlier sign-in of `user` would. */
  scenario.storeCredentials = ({ id, email }) =>
    saveCredentials(scenario.adapters.secureStorage, {
      userId: id,
      email,
      tokens: scenario.server.createSession(id, deviceInfo.getDeviceName()),
    });

  /** Ends the previous process, if any, and creates the store of a new one on the same storage. */
  scenario.startProcess = async () => {
    await scenario.sessionStore?.getState().workspace?.close();
    const { adapters, server } = scenario;
    scenario.sessionStore = createSessionStore({ adapters, apiUrl: server.url });
  };

  /** Saves a record in the scenario's event as the signed-in user, and resolves with its id. */
  scenario.saveEvidence = async ({ hasPhoto = false, ...fields } = {}) => {
    const { drafts } = scenario.getState().workspace;
    const { id } = await drafts.openDraft({ eventId: scenario.eventId });
    if (hasPhoto) {
      const sourceUri = scenario.adapters.files.createCachedFile(Buffer.from('jpeg'));
      await drafts.addPhoto(id, { sourceUri, width: 16, height: 12, captureSource: 'camera' });
    }
    return drafts.saveDraft(id, { title: 'Loose handrail', ...fields });
  };

  scenario.listRequests = (route) =>
    scenario.server.requests.filter((request) => request.route === route);

  /** Fails every request and reports no connection. */
  scenario.disconnect = () => {
    scenario.server.failAll('disconnect');
    scenario.adapters.network.setOnline(false);
  };

  scenario.reconnect = () => {
    scenario.server.clearFaults();
    scenario.adapters.network.setOnline(true);
  };

  beforeEach(async () => {
    global.WebSocket = SilentWebSocket;
    const server = await startFakeServer();
    const adapters = { ...createMemoryAdapters(), deviceInfo };
    Object.assign(scenario, { server, adapters, sessionStore: null });

    const administrator = scenario.registerUser('morgan@example.com', 'Morgan Hale');
    const agent = scenario.registerUser('dana@example.com', 'Dana Reyes');
    const orgId = server.registerOrganization(administrator);
    server.addMember(orgId, agent, 'Field agent');
    const projectId = server.createRow(orgId, 'project', { memberIds: [agent.id] }).id;
    const eventId = server.createRow(orgId, 'event', { projectId }).id;
    Object.assign(scenario, { administrator, agent, orgId, projectId, eventId });
  });

  afterEach(async () => {
    const reportedErrors = [...scenario.adapters.crashReporter.errors];
    await scenario.sessionStore?.getState().workspace?.close();
    await scenario.server.stop();
    expect(reportedErrors).toEqual([]);
  });

  return scenario;
};
