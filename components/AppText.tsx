import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorRole, TEXT_STYLES, type TextVariant } from './theme/tokens';
import { useColors } from './theme/useColors';

/** Titles grow less than other text, as the systems' own do: at 200% a long word would not fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.5 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
