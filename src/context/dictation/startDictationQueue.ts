import { createRetryingTask } from '../../services/sync/retryingTask';
import type { Services } from '../../services/types';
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

  const task = createRetryingTask(async () => {
    const [next] = listQueuedDictations(store.getState());
    if (!next) return 'done';

    isRunning = true;
    // The storage banner reports a storage failure, and the dictation stays queued.
    const result = await transcribeDictation(store, services.transcription, next, () => isStopped).catch(
      () => 'retry',
    );
    isRunning = false;

    const isStillFirst = listQueuedDictations(store.getState())[0]?.dictation.id === next.dictation.id;
    if (result === 'retry' && isStillFirst) return 'retry';
    runQueue();
    return 'done';
  });

  /** Does nothing during an attempt: the next one would skip its backoff. */
  function runQueue(): void {
    if (!isRunning) void task.runNow();
  }

  const unsubscribers = [
    store.subscribe((state, previousState) => {
      if (getQueueKey(state) !== getQueueKey(previousState)) runQueue();
    }),
    services.network.subscribe((isConnected) => {
      if (isConnected) runQueue();
    }),
    services.appState.subscribe((status) => {
      if (status === 'active') runQueue();
    }),
  ];
  runQueue();

  return () => {
    isStopped = true;
    task.stop();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
