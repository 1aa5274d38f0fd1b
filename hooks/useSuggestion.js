import { useEffect, useEffectEvent, useState } from 'react';

import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useSession from './useSession';

/** Requests one suggestion for `text` on mount. Only `retry` repeats it, since each counts. */
const useSuggestion = ({ text, languageTag }) => {
  const api = useApi();
  const { orgId } = useSession();
  const [result, setResult] = useState(null);

  const request = useAsyncAction(async () =>
    setResult(await api.suggestions.improveText(orgId, { text, language: languageTag })),
  );

  const handleMount = useEffectEvent(() => {
    request.run();
  });
  useEffect(() => handleMount(), []);

  return { result, error: request.error, retry: () => request.run() };
};

export default useSuggestion;
