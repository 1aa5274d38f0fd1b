import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/** Returns the active projects that the server has accepted and that the user can see. */
const useAssignableProjects = () => {
  const { orgId } = useSession();
  const { data = [], isLoading } = useLocalQuery(
    ({ projects }) => projects.listProjects(orgId),
    [orgId],
  );

  const projects = data.filter(
    ({ status, version, isAccessible }) => status === 'active' && version > 0 && isAccessible,
  );
  return { projects, isLoading };
};

export default useAssignableProjects;
