const CACHE_KEY = 'account';

/**
 * @typedef {import('../api/schema').components['schemas']['Account'] & { orgId: string | null }} Account
 * The response of `GET /me` with the selected organization's id.
 */

const listOrgIds = ({ organizations }) => organizations.map(({ id }) => id);

const selectOrgId = ({ organizations, orgId }) =>
  (organizations.find(({ id }) => id === orgId) ?? organizations[0])?.id ?? null;

/**
 * Keeps the account in `cache`, so that the app starts offline.
 *
 * @param {object} options
 * @param {(account: Account) => void} options.onChange
 * @param {(orgIds: string[]) => void} options.onOrgIdsChange
 */
export const createAccountService = ({ api, cache, onChange, onOrgIdsChange }) => {
  let account = null;
  let revision = 0;

  const setAccount = (nextAccount) => {
    const orgIds = listOrgIds(nextAccount);
    if (!account || orgIds.join() !== listOrgIds(account).join()) {
      onOrgIdsChange(orgIds);
    }
    account = { ...nextAccount, orgId: selectOrgId(nextAccount) };
    revision += 1;
    onChange(account);
  };

  /** @param {Partial<Account>} changes */
  const updateAccount = (changes) => {
    setAccount({ ...account, ...changes });
    return cache.setValue(CACHE_KEY, account);
  };

  return {
    updateAccount,

    listOrgIds: () => listOrgIds(account),

    /** Publishes the cached account. Resolves with whether there is one. */
    restoreAccount: async () => {
      const cachedAccount = await cache.getValue(CACHE_KEY);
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
