// Four devices run the app's real database, sync and API modules against the real server. A seed
// fixes the steps and faults; the interleaving of concurrent requests varies between runs.

import * as fc from 'fast-check';

import { createOffice, signIn } from './createOffice';
import { createWorld, DEVICE_ROLES } from './createWorld';
import { listUnsentItems, listViolations } from './invariants';
import { runSteps, stepsArbitrary } from './steps';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let office;
let sessions;
let world;

beforeAll(async () => {
  office = await createOffice();
  sessions = await Promise.all(DEVICE_ROLES.map(signIn));
});

beforeEach(async () => {
  world = await createWorld(office, sessions);
});

afterEach(() => world.close());

it.each(SEEDS)('loses and duplicates nothing with seed %i', (seed) =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await runSteps(world, steps);

      await world.sendBacklog(['lostResponse']);
      await world.synchronizeAll();
      expect(await listViolations(world)).toEqual([]);

      await world.restoreAccess();
      await world.synchronizeAll();
      expect(await listUnsentItems(world)).toEqual([]);
      expect(await listViolations(world)).toEqual([]);
    }),
    // Shrinking is off, since it needs a deterministic interleaving.
    { seed, numRuns: 1, unbiased: true, endOnFailure: true, includeErrorInReport: true },
  ),
);
