import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AccountState } from '../../context/account/accountState';
import { useServices } from '../../context/ServicesContext';
import type { DraftDossier, DraftRecord } from '../../utils/dossier/schema';
import { useAccountActions, useAccountState, useAccountStore } from '../useAccount';

type DossierUpdate = (dossier: DraftDossier, now: string) => DraftDossier;

/**
 * Subscribes to part of a draft. The result is compared shallowly, so a section re-renders only when
 * its own fields change. Callers sit below a `DraftGate`, which unmounts them once the draft is gone.
 */
export function useDraft<Selection>(
  dossierId: string,
  select: (record: DraftRecord, state: AccountState) => Selection,
): Selection {
  return useAccountState(
    useShallow((state) => {
      const record = state.drafts[dossierId];
      if (record === undefined)
        throw new Error(`useDraft requires an existing draft: dossierId ${dossierId}`);
      return select(record, state);
    }),
  );
}

/** Returns a getter for event handlers. It causes no render, and yields undefined once the draft is gone. */
export function useReadDossier(dossierId: string): () => DraftDossier | undefined {
  const store = useAccountStore();
  return useCallback(() => store.getState().drafts[dossierId]?.dossier, [store, dossierId]);
}

/** Returns a function that applies a transition of `src/utils/dossier` and saves its result. */
export function useUpdateDossier(dossierId: string): (update: DossierUpdate) => void {
  const { clock } = useServices();
  const { updateDraft } = useAccountActions();
  return useCallback(
    (update) =>
      updateDraft(dossierId, (record) => {
        const dossier = update(record.dossier, clock.getTimestamp());
        return dossier === record.dossier ? record : { ...record, dossier };
      }),
    [clock, updateDraft, dossierId],
  );
}
