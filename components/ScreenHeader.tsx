import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SPACING } from './theme/tokens';

interface ScreenHeaderProps {
  onBack(): void;
  /** `close` for a screen that ends a task, `back` otherwise. */
  backKind?: 'back' | 'close';
  label?: string;
  trailing?: ReactNode;
  /** Shown under the bar, such as `ProgressSegments`. */
  children?: ReactNode;
}

export function ScreenHeader({
  onBack,
  backKind = 'back',
  label,
  trailing,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.bar}>
        <IconButton
          icon={backKind === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${backKind}`)}
          onPress={onBack}
        />
        <AppText variant="secondary" color="muted" style={styles.label}>
          {label}
        </AppText>
        {trailing}
      </View>
      {children !== undefined && <View style={styles.extension}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  label: { flex: 1 },
  extension: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
