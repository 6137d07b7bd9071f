import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Heading } from '../../../components/Heading';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SPACING } from '../../../components/theme/tokens';
import { Wordmark } from '../../components/account/Wordmark';
import { useHardwareBack } from '../../hooks/account/useHardwareBack';

interface LockScreenProps {
  hasFailed: boolean;
  onUnlock(): void;
}

export function LockScreen({ hasFailed, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  // Otherwise the back button would pop the screens hidden under the lock.
  useHardwareBack(BackHandler.exitApp);
  return (
    <Screen
      footer={
        <>
          {hasFailed && <Notice message={t('account.lock.failed')} />}
          <Button icon="lock-open-variant-outline" label={t('account.lock.unlock')} onPress={onUnlock} />
        </>
      }
    >
      <View style={styles.content}>
        <Wordmark />
        <Heading level={2} variant="section" style={styles.title}>
          {t('account.lock.title')}
        </Heading>
        <AppText color="muted" style={styles.message}>
          {t('account.lock.message')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  title: { textAlign: 'center', marginTop: SPACING.xl },
  message: { textAlign: 'center' },
});
