import useLocalQuery from './useLocalQuery';

const useEventList = (projectId) =>
  useLocalQuery(({ events }) => events.listEvents(projectId), [projectId]);

export default useEventList;
