import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from './Heading';
import { SPACING } from './theme/tokens';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Heading level={2} variant="secondaryStrong" color="muted">
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md, marginTop: SPACING.sm } });
