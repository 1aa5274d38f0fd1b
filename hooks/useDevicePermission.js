import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import useReportError from './useReportError';

const UNAVAILABLE_PERMISSION = { granted: false };

/**
 * Tracks the system permission of a device adapter, and reads it again when the app returns to the
 * foreground. `isGranted` and `isDenied` are both false until the permission is known.
 *
 * @param {{ getPermission: Function, requestPermission: Function }} adapter
 * @param {{ onMount?: 'read' | 'request' }} [options]
 */
const useDevicePermission = (adapter, { onMount } = {}) => {
  const reportError = useReportError();
  const [permission, setPermission] = useState(null);

  /** Prompts only if `canPrompt` and the system still allows it. Resolves to whether it is held. */
  const resolvePermission = (canPrompt) =>
    adapter
      .getPermission()
      .then((current) =>
        canPrompt && !current.granted && current.canAskAgain
          ? adapter.requestPermission()
          : current,
      )
      .catch((error) => {
        reportError(error);
        return UNAVAILABLE_PERMISSION;
      })
      .then((resolved) => {
        setPermission(resolved);
        return resolved.granted;
      });

  const handleMount = useEffectEvent(() => {
    if (onMount) resolvePermission(onMount === 'request');
  });

  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState === 'active' && permission) resolvePermission(false);
  });

  useEffect(() => {
    handleMount();
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);

  return {
    isGranted: permission?.granted === true,
    isDenied: permission?.granted === false,
    requestPermission: () => resolvePermission(true),
    /** Forgets a denial until the next request, which hides its explanation. */
    dismissDenial: () => setPermission(null),
  };
};

export default useDevicePermission;
