import * as fc from 'fast-check';

import { RecordError } from '../../services/records/RecordError';
import { ACTIONS } from './actions';
import { DEVICE_ROLES } from './createSimulation';
import { FAULT_NAMES } from './startFaultProxy';

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.nat(DEVICE_ROLES.length - 1),
  // A small range makes devices choose the same record often.
  choice: fc.nat(3),
  photoCount: fc.constantFrom(0, 0, 0, 1, 2),
  photoChangeChoice: fc.nat(2),
  faults: fc.array(fc.constantFrom(null, ...FAULT_NAMES), { minLength: 1, maxLength: 3 }),
  // Otherwise the next step runs while this one's requests are in flight.
  waitsUntilIdle: fc.boolean(),
});

export const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 50 });

export const runSteps = async (simulation, steps) => {
  for (const [index, step] of steps.entries()) {
    const [, runAction] = ACTIONS[step.action];
    try {
      await runAction(simulation, simulation.devices[step.deviceIndex], { ...step, index });
    } catch (error) {
      // A concurrent sync can remove or accept the chosen row; the user then sees an error.
      if (!(
        error instanceof RecordError &&
        (error.code === 'not_found' || error.fields?.eventId)
      )) {
        throw error;
      }
    }
    if (step.waitsUntilIdle) {
      await simulation.runOnAllDevices((device) => device.waitUntilIdle());
    }
  }
};
