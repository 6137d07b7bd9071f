import { useServices } from '../../context/ServicesContext';
import { useIdentifiers } from '../../context/useIdentifiers';
import { copyDraft, findLocalCopy } from '../../utils/dossier/copyDraft';
import type { DraftDossier } from '../../utils/dossier/schema';
import { useAccountActions, useAccountState } from '../useAccount';

interface DraftCopy {
  /** The version of the draft that this device already holds, if any. */
  localCopy: DraftDossier | undefined;
  createCopy(): DraftDossier;
}

export function useDraftCopy(dossier: DraftDossier): DraftCopy {
  const { clock } = useServices();
  const { generateId, createDraftRecord } = useIdentifiers();
  const { addDraft } = useAccountActions();
  const deviceId = useAccountState((state) => state.deviceId);
  const localCopy = useAccountState((state) =>
    findLocalCopy(
      Object.values(state.drafts).map((record) => record.dossier),
      dossier,
      deviceId,
    ),
  );

  function createCopy(): DraftDossier {
    const copy = copyDraft(dossier, { id: generateId(), deviceId }, clock.getTimestamp());
    addDraft(createDraftRecord(copy));
    return copy;
  }

  return { localCopy, createCopy };
}
