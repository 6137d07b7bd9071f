import type { ViewStyle } from 'react-native';

import { RADIUS } from './theme/tokens';
import { useColors } from './theme/useColors';

/** The frame of an option. Border and padding add up to 2, so that selecting moves nothing. */
export function useChoiceStyle(isSelected: boolean): ViewStyle {
  const colors = useColors();
  return isSelected
    ? { borderRadius: RADIUS, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.selected }
    : {
        borderRadius: RADIUS,
        borderWidth: 1,
        padding: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
      };
}
