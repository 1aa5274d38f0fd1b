import useApi from './useApi';
import useSession from './useSession';
import useWorkspace from './useWorkspace';

/**
 * Returns the requests that change members and profiles, without their `orgId` parameter. Each
 * reloads `team` (from `useTeam`) before it resolves.
 */
const useTeamActions = (team) => {
  const { members, profiles } = useApi();
  const { orgId } = useSession();
  const { sync } = useWorkspace();

  const createAction =
    (sendRequest) =>
    async (...parameters) => {
      const result = await sendRequest(orgId, ...parameters).catch((error) => {
        // A refusal can mean that `team` is outdated, and invites are stored even if mail fails.
        team.reload();
        throw error;
      });
      sync.requestSync();
      await team.reload();
      return result;
    };

  return {
    sendInvites: createAction(members.sendInvites),
    resendInvite: createAction(members.resendInvite),
    assignProfile: createAction(members.assignProfile),
    customizePermissions: createAction(members.customizePermissions),
    removeMember: createAction(members.removeMember),
    createPermissionProfile: createAction(profiles.createPermissionProfile),
    updatePermissionProfile: createAction(profiles.updatePermissionProfile),
    deleteProfile: createAction(profiles.deleteProfile),
  };
};

export default useTeamActions;
