import { type PropsWithChildren, type ReactNode, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Heading } from './Heading';
import { RegisterSheetContext } from './SheetHost';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';
import { useAnnouncement } from './useAnnouncement';

interface SheetProps {
  title: string;
  message?: string;
  onDismiss(): void;
}

/**
 * A bottom sheet, within reach of the thumb, open for as long as it is mounted.
 * It holds choices and buttons; text fields belong on a screen.
 */
export function Sheet({ title, message, onDismiss, children }: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { backgroundColor: colors.page, borderColor: colors.divider }]}
        >
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
            <Heading level={2} variant="section">
              {title}
            </Heading>
            {message !== undefined && <AppText color="muted">{message}</AppText>}
            {children}
          </ScrollView>
          <DoubleTapGuard />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopWidth: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xl },
});
