import useSessionStore from './useSessionStore';

/** Returns the signed-in user's local database and sync engine. */
const useWorkspace = () => useSessionStore((state) => state.workspace);

export default useWorkspace;
