import { Fragment, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SheetHost } from '../../../components/SheetHost';
import { useAppLock } from '../../hooks/account/useAppLock';
import { LockScreen } from './LockScreen';

/** iOS presents share sheets and pickers above the React tree; on Android they are other activities. */
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Covers `children` and their sheets while the app is locked. They stay mounted, so nothing is lost. */
export function AppLockGate({
  isInitiallyLocked,
  children,
}: PropsWithChildren<{ isInitiallyLocked: boolean }>): ReactNode {
  const { t } = useTranslation();
  const { status, isPasscodeMissing, unlock } = useAppLock(isInitiallyLocked);
  const [isAdviceDismissed, setIsAdviceDismissed] = useState(false);
  const isLocked = status !== 'unlocked';
  const dismissAdvice = (): void => setIsAdviceDismissed(true);

  return (
    <>
      <View style={[styles.content, isLocked && styles.hidden]} aria-hidden={isLocked} collapsable={false}>
        <SheetHost>
          {children}
          {isPasscodeMissing && !isAdviceDismissed && (
            <Sheet
              title={t('account.lock.noPasscodeTitle')}
              message={t('account.lock.noPasscodeMessage')}
              onDismiss={dismissAdvice}
            >
              <Button label={t('account.lock.acknowledge')} onPress={dismissAdvice} />
            </Sheet>
          )}
        </SheetHost>
      </View>
      {isLocked && (
        <TopLayer>
          <View style={StyleSheet.absoluteFill}>
            <LockScreen hasFailed={status === 'failed'} onUnlock={unlock} />
          </View>
        </TopLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
