import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useCanEdit } from '../../hooks/account/useCanEdit';

/** Renders nothing while the nurse has the role. */
export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  if (useCanEdit()) return null;
  return (
    <Notice
      tone="warning"
      icon="pencil-off-outline"
      title={t('account.readOnly.title')}
      message={t('account.readOnly.message')}
    />
  );
}
