import usePagedQuery from './usePagedQuery';

/** Loads an event's evidence in pages, newest first. */
const usePagedEvidence = (eventId, { searchText, severity, category, deleted = false }) =>
  usePagedQuery(
    ({ evidence }, limit) =>
      evidence.listEvidence(eventId, { searchText, severity, category, deleted, limit }),
    [eventId, searchText, severity, category, deleted],
  );

export default usePagedEvidence;
