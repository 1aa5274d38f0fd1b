import { createApi } from '../api';
import { openWorkspace } from '../workspace';
import { createAccountService } from './account';
import { deleteCredentials, saveCredentials } from './credentials';
import { createTermsService } from './terms';

/**
 * Opens one user's workspace with an API bound to their tokens. Nothing is shared between sessions,
 * so a request that outlives a sign-out can never carry or overwrite the next user's tokens.
 *
 * @param {object} options
 * @param {import('./credentials').Credentials} options.credentials
 * @param {(account: import('./account').Account) => void} options.onAccountChange
 * @param {() => void} options.onRevoked
 */
export const openSession = async ({
  credentials,
  adapters,
  apiUrl,
  reportError,
  onAccountChange,
  onRevoked,
}) => {
  let { tokens } = credentials;
  let isActive = true;

  const saveTokens = async (nextTokens) => {
    tokens = nextTokens;
    if (isActive) {
      await saveCredentials(adapters.secureStorage, { ...credentials, tokens });
    }
  };

  const handleSessionRevoked = () => {
    if (isActive) {
      saveTokens(null).catch(reportError);
      isActive = false;
      workspace.sync.stop();
      onRevoked();
    }
  };

  const api = createApi({
    baseUrl: apiUrl,
    tokenStore: { getTokens: () => tokens, saveTokens },
    onSessionRevoked: handleSessionRevoked,
  });
  const workspace = await openWorkspace({ userId: credentials.userId, adapters, api, reportError });
  const terms = createTermsService({ api, cache: workspace.cache });
  const account = createAccountService({
    api,
    cache: workspace.cache,
    onChange: (nextAccount) => isActive && onAccountChange(nextAccount),
    onOrgIdsChange: (orgIds) => isActive && workspace.sync.start(orgIds),
  });

  return {
    api,
    workspace,
    userId: credentials.userId,
    email: credentials.email,
    account,
    terms,

    /** Loads the account, and the terms of each of its organizations, into the cache. */
    refreshCache: async () => {
      await account.refreshAccount();
      const orgIds = account.listOrgIds();
      await Promise.all((orgIds.length > 0 ? orgIds : [null]).map(terms.refreshTerms));
    },

    /** Reports the failure of background work, unless the workspace closed while it ran. */
    handleError: (error) => {
      if (!workspace.isClosed()) {
        reportError(error);
      }
    },

    /**
     * Deletes the credentials. It works offline, where the server's session is left to expire. If
     * it rejects, the session continues.
     */
    signOut: async () => {
      const wasActive = isActive;
      isActive = false;
      try {
        await deleteCredentials(adapters.secureStorage);
      } catch (error) {
        isActive = wasActive;
        throw error;
      }
      workspace.sync.stop();
      api.auth.signOut().catch(reportError);
    },

    /** Closes the workspace, and deletes it if the server has everything in it. */
    releaseWorkspace: async () => {
      const { totalCount } = await workspace.unsent.countUnsent();
      const mayHoldOnlyCopy = totalCount > 0 || (await workspace.unsent.hasUnfinishedRestore());
      await (mayHoldOnlyCopy ? workspace.close() : workspace.destroy());
    },
  };
};
