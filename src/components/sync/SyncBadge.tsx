import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusTag } from '../../../components/StatusTag';
import { RADIUS, SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { SYNC_APPEARANCES } from './syncAppearance';

export function SyncBadge({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { status, itemCount } = useSyncSummary();
  const label = t(`sync.badge.${status}`, { count: itemCount });
  return (
    <Touchable label={t('sync.badgeLabel', { status: label })} onPress={onPress} style={styles.badge}>
      <StatusTag {...SYNC_APPEARANCES[status]} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The text lines up with the gutter, and the pressed area extends into it.
  badge: { borderRadius: RADIUS, paddingHorizontal: SPACING.sm, marginRight: -SPACING.sm },
});
