import { useServices } from '../../context/ServicesContext';
import { useIdentifiers } from '../../context/useIdentifiers';
import { createDraft } from '../../utils/dossier/createDraft';
import type { DraftDossier } from '../../utils/dossier/schema';
import { useAccountActions, useAccountState } from '../useAccount';

/** Returns a function that adds an empty draft and returns it. */
export function useCreateDraft(): () => DraftDossier {
  const { clock } = useServices();
  const { generateId, createDraftRecord } = useIdentifiers();
  const { addDraft } = useAccountActions();
  const authUid = useAccountState((state) => state.authUid);
  const deviceId = useAccountState((state) => state.deviceId);
  return () => {
    const dossier = createDraft({ id: generateId(), authUid, deviceId, createdAt: clock.getTimestamp() });
    addDraft(createDraftRecord(dossier));
    return dossier;
  };
}
