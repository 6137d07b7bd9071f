import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/useAnnouncement';

interface BannerRowProps {
  icon: IconName;
  title: string;
  /** Shown in a sheet: the row is pinned above forms, and must leave them room beside the keyboard. */
  explanation: string;
  action: { label: string; onPress(): void };
  /** True offers `action` in the row too, and not only after the explanation. */
  isActionInline?: boolean;
}

export function BannerRow({
  icon,
  title,
  explanation,
  action,
  isActionInline = false,
}: BannerRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAnnouncement(title);

  function runActionFromSheet(): void {
    setIsSheetOpen(false);
    action.onPress();
  }

  return (
    <View style={styles.banner}>
      <Card borderColor="danger">
        <View role="alert" style={styles.row}>
          <Touchable
            label={`${title}, ${t('sync.storage.learnMore')}`}
            onPress={() => setIsSheetOpen(true)}
            style={styles.fill}
            contentStyle={[styles.row, styles.summary]}
          >
            <Icon name={icon} color="danger" />
            <View style={styles.fill}>
              <AppText variant="secondaryStrong" color="danger">
                {title}
              </AppText>
              <AppText variant="secondary" color="muted">
                {t('sync.storage.learnMore')}
              </AppText>
            </View>
            {!isActionInline && <Icon name="chevron-right" color="muted" />}
          </Touchable>
          {isActionInline && <Button variant="text" label={action.label} onPress={action.onPress} />}
        </View>
      </Card>
      {isSheetOpen && (
        <Sheet title={title} message={explanation} onDismiss={() => setIsSheetOpen(false)}>
          <Button label={action.label} onPress={runActionFromSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  fill: { flex: 1 },
});
