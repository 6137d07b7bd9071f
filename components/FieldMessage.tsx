import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessages {
  error?: string;
  warning?: string;
  hint?: string;
}

/** Shows the most severe of a field's messages. Errors and warnings are announced. */
export function FieldMessage({ error, warning, hint }: FieldMessages): ReactNode {
  const alertText = error ?? warning;
  useAnnouncement(alertText);
  if (alertText === undefined) {
    return hint === undefined ? null : (
      <AppText variant="secondary" color="muted">
        {hint}
      </AppText>
    );
  }
  const color = error === undefined ? 'warning' : 'danger';
  return (
    <View style={styles.alert} role="alert" accessible>
      <Icon name="alert-circle-outline" color={color} size={20} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {alertText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
