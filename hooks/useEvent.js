import useLocalQuery from './useLocalQuery';

/** Loads an event with its project. `data` is null when `eventId` is undefined or unknown. */
const useEvent = (eventId) =>
  useLocalQuery(async ({ events }) => (eventId ? events.getEvent(eventId) : null), [eventId]);

export default useEvent;
