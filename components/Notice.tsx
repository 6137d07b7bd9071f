import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { type ColorRole, SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

const TONES: Record<NoticeTone, { icon: IconName; color: ColorRole; borderColor: ColorRole }> = {
  info: { icon: 'information-outline', color: 'primary', borderColor: 'divider' },
  success: { icon: 'check-circle-outline', color: 'success', borderColor: 'divider' },
  warning: { icon: 'information-outline', color: 'warning', borderColor: 'warning' },
  danger: { icon: 'alert-circle-outline', color: 'danger', borderColor: 'danger' },
};

interface NoticeProps {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** A message in a card, announced when its tone is `danger`. Children are extra rows of the card. */
export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const { color, borderColor, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Card borderColor={borderColor}>
      <View style={styles.content} role={tone === 'danger' ? 'alert' : undefined}>
        <Icon name={icon ?? toneIcon} color={color} />
        <View style={styles.texts}>
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          {message !== undefined && (
            <AppText variant="secondary" color={title === undefined ? 'text' : 'muted'}>
              {message}
            </AppText>
          )}
          {action && (
            <View style={styles.action}>
              <Button variant="text" label={action.label} onPress={action.onPress} />
            </View>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { alignItems: 'flex-start', marginLeft: -SPACING.md, marginBottom: -SPACING.md },
});
