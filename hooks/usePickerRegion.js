import { computeBoundingRegion, SITE_DELTA, WORLD_REGION } from '../utils/mapRegion';
import useLocalQuery from './useLocalQuery';

const listNearbyPoints = async ({ events, evidence }, eventId) => {
  const { pins } = await evidence.listMapPins({ eventId });
  if (pins.length > 0) return pins;
  const { projectId } = await events.getEvent(eventId);
  return (await evidence.listMapPins({ projectId })).pins;
};

/** Loads the region around `initialCoordinate`, else the event's or project's pins, else the world. */
const usePickerRegion = ({ eventId, initialCoordinate }) =>
  useLocalQuery(
    async (workspace) => {
      const points = initialCoordinate
        ? [initialCoordinate]
        : await listNearbyPoints(workspace, eventId);
      return points.length > 0 ? computeBoundingRegion(points, SITE_DELTA) : WORLD_REGION;
    },
    [eventId, initialCoordinate],
  );

export default usePickerRegion;
