import type { TFunction } from 'i18next';

import type { Status } from '../../../components/StatusTag';
import { getDraftStatus } from '../../utils/dossier/draftStatus';
import type { DraftDossier } from '../../utils/dossier/schema';

/** Returns the tag of a draft in a list: its step, or what remains to be done after the last one. */
export function describeDraftStatus(t: TFunction, dossier: DraftDossier): Status {
  const status = getDraftStatus(dossier);
  switch (status) {
    case 'to_declare':
    case 'to_seal':
    case 'refusal_to_seal':
    case 'correction':
      return { icon: 'clock-outline', color: 'warning', label: t(`dossier.statuses.${status}`) };
    default:
      return { icon: 'progress-pencil', color: 'primary', label: t(`dossier.stages.${status}`) };
  }
}
