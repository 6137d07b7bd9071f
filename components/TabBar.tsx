import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface Tab {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ label, icon, isSelected, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          label={label}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.tab}
          contentStyle={styles.content}
        >
          <View style={[styles.pill, isSelected && { backgroundColor: colors.selected }]} collapsable={false}>
            <Icon name={icon} color={isSelected ? 'primary' : 'muted'} />
          </View>
          <AppText variant="tag" color={isSelected ? 'primary' : 'muted'}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1 },
  content: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pill: { width: 60, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
