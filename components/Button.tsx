import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type ColorRole, RADIUS, SIZES, SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorRole; fill?: ColorRole; border?: ColorRole }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'primary', fill: 'surface', border: 'outline' },
  danger: { content: 'danger', fill: 'surface', border: 'danger' },
  text: { content: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      rippleColor={content}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill], minHeight: SIZES.button },
        border && { borderColor: colors[border], borderWidth: 1 },
        isDisabled && styles.disabled,
      ]}
      contentStyle={styles.content}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <AppText variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
