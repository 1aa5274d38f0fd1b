import useLocalQuery from './useLocalQuery';

/** Loads `{ event, counts, drafts, followUpSummary }`, or null when `eventId` is unknown. */
const useEventOverview = (eventId) =>
  useLocalQuery(
    async ({ events, evidence, drafts, findings }) => {
      const event = await events.getEvent(eventId);
      return (
        event && {
          event,
          counts: await evidence.countEvidence(eventId),
          drafts: await drafts.listDrafts({ eventId }),
          followUpSummary: await findings.getFollowUpSummary(event),
        }
      );
    },
    [eventId],
  );

export default useEventOverview;
