import { createStore } from 'zustand/vanilla';

import { getLanguage } from '../locales';
import { createApi } from '../services/api';
import { createErrorReporter } from '../services/errorReporter';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from '../services/session/credentials';
import { openSession } from '../services/session/session';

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

    const publishSession = async (openedSession) => {
      const unacceptedTerms = await openedSession.terms.getUnacceptedTerms(get().orgId);
      if (session === openedSession && get().status !== 'locked') {
        set({ status: 'signedIn', unacceptedTerms });
      }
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
      const openedSession = session;
      const { api, workspace, email, account, refreshCache, handleError } = openedSession;
      set({ api, workspace, email });
      if (!credentials.tokens) {
        set({ status: 'locked' });
        return;
      }

      const refreshSession = () => refreshCache().then(() => publishSession(openedSession));
      if (await account.restoreAccount()) {
        // The launch does not wait for the server, which a weak signal could delay for a long time.
        await publishSession(openedSession);
        await refreshSession().catch(handleError);
      } else {
        await refreshSession();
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

    const enterOrganization = async ({ account, terms }, accountChanges) => {
      const unacceptedTerms = await terms.getUnacceptedTerms(accountChanges.orgId);
      set({ unacceptedTerms, isTermsGateDeferred: false });
      await account.updateAccount(accountChanges);
    };

    const addOrganization = async (requestOrganization) => {
      const currentSession = session;
      const organization = await requestOrganization(currentSession.api.organizations);
      await currentSession.terms.refreshTerms(organization.id).catch(currentSession.handleError);
      const otherOrganizations = get().organizations.filter(({ id }) => id !== organization.id);
      set({ inviteCode: null });
      await enterOrganization(currentSession, {
        organizations: [...otherOrganizations, organization],
        orgId: organization.id,
      });
    };

    const endSession = async (release) => {
      // There is no session after a failed start.
      await (session ? session.signOut() : deleteCredentials(adapters.secureStorage));
      set({ isResettingPassword: false });
      await closeSession('signedOut', release);
    };

    return {
      ...emptyState,
      status: 'starting',
      isOnline: true,
      isResettingPassword: false,
      isTermsGateDeferred: false,
      signInToken: null,
      inviteCode: null,

      setIsOnline: (isOnline) => set({ isOnline }),
      setIsResettingPassword: (isResettingPassword) => set({ isResettingPassword }),
      setIsTermsGateDeferred: (isTermsGateDeferred) => set({ isTermsGateDeferred }),
      setSignInToken: (signInToken) => set({ signInToken }),
      setInviteCode: (inviteCode) => set({ inviteCode }),

      /** Resumes the stored session from cached data. Resolves after the server is checked too. */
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

      selectOrganization: (orgId) => enterOrganization(session, { orgId }),

      registerOrganization: (name) =>
        addOrganization(({ registerOrganization }) =>
          registerOrganization({
            name,
            timeZone: adapters.deviceInfo.getTimeZone(),
            reportLanguage: getLanguage(),
          }),
        ),

      joinOrganization: (code) => addOrganization(({ joinOrganization }) => joinOrganization(code)),

      /** Unsent work stays on the device and syncs when its owner signs in again. */
      signOut: () => endSession(({ releaseWorkspace }) => releaseWorkspace()),

      /** Deletes the account on the server, then all of its data on the device. */
      deleteAccount: async () => {
        await get().api.account.deleteAccount();
        await endSession(({ workspace }) => workspace.destroy());
      },
    };
  });
