import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';

import { RADIUS } from './tokens';
import { useColors } from './useColors';

/** Applies the tokens to Paper, which also turns its animations off under reduced motion. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      roundness: RADIUS,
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
    [colors],
  );
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
