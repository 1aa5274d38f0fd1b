import { createStore } from 'zustand/vanilla';

import { createApi } from '../services/api';
import { createErrorReporter } from '../services/errorReporter';
import { loadCredentials, saveCredentials } from '../services/session/credentials';
import { openSession } from '../services/session/session';

// A weak signal delays the launch by at most this long. Terms that arrive later gate the next one.
const SERVER_CHECK_TIMEOUT_MS = 2_000;

const waitWithTimeout = (promise) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, SERVER_CHECK_TIMEOUT_MS);
    promise.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });

/**
 * Creates the store of who is signed in. `status` is `starting`, `signedOut`, `signedIn`, `locked`
 * (the session was revoked and its workspace is kept) or `failed` (with `startError`).
 */
export const createSessionStore = ({ adapters, apiUrl }) =>
  createStore((set, get) => {
    const reportError = createErrorReporter(adapters.crashReporter);
    const publicApi = createApi({
      baseUrl: apiUrl,
      tokenStore: { getTokens: () => null },
      onSessionRevoked: () => {},
    });
    const emptyState = {
      api: publicApi,
      workspace: null,
      email: null,
      user: null,
      organizations: [],
      orgId: null,
      unacceptedTerms: null,
      startError: null,
    };
    let session = null;
    let workspaceRelease = Promise.resolve();

    const closeSession = (nextStatus, release) => {
      const closedSession = session;
      session = null;
      set({ ...emptyState, status: nextStatus });
      if (closedSession) {
        workspaceRelease = release(closedSession).catch(reportError);
      }
      return workspaceRelease;
    };

    const startSession = async (credentials) => {
      // The previous workspace must be closed before its file can be opened again.
      await closeSession('starting', (previous) =>
        previous.userId === credentials.userId
          ? previous.workspace.close()
          : previous.releaseWorkspace(),
      );
      session = await openSession({
        credentials,
        adapters,
        apiUrl,
        reportError,
        onAccountChange: set,
        onRevoked: () => set({ status: 'locked' }),
      });
      const { api, workspace, email, account, terms, refreshCache, handleError } = session;
      set({ api, workspace, email });
      if (!credentials.tokens) {
        set({ status: 'locked' });
        return;
      }

      const isCached = await account.restoreAccount();
      await (isCached ? waitWithTimeout(refreshCache().catch(handleError)) : refreshCache());
      const unacceptedTerms = await terms.getUnacceptedTerms(get().orgId);
      if (get().status === 'starting') {
        set({ status: 'signedIn', unacceptedTerms });
      }
    };

    const handleStartError = (startError) => {
      reportError(startError);
      if (get().status === 'starting') {
        set({ status: 'failed', startError });
      }
    };

    const signIn = async (requestSession, data) => {
      const { user, accessToken, refreshToken } = await requestSession({
        ...data,
        deviceName: adapters.deviceInfo.getDeviceName(),
      });
      const tokens = { accessToken, refreshToken };
      const credentials = { userId: user.id, email: user.email, tokens };
      await saveCredentials(adapters.secureStorage, credentials);
      await startSession(credentials).catch(handleStartError);
    };

    const enterOrganization = async (accountChanges) => {
      const { account, terms, handleError } = session;
      await waitWithTimeout(terms.refreshTerms(accountChanges.orgId).catch(handleError));
      set({ unacceptedTerms: await terms.getUnacceptedTerms(accountChanges.orgId) });
      await account.updateAccount(accountChanges);
    };

    const addOrganization = (organization) =>
      enterOrganization({
        organizations: [
          ...get().organizations.filter(({ id }) => id !== organization.id),
          organization,
        ],
        orgId: organization.id,
      });

    const endSession = async (release) => {
      await session?.signOut();
      set({ isResettingPassword: false });
      await closeSession('signedOut', release);
    };

    return {
      ...emptyState,
      status: 'starting',
      isOnline: true,
      isResettingPassword: false,
      signInToken: null,
      inviteCode: null,

      setIsOnline: (isOnline) => set({ isOnline }),
      setIsResettingPassword: (isResettingPassword) => set({ isResettingPassword }),
      setSignInToken: (signInToken) => set({ signInToken }),
      setInviteCode: (inviteCode) => set({ inviteCode }),

      /** Resumes the stored session, from cached data when the server cannot be reached. */
      restoreSession: () => {
        set({ status: 'starting' });
        return loadCredentials(adapters.secureStorage)
          .then((credentials) =>
            credentials ? startSession(credentials) : set({ status: 'signedOut' }),
          )
          .catch(handleStartError);
      },

      /** @param {{ email: string, password: string }} data */
      signInWithPassword: (data) => {
        set({ isResettingPassword: false });
        return signIn(publicApi.auth.signInWithPassword, data);
      },

      /** @param {{ token: string } | { email: string, code: string }} data */
      redeemMagicLink: (data) => signIn(publicApi.auth.redeemMagicLink, data),

      /** Updates the cached account and terms. It never rejects and never opens the terms gate. */
      refreshAccount: async () => {
        if (get().status === 'signedIn') {
          await session.refreshCache().catch(session.handleError);
        }
      },

      acceptTerms: async () => {
        await session.terms.queueAcceptance(get().unacceptedTerms.id);
        set({ unacceptedTerms: null });
        session.terms.refreshTerms(get().orgId).catch(session.handleError);
      },

      updateDisplayName: async (displayName) => {
        const { api, account } = session;
        await account.updateAccount({ user: await api.account.updateDisplayName(displayName) });
      },

      /** @param {{ password: string, currentPassword?: string }} data */
      setPassword: async (data) => {
        const { api, account } = session;
        await api.account.setPassword(data);
        set({ isResettingPassword: false });
        await account.updateAccount({ user: { ...get().user, hasPassword: true } });
      },

      selectOrganization: (orgId) => enterOrganization({ orgId }),

      createOrganization: async (name) => {
        const timeZone = adapters.deviceInfo.getTimeZone();
        await addOrganization(await get().api.organizations.createOrganization({ name, timeZone }));
      },

      joinOrganization: async (code) => {
        const organization = await get().api.organizations.joinOrganization(code);
        set({ inviteCode: null });
        await addOrganization(organization);
      },

      /** Unsent work stays on the device and syncs when its owner signs in again. */
      signOut: () => endSession(({ releaseWorkspace }) => releaseWorkspace()),

      /** Deletes the account on the server, then all of its data on the device. */
      deleteAccount: async () => {
        await get().api.account.deleteAccount();
        await endSession(({ workspace }) => workspace.destroy());
      },
    };
  });
