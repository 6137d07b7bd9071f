import { useNavigation } from '@react-navigation/native';

import { STEP_BY_MISSING_ITEM, STEP_BY_TIME_FIELD } from '../../utils/dossier/editTargets';
import type { DraftDossier } from '../../utils/dossier/schema';
import type { TimeConflict } from '../../utils/dossier/timeConflicts';
import type { MissingItem } from '../../utils/seal/v1/requirements';
import { useDraftNavigation } from './useDraftNavigation';

interface SummaryLinks {
  openMissingItem(item: MissingItem): void;
  openTimeConflict(conflict: TimeConflict): void;
}

/** Opens the field behind each problem that the summary lists. Every target returns to the summary. */
export function useSummaryLinks({ id: dossierId, callLogs }: DraftDossier): SummaryLinks {
  const navigation = useNavigation();
  const { editStep } = useDraftNavigation(dossierId);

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
        // Its field is at the top of the summary itself.
        return;
      default:
        return editStep(STEP_BY_MISSING_ITEM[item], item);
    }
  }

  function openTimeConflict({ first: { field, timestamp } }: TimeConflict): void {
    if (field !== 'calledAt') return editStep(STEP_BY_TIME_FIELD[field]);
    const callId = callLogs.find((callLog) => callLog.calledAt === timestamp)?.id;
    navigation.navigate('CallLog', { dossierId, callId });
  }

  return { openMissingItem, openTimeConflict };
}
