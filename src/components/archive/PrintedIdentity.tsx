import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import { formatPrintedCity } from '../../utils/attestation/attestationFacts';
import { formatFirstNames, formatSurname } from '../../utils/format/names';
import { formatPartialDate } from '../../utils/format/partialDate';
import type { DossierData } from '../../utils/seal/v1/dossier';
import { hasText } from '../../utils/seal/v1/requirements';

/** The identity with the capitals of the PDF. Every other screen shows names as typed. */
export function PrintedIdentity({ dossier }: { dossier: DossierData }): ReactNode {
  const { t } = useTranslation();
  const { surname, usageName, firstNames, birthDate, birthCity } = dossier.deceased;
  return (
    <Section title={t('archive.confirmation.identity')}>
      <Card>
        <ValueRow
          label={t('dossier.sections.name')}
          value={`${formatSurname(surname)} ${formatFirstNames(firstNames)}`}
          valueVariant="section"
        />
        {hasText(usageName) && (
          <ValueRow
            label={t('dossier.sections.usageName')}
            value={formatSurname(usageName)}
            valueVariant="section"
          />
        )}
        <ValueRow
          label={t('dossier.sections.birth')}
          value={t('dossier.sections.birthValue', {
            birthDate: birthDate === null ? t('common.notRecorded') : formatPartialDate(birthDate),
            birthCity: formatPrintedCity(birthCity),
          })}
        />
        <ValueRow label={t('archive.confirmation.deathCity')} value={formatPrintedCity(dossier.deathCity)} />
      </Card>
    </Section>
  );
}
