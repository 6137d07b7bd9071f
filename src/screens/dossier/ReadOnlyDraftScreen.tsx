import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DossierSections } from '../../components/dossier/DossierSections';
import { useArchive } from '../../hooks/archive/useArchive';
import { useDraft } from '../../hooks/dossier/useDraft';
import { useDraftCopy } from '../../hooks/dossier/useDraftCopy';
import { isSealedElsewhere } from '../../utils/archive/sealBlocker';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { closeDraft, openDraft } from './openDraft';

const NOTICE_STYLES = {
  otherDevice: { icon: 'cellphone-link' },
  sealed: { icon: 'lock-outline' },
  revoked: { icon: 'lock-outline', tone: 'warning' },
} as const;

interface ReadOnlyDraftScreenProps {
  dossierId: string;
  access: 'other_device' | 'role_revoked';
}

export function ReadOnlyDraftScreen({ dossierId, access }: ReadOnlyDraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dossier = useDraft(dossierId, (record) => record.dossier);
  const { localCopy, createCopy } = useDraftCopy(dossier);
  const [isDeletionPending, setIsDeletionPending] = useState(false);
  const { items } = useArchive();
  const isOtherDevice = access === 'other_device';
  const otherDeviceReason = isSealedElsewhere(dossier, items) ? 'sealed' : 'otherDevice';
  const reason = isOtherDevice ? otherDeviceReason : 'revoked';
  return (
    <Screen
      header={
        <ScreenHeader
          onBack={() => closeDraft(navigation)}
          label={t('dossier.readOnly.stage')}
          trailing={
            isOtherDevice && (
              <IconButton
                icon="trash-can-outline"
                label={t('dossier.menu.delete')}
                onPress={() => setIsDeletionPending(true)}
              />
            )
          }
        />
      }
      title={t('dossier.readOnly.title')}
      footer={
        reason === 'otherDevice' && (
          <Button
            label={t(localCopy ? 'dossier.readOnly.openCopy' : 'dossier.readOnly.copy')}
            onPress={() => openDraft(navigation, localCopy ?? createCopy())}
          />
        )
      }
    >
      <Notice
        {...NOTICE_STYLES[reason]}
        title={t(`dossier.readOnly.${reason}Title`)}
        message={t(`dossier.readOnly.${reason}Message`)}
      />
      <DossierSections dossier={dossier} />
      {isDeletionPending && (
        <DeleteDraftSheet dossierId={dossierId} onClose={() => setIsDeletionPending(false)} />
      )}
    </Screen>
  );
}
