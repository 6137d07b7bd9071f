import type { TFunction } from 'i18next';

import type { Status } from '../../../components/StatusTag';
import type { ArchiveEntry } from '../../utils/archive/archiveEntry';
import type { ArchiveItem } from '../../utils/archive/archiveItems';
import { formatTimestamp } from '../../utils/format/timestamp';
import type { Outcome } from '../../utils/seal/v1/dossier';
import { hasText } from '../../utils/seal/v1/requirements';

const OUTCOME_STYLES: Record<Outcome, Omit<Status, 'label'>> = {
  certified: { icon: 'file-sign', color: 'seal' },
  doctor_called: { icon: 'phone-outline', color: 'muted' },
  refused: { icon: 'scale-balance', color: 'muted' },
};

export function describeOutcome(t: TFunction, outcome: Outcome): Status {
  return { ...OUTCOME_STYLES[outcome], label: t(`domain.outcomes.${outcome}`) };
}

/** The name of the deceased as typed or, for a refusal, the place. */
export function describeIntervention(t: TFunction, summary: ArchiveEntry['summary']): string {
  if (summary === null) return t('archive.list.unverifiedTitle');
  const { outcome, surname, firstNames, cityName } = summary;
  if (outcome !== 'refused') return `${surname.trim()} ${firstNames.trim()}`;
  return hasText(cityName) ? t('archive.list.interventionAt', { cityName }) : t('archive.list.intervention');
}

export function describeTimeAndPlace({ listedAt, summary }: ArchiveItem): string {
  return [formatTimestamp(listedAt), summary?.cityName].filter(Boolean).join(' · ');
}
