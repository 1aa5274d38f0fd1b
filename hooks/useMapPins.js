import { useMemo } from 'react';

import useLocalQuery from './useLocalQuery';

/** Loads `{ pins, unlocatedCount }` for `eventId`, or for `projectId` when there is no event. */
const useMapPins = ({ projectId, eventId }) => {
  // Serialized, so that a reload with the same pins keeps their identity and the map's clusters.
  const query = useLocalQuery(
    async ({ evidence }) =>
      JSON.stringify(await evidence.listMapPins(eventId ? { eventId } : { projectId })),
    [projectId, eventId],
  );
  const data = useMemo(() => query.data && JSON.parse(query.data), [query.data]);

  return { ...query, data };
};

export default useMapPins;
