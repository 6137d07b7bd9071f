import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, RADIUS } from './tokens';
import { ColorsContext } from './useColors';
import { useReducedMotion } from './useReducedMotion';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({
      roundness: RADIUS,
      animation: { scale: isMotionReduced ? 0 : 1 },
      colors: {
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        background: colors.page,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.divider,
        onSurfaceVariant: colors.muted,
        outline: colors.outline,
        outlineVariant: colors.divider,
        error: colors.danger,
        backdrop: colors.backdrop,
      },
    }),
    [colors, isMotionReduced],
  );
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={theme}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}
