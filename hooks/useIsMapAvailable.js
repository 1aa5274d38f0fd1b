import useAdapters from './useAdapters';
import useIsOnline from './useIsOnline';

/** Returns whether a map can be drawn: the build has a Maps key and the device is online. */
const useIsMapAvailable = () => {
  const { map } = useAdapters();
  const isOnline = useIsOnline();

  return map.isConfigured && isOnline;
};

export default useIsMapAvailable;
