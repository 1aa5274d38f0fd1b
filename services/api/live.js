const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** @param {import('./client').Client} client */
export const createLiveApi = ({ getAccessToken, getUrl }) => ({
  /**
   * Calls `listener` when the organization's data may have changed: on each notification, and on
   * each connection, because notifications are not replayed. The request that the listener sends
   * also refreshes an expired access token for the next connection.
   *
   * @param {string} orgId
   * @param {() => void} listener
   * @returns {() => void} Closes the socket and stops reconnecting.
   */
  subscribeToChanges: (orgId, listener) => {
    let socket;
    let reconnectTimer;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

    const openSocket = () => {
      const startedAt = Date.now();
      socket = new WebSocket(getUrl('/live').replace(/^http/, 'ws'));
      socket.onopen = () => {
        socket.send(JSON.stringify({ accessToken: getAccessToken(), orgId }));
        listener();
      };
      socket.onmessage = () => listener();
      socket.onclose = () => {
        if (Date.now() - startedAt > MAX_RECONNECT_DELAY_MS) {
          reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        }
        // Jitter spreads the reconnections of all devices after a server restart.
        reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      };
    };

    openSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  },
});
