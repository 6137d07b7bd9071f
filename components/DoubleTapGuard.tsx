import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Absorbs the touches on its parent until it has been focused for `DOUBLE_TAP_TIMEOUT_MS`, so that the
 * second tap of a double tap cannot press a button that the first one brought under the finger.
 */
export function DoubleTapGuard({ isFocused = true }: { isFocused?: boolean }): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsActive(true);
    };
  }, [isFocused]);
  return isActive && <View style={StyleSheet.absoluteFill} collapsable={false} />;
}
