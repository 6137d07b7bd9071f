import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Absorbs touches until its screen has had the focus for `DOUBLE_TAP_TIMEOUT_MS`. Consecutive steps have
 * their buttons at the same position, so the second tap of a double tap would skip a step or answer it.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );
  return isActive && <View style={StyleSheet.absoluteFill} collapsable={false} />;
}
