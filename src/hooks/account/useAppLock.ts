import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { type AppLockState, createAppLock } from '../../context/session/createAppLock';

interface AppLockControls extends AppLockState {
  unlock(): void;
}

export function useAppLock(isInitiallyLocked: boolean): AppLockControls {
  const services = useServices();
  const { t } = useTranslation();
  const [appLock] = useState(() =>
    createAppLock(services, {
      isInitiallyLocked,
      promptMessage: t('account.lock.prompt'),
      cancelLabel: t('common.cancel'),
    }),
  );
  useEffect(() => appLock.start(), [appLock]);
  return { ...useStore(appLock.store), unlock: () => void appLock.unlock() };
}
