import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useAccountActions } from '../../hooks/useAccount';
import { closeDraft } from './openDraft';

export function DeleteDraftSheet({ dossierId, onClose }: { dossierId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteDraft } = useAccountActions();

  function confirmDeletion(): void {
    onClose();
    closeDraft(navigation);
    deleteDraft(dossierId);
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('dossier.menu.deleteTitle')}
      message={t('dossier.menu.deleteMessage')}
      confirmLabel={t('dossier.menu.deleteConfirm')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
