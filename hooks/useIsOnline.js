import useSessionStore from './useSessionStore';

/** Returns the connectivity that the device reports. It can be wrong, so never block a request on it. */
const useIsOnline = () => useSessionStore((state) => state.isOnline);

export default useIsOnline;
