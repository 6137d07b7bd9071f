import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FieldMessage } from '../../../components/FieldMessage';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useCopySheetActions } from '../../hooks/copySheet/useCopySheetActions';
import { buildCopySheet, OFFICIAL_TOOL_URL } from '../../utils/copySheet/copySheet';
import type { DossierData } from '../../utils/seal/v1/dossier';
import type { Signer } from '../../utils/seal/v1/signer';
import { CopyRow } from './CopyRow';

interface CopySheetProps {
  header: ReactNode;
  dossier: DossierData;
  nurse: Signer;
}

export function CopySheet({ header, dossier, nurse }: CopySheetProps): ReactNode {
  const { t } = useTranslation();
  const { getCopyStatus, copyField, hasOpenFailed, openOfficialTool } = useCopySheetActions();
  if (dossier.outcome === 'refused') {
    return (
      <Screen header={header} title={t('copySheet.title')}>
        <EmptyState
          icon="scale-balance"
          title={t('copySheet.refused.title')}
          message={t('copySheet.refused.message')}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <FieldMessage
        error={hasOpenFailed ? t('copySheet.openFailed', { url: OFFICIAL_TOOL_URL }) : undefined}
      />
      <Button icon="open-in-new" label={t('copySheet.openTool')} onPress={openOfficialTool} />
    </>
  );
  return (
    <Screen header={header} title={t('copySheet.title')} subtitle={t('copySheet.subtitle')} footer={footer}>
      {buildCopySheet(dossier, nurse, t).map(({ titleKey, fields }) => (
        <Section key={titleKey} title={t(titleKey)}>
          <Card>
            {fields.map((field) => (
              <CopyRow
                key={field.labelKey}
                field={field}
                status={getCopyStatus(field)}
                onCopy={() => copyField(field)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
