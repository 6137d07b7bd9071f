import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';

interface ProgressSegmentsProps {
  label: string;
  /** Progress of each segment, from 0 to 1. A single value draws a plain progress bar. */
  fractions: number[];
}

export function ProgressSegments({ label, fractions }: ProgressSegmentsProps): ReactNode {
  const colors = useColors();
  const percentage = Math.round(
    (100 * fractions.reduce((sum, fraction) => sum + fraction, 0)) / fractions.length,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}
    >
      {fractions.map((fraction, index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.divider }]}>
          <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors.primary }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  track: { flex: 1, height: 4, borderRadius: 2, overflow: 'hidden' },
  fill: { height: '100%' },
});
