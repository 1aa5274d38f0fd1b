import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useServerResource from './useServerResource';

/** Loads the user's signed-in devices. `revocation.run(sessionId)` signs one out. */
const useDeviceSessions = () => {
  const { account } = useApi();
  const sessions = useServerResource('deviceSessions', account.listSessions);
  const revocation = useAsyncAction(async (sessionId) => {
    await account.revokeSession(sessionId);
    await sessions.reload();
  });
  return { sessions, revocation };
};

export default useDeviceSessions;
