const CACHE_KEY = 'account';

/**
 * @typedef {import('../api/schema').components['schemas']['Account'] & { orgId: string | null }} Account
 * The response of `GET /me` with the selected organization's id.
 */

const selectOrgId = ({ organizations, orgId }) =>
  (organizations.find(({ id }) => id === orgId) ?? organizations[0])?.id ?? null;

/**
 * Keeps the account in the workspace's cache and syncs its organizations.
 *
 * @param {object} options
 * @param {(account: Account) => void} options.onChange
 */
export const createAccountService = ({ api, workspace, onChange }) => {
  const syncedOrgIds = new Set();
  let account = null;
  let revision = 0;

  const setAccount = (nextAccount) => {
    account = { ...nextAccount, orgId: selectOrgId(nextAccount) };
    revision += 1;
    onChange(account);

    // A former organization stays in the set: its refusal is what marks unsent work as failed.
    const newOrganizations = account.organizations.filter(({ id }) => !syncedOrgIds.has(id));
    newOrganizations.forEach(({ id }) => syncedOrgIds.add(id));
    if (newOrganizations.length > 0) {
      workspace.sync.start([...syncedOrgIds]);
    }
  };

  /** @param {Partial<Account>} changes */
  const updateAccount = (changes) => {
    setAccount({ ...account, ...changes });
    return workspace.cache.setValue(CACHE_KEY, account);
  };

  return {
    updateAccount,

    /** Publishes the cached account and starts syncing. Resolves with whether there is one. */
    restoreAccount: async () => {
      const unsentItems = await workspace.unsent.listUnsent();
      unsentItems.forEach(({ orgId }) => syncedOrgIds.add(orgId));
      workspace.sync.start([...syncedOrgIds]);

      const cachedAccount = await workspace.cache.getValue(CACHE_KEY);
      if (cachedAccount) {
        setAccount(cachedAccount);
      }
      return cachedAccount !== null;
    },

    /** Loads the account from the server. A response older than a local change is discarded. */
    refreshAccount: async () => {
      const requestRevision = revision;
      const serverAccount = await api.account.getAccount();
      if (requestRevision === revision) {
        await updateAccount(serverAccount);
      }
    },
  };
};
