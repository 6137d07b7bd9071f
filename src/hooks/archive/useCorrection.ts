import { useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIdentifiers } from '../../context/useIdentifiers';
import { createCorrectionDraft, findOpenCorrection } from '../../utils/archive/correction';
import type { DraftDossier } from '../../utils/dossier/schema';
import { useAccountActions, useAccountState } from '../useAccount';
import type { VerifiedDossier } from './useSealedDossier';

export interface Correction {
  /** The unsealed correction of this dossier, if there is one. */
  openCorrection: DraftDossier | null;
  createCorrection(): DraftDossier;
}

export function useCorrection({ seal, content, deviceSecret }: VerifiedDossier): Correction {
  const { clock } = useServices();
  const { generateId, createDraftRecord } = useIdentifiers();
  const { addDraft } = useAccountActions();
  const deviceId = useAccountState((state) => state.deviceId);
  const openCorrection = useAccountState((state) =>
    findOpenCorrection(Object.values(state.drafts), seal.verifyToken, state.deviceId),
  );
  // The second tap of a double tap runs before `openCorrection` is updated.
  const createdDraft = useRef<DraftDossier | null>(null);

  function createCorrection(): DraftDossier {
    if (createdDraft.current !== null) return createdDraft.current;
    const id = generateId();
    const dossier = createCorrectionDraft(seal, content, { id, deviceId, createdAt: clock.getTimestamp() });
    const record = createDraftRecord(dossier);
    const { hmacKey } = record.deviceSecret;
    addDraft(deviceSecret ? { ...record, deviceSecret: { ...deviceSecret, hmacKey } } : record);
    createdDraft.current = dossier;
    return dossier;
  }

  return { openCorrection, createCorrection };
}
