import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from './theme/tokens';
import { useIsTextLarge } from './theme/useIsTextLarge';
import { Touchable } from './Touchable';
import { useChoiceStyle } from './useChoiceStyle';

interface ChipProps {
  label: string;
  isSelected: boolean;
  hasEqualWidth: boolean;
  onPress(): void;
}

function Chip({ label, isSelected, hasEqualWidth, onPress }: ChipProps): ReactNode {
  const choiceStyle = useChoiceStyle(isSelected);
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[choiceStyle, hasEqualWidth ? styles.equalChip : styles.chip]}
      contentStyle={styles.content}
    >
      {isSelected && <Icon name="check" color="primary" size={18} />}
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  /** The question, for screen readers. The caller shows it. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
  /** Lays the options out in two equal columns, for long labels. */
  isGrid?: boolean;
  /** For a horizontal scroll view, where Yoga's rounding can otherwise wrap the last option. */
  isSingleLine?: boolean;
}

/** A single choice among short options. Two options share the width equally. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isGrid = false,
  isSingleLine = false,
}: ChoiceChipsProps<Value>): ReactNode {
  // Half of the width cannot hold a long word in large text.
  const hasEqualWidth = !useIsTextLarge() && (isGrid || options.length === 2);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isSingleLine && styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          hasEqualWidth={hasEqualWidth}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: { maxWidth: '100%' },
  equalChip: { flexGrow: 1, flexBasis: '40%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
