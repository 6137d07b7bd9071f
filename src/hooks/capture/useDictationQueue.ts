import { useEffect } from 'react';

import { startDictationQueue } from '../../context/dictation/startDictationQueue';
import { useServices } from '../../context/ServicesContext';
import { useAccountStore } from '../useAccount';

/** Runs the dictation queue of the open account. Call it once, above all screens. */
export function useDictationQueue(): void {
  const store = useAccountStore();
  const services = useServices();
  useEffect(() => startDictationQueue(store, services), [store, services]);
}
