import { useEffect } from 'react';
import { AppState } from 'react-native';

import useAdapters from './useAdapters';
import useSessionStore from './useSessionStore';

/** Restores the session at launch, and refreshes it on reconnect, foreground and removal. */
const useSessionLifecycle = () => {
  const { network } = useAdapters();
  const workspace = useSessionStore((state) => state.workspace);
  const restoreSession = useSessionStore((state) => state.restoreSession);
  const refreshAccount = useSessionStore((state) => state.refreshAccount);
  const setIsOnline = useSessionStore((state) => state.setIsOnline);

  useEffect(() => {
    restoreSession();
  }, [restoreSession]);

  // The sync engine has its own subscription to connectivity.
  useEffect(
    () =>
      network.subscribe((isOnline) => {
        setIsOnline(isOnline);
        if (isOnline) {
          refreshAccount();
        }
      }),
    [network, refreshAccount, setIsOnline],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        workspace?.sync.requestSync();
        refreshAccount();
      }
    });
    return () => subscription.remove();
  }, [refreshAccount, workspace]);

  useEffect(
    () =>
      workspace?.sync.subscribe(() => {
        const { isSyncing, errorCode } = workspace.sync.getStatus();
        if (!isSyncing && errorCode === 'membership_required') {
          refreshAccount();
        }
      }),
    [refreshAccount, workspace],
  );
};

export default useSessionLifecycle;
