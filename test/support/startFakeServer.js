import { once } from 'node:events';
import { createServer } from 'node:http';

import { createAccountRoutes } from './fakeServer/accountRoutes';
import { createAccounts } from './fakeServer/accounts';
import { FakeApiError, requireValue } from './fakeServer/FakeApiError';
import { createFaults } from './fakeServer/faults';
import { validateResponse } from './fakeServer/openApi';
import { createRecordControls } from './fakeServer/records';
import { createReportRoutes } from './fakeServer/reportRoutes';
import { createSyncRoutes, getSyncStatus } from './fakeServer/syncRoutes';
import { createTemplateRoutes } from './fakeServer/templateRoutes';
import { createTeamRoutes } from './fakeServer/teamRoutes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const PUBLIC_ROUTE_PATTERN = /^POST \/auth\/(password|magic|refresh)/;
const JSON_CONTENT_TYPE = 'application/json';
const PORTAL_RESPONSE = { status: 200, contentType: 'text/html', bytes: '<h1>Hotel Wi-Fi</h1>' };

const parseRequest = (incoming, bytes) => {
  const [path, query] = incoming.url.split('?');
  const isJson = incoming.headers['content-type']?.startsWith(JSON_CONTENT_TYPE);
  return {
    route: `${incoming.method} ${path.replace(UUID_PATTERN, '{id}')}`,
    id: path.match(UUID_PATTERN)?.[0],
    query: Object.fromEntries(new URLSearchParams(query)),
    orgId: incoming.headers['x-org-id'],
    accessToken: incoming.headers.authorization?.replace('Bearer ', ''),
    body: isJson && bytes.length > 0 ? JSON.parse(bytes) : null,
    bytes,
  };
};

const authenticate = ({ sessions, users }, accessToken) => {
  const session = [...sessions.values()].find((entry) => entry.accessToken === accessToken);
  requireValue(session, 'token_expired');
  requireValue(!session.isRevoked, 'session_revoked');
  requireValue(!session.isExpired, 'token_expired');
  return { session, user: users.get(session.userId) };
};

const createResponse = (route, result) => {
  if (result === undefined) {
    return { status: 204 };
  }
  if (result.bytes) {
    return { status: 200, ...result };
  }
  if (route === 'POST /sync') {
    return { status: getSyncStatus(result), json: result };
  }
  return { status: route === 'POST /reports' ? 201 : 200, json: result };
};

const writeResponse = (outgoing, { status, json, contentType = JSON_CONTENT_TYPE, bytes }) => {
  outgoing.writeHead(status, { 'Content-Type': contentType, Connection: 'close' });
  outgoing.end(bytes ?? JSON.stringify(json));
};

/**
 * Starts an in-memory Pinproof server on a loopback port. The result has `url`, `requests`, `stop`
 * and the controls of `fakeServer/accounts.js`, `records.js` and `faults.js`. A test can add or
 * replace a handler in `routes`.
 *
 * @param {{ pageSize?: number }} [options] `pageSize` is the number of changes per `/sync` page.
 */
export const startFakeServer = async ({ pageSize = 1_000 } = {}) => {
  const accounts = createAccounts();
  const { takeRule, ...faultControls } = createFaults();
  const routes = {
    ...createAccountRoutes(accounts),
    ...createSyncRoutes(accounts, { pageSize }),
    ...createTeamRoutes(accounts),
    ...createReportRoutes(accounts),
    ...createTemplateRoutes(),
  };
  const requests = [];
  const defects = [];

  const runHandler = (request, errorCode) => {
    const { route } = request;
    try {
      requireValue(!errorCode, errorCode);
      const handler = requireValue(routes[route], 'not_found');
      const identity =
        !PUBLIC_ROUTE_PATTERN.test(route) && authenticate(accounts, request.accessToken);
      return createResponse(route, handler({ ...request, ...identity }));
    } catch (error) {
      if (error instanceof FakeApiError) {
        return { status: error.status, json: error.body };
      }
      throw error;
    }
  };

  const handleRequest = async (request, outgoing) => {
    const { fault, hold } = takeRule(request.route);
    requests.push(request);
    if (fault === 'captivePortal') {
      writeResponse(outgoing, PORTAL_RESPONSE);
    } else if (fault === 'disconnect') {
      outgoing.destroy();
    } else if (fault === 'lostResponse') {
      runHandler(request);
      outgoing.destroy();
    } else if (fault !== 'timeout') {
      const response = runHandler(request, fault);
      validateResponse(request.route, response);
      hold?.notifyProcessed();
      await hold?.released;
      writeResponse(outgoing, response);
    }
  };

  const server = createServer((incoming, outgoing) => {
    const chunks = [];
    incoming.on('data', (chunk) => chunks.push(chunk));
    incoming.on('end', () =>
      handleRequest(parseRequest(incoming, Buffer.concat(chunks)), outgoing).catch((error) => {
        defects.push(error);
        outgoing.destroy();
      }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...accounts,
    ...createRecordControls(accounts),
    ...faultControls,
    url: `http://127.0.0.1:${server.address().port}`,
    routes,
    requests,

    /** Rejects if a handler threw, or if a response did not match `server/openapi.json`. */
    stop: async () => {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
      if (defects.length > 0) {
        throw defects[0];
      }
    },
  };
};
