import { toggleValue } from '../utils/toggleValue';
import { showErrorToast } from '../utils/toast';
import useAssignableProjects from './useAssignableProjects';
import useAsyncAction from './useAsyncAction';
import useWorkspace from './useWorkspace';

/**
 * Returns the assignable `projects` and the `projectIds` of `member` among them.
 * `assignment.run(projectIds)` edits the projects locally, so it also works offline.
 */
const useMemberProjects = ({ status, userId, projectIds: invitedProjectIds }) => {
  const workspace = useWorkspace();
  const { projects, isLoading } = useAssignableProjects();

  const isAssigned = ({ id, memberIds }) =>
    status === 'invited' ? invitedProjectIds.includes(id) : memberIds.includes(userId);

  const assignment = useAsyncAction(
    async (projectIds) => {
      const changedProjects = projects.filter(
        (project) => isAssigned(project) !== projectIds.includes(project.id),
      );
      for (const { id, memberIds } of changedProjects) {
        await workspace.projects.updateProject(id, { memberIds: toggleValue(memberIds, userId) });
      }
    },
    { onError: showErrorToast },
  );

  return {
    projects,
    isLoading,
    projectIds: projects.filter(isAssigned).map(({ id }) => id),
    assignment,
  };
};

export default useMemberProjects;
