import { findPermissions, getOrganizationState } from '../database/organizations';

const getSortName = (member) => member.displayName ?? member.email ?? '';

/**
 * Reads the organization, members and profiles that the last sync delivered.
 *
 * @param {import('../workspace').Context} context
 */
export const createDirectory = ({ database, userId }) => {
  const readState = (orgId) =>
    database.read((connection) => getOrganizationState(connection, orgId));

  return {
    /** Resolves with the organization's settings, or with null before the first sync. */
    getOrganization: async (orgId) => (await readState(orgId)).directory?.organization ?? null,

    /** Lists active and removed members by name, each with its `profileName`. */
    listMembers: async (orgId) => {
      const { members = [], profiles } = (await readState(orgId)).directory ?? {};
      return members
        .map((member) => ({
          ...member,
          profileName: profiles.find((profile) => profile.id === member.profileId)?.name ?? null,
        }))
        .sort((left, right) => getSortName(left).localeCompare(getSortName(right)));
    },

    /** Lists the permission profiles. */
    listProfiles: async (orgId) => (await readState(orgId)).directory?.profiles ?? [],

    /** Resolves with the user's permissions, or with null before the first sync. */
    getOwnPermissions: async (orgId) => {
      const { directory } = await readState(orgId);
      return directory && findPermissions(directory, userId);
    },

    /** Resolves with the time of the last complete sync, or with null before the first. */
    getLastSyncedAt: async (orgId) => (await readState(orgId)).lastSyncedAt,
  };
};
