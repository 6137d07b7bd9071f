import { useState } from 'react';

import { listWithdrawnItems, type WithdrawnItem } from '../../utils/dossier/withdrawal';
import type { Outcome } from '../../utils/seal/v1/dossier';
import { useReadDossier } from './useDraft';

export interface PendingWithdrawal {
  items: WithdrawnItem[];
  onConfirm(): void;
  onCancel(): void;
}

interface OutcomeConfirmation {
  pendingWithdrawal: PendingWithdrawal | null;
  /** Calls `applyChange` at once, or after confirmation when `outcome` would withdraw an entry. */
  confirmOutcome(outcome: Outcome, applyChange: () => void): void;
}

export function useOutcomeConfirmation(dossierId: string): OutcomeConfirmation {
  const readDossier = useReadDossier(dossierId);
  const [pendingWithdrawal, setPendingWithdrawal] = useState<PendingWithdrawal | null>(null);

  function confirmOutcome(outcome: Outcome, applyChange: () => void): void {
    const dossier = readDossier();
    const items = dossier ? listWithdrawnItems(dossier, outcome) : [];
    if (items.length === 0) return applyChange();
    setPendingWithdrawal({
      items,
      onConfirm: () => {
        setPendingWithdrawal(null);
        applyChange();
      },
      onCancel: () => setPendingWithdrawal(null),
    });
  }

  return { pendingWithdrawal, confirmOutcome };
}
