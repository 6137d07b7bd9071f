import { useServices } from '../../context/ServicesContext';
import { useRecordFactory } from '../../context/useRecordFactory';
import type { DeviceSecret, DraftDossier } from '../../utils/dossier/schema';
import { useAccountStore } from '../useAccount';

type DraftBuilder = (fields: Pick<DraftDossier, 'id' | 'authUid' | 'deviceId' | 'createdAt'>) => DraftDossier;

/**
 * Returns a function that adds a draft of this device and returns it. The identifiers of `sourceSecret`
 * carry over, under a new HMAC key.
 */
export function useAddDraft(): (
  buildDraft: DraftBuilder,
  sourceSecret?: DeviceSecret | null,
) => DraftDossier {
  const { clock } = useServices();
  const { generateId, createDraftRecord } = useRecordFactory();
  const store = useAccountStore();

  return (buildDraft, sourceSecret) => {
    const { authUid, deviceId } = store.getState();
    const dossier = buildDraft({ id: generateId(), authUid, deviceId, createdAt: clock.getTimestamp() });
    const record = createDraftRecord(dossier);
    const { hmacKey } = record.deviceSecret;
    store.actions.addDraft(sourceSecret ? { ...record, deviceSecret: { ...sourceSecret, hmacKey } } : record);
    return dossier;
  };
}
