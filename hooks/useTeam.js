import { buildTeam } from '../utils/team';
import useApi from './useApi';
import useLocalQuery from './useLocalQuery';
import useServerResource from './useServerResource';
import useSession from './useSession';

/** The synced directory lacks invites, so it serves only until the first successful request. */
const loadSyncedTeam = async (directory, orgId) => {
  const members = await directory.listMembers(orgId);
  return members.length > 0 ? { members, profiles: await directory.listProfiles(orgId) } : null;
};

/**
 * Loads the members, invites and profiles, in the form of `useServerResource` with `buildTeam`'s
 * result as `data`. `data` is read from the cache, so one screen's reload updates every screen.
 *
 * @param {unknown[]} [dependencies] A change of these reloads from the server.
 */
const useTeam = (dependencies) => {
  const api = useApi();
  const { orgId } = useSession();
  const cacheKey = `team:${orgId}`;

  const fetchTeam = async () => {
    const [members, profiles] = await Promise.all([
      api.members.listMembers(orgId),
      api.profiles.listProfiles(orgId),
    ]);
    return { members, profiles };
  };
  const resource = useServerResource(cacheKey, fetchTeam, dependencies);
  const storedTeam = useLocalQuery(
    async ({ cache, directory }) =>
      (await cache.getValue(cacheKey)) ?? loadSyncedTeam(directory, orgId),
    [cacheKey],
  );

  const data = storedTeam.data ? buildTeam(storedTeam.data) : null;
  return { ...resource, data, isLoading: !data && (storedTeam.isLoading || !resource.error) };
};

export default useTeam;
