import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { PendingWithdrawal } from '../../hooks/dossier/useOutcomeConfirmation';

export function WithdrawalSheet({ items, onConfirm, onCancel }: PendingWithdrawal): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('dossier.withdrawal.title')}
      message={items.map((item) => t(`dossier.withdrawal.${item}`)).join('\n\n')}
      confirmLabel={t('dossier.withdrawal.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
