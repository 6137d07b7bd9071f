import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { SealedDossierGate } from '../../components/archive/SealedDossierGate';
import { CopySheet } from '../../components/copySheet/CopySheet';
import { useAccountState } from '../../hooks/useAccount';
import type { RootScreenProps } from '../navigation/stack';

/** A draft is shown with the current profile, a sealed dossier with the profile that it sealed. */
export function CopySheetScreen({ navigation, route }: RootScreenProps<'CopySheet'>): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = route.params;
  const draft = useAccountState((state) => state.drafts[dossierId]?.dossier);
  const nurse = useAccountState((state) => state.nurse);
  const header = <ScreenHeader label={t('copySheet.header')} onBack={navigation.goBack} />;

  if (draft && nurse) return <CopySheet header={header} dossier={draft} nurse={nurse} />;
  return (
    <SealedDossierGate dossierId={dossierId} header={header}>
      {({ content }) => <CopySheet header={header} dossier={content.dossier} nurse={content.nurse} />}
    </SealedDossierGate>
  );
}
