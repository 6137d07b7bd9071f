import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SIZES, SPACING } from './theme/tokens';

/** The header of a screen that has no way back: the wordmark, and a status on the right. */
export function BrandHeader({ trailing }: { trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <AppText variant="section" color="primary">
        {t('common.appName')}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
