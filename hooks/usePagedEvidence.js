import { useState } from 'react';

import useLocalQuery from './useLocalQuery';

const PAGE_SIZE = 50;

/** Loads an event's evidence, newest first. `loadNextPage` appends PAGE_SIZE records. */
const usePagedEvidence = (eventId, { searchText, severity, category, deleted = false }) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ({ evidence }) =>
      evidence.listEvidence(eventId, { searchText, severity, category, deleted, limit }),
    [eventId, searchText, severity, category, deleted, limit],
  );

  const loadNextPage = () => {
    if (query.data?.hasMore) setLimit(query.data.items.length + PAGE_SIZE);
  };

  return { ...query, loadNextPage };
};

export default usePagedEvidence;
