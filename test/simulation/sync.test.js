// Four devices run the app's real database, sync and API modules against the real server. A seed
// fixes the steps and faults; the interleaving of concurrent requests varies between runs.

import * as fc from 'fast-check';

import { createAdminClient, signIn } from './createAdminClient';
import { createSimulation, DEVICE_ROLES } from './createSimulation';
import { listUnsentItems, listViolations } from './invariants';
import { runSteps, stepsArbitrary } from './steps';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let adminClient;
let sessions;
let simulation;

beforeAll(async () => {
  adminClient = await createAdminClient();
  sessions = await Promise.all(DEVICE_ROLES.map(signIn));
});

beforeEach(async () => {
  simulation = await createSimulation(adminClient, sessions);
});

afterEach(() => simulation.close());

it.each(SEEDS)('loses and duplicates nothing with seed %i', (seed) =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await runSteps(simulation, steps);

      await simulation.sendBacklog(['lostResponse']);
      await simulation.syncAllDevices();
      expect(await listViolations(simulation)).toEqual([]);

      await simulation.restoreAccess();
      await simulation.syncAllDevices();
      expect(await listUnsentItems(simulation)).toEqual([]);
      expect(await listViolations(simulation)).toEqual([]);
    }),
    // Shrinking is off, since it needs a deterministic interleaving.
    { seed, numRuns: 1, unbiased: true, endOnFailure: true, includeErrorInReport: true },
  ),
);
