import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a third-party host, which says nothing about the API server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Calls `listener(isOnline)` with the current state and on each change. An unknown state counts
   * as online. Returns the unsubscribe function.
   */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
