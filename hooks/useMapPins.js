import useLocalQuery from './useLocalQuery';

/** Loads `{ pins, unlocatedCount }` for `eventId`, or for `projectId` when there is no event. */
const useMapPins = ({ projectId, eventId }) =>
  useLocalQuery(
    ({ evidence }) => evidence.listMapPins(eventId ? { eventId } : { projectId }),
    [projectId, eventId],
  );

export default useMapPins;
