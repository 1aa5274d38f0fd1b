import { once } from 'node:events';

import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 60_000;

/** Subscribes as the API client `client`, and consumes the message that confirms it. */
export async function subscribeToChanges({ apiUrl, accessToken, orgId }) {
  const socket = new WebSocket(`${apiUrl}/live`);
  const waitForEvent = async (name) =>
    (await once(socket, name, { signal: AbortSignal.timeout(EVENT_TIMEOUT_MS) }))[0];
  const receiveMessage = async () => JSON.parse(await waitForEvent('message'));

  await waitForEvent('open');
  socket.send(JSON.stringify({ accessToken, orgId }));
  await receiveMessage();
  return { receiveMessage, waitForCloseCode: () => waitForEvent('close') };
}
