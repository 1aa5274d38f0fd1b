/**
 * Reads an organization's sync state and directory; the defaults apply before its first sync.
 *
 * @param {import('./openDatabase').Connection} connection
 * @param {string} orgId
 */
export const getOrganizationState = async (connection, orgId) => {
  const stored = await connection.getFirst('SELECT * FROM organizations WHERE id = $orgId', {
    orgId,
  });
  return {
    cursor: stored?.cursor ?? null,
    directory: JSON.parse(stored?.directory ?? null),
    visibleProjectIds: JSON.parse(stored?.visibleProjectIds ?? '[]'),
    isRestoring: Boolean(stored?.isRestoring),
    lastSyncedAt: stored?.lastSyncedAt ?? null,
  };
};

/** Replaces the state that `getOrganizationState` returns. */
export const writeOrganizationState = (connection, orgId, state) =>
  connection.run(
    `REPLACE INTO organizations
       (id, directory, cursor, visible_project_ids, is_restoring, last_synced_at)
     VALUES ($orgId, $directory, $cursor, $visibleProjectIds, $isRestoring, $lastSyncedAt)`,
    { orgId, ...state },
  );

/** Returns the permissions of an active member, or an empty list. */
export const findPermissions = (directory, userId) => {
  const member = directory?.members.find(
    (candidate) => candidate.userId === userId && candidate.status === 'active',
  );
  return directory?.profiles.find((profile) => profile.id === member?.profileId)?.permissions ?? [];
};

/** Returns a function that maps a user id to a name, or to null if the user is unknown. */
export const loadUserNameLookup = async (connection, orgId) => {
  const { directory } = await getOrganizationState(connection, orgId);
  const names = new Map(
    directory?.members.map((member) => [member.userId, member.displayName ?? member.email]),
  );
  return (userId) => (userId && names.get(userId)) ?? null;
};
