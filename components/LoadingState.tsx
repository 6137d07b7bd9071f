import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';

export function LoadingState({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container} accessible role="progressbar" aria-label={label}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText variant="secondary" color="muted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  label: { textAlign: 'center' },
});
