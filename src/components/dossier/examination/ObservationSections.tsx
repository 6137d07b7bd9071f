import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { CheckboxRow } from '../../../../components/CheckboxRow';
import { Section } from '../../../../components/Section';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { OBSERVATION_GROUPS, toggleObservation } from '../../../utils/dossier/examination';

export function ObservationSections({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const observations = useDraft(dossierId, ({ dossier }) => dossier.observations);
  const updateDossier = useUpdateDossier(dossierId);
  return OBSERVATION_GROUPS.map(({ groupKey, observationKeys }) => (
    <Section key={groupKey} title={t(`dossier.examination.groups.${groupKey}`)}>
      <Card>
        {observationKeys.map((observationKey) => (
          <CheckboxRow
            key={observationKey}
            label={t(`domain.observations.${observationKey}`)}
            isChecked={observations.includes(observationKey)}
            onChange={() => updateDossier((dossier) => toggleObservation(dossier, observationKey))}
          />
        ))}
      </Card>
    </Section>
  ));
}
