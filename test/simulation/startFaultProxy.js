import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { FakeApiError } from '../support/fakeServer/FakeApiError';

const FORWARDED_HEADERS = ['authorization', 'content-type', 'x-org-id'];

const createErrorResponse = (code) => {
  const { status, body } = new FakeApiError(code);
  return { status, contentType: 'application/json', bytes: JSON.stringify(body) };
};

/** Each takes `forward` and resolves with the response for the device, or null to disconnect. */
const FAULTS = {
  lostRequest: async () => null,
  lostResponse: async (forward) => forward().then(() => null),
  duplicate: async (forward) => (await Promise.all([forward(), forward()]))[1],
  // The device gives up while the server is still processing the request.
  earlyDisconnect: async (forward) => {
    forward();
    return null;
  },
  expiredToken: async () => createErrorResponse('token_expired'),
  unavailable: async () => createErrorResponse('service_unavailable'),
  captivePortal: async () => ({ status: 200, contentType: 'text/html', bytes: '<h1>Wi-Fi</h1>' }),
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Starts a loopback proxy between one device and the server, which injects network faults. */
export const startFaultProxy = async (apiUrl) => {
  const forwardedRequests = [];
  const serverErrors = [];
  let pendingFaults = [];
  let isOnline = true;

  const sendUpstream = async ({ method, url, headers }, body) => {
    const response = await fetch(apiUrl + url, {
      method,
      headers: Object.entries(headers).filter(([name]) => FORWARDED_HEADERS.includes(name)),
      body: body.length > 0 ? body : undefined,
    });
    const { status } = response;
    if (status >= 500) {
      serverErrors.push(`${method} ${url} returned ${status}`);
    }
    const contentType = response.headers.get('content-type');
    return { status, contentType, bytes: Buffer.from(await response.arrayBuffer()) };
  };

  const selectFault = (url) => {
    if (!isOnline) {
      return FAULTS.lostRequest;
    }
    // A refresh token may be replayed only until its successor is used, so it is never duplicated.
    const isRefresh = url === '/auth/refresh';
    const isApplicable = !isRefresh || ['lostRequest', 'lostResponse'].includes(pendingFaults[0]);
    return (isApplicable && FAULTS[pendingFaults.shift()]) || ((forward) => forward());
  };

  const server = createServer(async (request, outgoing) => {
    const body = await buffer(request);
    const response = await selectFault(request.url)(() => {
      forwardedRequests.push(sendUpstream(request, body));
      return forwardedRequests.at(-1);
    });
    if (response) {
      outgoing.writeHead(response.status, { 'Content-Type': response.contentType });
      outgoing.end(response.bytes);
    } else {
      outgoing.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    serverErrors,
    setOnline: (value) => {
      isOnline = value;
    },
    /** Applies one fault to each of the next requests, before any earlier faults; a null lets one pass. */
    addFaults: (names) => pendingFaults.unshift(...names),
    /** Restores the connection and waits for the requests that the server is still processing. */
    clearFaults: async () => {
      isOnline = true;
      pendingFaults = [];
      await Promise.all(forwardedRequests.splice(0));
    },
    stop: () => {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
};
