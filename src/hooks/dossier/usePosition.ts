import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { markPositionUnavailable, recordPosition, shouldRequestPosition } from '../../utils/dossier/position';
import { useReadDossier, useUpdateDossier } from './useDraft';

interface PositionRequest {
  requestStatus: 'idle' | 'searching' | 'denied';
  requestPosition(): Promise<void>;
}

/** Requests the position when the screen is first shown. A fix is saved even after the nurse moves on. */
export function usePosition(dossierId: string): PositionRequest {
  const { location } = useServices();
  const readDossier = useReadDossier(dossierId);
  const updateDossier = useUpdateDossier(dossierId);
  const [requestStatus, setRequestStatus] = useState<PositionRequest['requestStatus']>('idle');

  const requestPosition = useCallback(async () => {
    setRequestStatus('searching');
    updateDossier(markPositionUnavailable);
    const result = await location.getPosition();
    if (result.status === 'recorded') updateDossier((dossier, now) => recordPosition(dossier, result, now));
    setRequestStatus(result.status === 'denied' ? 'denied' : 'idle');
  }, [location, updateDossier]);

  useFocusEffect(
    useCallback(() => {
      const dossier = readDossier();
      if (dossier && shouldRequestPosition(dossier)) void requestPosition();
    }, [readDossier, requestPosition]),
  );

  return { requestStatus, requestPosition };
}
