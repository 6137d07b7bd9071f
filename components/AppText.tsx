import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorRole, TEXT_STYLES, type TextVariant } from './theme/tokens';
import { useColors } from './theme/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const colors = useColors();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}
