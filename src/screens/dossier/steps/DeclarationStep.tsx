import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ChoiceGroup, ChoiceRow } from '../../../../components/ChoiceRow';
import type { IconName } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { Section } from '../../../../components/Section';
import { DateTimeField } from '../../../components/input/DateTimeField';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import {
  type DeclarationMode,
  declareCertificate,
  getDeclarationMode,
} from '../../../utils/dossier/declaration';
import { withdrawItem } from '../../../utils/dossier/withdrawal';
import { DECLARATION_MODES } from '../../../utils/seal/v1/dossier';
import { StepLayout, type StepProps } from '../StepLayout';

const MODE_ICONS: Record<DeclarationMode, IconName> = {
  electronic: 'monitor',
  paper: 'file-document-edit-outline',
};

export function DeclarationStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = step;
  const navigation = useNavigation();
  const { declaredMode, certDeclAt, isWithdrawn } = useDraft(dossierId, ({ dossier }) => ({
    declaredMode: getDeclarationMode(dossier),
    certDeclAt: dossier.certDeclAt,
    isWithdrawn: dossier.declarationWithdrawnAt !== null,
  }));
  const updateDossier = useUpdateDossier(dossierId);
  return (
    <StepLayout
      step={step}
      title={t('dossier.declaration.title')}
      subtitle={t('dossier.declaration.subtitle')}
    >
      <ChoiceGroup label={t('dossier.declaration.title')}>
        {DECLARATION_MODES.map((mode) => (
          <ChoiceRow
            key={mode}
            icon={MODE_ICONS[mode]}
            title={t(`dossier.declaration.options.${mode}`)}
            description={t(`dossier.declaration.descriptions.${mode}`)}
            isSelected={mode === declaredMode}
            onPress={() => updateDossier((dossier, now) => declareCertificate(dossier, mode, now))}
          />
        ))}
      </ChoiceGroup>
      {isWithdrawn && <Notice tone="warning" message={t('dossier.declaration.withdrawn')} />}
      {declaredMode !== null && (
        <>
          <DateTimeField
            label={t('dossier.declaration.declaredAt')}
            value={certDeclAt}
            onChange={(timestamp) => updateDossier((dossier) => ({ ...dossier, certDeclAt: timestamp }))}
            onClear={() => updateDossier((dossier) => ({ ...dossier, certDeclAt: null }))}
          />
          <Button
            variant="text"
            label={t('dossier.declaration.withdraw')}
            onPress={() => updateDossier((dossier, now) => withdrawItem(dossier, 'declaration', now))}
          />
        </>
      )}
      <Section title={t('dossier.declaration.help')}>
        <Card>
          <ListRow
            icon="content-copy"
            title={t('dossier.summary.copySheet')}
            titleVariant="bodyStrong"
            lines={[t('dossier.declaration.copySheetHint')]}
            onPress={() => navigation.navigate('CopySheet', { dossierId })}
          />
        </Card>
      </Section>
    </StepLayout>
  );
}
