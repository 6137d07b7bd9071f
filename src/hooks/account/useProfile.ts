import { useServices } from '../../context/ServicesContext';
import type { NurseIdentity } from '../../utils/nurse/profileForm';
import { CURRENT_SIGNATURE_VERSION, type Nurse } from '../../utils/nurse/schema';
import { useAccountActions, useAccountState } from '../useAccount';

/** For the screens behind `SessionGate`, which guarantees a profile. */
export function useNurse(): Nurse {
  const nurse = useAccountState((state) => state.nurse);
  if (nurse === null) throw new Error('useNurse requires a profile: nurse is null');
  return nurse;
}

export function useCreateProfile(): (identity: NurseIdentity, signatureStrokes: string[]) => void {
  const { clock } = useServices();
  const { saveNurse } = useAccountActions();
  const authUid = useAccountState((state) => state.authUid);
  return (identity, signatureStrokes) => {
    const createdAt = clock.getTimestamp();
    saveNurse({
      ...identity,
      authUid,
      signatureStrokes,
      signatureVersion: CURRENT_SIGNATURE_VERSION,
      createdAt,
      updatedAt: createdAt,
    });
  };
}

export function useUpdateProfile(): (changes: Partial<Nurse>) => void {
  const { clock } = useServices();
  const { saveNurse } = useAccountActions();
  const nurse = useNurse();
  return (changes) => saveNurse({ ...nurse, ...changes, updatedAt: clock.getTimestamp() });
}
