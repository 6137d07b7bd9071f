import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { setDeathTime, setDeathTimePrecision } from '../../../utils/dossier/examination';
import { DATING_CHOICES, DEATH_TIME_PRECISIONS } from '../../../utils/seal/v1/dossier';
import { DateTimeField } from '../../input/DateTimeField';
import { ChoiceSection } from '../ChoiceSection';

export function ExaminationTimeField({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const examinedAt = useDraft(dossierId, ({ dossier }) => dossier.examinedAt);
  const callTime = useDraft(dossierId, ({ dossier }) => dossier.callTime);
  const updateDossier = useUpdateDossier(dossierId);
  return (
    <DateTimeField
      label={t('dossier.examination.examinedAt')}
      value={examinedAt}
      referenceTimestamp={callTime}
      onChange={(timestamp) => updateDossier((dossier) => ({ ...dossier, examinedAt: timestamp }))}
      onClear={() => updateDossier((dossier) => ({ ...dossier, examinedAt: null }))}
    />
  );
}

export function DeathTimeSection({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const deathTime = useDraft(dossierId, ({ dossier }) => dossier.deathTime);
  const precision = useDraft(dossierId, ({ dossier }) => dossier.deathTimePrecision);
  const referenceTimestamp = useDraft(dossierId, ({ dossier }) => dossier.examinedAt ?? dossier.callTime);
  const updateDossier = useUpdateDossier(dossierId);
  return (
    <ChoiceSection
      title={t('dossier.examination.deathTime')}
      values={DEATH_TIME_PRECISIONS}
      getLabel={(value) => t(`domain.deathTimePrecisions.${value}`)}
      value={precision}
      onChange={(value) => updateDossier((dossier) => setDeathTimePrecision(dossier, value))}
    >
      {precision !== null && precision !== 'unknown' && (
        <DateTimeField
          label={t(`dossier.examination.deathTimeByPrecision.${precision}`)}
          value={deathTime}
          referenceTimestamp={referenceTimestamp}
          onChange={(timestamp) => updateDossier((dossier) => setDeathTime(dossier, timestamp))}
          onClear={() => updateDossier((dossier) => setDeathTime(dossier, null))}
        />
      )}
    </ChoiceSection>
  );
}

export function DatingSection({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const datingChoice = useDraft(dossierId, ({ dossier }) => dossier.datingChoice);
  const updateDossier = useUpdateDossier(dossierId);
  return (
    <ChoiceSection
      isGrid
      title={t('dossier.examination.dating')}
      values={DATING_CHOICES}
      getLabel={(value) => t(`domain.datingChoices.${value}`)}
      value={datingChoice}
      onChange={(value) => updateDossier((dossier) => ({ ...dossier, datingChoice: value }))}
    />
  );
}
