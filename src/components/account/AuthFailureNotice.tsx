import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { AuthFailureReason } from '../../utils/auth/authError';

export function AuthFailureNotice({ reason }: { reason: AuthFailureReason | null }): ReactNode {
  const { t } = useTranslation();
  if (reason === null) return null;
  return (
    <Notice
      tone="danger"
      icon={reason === 'offline' ? 'cloud-off-outline' : undefined}
      message={t(`account.errors.${reason}`)}
    />
  );
}
