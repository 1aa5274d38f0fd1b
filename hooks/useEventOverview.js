import useLocalQuery from './useLocalQuery';

/** Loads `{ event, counts, drafts }`, or null when `eventId` is unknown. */
const useEventOverview = (eventId) =>
  useLocalQuery(
    async ({ events, evidence, drafts }) => {
      const event = await events.getEvent(eventId);
      return (
        event && {
          event,
          counts: await evidence.countEvidence(eventId),
          drafts: await drafts.listDrafts({ eventId }),
        }
      );
    },
    [eventId],
  );

export default useEventOverview;
