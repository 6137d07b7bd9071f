import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { rowStyles } from './rowStyles';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  /** Replaces the text of `label`, which screen readers still hear. */
  children?: ReactNode;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A row of a `Card`. */
export function CheckboxRow({ label, children, isChecked, onChange }: CheckboxRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={isChecked && { backgroundColor: colors.selected }}
      contentStyle={rowStyles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'outline'}
      />
      {children ?? <AppText style={rowStyles.texts}>{label}</AppText>}
    </Touchable>
  );
}
