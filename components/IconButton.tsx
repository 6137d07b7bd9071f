import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type ColorRole, SIZES } from './theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorRole;
}

export function IconButton({ icon, label, onPress, color = 'text' }: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: SIZES.touchTarget / 2 },
});
