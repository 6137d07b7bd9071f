import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { rowStyles } from './rowStyles';
import { type ColorRole, SPACING, type TextVariant } from './theme/tokens';
import { useIsTextLarge } from './theme/useIsTextLarge';

interface ValueRowProps {
  label: string;
  value: string;
  valueVariant?: TextVariant;
  valueColor?: ColorRole;
  /** A link on the right, or below in large text. Screen readers hear "`action.label`, `label`". */
  action?: { label: string; onPress(): void };
}

/** A row of a `Card`: a label, its value and a link to change it. */
export function ValueRow({ label, value, valueVariant, valueColor, action }: ValueRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={isTextLarge ? styles.stack : [rowStyles.row, action && styles.rowWithAction]}>
      <View style={!isTextLarge && rowStyles.texts} accessible>
        <AppText variant="secondary" color="muted">
          {label}
        </AppText>
        <AppText variant={valueVariant} color={valueColor}>
          {value}
        </AppText>
      </View>
      {action && (
        <View style={isTextLarge ? styles.stackedAction : styles.action}>
          <Button
            variant="text"
            label={action.label}
            accessibilityLabel={`${action.label}, ${label}`}
            onPress={action.onPress}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rowWithAction: { paddingRight: SPACING.xs, gap: 0 },
  action: { maxWidth: '50%' },
  stack: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  stackedAction: { alignItems: 'flex-start', marginLeft: -SPACING.md },
});
