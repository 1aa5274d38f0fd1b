import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/** Loads `{ projects, isFiltered, recentEvent, drafts }` for the selected organization. */
const useProjectList = (searchText) => {
  const { orgId } = useSession();

  return useLocalQuery(
    async ({ projects, events, drafts }) => ({
      projects: await projects.listProjects(orgId, { searchText }),
      isFiltered: searchText !== '',
      recentEvent: await events.getRecentEvent(orgId),
      drafts: await drafts.listDrafts({ orgId }),
    }),
    [orgId, searchText],
  );
};

export default useProjectList;
