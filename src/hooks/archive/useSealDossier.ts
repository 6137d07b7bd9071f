import { useMemo, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { ArchiveItem } from '../../utils/archive/archiveItems';
import {
  findSealBlocker,
  listSealWarnings,
  type SealBlocker,
  type SealWarning,
} from '../../utils/archive/sealBlocker';
import { freezeDossier, type FrozenDossier, NONCE_BYTE_COUNT } from '../../utils/seal/freezeDossier';
import { useCanEdit } from '../account/useCanEdit';
import { useAccountActions, useAccountState } from '../useAccount';
import { useArchive } from './useArchive';

interface SealPreview {
  frozenDossier: FrozenDossier;
  warnings: SealWarning[];
  /** True when the draft or the profile has changed since the preview was first shown. */
  hasChanged: boolean;
  isSealing: boolean;
  hasFailed: boolean;
  /** Seals exactly `frozenDossier`. False when the write fails, which leaves the draft as it was. */
  sealDossier(): Promise<boolean>;
}

/** The nonce is drawn once, so the fingerprint changes only if the draft or the profile does. */
function useFrozenDossier(dossierId: string, items: ArchiveItem[]): FrozenDossier | SealBlocker {
  const { random } = useServices();
  const record = useAccountState((state) => state.drafts[dossierId]);
  const nurse = useAccountState((state) => state.nurse);
  const canEdit = useCanEdit();
  const [nonce] = useState(() => random.getBytes(NONCE_BYTE_COUNT));
  const blocker = record && nurse && findSealBlocker(record, nurse, items);
  return useMemo(() => {
    if (!record || !nurse || !canEdit) return 'unavailable';
    return blocker ?? freezeDossier({ ...record, nurse, nonce });
  }, [record, nurse, canEdit, blocker, nonce]);
}

/** Freezes a draft for confirmation, or returns why it cannot be sealed. */
export function useSealDossier(dossierId: string): SealPreview | SealBlocker {
  const { sealDraft } = useAccountActions();
  const { items } = useArchive();
  const currentPreview = useFrozenDossier(dossierId, items);
  const [firstPreview] = useState(currentPreview);
  // Sealing removes the draft, so the confirmed content stays here until the screen closes.
  const [confirmedDossier, setConfirmedDossier] = useState<FrozenDossier | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const frozenDossier = confirmedDossier ?? currentPreview;
  if (typeof frozenDossier === 'string') return frozenDossier;

  const sealDossier = async (): Promise<boolean> => {
    setConfirmedDossier(frozenDossier);
    setHasFailed(false);
    try {
      await sealDraft(frozenDossier);
      return true;
    } catch {
      setConfirmedDossier(null);
      setHasFailed(true);
      return false;
    }
  };

  return {
    frozenDossier,
    warnings: listSealWarnings(frozenDossier.content, items),
    hasChanged: typeof firstPreview !== 'string' && firstPreview.fingerprint !== frozenDossier.fingerprint,
    isSealing: confirmedDossier !== null,
    hasFailed,
    sealDossier,
  };
}
