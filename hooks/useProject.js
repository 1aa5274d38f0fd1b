import useLocalQuery from './useLocalQuery';

/** Loads a project. `data` is null when `projectId` is undefined or unknown. */
const useProject = (projectId) =>
  useLocalQuery(
    async ({ projects }) => (projectId ? projects.getProject(projectId) : null),
    [projectId],
  );

export default useProject;
