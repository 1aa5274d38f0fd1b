import { createApi } from '../../../services/api';
import { PDF_BYTES } from '../../support/fakeServer/accountRoutes';
import { startFakeServer } from '../../support/startFakeServer';

const RESOURCE_ID = '3f2b8c1e-0000-4000-8000-000000000001';

let server;
let user;
let tokens;
let onSessionRevoked;
let api;

const countRefreshRequests = () =>
  server.requests.filter(({ route }) => route === 'POST /auth/refresh').length;

beforeEach(async () => {
  server = await startFakeServer();
  user = server.registerUser();
  tokens = server.createSession(user.id);
  onSessionRevoked = jest.fn();
  const tokenStore = {
    getTokens: () => tokens,
    saveTokens: (nextTokens) => {
      tokens = nextTokens;
    },
  };
  api = createApi({ baseUrl: server.url, tokenStore, onSessionRevoked });
});

afterEach(() => server.stop());

describe('with an expired access token', () => {
  beforeEach(() => server.expireAccessTokens(user.id));

  it('refreshes once for ten concurrent requests', async () => {
    const accounts = await Promise.all(Array.from({ length: 10 }, api.account.getAccount));

    expect(accounts.map((account) => account.user.id)).toEqual(Array(10).fill(user.id));
    expect(countRefreshRequests()).toBe(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const hold = server.holdNextResponse('GET /me/sessions');
    const slowRequest = api.account.listSessions();
    await hold.processed;
    await api.account.getAccount();

    hold.release();

    await expect(slowRequest).resolves.toHaveLength(1);
    expect(countRefreshRequests()).toBe(1);
  });

  it.each([
    ['lostResponse', 'network_error'],
    ['captivePortal', 'network_error'],
    ['service_unavailable', 'service_unavailable'],
  ])('stays signed in after a refresh fails with %s', async (fault, expectedCode) => {
    server.failNext(fault, { route: 'POST /auth/refresh' });

    await expect(api.account.getAccount()).rejects.toMatchObject({ code: expectedCode });

    await expect(api.account.getAccount()).resolves.toMatchObject({ user: { id: user.id } });
    expect(onSessionRevoked).not.toHaveBeenCalled();
  });

  it('refreshes for a download, whose error body arrives as bytes', async () => {
    const bytes = await api.terms.downloadTermsPdf(RESOURCE_ID);

    expect(Buffer.from(bytes)).toEqual(PDF_BYTES);
  });

  it('reports a refresh token that the server refuses', async () => {
    server.failNext('session_revoked', { route: 'POST /auth/refresh' });

    await expect(api.account.getAccount()).rejects.toMatchObject({ code: 'session_revoked' });
    expect(onSessionRevoked).toHaveBeenCalledTimes(1);
  });
});

describe('behind a captive portal', () => {
  beforeEach(() => server.failAll('captivePortal'));

  it.each([
    ['JSON', () => api.account.getAccount()],
    ['no content', () => api.terms.acceptTerms(RESOURCE_ID, '2026-01-08T10:42:00Z')],
    ['a sync page', () => api.sync.sendSyncRequest({ orgId: RESOURCE_ID, mutations: [] })],
    ['a PDF', () => api.terms.downloadTermsPdf(RESOURCE_ID)],
    ['a photo', () => api.photos.downloadPhoto(RESOURCE_ID, RESOURCE_ID, 'thumbnail')],
    ['an upload receipt', () => api.photos.uploadPhoto(RESOURCE_ID, RESOURCE_ID, new Blob(['x']))],
    ['a report', () => api.reports.prepareFileDownload(RESOURCE_ID, RESOURCE_ID)],
  ])('treats HTML in place of %s as a network failure', async (_, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'network_error' });
    expect(onSessionRevoked).not.toHaveBeenCalled();
  });
});

it('refreshes an access token that the server no longer recognizes', async () => {
  server.failNext('unauthenticated');

  await expect(api.account.getAccount()).resolves.toMatchObject({ user: { id: user.id } });
  expect(countRefreshRequests()).toBe(1);
});

it('rejects with the code and status of an error body', async () => {
  server.failNext('rate_limited');

  await expect(api.auth.sendMagicLink({ email: user.email })).rejects.toMatchObject({
    name: 'ApiError',
    code: 'rate_limited',
    status: 429,
  });
});

it('sends the organization id of a tenant route as a header', async () => {
  const orgId = server.registerOrganization(user);

  await api.terms.getCurrentTerms(orgId);

  expect(server.requests[0].orgId).toBe(orgId);
});

it('sends no access token to a public route', async () => {
  await api.auth.sendMagicLink({ email: user.email });

  expect(server.requests[0].accessToken).toBeUndefined();
});
