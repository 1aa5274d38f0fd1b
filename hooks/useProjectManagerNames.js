import useLocalQuery from './useLocalQuery';
import useMembers from './useMembers';
import useSession from './useSession';

/** Returns the names of the active members who can add others to a project. */
const useProjectManagerNames = () => {
  const { orgId } = useSession();
  const members = useMembers();
  const { data: profiles = [] } = useLocalQuery(
    ({ directory }) => directory.listProfiles(orgId),
    [orgId],
  );

  const managerProfileIds = profiles
    .filter(({ permissions }) => permissions.includes('project.manage'))
    .map(({ id }) => id);

  return members
    .filter(({ status, profileId }) => status === 'active' && managerProfileIds.includes(profileId))
    .map(({ name }) => name);
};

export default useProjectManagerNames;
