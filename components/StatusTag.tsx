import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type ColorRole, SPACING } from './theme/tokens';

/** A status always has an icon and a word, never a colour alone. */
export interface Status {
  icon: IconName;
  label: string;
  color: ColorRole;
}

export function StatusTag({ icon, label, color }: Status): ReactNode {
  return (
    <View style={styles.tag}>
      <Icon name={icon} color={color} size={16} />
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: 2 },
  label: { flexShrink: 1 },
});
