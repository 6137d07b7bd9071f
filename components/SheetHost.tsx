import { createContext, type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Registers an open sheet and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/**
 * Draws sheets above its children, inside the React tree, where the app lock can cover them.
 * While one is open, screen readers skip the children: an iOS modal view hides only its siblings.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  return (
    <RegisterSheetContext value={registerSheet}>
      <Portal.Host>
        <View
          style={styles.content}
          collapsable={false}
          accessibilityElementsHidden={openSheetCount > 0}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </Portal.Host>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
