import { useNavigation } from '@react-navigation/native';
import { type Ref, useRef } from 'react';
import type { TextInput } from 'react-native';

import { STEP_BY_MISSING_ITEM, STEP_BY_TIME_FIELD } from '../../utils/dossier/editTargets';
import type { DraftDossier } from '../../utils/dossier/schema';
import type { TimeConflict } from '../../utils/dossier/timeConflicts';
import type { MissingItem } from '../../utils/seal/v1/requirements';
import { useDraftNavigation } from './useDraftNavigation';

interface SummaryLinks {
  /** For the field of the correction reason, which is on the summary itself. */
  correctionReasonRef: Ref<TextInput>;
  openMissingItem(item: MissingItem): void;
  openTimeConflict(conflict: TimeConflict): void;
}

/** Opens the field behind each problem that the summary lists. Every target returns to the summary. */
export function useSummaryLinks({ id: dossierId, callLogs }: DraftDossier): SummaryLinks {
  const navigation = useNavigation();
  const { editStep } = useDraftNavigation(dossierId);
  const correctionReasonRef = useRef<TextInput>(null);

  function openMissingItem(item: MissingItem): void {
    switch (item) {
      case 'nurseName':
        return navigation.navigate('EditProfile');
      case 'rpps':
        return navigation.navigate('EditProfile', { focusedField: 'rpps' });
      case 'signature':
        return navigation.navigate('Signature');
      case 'refusalReason':
        return navigation.navigate('ForensicObstacle', { dossierId });
      case 'correctionReason':
        return correctionReasonRef.current?.focus();
      default:
        return editStep(STEP_BY_MISSING_ITEM[item], item);
    }
  }

  function openTimeConflict({ first: { field, timestamp } }: TimeConflict): void {
    if (field !== 'calledAt') return editStep(STEP_BY_TIME_FIELD[field]);
    const callId = callLogs.find((callLog) => callLog.calledAt === timestamp)?.id;
    navigation.navigate('CallLog', { dossierId, callId });
  }

  return { correctionReasonRef, openMissingItem, openTimeConflict };
}
