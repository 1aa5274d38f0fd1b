import net from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from '../../../dev/support/processes.mjs';

/** Forwards connections to the URL that `getTargetUrl` returns, until `backend` stops. */
export async function startTcpProxy(backend, getTargetUrl) {
  const sockets = new Set();
  let isAvailable = true;

  const server = net.createServer((socket) => {
    if (!isAvailable) return socket.resetAndDestroy();
    const { hostname, port } = new URL(getTargetUrl());
    sockets.add(socket);
    pipeline(socket, net.connect(port, hostname), socket, () => sockets.delete(socket));
  });
  const port = await listenOnLoopback(server);

  /** Ends the open connections and resets new ones, until `resume`. */
  function interrupt() {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }

  function resume() {
    isAvailable = true;
  }

  backend.addCleanup(() => {
    interrupt();
    server.close();
  });
  return { address: `127.0.0.1:${port}`, interrupt, resume };
}
