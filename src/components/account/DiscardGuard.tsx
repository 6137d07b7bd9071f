import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Leaves the screen without a question. */
  isSaved?: boolean;
}

/** Asks before a form with unsaved input is left by any means: arrow, swipe or Android's back button. */
export function DiscardGuard({ hasChanges, isSaved = false }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('account.discard.title')}
      message={t('account.discard.message')}
      confirmLabel={t('account.discard.confirm')}
      cancelLabel={t('account.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
