import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Leaves the screen without a question. */
  isSaved?: boolean;
  /** The strings of the question. */
  keyPrefix?: 'account.discard' | 'exportImport.export.discard';
}

/** Asks before a form with unsaved input is left by any means: arrow, swipe or Android's back button. */
export function DiscardGuard({
  hasChanges,
  isSaved = false,
  keyPrefix = 'account.discard',
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix });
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
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
