import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from './theme/tokens';

/** The layout shared by list rows, value rows and choice rows. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
