import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { SealedDossier } from '../../context/account/accountState';
import type { SealContent } from '../../utils/seal/v1/content';
import { useAccountActions } from '../useAccount';

/** A sealed dossier whose seal has just been verified. */
export type VerifiedDossier = Omit<SealedDossier, 'check'> & { content: SealContent };

type SealedDossierState =
  | { status: 'valid'; dossier: VerifiedDossier }
  | { status: 'loading' | 'unreadable' | 'altered' | 'unsupported_version' };

function convertToState({ check, ...dossier }: SealedDossier): SealedDossierState {
  return check.status === 'valid'
    ? { status: 'valid', dossier: { ...dossier, content: check.content } }
    : check;
}

/** Reads and verifies a sealed dossier each time its screen comes into view, and on `reload`. */
export function useSealedDossier(dossierId: string): { state: SealedDossierState; reload(): void } {
  const { readSealedDossier } = useAccountActions();
  const [state, setState] = useState<SealedDossierState>({ status: 'loading' });
  const reload = useCallback(() => {
    readSealedDossier(dossierId).then(
      (sealedDossier) => setState(convertToState(sealedDossier)),
      () => setState({ status: 'unreadable' }),
    );
  }, [readSealedDossier, dossierId]);
  useFocusEffect(reload);
  return { state, reload };
}
