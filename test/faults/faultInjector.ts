import fc from 'fast-check';

import { BackendError } from '../../src/services/firebase/backendTypes';

type StorageFault = 'none' | 'failure' | 'delay' | 'restart_before' | 'restart_after';
type NetworkFault =
  | 'none'
  | 'lost_request'
  | 'lost_response'
  | 'duplicate'
  | 'late_request'
  | 'late_response'
  | 'restart_before'
  | 'restart_after';

/** The fault of each storage call and of each network call, in order. Later calls have none. */
export interface FaultPlan {
  storage: StorageFault[];
  network: NetworkFault[];
}

function buildFaultList<Fault extends string>(faults: Fault[], noFaultWeight: number) {
  const fault = fc.oneof(
    { arbitrary: fc.constant('none' as const), weight: noFaultWeight },
    { arbitrary: fc.constantFrom(...faults), weight: 1 },
  );
  return fc.array(fault, { maxLength: 120, size: 'max' });
}

export const faultPlanArbitrary: fc.Arbitrary<FaultPlan> = fc.record({
  storage: buildFaultList<StorageFault>(['failure', 'delay', 'restart_before', 'restart_after'], 6),
  network: buildFaultList<NetworkFault>(
    [
      'lost_request',
      'lost_response',
      'duplicate',
      'late_request',
      'late_response',
      'late_response',
      'restart_before',
      'restart_after',
    ],
    2,
  ),
});

/** One run of the app. Once it is killed, none of its calls starts or returns. */
export interface AppProcess {
  isAlive: boolean;
}

export interface FaultInjector {
  callStorage<Result>(process: AppProcess, call: () => Promise<Result>): Promise<Result>;
  callNetwork<Result>(process: AppProcess, call: () => Promise<Result>): Promise<Result>;
  /** Callbacks that let a delayed call proceed. */
  delayedCalls: (() => void)[];
  stopInjecting(): void;
}

const neverSettle = () => new Promise<never>(() => {});

export function createFaultInjector(plan: FaultPlan, onFault: () => void): FaultInjector {
  const remaining = { storage: [...plan.storage], network: [...plan.network] };
  const delayedCalls: (() => void)[] = [];
  const waitForRelease = () => new Promise<void>((resolve) => delayedCalls.push(resolve));

  async function runCall<Result>(
    process: AppProcess,
    faults: (StorageFault | NetworkFault)[],
    call: () => Promise<Result>,
  ): Promise<Result> {
    if (!process.isAlive) return neverSettle();
    const fault = faults.shift() ?? 'none';
    if (fault !== 'none') onFault();
    if (fault === 'failure') throw new Error('Injected storage failure');
    if (fault === 'lost_request') throw new BackendError('unreachable');
    if (fault === 'restart_before') process.isAlive = false;
    if (fault === 'delay') await waitForRelease();
    if (!process.isAlive) return neverSettle();
    // A request in transit outlives the process that sent it.
    if (fault === 'late_request') await waitForRelease();

    const response = call();
    await Promise.allSettled([response]);
    if (fault === 'duplicate') void Promise.allSettled([waitForRelease().then(call)]);
    if (fault === 'late_response') await waitForRelease();
    if (fault === 'restart_after') process.isAlive = false;
    return process.isAlive && fault !== 'lost_response' ? response : neverSettle();
  }

  return {
    delayedCalls,
    callStorage: (process, call) => runCall(process, remaining.storage, call),
    callNetwork: (process, call) => runCall(process, remaining.network, call),
    stopInjecting() {
      remaining.storage = [];
      remaining.network = [];
    },
  };
}
