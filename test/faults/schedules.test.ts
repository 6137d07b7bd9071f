import fc from 'fast-check';

import { closeAccounts } from '../support/testDevice';
import { commandsArbitrary } from './commands';
import { createFaultInjector, faultPlanArbitrary } from './faultInjector';
import {
  assertAcknowledgedEditsSurvived,
  assertNewPhoneSkipsDeletedDrafts,
  assertServerMatchesDevice,
} from './invariants';
import { Model } from './model';
import { Simulation } from './simulation';

const SEED = Number(process.env.FAULT_SEED ?? 20270110);
const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 1_000);
const TEST_TIMEOUT_MS = 15 * 60 * 1000;

/** Ends the faults, delivers what is still in transit, and restarts the app on what its disk holds. */
async function recoverFromFaults(simulation: Simulation): Promise<void> {
  simulation.faults.stopInjecting();
  simulation.killProcess();
  simulation.releaseDelayedCalls();
  await simulation.runUntilIdle();
  await simulation.store.actions.syncNow();
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

test(
  'keeps every acknowledged edit and publishes every seal once, whatever the faults',
  async () => {
    const totals = { schedules: 0, faults: 0, seals: 0 };
    const property = fc.asyncProperty(commandsArbitrary, faultPlanArbitrary, async (commands, faultPlan) => {
      const model = new Model();
      const simulation = new Simulation(createFaultInjector(faultPlan, () => totals.faults++));
      await simulation.runUntilIdle();

      await fc.asyncModelRun(() => ({ model, real: simulation }), commands);
      await recoverFromFaults(simulation);

      await assertAcknowledgedEditsSurvived(model, simulation.store);
      await assertServerMatchesDevice(model, simulation);
      await assertNewPhoneSkipsDeletedDrafts(simulation);
      await closeAccounts();
      totals.schedules++;
      totals.seals += simulation.backend.documents.seals.size;
    });

    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });

    process.stdout.write(
      `${totals.schedules} schedules, ${totals.faults} faults, ${totals.seals} seals (seed ${SEED})\n`,
    );
  },
  TEST_TIMEOUT_MS,
);
