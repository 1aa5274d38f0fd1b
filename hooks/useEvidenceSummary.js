import useLocalQuery from './useLocalQuery';

/** Returns the list item of a record, or null until the item for `evidenceId` has loaded. */
const useEvidenceSummary = (evidenceId) => {
  const { data } = useLocalQuery(
    ({ evidence }) => evidence.getEvidenceSummary(evidenceId),
    [evidenceId],
  );

  return data?.id === evidenceId ? data : null;
};

export default useEvidenceSummary;
