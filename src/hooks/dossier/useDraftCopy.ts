import { copyDraft, findLocalCopy } from '../../utils/dossier/copyDraft';
import type { DraftDossier } from '../../utils/dossier/schema';
import { useAccountState } from '../useAccount';
import { useAddDraft } from './useAddDraft';

interface DraftCopy {
  /** The version of the draft that this device already holds, if any. */
  localCopy: DraftDossier | undefined;
  createCopy(): DraftDossier;
}

export function useDraftCopy(dossier: DraftDossier): DraftCopy {
  const addDraft = useAddDraft();
  const localCopy = useAccountState((state) =>
    findLocalCopy(
      Object.values(state.drafts).map((record) => record.dossier),
      dossier,
      state.deviceId,
    ),
  );

  function createCopy(): DraftDossier {
    return addDraft((fields) => copyDraft(dossier, fields, fields.createdAt));
  }

  return { localCopy, createCopy };
}
