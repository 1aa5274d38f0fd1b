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
  // Requests and local changes take revisions from one counter, in the order that they start.
  let lastRevision = 0;
  let accountRevision = 0;

  const allocateRevision = () => (lastRevision += 1);

  const setAccount = (nextAccount, revision) => {
    const orgIds = listOrgIds(nextAccount);
    if (!account || orgIds.join() !== listOrgIds(account).join()) {
      onOrgIdsChange(orgIds);
    }
    account = { ...nextAccount, orgId: selectOrgId(nextAccount) };
    accountRevision = revision;
    onChange(account);
  };

  const saveAccount = (changes, revision) => {
    setAccount({ ...account, ...changes }, revision);
    return cache.setValue(CACHE_KEY, account);
  };

  return {
    /** @param {Partial<Account>} changes */
    updateAccount: (changes) => {
      // A response holds no orgId, so a selection does not make one in flight stale.
      const isSelectionOnly = Object.keys(changes).every((key) => key === 'orgId');
      return saveAccount(changes, isSelectionOnly ? accountRevision : allocateRevision());
    },

    listOrgIds: () => listOrgIds(account),

    /** Publishes the cached account. Resolves with whether there is one. */
    restoreAccount: async () => {
      const cachedAccount = await cache.getValue(CACHE_KEY);
      if (cachedAccount) {
        setAccount(cachedAccount, allocateRevision());
      }
      return cachedAccount !== null;
    },

    /** Loads the account from the server, unless a later revision is applied first. */
    refreshAccount: async () => {
      const requestRevision = allocateRevision();
      const serverAccount = await api.account.getAccount();
      if (requestRevision > accountRevision) {
        await saveAccount(serverAccount, requestRevision);
      }
    },
  };
};
