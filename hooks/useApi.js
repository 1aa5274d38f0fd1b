import useSessionStore from './useSessionStore';

/** Returns the HTTP API of the current session. */
const useApi = () => useSessionStore((state) => state.api);

export default useApi;
