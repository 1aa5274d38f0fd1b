import usePagedQuery from './usePagedQuery';

/** Loads a follow-up event's checklist in pages. */
const useChecklist = (eventId) =>
  usePagedQuery(({ findings }, limit) => findings.listChecklist(eventId, { limit }), [eventId]);

export default useChecklist;
