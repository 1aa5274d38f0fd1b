import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

/**
 * Calls `reload` of a server resource when the screen regains focus. With `intervalMs`, it also
 * polls while the screen is focused. The interval starts when a request ends, so none overlap.
 *
 * @param {() => Promise<void>} reload
 * @param {number | null} [intervalMs]
 */
const useAutoReload = (reload, intervalMs = null) => {
  const navigation = useNavigation();

  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);

  useFocusEffect(
    useCallback(() => {
      if (intervalMs === null) return undefined;
      let isStopped = false;
      let timeoutId;
      const scheduleReload = () => {
        if (!isStopped) timeoutId = setTimeout(() => reload().then(scheduleReload), intervalMs);
      };
      scheduleReload();
      return () => {
        isStopped = true;
        clearTimeout(timeoutId);
      };
    }, [reload, intervalMs]),
  );
};

export default useAutoReload;
