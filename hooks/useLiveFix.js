import { useEffect, useState } from 'react';

import { MAX_FIX_AGE_MS, watchFixes } from '../services/capture/locationFix';
import useAdapters from './useAdapters';
import useDevicePermission from './useDevicePermission';

/** Watches the location while mounted. `fix` is null until one arrives and again once it is stale. */
const useLiveFix = () => {
  const { location } = useAdapters();
  const { isGranted } = useDevicePermission(location, { onMount: 'read' });
  const [fix, setFix] = useState(null);

  useEffect(() => {
    if (!isGranted) return undefined;
    return watchFixes(location, { onFix: setFix, onError: () => setFix(null) });
  }, [location, isGranted]);

  useEffect(() => {
    if (!fix) return undefined;
    const timeoutId = setTimeout(() => setFix(null), MAX_FIX_AGE_MS);
    return () => clearTimeout(timeoutId);
  }, [fix]);

  return { fix, isGranted };
};

export default useLiveFix;
