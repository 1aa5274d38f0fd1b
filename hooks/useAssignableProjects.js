import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/** Returns the active projects that the server has accepted and that the user can see. */
const useAssignableProjects = () => {
  const { orgId } = useSession();
  const { data = [] } = useLocalQuery(({ projects }) => projects.listProjects(orgId), [orgId]);

  return data.filter(
    ({ status, version, isAccessible }) => status === 'active' && version > 0 && isAccessible,
  );
};

export default useAssignableProjects;
