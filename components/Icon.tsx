import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorRole } from './theme/tokens';
import { useColors } from './theme/useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the text or the control around it carries the meaning. */
export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
