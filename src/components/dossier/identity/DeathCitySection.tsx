import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../../components/Section';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { updatePlaceOfDeath } from '../../../utils/dossier/preparation';
import { CommuneField } from '../../input/CommuneField';

/** The commune entered at Preparation: both steps edit the same field. */
export function DeathCitySection({
  dossierId,
  autoFocus,
}: {
  dossierId: string;
  autoFocus: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const deathCity = useDraft(dossierId, ({ dossier }) => dossier.deathCity);
  const updateDossier = useUpdateDossier(dossierId);
  return (
    <Section title={t('dossier.preparation.place')}>
      <CommuneField
        label={t('dossier.identity.deathCity')}
        value={deathCity}
        onChange={(city) => updateDossier((dossier) => updatePlaceOfDeath(dossier, { deathCity: city }))}
        autoFocus={autoFocus}
      />
    </Section>
  );
}
