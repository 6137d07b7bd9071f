import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DossierSections } from '../../components/dossier/DossierSections';
import { useDraft } from '../../hooks/dossier/useDraft';
import { useDraftCopy } from '../../hooks/dossier/useDraftCopy';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { closeDraft, openDraft } from './openDraft';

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
  const isOtherDevice = access === 'other_device';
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
        isOtherDevice && (
          <Button
            label={t(localCopy ? 'dossier.readOnly.openCopy' : 'dossier.readOnly.copy')}
            onPress={() => openDraft(navigation, localCopy ?? createCopy())}
          />
        )
      }
    >
      {isOtherDevice ? (
        <Notice
          icon="cellphone-link"
          title={t('dossier.readOnly.otherDeviceTitle')}
          message={t('dossier.readOnly.otherDeviceMessage')}
        />
      ) : (
        <Notice
          tone="warning"
          icon="lock-outline"
          title={t('dossier.readOnly.revokedTitle')}
          message={t('dossier.readOnly.revokedMessage')}
        />
      )}
      <DossierSections dossier={dossier} />
      {isDeletionPending && (
        <DeleteDraftSheet dossierId={dossierId} onClose={() => setIsDeletionPending(false)} />
      )}
    </Screen>
  );
}
