import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type ColorRole, SIZES } from './theme/tokens';
import { useColors } from './theme/useColors';

const PRESSED_ALPHA_HEX = '29';

interface TouchableProps extends AccessibilityProps {
  /** What a screen reader announces. */
  label: string;
  onPress(): void;
  children: ReactNode;
  disabled?: boolean;
  rippleColor?: ColorRole;
  /** Shape and background. */
  style?: StyleProp<ViewStyle>;
  /** Padding and layout of the children. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled target of at least 48 points that shows when pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  rippleColor = 'primary',
  style,
  contentStyle,
  children,
  ...otherProps
}: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <TouchableRipple
      {...otherProps}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      borderless
      rippleColor={colors[rippleColor] + PRESSED_ALPHA_HEX}
      underlayColor={colors[rippleColor] + PRESSED_ALPHA_HEX}
      style={[styles.target, style]}
    >
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
