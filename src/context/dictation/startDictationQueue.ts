import type { Services } from '../../services/types';
import { getRetryDelayMs } from '../../utils/sync/retryDelay';
import type { AccountState, AccountStore } from '../account/accountState';
import { type QueuedDictation, transcribeDictation } from './transcribeDictation';

type QueueServices = Pick<Services, 'transcription' | 'network' | 'appState'>;

function listQueuedDictations({ drafts }: AccountState): QueuedDictation[] {
  return Object.entries(drafts).flatMap(([dossierId, { dictations }]) =>
    dictations.filter(({ status }) => status === 'queued').map((dictation) => ({ dossierId, dictation })),
  );
}

function getQueueKey(state: AccountState): string {
  return listQueuedDictations(state)
    .map(({ dictation }) => dictation.id)
    .join();
}

/** Transcribes the queued dictations of every draft, one at a time and in order. Returns its stop function. */
export function startDictationQueue(store: AccountStore, services: QueueServices): () => void {
  let isStopped = false;
  let isRunning = false;
  let attemptCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runQueue(): Promise<void> {
    if (isRunning || isStopped) return;
    clearTimeout(retryTimer);
    const [next] = listQueuedDictations(store.getState());
    if (!next) {
      attemptCount = 0;
      return;
    }

    isRunning = true;
    // The storage banner reports a storage failure, and the dictation stays queued.
    const outcome = await transcribeDictation(store, services.transcription, next, () => isStopped).catch(
      () => 'retry',
    );
    isRunning = false;

    const isStillFirst = listQueuedDictations(store.getState())[0]?.dictation.id === next.dictation.id;
    if (outcome === 'done' || !isStillFirst) {
      attemptCount = 0;
      void runQueue();
    } else if (!isStopped) {
      attemptCount += 1;
      retryTimer = setTimeout(runQueue, getRetryDelayMs(attemptCount));
    }
  }

  const unsubscribeFunctions = [
    store.subscribe((state, previousState) => {
      if (getQueueKey(state) !== getQueueKey(previousState)) void runQueue();
    }),
    services.network.subscribe((isConnected) => {
      if (isConnected) void runQueue();
    }),
    services.appState.subscribe((status) => {
      if (status === 'active') void runQueue();
    }),
  ];
  void runQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
