import type { AccountStore } from '../../src/context/account/accountState';
import { openAccount } from '../../src/context/account/openAccount';
import { serializeCanonicalJson } from '../../src/utils/seal/canonicalJson';
import { deletionEventSchema } from '../../src/utils/sync/deletionEvent';
import { AUTH_UID } from '../builders/dossiers';
import { createFakeDeviceServices } from '../fakes/device/createFakeDeviceServices';
import { createFakeBackend } from '../fakes/fakeBackend';
import { interceptCalls } from '../support/interceptCalls';
import type { AppProcess, FaultInjector } from './faultInjector';

/** Waits until every promise chain that does not wait on a timer or a delayed call has run. */
function drainMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A phone and a server, with the real storage and sync code between them. Needs fake timers. */
export class Simulation {
  readonly backend = createFakeBackend({ pageSize: 2 });
  readonly device = createFakeDeviceServices({ seed: 'faults' });
  /** The dossiers whose deletion the server has at some time accepted. */
  readonly deletedIds = new Set<string>();
  private readonly receivedWrites = new Set<string>();
  private process: AppProcess = { isAlive: false };
  private openStore: AccountStore | null = null;

  constructor(readonly faults: FaultInjector) {}

  get store(): AccountStore {
    if (this.openStore === null) throw new Error('No open store: call runUntilIdle first');
    return this.openStore;
  }

  /** True when the server has at some time accepted this call. */
  hasReceived(methodName: string, payload: unknown): boolean {
    return this.receivedWrites.has(serializeCanonicalJson([methodName, payload]));
  }

  killProcess(): void {
    this.process.isAlive = false;
  }

  releaseDelayedCalls(): void {
    for (const release of this.faults.delayedCalls.splice(0)) release();
  }

  async advanceTime(durationMs: number): Promise<void> {
    this.device.clock.advanceByMs(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  /** Lets the app run until it waits, and starts it again for as long as it is dead or fails to open. */
  async runUntilIdle(): Promise<void> {
    await drainMicrotasks();
    while (!this.process.isAlive || this.openStore === null) {
      if (this.process.isAlive) this.faults.delayedCalls.pop()?.();
      else this.launchProcess();
      await drainMicrotasks();
    }
  }

  private launchProcess(): void {
    const { device, faults } = this;
    const process: AppProcess = { isAlive: true };
    this.process = process;
    this.openStore = null;
    jest.clearAllTimers();
    const addStorageFaults = <Service extends object>(service: Service) =>
      interceptCalls(service, (call) => faults.callStorage(process, call));
    const services = {
      ...device,
      secureStore: addStorageFaults(device.secureStore),
      databases: { openDatabase: (name: string) => addStorageFaults(device.databases.openDatabase(name)) },
      backend: interceptCalls(this.backend, (call, methodName, [, payload = null]) =>
        faults.callNetwork(process, async () => {
          const result = await call();
          this.receivedWrites.add(serializeCanonicalJson([methodName, payload]));
          if (methodName === 'deleteDraft') this.deletedIds.add(deletionEventSchema.parse(payload).dossierId);
          return result;
        }),
      ),
    };
    openAccount(services, AUTH_UID).then(
      (store) => (this.openStore = store),
      () => (process.isAlive = false),
    );
  }
}
