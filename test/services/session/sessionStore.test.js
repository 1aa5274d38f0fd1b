import { applyDeviceLocales } from '../../../locales';
import { setUpSessionScenario, TEST_PASSWORD } from '../../support/setUpSessionScenario';

const scenario = setUpSessionScenario();
const { getState } = scenario;

const waitUntilSynced = () => getState().workspace.sync.waitUntilIdle();

const waitUntilStarted = () =>
  new Promise((resolve) => {
    scenario.sessionStore.subscribe(({ status }) => status !== 'starting' && resolve());
  });

const launchApp = async () => {
  await scenario.startProcess();
  await getState().restoreSession();
};

const signIn = async ({ email }) => {
  await getState().signInWithPassword({ email, password: TEST_PASSWORD });
  await waitUntilSynced();
};

const saveEvidenceOffline = async (fields) => {
  scenario.disconnect();
  await scenario.saveEvidence(fields);
  await waitUntilSynced();
};

const listServerEvidence = () => scenario.server.listRows(scenario.orgId, 'evidence');

const listLocalProjects = () => getState().workspace.projects.listProjects(scenario.orgId);

beforeEach(async () => {
  await launchApp();
  await signIn(scenario.agent);
});

describe('at launch', () => {
  it.each(['disconnect', 'captivePortal', 'timeout'])(
    'starts from cached data when every request ends in %s',
    async (fault) => {
      scenario.server.failAll(fault);
      await scenario.startProcess();

      getState().restoreSession();
      await waitUntilStarted();

      expect(getState()).toMatchObject({ status: 'signedIn', orgId: scenario.orgId });
      expect(await listLocalProjects()).toHaveLength(1);
    },
  );

  it('uses the tokens of the last refresh', async () => {
    scenario.server.expireAccessTokens(scenario.agent.id);
    await getState().refreshAccount();

    await launchApp();

    expect(getState().status).toBe('signedIn');
    expect(scenario.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('gates offline on terms that the previous run cached', async () => {
    scenario.server.publishTerms({ orgId: scenario.orgId, version: '2' });
    await getState().refreshAccount();
    scenario.disconnect();

    await launchApp();

    expect(getState().unacceptedTerms.version).toBe('2');
  });

  it('gates on new terms although an older response arrived after them', async () => {
    const hold = scenario.server.holdNextResponse('GET /terms/current');
    const olderRefresh = getState().refreshAccount();
    await hold.processed;
    scenario.server.publishTerms({ orgId: scenario.orgId, version: '2' });
    await getState().refreshAccount();
    hold.release();
    await olderRefresh;
    scenario.disconnect();

    await launchApp();

    expect(getState().unacceptedTerms.version).toBe('2');
  });

  it('does not gate again on terms that were accepted offline', async () => {
    scenario.server.publishTerms({ orgId: scenario.orgId, version: '2' });
    await launchApp();
    scenario.disconnect();
    await getState().acceptTerms();

    await launchApp();

    expect(getState()).toMatchObject({ status: 'signedIn', unacceptedTerms: null });
  });
});

describe('offline past the life of the refresh token', () => {
  beforeEach(async () => {
    scenario.disconnect();
    scenario.server.revokeSessions(scenario.agent.id);
    await launchApp();
    await scenario.saveEvidence({ title: 'First', hasPhoto: true });
    await scenario.saveEvidence({ title: 'Second' });
    await waitUntilSynced();
  });

  it('allows browsing and capture', async () => {
    const { items } = await getState().workspace.evidence.listEvidence(scenario.eventId);

    expect(getState().status).toBe('signedIn');
    expect(items).toHaveLength(2);
  });

  it('locks on reconnection, and stays locked after a relaunch offline', async () => {
    scenario.reconnect();
    await waitUntilSynced();
    scenario.disconnect();

    await launchApp();

    expect(getState()).toMatchObject({ status: 'locked', email: 'dana@example.com' });
  });

  it('sends the whole queue after the next sign-in', async () => {
    scenario.reconnect();
    await waitUntilSynced();

    await signIn(scenario.agent);

    expect(listServerEvidence().map(({ title }) => title)).toEqual(['First', 'Second']);
    expect(await getState().workspace.unsent.listUnsent()).toEqual([]);
  });
});

describe('after signing out with unsent work', () => {
  beforeEach(async () => {
    await saveEvidenceOffline({ hasPhoto: true });
    await getState().signOut();
    scenario.reconnect();
    await signIn(scenario.administrator);
  });

  it('neither shows nor sends it for the next user', async () => {
    const { items } = await getState().workspace.evidence.listEvidence(scenario.eventId);

    expect(items).toEqual([]);
    expect(listServerEvidence()).toEqual([]);
  });

  it('sends it when its owner returns', async () => {
    await getState().signOut();

    await signIn(scenario.agent);

    expect(listServerEvidence()).toMatchObject([{ authorId: scenario.agent.id }]);
    expect(await getState().workspace.unsent.listUnsent()).toEqual([]);
  });
});

describe('signing out', () => {
  it('deletes the files of a user with nothing unsent', async () => {
    await scenario.saveEvidence({ hasPhoto: true });
    await waitUntilSynced();

    await getState().signOut();

    expect(scenario.adapters.files.listPaths()).toEqual([]);
  });

  it('keeps the files of a user whom a restored backup does not list as a member', async () => {
    const restoreBackup = scenario.server.createBackup(scenario.orgId);
    await scenario.saveEvidence({ hasPhoto: true });
    await waitUntilSynced();
    restoreBackup();
    scenario.server.removeMember(scenario.orgId, scenario.agent.id);
    await getState().workspace.sync.syncNow();

    await getState().signOut();

    expect(scenario.adapters.files.listPaths()).toHaveLength(1);
  });

  it('deletes the credentials while offline', async () => {
    scenario.disconnect();
    await getState().signOut();

    await launchApp();

    expect(getState().status).toBe('signedOut');
  });

  it('deletes the credentials after a launch that could not open the database', async () => {
    jest.spyOn(scenario.adapters.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('EIO'));
    await launchApp();
    await getState().signOut();

    await launchApp();

    expect(scenario.adapters.crashReporter.errors.splice(0)).toHaveLength(1);
    expect(getState().status).toBe('signedOut');
  });

  it('keeps syncing if the credentials cannot be deleted', async () => {
    jest.spyOn(scenario.adapters.secureStorage, 'deleteItem').mockRejectedValue(new Error('EIO'));
    await expect(getState().signOut()).rejects.toThrow('EIO');

    await scenario.saveEvidence();
    await waitUntilSynced();

    expect(listServerEvidence()).toHaveLength(1);
  });

  it("keeps the next user's tokens when a refresh of the previous user ends late", async () => {
    scenario.server.expireAccessTokens(scenario.agent.id);
    const hold = scenario.server.holdNextResponse('POST /auth/refresh');
    const lateRefresh = getState().refreshAccount();
    await hold.processed;
    await getState().signOut();
    await signIn(scenario.administrator);

    hold.release();
    await lateRefresh;
    await launchApp();

    expect(getState().user.email).toBe('morgan@example.com');
  });
});

describe('organizations', () => {
  it('restores the selected organization at the next launch', async () => {
    await getState().registerOrganization('Reyes Surveys');
    const { orgId } = getState();

    await launchApp();

    expect(orgId).not.toBe(scenario.orgId);
    expect(getState().orgId).toBe(orgId);
  });

  it('creates an organization in the language of the app', async () => {
    applyDeviceLocales([{ languageCode: 'pt', regionCode: 'BR' }]);
    await getState().registerOrganization('Reyes Vistorias');
    applyDeviceLocales([]);

    expect(scenario.listRequests('POST /orgs')).toMatchObject([
      { body: { reportLanguage: 'pt-BR' } },
    ]);
  });

  it('keeps a new organization when an older account response arrives', async () => {
    const hold = scenario.server.holdNextResponse('GET /me');
    const staleRefresh = getState().refreshAccount();
    await hold.processed;
    await getState().registerOrganization('Reyes Surveys');

    hold.release();
    await staleRefresh;

    expect(getState().organizations).toHaveLength(2);
  });

  describe('when two account requests overlap', () => {
    const startHeldRefresh = async () => {
      const hold = scenario.server.holdNextResponse('GET /me');
      const refresh = getState().refreshAccount();
      await hold.processed;
      return () => {
        hold.release();
        return refresh;
      };
    };

    let finishOlderRefresh;
    let finishNewerRefresh;

    beforeEach(async () => {
      finishOlderRefresh = await startHeldRefresh();
      scenario.server.registerOrganization(scenario.agent, { name: 'Reyes Surveys' });
      finishNewerRefresh = await startHeldRefresh();
    });

    it('applies the newer response that arrives last', async () => {
      await finishOlderRefresh();
      await finishNewerRefresh();

      expect(getState().organizations).toHaveLength(2);
    });

    it('applies a response that arrives after an organization was selected', async () => {
      await finishOlderRefresh();
      await getState().selectOrganization(scenario.orgId);
      await finishNewerRefresh();

      expect(getState().organizations).toHaveLength(2);
    });

    it('discards the older response that arrives last', async () => {
      await finishNewerRefresh();
      await finishOlderRefresh();

      expect(getState().organizations).toHaveLength(2);
    });
  });

  it("gates on an organization's own terms when the user joins it", async () => {
    const orgId = scenario.server.registerOrganization(scenario.administrator);
    scenario.server.publishTerms({ orgId, version: 'Site rules' });

    await getState().joinOrganization(scenario.server.createInvite(orgId));

    expect(getState()).toMatchObject({ orgId, unacceptedTerms: { version: 'Site rules' } });
  });
});

it('deletes unsent work with the account', async () => {
  scenario.server.failAll('service_unavailable', { route: 'POST /sync' });
  await scenario.saveEvidence({ hasPhoto: true });

  await getState().deleteAccount();

  expect(getState().status).toBe('signedOut');
  expect(scenario.adapters.files.listPaths()).toEqual([]);
});
