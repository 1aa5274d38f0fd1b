import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();
let id;

beforeEach(async () => {
  id = await scenario.device.captureEvidence(scenario.eventId, { photoCount: 1 });
});

const getSyncState = async () => (await scenario.device.getEvidence(id)).syncState;

describe.each([
  ['captivePortal', 'network_error'],
  ['disconnect', 'network_error'],
  ['rate_limited', 'rate_limited'],
  ['service_unavailable', 'service_unavailable'],
])('when a request fails with %s', (fault, errorCode) => {
  beforeEach(async () => {
    scenario.server.failNext(fault);
    await scenario.device.connect();
  });

  it('keeps the record pending and reports the reason', async () => {
    expect(await getSyncState()).toBe('pending');
    expect(scenario.device.workspace.sync.getStatus()).toMatchObject({ errorCode });
  });

  it('retries the same request without a new edit', async () => {
    await scenario.device.advanceClock(5_000);

    const [failedRequest, retriedRequest] = scenario.listRequests('POST /sync');
    expect(retriedRequest).toEqual(failedRequest);
    expect(await getSyncState()).toBe('synced');
  });
});

it('keeps the record pending when the request times out', async () => {
  const { server, device } = scenario;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const heldResponse = server.holdNextResponse('POST /sync');
  const idle = device.connect();
  await heldResponse.processed;

  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();
  await idle;

  expect(device.workspace.sync.getStatus()).toMatchObject({ errorCode: 'network_error' });
  expect(await getSyncState()).toBe('pending');
});

it('doubles the delay after each failure', async () => {
  const { server, device } = scenario;
  server.failAll('service_unavailable');
  await device.connect();
  const requestCounts = [];

  for (const durationMs of [5_000, 5_000, 5_000, 10_000, 10_000]) {
    await device.advanceClock(durationMs);
    requestCounts.push(server.requests.length);
  }

  expect(requestCounts).toEqual([2, 2, 3, 3, 4]);
});

it('sends on "Sync now" while the network adapter wrongly reports offline', async () => {
  const { server, device } = scenario;
  device.adapters.network.setOnline(false);
  server.failNext('disconnect');
  await device.connect();

  const status = await device.workspace.sync.syncNow();
  await device.waitUntilIdle();

  expect(status).toMatchObject({ isOnline: true, errorCode: null });
  expect(await getSyncState()).toBe('synced');
});

it('sends when the connection returns', async () => {
  const { server, device } = scenario;
  device.adapters.network.setOnline(false);
  server.failNext('disconnect');
  await device.connect();

  device.adapters.network.setOnline(true);
  await device.waitUntilIdle();

  expect(await getSyncState()).toBe('synced');
});

it('runs one sync at a time', async () => {
  const { server, device } = scenario;
  const heldResponse = server.holdNextResponse('POST /sync');
  device.connect();
  await heldResponse.processed;

  device.workspace.sync.requestSync();
  await device.captureEvidence(scenario.eventId);

  expect(server.requests).toHaveLength(1);
});

it('refreshes an expired access token and sends', async () => {
  scenario.server.expireAccessTokens(scenario.agent.id);

  await scenario.device.connect();

  expect(await getSyncState()).toBe('synced');
});

it('captures with an expired session and sends the whole queue after sign-in', async () => {
  const { server, device, agent, eventId } = scenario;
  server.revokeSessions(agent.id);
  await device.connect();
  await device.captureEvidence(eventId, { photoCount: 1 });
  await device.waitUntilIdle();
  device.tokens = server.createSession(agent.id);

  await device.connect();

  expect(scenario.listServerRows('evidence')).toHaveLength(2);
  expect(await device.workspace.unsent.listUnsent()).toEqual([]);
});

it("neither shows nor sends one user's unsent work to the next user of the device", async () => {
  const { device, administrator } = scenario;
  await device.workspace.close();

  const nextUserDevice = await scenario.openDevice(administrator, { adapters: device.adapters });

  expect(await nextUserDevice.workspace.unsent.listUnsent()).toEqual([]);
  expect(scenario.listServerRows('evidence')).toEqual([]);
});

it("sends the first user's work when they return after another user signed out", async () => {
  const { device, administrator } = scenario;
  await device.workspace.close();
  const nextUserDevice = await scenario.openDevice(administrator, { adapters: device.adapters });
  await nextUserDevice.workspace.destroy();
  await device.restart();

  await device.connect();

  expect(await getSyncState()).toBe('synced');
});

it.each([
  [-10, true],
  [10, true],
  [0, false],
])('syncs with the clock %i years off; hasImpossibleCaptureTime is %s', async (years, expected) => {
  const { device, eventId } = scenario;
  device.clock.setTime(Date.now() + years * 365 * 86_400_000);
  const evidenceId = await device.captureEvidence(eventId, { photoCount: 1 });

  await device.connect();

  expect(await device.getEvidence(evidenceId)).toMatchObject({
    syncState: 'synced',
    receivedAt: expect.any(String),
    hasImpossibleCaptureTime: expected,
  });
});
