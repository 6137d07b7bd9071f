import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Heading } from '../../../components/Heading';
import { SealMark } from '../../../components/SealMark';
import { SPACING } from '../../../components/theme/tokens';

/** Below this window height, the mark would push the sign-in form out of view. */
const MIN_HEIGHT_FOR_MARK = 700;

/** The app's icon and name, as the main heading of a screen. */
export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.wordmark}>
      {height >= MIN_HEIGHT_FOR_MARK && <SealMark size={88} />}
      <Heading variant="display" color="primary" maxFontSizeMultiplier={1.3} style={styles.name}>
        {t('common.appName')}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: SPACING.md },
  name: { fontSize: 48, lineHeight: 62 },
});
