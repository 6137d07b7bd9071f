import { useRef } from 'react';

import { createCorrectionDraft, findOpenCorrection } from '../../utils/archive/correction';
import type { DraftDossier } from '../../utils/dossier/schema';
import { useAddDraft } from '../dossier/useAddDraft';
import { useAccountState } from '../useAccount';
import type { VerifiedDossier } from './useSealedDossier';

interface Correction {
  /** The unsealed correction of this dossier, if there is one. */
  openCorrection: DraftDossier | null;
  createCorrection(): DraftDossier;
}

export function useCorrection({ seal, content, deviceSecret }: VerifiedDossier): Correction {
  const addDraft = useAddDraft();
  const openCorrection = useAccountState((state) =>
    findOpenCorrection(Object.values(state.drafts), seal.verifyToken, state.deviceId),
  );
  // The second tap of a double tap runs before `openCorrection` is updated.
  const createdDraft = useRef<DraftDossier | null>(null);

  function createCorrection(): DraftDossier {
    createdDraft.current ??= addDraft((fields) => createCorrectionDraft(seal, content, fields), deviceSecret);
    return createdDraft.current;
  }

  return { openCorrection, createCorrection };
}
