import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { type ColorRole, SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  message: string;
  /** 1 on a screen that has no other title. */
  headingLevel?: 1 | 2;
}

/** An empty or error state: a heading, one sentence and, as children, the next step. */
export function EmptyState({
  icon,
  iconColor = 'primary',
  title,
  message,
  headingLevel = 2,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
        <Icon name={icon} color={iconColor} size={30} />
      </View>
      <Heading level={headingLevel} variant="section" style={styles.text}>
        {title}
      </Heading>
      <AppText color="muted" style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  badge: {
    width: 64,
    height: 64,
    borderRadius: 32,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  text: { textAlign: 'center' },
});
