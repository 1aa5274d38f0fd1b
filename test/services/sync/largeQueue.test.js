import { setUpSyncScenario } from '../../support/setUpSyncScenario';

const scenario = setUpSyncScenario();

const captureRecords = (count) =>
  Promise.all(
    Array.from({ length: count }, () => scenario.device.captureEvidence(scenario.eventId)),
  );

it('delivers 2,000 queued records and 50 saved during a large pull that then fails', async () => {
  const { server, device, eventId } = scenario;
  for (let index = 0; index < 1_500; index += 1) {
    scenario.createServerRow('evidence', { eventId });
  }
  await captureRecords(2_000);
  const heldResponse = server.holdNextResponse('POST /sync');
  device.connect();
  await heldResponse.processed;
  server.failAll('disconnect');
  heldResponse.release();
  await captureRecords(50);
  await device.waitUntilIdle();
  server.clearFaults();

  await device.advanceClock(300_000);

  expect(scenario.listServerRows('evidence')).toHaveLength(3_550);
  expect(await device.workspace.evidence.countEvidence(eventId)).toMatchObject({ total: 3_550 });
  expect(await device.workspace.unsent.countUnsent()).toMatchObject({ totalCount: 0 });
}, 180_000);
