import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, RADIUS, SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';

interface CardProps {
  borderColor?: ColorRole;
  /** True for free content. Otherwise each child is a row, with a divider between rows. */
  isPadded?: boolean;
}

export function Card({
  borderColor = 'divider',
  isPadded = false,
  children,
}: PropsWithChildren<CardProps>): ReactNode {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors[borderColor] }];
  if (isPadded) return <View style={[cardStyle, styles.padded]}>{children}</View>;
  return (
    <View style={cardStyle}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.divider }}>
            {row}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
