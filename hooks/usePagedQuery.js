import { useState } from 'react';

import useLocalQuery from './useLocalQuery';

const PAGE_SIZE = 50;

/**
 * As useLocalQuery, for a `load(workspace, limit)` that resolves with `{ items, hasMore }`.
 * `loadNextPage` appends PAGE_SIZE items.
 */
const usePagedQuery = (load, dependencies) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery((workspace) => load(workspace, limit), [...dependencies, limit]);

  const loadNextPage = () => {
    if (query.data?.hasMore) setLimit(query.data.items.length + PAGE_SIZE);
  };

  return { ...query, loadNextPage };
};

export default usePagedQuery;
