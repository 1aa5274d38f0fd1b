import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchBestFix } from '../services/capture/locationFix';
import { showErrorToast, showToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useAsyncAction from './useAsyncAction';

/** `locate()` requests the location permission and calls `onLocated(fix)` with the first fix. */
const useLocateDevice = (onLocated) => {
  const { t } = useTranslation('map');
  const { location } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);
  const cancelSearchRef = useRef(null);

  useEffect(() => () => cancelSearchRef.current?.(), []);

  const waitForFirstFix = () =>
    new Promise((resolve) => {
      cancelSearchRef.current = searchBestFix(location, { onFix: resolve, onEnd: resolve });
    });

  const action = useAsyncAction(
    async () => {
      const { granted } = await location.requestPermission();
      setIsDenied(!granted);
      if (!granted) return;

      const fix = await waitForFirstFix();
      cancelSearchRef.current();
      if (fix) onLocated(fix);
      else showToast(t('locate.failed'), 'error');
    },
    { onError: showErrorToast },
  );

  return {
    locate: action.run,
    isLocating: action.isRunning,
    isDenied,
    dismissDenial: () => setIsDenied(false),
  };
};

export default useLocateDevice;
