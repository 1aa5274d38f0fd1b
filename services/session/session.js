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

  return {
    api,
    workspace,
    userId: credentials.userId,
    email: credentials.email,
    account: createAccountService({
      api,
      cache: workspace.cache,
      onChange: (account) => isActive && onAccountChange(account),
      onOrgIdsChange: (orgIds) => isActive && workspace.sync.start(orgIds),
    }),
    terms: createTermsService({ api, cache: workspace.cache }),

    /** Forgets the credentials. It works offline, where the server's session is left to expire. */
    signOut: async () => {
      isActive = false;
      workspace.sync.stop();
      api.auth.signOut().catch(reportError);
      await deleteCredentials(adapters.secureStorage);
    },

    /** Closes the workspace, and deletes it if it holds no unsent work. */
    releaseWorkspace: async () => {
      const { totalCount } = await workspace.unsent.countUnsent();
      await (totalCount === 0 ? workspace.destroy() : workspace.close());
    },
  };
};
