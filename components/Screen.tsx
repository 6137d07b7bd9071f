import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { KeyboardClearanceContext } from './keyboardClearance';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/useColors';
import { useIsTextLarge } from './theme/useIsTextLarge';

/** A message that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  title?: string;
  subtitle?: string;
  /** Buttons pinned at the bottom, above the keyboard; the primary one comes last. */
  footer?: ReactNode;
  /** False when `children` is a list or a camera. It then fills the screen and sets its own gutter. */
  isScrollable?: boolean;
  /** True for a tab, whose bar already clears the home indicator. */
  hasTabBar?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  title,
  subtitle,
  footer,
  isScrollable = true,
  hasTabBar = false,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const isTextLarge = useIsTextLarge();
  const [footerHeight, setFooterHeight] = useState(0);
  const [keyboardClearance, setKeyboardClearance] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A rule above the footer shows that the content continues below it.
  const isOverflowing = contentHeight - SPACING.xl > viewportHeight;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Large pinned buttons would hide the content, so they scroll with it.
  const isFooterPinned = Boolean(footer) && (!isTextLarge || !isScrollable);

  const titleBlock = title !== undefined && (
    <View style={styles.titleBlock}>
      <Heading>{title}</Heading>
      {subtitle !== undefined && (
        <AppText variant="secondary" color="muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: insets.top, paddingBottom: bottomInset },
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {banner}
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
          bottomOffset={(isFooterPinned ? footerHeight : 0) + SPACING.xxl + keyboardClearance}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {titleBlock}
          <KeyboardClearanceContext value={setKeyboardClearance}>{children}</KeyboardClearanceContext>
          {!isFooterPinned && footer}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>
          {titleBlock && <View style={styles.fixedTitle}>{titleBlock}</View>}
          {children}
        </View>
      )}
      {isFooterPinned && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[
              styles.footer,
              { backgroundColor: colors.page, borderColor: isOverflowing ? colors.divider : colors.page },
            ]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  titleBlock: { gap: SPACING.sm },
  fixedTitle: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footer: {
    borderTopWidth: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
