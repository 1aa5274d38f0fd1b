import { useState } from 'react';

import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/**
 * Loads `{ projects, project, events, event }` for the Map tab. `project` is the selected one, else
 * that of the most recent event, else the first; `event` is undefined for "all events".
 */
const useMapScope = () => {
  const { orgId } = useSession();
  const [selection, setSelection] = useState({});

  const query = useLocalQuery(
    async (workspace) => {
      const projects = await workspace.projects.listProjects(orgId);
      const projectId =
        selection.projectId ?? (await workspace.events.getRecentEvent(orgId))?.projectId;
      const project = projects.find(({ id }) => id === projectId) ?? projects[0];
      const events = project ? await workspace.events.listEvents(project.id) : [];
      return {
        projects,
        project,
        events,
        event: events.find(({ id }) => id === selection.eventId),
      };
    },
    [orgId, selection],
  );

  return { query, selectScope: setSelection };
};

export default useMapScope;
